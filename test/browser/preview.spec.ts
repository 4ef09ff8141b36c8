import { expect, test, type Page } from '@playwright/test';

import { openApp } from '@/dev/browser/appPage';
import { readPreviewPageCount, sharePreviewFile } from '@/dev/browser/previewPage';
import { dragFingers } from '@/dev/browser/touchGestures';

import { readPdfPageTexts } from './support/readPdf';

async function openPreview(page: Page, paperId: string, seed: string) {
  await openApp(page, { path: `/papers/${paperId}/preview`, seed });
  return readPreviewPageCount(page);
}

function readFirstPageArea(page: Page): Promise<DOMRect> {
  return page
    .locator('.print-page')
    .first()
    .evaluate((element) => element.getBoundingClientRect().toJSON());
}

/** Sets the events' times, so that a slow machine cannot separate the two taps. */
async function doubleTap(page: Page) {
  const session = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 200, y: 400 }],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
}

test('a pinch zooms about the point between the fingers', async ({ page }) => {
  await openPreview(page, 'random-1', 'random-papers');
  const before = await readFirstPageArea(page);

  await dragFingers(page, [
    { from: { x: 150, y: 400 }, to: { x: 100, y: 400 } },
    { from: { x: 250, y: 400 }, to: { x: 300, y: 400 } },
  ]);

  await expect
    .poll(async () => (await readFirstPageArea(page)).width / before.width)
    .toBeCloseTo(2, 1);
  const after = await readFirstPageArea(page);
  expect((200 - after.left) / after.width).toBeCloseTo((200 - before.left) / before.width, 1);
  expect((400 - after.top) / after.height).toBeCloseTo((400 - before.top) / before.height, 1);
});

test('a double tap zooms in, and another fits the page again', async ({ page }) => {
  await openPreview(page, 'random-1', 'random-papers');
  const { width } = await readFirstPageArea(page);
  const readZoom = async () => (await readFirstPageArea(page)).width / width;

  await doubleTap(page);
  await expect.poll(readZoom).toBeCloseTo(2.2);
  await doubleTap(page);
  await expect.poll(readZoom).toBeCloseTo(1);
});

test('the subtitle follows the scroll position to the last page', async ({ page }) => {
  const pageCount = await openPreview(page, 'random-1', 'random-papers');

  await page
    .locator('.page-viewport')
    .evaluate((element) => element.scrollTo(0, element.scrollHeight));

  await expect(page.getByText(`Letter · Page ${pageCount} of ${pageCount}`)).toBeVisible();
});

test('markup, a 300-character word and an awkward title export as typed', async ({ page }) => {
  await openPreview(page, 'bad-input', 'export-bad-input');

  const { name, bytes } = await sharePreviewFile(page);
  const [text] = await readPdfPageTexts(bytes);

  expect(name).toMatch(/^Unit 3 4 📐 title long .{1,50}\.pdf$/);
  expect(text).toContain('<script>alert(1)</script>a<b&c');
  expect(text).toContain('W'.repeat(300));
});

test("a question that fills a page prints whole under its section's heading", async ({ page }) => {
  await openPreview(page, 'full-page', 'full-page');

  const { bytes } = await sharePreviewFile(page);

  expect((await readPdfPageTexts(bytes)).slice(1)).toEqual([
    expect.stringMatching(/^SECTIONB.*Line37/),
  ]);
});

test('an empty paper exports one page with a total of 0', async ({ page }) => {
  await openPreview(page, 'empty-paper', 'export-bad-input');

  const { bytes } = await sharePreviewFile(page);

  expect(await readPdfPageTexts(bytes)).toEqual([expect.stringContaining('Maximummarks:0')]);
});
