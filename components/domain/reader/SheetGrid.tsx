import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, sizes, space, textSizes } from '@/constants/tokens';
import { layOutCells, layOutColumns, listRowIndexes, selectVisible } from '@/lib/reader/gridLayout';
import { formatColumnName, type CellPosition, type HiddenIndexes } from '@/lib/reader/sheet';

import { CellContentBar } from './CellContentBar';
import { ROW_HEADER_WIDTH, SheetRow } from './SheetRow';

/** Columns are mounted in steps of this width, one step beyond each edge of the viewport. */
const WINDOW_STEP = 240;

export interface SheetGridProps {
  rows: string[][];
  hidden: HiddenIndexes;
  onEndReached: () => void;
}

/** A grid with fixed headers that mounts only the rows and columns near the viewport. */
export function SheetGrid({ rows, hidden, onEndReached }: SheetGridProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const viewportWidth = Math.min(width, sizes.contentMaxWidth) - ROW_HEADER_WIDTH;
  const columns = useMemo(
    () => layOutColumns(rows, viewportWidth, fontScale, hidden),
    [rows, viewportWidth, fontScale, hidden],
  );
  const rowHeight =
    sizes.touchTarget + Math.ceil(textSizes.body.lineHeight * Math.max(0, fontScale - 1));
  const rowIndexes = useMemo(
    () => listRowIndexes(rows.length, height / rowHeight, hidden),
    [rows, height, rowHeight, hidden],
  );
  const [selection, setSelection] = useState<CellPosition | null>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [stepIndex, setStepIndex] = useState(0);
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setStepIndex(Math.round(nativeEvent.contentOffset.x / WINDOW_STEP)),
      }),
    [scrollX],
  );

  const left = (stepIndex - 1) * WINDOW_STEP;
  const right = (stepIndex + 1) * WINDOW_STEP + viewportWidth;
  const visibleColumns = selectVisible(columns, left, right);
  const gridWidth = columns.reduce((sum, column) => sum + column.width, ROW_HEADER_WIDTH);

  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={handleScroll}
        style={styles.grid}
      >
        <View style={{ width: gridWidth }}>
          <View aria-hidden style={styles.headerRow}>
            <Animated.View
              style={[styles.header, styles.corner, { transform: [{ translateX: scrollX }] }]}
            />
            <View style={{ width: visibleColumns[0]?.left }} />
            {visibleColumns.map((column) => (
              <AppText
                key={column.index}
                size="caption"
                weight="medium"
                align="center"
                color={palette.muted}
                style={[styles.header, { width: column.width }]}
              >
                {formatColumnName(column.index)}
              </AppText>
            ))}
          </View>
          <FlashList
            data={rowIndexes}
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: rowIndex }) => (
              <SheetRow
                rowIndex={rowIndex}
                minHeight={rowHeight}
                cells={selectVisible(
                  layOutCells(rows[rowIndex] ?? [], columns, fontScale),
                  left,
                  right,
                )}
                selectedColumnIndex={
                  selection?.rowIndex === rowIndex ? selection.columnIndex : undefined
                }
                scrollX={scrollX}
                onSelect={setSelection}
              />
            )}
          />
        </View>
      </Animated.ScrollView>
      <CellContentBar rows={rows} position={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  headerRow: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.insetStrong,
  },
  header: {
    paddingVertical: space.sm,
    borderRightWidth: 1,
    borderColor: palette.insetStrong,
    backgroundColor: palette.inset,
  },
  corner: { zIndex: 1, width: ROW_HEADER_WIDTH },
});
