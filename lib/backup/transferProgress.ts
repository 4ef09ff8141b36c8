import { yieldToEventLoop, type ProgressListener } from '@/lib/common/scheduling';

const YIELD_INTERVAL_MS = 100;

export interface TransferOptions {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

/** Passes `chunks` through. File calls are synchronous on a phone, so this also lets it render. */
export async function* trackProgress(
  chunks: AsyncIterable<Uint8Array>,
  totalByteCount: number,
  { onProgress, signal }: TransferOptions,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  let lastYieldTime = Date.now();
  for await (const chunk of chunks) {
    if (signal?.aborted) throw new Error('signal aborted the transfer');
    yield chunk;
    byteCount += chunk.length;
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(Math.min(byteCount / totalByteCount, 1));
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
  }
  onProgress?.(1);
}
