import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

const ATTEMPT_INTERVAL_MS = 80;
const MAX_ATTEMPT_COUNT = 25;
/** The first scroll can use estimated row heights, which the second corrects. */
const SCROLL_COUNT = 2;
/** Rendering more rows than this on the way to the last added one takes too long. */
const MAX_PASSED_ROW_COUNT = 40;

interface Row {
  id: string;
}

function findTargetIndex(previousRows: Row[], rows: Row[]): number | undefined {
  const previousIds = new Set(previousRows.map(({ id }) => id));
  const addedIndexes = rows.flatMap(({ id }, index) => (previousIds.has(id) ? [] : index));
  return addedIndexes.at(addedIndexes.length > MAX_PASSED_ROW_COUNT ? 0 : -1);
}

export interface AddedRowScroll {
  /** The list's `onScrollToIndexFailed`, which it calls while it has not rendered that far. */
  scrollTowardsRow: (failure: { index: number; averageItemLength: number }) => void;
  /** Cancels the remaining attempts, which would otherwise interrupt a swipe or a drag. */
  cancelScroll: () => void;
}

/** Scrolls a list to the rows that a change of `rows` has added. */
export function useAddedRowScroll(
  listRef: RefObject<Pick<FlatList, 'scrollToIndex' | 'scrollToOffset'> | null>,
  rows: Row[],
  isEnabled: boolean,
): AddedRowScroll {
  const previousRowsRef = useRef(rows);
  const failureCountRef = useRef(0);
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => {
    const index = isEnabled ? findTargetIndex(previousRowsRef.current, rows) : undefined;
    previousRowsRef.current = rows;
    if (index === undefined) return;

    let attemptCount = 0;
    failureCountRef.current = 0;
    const timer = setInterval(() => {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      const neededCount = Math.min(failureCountRef.current + SCROLL_COUNT, MAX_ATTEMPT_COUNT);
      if (++attemptCount >= neededCount) clearInterval(timer);
    }, ATTEMPT_INTERVAL_MS);
    timerRef.current = timer;
    return () => clearInterval(timer);
  }, [listRef, rows, isEnabled]);

  return {
    scrollTowardsRow({ index, averageItemLength }) {
      failureCountRef.current++;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
    cancelScroll: () => clearInterval(timerRef.current),
  };
}
