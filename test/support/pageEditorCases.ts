import {
  createLongParagraph,
  createPrintableDocument,
} from '@/dev/seeds/documents/generatedDocuments';
import { HANDOUT } from '@/dev/seeds/documents/handout';
import { createRandomPaper } from '@/dev/seeds/pagination/randomPapers';
import { createSchemaTour } from '@/dev/seeds/pagination/schemaTour';
import { pickStoredFields } from '@/lib/document/document';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { getImageKey, type RichTextAssets } from '@/lib/richText/assets';
import { findNodes } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

import { renderAssets } from './renderAssets';

/** Documents as teachers make them, whose every word the editor shows exactly where it prints. */
export function createTeachingDocuments() {
  const handout = { ...createPrintableDocument([]), ...HANDOUT };
  return [
    createSchemaTour(),
    handout,
    ...[1, 2, 3].map((seed) => pickStoredFields(buildPaperDocument(createRandomPaper(seed)))),
  ];
}

/** One paragraph that fills the three columns of page 1 and ends on page 2. */
export function createThreeColumnDocument() {
  return createPrintableDocument([createLongParagraph(520)], 3);
}

/** Indexes into `listContinuationWords` for that document. */
export const BOUNDARIES = [
  { name: 'column', partIndex: 0 },
  { name: 'page', partIndex: 2 },
];

/** A word in each of that document's four columns. */
export const COLUMN_WORDS = ['word50', 'word230', 'word380', 'word500'];

export function getPreviousWord(word: string) {
  return `word${Number(word.replace('word', '')) - 1}`;
}

/** Returns the word in which a `describeSelection` result has its caret. */
export function getWordAtCaret(selection: string) {
  return /\w*\|\w*/.exec(selection)?.[0].replace('|', '');
}

/** Renders the equations of `body` and reports each of its images as missing. */
export function createEditorAssets(body: RichText): RichTextAssets {
  const images = [...findNodes(body, 'figure'), ...findNodes(body, 'picture')];
  return {
    ...renderAssets(body),
    images: Object.fromEntries(images.map((node) => [getImageKey(node), { status: 'missing' }])),
  };
}
