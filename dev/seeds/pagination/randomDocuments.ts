import { createUniformMargins, PAGE_SIZES, PRINT_FONTS } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import {
  createBlank,
  createBulletList,
  createEquation,
  createHeading,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import {
  ALIGNMENTS,
  IMAGE_WRAPS,
  MARK_TYPES,
  type InlineNode,
  type ParagraphNode,
  type TopLevelNode,
} from '@/lib/richText/types';

import { RandomSource } from './randomSource';

const COLUMN_COUNTS = [1, 2, 3] as const;
const LATEX_SOURCES = [
  'x',
  '\\frac{a}{b}',
  '\\underbrace{a+b}_{\\frac{c}{d}}',
  'x+'.repeat(20) + 'y',
];

function createInlineNode(random: RandomSource): InlineNode {
  const createPlainText = (): InlineNode => createText(` ${random.createWords(1, 30)} `);
  return random.pickItem<() => InlineNode>([
    createPlainText,
    createPlainText,
    createPlainText,
    () => createText(`${random.createWords(1, 12)} `, random.pickItem(MARK_TYPES)),
    () => createText('त्रिभुज का क्षेत्रफल '.repeat(random.pickInteger(1, 9))),
    () => createEquation(random.pickItem(LATEX_SOURCES), random.pickItem([false, false, true])),
    () => createBlank(random.pickInteger(20, 200)),
    () => ({ type: random.pickItem(['tab', 'hardBreak'] as const) }),
    () => ({
      type: 'picture',
      attrs: {
        filePath: 'pictures/missing.png',
        widthPt: random.pickInteger(10, 300),
        heightPt: random.pickItem([10, 40, 90, 150, 900]),
        wrap: random.pickItem(IMAGE_WRAPS),
      },
    }),
  ])();
}

function createRandomParagraph(random: RandomSource): ParagraphNode {
  return createParagraph(
    random.createList(0, 6, () => createInlineNode(random)),
    {
      align: random.pickItem(ALIGNMENTS),
      direction: random.pickItem(['auto', 'auto', 'auto', 'rtl'] as const),
      indentPt: random.pickItem([0, 0, 0, 18, -30]),
      endIndentPt: random.pickItem([0, 0, 24]),
      firstLineIndentPt: random.pickItem([0, 0, 18, -18]),
      hasBottomBorder: random.pickInteger(0, 9) === 0,
      keepTogether: random.pickInteger(0, 3) === 0,
      keepWithNext: random.pickInteger(0, 3) === 0,
    },
  );
}

function createTopLevelNode(random: RandomSource): TopLevelNode {
  const createOneParagraph = (): ParagraphNode => createRandomParagraph(random);
  const createParagraphs = (): ParagraphNode[] => random.createList(1, 2, createOneParagraph);
  return random.pickItem<() => TopLevelNode>([
    ...Array<() => TopLevelNode>(6).fill(createOneParagraph),
    () => createHeading(random.pickItem([1, 2, 3] as const), random.createWords(1, 6)),
    () => createOrderedList(random.createList(1, 3, createParagraphs)),
    () => createBulletList(random.createList(1, 3, createParagraphs)),
    () =>
      createTable(
        random.createList(1, 3, () =>
          random.createList(2, 2, () => createTableCell(createParagraphs())),
        ),
      ),
    () => ({ type: random.pickItem(['pageBreak', 'columnBreak'] as const) }),
    () => ({ type: 'sectionBreak', attrs: { columns: random.pickItem(COLUMN_COUNTS) } }),
  ])();
}

/** A document that mixes every kind of node, in which every Latin word is unique. */
export function createRandomDocument(seed: number): PrintableDocument {
  const random = new RandomSource(seed);
  return {
    title: `Random document ${seed}`,
    body: createRichText(random.createList(20, 30, () => createTopLevelNode(random))),
    pageSetup: {
      pageSize: random.pickItem(PAGE_SIZES),
      marginsPt: createUniformMargins(random.pickInteger(20, 60)),
      font: random.pickItem(PRINT_FONTS),
      fontSizePt: random.pickInteger(9, 14),
    },
    columnCount: random.pickItem(COLUMN_COUNTS),
    footer: { text: '', pageNumberPattern: '{page}' },
  };
}
