import type { StorageServices } from '@/lib/services';
import type { Database } from '@/lib/storage/database';
import { openDatabase } from '@/lib/storage/openDatabase';

export const SCRATCH_DATABASE_NAME = 'scratch.db';
export const SNAPSHOT_DATABASE_NAME = 'snapshot.db';

/** Opens and migrates `databaseName` for the duration of `task`. */
export async function runWithDatabase<Result>(
  { openSqliteConnection }: StorageServices,
  databaseName: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(await openSqliteConnection(databaseName));
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

export async function deleteScratchDatabases({ databaseFiles }: StorageServices): Promise<void> {
  await databaseFiles.deleteDatabase(SCRATCH_DATABASE_NAME);
  await databaseFiles.deleteDatabase(SNAPSHOT_DATABASE_NAME);
}
