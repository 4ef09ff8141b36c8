import type { StoredFile } from '@/lib/services/fileStore';
import type { ToolServices } from '@/lib/services/toolServices';

const CHUNK_SIZE_BYTES = 256 * 1024;

export async function* readFileChunks(
  { readFileRange }: Pick<ToolServices, 'readFileRange'>,
  { uri, sizeBytes }: StoredFile,
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    yield await readFileRange(uri, offset, Math.min(offset + CHUNK_SIZE_BYTES, sizeBytes));
  }
}
