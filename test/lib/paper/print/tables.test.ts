import fc from 'fast-check';

import { createRange } from '@/lib/common/createRange';
import {
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import { createQuestion } from '@/test/support/factories';
import {
  createSquarePicture,
  findPrintedNodes,
  getQuestionLines,
} from '@/test/support/printedPaper';

const TWO_COLUMNS = { columnCount: 2 };
const FREQUENCY_ROWS = [
  ['Consumption', '100', '200', '300', '400', '500', '600', '700'],
  ['Homes', '4', '5', '13', '20', '14', '8', '4'],
];

function createTableQuestion(rows, attrs) {
  const cells = rows.map((row) =>
    row.map((content) => createTableCell([createParagraph(content)])),
  );
  return createQuestion({
    stem: createRichText([createParagraph('Read it.'), createTable(cells, attrs)]),
  });
}

describe('column widths', () => {
  function getColumnWeights(rows, attrs) {
    return findPrintedNodes(createTableQuestion(rows, attrs), 'table')[0].attrs.columnWeights;
  }

  test('stay equal while the text fits them', () => {
    expect(getColumnWeights([['Minutes', '10', '20']])).toEqual([]);
  });

  test('grow for a word that would break', () => {
    const [headerWeight, numberWeight] = getColumnWeights(FREQUENCY_ROWS);

    expect(headerWeight).toBeGreaterThan(1.5 * numberWeight);
  });

  test('wrap a long heading rather than a class interval', () => {
    const heading = 'Monthly use of electricity in each of the homes, in units';
    const intervalWidthPt = 52;

    const columnWeights = getColumnWeights([[heading, ...Array(7).fill('105–125')]]);

    expect(columnWeights[1]).toBeGreaterThanOrEqual(intervalWidthPt);
  });

  test('shrink wide pictures rather than break the word beside them', () => {
    const wordWidthPt = 46;

    const columnWeights = getColumnWeights([
      ['Animal', ...Array(5).fill([createSquarePicture(260)])],
    ]);

    expect(columnWeights[0]).toBeGreaterThanOrEqual(wordWidthPt);
    expect(columnWeights[1]).toBeLessThan(2 * wordWidthPt);
  });

  test('stay equal for cells that pupils fill in', () => {
    const rows = [
      ['Clue', 'Word'],
      ['A place where books are kept for people to read or borrow', ''],
    ];

    expect(getColumnWeights(rows)).toEqual([]);
  });

  test('stay as an imported table sets them', () => {
    const rows = [['A place where books are kept for people to read', 'Library']];

    expect(getColumnWeights(rows, { columnWeights: [1, 3] })).toEqual([1, 3]);
  });
});

describe('a wide table in a narrow column', () => {
  /** Returns the cell texts of each printed table. */
  function getPrintedParts(rows) {
    return findPrintedNodes(createTableQuestion(rows), 'table', TWO_COLUMNS).map((table) =>
      table.content.map((row) => row.content.map(getPlainText)),
    );
  }

  function joinParts(parts) {
    return parts[0].map((_, rowIndex) => parts.flatMap((rows) => rows[rowIndex]));
  }

  test('continues below with its row headings', () => {
    expect(getQuestionLines(createTableQuestion(FREQUENCY_ROWS), TWO_COLUMNS)).toEqual([
      'Read it.\t[1]',
      'Consumption\t100\t200\t300\t400',
      'Homes\t4\t5\t13\t20',
      'Table continued',
      'Consumption\t500\t600\t700',
      'Homes\t14\t8\t4',
    ]);
  });

  test('prints each number of a grid once, in its own row', () => {
    const grids = fc.integer({ min: 1, max: 30 }).chain((length) => {
      const row = fc.array(fc.nat(99_999).map(String), { minLength: length, maxLength: length });
      return fc.array(row, { minLength: 1, maxLength: 4 });
    });
    const property = fc.property(grids, (rows) => {
      expect(joinParts(getPrintedParts(rows))).toEqual(rows);
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('repeats no word of a survey', () => {
    const rows = [
      ['Violet', ...Array(8).fill('Yellow')],
      ['Green', ...Array(8).fill('Green')],
    ];

    expect(joinParts(getPrintedParts(rows))).toEqual(rows);
  });

  test('continues below rather than leave no room to write', () => {
    const rows = [
      ['Number', ...createRange(12, 1).map(String)],
      ['Square', ...Array(12).fill('')],
    ];

    expect(getPrintedParts(rows)).toHaveLength(2);
  });

  test.each([
    ['calendar', ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
    ['hundred chart', createRange(10, 91).map(String)],
    ['word search', [...'WOMENMOWMEADOWS']],
  ])('stays whole when it is a %s', (_, row) => {
    expect(getPrintedParts([row, row])).toHaveLength(1);
  });

  test('stays whole when it has merged cells', () => {
    const question = createTableQuestion([['Electricity'], ...FREQUENCY_ROWS]);
    question.stem.content[1].content[0].content[0].attrs.colspan = 8;

    expect(findPrintedNodes(question, 'table', TWO_COLUMNS)).toHaveLength(1);
  });
});
