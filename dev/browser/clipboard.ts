import type { Page } from '@playwright/test';

/** Copies `text`, as the teacher would in another app. */
export async function writeClipboardText(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
}
