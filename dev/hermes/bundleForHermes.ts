import { readFileSync } from 'node:fs';

import { build, type Plugin } from 'esbuild';

import { PROJECT_DIRECTORY } from '@/dev/server/expoCli';

/** Metro prefers the file map in this package's `react-native` field, which esbuild ignores. */
const nativeFilesPlugin: Plugin = {
  name: 'native-files',
  setup({ onLoad }) {
    onLoad({ filter: /@exodus.bytes.*\.browser\.js$/ }, ({ path }) => ({
      contents: readFileSync(path.replace('.browser.js', '.native.js')),
    }));
  },
};

/**
 * Bundles `entrySource` into one script, resolving packages as Metro does for Android and iOS.
 * An import of a Node module fails.
 */
export async function bundleForHermes(entrySource: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: entrySource, resolveDir: PROJECT_DIRECTORY },
    bundle: true,
    write: false,
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    supported: { 'async-generator': false, 'for-await': false },
    plugins: [nativeFilesPlugin],
  });
  return outputFiles.map(({ text }) => text).join('');
}
