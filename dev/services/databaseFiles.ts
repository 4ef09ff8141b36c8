import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { DatabaseFiles } from '@/lib/services/databaseFiles';

import { browserFileStore } from './fileStore';

/** SQLite's browser build keeps its files to itself, so they are copied through connections. */
export const browserDatabaseFiles: DatabaseFiles = {
  getSqlitePath: (databaseName) => `${defaultDatabaseDirectory}/${databaseName}`,
  async listDataFiles(databaseName) {
    const connection = await openDatabaseAsync(databaseName, { useNewConnection: true });
    const bytes = await connection.serializeAsync().finally(() => connection.closeAsync());
    const uri = await browserFileStore.writeTemporaryFile(databaseName, bytes);
    return [{ name: databaseName, uri, sizeBytes: bytes.length }];
  },
  async importFile(sourceUri, fileName) {
    const bytes = await browserFileStore.readBytes(sourceUri);
    const sourceDatabase = await deserializeDatabaseAsync(bytes);
    const destDatabase = await openDatabaseAsync(fileName);
    await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() =>
      Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]),
    );
  },
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};
