import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { useServices } from '@/hooks/app/useServices';

/** Above the scroll view's touch slop, so a swipe outside a drag handle scrolls the list. */
const DRAG_ACTIVATION_DISTANCE = 16;
/** Critically damped. The library's default thresholds do not exist in Reanimated 4. */
const SPRING_CONFIG = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-4 };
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
}

/** A virtualised list whose rows are reordered by dragging. */
export function DragList<Row extends { id: string }>({
  rows,
  renderRow,
  onDrop,
  ...listProps
}: DragListProps<Row>): ReactNode {
  const { playHaptic } = useServices();
  const [dropCountsById, setDropCountsById] = useState<Record<string, number>>({});
  const keyedRows = useMemo(
    () => rows.map((row) => ({ row, key: `${row.id}:${dropCountsById[row.id] ?? 0}` })),
    [rows, dropCountsById],
  );
  const renderItem = useCallback(
    ({ item, isActive, drag }: RenderItemParams<KeyedRow<Row>>) =>
      renderRow(item.row, { isDragging: isActive, onDragStart: drag }),
    [renderRow],
  );

  function handleDragEnd({ from, to }: DragEndParams<KeyedRow<Row>>): void {
    // The library clears its drag state only when keys change, and a row's translation only when
    // its layout does. New keys reset the rows that the drag displaced, whatever `onDrop` does.
    const dropCounts = { ...dropCountsById };
    for (const { id } of rows.slice(Math.min(from, to), Math.max(from, to) + 1)) {
      dropCounts[id] = (dropCounts[id] ?? 0) + 1;
    }
    setDropCountsById(dropCounts);
    if (from !== to) onDrop(from, to);
  }

  return (
    <DraggableFlatList
      {...listProps}
      data={keyedRows}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
      onDragBegin={() => playHaptic('drag')}
      onDragEnd={handleDragEnd}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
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
