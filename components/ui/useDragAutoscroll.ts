import { useEffect, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import { clamp } from '@/lib/common/numbers';

const EDGE_ZONE_HEIGHT = 40;
const MAX_SCROLL_PER_FRAME = 12;

/** The shared values that the draggable list passes to `onAnimValInit`. */
export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

/** The next scroll offset, or `null` unless the row has been dragged into an edge zone. */
function calculateScrollTarget(values: DragValues): number | null {
  const direction = Math.sign(values.touchTranslate.value);
  if (direction === 0 || !values.isDraggingCell.value) return null;
  const scrollOffset = values.scrollOffset.value;
  const viewportHeight = values.containerSize.value;
  const rowTop = values.hoverOffset.value - scrollOffset;
  const edgeDistance =
    direction < 0 ? rowTop : viewportHeight - rowTop - values.activeCellSize.value;
  if (edgeDistance >= EDGE_ZONE_HEIGHT) return null;
  const step = MAX_SCROLL_PER_FRAME * Math.min(1, 1 - edgeDistance / EDGE_ZONE_HEIGHT);
  const maxOffset = Math.max(0, values.scrollViewSize.value - viewportHeight);
  return clamp(scrollOffset + direction * step, 0, maxOffset);
}

/**
 * Scrolls the list while a dragged row is at its top or bottom edge. It replaces the library's
 * autoscroll, which misreads the first frame of a drag in a scrolled list and jumps.
 */
export function useDragAutoscroll(
  listRef: RefObject<Pick<FlatList, 'scrollToOffset'> | null>,
  valuesRef: RefObject<DragValues | null>,
  isDragging: boolean,
): void {
  useEffect(() => {
    if (!isDragging) return;
    let frameId = requestAnimationFrame(function scrollOneFrame() {
      const offset = valuesRef.current && calculateScrollTarget(valuesRef.current);
      if (offset !== null) listRef.current?.scrollToOffset({ offset, animated: false });
      frameId = requestAnimationFrame(scrollOneFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, valuesRef, isDragging]);
}
