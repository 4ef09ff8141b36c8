import { File } from 'expo-file-system';

import { BYTES_PER_MB, MAX_FILE_SIZE_MB } from '@/lib/office/limits';
import { findFormatByName } from '@/lib/reader/fileFormat';
import type { PickedFile } from '@/lib/services/coreServices';

/** React Native's blob, whose bytes stay in native memory until `close`. */
interface NativeBlob {
  data: { name?: string };
  close(): void;
}

/**
 * React Native's `BlobModule` puts the provider's DISPLAY_NAME in `data.name`, which is not
 * documented. expo-file-system reveals it only in a copy into a directory, where it is used
 * unchecked as a path, `../` included.
 */
async function readDisplayName(uri: string): Promise<string | undefined> {
  const request = new XMLHttpRequest();
  request.open('GET', uri);
  request.responseType = 'blob';
  await new Promise((resolve, reject) => {
    request.onload = resolve;
    request.onerror = reject;
    request.send();
  });
  const blob: NativeBlob = request.response;
  const { name } = blob.data;
  blob.close();
  return name;
}

async function findFileName(uri: string, sizeBytes: number): Promise<string> {
  // A document provider encodes a whole path, such as primary:Download/a.pdf, as one segment.
  const lastSegment = decodeURIComponent(uri.replace(/\?.*/, '')).replace(/.*[/:]/, '');
  const fitsInMemory = sizeBytes <= MAX_FILE_SIZE_MB * BYTES_PER_MB;
  if (findFormatByName(lastSegment) || !fitsInMemory) return lastSegment;
  // Without its name, the file still opens by its MIME type.
  const displayName = await readDisplayName(uri).catch(() => undefined);
  return displayName ?? lastSegment;
}

export async function describeIncomingFile(uri: string): Promise<PickedFile> {
  const file = new File(uri);
  if (!file.exists) throw new Error(`No readable file at ${uri}`);
  const { size: sizeBytes, type } = file;
  const name = await findFileName(uri, sizeBytes);
  return { uri, name, mimeType: type || 'application/octet-stream', sizeBytes };
}
