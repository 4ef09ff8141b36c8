import path from 'node:path';

import { bundleBrowserScript } from '@/dev/browser/bundleBrowserScript';

/** Bundles the page editor and its fonts as one script that defines `window.pageEditor`. */
export function bundlePageEditor(): string {
  return bundleBrowserScript(path.join(__dirname, 'pageEditorEntry.ts'));
}
