import type { Page } from '@playwright/test';

/** Queues the messages to SQLite's worker while `task` runs, so that screens stay loading. */
export async function runWithDatabasePaused(page: Page, task: () => Promise<void>): Promise<void> {
  const resumeHandle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const queuedCalls: (() => void)[] = [];
    Worker.prototype.postMessage = function (...parameters: unknown[]) {
      queuedCalls.push(() => Reflect.apply(postMessage, this, parameters));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const call of queuedCalls) call();
    };
  });
  await task();
  await resumeHandle.evaluate((resumeWorker) => resumeWorker());
}
