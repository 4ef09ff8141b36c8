import {
  createBlank,
  createEquation,
  createInlineRichText,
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

function getStemLines(content) {
  return getQuestionLines(createQuestion({ stem: createInlineRichText(content) }));
}

describe('a picture in a stem', () => {
  test('prints below the text and its marks', () => {
    expect(getStemLines(['Name it.', createSquarePicture(120), ' '])).toEqual([
      'Name it.\t[1]',
      '',
    ]);
  });

  test('prints below the question number when it comes first', () => {
    expect(getStemLines([createSquarePicture(120), 'Name it.'])).toEqual(['', '', 'Name it.\t[1]']);
  });

  test('prints below the number and marks when it is the whole question', () => {
    expect(getStemLines([createSquarePicture(120)])).toEqual(['\t[1]', '']);
  });

  test('stays in its line when it is small', () => {
    expect(getStemLines(['Colour the ', createSquarePicture(24), ' red.'])).toHaveLength(1);
  });

  test('stays in its line before a blank', () => {
    const picture = createSquarePicture(120);

    expect(getStemLines([picture, ' + ', picture, ' = ', createBlank()])).toHaveLength(1);
  });
});

test('marks print beside the text before a display equation', () => {
  expect(getStemLines(['Evaluate', createEquation('x^2', true)])).toEqual([
    'Evaluate\t[1]',
    '$x^2$',
  ]);
});

describe('a table in a stem', () => {
  const FREQUENCY_ROWS = [
    ['Consumption', '100', '200', '300', '400', '500', '600', '700'],
    ['Homes', '4', '5', '13', '20', '14', '8', '4'],
  ];

  function printTable(rows, layout) {
    const cells = rows.map((texts) =>
      texts.map((text) => createTableCell([createParagraph(text)])),
    );
    const question = createQuestion({ stem: createRichText([createTable(cells)]) });
    return findPrintedNodes(question, 'table', layout)[0];
  }

  test('keeps equal columns while its text fits them', () => {
    expect(printTable([['Minutes', '10', '20']]).attrs.columnWeights).toEqual([]);
  });

  test('widens the column of a word that would break', () => {
    const [headerWeight, numberWeight] = printTable(FREQUENCY_ROWS).attrs.columnWeights;

    expect(headerWeight).toBeGreaterThan(1.5 * numberWeight);
  });

  test('wraps a long heading rather than a class interval', () => {
    const heading = 'Monthly use of electricity in each of the homes, in units';
    const intervalWidthPt = 52;

    const { columnWeights } = printTable([[heading, ...Array(7).fill('105–125')]]).attrs;

    expect(columnWeights[1]).toBeGreaterThanOrEqual(intervalWidthPt);
  });

  test('keeps the width of cells that pupils fill in', () => {
    const rows = [
      ['Clue', 'Word'],
      ['A place where books are kept for people to read or borrow', ''],
    ];

    expect(printTable(rows).attrs.columnWeights).toEqual([]);
  });

  test('runs down a column that is too narrow for its rows', () => {
    expect(getPlainText(printTable(FREQUENCY_ROWS, { columnCount: 2 }))).toMatch(
      /^Consumption\tHomes\n100\t4\n/,
    );
  });
});
