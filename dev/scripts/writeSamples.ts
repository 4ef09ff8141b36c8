import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';

import { startAppSession } from '@/dev/browser/appSession';
import {
  readPreviewPageCount,
  selectExportFormat,
  sharePreviewFile,
} from '@/dev/browser/previewPage';
import type { Sample } from '@/dev/samples/sample';
import { DEV_DIRECTORY } from '@/dev/server/expoCli';

import { findModulePaths, importModule } from './importModules';

const USAGE = 'Usage: npm run samples -- DIR [--only NAME]';

interface SampleSummary {
  name: string;
  previewPageCount: number;
}

function findSamples(nameFilter: string): Sample[] {
  const samples = findModulePaths(path.join(DEV_DIRECTORY, 'samples'), '.samples.ts')
    .flatMap((modulePath) => importModule<{ samples: Sample[] }>(modulePath).samples)
    .filter(({ name }) => name.includes(nameFilter));
  if (samples.length === 0) throw new Error(`No sample name contains "${nameFilter}"`);
  return samples;
}

async function writeSample(
  page: Page,
  sample: Sample,
  outputDirectory: string,
): Promise<SampleSummary> {
  await sample.openPreview(page);
  const previewPageCount = await readPreviewPageCount(page);
  // Every preview opens on PDF, and a screen that exports nothing else has no format switch.
  let selectedFormat = 'pdf';
  for (const format of sample.formats) {
    if (format !== selectedFormat) await selectExportFormat(page, format);
    selectedFormat = format;
    const { bytes } = await sharePreviewFile(page);
    writeFileSync(path.join(outputDirectory, `${sample.name}.${format}`), bytes);
    console.log(`${sample.name}.${format}`);
  }
  return { name: sample.name, previewPageCount };
}

async function writeSamples(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string', default: '' } },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error(USAGE);
  const samples = findSamples(values.only);
  mkdirSync(outputDirectory, { recursive: true });

  const session = await startAppSession();
  const summaries: SampleSummary[] = [];
  for (const sample of samples) {
    try {
      summaries.push(
        await session.runInNewPage((page) => writeSample(page, sample, outputDirectory)),
      );
    } catch (error) {
      console.error(`Sample "${sample.name}" failed:`, error);
      process.exitCode = 1;
    }
  }
  await session.close();
  writeFileSync(
    path.join(outputDirectory, 'samples.json'),
    `${JSON.stringify(summaries, null, 2)}\n`,
  );
}

void writeSamples();
