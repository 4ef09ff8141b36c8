import { getPlainText } from '@/lib/richText/traversal';
import { readQuestions } from '@/test/support/questionImport';

const MATCH_LINES = ['1. Match the following.', '(a) Cow  (i) Foal', '(b) Horse  (ii) Calf'];

function listColumns({ matchLeftItems, matchRightItems }) {
  return [matchLeftItems, matchRightItems].map((items) =>
    items.map(({ content }) => getPlainText(content)),
  );
}

function getFirstPartner({ matchLeftItems, matchRightItems, matchKey }) {
  return getPlainText(
    matchRightItems.find(({ id }) => id === matchKey[matchLeftItems[0].id]).content,
  );
}

test.each([
  ['1. Water boils at ______ degrees.', 'fillBlank', 'Water boils at ____ degrees.'],
  ['1. Water boils at -------- degrees.', 'fillBlank', 'Water boils at ____ degrees.'],
  ['1. Solve x + y = 4 ------ (1)', 'short', 'Solve x + y = 4 ------ (1)'],
  ['1. Ice floats. (True/False)', 'trueFalse', 'Ice floats.'],
  ['1. True or false: Ice floats.', 'trueFalse', 'Ice floats.'],
  ['Write T for true and F for false.\n1. Ice floats. [  ]', 'trueFalse', 'Ice floats.'],
  ['1. बर्फ तैरती है। (सत्य/असत्य)', 'trueFalse', 'बर्फ तैरती है।'],
  ['1. Explain rain. [5]', 'long', 'Explain rain.'],
])('reads %j as %s', (text, type, stem) => {
  expect(readQuestions(text)).toMatchObject([{ type, stem }]);
});

test.each([
  ['side by side', MATCH_LINES.join('\n')],
  ['one under the other', '1. Match these.\n(a) Cow\n(b) Horse\n(i) Foal\n(ii) Calf'],
  ['without labels', '1. Match these.\nCow - Foal\nHorse - Calf'],
  ['numbered under a heading', 'C. Match the following\n1. Cow   a. Foal\n2. Horse   b. Calf'],
])('reads the columns of a match question %s', (_name, text) => {
  expect(readQuestions(text).map(({ question }) => listColumns(question))).toEqual([
    [
      ['Cow', 'Horse'],
      ['Foal', 'Calf'],
    ],
  ]);
});

test.each([
  ['its answer', [...MATCH_LINES, 'Ans: a-ii, b-i']],
  [
    'a closing key',
    ['Match the following', '1. Cow  a. Foal', '2. Horse  b. Calf', 'Answers', '1. b', '2. a'],
  ],
])('pairs the items of a match question from %s', (_name, lines) => {
  expect(getFirstPartner(readQuestions(...lines)[0].question)).toBe('Calf');
});

test('keeps the typed columns when shuffling them would falsify the answer', () => {
  expect(readQuestions(...MATCH_LINES, 'Ans: the second, then the first')).toMatchObject([
    { type: 'short', stem: expect.stringContaining('(a) Cow (i) Foal') },
  ]);
});

test('reads a match question whose options are codes as an MCQ', () => {
  expect(readQuestions(...MATCH_LINES, '(1) a-i, b-ii', '(2) a-ii, b-i')).toMatchObject([
    { type: 'mcq', options: ['a-i, b-ii', 'a-ii, b-i'] },
  ]);
});
