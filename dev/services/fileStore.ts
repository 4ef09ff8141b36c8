import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { FileStore, StoredFile } from '@/lib/services/fileStore';

function openFileCache(): Promise<Cache> {
  return caches.open('chalkleaf-files');
}

function getCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function findFile(path: string): Promise<StoredFile | null> {
  const cache = await openFileCache();
  const blob = await (await cache.match(getCacheKey(path)))?.blob();
  if (!blob) return null;
  return { name: path.replace(/.*\//, ''), uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const requests = await (await openFileCache()).keys();
  return requests
    .map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await openFileCache();
  await cache.put(getCacheKey(path), new Response(blob));
}

function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeBlob(path, new Blob([bytes.slice()]));
}

async function joinChunks(chunks: AsyncIterable<Uint8Array>): Promise<Blob> {
  const parts: BlobPart[] = [];
  for await (const chunk of chunks) parts.push(chunk.slice());
  return new Blob(parts);
}

async function deleteFile(path: string): Promise<void> {
  const cache = await openFileCache();
  await cache.delete(getCacheKey(path));
}

/** Keeps files in the browser's Cache Storage and hands out object URLs. */
export const browserFileStore: FileStore = {
  resolveUri: async (path) => (await findFile(path))?.uri ?? null,
  readBytes,
  calculateMd5: async (uri) => bytesToHex(md5(await readBytes(uri))),
  async listFiles(directoryPath) {
    const files = await Promise.all((await listPaths(directoryPath)).map(findFile));
    return files.filter((file) => file !== null);
  },
  writeBytes,
  async writeChunks(path, chunks) {
    const blob = await joinChunks(chunks);
    await writeBlob(path, blob);
    return URL.createObjectURL(blob);
  },
  copyFile: async (sourceUri, path) => writeBytes(path, await readBytes(sourceUri)),
  deleteFile,
  async deleteDirectory(directoryPath) {
    await Promise.all((await listPaths(directoryPath)).map(deleteFile));
  },
  writeTemporaryFile: async (_fileName, bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
  writeTemporaryChunks: async (_fileName, chunks) => URL.createObjectURL(await joinChunks(chunks)),
  // A download may still be reading the object URL, and the browser frees it with the page.
  deleteTemporaryFile: async () => undefined,
  deleteTemporaryFilesBefore: async () => undefined,
};
