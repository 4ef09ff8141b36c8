import type { DatabaseReader } from '@/lib/storage/database';

/** Makes SQLite answer "database or disk is full" to any write that needs a new page. */
export async function fillStorage(database: DatabaseReader) {
  // SQLite raises a limit below the current size to that size.
  await database.getFirstAsync('PRAGMA max_page_count = 1', []);
}

export async function freeStorage(database: DatabaseReader) {
  await database.getFirstAsync('PRAGMA max_page_count = 1000000', []);
}
