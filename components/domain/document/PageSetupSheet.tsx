import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import type { PageSettings } from '@/lib/document/editing/documentBridge';
import { findExceededMarginLimitMm, OPPOSITE_MARGIN_SIDES } from '@/lib/document/margins';
import { PAGE_SIZES, PRINT_FONTS } from '@/lib/page/pageSetup';

import { MarginFields } from './MarginFields';

const FONT_SIZE_RANGE_PT = { minimum: 6, maximum: 36 };

type PageSetupValues = Pick<PageSettings, 'pageSetup' | 'footer'>;

export interface PageSetupSheetProps {
  settings: PageSetupValues;
  onSubmit: (settings: PageSetupValues) => void;
  onClose: () => void;
}

/** The page size, margins, font and footer of the whole document. */
export function PageSetupSheet({ settings, onSubmit, onClose }: PageSetupSheetProps): ReactNode {
  const { t } = useTranslation(['documents', 'paperPreview']);
  const [pageSetup, setPageSetup] = useState(settings.pageSetup);
  const [footer, setFooter] = useState(settings.footer);
  const [validityByField, setValidityByField] = useState<Record<string, boolean>>({});
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasChanges =
    JSON.stringify([pageSetup, footer]) !== JSON.stringify([settings.pageSetup, settings.footer]);
  const isValid =
    Object.values(validityByField).every(Boolean) &&
    OPPOSITE_MARGIN_SIDES.every(([side]) => findExceededMarginLimitMm(pageSetup, side) === null);

  function setFieldValidity(fieldName: string, isFieldValid: boolean): void {
    setValidityByField({ ...validityByField, [fieldName]: isFieldValid });
  }

  function setPageNumbers(isShown: boolean): void {
    const pattern = settings.footer.pageNumberPattern || t('pageSetup.pageNumberPattern');
    setFooter({ ...footer, pageNumberPattern: isShown ? pattern : '' });
  }

  function submitSettings(): void {
    onSubmit({ pageSetup, footer });
    onClose();
  }

  return (
    <BottomSheet
      title={t('pageSetup.title')}
      onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
      footer={
        <ActionButton label={t('pageSetup.apply')} isDisabled={!isValid} onPress={submitSettings} />
      }
    >
      <View style={styles.row}>
        <SegmentedField
          label={t('paperPreview:layout.pageSize')}
          choices={PAGE_SIZES.map((value) => ({
            value,
            label: t(`paperPreview:layout.pageSizes.${value}`),
          }))}
          value={pageSetup.pageSize}
          onChange={(pageSize) => setPageSetup({ ...pageSetup, pageSize })}
          style={styles.half}
        />
        <SegmentedField
          label={t('paperPreview:layout.font')}
          choices={PRINT_FONTS.map((value) => ({
            value,
            label: t(`paperPreview:layout.fonts.${value}`),
          }))}
          value={pageSetup.font}
          onChange={(font) => setPageSetup({ ...pageSetup, font })}
          style={styles.half}
        />
      </View>
      {OPPOSITE_MARGIN_SIDES.map((sides) => (
        <MarginFields
          key={sides[0]}
          sides={sides}
          pageSetup={pageSetup}
          onChange={(marginsPt) => setPageSetup({ ...pageSetup, marginsPt })}
          onValidityChange={setFieldValidity}
        />
      ))}
      <StepperRow
        {...FONT_SIZE_RANGE_PT}
        label={t('paperPreview:layout.fontSize')}
        value={pageSetup.fontSizePt}
        onChange={(fontSizePt) => setPageSetup({ ...pageSetup, fontSizePt })}
        onValidityChange={(isFieldValid) => setFieldValidity('fontSize', isFieldValid)}
      />
      <TextField
        label={t('pageSetup.footer')}
        placeholder={t('pageSetup.footerPlaceholder')}
        value={footer.text}
        onChangeText={(text) => setFooter({ ...footer, text })}
      />
      <SwitchRow
        label={t('pageSetup.pageNumbers')}
        value={footer.pageNumberPattern !== ''}
        onChange={setPageNumbers}
      />
      {isDiscarding && (
        <DiscardPrompt
          title={t('pageSetup.discardTitle')}
          message={t('pageSetup.discardMessage')}
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
