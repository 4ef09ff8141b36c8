import type { PageInspection } from '@/dev/browser/inspectPages';
import { bundleLayoutEngine } from '@/dev/browser/layoutEngine';
import { createLayoutCases, getPrintedText, sortCharacters } from '@/test/support/layoutCases';
import { renderAssets } from '@/test/support/renderAssets';

import { startWebKit, type WebKitSession } from './support/webKit';

let webKit: WebKitSession;

beforeAll(async () => {
  webKit = await startWebKit();
  await webKit.sendCommand('url', { url: 'data:text/html,<!DOCTYPE html><body>' });
  await webKit.runScript(bundleLayoutEngine());
});

afterAll(() => webKit?.close());

test.each(createLayoutCases())(
  'WebKit lays out "$title" without loss or overflow',
  async (printable) => {
    const { text, faults } = await webKit.runScript<PageInspection>(
      'return showPages(...arguments).then(inspectPages)',
      printable,
      renderAssets(printable.body),
    );

    expect(faults).toEqual([]);
    expect(sortCharacters(text)).toBe(sortCharacters(getPrintedText(printable)));
  },
);
