import type { Page } from '@playwright/test';

/** Writes the page as `NAME.png`, where the name has the form `SCREEN-STATE`. */
export type CaptureScreenshot = (name: string) => Promise<void>;

/** Each `*.screenshots.ts` file exports `scenarios`. A scenario starts with empty storage. */
export type ScreenshotScenarios = Record<
  string,
  (page: Page, captureScreenshot: CaptureScreenshot) => Promise<void>
>;
