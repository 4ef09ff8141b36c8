import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { test as baseTest, expect } from '@playwright/test';

import { PROJECT_DIRECTORY, runExpoCli } from '@/dev/server/expoCli';

const EXPORT_TIMEOUT_MS = 20 * 60_000;

/** Runs the bundling step of an Android release build, which also writes each DOM component's page. */
function exportAndroidBundle(outputDirectory: string) {
  const options = {
    platform: 'android',
    dev: 'false',
    'entry-file': 'index.ts',
    'bundle-output': path.join(outputDirectory, 'index.android.bundle'),
    'assets-dest': path.join(outputDirectory, 'resources'),
  };
  const cliArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  runExpoCli(['export:embed', ...cliArguments], PROJECT_DIRECTORY);
}

/** Exports once per test run: the worker that creates `outputDirectory` does it, and the rest wait. */
async function ensureAndroidBundle(outputDirectory: string) {
  const markerPath = path.join(outputDirectory, 'finished');
  if (mkdirSync(outputDirectory, { recursive: true }) !== undefined) {
    try {
      exportAndroidBundle(outputDirectory);
    } finally {
      writeFileSync(markerPath, '');
    }
  }
  await expect.poll(() => existsSync(markerPath), { timeout: EXPORT_TIMEOUT_MS }).toBe(true);
}

/** Takes the path of a `'use dom'` file, relative to the project, and returns its page's URL. */
type GetShippedPageUrl = (sourcePath: string) => string;

interface BundleFixtures {
  /** Keeps the export between runs; delete it to export again. Set by `ANDROID_BUNDLE_DIR`. */
  cacheDirectory: string | undefined;
  getShippedPageUrl: GetShippedPageUrl;
}

/** Playwright's `test` with the pages that the phone ships. */
export const test = baseTest.extend<object, BundleFixtures>({
  cacheDirectory: [process.env.ANDROID_BUNDLE_DIR, { scope: 'worker', option: true }],
  getShippedPageUrl: [
    async ({ cacheDirectory }, provideFixture, { project }) => {
      const outputDirectory = path.resolve(
        cacheDirectory ?? path.join(project.outputDir, 'android-bundle'),
      );
      mkdirSync(path.dirname(outputDirectory), { recursive: true });
      await ensureAndroidBundle(outputDirectory);
      await provideFixture((sourcePath) => {
        // babel-preset-expo names each page after the MD5 of its source file's URL.
        const sourceUrl = pathToFileURL(path.join(PROJECT_DIRECTORY, sourcePath)).href;
        const pageName = createHash('md5').update(sourceUrl).digest('hex');
        return pathToFileURL(path.join(outputDirectory, 'www.bundle', `${pageName}.html`)).href;
      });
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
});
