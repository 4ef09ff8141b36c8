import { createContext, use } from 'react';

import type { StorageServices } from '@/lib/services';
import type { PreviousSlot } from '@/lib/storage/slotState';

/** Access to every slot. In contrast, `useServices().fileStore` reaches only the active one. */
export interface StorageAccess {
  storage: StorageServices;
  /** Saves pending edits, activates `slotIndex` and remounts every screen on its workspace. */
  switchWorkspace(slotIndex: number, replacedBy: PreviousSlot['replacedBy']): Promise<void>;
}

export const StorageContext = createContext<StorageAccess | null>(null);

export function useStorage(): StorageAccess {
  const storageAccess = use(StorageContext);
  if (!storageAccess) throw new Error('useStorage requires a StorageContext provider');
  return storageAccess;
}
