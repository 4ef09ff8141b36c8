import { RandomSource } from '@/dev/seeds/pagination/randomSource';
import { createRange } from '@/lib/common/createRange';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import {
  createEquation,
  createHeading,
  createOrderedList,
  createParagraph,
  createRichText,
} from '@/lib/richText/builders';
import type { ColumnCount, ParagraphNode, TopLevelNode } from '@/lib/richText/types';

export function createPrintableDocument(
  content: TopLevelNode[],
  columnCount: ColumnCount = 1,
): PrintableDocument {
  const footer = { text: '', pageNumberPattern: '' };
  return {
    title: 'Notes',
    body: createRichText(content),
    pageSetup: DEFAULT_PAGE_SETUP,
    columnCount,
    footer,
  };
}

/** One paragraph of the words `word1`, `word2` and so on. */
export function createLongParagraph(wordCount: number): ParagraphNode {
  return createParagraph(
    createRange(wordCount, 1)
      .map((number) => `word${number}`)
      .join(' '),
  );
}

/** Lesson notes of about `pageCount` pages: headings, paragraphs, equations and lists. */
export function createLongDocument(pageCount: number): PrintableDocument {
  const random = new RandomSource(pageCount);
  const createText = (wordCount: number): string =>
    random.createWords(wordCount, wordCount).replace(/Z\d+/g, 'e');
  const createPage = (): TopLevelNode[] => [
    createHeading(2, createText(4)),
    ...createRange(5).map(() => createParagraph(createText(random.pickInteger(75, 185)))),
    createParagraph([`${createText(20)} `, createEquation('\\frac{a}{b}'), ` ${createText(30)}`]),
    createOrderedList(createRange(4).map(() => [createParagraph(createText(15))])),
  ];
  return createPrintableDocument(createRange(pageCount).flatMap(createPage));
}
