import { exportDocx } from '@/lib/docx/export/exportDocx';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { getImageKey } from '@/lib/richText/assets';
import { createParagraph, createRichText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import type { RichText, TopLevelNode } from '@/lib/richText/types';

import { PNG_BASE64, PNG_MEDIA } from './docxFiles';
import { renderAssets } from './renderAssets';

export function createPrintable(
  nodes: TopLevelNode[],
  fields: Partial<PrintableDocument> = {},
): PrintableDocument {
  return {
    title: 'Test',
    body: createRichText(nodes),
    pageSetup: DEFAULT_PAGE_SETUP,
    columnCount: 1,
    footer: { text: '', pageNumberPattern: '' },
    ...fields,
  };
}

export const TWO_COLUMN_DOCUMENT = createPrintable(
  [createParagraph('Alpha'), { type: 'columnBreak' }, createParagraph('Bravo')],
  { columnCount: 2 },
);

/** Renders the equations of `body`, and gives every image a 1×1 PNG file. */
export function createAssets(body: RichText) {
  const assets = renderAssets(body);
  for (const node of [...findNodes(body, 'picture'), ...findNodes(body, 'figure')]) {
    assets.images[getImageKey(node)] = {
      status: 'loaded',
      mimeType: 'image/png',
      base64: PNG_BASE64,
    };
  }
  return assets;
}

export function exportPrintable(
  printable: PrintableDocument,
  { assets = createAssets(printable.body), columnStartIndexes = [] } = {},
) {
  const rasterizeEquation = () => PNG_MEDIA['photo.png'];
  return exportDocx(printable, assets, { rasterizeEquation, columnStartIndexes });
}
