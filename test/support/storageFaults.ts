import type { DatabaseReader } from '@/lib/storage/database';

/** Makes SQLite answer "database or disk is full" to any write that needs a new page. */
export async function fillStorage(database: DatabaseReader) {
  // SQLite raises a limit below the current size to that size.
  await database.getFirstAsync('PRAGMA max_page_count = 1', []);
}

/** Fails each insert into `tableName`, however small. Returns a function that ends the fault. */
export async function failInserts(database: DatabaseReader, tableName: string) {
  await database.getAllAsync(
    `CREATE TEMP TRIGGER storage_full BEFORE INSERT ON ${tableName}
     BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
    [],
  );
  return () => database.getAllAsync('DROP TRIGGER storage_full', []);
}

export async function freeStorage(database: DatabaseReader) {
  await database.getFirstAsync('PRAGMA max_page_count = 1000000', []);
}
