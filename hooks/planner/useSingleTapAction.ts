import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores the second tap of a double tap, for a button that the next item takes over. */
export function useSingleTapAction<Item>(action: (item: Item) => unknown): AsyncAction<[Item]> {
  return useAsyncAction(async (item: Item) => {
    await action(item);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  });
}
