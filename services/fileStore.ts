import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from '@/lib/services/fileStore';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache directories of the app and of the Expo modules that copy the teacher's files. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function prepareFile(root: Directory, path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function prepareTemporaryFile(fileName: string): File {
  return prepareFile(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME), fileName);
}

export function describeFile({ name, uri, size }: File): StoredFile {
  return { name, uri, sizeBytes: size };
}

function listDirectoryFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A failed copy leaves no file. */
export async function copyToFile(sourceUri: string, destination: File): Promise<void> {
  const source = new File(sourceUri);
  try {
    await source.copy(destination, { overwrite: true });
    // Android copies 0 bytes, without an error, from a content provider that serves a pipe.
    if (destination.size === 0) destination.write(await source.bytes());
  } catch (error) {
    deleteIfExists(destination);
    throw error;
  }
}

async function writeChunksToFile(file: File, chunks: AsyncIterable<Uint8Array>): Promise<string> {
  // iOS opens a handle only on an existing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
    return file.uri;
  } catch (error) {
    deleteIfExists(file);
    throw error;
  } finally {
    handle.close();
  }
}

export const deviceFileStore: FileStore = {
  async resolveUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  readBytes: async (uri) => new File(uri).bytes(),
  async calculateMd5(uri) {
    const { md5 } = new File(uri);
    if (!md5) throw new Error(`No readable file at ${uri}`);
    return md5;
  },
  listFiles: async (directoryPath) =>
    listDirectoryFiles(new Directory(Paths.document, directoryPath)).map(describeFile),
  writeBytes: async (path, bytes) => prepareFile(Paths.document, path).write(bytes),
  writeChunks: async (path, chunks) => writeChunksToFile(prepareFile(Paths.document, path), chunks),
  copyFile: async (sourceUri, path) => copyToFile(sourceUri, prepareFile(Paths.document, path)),
  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: async (directoryPath) =>
    deleteIfExists(new Directory(Paths.document, directoryPath)),
  async writeTemporaryFile(fileName, bytes) {
    const file = prepareTemporaryFile(fileName);
    file.write(bytes);
    return file.uri;
  },
  writeTemporaryChunks: async (fileName, chunks) =>
    writeChunksToFile(prepareTemporaryFile(fileName), chunks),
  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
  async deleteTemporaryFilesBefore(timestamp) {
    TEMPORARY_DIRECTORY_NAMES.flatMap((name) =>
      listDirectoryFiles(new Directory(Paths.cache, name)),
    )
      .filter((file) => (file.lastModified ?? 0) < timestamp)
      .forEach(deleteIfExists);
  },
};
