import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/lib/services';
import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';
import type { SqliteConnection } from '@/lib/storage/database';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDatabaseFiles } from './databaseFiles';
import { createBrowserExportServices } from './exportServices';
import { browserFileStore } from './fileStore';
import { pickBrowserFile } from './pickBrowserFile';
import { createBrowserPictureServices } from './pictureServices';
import { createBrowserToolServices } from './toolServices';

/** `?storage=full` and `?storage=failed` select SQLite's errors. */
async function openSqliteConnection(
  databaseName = DEFAULT_DATABASE_NAME,
): Promise<SqliteConnection> {
  const outcome = new URLSearchParams(location.search).get('storage');
  if (outcome === 'full') throw new Error('database or disk is full');
  if (outcome === 'failed') throw new Error('disk I/O error');
  return openDatabaseAsync(databaseName);
}

/** The browser's stand-ins for the device. The database is expo-sqlite's WebAssembly build. */
export function createBrowserServices(): Services {
  return {
    openSqliteConnection,
    databaseFiles: browserDatabaseFiles,
    fileStore: browserFileStore,
    pickFile: pickBrowserFile,
    readClipboardText: () => navigator.clipboard.readText(),
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    playHaptic: () => undefined,
    getCurrentTime: () => Date.now(),
    generateId: () => crypto.randomUUID(),
    ...createBrowserExportServices(),
    ...createBrowserPictureServices(),
    ...createBrowserToolServices(),
  };
}
