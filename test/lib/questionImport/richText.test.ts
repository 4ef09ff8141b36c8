import { summarizeQuestion } from '@/dev/cli/describeSplit';
import { TYPED_PAPER } from '@/dev/files/sampleQuestions';
import { createBoardExam } from '@/dev/seeds/papers/boardExam';
import { createClassTest } from '@/dev/seeds/papers/classTest';
import { createHindiPaper } from '@/dev/seeds/papers/hindiPaper';
import { calculateQuestionMarks } from '@/lib/paper/marks';
import { getPaperQuestions } from '@/lib/paper/paper';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { listQuestionEntries } from '@/lib/questionImport/entries/entry';
import { summarizeEntries } from '@/lib/questionImport/review/summarizeEntries';
import { splitQuestions } from '@/lib/questionImport/splitQuestions';
import {
  convertPlainText,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import { exportPrintable } from '@/test/support/docxExport';
import { importValidDocx } from '@/test/support/docxFiles';
import { generateTestId } from '@/test/support/factories';
import { readQuestions, splitLines, summarizeQuestions } from '@/test/support/questionImport';

function splitBlocks(...blocks) {
  return summarizeQuestions(splitQuestions(createRichText(blocks), generateTestId));
}

function createTextTable(...rows: string[][]) {
  return createTable(
    rows.map((cells) => cells.map((text) => createTableCell(convertPlainText(text).content))),
  );
}

async function splitExportedPaper(paper) {
  const bytes = await exportPrintable(
    buildPaperDocument(paper, { variantIndex: 0, optionWidthsPt: new Map() }),
  );
  return splitQuestions((await importValidDocx(bytes)).body, generateTestId);
}

function describeStructure(question) {
  return {
    marks: calculateQuestionMarks(question),
    counts: [
      question.options,
      question.matchLeftItems,
      findNodes(question.stem, 'equation'),
      findNodes(question.stem, 'table'),
    ].map(({ length }) => length),
    imageCount:
      findNodes(question.stem, 'figure').length + findNodes(question.stem, 'picture').length,
    parts: question.parts.map(describeStructure),
    alternatives: question.alternatives.map(describeStructure),
  };
}

test.each([
  ['$x^2$', false],
  ['\\(x^2\\)', false],
  ['$ x^2 $', false],
  ['$$x^2$$', true],
  ['\n\\[\nx^2\n\\]', true],
])('reads %j as an equation', (source, isDisplay) => {
  const [{ question }] = readQuestions(`1. Expand ${source}`);

  expect(findNodes(question.stem, 'equation')).toMatchObject([
    { attrs: { latex: 'x^2', isDisplay } },
  ]);
});

test.each([
  'Add $5 and $8.',
  'Pens cost $5-$8.',
  'Add 5$ and 8$.',
  'Find 2*3*4.',
  'Find x**2 + y**2.',
])('leaves %j as text', (text) => {
  expect(readQuestions(`1. ${text}`)[0].question.stem.content[0].content).toEqual([
    { type: 'text', text },
  ]);
});

test('finds no labels inside an equation', () => {
  expect(readQuestions('1. Find $f (a) + g (b) [2]$')).toMatchObject([
    { options: [], partCount: 0, marks: null },
  ]);
});

test('reads Markdown bold', () => {
  const [{ question }] = readQuestions('**1.** Which is **not** a gas?');

  expect(findNodes(question.stem, 'text').filter(({ marks }) => marks)).toEqual([
    { type: 'text', text: 'not', marks: [{ type: 'bold' }] },
  ]);
});

test.each([
  ['CRLF', '\n', '\r\n'],
  ['CR', '\n', '\r'],
  ['line separators', '\n', '\u2028'],
  ['no-break spaces', ' ', '\u00A0'],
  ['trailing spaces', '\n', '  \n'],
])('reads a paper with %s like the clean one', (_name, from, to) => {
  const summarize = (text: string) => listQuestionEntries(splitLines(text)).map(summarizeQuestion);

  expect(summarize(TYPED_PAPER.replaceAll(from, to))).toEqual(summarize(TYPED_PAPER));
});

test("reads Word's automatic numbers", () => {
  const options = createOrderedList([[createParagraph('4')], [createParagraph('5')]], {
    numberStyle: 'lowerAlpha',
  });

  const questions = splitBlocks(
    createOrderedList([[createParagraph('Which is odd?'), options], [createParagraph('Why?')]], {
      start: 7,
    }),
  );

  expect(questions).toMatchObject([
    { stem: 'Which is odd?', options: ['4', '5'] },
    { stem: 'Why?' },
  ]);
});

test('reads a paper that is laid out in a table', () => {
  const table = createTextTable(
    ['Q. No.', 'Question', 'Marks'],
    ['1', 'Which is odd?\n(a) 4 (b) 5', '1'],
    ['2', '(a) Define mass.', '2'],
    ['', '(b) Define work.', '3'],
  );

  expect(splitBlocks(table)).toMatchObject([
    { options: ['4', '5'], marks: 1 },
    { partCount: 2, marks: 5 },
  ]);
});

test('reads a paper in a table that has no header', () => {
  const table = createTextTable(['1', 'What is inertia?', '2'], ['2', 'Define momentum.', '3']);

  expect(splitBlocks(table).map(({ marks }) => marks)).toEqual([2, 3]);
});

test('takes a picture above the heading as the logo', () => {
  const attrs = { filePath: 'crest.png', widthPt: 80, heightPt: 40, wrap: 'inline' };
  const paragraphs = [[{ type: 'picture', attrs }], 'Weekly test', '1. Why?'].map((content) =>
    createParagraph(content),
  );

  const [{ details }] = splitQuestions(createRichText(paragraphs), generateTestId);

  expect(details.logo).toEqual({ filePath: 'crest.png', aspectRatio: 2 });
});

test('reads options that are laid out in a table', () => {
  const questions = splitBlocks(
    createParagraph('1. Which is odd?'),
    createTextTable(['(a) 2', '(b) 3'], ['(c) 4', '(d) 6']),
  );

  expect(questions[0].options).toEqual(['2', '3', '4', '6']);
});

test('reads the exported board exam back as 38 questions and 80 marks, with nothing to check', async () => {
  const summary = summarizeEntries(await splitExportedPaper(createBoardExam()));

  expect(summary).toMatchObject({ questionCount: 38, totalMarks: 80, flaggedIds: new Set() });
});

test.each([
  ['board exam', createBoardExam],
  ['class test', createClassTest],
  ['Hindi paper', createHindiPaper],
])(
  'keeps the parts, equations, pictures and tables of the exported %s',
  async (_name, createPaper) => {
    const paper = { ...createPaper(), variantCount: 1 };

    const entries = listQuestionEntries(await splitExportedPaper(paper));

    expect(entries.map(({ question }) => describeStructure(question))).toEqual(
      getPaperQuestions(paper).map(describeStructure),
    );
  },
);
