import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOverlayIds = create<string[]>(() => []);

export function useTopOverlayId(): string | undefined {
  return useOverlayIds((ids) => ids.at(-1));
}

/** Registers the calling overlay and returns whether a later one covers it. */
export function useIsOverlayCovered(): boolean {
  const overlayId = useId();

  useEffect(() => {
    useOverlayIds.setState((ids) => [...ids, overlayId], true);
    return () => useOverlayIds.setState((ids) => ids.filter((id) => id !== overlayId), true);
  }, [overlayId]);

  return useOverlayIds((ids) => ids.includes(overlayId) && ids.at(-1) !== overlayId);
}
