import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  // Phones lay text out unhinted; desktop Linux would round each glyph's advance.
  return {
    executablePath: findChromium(),
    args: ['--font-render-hinting=none', ...extraArguments],
  };
}

export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions(extraArguments));
}
