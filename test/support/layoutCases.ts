import { createRandomDocument } from '@/dev/seeds/pagination/randomDocuments';
import { createRandomPaper } from '@/dev/seeds/pagination/randomPapers';
import { createSchemaTour } from '@/dev/seeds/pagination/schemaTour';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { preparePrintBody } from '@/lib/pagination/printBody';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { findNodes } from '@/lib/richText/traversal';

import { renderAssets } from './renderAssets';

/** The documents that both browser engines must lay out without a fault. */
export function createLayoutCases() {
  return [
    createSchemaTour(),
    buildPaperDocument(createRandomPaper(1)),
    ...Array.from({ length: 12 }, (_, seed) => createRandomDocument(seed)),
  ];
}

/** A row that is split interleaves its cells, so text is compared without regard to order. */
export function sortCharacters(text: string) {
  return [...text.replace(/\s/g, '')].sort().join('');
}

export function getPrintedText({ body }: PrintableDocument) {
  return findNodes(preparePrintBody(body, renderAssets(body)), 'text')
    .map(({ text }) => text)
    .join('');
}
