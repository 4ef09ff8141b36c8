import {
  centerFigure,
  createNumberedText,
  parseSampleText,
} from '@/dev/seeds/papers/samplePaperBuilder';
import { SAMPLE_FIGURES } from '@/dev/seeds/sampleFigures';
import type { DocumentRecord } from '@/lib/document/document';
import { formatTextBlock } from '@/lib/paper/print/blockFormatting';
import {
  createBulletList,
  createEquation,
  createHeading,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import type { BlockNode, PictureNode, TableCellNode } from '@/lib/richText/types';

export const HANDOUT_PICTURE: PictureNode = {
  type: 'picture',
  attrs: { filePath: 'pictures/lighthouse.png', widthPt: 96, heightPt: 72, wrap: 'right' },
};

/** Draws a lighthouse and a boat, and returns them as a data URL. It needs a browser. */
export function drawHandoutPicture(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.scale(2, 2);
  const shapes: [color: string, path: string][] = [
    ['#dcecf7', 'M0 0h400v300H0z'],
    ['#f6d36b', 'M320 35a28 28 0 1 0 .1 0z'],
    ['#4f8fb8', 'M0 225h400v75H0z'],
    ['#6d6258', 'M0 300V215l130-8 45 93z'],
    ['#ffffff', 'M45 215L58 70h34l13 145z'],
    ['#b3372b', 'M55 102h40l3 32H52zM49 166h52l3 32H46zM52 48l23-24 23 24z'],
    ['#2a2622', 'M50 70h50v-6H90V48H60v16H50zM270 248h80l-14 16h-52z'],
    ['#ffffff', 'M312 243v-66l32 66zM306 243v-48l-26 48z'],
  ];
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/png');
}

function parseBlocks(text: string): BlockNode[] {
  return parseSampleText(text).content as BlockNode[];
}

function createCenteredCell(text: string): TableCellNode {
  return createTableCell(
    parseBlocks(text).map((block) => formatTextBlock(block, { align: 'center' })),
  );
}

const RATIO_ROWS = [
  ['', '30°', '45°', '60°'],
  ['sin', '$\\frac{1}{2}$', '$\\frac{1}{\\sqrt{2}}$', '$\\frac{\\sqrt{3}}{2}$'],
  ['tan', '$\\frac{1}{\\sqrt{3}}$', '1', '$\\sqrt{3}$'],
];

const PRACTICE_QUESTIONS = [
  'A ladder 10 m long leans against a wall at $60^\\circ$ to the ground. How high up the wall does it reach?',
  'A pole 6 m tall casts a shadow $2\\sqrt{3}$ m long. Find the angle of elevation of the sun.',
  'A kite flies 45 m above the ground on a taut string that makes $30^\\circ$ with it. How long is the string?',
  'From a bridge 8 m high, the two banks of a river lie at angles of depression of $30^\\circ$ and $45^\\circ$. How wide is the river?',
  'A storm breaks a tree so that its top touches the ground 9 m from its foot, at $30^\\circ$. How tall was the tree?',
  'You walk 20 m towards a tower, and its angle of elevation rises from $30^\\circ$ to $60^\\circ$. Find its height.',
];

export const HANDOUT: Partial<DocumentRecord> = {
  id: 'handout',
  title: 'Trigonometry notes',
  footer: { text: 'Class 10 Mathematics', pageNumberPattern: 'Page {page} of {pageCount}' },
  body: createRichText([
    createHeading(1, 'Heights and distances'),
    createParagraph('Class 10 handout. Read it before Thursday’s lesson.', {
      hasBottomBorder: true,
    }),
    { type: 'sectionBreak', attrs: { columns: 2 } },
    createHeading(2, 'Angle of elevation'),
    createParagraph([
      'Look up at the top of a tower. The angle between the horizontal and your line of sight is the ',
      createText('angle of elevation', 'bold'),
      '.',
    ]),
    centerFigure(SAMPLE_FIGURES.rightTriangle),
    createParagraph([
      'In the right triangle above,',
      createEquation('\\tan 30^\\circ=\\frac{AB}{BC}', true),
      'so the height is ',
      createEquation('4\\sqrt{3}'),
      ' metres. Always draw the figure first, and mark what you know on it.',
    ]),
    createHeading(2, 'Angle of depression'),
    createParagraph([
      HANDOUT_PICTURE,
      'From the top of a lighthouse you look ',
      createText('down', 'italic'),
      ' at a boat. This angle is also measured from the horizontal, so it equals the angle at which the boat’s crew look up at you.',
    ]),
    createHeading(3, 'Method'),
    createBulletList(
      ['Draw and label the triangle.', 'Choose the ratio.', 'Solve, and state the unit.'].map(
        parseBlocks,
      ),
    ),
    createHeading(3, 'Values to learn'),
    createTable(
      RATIO_ROWS.map((row) => row.map(createCenteredCell)),
      { centersCells: true },
    ),
    { type: 'sectionBreak', attrs: { columns: 1 } },
    createHeading(2, 'Practice'),
    { type: 'sectionBreak', attrs: { columns: 3 } },
    ...createNumberedText(PRACTICE_QUESTIONS).content,
    { type: 'sectionBreak', attrs: { columns: 1 } },
    createParagraph([
      createText('Bring your working, a ruler and a protractor to the lesson.', 'italic'),
    ]),
  ]),
};
