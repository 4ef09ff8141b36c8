import type { Page } from '@playwright/test';

import { openApp, tapButton } from './appPage';

const READ_DELAY_MS = 1500;

/** The browser's file store reads through `fetch`. */
export function delayFileReads(page: Page): Promise<void> {
  return page.evaluate((delayMs) => {
    const fetchOriginal = globalThis.fetch;
    globalThis.fetch = async (input) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return fetchOriginal(input);
    };
  }, READ_DELAY_MS);
}

/** Opens a file from the reader's list, with the generic MIME type that chat apps give. */
export async function pickReaderFile(
  page: Page,
  name: string,
  content: Uint8Array | string,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Open a file'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function searchPdf(page: Page, query: string): Promise<void> {
  await tapButton(page, 'Search this PDF');
  await page.getByRole('searchbox').fill(query);
}

/** Opens a new OMR sheet and fills the fields named by the keys of `valuesByLabel`. */
export async function openOmrSheet(
  page: Page,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  await openApp(page, { path: '/omr/new' });
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}
