import { createDatabase, type Database, type SqliteConnection } from './database';
import { NewerDatabaseError } from './errors';
import { MIGRATIONS } from './migrations';

/** Configures `connection` and applies the pending migrations in one transaction. */
export async function openDatabase(
  connection: SqliteConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new NewerDatabaseError(
        `user_version ${version} exceeds the supported version ${migrations.length}`,
      );
    }
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    if (version < migrations.length) {
      await database.runTransaction(async (transaction) => {
        for (const migration of migrations.slice(version)) await transaction.execAsync(migration);
        await transaction.execAsync(`PRAGMA user_version = ${migrations.length}`);
      });
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
