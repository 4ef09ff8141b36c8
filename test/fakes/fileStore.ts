import { createHash } from 'node:crypto';

import type { FileStore } from '@/lib/services/fileStore';

const CACHE_URI = 'file:///cache/';

async function joinChunks(chunks: AsyncIterable<Uint8Array>) {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return new Uint8Array(Buffer.concat(parts));
}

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
    calculateMd5: async (uri) =>
      createHash('md5')
        .update(await fileStore.readBytes(uri))
        .digest('hex'),
    async listFiles(directoryPath) {
      const prefix = `${rootUri}${directoryPath}/`;
      return [...filesByUri]
        .filter(([uri]) => uri.startsWith(prefix))
        .map(([uri, bytes]) => ({ name: uri.slice(prefix.length), uri, sizeBytes: bytes.length }));
    },
    writeBytes: async (path, bytes) => void filesByUri.set(rootUri + path, bytes),
    async writeChunks(path, chunks) {
      await fileStore.writeBytes(path, await joinChunks(chunks));
      return rootUri + path;
    },
    copyFile: async (sourceUri, path) =>
      fileStore.writeBytes(path, await fileStore.readBytes(sourceUri)),
    deleteFile: async (path) => void filesByUri.delete(rootUri + path),
    async deleteDirectory(directoryPath) {
      for (const { uri } of await fileStore.listFiles(directoryPath)) filesByUri.delete(uri);
    },
    async writeTemporaryFile(fileName, bytes) {
      filesByUri.set(CACHE_URI + fileName, bytes);
      return CACHE_URI + fileName;
    },
    writeTemporaryChunks: async (fileName, chunks) =>
      fileStore.writeTemporaryFile(fileName, await joinChunks(chunks)),
    async deleteTemporaryFile(uri) {
      if (uri.startsWith(CACHE_URI)) filesByUri.delete(uri);
    },
    // Every file here was written during the test, so none is old enough.
    deleteTemporaryFilesBefore: async () => undefined,
  };

  return Object.assign(fileStore, { filesByUri });
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;
