import type { StorageServices } from '@/lib/services';
import { activateSlot, type PreviousSlot } from '@/lib/storage/slotState';
import { flushWorkspace, openWorkspace, type Workspace } from '@/lib/storage/workspace';

import { deleteStaleFiles } from './cleanUpStorage';

/**
 * Outlives the React tree, which Android remounts when it recreates the activity. A second
 * workspace would lack the unsaved edits and would interleave with the first one's transactions.
 */
const workspaceByStorage = new WeakMap<StorageServices, Promise<Workspace>>();

/** Opens the workspace in the active slot, unless it is already open. */
export function loadActiveWorkspace(
  storage: StorageServices,
  onSaveError: (error: unknown) => void,
): Promise<Workspace> {
  async function cleanUpAndOpen(): Promise<Workspace> {
    // A file that cannot be deleted must not stop the app from starting.
    await deleteStaleFiles(storage).catch(() => undefined);
    try {
      return await openWorkspace(storage, onSaveError);
    } catch (error) {
      workspaceByStorage.delete(storage);
      throw error;
    }
  }

  const workspace = workspaceByStorage.get(storage) ?? cleanUpAndOpen();
  workspaceByStorage.set(storage, workspace);
  return workspace;
}

/** Saves and closes the open workspace, if there is one, so that the next load opens `slotIndex`. */
export async function switchActiveWorkspace(
  storage: StorageServices,
  slotIndex: number,
  replacedBy: PreviousSlot['replacedBy'],
): Promise<void> {
  const workspace = await workspaceByStorage.get(storage);
  if (workspace) await flushWorkspace(workspace);
  await activateSlot(storage, slotIndex, replacedBy);
  workspaceByStorage.delete(storage);
  // The switch has happened and every write has committed, so a failure here loses nothing.
  await workspace?.database.close().catch(() => undefined);
}
