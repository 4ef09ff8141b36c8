import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openNodeSqliteConnection } from '@/dev/node/nodeSqlite';
import type { StoredFile } from '@/lib/services/fileStore';
import type { SqliteConnection } from '@/lib/storage/database';
import { createFakeServices } from '@/test/fakes/services';

import { launchDeviceWithPaper, type TestDevice } from './device';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Starts the whole app on the files of `device`, whose own connection must be closed. */
export async function renderDevice({ storage }: TestDevice, path = '/backup') {
  const connections: SqliteConnection[] = [];
  const services = {
    ...createFakeServices(),
    ...storage,
    openSqliteConnection: jest
      .fn(async (databaseName) => {
        connections.push(await storage.openSqliteConnection(databaseName));
        return connections.at(-1);
      })
      // `renderApp` opens a database first, and a file allows only one connection.
      .mockResolvedValueOnce(openNodeSqliteConnection()),
  };
  await renderApp({ path, services });

  async function pickBackup(file: StoredFile) {
    services.pickFile.mockResolvedValue(file);
    await pressControl(/Restore a backup/);
  }

  return { services, connection: connections[0], pickBackup };
}

export async function saveBackupWithPaper(examTitle: string) {
  return (await launchDeviceWithPaper('restored', { examTitle })).saveBackup();
}

export async function navigateTo(path: string) {
  act(() => router.navigate(path));
  await advanceTime(0);
}
