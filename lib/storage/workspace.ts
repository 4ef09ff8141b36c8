import type { StorageServices } from '@/lib/services';
import type { FileStore } from '@/lib/services/fileStore';

import { createAutosave, type Autosave } from './autosave';
import type { Database } from './database';
import { UnsavedEditsError } from './errors';
import { openDatabase } from './openDatabase';
import { RecordStore } from './recordStore';
import { readSlotState } from './slotState';
import { createSlotFileStore, getSlotDatabaseName } from './workspaceSlot';

/** The teacher's stored work, with the edits that are not yet saved. */
export interface Workspace {
  database: Database;
  /** Confined to this workspace's files. */
  fileStore: FileStore;
  autosave: Autosave;
  recordStore: RecordStore;
}

/** Opens the workspace in the active slot. */
export async function openWorkspace(
  storage: Pick<StorageServices, 'openSqliteConnection' | 'fileStore' | 'getCurrentTime'>,
  onSaveError: (error: unknown) => void,
): Promise<Workspace> {
  const { activeSlotIndex } = await readSlotState(storage.fileStore);
  const connection = await storage.openSqliteConnection(getSlotDatabaseName(activeSlotIndex));
  const database = await openDatabase(connection);
  const autosave = createAutosave(database, onSaveError);
  return {
    database,
    fileStore: createSlotFileStore(storage.fileStore, activeSlotIndex),
    autosave,
    recordStore: new RecordStore(database, autosave, storage.getCurrentTime),
  };
}

/** Saves every pending edit, or rejects with `UnsavedEditsError`. */
export async function flushWorkspace({ autosave }: Workspace): Promise<void> {
  if (!(await autosave.flush())) throw new UnsavedEditsError('A pending write failed');
}
