import { expect, type Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { pickReaderFile, searchPdf } from '@/dev/browser/toolPages';
import { createWorkbook } from '@/dev/files/sampleOfficeFiles';
import { createSamplePdf, NOTES_PAGES } from '@/dev/files/samplePdf';
import { createMarkRows } from '@/dev/files/sampleTexts';

import { installFakeWebView } from './support/fakeWebView';
import { test } from './support/shippedBundle';

const DOM_COMPONENT_PATH = 'components/dom/reader/PdfTextDom.tsx';

test('searches a real PDF and shows the page of a match', async ({ page }) => {
  await openApp(page, { path: '/files' });
  await pickReaderFile(page, 'Light.pdf', createSamplePdf(NOTES_PAGES));

  await searchPdf(page, 'focal length');
  await tapButton(page, 'Next match');

  await expect(page.getByText('1 of 1 · Page 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'PDF page 1' })).not.toBeInViewport();
});

test('scrolls a long sheet to its last cell with both headers in view', async ({ page }) => {
  await openApp(page, { path: '/files' });
  await pickReaderFile(page, 'Marks.xlsx', createWorkbook({ Marks: createMarkRows(599) }));
  await page.getByRole('button', { name: /^B5:/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByRole('button', { name: /^B600:/ })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(async () => {
    await page.mouse.wheel(2000, 0);
    await expect(page.getByRole('button', { name: /^J600:/ })).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(page.getByText('J', { exact: true })).toBeInViewport();
  await expect(page.getByText('600', { exact: true })).toBeInViewport();
});

async function openShippedPage(page: Page, url: string) {
  const pdf = Buffer.from(createSamplePdf(NOTES_PAGES));
  const reports: { pageTexts?: string[]; update?: string } = {};
  const webView = await installFakeWebView(page, {
    readSource: () => ({ sizeBytes: pdf.length }),
    readRange: (startOffset: number, endOffset: number) =>
      pdf.toString('base64', startOffset, endOffset),
    reportProgress: () => undefined,
    reportPageTexts: (pageTexts: string[]) => void (reports.pageTexts = pageTexts),
    reportHighlights: (_query: string, base64: string) => void (reports.update = atob(base64)),
  });
  await page.goto(url);
  await expect.poll(() => reports.pageTexts).toBeDefined();
  return { webView, reports };
}

test('the shipped WebView page extracts PDF text over the bridge', async ({
  page,
  getShippedPageUrl,
}) => {
  const { reports } = await openShippedPage(page, getShippedPageUrl(DOM_COMPONENT_PATH));

  expect(reports.pageTexts).toEqual(NOTES_PAGES.map((lines) => lines.join(' ')));
});

test('the shipped WebView page annotates each page that has a match', async ({
  page,
  getShippedPageUrl,
}) => {
  const { webView, reports } = await openShippedPage(page, getShippedPageUrl(DOM_COMPONENT_PATH));

  webView.callHandle('highlightMatches', 'light');

  await expect.poll(() => reports.update?.match(/\/Subtype \/Highlight/g)?.length).toBe(2);
});
