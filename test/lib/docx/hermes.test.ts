import { createContext, runInContext } from 'node:vm';

import { bundleForHermes } from '@/dev/hermes/bundleForHermes';
import { createEquation, createParagraph } from '@/lib/richText/builders';
import { createAssets, createPrintable } from '@/test/support/docxExport';

/** A new context has no Node or browser globals. This removes the built-ins that Hermes lacks. */
const REMOVE_BUILT_INS = `
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Iterator;
  delete Intl.Segmenter;
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  globalThis.Blob = function () { throw new Error('Blob rejects binary parts'); };
  globalThis.TextEncoder = class { encode(text) { return Uint8Array.from(encodeUtf8(text)); } };
`;

const ENTRY_SOURCE = `
  import { TextDecoder } from 'expo/src/winter/TextDecoder';
  globalThis.TextDecoder = TextDecoder;

  globalThis.reopenDocument = async (json) => {
    const { exportDocx } = await import('./lib/docx/export/exportDocx');
    const { importDocx } = await import('./lib/docx/import/importDocx');
    const { summarizeImport } = await import('./lib/docx/import/summarizeImport');
    const { printable, assets } = JSON.parse(json);
    const bytes = await exportDocx(printable, assets, {});
    return summarizeImport(await importDocx(bytes, { generateId: () => 'id' }));
  };
`;

test('exports and imports with only the globals that Hermes and Expo provide', async () => {
  const encodeUtf8 = (text: string) => Buffer.from(text);
  const context = createContext({ setTimeout, clearTimeout, setImmediate, encodeUtf8 });
  runInContext(REMOVE_BUILT_INS, context);
  runInContext(await bundleForHermes(ENTRY_SOURCE), context);
  const picture = {
    type: 'picture',
    attrs: { filePath: 'a.png', widthPt: 9, heightPt: 9, wrap: 'inline' },
  } as const;
  const printable = createPrintable([
    createParagraph(['गणित 📐 ', createEquation('\\frac{1}{2}'), picture]),
  ]);

  const summary = await context.reopenDocument(
    JSON.stringify({ printable, assets: createAssets(printable.body) }),
  );

  expect(runInContext('typeof Buffer', context)).toBe('undefined');
  expect(summary).toMatchObject({
    text: 'गणित 📐 $\\frac{1}{2}$',
    pictureCount: 1,
    droppedCount: 0,
  });
});
