import { createTarDecoder, createTarPacker, type TarHeader } from 'modern-tar';

import { BackupError } from './backupError';

export interface TarEntry {
  header: TarHeader;
  /** Must be consumed before the next entry. */
  chunks: AsyncIterable<Uint8Array>;
}

/** Expo's stream polyfill loads before `Symbol.asyncIterator` exists, so this uses a reader. */
async function* iterateStream<Item>(
  stream: ReadableStream<Item>,
  convertError: (error: unknown) => unknown = (error) => error,
): AsyncGenerator<Item> {
  const reader = stream.getReader();
  for (;;) {
    const result = await reader.read().catch((error) => Promise.reject(convertError(error)));
    if (result.done) return;
    yield result.value;
  }
}

export function encodeTar(
  entries: AsyncIterable<TarEntry> | TarEntry[],
): AsyncGenerator<Uint8Array> {
  const { readable, controller } = createTarPacker();

  async function addEntries(): Promise<void> {
    for await (const { header, chunks } of entries) {
      const writer = controller.add(header).getWriter();
      for await (const chunk of chunks) await writer.write(chunk);
      await writer.close();
    }
    controller.finalize();
  }

  addEntries().catch((error: unknown) => controller.error(error));
  return iterateStream(readable);
}

/** modern-tar distinguishes its errors only by message. */
function convertDecoderError(error: unknown): BackupError {
  if (error instanceof BackupError) return error;
  return new BackupError(/truncated/i.test(String(error)) ? 'truncated' : 'altered', String(error));
}

/** Rejects only with a `BackupError`. */
export async function* decodeTar(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<TarEntry> {
  const { readable, writable } = createTarDecoder({ strict: true });
  const writer = writable.getWriter();

  async function writeInput(): Promise<void> {
    for await (const chunk of chunks) await writer.write(chunk);
    await writer.close();
  }

  // After a decoding error, `readable` has already failed and `abort` does nothing.
  writeInput().catch((error) => writer.abort(new BackupError('unreadableFile', String(error))));
  for await (const { header, body } of iterateStream(readable, convertDecoderError)) {
    yield { header, chunks: iterateStream(body, convertDecoderError) };
  }
}
