import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { buildFileName } from '@/lib/export/fileName';
import READABLE_MIME_TYPES from '@/lib/reader/mimeTypes.json';
import type { LocalFile } from '@/lib/services/coreServices';

import { copyToFile, prepareTemporaryFile } from './fileStore';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The types of the app's own intent filter, for which a VIEW intent could reopen the reader. */
const INTENT_FILTER_MIME_TYPES = [
  ...Object.values(READABLE_MIME_TYPES).flat(),
  'application/octet-stream',
];

/** Picked and stored files are named by an id, which the other app would show as the title. */
async function createNamedCopy({ uri, name }: LocalFile): Promise<File> {
  const [, baseName = name, extension = 'bin'] = /^(.*)\.(\w{1,8})$/.exec(name) ?? [];
  const copy = prepareTemporaryFile(buildFileName(baseName, extension));
  await copyToFile(uri, copy);
  return copy;
}

export async function openInExternalApp(localFile: LocalFile): Promise<void> {
  const { uri, name, mimeType } = localFile;
  // With storage full, the file still opens, under its id.
  const file = await createNamedCopy(localFile).catch(() => new File(uri));
  if (Platform.OS !== 'android' || INTENT_FILTER_MIME_TYPES.includes(mimeType)) {
    return shareAsync(file.uri, { mimeType, dialogTitle: name });
  }
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}
