import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { downloadBackup, pickBackup } from '@/dev/browser/backupPage';
import {
  readPreviewPageCount,
  selectExportFormat,
  sharePreviewFile,
} from '@/dev/browser/previewPage';
import { searchPdf } from '@/dev/browser/toolPages';

const NOT_FOUND_TITLE = "This isn't here any more";

/** Records of the `sample` seed. */
const ID_BY_PARAMETER = {
  documentId: 'formula-sheet',
  entryId: 'bank-12',
  nodeId: 'algebra',
  paperId: 'class-test',
  planId: 'plan-factorising',
  questionId: 'class-test-5',
  templateId: 'omr-50',
};
const QUERY_BY_PATH = { '/reader': '?resourceId=factorising-notes' };

/** One path for each route file, so that a new screen joins the walk by itself. */
function listRoutePaths() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^[^_+].*\.tsx$/.test(path.basename(filePath)))
    .map((filePath) => `/${filePath.replaceAll(path.sep, '/')}`)
    .map((filePath) => filePath.replace(/\/\(tabs\)|\/index|\.tsx/g, '') || '/')
    .map((route) => route.replace(/\[(\w+)\]/g, (_match, name) => ID_BY_PARAMETER[name]))
    .map((routePath) => routePath + (QUERY_BY_PATH[routePath] ?? ''));
}

/** Collects the host of every request and socket. A request to another host is not sent. */
async function recordHosts(page: Page) {
  const appHost = new URL(process.env.APP_URL).host;
  const hosts = new Set<string>();
  const recordUrl = (url: string) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);
  page.context().on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));
  await page.context().route(
    (url) => url.host !== appHost,
    (route) => route.abort(),
  );
  return { appHost, hosts };
}

/** Navigates without reloading the app, and waits until the new screen has loaded. */
async function showScreen(page: Page, routePath: string) {
  const previousText = await page.locator('body').innerText();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, routePath);
  await expect(page.locator('body'), routePath).not.toHaveText(previousText, {
    useInnerText: true,
  });
  await expect(page.getByRole('heading').first(), routePath).toBeVisible();
  if (routePath.endsWith('/preview')) await readPreviewPageCount(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' }), routePath).toHaveCount(0);
  await expect(page.getByText(NOT_FOUND_TITLE), routePath).toBeHidden();
}

test('no screen sends a request to another host', async ({ page }) => {
  test.slow();
  const { appHost, hosts } = await recordHosts(page);
  await openApp(page, { path: '/no/such/route', seed: 'sample' });

  for (const routePath of listRoutePaths()) await showScreen(page, routePath);

  expect([...hosts]).toEqual([appHost]);
});

test('no tool, export or backup sends a request to another host', async ({ page }) => {
  test.slow();
  const { appHost, hosts } = await recordHosts(page);
  await openApp(page, { path: '/tools', seed: 'sample' });

  for (const name of [/Scan text/, 'Take photo', 'Read text', 'Insert']) {
    await tapButton(page, name);
  }
  await showScreen(page, '/bank/new');
  await page.getByRole('textbox', { name: 'Question', exact: true }).tap();
  for (const name of ['Maths', 'Diagram', 'Picture']) {
    await tapButton(page, name);
    await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).tap();
  }
  await showScreen(page, '/files');
  await page.getByText('Light, chapter notes.pdf').tap();
  await searchPdf(page, 'light');
  await showScreen(page, '/papers/class-test/preview');
  await sharePreviewFile(page);
  await selectExportFormat(page, 'docx');
  await sharePreviewFile(page);
  await showScreen(page, '/backup');
  await pickBackup(page, await downloadBackup(page));
  await tapButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();

  expect([...hosts]).toEqual([appHost]);
});
