import path from 'node:path';
import { parseArgs } from 'node:util';

import { startAppSession } from '@/dev/browser/appSession';
import type { ScreenshotScenarios } from '@/dev/screenshots/scenario';
import { DEV_DIRECTORY } from '@/dev/server/expoCli';

import { findModulePaths, importModule } from './importModules';

const USAGE = 'Usage: npm run screenshots -- DIR [--only FILE[:SCENARIO]] [--size 360x640]';
const TRANSITION_TIMEOUT_MS = 300;

async function writeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      size: { type: 'string', default: '390x844' },
    },
  });
  const [outputDirectory] = positionals;
  const [width, height] = values.size.split('x').map(Number);
  const [fileFilter, scenarioFilter = ''] = values.only.split(':');
  if (!outputDirectory || !width || !height) throw new Error(USAGE);

  const session = await startAppSession({ viewport: { width, height } });
  for (const modulePath of findModulePaths(
    path.join(DEV_DIRECTORY, 'screenshots'),
    '.screenshots.ts',
    fileFilter,
  )) {
    const { scenarios } = importModule<{ scenarios: ScreenshotScenarios }>(modulePath);
    for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
      if (!scenarioName.includes(scenarioFilter)) continue;
      try {
        await session.runInNewPage((page) => {
          page.on('pageerror', (error) => console.error(`Page error in "${scenarioName}":`, error));
          return runScenario(page, async (name) => {
            await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
            await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
            console.log(`${name}.png`);
          });
        });
      } catch (error) {
        console.error(`Scenario "${scenarioName}" failed:`, error);
        process.exitCode = 1;
      }
    }
  }
  await session.close();
}

void writeScreenshots();
