import { isNumericText, layOutCells, layOutColumns, selectVisible } from '@/lib/reader/gridLayout';
import { formatColumnName } from '@/lib/reader/sheet';

test('names columns as Excel does', () => {
  expect([0, 25, 26, 27, 701, 702].map(formatColumnName)).toEqual([
    'A',
    'Z',
    'AA',
    'AB',
    'ZZ',
    'AAA',
  ]);
});

test('runs a title on over its empty neighbours instead of widening its column', () => {
  const rows = [['Half-yearly examination'], ['1', '2', '3']];
  const columns = layOutColumns(rows, 0);

  expect(layOutCells(rows[0], columns)).toMatchObject([{ index: 0, width: 3 * columns[1].width }]);
});

test('selects only the columns near the viewport of a wide sheet', () => {
  const columns = layOutColumns([Array(500).fill('1')], 0);

  expect(
    selectVisible(columns, columns[100].left, columns[103].left).map((column) => column.index),
  ).toEqual([100, 101, 102]);
});

test.each([
  ['12,34,567.50', true],
  ['6.02E+23', true],
  ['E1', false],
])('isNumericText(%j) is %s', (text, expected) => {
  expect(isNumericText(text)).toBe(expected);
});
