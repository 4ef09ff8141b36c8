import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/tokens';

export interface PrintButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** A square, icon-only button that fits beside Save to files and Share on a narrow phone. */
export function PrintButton({ isBusy, isDisabled, onPress }: PrintButtonProps): ReactNode {
  const { t } = useTranslation('preview');
  const { accent, tint } = useTone();

  return (
    <Touchable
      aria-label={t('print')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: tint }]}
    >
      {isBusy ? (
        <ActivityIndicator color={accent} aria-hidden />
      ) : (
        <Icon name="print-outline" size="lg" color={accent} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.primaryButton,
    minHeight: sizes.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
