import { expect, type Page } from '@playwright/test';

import { bundlePageEditor } from '@/dev/browser/pageEditor/bundlePageEditor';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { getPlainText } from '@/lib/richText/traversal';
import { createEditorAssets } from '@/test/support/pageEditorCases';

let script: string | undefined;

/** Opens `printable` in the page editor alone, without the app. */
export async function openPageEditor(page: Page, printable: PrintableDocument) {
  page.on('pageerror', (error) => expect(error).toBeUndefined());
  await page.setContent('<!DOCTYPE html><body>');
  await page.addScriptTag({ content: (script ??= bundlePageEditor()) });
  await page.evaluate((parameters) => window.pageEditor.open(...parameters), [
    printable,
    createEditorAssets(printable.body),
  ] as const);
}

export async function tapWord(page: Page, word: string) {
  const { x, y } = await page.evaluate((text) => window.pageEditor.revealWord(text), word);
  await page.touchscreen.tap(x, y);
  await page.evaluate(() => window.pageEditor.waitUntilSettled());
}

export function placeCaretBefore(page: Page, word: string) {
  return page.evaluate((text) => window.pageEditor.placeCaretBefore(text), word);
}

export function describeSelection(page: Page) {
  return page.evaluate(() => window.pageEditor.describeSelection());
}

export function findMisplacedWords(page: Page) {
  return page.evaluate(() => window.pageEditor.findMisplacedWords());
}

export async function readSavedBody(page: Page) {
  return (await page.evaluate(() => window.pageEditor.readSavedDocument())).body;
}

export async function readSavedText(page: Page) {
  return getPlainText(await readSavedBody(page));
}
