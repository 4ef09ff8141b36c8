import { useCallback } from 'react';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { discardPreviousSlot, readSlotState, type PreviousSlot } from '@/lib/storage/slotState';

import { useStorage } from './useStorage';

export interface PreviousSlotAccess {
  /** Most recently replaced first. */
  previousSlots: PreviousSlot[];
  deletePreviousSlot: (slotIndex: number) => Promise<void>;
}

/** The stored workspaces that a restore, switch or reset replaced. */
export function usePreviousSlots(): PreviousSlotAccess {
  const { storage } = useStorage();
  const slotState = useAsyncValue(useCallback(() => readSlotState(storage.fileStore), [storage]));

  return {
    previousSlots: slotState.status === 'ready' ? slotState.value.previousSlots : [],
    deletePreviousSlot: (slotIndex) =>
      discardPreviousSlot(storage, slotIndex).finally(slotState.reload),
  };
}
