import type { FileStore } from '@/lib/services/fileStore';

/** An in-memory file system. Tests put external files in `filesByUri`. */
export function createFakeFileStore(rootUri = 'file:///documents/') {
  const filesByUri = new Map<string, Uint8Array>();

  const fileStore: FileStore = {
    resolveUri: async (path) => (filesByUri.has(rootUri + path) ? rootUri + path : null),
    async readBytes(uri) {
      const bytes = filesByUri.get(uri);
      if (!bytes) throw new Error(`ENOENT: ${uri}`);
      return bytes;
    },
    writeBytes: async (path, bytes) => void filesByUri.set(rootUri + path, bytes),
    copyFile: async (sourceUri, path) =>
      fileStore.writeBytes(path, await fileStore.readBytes(sourceUri)),
    deleteFile: async (path) => void filesByUri.delete(rootUri + path),
    async writeTemporaryFile(fileName, bytes) {
      const uri = `file:///cache/${fileName}`;
      filesByUri.set(uri, bytes);
      return uri;
    },
  };

  return Object.assign(fileStore, { filesByUri });
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;
