import * as fc from 'fast-check';

import { createBoardExam } from '@/dev/seeds/papers/boardExam';
import { createHindiPaper } from '@/dev/seeds/papers/hindiPaper';
import { PAGE_SIZES, PRINT_FONTS } from '@/lib/page/pageSetup';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import {
  createBlank,
  createBulletList,
  createEquation,
  createHeading,
  createOrderedList,
  createParagraph,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import { proseMirrorSchema } from '@/lib/richText/schema';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import { ALIGNMENTS, ANSWER_SPACE_STYLES, NUMBER_STYLES } from '@/lib/richText/types';
import { createPrintable, exportPrintable } from '@/test/support/docxExport';
import { importValidDocx } from '@/test/support/docxFiles';

async function reopenDocument(printable) {
  return importValidDocx(await exportPrintable(printable));
}

/** LaTeX in the spelling that the importer writes. */
const { latex } = fc.letrec((tie) => ({
  latex: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(
      'x',
      '007',
      '\\pi',
      '2(n-k+1)',
      '(a+b)^{2}',
      '\\sin\\theta',
      '\\sec^{2}A',
      '30^{\\circ}',
      "f'(x)",
      '[0,1)',
    ),
    fc
      .tuple(tie('latex'), tie('latex'))
      .chain(([left, right]) =>
        fc.constantFrom(
          `${left}+${right}`,
          `\\frac{${left}}{${right}}`,
          `y_{${left}}^{${right}}`,
          `\\sqrt[3]{${left}}`,
          `\\left|${left}\\right|`,
          `\\overline{${left}}`,
          `\\sum_{${left}}^{${right}}k`,
          `\\lim_{${left}}k`,
          `\\begin{vmatrix}${left} & 1 \\\\ 2 & ${right}\\end{vmatrix}`,
          `\\begin{aligned}a & =${left} \\\\ b & =${right}\\end{aligned}`,
        ),
      ),
  ),
}));

const text = fc
  .tuple(
    fc.oneof(
      fc.string({ minLength: 1 }),
      fc.constantFrom(' 007 ', 'गणित', '&amp;<w:t>', '___', '📐'),
    ),
    fc.subarray(['bold', 'italic', 'underline', 'superscript']),
  )
  .map(([value, marks]) => createText(value, ...marks));
const equation = fc
  .tuple(latex, fc.boolean())
  .map(([value, isDisplay]) => createEquation(value, isDisplay));
const inlines = fc.array(
  fc.oneof(text, equation, fc.constantFrom({ type: 'tab' }, { type: 'hardBreak' })),
  { maxLength: 4 },
);
const plainParagraph = inlines.map((content) => createParagraph(content));
const paragraph = fc
  .tuple(
    inlines,
    fc.record({
      align: fc.constantFrom(...ALIGNMENTS),
      direction: fc.constantFrom('auto', 'ltr', 'rtl'),
      indentPt: fc.constantFrom(0, 22),
      spaceBeforePt: fc.constantFrom(null, 9),
      spaceAfterPt: fc.constantFrom(null, 0),
      hasBottomBorder: fc.boolean(),
      keepWithNext: fc.boolean(),
    }),
  )
  .map(([content, attrs]) => createParagraph(content, attrs));
const heading = fc
  .tuple(fc.constantFrom(1, 2, 3), text)
  .map(([level, node]) => createHeading(level, [node]));
const table = fc
  .tuple(
    fc.array(plainParagraph, { minLength: 4, maxLength: 4 }),
    fc.record({ hasBorders: fc.boolean(), keepTogether: fc.boolean(), keepWithNext: fc.boolean() }),
  )
  .map(([[first, second, third, fourth], attrs]) =>
    createTable(
      [
        [createTableCell([first], 1, 2), createTableCell([second], 2)],
        [createTableCell([third]), createTableCell([fourth])],
      ],
      attrs,
    ),
  );
const answerSpace = fc
  .record({
    style: fc.constantFrom(...ANSWER_SPACE_STYLES),
    heightPt: fc.integer({ min: 20, max: 50 }),
    keepWithNext: fc.boolean(),
  })
  .map((attrs) => ({ type: 'answerSpace', attrs }));

