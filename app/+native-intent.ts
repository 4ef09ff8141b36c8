import { registerExternalFile } from '@/lib/reader/externalFiles';

/** Sends the content URI of Android's "Open with" to the reader. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.startsWith('content://') ? registerExternalFile(path) : path;
}
