import type { CoreServices } from '@/lib/services/coreServices';

import { createAutosave, type Autosave } from './autosave';
import type { Database } from './database';
import { openDatabase } from './openDatabase';
import { RecordStore } from './recordStore';

/** The teacher's stored work, with the edits that are not yet saved. */
export interface Workspace {
  database: Database;
  autosave: Autosave;
  recordStore: RecordStore;
}

export async function openWorkspace(
  services: Pick<CoreServices, 'openSqliteConnection' | 'getCurrentTime'>,
  onSaveError: (error: unknown) => void,
): Promise<Workspace> {
  const database = await openDatabase(await services.openSqliteConnection());
  const autosave = createAutosave(database, onSaveError);
  return {
    database,
    autosave,
    recordStore: new RecordStore(database, autosave, services.getCurrentTime),
  };
}
