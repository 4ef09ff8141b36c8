import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, space, tones } from '@/constants/tokens';
import { isNumericText, type GridCell } from '@/lib/reader/gridLayout';
import { formatCellAddress, type CellPosition } from '@/lib/reader/sheet';

export const ROW_HEADER_WIDTH = 48;

export interface SheetRowProps {
  rowIndex: number;
  minHeight: number;
  /** Only the cells near the viewport. */
  cells: GridCell[];
  selectedColumnIndex?: number;
  /** Keeps the row's number at the left edge. */
  scrollX: Animated.Value;
  onSelect: (position: CellPosition) => void;
}

/** One row of the grid. */
export function SheetRow({
  rowIndex,
  minHeight,
  cells,
  selectedColumnIndex,
  scrollX,
  onSelect,
}: SheetRowProps): ReactNode {
  const { t } = useTranslation('reader');

  return (
    <View style={[styles.row, { minHeight }]}>
      <Animated.View aria-hidden style={[styles.header, { transform: [{ translateX: scrollX }] }]}>
        <AppText size="caption" color={palette.muted} allowFontScaling={false}>
          {rowIndex + 1}
        </AppText>
      </Animated.View>
      <View style={{ width: cells[0]?.left }} />
      {cells.map(({ index: columnIndex, text, width }) => (
        <AppText
          key={columnIndex}
          role="button"
          aria-label={t('sheet.cell', {
            address: formatCellAddress({ rowIndex, columnIndex }),
            text,
          })}
          numberOfLines={1}
          align={isNumericText(text) ? 'right' : undefined}
          suppressHighlighting
          onPress={() => onSelect({ rowIndex, columnIndex })}
          style={[styles.cell, { width }, columnIndex === selectedColumnIndex && styles.selected]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const gridLines = { borderRightWidth: 1, borderBottomWidth: 1, borderColor: palette.border };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: palette.surface },
  header: {
    ...gridLines,
    zIndex: 1,
    width: ROW_HEADER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: palette.insetStrong,
    backgroundColor: palette.inset,
  },
  cell: { ...gridLines, paddingHorizontal: space.sm, paddingVertical: space.md - 1 },
  selected: {
    color: tones.tools.accent,
    backgroundColor: tones.tools.tint,
    boxShadow: `inset 0 0 0 2px ${tones.tools.accent}`,
  },
});
