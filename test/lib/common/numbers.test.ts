import { parseDecimal } from '@/lib/common/numbers';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 2 ', 2],
  ['1½', 1.5],
  ['½', 0.5],
  ['१२.५', 12.5],
  ['−3', -3],
  ['4.', 4],
  ['0,125', 0.125],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'two', '1.2.3', '1e3', '0x10', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('rejects a comma that may be a thousands separator', () => {
  expect(parseDecimal('1,000')).toBeNull();
});
