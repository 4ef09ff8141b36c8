import fc from 'fast-check';

import { abbreviateGroupName, hyphenateLongWords } from '@/lib/planner/gridLabels';

const SOFT_HYPHEN = '\u00AD';

test.each([
  ['Factorising', 'Facto-ri-sing'],
  ['Trigonometric ratios', 'Trigo-no-me-tric ratios'],
  ['Photosynthesis', 'Photo-syn-the-sis'],
])('hyphenates "%s" between syllables', (text, expectedText) => {
  expect(hyphenateLongWords(text).replaceAll(SOFT_HYPHEN, '-')).toBe(expectedText);
});

test('starts a long word on a new line', () => {
  expect(hyphenateLongWords('Word problems')).toMatch(/^Word\nprob/);
});

test.each(['Nature of roots', 'त्रिकोणमिति का परिचय'])('leaves "%s" unchanged', (text) => {
  expect(hyphenateLongWords(text)).toBe(text);
});

test('keeps every word of any text', () => {
  fc.assert(
    fc.property(fc.lorem(), (text) => {
      expect(hyphenateLongWords(text).replaceAll(SOFT_HYPHEN, '').replaceAll('\n', ' ')).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['10 A Maths', '10 A'],
  ['Class 9-B', '9-B'],
  ['Science 8th C', '8th C'],
  ['कक्षा 10 अ', '10 अ'],
  ['Class 11 Commerce', '11 Commerce'],
  ['JEE 2027', 'JEE 2027'],
])('abbreviates the group "%s" as "%s"', (name, expectedText) => {
  expect(abbreviateGroupName(name)).toBe(expectedText);
});
