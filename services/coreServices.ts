import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { CoreServices, PickedFile } from '@/lib/services/coreServices';
import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';

import { deviceDatabaseFiles } from './databaseFiles';
import { deviceFileStore } from './fileStore';
import { playHaptic } from './haptics';
import { SystemDateTimePicker } from './SystemDateTimePicker';

async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    sizeBytes: new File(asset.uri).size,
  };
}

export function createDeviceCoreServices(): CoreServices {
  return {
    openSqliteConnection: (databaseName = DEFAULT_DATABASE_NAME) => openDatabaseAsync(databaseName),
    databaseFiles: deviceDatabaseFiles,
    fileStore: deviceFileStore,
    pickFile,
    readClipboardText: () => getStringAsync(),
    dateTimePicker: {
      presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
      Picker: SystemDateTimePicker,
    },
    playHaptic,
    getCurrentTime: Date.now,
    generateId: randomUUID,
  };
}
