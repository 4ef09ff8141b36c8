import { openApp, tapButton } from '@/dev/browser/appPage';
import { readPreviewPageCount } from '@/dev/browser/previewPage';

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
  },
};
