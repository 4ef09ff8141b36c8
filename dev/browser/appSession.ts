import type { BrowserContextOptions, Page } from '@playwright/test';

import { startAppServer } from '@/dev/server/appServer';
import { launchChromium } from '@/dev/server/chromium';

import { PHONE_CONTEXT_OPTIONS } from './appPage';

export interface AppSession {
  /** Runs `task` in a phone-sized page with empty storage. */
  runInNewPage<Result>(task: (page: Page) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Starts the app's server and Chromium for a command-line script. */
export async function startAppSession(
  contextOptions: BrowserContextOptions = {},
): Promise<AppSession> {
  const stopServer = await startAppServer();
  const browser = await launchChromium();

  return {
    async runInNewPage(task) {
      const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
      // tsx wraps named functions in a `__name` helper, including those sent to `page.evaluate`.
      await page.addInitScript('globalThis.__name = (target) => target');
      try {
        return await task(page);
      } finally {
        await page.close();
      }
    },
    async close() {
      await browser.close();
      stopServer();
    },
  };
}
