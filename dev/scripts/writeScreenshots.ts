import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';

import { startAppSession } from '@/dev/browser/appSession';
import { auditAccessibility } from '@/dev/browser/auditAccessibility';
import { scaleFonts, setFontScale } from '@/dev/browser/scaleFonts';
import type { ScreenshotScenarios } from '@/dev/screenshots/scenario';
import { DEV_DIRECTORY } from '@/dev/server/expoCli';

import { findModulePaths, importModule } from './importModules';

const USAGE =
  'Usage: npm run screenshots -- DIR [--only FILE[:SCENARIO]] [--size 360x640] [--font-scale 1.3] [--audit]';
const TRANSITION_TIMEOUT_MS = 300;

interface ScreenshotOptions {
  outputDirectory: string;
  viewport: { width: number; height: number };
  fileFilter: string;
  scenarioFilter: string;
  fontScale: number;
  shouldAudit: boolean;
}

function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      size: { type: 'string', default: '390x844' },
      'font-scale': { type: 'string', default: '1' },
      audit: { type: 'boolean', default: false },
    },
  });
  const [outputDirectory] = positionals;
  const [width, height] = values.size.split('x').map(Number);
  const [fileFilter = '', scenarioFilter = ''] = values.only.split(':');
  const fontScale = Number(values['font-scale']);
  if (!outputDirectory || !width || !height || !fontScale) throw new Error(USAGE);
  return {
    outputDirectory,
    viewport: { width, height },
    fileFilter,
    scenarioFilter,
    fontScale,
    shouldAudit: values.audit,
  };
}

function findScenarios({
  fileFilter,
  scenarioFilter,
}: ScreenshotOptions): [string, ScreenshotScenarios[string]][] {
  return findModulePaths(path.join(DEV_DIRECTORY, 'screenshots'), '.screenshots.ts', fileFilter)
    .flatMap((modulePath) =>
      Object.entries(importModule<{ scenarios: ScreenshotScenarios }>(modulePath).scenarios),
    )
    .filter(([scenarioName]) => scenarioName.includes(scenarioFilter));
}

function reportFailure(...details: unknown[]): void {
  console.error(...details);
  process.exitCode = 1;
}

async function captureScreenshot(
  page: Page,
  name: string,
  options: ScreenshotOptions,
): Promise<void> {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  if (options.fontScale !== 1) {
    await scaleFonts(page, options.fontScale);
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  }
  await page.screenshot({ path: path.join(options.outputDirectory, `${name}.png`) });
  console.log(`${name}.png`);
  if (!options.shouldAudit) return;
  for (const violation of await auditAccessibility(page)) reportFailure(`${name}: ${violation}`);
}

async function writeScreenshots(): Promise<void> {
  const options = parseOptions();
  const session = await startAppSession({ viewport: options.viewport });
  for (const [scenarioName, runScenario] of findScenarios(options)) {
    await session
      .runInNewPage(async (page) => {
        await setFontScale(page, options.fontScale);
        page.on('pageerror', (error) => console.error(`Page error in "${scenarioName}":`, error));
        return runScenario(page, (name) => captureScreenshot(page, name, options));
      })
      .catch((error: unknown) => reportFailure(`Scenario "${scenarioName}" failed:`, error));
  }
  await session.close();
}

void writeScreenshots();
