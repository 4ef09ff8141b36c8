import {
  createDatabase,
  type Database,
  type DatabaseReader,
  type SqliteConnection,
} from './database';
import { NewerDatabaseError } from './errors';
import { MIGRATIONS } from './migrations';
import { listTableNames, quoteIdentifier } from './schemaInspection';

/** Rejects when the schema or a whole table is corrupt. A full check would delay every launch. */
async function assertTablesReadable(reader: DatabaseReader): Promise<void> {
  const probes = (await listTableNames(reader)).map(
    (tableName) => `EXISTS (SELECT 1 FROM ${quoteIdentifier(tableName)} NOT INDEXED)`,
  );
  if (probes.length > 0) await reader.getFirstAsync(`SELECT ${probes.join(', ')}`, []);
}

/**
 * Configures `connection` and applies the pending migrations in one transaction. Rejects without
 * writing when the database is unreadable or newer than `migrations`.
 */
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
    await assertTablesReadable(connection);
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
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
