import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { IconAction } from '@/components/ui/IconAction';
import { palette, space, textSizes } from '@/constants/tokens';
import { validatePeriod, type PeriodEdit } from '@/lib/planner/periods';
import { getPeriodNumber, type Period } from '@/lib/planner/plannerSetup';

export interface PeriodFieldsProps {
  period: Period;
  /** All periods, including `period`. */
  periods: Period[];
  onEdit: (edit: PeriodEdit) => void;
  onRemove: () => void;
}

/** The start and end of one period, each with its error. */
export function PeriodFields({ period, periods, onEdit, onRemove }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation('planner');
  const { fontScale } = useWindowDimensions();
  const labelHeight = textSizes.caption.lineHeight * fontScale;
  const number = getPeriodNumber(periods, period.id);
  const errors = validatePeriod(period, periods);

  return (
    <View style={styles.row}>
      {(['startTime', 'endTime'] as const).map((field) => (
        <DateTimeField
          key={field}
          mode="time"
          label={t(`periods.${field}`, { number })}
          value={period[field]}
          error={errors?.[field]}
          onChange={(time) => onEdit({ period, field, time })}
          style={styles.field}
        />
      ))}
      <View style={[styles.remove, { marginTop: labelHeight }]}>
        <IconAction
          icon="trash-outline"
          size="md"
          color={palette.muted}
          label={t('periods.remove', { number })}
          isDisabled={periods.length === 1}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
  remove: { paddingTop: space.xs + space.xxs, marginLeft: -space.xs, marginRight: -space.md },
});
