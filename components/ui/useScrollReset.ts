import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref for a list that scrolls back to its top whenever `filter` changes. */
export function useScrollReset<Item>(filter: unknown): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);
  return listRef;
}
