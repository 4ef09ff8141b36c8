import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { palette, radii, sizes, space, tones } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import { formatTime } from '@/lib/planner/labels';
import type { Period } from '@/lib/planner/plannerSetup';

import { GRID } from './gridMetrics';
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

/** The height of the bars around the rows. The rows share the rest, and grow to fit their text. */
const RESERVED_HEIGHT = 375;
const MAX_ROW_HEIGHT = 70;
const HEADING_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: GRID.maxFontScale,
} as const;

/** A grid of days by periods whose rows scroll under fixed day headings. */
export function PeriodGrid<Value>({
  columns,
  periods,
  renderCell,
}: PeriodGridProps<Value>): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const rowHeight = clamp(
    (windowHeight - RESERVED_HEIGHT) / periods.length,
    sizes.touchTarget,
    MAX_ROW_HEIGHT,
  );

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.period} />
        {columns.map(({ weekdayLabel, dayLabel, isHighlighted, isHoliday }) => {
          const color = isHighlighted ? palette.onAccent : palette.muted;
          return (
            <View
              key={weekdayLabel}
              style={[styles.column, styles.day, isHighlighted && styles.highlighted]}
            >
              <AppText {...HEADING_PROPS} size="caption" color={color}>
                {weekdayLabel}
              </AppText>
              {!!dayLabel && (
                <View style={styles.date}>
                  <AppText {...HEADING_PROPS} weight="medium" color={color}>
                    {dayLabel}
                  </AppText>
                  {isHoliday && <Icon name="sunny" size="sm" color={color} />}
                </View>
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
              <GridText text={formatTime(period.startTime)} align="center" numberOfLines={1} />
            </View>
            {columns.map(({ value, weekdayLabel }) => (
              <View key={weekdayLabel} style={styles.column}>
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
  date: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  highlighted: { backgroundColor: tones.planner.accent },
});
