import type { Locator, Page } from '@playwright/test';

import { openApp, tapButton } from './appPage';

export function getDocumentText(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Document text' });
}

/** Waits until the pages show their equations and images. */
export async function waitForPages(page: Page): Promise<void> {
  await page.locator('.page-text[aria-busy=false]').waitFor();
}

export async function openSampleDocument(page: Page, documentId: string): Promise<void> {
  await openApp(page, { path: `/documents/${documentId}`, seed: 'sample' });
  await waitForPages(page);
}

export async function openNewDocument(page: Page): Promise<void> {
  await openApp(page, { path: '/documents' });
  await tapButton(page, 'New document');
  await waitForPages(page);
}
