import { getTestLaunchOptions } from './launchOptions';

export const PHONE_PIXEL_RATIO = 2.625;

/** Options for `test.use`. Playwright's emulated `deviceScaleFactor` does not affect layout. */
export const PHONE_PIXEL_RATIO_OPTIONS = {
  viewport: null,
  isMobile: false,
  launchOptions: getTestLaunchOptions([
    `--force-device-scale-factor=${PHONE_PIXEL_RATIO}`,
    '--window-size=412,915',
  ]),
};
