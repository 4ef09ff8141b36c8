import type { CoreServices, PickedFile } from '@/lib/services/coreServices';
import type { FileStore } from '@/lib/services/fileStore';
import type { Database, DatabaseReader } from '@/lib/storage/database';
import {
  deleteRecentFile,
  listRecentFiles,
  writeRecentFile,
  type RecentFile,
} from '@/lib/storage/recentFileRepository';

import { findFileFormat, findFormatByName } from './fileFormat';

export const MAX_RECENT_FILE_COUNT = 15;

/** Omits the entries that have no copy: Android's cloud backup restores only the list. */
export async function listAvailableRecentFiles(
  reader: DatabaseReader,
  fileStore: FileStore,
): Promise<RecentFile[]> {
  const files = await listRecentFiles(reader);
  const uris = await Promise.all(files.map(({ filePath }) => fileStore.resolveUri(filePath)));
  return files.filter((_file, index) => uris[index] !== null);
}

export async function removeRecentFile(
  file: RecentFile,
  database: Database,
  fileStore: FileStore,
): Promise<void> {
  // The copy goes first, which frees space for the database write on a full phone.
  await fileStore.deleteFile(file.filePath);
  await database.runTransaction((transaction) => deleteRecentFile(transaction, file.id));
}

/** Keeps the extension, which decides how the file is read. */
export async function renameRecentFile(
  file: RecentFile,
  typedName: string,
  database: Database,
): Promise<void> {
  const format = findFileFormat(file);
  const name = findFormatByName(typedName) === format ? typedName : `${typedName}.${format}`;
  await database.runTransaction((transaction) => writeRecentFile(transaction, { ...file, name }));
}

/** Copies `file` to the top of the list. It replaces an entry with the same name and size. */
export async function addRecentFile(
  file: PickedFile,
  database: Database,
  {
    fileStore,
    generateId,
    getCurrentTime,
  }: Pick<CoreServices, 'fileStore' | 'generateId' | 'getCurrentTime'>,
): Promise<RecentFile> {
  const { uri, name, mimeType, sizeBytes } = file;
  const id = generateId();
  const filePath = `recent/${id}.${findFileFormat(file)}`;
  const recentFile = { id, name, filePath, mimeType, sizeBytes, openedAt: getCurrentTime() };
  const olderFiles = await listRecentFiles(database);
  try {
    await fileStore.copyFile(uri, filePath);
    await database.runTransaction((transaction) => writeRecentFile(transaction, recentFile));
  } catch (error) {
    await fileStore.deleteFile(filePath);
    throw error;
  }

  const retainedFiles = olderFiles
    .filter((older) => older.name !== name || older.sizeBytes !== sizeBytes)
    .slice(0, MAX_RECENT_FILE_COUNT - 1);
  for (const older of olderFiles) {
    if (!retainedFiles.includes(older)) await removeRecentFile(older, database, fileStore);
  }
  return recentFile;
}
