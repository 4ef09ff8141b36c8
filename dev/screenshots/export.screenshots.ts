import { openApp, tapButton } from '@/dev/browser/appPage';
import { readPreviewPageCount, selectExportFormat } from '@/dev/browser/previewPage';
import { dragFingers } from '@/dev/browser/touchGestures';
import { PRINT_ENDPOINT } from '@/dev/server/printEndpoint';

import type { ScreenshotScenarios } from './scenario';

const LOCATION = { path: '/documents/schema-tour/preview', seed: 'schema-tour' };
const FONT_URL_PATTERN = /\.woff2/;

export const scenarios: ScreenshotScenarios = {
  exporting: async (page, captureScreenshot) => {
    await openApp(page, LOCATION);
    await readPreviewPageCount(page);
    await selectExportFormat(page, 'docx');
    await page.getByRole('alert').first().waitFor();
    await captureScreenshot('export-word');
    await selectExportFormat(page, 'pdf');
    await dragFingers(page, [
      { from: { x: 80, y: 140 }, to: { x: 80, y: 140 } },
      { from: { x: 80, y: 220 }, to: { x: 80, y: 320 } },
    ]);
    await captureScreenshot('export-zoomed');
    await tapButton(page, 'Share');
    await captureScreenshot('export-warnings');
    await page.route(`**${PRINT_ENDPOINT}`, () => undefined);
    await tapButton(page, 'Export anyway');
    await captureScreenshot('export-busy');
  },
  loading: async (page, captureScreenshot) => {
    await page.addInitScript('FontFace.prototype.load = () => new Promise(() => undefined)');
    await openApp(page, LOCATION);
    await page.getByText('Preparing pages').waitFor();
    await captureScreenshot('export-loading');
  },
  failure: async (page, captureScreenshot) => {
    await page.route(FONT_URL_PATTERN, (route) => route.abort());
    await openApp(page, LOCATION);
    await page.getByText("Couldn't show the pages").waitFor();
    await captureScreenshot('export-error');
  },
};
