import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tapButton } from './appPage';

const EXPORT_TIMEOUT_MS = 120_000;
const SUBTITLE_PATTERN = /Page 1 of (\d+)$/;

/** Waits for a preview screen's pages and returns the page count of its subtitle. */
export async function readPreviewPageCount(page: Page): Promise<number> {
  const subtitle = page.getByText(SUBTITLE_PATTERN).filter({ visible: true }).first();
  // The first page's footer can match first, and it has no `innerText` until it is drawn.
  const text = await subtitle.textContent({ timeout: EXPORT_TIMEOUT_MS });
  return Number(SUBTITLE_PATTERN.exec(text ?? '')?.[1]);
}

export async function selectExportFormat(page: Page, format: 'pdf' | 'docx'): Promise<void> {
  await page.getByRole('radio', { name: format === 'pdf' ? 'PDF' : 'Word (DOCX)' }).tap();
}

/** Taps Share, accepts any warnings, and returns the file that the browser downloads. */
export async function sharePreviewFile(page: Page): Promise<{ name: string; bytes: Buffer }> {
  const downloadPromise = page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS });
  await tapButton(page, 'Share');
  const confirmButton = page.getByRole('button', { name: 'Export anyway' });
  const hasWarnings = await Promise.race([
    downloadPromise.then(() => false),
    confirmButton.waitFor({ timeout: EXPORT_TIMEOUT_MS }).then(() => true),
  ]);
  if (hasWarnings) await confirmButton.tap();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
