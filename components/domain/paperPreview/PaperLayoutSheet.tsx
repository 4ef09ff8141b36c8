import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/tokens';
import { PAGE_SIZES, PRINT_FONTS, type PageSetup } from '@/lib/page/pageSetup';
import { MARGIN_PRESET_NAMES, MARGIN_PRESETS } from '@/lib/paper/marginPresets';
import { LABEL_LANGUAGES, OPTION_LABEL_STYLES, type PaperLayout } from '@/lib/paper/paper';
import { formatBracketedLabel } from '@/lib/paper/print/itemLabels';

const COLUMN_COUNTS = [1, 2] as const;
const FONT_SIZES_PT = [9, 10, 11, 12, 14, 16];

export interface PaperLayoutSheetProps {
  layout: PaperLayout;
  /** Shown in the title, because the sheet covers the pages. */
  pageCount: number | null;
  onChange: (changes: Partial<PaperLayout>) => void;
  onClose: () => void;
}

/** The print settings of a paper. Each change applies at once. */
export function PaperLayoutSheet({
  layout,
  pageCount,
  onChange,
  onClose,
}: PaperLayoutSheetProps): ReactNode {
  const { t } = useTranslation('paperPreview', { keyPrefix: 'layout' });
  const { pageSetup } = layout;
  const marginPresetName =
    MARGIN_PRESET_NAMES.find((name) => MARGIN_PRESETS[name].left === pageSetup.marginsPt.left) ??
    'normal';

  function changePageSetup(changes: Partial<PageSetup>): void {
    onChange({ pageSetup: { ...pageSetup, ...changes } });
  }

  return (
    <BottomSheet
      title={pageCount ? t('titleWithPages', { count: pageCount }) : t('title')}
      onClose={onClose}
    >
      <View style={styles.row}>
        <SegmentedField
          label={t('pageSize')}
          choices={PAGE_SIZES.map((value) => ({ value, label: t(`pageSizes.${value}`) }))}
          value={pageSetup.pageSize}
          onChange={(pageSize) => changePageSetup({ pageSize })}
          style={styles.half}
        />
        <SegmentedField
          label={t('columns')}
          choices={COLUMN_COUNTS.map((value) => ({ value, label: t(`columnCounts.${value}`) }))}
          value={layout.columnCount}
          onChange={(columnCount) => onChange({ columnCount })}
          style={styles.half}
        />
      </View>
      <View style={styles.row}>
        <SegmentedField
          label={t('font')}
          choices={PRINT_FONTS.map((value) => ({ value, label: t(`fonts.${value}`) }))}
          value={pageSetup.font}
          onChange={(font) => changePageSetup({ font })}
          style={styles.half}
        />
        <SegmentedField
          label={t('labelLanguage')}
          choices={LABEL_LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={layout.labelLanguage}
          onChange={(labelLanguage) => onChange({ labelLanguage })}
          style={styles.half}
        />
      </View>
      <SegmentedField
        label={t('fontSize')}
        choices={FONT_SIZES_PT.map((value) => ({ value, label: String(value) }))}
        value={pageSetup.fontSizePt}
        onChange={(fontSizePt) => changePageSetup({ fontSizePt })}
      />
      <SegmentedField
        label={t('margins')}
        choices={MARGIN_PRESET_NAMES.map((value) => ({ value, label: t(`marginSizes.${value}`) }))}
        value={marginPresetName}
        onChange={(name) => changePageSetup({ marginsPt: MARGIN_PRESETS[name] })}
      />
      <SegmentedField
        label={t('optionLabels')}
        choices={OPTION_LABEL_STYLES.map((value) => ({
          value,
          label: formatBracketedLabel(0, value),
        }))}
        value={layout.optionLabelStyle}
        onChange={(optionLabelStyle) => onChange({ optionLabelStyle })}
      />
      <View>
        <SwitchRow
          label={t('showsMarks')}
          value={layout.showsMarks}
          onChange={(showsMarks) => onChange({ showsMarks })}
        />
        <SwitchRow
          label={t('showsNameLine')}
          value={layout.showsNameLine}
          onChange={(showsNameLine) => onChange({ showsNameLine })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