function generateList(nestedBlock) {
  const items = fc.array(
    fc.tuple(paragraph, fc.array(nestedBlock, { maxLength: 1 })).map((blocks) => blocks.flat()),
    { minLength: 1, maxLength: 3 },
  );
  const attrs = fc.record({
    start: fc.integer({ min: 1, max: 60 }),
    numberStyle: fc.constantFrom(...NUMBER_STYLES),
    labelPattern: fc.constantFrom('%.', '(%)', 'Q%'),
    isLabelBold: fc.boolean(),
  });
  return fc.oneof(
    items.map(createBulletList),
    fc.tuple(items, attrs).map(([content, values]) => createOrderedList(content, values)),
  );
}

const list = generateList(fc.oneof(paragraph, table, answerSpace, generateList(paragraph)));
const forcedBreak = fc.constantFrom(
  { type: 'pageBreak' },
  { type: 'columnBreak' },
  { type: 'sectionBreak', attrs: { columns: 2 } },
);
// Word cannot tell two adjacent bulleted lists from one, so a paragraph follows each list.
const nodes = fc
  .array(fc.oneof(paragraph, heading, table, answerSpace, forcedBreak, fc.tuple(list, paragraph)), {
    maxLength: 6,
  })
  .map((groups) => groups.flat());
const marginPt = fc.integer({ min: 20, max: 72 });
const layout = fc.record({
  columnCount: fc.constantFrom(1, 2, 3),
  footer: fc.record({
    text: fc.constantFrom('', 'Class 10 · Maths'),
    pageNumberPattern: fc.constantFrom('', 'Page {page} of {pageCount}'),
  }),
  pageSetup: fc.record({
    pageSize: fc.constantFrom(...PAGE_SIZES),
    font: fc.constantFrom(...PRINT_FONTS),
    fontSizePt: fc.constantFrom(10, 10.5, 14),
    marginsPt: fc.record({ top: marginPt, right: marginPt, bottom: marginPt, left: marginPt }),
  }),
});

/** Joins adjacent text nodes of the same format, as the editor does. */
function normalizeNode(json) {
  const node = proseMirrorSchema.nodeFromJSON(json);
  return json.content ? node.type.create(node.attrs, json.content.map(normalizeNode)) : node;
}

test('export then import keeps text, structure and equations', async () => {
  await fc.assert(
    fc.asyncProperty(nodes, layout, async (content, fields) => {
      const printable = createPrintable(content, fields);

      const imported = await reopenDocument(printable);

      expect(imported.content).toEqual({ ...fields, body: normalizeNode(printable.body).toJSON() });
      expect(imported.losses).toEqual([]);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test.each([
  ['a blank', createParagraph(['Name ', createBlank(72)])],
  ['an equation that was exported as a picture', createParagraph([createEquation('\\ce{H2O}')])],
  ['unsupported LaTeX', createParagraph([createEquation('\\unknown{x}')])],
  ['a boxed paragraph', createParagraph('Set A', { isBoxed: true })],
  [
    'vertically centred cells',
    createTable([[createTableCell([createParagraph('a')])]], { centersCells: true }),
  ],
  [
    'two labels on one line',
    createOrderedList([
      [
        createParagraph(['(a)', { type: 'tab' }, 'Find x.'], {
          indentPt: 24,
          firstLineIndentPt: -24,
          tabStops: [{ positionPt: 46, align: 'left' }],
        }),
      ],
    ]),
  ],
])('reopens %s unchanged', async (_, node) => {
  expect((await reopenDocument(createPrintable([node]))).nodes).toEqual([node]);
});

test.each([
  ['the board exam', createBoardExam],
  ['the Hindi paper', createHindiPaper],
])('reopens %s with the same questions and no losses', async (_, createPaper) => {
  const printable = buildPaperDocument(createPaper());
  const listQuestions = (body) =>
    findNodes(body, 'listItem').map((item) => getPlainText(item).replace(/\$[^$]+\$/g, '$'));

  const { body, losses } = await reopenDocument(printable);

  expect(listQuestions(body)).toEqual(listQuestions(printable.body));
  expect(losses).toEqual([]);
});

test('reopens without the column breaks that are meant for LibreOffice', async () => {
  const paragraphs = [createParagraph('Alpha'), createParagraph('Bravo')];
  const bytes = await exportPrintable(createPrintable(paragraphs), { columnStartIndexes: [1] });

  expect((await importValidDocx(bytes)).nodes).toEqual(paragraphs);
});
