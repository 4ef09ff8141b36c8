import path from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles the layout engine and its fonts as one script that defines `window.showPages`. */
export function bundleLayoutEngine(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'layoutEngineEntry.ts')],
    bundle: true,
    write: false,
    loader: { '.woff2': 'dataurl' },
  });
  return outputFiles.map(({ text }) => text).join('');
}
