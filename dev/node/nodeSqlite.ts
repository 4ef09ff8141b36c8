import { Database as WasmDatabase } from 'node-sqlite3-wasm';

import type { Database, SqliteConnection, SqlValue } from '@/lib/storage/database';
import { openDatabase } from '@/lib/storage/openDatabase';

/** Real SQLite for tests and benchmarks, in memory unless `filePath` is given. */
export function openNodeSqliteConnection(filePath?: string): SqliteConnection {
  const database = new WasmDatabase(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.get(sql, parameters) as Row | null,
    closeAsync: async () => database.close(),
  };
}

/** Opens an empty, migrated database in memory. */
export function openMemoryDatabase(): Promise<Database> {
  return openDatabase(openNodeSqliteConnection());
}
