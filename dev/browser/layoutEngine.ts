import path from 'node:path';

import { bundleBrowserScript } from './bundleBrowserScript';

/** Bundles the layout engine and its fonts as one script that defines `window.showPages`. */
export function bundleLayoutEngine(): string {
  return bundleBrowserScript(path.join(__dirname, 'layoutEngineEntry.ts'));
}
