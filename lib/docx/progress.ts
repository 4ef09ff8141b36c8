import { yieldToEventLoop, type ProgressListener } from '@/lib/common/scheduling';

const YIELD_INTERVAL_MS = 50;

export type ProgressReporter = (fraction: number) => Promise<void>;

/** Returns a function that reports progress and yields, at most once per interval. */
export function createProgressReporter(onProgress?: ProgressListener): ProgressReporter {
  let lastYieldTime = Date.now();
  return async (fraction) => {
    if (Date.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    onProgress?.(fraction);
    await yieldToEventLoop();
    lastYieldTime = Date.now();
  };
}
