import type { StorageServices } from '@/lib/services';
import type { FileStore } from '@/lib/services/fileStore';

import { createAutosave, type Autosave } from './autosave';
import type { Database, DatabaseReader } from './database';
import { UnsavedEditsError } from './errors';
import { openDatabase } from './openDatabase';
import { RecordStore } from './recordStore';
import { readSlotState } from './slotState';
import { createSlotFileStore, getSlotDatabaseName, listWorkspaceFiles } from './workspaceSlot';

/** The teacher's stored work, with the edits that are not yet saved. */
export interface Workspace {
  database: Database;
  /** Confined to this workspace's files. */
  fileStore: FileStore;
  autosave: Autosave;
  recordStore: RecordStore;
}

/**
 * SQLite opens a missing or empty file as a new database. The clean-up would then find every stored
 * file unreferenced and delete it.
 */
async function assertDatabaseNotLost(reader: DatabaseReader, fileStore: FileStore): Promise<void> {
  if (await reader.getFirstAsync('SELECT 1 FROM sqlite_schema LIMIT 1', [])) return;
  const fileCount = (await listWorkspaceFiles(fileStore)).length;
  if (fileCount > 0) throw new Error(`The database is empty, but its slot has ${fileCount} files`);
}

/** Opens the workspace in the active slot. */
export async function openWorkspace(
  storage: Pick<StorageServices, 'openSqliteConnection' | 'fileStore' | 'getCurrentTime'>,
  onSaveError: (error: unknown) => void,
): Promise<Workspace> {
  const { activeSlotIndex } = await readSlotState(storage.fileStore);
  const fileStore = createSlotFileStore(storage.fileStore, activeSlotIndex);
  const connection = await storage.openSqliteConnection(getSlotDatabaseName(activeSlotIndex));
  try {
    await assertDatabaseNotLost(connection, fileStore);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  const database = await openDatabase(connection);
  const autosave = createAutosave(database, onSaveError);
  return {
    database,
    fileStore,
    autosave,
    recordStore: new RecordStore(database, autosave, storage.getCurrentTime),
  };
}

/** Saves every pending edit, or rejects with `UnsavedEditsError`. */
export async function flushWorkspace({ autosave }: Workspace): Promise<void> {
  if (!(await autosave.flush())) throw new UnsavedEditsError('A pending write failed');
}
