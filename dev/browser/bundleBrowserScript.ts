import { buildSync } from 'esbuild';

/** Bundles the module at `entryPath`, with the fonts that it imports, as one script. */
export function bundleBrowserScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    loader: { '.woff2': 'dataurl' },
  });
  return outputFiles.map(({ text }) => text).join('');
}
