import type { FileStore } from '@/lib/services/fileStore';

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

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const cache = await openFileCache();
  await cache.put(getCacheKey(path), new Response(bytes.slice()));
}

/** Keeps files in the browser's Cache Storage and hands out object URLs. */
export const browserFileStore: FileStore = {
  async resolveUri(path) {
    const cache = await openFileCache();
    const response = await cache.match(getCacheKey(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  readBytes,
  writeBytes,
  copyFile: async (sourceUri, path) => writeBytes(path, await readBytes(sourceUri)),
  async deleteFile(path) {
    const cache = await openFileCache();
    await cache.delete(getCacheKey(path));
  },
  writeTemporaryFile: async (_fileName, bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
};
