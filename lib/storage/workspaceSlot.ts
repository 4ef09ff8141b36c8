import type { StorageServices } from '@/lib/services';
import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';
import type { FileStore, StoredFile } from '@/lib/services/fileStore';

/** A slot holds one workspace: the active one, a previous one or a staged restore. */
export const SLOT_INDEXES = [0, 1, 2, 3, 4, 5];

/** The directories that backups and the clean-up cover. No other is writable. */
const FILE_DIRECTORIES = ['pictures', 'resources', 'recent'];
const FILE_PATH_PATTERN = new RegExp(`^(${FILE_DIRECTORIES.join('|')})/[\\w-][\\w.-]{0,127}$`);

export interface WorkspaceFile extends StoredFile {
  /** As records store it. */
  path: string;
}

export function isWorkspaceFilePath(path: string): boolean {
  return FILE_PATH_PATTERN.test(path);
}

export function getSlotDatabaseName(slotIndex: number): string {
  return slotIndex === 0 ? DEFAULT_DATABASE_NAME : `slot-${slotIndex}.db`;
}

function getSlotPath(slotIndex: number, path: string): string {
  return slotIndex === 0 ? path : `slot-${slotIndex}/${path}`;
}

/** Confines `fileStore` to one slot, whatever path a restored record may hold. */
export function createSlotFileStore(fileStore: FileStore, slotIndex: number): FileStore {
  function resolvePath(path: string): string {
    if (!isWorkspaceFilePath(path)) throw new Error(`path "${path}" is outside the workspace`);
    return getSlotPath(slotIndex, path);
  }

  return {
    resolveUri: async (path) =>
      isWorkspaceFilePath(path) ? fileStore.resolveUri(resolvePath(path)) : null,
    listFiles: (directoryPath) => fileStore.listFiles(getSlotPath(slotIndex, directoryPath)),
    writeBytes: async (path, bytes) => fileStore.writeBytes(resolvePath(path), bytes),
    writeChunks: async (path, chunks) => fileStore.writeChunks(resolvePath(path), chunks),
    copyFile: async (sourceUri, path) => fileStore.copyFile(sourceUri, resolvePath(path)),
    deleteFile: async (path) => fileStore.deleteFile(resolvePath(path)),
    deleteDirectory: (directoryPath) =>
      fileStore.deleteDirectory(getSlotPath(slotIndex, directoryPath)),
    readBytes: (uri) => fileStore.readBytes(uri),
    calculateMd5: (uri) => fileStore.calculateMd5(uri),
    writeTemporaryFile: (fileName, bytes) => fileStore.writeTemporaryFile(fileName, bytes),
    writeTemporaryChunks: (fileName, chunks) => fileStore.writeTemporaryChunks(fileName, chunks),
    deleteTemporaryFile: (uri) => fileStore.deleteTemporaryFile(uri),
    deleteTemporaryFilesBefore: (timestamp) => fileStore.deleteTemporaryFilesBefore(timestamp),
  };
}

/** `slotFileStore` is a result of `createSlotFileStore`. */
export async function listWorkspaceFiles(slotFileStore: FileStore): Promise<WorkspaceFile[]> {
  const listings = FILE_DIRECTORIES.map(async (directory) => {
    const files = await slotFileStore.listFiles(directory);
    return files.map((file) => ({ ...file, path: `${directory}/${file.name}` }));
  });
  return (await Promise.all(listings)).flat().filter((file) => isWorkspaceFilePath(file.path));
}

/** The slot's database must be closed. */
export async function clearSlot(
  { databaseFiles, fileStore }: StorageServices,
  slotIndex: number,
): Promise<void> {
  await databaseFiles.deleteDatabase(getSlotDatabaseName(slotIndex));
  for (const directory of FILE_DIRECTORIES) {
    await fileStore.deleteDirectory(getSlotPath(slotIndex, directory));
  }
}
