import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NumberField } from '@/components/ui/NumberField';
import { space } from '@/constants/tokens';
import {
  convertToMillimetres,
  findExceededMarginLimitMm,
  type MarginSide,
} from '@/lib/document/margins';
import { POINTS_PER_MM, type PageSetup } from '@/lib/page/pageSetup';

const MAX_MARGIN_MM = 200;
/** Holds the longest label on one line. Fields that are too wide for one row stack. */
const MIN_FIELD_WIDTH = 130;

export interface MarginFieldsProps {
  /** Two opposite sides of the page. */
  sides: [MarginSide, MarginSide];
  pageSetup: PageSetup;
  onChange: (marginsPt: PageSetup['marginsPt']) => void;
  onValidityChange: (side: MarginSide, isValid: boolean) => void;
}

/** The fields of two opposite margins. When they leave no space, the one edited last says so. */
export function MarginFields({
  sides,
  pageSetup,
  onChange,
  onValidityChange,
}: MarginFieldsProps): ReactNode {
  const { t } = useTranslation('documents');
  const { fontScale } = useWindowDimensions();
  const [editedSide, setEditedSide] = useState(sides[0]);
  const limit = findExceededMarginLimitMm(pageSetup, editedSide);

  function changeMargin(side: MarginSide, marginMm: number): void {
    setEditedSide(side);
    onChange({ ...pageSetup.marginsPt, [side]: marginMm * POINTS_PER_MM });
  }

  return (
    <View style={styles.row}>
      {sides.map((side) => (
        <NumberField
          key={side}
          label={t(`pageSetup.margins.${side}`)}
          value={convertToMillimetres(pageSetup.marginsPt[side])}
          minimum={0}
          maximum={MAX_MARGIN_MM}
          error={
            limit !== null && side === editedSide ? t('pageSetup.noRoom', { limit }) : undefined
          }
          onChange={(marginMm) => changeMargin(side, marginMm)}
          onValidityChange={(isValid) => onValidityChange(side, isValid)}
          style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  field: { flexGrow: 1 },
});
