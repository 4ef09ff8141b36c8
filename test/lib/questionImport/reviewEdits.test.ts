import {
  applyOverrides,
  canConvertToDirections,
  mergeEntries,
  splitEntry,
} from '@/lib/questionImport/review/reviewEdits';
import { generateTestId } from '@/test/support/factories';
import { splitLines, summarizeQuestions } from '@/test/support/questionImport';

function mergeFirstTwo(...lines: string[]) {
  const entries = splitLines(...lines);
  return summarizeQuestions(mergeEntries(entries, entries[0], entries[1], generateTestId));
}

function overrideAll(text: string, overrides) {
  const entries = splitLines(text);
  return summarizeQuestions(
    applyOverrides(entries, new Set(entries.map(({ id }) => id)), overrides, generateTestId),
  );
}

test('merges stems into the stem and answers into the key', () => {
  expect(mergeFirstTwo('1. Why?', 'Ans: Heat.', '2. How?', 'Ans: Slowly.')).toMatchObject([
    { stem: 'Why?\n2. How?', key: 'Heat.\nSlowly.' },
  ]);
});

test('merges directions into the question below', () => {
  expect(mergeFirstTwo('Read the passage.', '1. Who came? [2]')).toMatchObject([
    { stem: 'Read the passage.\nWho came?', marks: 2 },
  ]);
});

test('splits a part off as a question', () => {
  const entries = splitLines(
    '1. Define mass. [1]',
    '(b) Define work. [2]',
    'Ans: Force times distance.',
  );

  expect(summarizeQuestions(splitEntry(entries, entries[0], 1, generateTestId))).toMatchObject([
    { stem: 'Define mass.', marks: 1, key: null },
    { stem: 'Define work.', marks: 2, key: 'Force times distance.' },
  ]);
});

test('turns options into parts and keeps the total', () => {
  expect(
    overrideAll('1. Simplify: [4] (a) p (b) q (c) r (d) s', { listKind: 'parts' }),
  ).toMatchObject([{ partCount: 4, options: [], marks: 4, warnings: [] }]);
});

test('turns parts into options', () => {
  expect(overrideAll('1. Define: (a) mass (b) work', { listKind: 'options' })).toMatchObject([
    { type: 'mcq', options: ['mass', 'work'] },
  ]);
});

test('keeps the options as parts when an MCQ gets another type', () => {
  expect(overrideAll('1. Which? (a) mass (b) work', { type: 'long' })).toMatchObject([
    { type: 'long', partCount: 2 },
  ]);
});

test.each([
  '1. Why? [2]',
  '1. Why? [2]\nOR\nHow? [3]',
  '1. (a) Why? [1]\n(b) How? [1]\n(c) When? [1]',
])('sets the total of %j', (text) => {
  expect(overrideAll(text, { marks: 5 })[0].marks).toBe(5);
});

test('does not let a question with an answer become directions', () => {
  expect(splitLines('1. Why?', 'Ans: Heat.', '2. How?').map(canConvertToDirections)).toEqual([
    false,
    true,
  ]);
});
