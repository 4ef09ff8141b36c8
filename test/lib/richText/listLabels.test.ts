import { formatListLabel, formatListNumber } from '@/lib/richText/listLabels';

test.each([
  [3, 'lowerAlpha', 'c'],
  [28, 'upperAlpha', 'BB'],
  [49, 'lowerRoman', 'xlix'],
  [14, 'upperRoman', 'XIV'],
  [2, 'devanagariAlpha', 'ख'],
  [10, 'devanagariDigit', '१०'],
  [0, 'lowerRoman', '0'],
])('formats %d in %s as %s', (value, style, expected) => {
  expect(formatListNumber(value, style)).toBe(expected);
});

test('counts labels from the start number', () => {
  expect(formatListLabel({ start: 46, numberStyle: 'decimal', labelPattern: '(%)' }, 1)).toBe(
    '(47)',
  );
});
