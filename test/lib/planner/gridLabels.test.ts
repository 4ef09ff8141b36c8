import fc from 'fast-check';

import { abbreviateGroupName, wrapWords } from '@/lib/planner/gridLabels';

test('fills each line with the words that fit', () => {
  expect(wrapWords('Nature of roots', 10, 3)).toEqual(['Nature of', 'roots']);
});

test('gives a long word a line to itself', () => {
  expect(wrapWords('On photosynthesis in plants', 10, 3)).toEqual([
    'On',
    'photosynthesis',
    'in plants',
  ]);
});

test('puts the remaining words on the last line', () => {
  expect(wrapWords('Acids, bases and salts', 8, 2)).toEqual(['Acids,', 'bases and salts']);
});

test('gives no width to the vowel signs above and below Devanagari letters', () => {
  expect(wrapWords('मेरे गुरु', 5, 2)).toEqual(['मेरे गुरु']);
});

test('keeps every word of any text', () => {
  fc.assert(
    fc.property(fc.lorem(), fc.integer({ min: 1, max: 20 }), (text, lineLength) => {
      expect(wrapWords(text, lineLength, 3).join(' ')).toBe(text);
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
  ['Science X-B', 'X-B'],
  ['Class XII Commerce', 'XII Commerce'],
  ['IIT batch', 'IIT batch'],
  ['JEE 2027', 'JEE 2027'],
])('abbreviates the group "%s" as "%s"', (name, expectedText) => {
  expect(abbreviateGroupName(name)).toBe(expectedText);
});
