import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList, NativeViewGestureHandlerProps } from 'react-native-gesture-handler';

import { useServices } from '@/hooks/app/useServices';

import { useAddedRowScroll } from './useAddedRowScroll';
import { useDragAutoscroll, type DragValues } from './useDragAutoscroll';

/** Above the scroll view's touch slop, so a swipe outside a drag handle scrolls the list. */
const DRAG_ACTIVATION_DISTANCE = 16;
/** Critically damped. The library's default thresholds do not exist in Reanimated 4. */
const SPRING_CONFIG = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-4 };
const DISABLED_AUTOSCROLL_THRESHOLD = -1;
const INITIAL_ROW_COUNT = 8;
const RENDERED_SCREEN_COUNT = 9;

interface KeyedRow<Row> {
  key: string;
  row: Row;
}

export interface DraggableRowProps {
  isDragging: boolean;
  onDragStart: () => void;
}

export interface DragListProps<Row> extends Pick<
  FlatListProps<Row>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'contentContainerStyle'
> {
  rows: Row[];
  /** Must be memoised. */
  renderRow: (row: Row, dragProps: DraggableRowProps) => ReactNode;
  /** The caller may apply the drop as given, adjust it or ignore it. */
  onDrop: (fromIndex: number, toIndex: number) => void;
  scrollsToAddedRows?: boolean;
}

/** A virtualised list whose rows are reordered by dragging. */
export function DragList<Row extends { id: string }>({
  rows,
  renderRow,
  onDrop,
  scrollsToAddedRows = false,
  ...listProps
}: DragListProps<Row>): ReactNode {
  const { playHaptic } = useServices();
  const [dropCountsById, setDropCountsById] = useState<Record<string, number>>({});
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const listRef = useRef<FlatList<KeyedRow<Row>>>(null);
  const valuesRef = useRef<DragValues>(null);
  useDragAutoscroll(listRef, valuesRef, draggedIndex !== null);
  const { scrollTowardsRow, cancelScroll } = useAddedRowScroll(listRef, rows, scrollsToAddedRows);
  const keyedRows = useMemo(
    () => rows.map((row) => ({ row, key: `${row.id}:${dropCountsById[row.id] ?? 0}` })),
    [rows, dropCountsById],
  );
  const renderItem = useCallback(
    ({ item, isActive, drag }: RenderItemParams<KeyedRow<Row>>) =>
      renderRow(item.row, { isDragging: isActive, onDragStart: drag }),
    [renderRow],
  );

  function beginDrag(index: number): void {
    cancelScroll();
    // The library keeps the translation of an earlier swipe that dragged no row.
    valuesRef.current?.touchTranslate.set(0);
    setDraggedIndex(index);
    playHaptic('drag');
  }

  /**
   * The library clears its drag state only when keys change, and a row's translation only when its
   * layout does. New keys reset the rows that a drag displaced, whatever `onDrop` does.
   */
  function resetDrag(fromIndex: number, toIndex: number): void {
    const dropCounts = { ...dropCountsById };
    const displacedRows = rows.slice(
      Math.min(fromIndex, toIndex),
      Math.max(fromIndex, toIndex) + 1,
    );
    for (const { id } of displacedRows) dropCounts[id] = (dropCounts[id] ?? 0) + 1;
    setDropCountsById(dropCounts);
    setDraggedIndex(null);
  }

  function endDrag({ from, to }: DragEndParams<KeyedRow<Row>>): void {
    resetDrag(from, to);
    if (from !== to) onDrop(from, to);
  }

  function beginSwipe(): void {
    cancelScroll();
    // A fast swipe on a handle can start to scroll first, and the library then never ends the drag.
    if (draggedIndex !== null) resetDrag(draggedIndex, draggedIndex);
  }

  // Forwarded to the scroll view's gesture handler, which would otherwise compete with the drag.
  const scrollGestureProps = {
    enabled: draggedIndex === null,
  } satisfies NativeViewGestureHandlerProps;

  return (
    <DraggableFlatList
      {...listProps}
      {...scrollGestureProps}
      ref={listRef}
      data={keyedRows}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
      onAnimValInit={(values) => {
        valuesRef.current = values;
      }}
      onDragBegin={beginDrag}
      onDragEnd={endDrag}
      onScrollBeginDrag={beginSwipe}
      onScrollToIndexFailed={scrollTowardsRow}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollThreshold={DISABLED_AUTOSCROLL_THRESHOLD}
      animationConfig={SPRING_CONFIG}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
