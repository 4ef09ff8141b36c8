import type { LaunchOptions } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/dev/server/chromium';

/** With V8's background threads, Chromium 156's renderer occasionally hangs without using the CPU. */
export function getTestLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return getChromiumLaunchOptions(['--js-flags=--single-threaded', ...extraArguments]);
}
