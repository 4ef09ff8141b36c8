import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { palette } from '@/constants/tokens';
import { formatVariantLetter, MAX_VARIANT_COUNT } from '@/lib/paper/variants';

const COUNT_CHOICES = Array.from({ length: MAX_VARIANT_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export interface VariantSheetProps {
  variantCount: number;
  variantIndex: number;
  onChangeCount: (variantCount: number) => void;
  onSelect: (variantIndex: number) => void;
  onReshuffle: () => void;
  onClose: () => void;
}

/** Sets how many shuffled sets a paper has, and which one the preview shows. */
export function VariantSheet({
  variantCount,
  variantIndex,
  onChangeCount,
  onSelect,
  onReshuffle,
  onClose,
}: VariantSheetProps): ReactNode {
  const { t } = useTranslation('paperPreview', { keyPrefix: 'sets' });
  const [isConfirmingReshuffle, setIsConfirmingReshuffle] = useState(false);
  const variantChoices = Array.from({ length: variantCount }, (_, value) => ({
    value,
    label: t('name', { letter: formatVariantLetter(value) }),
  }));

  function selectVariant(index: number): void {
    onSelect(index);
    onClose();
  }

  return (
    <BottomSheet title={t('title')} onClose={onClose}>
      <AppText color={palette.muted}>{t('explanation')}</AppText>
      <SegmentedField
        label={t('count')}
        choices={COUNT_CHOICES}
        value={variantCount}
        onChange={onChangeCount}
      />
      <SegmentedField
        label={t('shown')}
        choices={variantChoices}
        value={variantIndex}
        onChange={selectVariant}
      />
      <ActionButton
        label={t('reshuffle')}
        icon="shuffle"
        variant="tinted"
        isDisabled={variantCount === 1}
        onPress={() => setIsConfirmingReshuffle(true)}
      />
      {isConfirmingReshuffle && (
        <ConfirmPrompt
          title={t('reshuffleTitle')}
          message={t('reshuffleMessage')}
          confirmLabel={t('reshuffle')}
          onConfirm={onReshuffle}
          onClose={() => setIsConfirmingReshuffle(false)}
        />
      )}
    </BottomSheet>
  );
}
