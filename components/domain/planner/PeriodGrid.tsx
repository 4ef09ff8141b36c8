import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, radii, sizes, space, tones } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import { formatTime } from '@/lib/planner/labels';
import type { Period } from '@/lib/planner/plannerSetup';

import { GridLine } from './GridLine';
import { GRID } from './gridMetrics';

export interface GridColumn<Value> {
  value: Value;
  weekdayLabel: string;
  dayLabel?: string;
  isHighlighted?: boolean;
}

export interface PeriodGridProps<Value> {
  columns: GridColumn<Value>[];
  periods: Period[];
  renderCell: (columnValue: Value, period: Period) => ReactNode;
}

/** Rows share this height, and grow when their text needs more. */
const PREFERRED_GRID_HEIGHT = 420;
const MAX_ROW_HEIGHT = 70;
const HEADING_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: GRID.maxFontScale,
} as const;

/** A grid of days by periods whose rows scroll under fixed day headings. */
export function PeriodGrid<Value extends string | number>({
  columns,
  periods,
  renderCell,
}: PeriodGridProps<Value>): ReactNode {
  const rowHeight = clamp(
    PREFERRED_GRID_HEIGHT / periods.length,
    sizes.touchTarget,
    MAX_ROW_HEIGHT,
  );

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.period} />
        {columns.map(({ value, weekdayLabel, dayLabel, isHighlighted }) => {
          const color = isHighlighted ? palette.onAccent : palette.muted;
          return (
            <View
              key={value}
              style={[styles.column, styles.day, isHighlighted && styles.highlighted]}
            >
              <AppText {...HEADING_PROPS} size="caption" color={color}>
                {weekdayLabel}
              </AppText>
              {!!dayLabel && (
                <AppText {...HEADING_PROPS} weight="medium" color={color}>
                  {dayLabel}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
        {periods.map((period, index) => (
          <View key={period.id} style={[styles.row, { minHeight: rowHeight }]}>
            <View style={styles.period}>
              <AppText {...HEADING_PROPS} weight="medium">
                {index + 1}
              </AppText>
              <GridLine text={formatTime(period.startTime)} color={palette.muted} align="center" />
            </View>
            {columns.map(({ value }, columnIndex) => (
              <View key={columnIndex} style={styles.column}>
                {renderCell(value, period)}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1 },
  rows: { gap: GRID.gap, paddingTop: space.xs, paddingBottom: space.sm },
  row: { flexDirection: 'row', gap: GRID.gap, paddingHorizontal: GRID.margin },
  period: { width: GRID.periodColumnWidth, justifyContent: 'center' },
  column: { flex: 1 },
  day: { paddingVertical: space.xxs, borderRadius: radii.sm },
  highlighted: { backgroundColor: tones.planner.accent },
});
