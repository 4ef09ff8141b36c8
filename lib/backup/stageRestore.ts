import type { StorageServices } from '@/lib/services';
import type { StoredFile } from '@/lib/services/fileStore';
import type { DatabaseReader } from '@/lib/storage/database';
import { isStorageFullError, NewerDatabaseError } from '@/lib/storage/errors';
import { assertIntegrity, listTableColumns } from '@/lib/storage/schemaInspection';
import { writeSetting } from '@/lib/storage/settingRepository';
import { clearUnusedSlots, prepareUnusedSlot } from '@/lib/storage/slotState';
import { getSlotDatabaseName } from '@/lib/storage/workspaceSlot';

import { BackupError } from './backupError';
import { extractBackup } from './extractBackup';
import { deleteScratchDatabases, runWithDatabase, SCRATCH_DATABASE_NAME } from './scratchDatabases';
import type { TransferOptions } from './transferProgress';
import { countContents, LAST_BACKUP_TIME, type ContentCounts } from './workspaceContents';

/** A verified backup in an unused slot. `activateSlot` completes the restore. */
export interface StagedRestore {
  slotIndex: number;
  createdAt: number;
  counts: ContentCounts;
}

/** Compares names rather than SQL text, which differs between SQLite versions. */
async function describeSchema(reader: DatabaseReader): Promise<string> {
  const objects = await reader.getAllAsync(
    "SELECT type, name FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY name",
    [],
  );
  return JSON.stringify([objects, await listTableColumns(reader)]);
}

async function describeExpectedSchema(storage: StorageServices): Promise<string> {
  await deleteScratchDatabases(storage);
  return runWithDatabase(storage, SCRATCH_DATABASE_NAME, describeSchema).finally(() =>
    deleteScratchDatabases(storage),
  );
}

/** Migrates and checks the slot's database. */
async function prepareDatabase(
  storage: StorageServices,
  slotIndex: number,
  createdAt: number,
): Promise<ContentCounts> {
  const databaseName = getSlotDatabaseName(slotIndex);
  // SQLite would open a missing or empty file as a new database.
  const [databaseFile] = await storage.databaseFiles.listDataFiles(databaseName);
  if (databaseFile?.name !== databaseName || databaseFile.sizeBytes === 0) {
    throw new Error('The archive holds no database');
  }
  const expectedSchema = await describeExpectedSchema(storage);

  return runWithDatabase(storage, databaseName, async (database) => {
    await assertIntegrity(database);
    if ((await describeSchema(database)) !== expectedSchema) {
      throw new Error('The migrated schema differs from the expected schema');
    }
    await database.runTransaction((transaction) =>
      writeSetting(transaction, LAST_BACKUP_TIME, createdAt),
    );
    return countContents(database);
  });
}

function throwDatabaseError(error: unknown): never {
  if (isStorageFullError(error)) throw error;
  const code = error instanceof NewerDatabaseError ? 'newerFormat' : 'corruptDatabase';
  throw new BackupError(code, String(error));
}

/** Unpacks and checks all of `file`, without touching the active or the previous workspace. */
export async function stageRestore(
  storage: StorageServices,
  file: StoredFile,
  options: TransferOptions = {},
): Promise<StagedRestore> {
  const slotIndex = await prepareUnusedSlot(storage);
  try {
    const manifest = await extractBackup(storage, file, slotIndex, options);
    const createdAt = Date.parse(manifest.createdAt);
    const counts = await prepareDatabase(storage, slotIndex, createdAt).catch(throwDatabaseError);
    return { slotIndex, createdAt, counts };
  } catch (error) {
    await clearUnusedSlots(storage);
    throw error;
  }
}
