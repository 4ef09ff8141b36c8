import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/services/fileStore';

const TEMPORARY_DIRECTORY_NAME = 'exports';

function prepareFile(root: Directory, path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function prepareTemporaryFile(fileName: string): File {
  return prepareFile(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME), fileName);
}

export const deviceFileStore: FileStore = {
  async resolveUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (path, bytes) => prepareFile(Paths.document, path).write(bytes),
  copyFile: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareFile(Paths.document, path), { overwrite: true }),
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async writeTemporaryFile(fileName, bytes) {
    const file = prepareTemporaryFile(fileName);
    file.write(bytes);
    return file.uri;
  },
};
