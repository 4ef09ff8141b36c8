import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCli } from '@/dev/server/expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/native');
const PLATFORMS = ['android', 'ios'];
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\//;

/** Lists the modules of a platform's bundle, as paths from the project directory. */
function readBundledPaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

/** Exports the phone bundles and fails if one holds a module from the tooling directories. */
function checkNativeBundles(): void {
  // The Hermes compiler for Linux runs only on x86-64.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  runExpoCli(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
    PROJECT_DIRECTORY,
  );

  for (const platform of PLATFORMS) {
    const bundledPaths = readBundledPaths(platform);
    assert.ok(
      bundledPaths.includes('/services/index.ts'),
      `The ${platform} source map does not list /services/index.ts`,
    );
    assert.deepEqual(
      bundledPaths.filter((bundledPath) => TOOLING_PATH_PATTERN.test(bundledPath)),
      [],
    );
    console.log(`${platform}: ${bundledPaths.length} modules, none from dev/, test/ or bench/`);
  }
}

checkNativeBundles();
