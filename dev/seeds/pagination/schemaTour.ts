import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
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
  ANSWER_SPACE_STYLES,
  type ImageWrap,
  type ParagraphAttrs,
  type PictureNode,
  type TableCellNode,
  type TopLevelNode,
} from '@/lib/richText/types';

const PROSE =
  'Light travels in straight lines until it meets a surface, where some of it is absorbed and the rest is reflected or refracted. The angle of reflection always equals the angle of incidence. ';
const HINDI = 'त्रिभुज का क्षेत्रफल ज्ञात कीजिए जिसके शीर्षों के निर्देशांक नीचे दिए गए हैं। ';
const URDU = 'مندرجہ ذیل سوالات کے جواب اپنے الفاظ میں لکھیے اور 25 مثالیں بھی دیجیے۔ ';
const TAB = { type: 'tab' } as const;
const MARKS_GUTTER: Partial<ParagraphAttrs> = {
  endIndentPt: 36,
  tabStops: [{ positionPt: 495, align: 'right' }],
};

function createPicture(widthPt: number, heightPt: number, wrap: ImageWrap): PictureNode {
  return { type: 'picture', attrs: { filePath: 'pictures/missing.png', widthPt, heightPt, wrap } };
}

function createTextCell(text: string, colspan = 1, rowspan = 1): TableCellNode {
  return createTableCell([createParagraph(text)], colspan, rowspan);
}

function createTextBlocks(): TopLevelNode[] {
  return [
    createHeading(1, 'Every kind of content', { align: 'center' }),
    createParagraph([createText('Left', 'bold'), TAB, 'Centre', TAB, 'Right'], {
      hasTopBorder: true,
      hasBottomBorder: true,
      tabStops: [
        { positionPt: 247.5, align: 'center' },
        { positionPt: 495, align: 'right' },
      ],
    }),
    createParagraph([
      '1½ × ₹250, θ, π, Ω, H',
      createText('2', 'subscript'),
      'O, x',
      createText('2', 'superscript'),
      createText(' italic ₹ α ', 'italic'),
      createText('underlined', 'underline'),
      createText(' क्षेत्रफल ', 'bold'),
      createBlank(),
    ]),
    createOrderedList(
      [
        [createParagraph([PROSE, TAB, '[2]'], { ...MARKS_GUTTER, align: 'justify' })],
        [createParagraph(['Solve ', createEquation('\\frac{1}{x}=3'), TAB, '[1½]'], MARKS_GUTTER)],
        [createParagraph(), createBulletList([[createParagraph(HINDI.repeat(3))]])],
        [createParagraph(['Show that', createEquation('\\sum_{k=1}^n k', true), 'is even.'])],
        [
          createParagraph([
            createEquation(`${'x^2+'.repeat(30)}1`),
            createEquation('\\unknown{x}'),
          ]),
        ],
        [createParagraph('W'.repeat(300))],
      ],
      { isLabelBold: true },
    ),
    createOrderedList([[createParagraph([URDU.repeat(2), TAB, '[3]'], MARKS_GUTTER)]]),
    createParagraph([createPicture(120, 110, 'left'), PROSE], { align: 'justify' }),
    createBulletList([
      [createParagraph(PROSE)],
      [createParagraph(PROSE)],
      [createParagraph(PROSE)],
    ]),
    createParagraph([PROSE, createPicture(90, 50, 'right'), PROSE.repeat(2)], {
      firstLineIndentPt: 24,
    }),
    createParagraph(['One', { type: 'hardBreak' }, { type: 'hardBreak' }, 'Three'], {
      align: 'end',
    }),
  ];
}

function createTallBlocks(): TopLevelNode[] {
  return [
    createHeading(2, 'Tables and answer spaces'),
    createTable([
      [createTextCell('Two rows', 1, 2), createTextCell('Two columns', 2)],
      [createTextCell(PROSE), createTextCell('One cell')],
      [
        createTextCell(PROSE.repeat(9)),
        createTableCell(
          Array.from({ length: 12 }, () => createParagraph(PROSE)),
          2,
        ),
      ],
    ]),
    createTable(
      [[createTextCell(PROSE), createTableCell([createParagraph('Boxed', { isBoxed: true })])]],
      { centersCells: true },
    ),
    ...ANSWER_SPACE_STYLES.map((style): TopLevelNode => ({
      type: 'answerSpace',
      attrs: { style, heightPt: 72, keepWithNext: false },
    })),
    createParagraph([createPicture(900, 2000, 'inline')], { align: 'center' }),
  ];
}

function createColumnBlocks(): TopLevelNode[] {
  return [
    createHeading(2, 'Columns'),
    { type: 'sectionBreak', attrs: { columns: 2 } },
    createParagraph(PROSE.repeat(8), { align: 'justify' }),
    { type: 'sectionBreak', attrs: { columns: 3 } },
    createHeading(3, 'Three columns'),
    createParagraph([createPicture(400, 200, 'left'), PROSE.repeat(4)]),
    { type: 'sectionBreak', attrs: { columns: 2 } },
    createParagraph('Alpha'),
    { type: 'columnBreak' },
    createParagraph('Bravo'),
  ];
}

/** A document with every node, mark and attribute that the layout engine handles. */
export function createSchemaTour(): PrintableDocument {
  return {
    title: 'Every kind of content',
    body: createRichText([...createTextBlocks(), ...createTallBlocks(), ...createColumnBlocks()]),
    pageSetup: DEFAULT_PAGE_SETUP,
    columnCount: 1,
    footer: { text: 'Class 10 · Science', pageNumberPattern: 'Page {page} of {pageCount}' },
  };
}
