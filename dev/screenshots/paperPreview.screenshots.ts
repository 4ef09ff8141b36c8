import { openApp, tapButton } from '@/dev/browser/appPage';
import { readPreviewPageCount } from '@/dev/browser/previewPage';
import { PRINT_ENDPOINT } from '@/dev/server/printEndpoint';

import type { ScreenshotScenarios } from './scenario';

export const scenarios: ScreenshotScenarios = {
  'board exam': async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/board-exam/preview', seed: 'sample' });
    await readPreviewPageCount(page);
    await captureScreenshot('paper-preview-filled');
    await tapButton(page, 'Layout');
    await captureScreenshot('paper-preview-layout');
    await tapButton(page, 'Close');
    await page.getByRole('radio', { name: 'Answer key' }).tap();
    await readPreviewPageCount(page);
    await captureScreenshot('paper-preview-answer-key');
    await tapButton(page, 'Set A');
    await captureScreenshot('paper-preview-sets');
    await tapButton(page, 'Shuffle again');
    await captureScreenshot('paper-preview-reshuffle');
    await page.getByRole('button', { name: 'Shuffle again' }).last().tap();
    await page.getByText('Sets shuffled').waitFor();
    await captureScreenshot('paper-preview-reshuffled');
  },
  worksheet: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/primary-worksheet/preview', seed: 'primary-worksheet' });
    await readPreviewPageCount(page);
    await tapButton(page, 'Sets');
    await captureScreenshot('paper-preview-one-set');
    await tapButton(page, 'Close');
    await tapButton(page, 'Save to files');
    await page.getByText('Saved to your files').waitFor();
    await captureScreenshot('paper-preview-saved');
  },
  'empty paper': async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/empty-paper/preview', seed: 'export-bad-input' });
    await readPreviewPageCount(page);
    await captureScreenshot('paper-preview-empty');
    await page.route(`**${PRINT_ENDPOINT}`, (route) => route.abort());
    await tapButton(page, 'Share');
    await page.getByText("Couldn't export the file").waitFor();
    await captureScreenshot('paper-preview-export-failed');
  },
  'deleted paper': async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/deleted/preview' });
    await captureScreenshot('paper-preview-not-found');
  },
};
