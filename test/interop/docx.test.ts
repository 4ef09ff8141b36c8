import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createBoardExam } from '@/dev/seeds/papers/boardExam';
import { createClassTest } from '@/dev/seeds/papers/classTest';
import { createHindiPaper } from '@/dev/seeds/papers/hindiPaper';
import { buildAnswerKeyDocument } from '@/lib/paper/print/buildAnswerKeyDocument';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import {
  createEquation,
  createOrderedList,
  createParagraph,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import { createPrintable, exportPrintable, TWO_COLUMN_DOCUMENT } from '@/test/support/docxExport';
import { importValidDocx } from '@/test/support/docxFiles';

const PAGE_CENTRE_PT = 297;
const RIGHT_EDGE_PT = 545;
const MARKS_PATTERN = /\[[\d½]+\]/g;
/** LibreOffice draws this in place of what it cannot parse in an equation. */
const EQUATION_ERROR_MARK = '¿';

const FRAGILE_EQUATIONS = [
  '(x+1)^2',
  '|x|+P(A|B)',
  'x\\in(0,1]',
  '=5',
  'Ca^{2+}',
  '30^\\circ',
  '\\begin{aligned}a&=b\\\\&=c\\end{aligned}',
];

const WRAPPED_PICTURE = {
  type: 'picture',
  attrs: { filePath: 'a.png', widthPt: 100, heightPt: 70, wrap: 'left' },
} as const;

const classTest = createClassTest();
const PAPERS = {
  'class-test': buildPaperDocument(classTest),
  'two-column-test': buildPaperDocument({
    ...classTest,
    layout: { ...classTest.layout, columnCount: 2 },
  }),
  'board-exam': buildPaperDocument(createBoardExam()),
  'hindi-paper': buildPaperDocument(createHindiPaper()),
};
const DOCUMENTS = {
  ...PAPERS,
  'answer-key': buildAnswerKeyDocument(classTest),
  columns: TWO_COLUMN_DOCUMENT,
  'table-before-section-break': createPrintable([
    createParagraph('Title'),
    { type: 'sectionBreak', attrs: { columns: 2 } },
    ...TWO_COLUMN_DOCUMENT.body.content,
    createTable([[createTableCell([createParagraph('Cell')])]]),
    { type: 'sectionBreak', attrs: { columns: 1 } },
    createParagraph('End'),
  ]),
  'wrapped-picture': createPrintable([
    createParagraph('Title'),
    { type: 'sectionBreak', attrs: { columns: 2 } },
    createParagraph('Alpha '.repeat(60)),
    createParagraph([WRAPPED_PICTURE, 'Bravo '.repeat(30)]),
    { type: 'sectionBreak', attrs: { columns: 1 } },
    createParagraph('End'),
  ]),
  equations: createPrintable(
    FRAGILE_EQUATIONS.map((latex) => createParagraph([createEquation(latex)])),
  ),
  lists: createPrintable([
    createOrderedList([[createParagraph('First')]], { start: 46 }),
    createParagraph('Options'),
    createOrderedList(
      [
        [
          createParagraph('Second'),
          createOrderedList([[createParagraph('Part')]], {
            numberStyle: 'devanagariAlpha',
            labelPattern: '(%)',
            start: 2,
          }),
        ],
      ],
      { start: 47 },
    ),
  ]),
};

const EXPORT_OPTIONS = { 'wrapped-picture': { columnStartIndexes: [2] } };

let outputDirectory: string;

function runCommand(command: string, ...parameters: string[]) {
  return execFileSync(command, parameters, {
    cwd: outputDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readPdfText(name: string) {
  return runCommand('pdftotext', '-layout', `${name}.pdf`, '-');
}

function readWordBoxes(name: string) {
  const xml = runCommand('pdftotext', '-bbox', `${name}.pdf`, '-');
  return [...xml.matchAll(/xMin="([\d.]+)" yMin="([\d.]+)" xMax="([\d.]+)"[^>]*>([^<]*)/g)].map(
    ([, left, top, right, text]) => ({
      text,
      left: Number(left),
      top: Number(top),
      right: Number(right),
    }),
  );
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkleaf-docx-'));
  for (const [name, printable] of Object.entries(DOCUMENTS)) {
    writeFileSync(
      path.join(outputDirectory, `${name}.docx`),
      await exportPrintable(printable, EXPORT_OPTIONS[name]),
    );
  }
  const profileOption = `-env:UserInstallation=${pathToFileURL(path.join(outputDirectory, 'profile'))}`;
  const fileNames = Object.keys(DOCUMENTS).map((name) => `${name}.docx`);
  runCommand('soffice', profileOption, '--headless', '--convert-to', 'pdf', ...fileNames);
}, 600_000);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

test('LibreOffice puts "Bravo" at the top of column 2', () => {
  const [alpha, bravo] = readWordBoxes('columns');

  expect([alpha.text, bravo.text]).toEqual(['Alpha', 'Bravo']);
  expect(alpha.right).toBeLessThan(PAGE_CENTRE_PT);
  expect(bravo.left).toBeGreaterThan(PAGE_CENTRE_PT);
  expect(Math.abs(bravo.top - alpha.top)).toBeLessThan(2);
});

test('LibreOffice keeps the table that ends a section in its column', () => {
  const cell = readWordBoxes('table-before-section-break').find(({ text }) => text === 'Cell');

  expect(cell.left).toBeGreaterThan(PAGE_CENTRE_PT);
});

test('LibreOffice wraps text around a picture in the second of two balanced columns', () => {
  const bravo = readWordBoxes('wrapped-picture').find(({ text }) => text === 'Bravo');

  expect(bravo.left).toBeGreaterThan(PAGE_CENTRE_PT + WRAPPED_PICTURE.attrs.widthPt);
});

test('LibreOffice shows the same list labels', () => {
  expect(readPdfText('lists').replace(/\s/g, '')).toBe('46.FirstOptions47.Second(ख)Part');
});

test.each(Object.keys(PAPERS))('LibreOffice shows every mark of %s', (name) => {
  const expectedMarks = getPlainText(PAPERS[name].body).match(MARKS_PATTERN);

  expect(readPdfText(name).match(MARKS_PATTERN).sort()).toEqual(expectedMarks.sort());
});

test('LibreOffice sets marks against the right margin', () => {
  const marks = readWordBoxes('board-exam').filter(({ text }) => text.match(MARKS_PATTERN));

  expect(new Set(marks.map(({ right }) => Math.round(right)))).toEqual(new Set([RIGHT_EDGE_PT]));
});

test('LibreOffice fills in the page number fields', () => {
  const pages = readPdfText('board-exam').split('\f').slice(0, -1);

  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
});

test.each(Object.keys(DOCUMENTS))('LibreOffice draws no equation error in %s', (name) => {
  expect(readPdfText(name)).not.toContain(EQUATION_ERROR_MARK);
});

test.each(Object.keys(DOCUMENTS))('pandoc reads every equation of %s as maths', (name) => {
  const json = runCommand('pandoc', `${name}.docx`, '--to', 'json');

  expect(json.match(/"t":"Math"/g) ?? []).toHaveLength(
    findNodes(DOCUMENTS[name].body, 'equation').length,
  );
});

test('imports the numbers and equations of a file that pandoc wrote', async () => {
  const lines = [
    '46. Find $\\frac{1}{2(n-k+1)}$ for agent 007.',
    '47. Find $\\begin{vmatrix}\\frac{1}{2} & 2 & 3 \\\\ 4 & 5 & 6 \\\\ 7 & 8 & 9\\end{vmatrix}$.',
    '48. Find $\\lim_{x\\to0}\\frac{\\sin x}{\\sqrt[3]{x}}$ and $\\int_{0}^{1}\\vec{a}$.',
  ];
  const bytes = execFileSync('pandoc', ['--to', 'docx', '--output', '-'], {
    input: lines.join('\n'),
  });

  expect((await importValidDocx(new Uint8Array(bytes))).text).toBe(lines.join('\n'));
});
