import type { PickedFile } from '@/lib/services/coreServices';

/** A picked file, or the content URI that another app handed over. */
export type ExternalFile = PickedFile | string;

// Routes carry a key, because the router would decode a URI's escapes and so change the URI.
const filesByKey = new Map<string, ExternalFile>();

/** Returns the route that opens `file` in the reader during this run of the app. */
export function registerExternalFile(file: ExternalFile): string {
  const key = String(filesByKey.size + 1);
  filesByKey.set(key, file);
  return `/reader?externalKey=${key}`;
}

export function getExternalFile(key: string): ExternalFile | undefined {
  return filesByKey.get(key);
}
