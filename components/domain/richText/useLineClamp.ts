import { useLayoutEffect, useMemo, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { countItemsOnLines } from '@/lib/richText/flowItems';

/** More items than fit on one line of a tablet. */
const MAX_ITEMS_PER_LINE = 24;

interface LineClampOptions {
  /** A wrapping row with one child per returned item. */
  rowRef: RefObject<View | null>;
  /** A new object makes the hook measure again. */
  rowSize: { width: number };
  numberOfLines: number | undefined;
}

function countVisibleChildren(row: View | null, numberOfLines: number): number {
  // Line breaks have no height and belong to no line.
  const boxes = Array.from(row?.children ?? [])
    .map((child, index) => ({ index, rect: child.getBoundingClientRect() }))
    .filter(({ rect }) => rect.height > 0);
  const visibleCount = countItemsOnLines(
    boxes.map(({ rect }) => rect.left),
    numberOfLines,
  );
  return visibleCount < boxes.length ? (boxes[visibleCount - 1]?.index ?? 0) + 1 : Infinity;
}

/** Returns the memoised `items` that fit on `numberOfLines`. It measures them before the paint. */
export function useLineClamp<Item>(
  items: Item[],
  { rowRef, rowSize, numberOfLines }: LineClampOptions,
): Item[] {
  const input = useMemo(() => ({ items, rowSize, numberOfLines }), [items, rowSize, numberOfLines]);
  const [result, setResult] = useState<{ input: object; visibleCount: number } | null>(null);

  useLayoutEffect(() => {
    if (input.numberOfLines === undefined) return;
    const visibleCount = countVisibleChildren(rowRef.current, input.numberOfLines);
    if (visibleCount < input.items.length) setResult({ input, visibleCount });
  }, [input, rowRef]);

  if (numberOfLines === undefined) return items;
  return items.slice(
    0,
    result?.input === input ? result.visibleCount : numberOfLines * MAX_ITEMS_PER_LINE,
  );
}
