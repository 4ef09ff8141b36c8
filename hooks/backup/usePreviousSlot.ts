import { useCallback } from 'react';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { discardPreviousSlot, readSlotState, type PreviousSlot } from '@/lib/storage/slotState';

import { useStorage } from './useStorage';

export interface PreviousSlotAccess {
  previousSlot: PreviousSlot | null;
  deletePreviousSlot: () => Promise<void>;
}

/** The workspace that the last restore or switch replaced, if it is still stored. */
export function usePreviousSlot(): PreviousSlotAccess {
  const { storage } = useStorage();
  const slotState = useAsyncValue(useCallback(() => readSlotState(storage.fileStore), [storage]));

  return {
    previousSlot: slotState.status === 'ready' ? slotState.value.previousSlot : null,
    deletePreviousSlot: () => discardPreviousSlot(storage).finally(slotState.reload),
  };
}
