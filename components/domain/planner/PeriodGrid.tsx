import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { palette, radii, space, tones } from '@/constants/tokens';
import { formatTime } from '@/lib/planner/labels';
import type { Period } from '@/lib/planner/plannerSetup';

import { calculateGridMetrics, GridMetricsContext } from './gridMetrics';
import { GridText } from './GridText';

export interface GridColumn<Value> {
  value: Value;
  weekdayLabel: string;
  dayLabel?: string;
  isHighlighted?: boolean;
  isHoliday?: boolean;
}

export interface PeriodGridProps<Value> {
  columns: GridColumn<Value>[];
  periods: Period[];
  renderCell: (columnValue: Value, period: Period) => ReactNode;
}

/** A grid of days by periods whose rows scroll under fixed day headings. */
export function PeriodGrid<Value>({
  columns,
  periods,
  renderCell,
}: PeriodGridProps<Value>): ReactNode {
  const metrics = calculateGridMetrics(useWindowDimensions(), columns.length, periods.length);
  const rowStyle = [styles.row, { gap: metrics.gap, paddingHorizontal: metrics.margin }];
  const periodStyle = [styles.period, { width: metrics.periodColumnWidth }];
  const headingProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: metrics.maxFontScale,
  } as const;

  return (
    <View style={styles.grid}>
      <View style={rowStyle}>
        <View style={periodStyle} />
        {columns.map(({ weekdayLabel, dayLabel, isHighlighted, isHoliday }) => {
          const color = isHighlighted ? palette.onAccent : palette.muted;
          return (
            <View
              key={weekdayLabel}
              style={[styles.column, styles.day, isHighlighted && styles.highlighted]}
            >
              <AppText {...headingProps} size="caption" color={color}>
                {weekdayLabel}
              </AppText>
              {!!dayLabel && (
                <View style={styles.date}>
                  <AppText {...headingProps} weight="medium" color={color}>
                    {dayLabel}
                  </AppText>
                  {isHoliday && <Icon name="sunny" size="sm" color={color} />}
                </View>
              )}
            </View>
          );
        })}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.rows, { gap: metrics.gap }]}
      >
        <GridMetricsContext value={metrics}>
          {periods.map((period, index) => (
            <View key={period.id} style={[rowStyle, { minHeight: metrics.rowHeight }]}>
              <View style={periodStyle}>
                <AppText {...headingProps} weight="medium">
                  {index + 1}
                </AppText>
                <GridText text={formatTime(period.startTime)} align="center" />
              </View>
              {columns.map(({ value, weekdayLabel }) => (
                <View key={weekdayLabel} style={styles.column}>
                  {renderCell(value, period)}
                </View>
              ))}
            </View>
          ))}
        </GridMetricsContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1 },
  rows: { paddingTop: space.xs, paddingBottom: space.sm },
  row: { flexDirection: 'row' },
  period: { justifyContent: 'center' },
  column: { flex: 1 },
  day: { paddingVertical: space.xxs, borderRadius: radii.sm },
  date: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  highlighted: { backgroundColor: tones.planner.accent },
});
