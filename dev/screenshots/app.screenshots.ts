import { openApp } from '@/dev/browser/appPage';

import type { ScreenshotScenarios } from './scenario';

export const scenarios: ScreenshotScenarios = {
  'unknown route': async (page, captureScreenshot) => {
    await openApp(page, { path: '/no/such/route' });
    await captureScreenshot('app-not-found');
  },
};
