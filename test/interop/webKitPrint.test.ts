import { bundleLayoutEngine } from '@/dev/browser/layoutEngine';
import { addFontLoadScript } from '@/lib/export/fontLoadScript';
import { createParagraph } from '@/lib/richText/builders';
import { createPrintable } from '@/test/support/pagination';

import { startWebKit, type WebKitSession } from './support/webKit';

const RECORD_FONT_STATUSES =
  '<script>onload = () => (window.fontStatuses = [...document.fonts].map((face) => face.status))</script>';

let webKit: WebKitSession;

beforeAll(async () => {
  webKit = await startWebKit();
});

afterAll(() => webKit?.close());

function openHtml(html: string) {
  return webKit.sendCommand('url', { url: `data:text/html,${encodeURIComponent(html)}` });
}

test('WebKit has the Latin, Greek and Devanagari fonts at the load event, when iOS prints', async () => {
  await openHtml('<!DOCTYPE html><body>');
  await webKit.runScript(bundleLayoutEngine());
  const printHtml = await webKit.runScript<string>(
    'return showPages(...arguments).then((pages) => pages.createPrintHtml())',
    createPrintable([createParagraph('Area α क्षेत्रफल')]),
    { equations: {}, images: {} },
  );

  await openHtml(addFontLoadScript(printHtml) + RECORD_FONT_STATUSES);

  expect(await webKit.runScript('return fontStatuses')).toEqual(['loaded', 'loaded', 'loaded']);
});
