import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/lib/storage/database';

const PAGE_SIZE_BYTES = 65_536;
const CACHED_PAGE_COUNT = 1024;

/**
 * Opens a connection for bulk writes. In a private browser context, such as Playwright's, each
 * page write is a blocking call to another process, so a new database gets the largest pages.
 */
export async function openSeedConnection(databaseName: string): Promise<SqliteConnection> {
  const connection = await openDatabaseAsync(databaseName);
  await connection.execAsync(
    `PRAGMA page_size = ${PAGE_SIZE_BYTES}; PRAGMA cache_size = ${CACHED_PAGE_COUNT}`,
  );
  return connection;
}
