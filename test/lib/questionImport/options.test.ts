import { readQuestions } from '@/test/support/questionImport';

const METALS = ['iron', 'zinc', 'lead', 'gold'];

describe.each([
  '(a) (b) (c) (d)',
  'a) b) c) d)',
  'A. B. C. D.',
  '(1) (2) (3) (4)',
  '(क) (ख) (ग) (घ)',
  '(अ) (ब) (स) (द)',
  '[A] [B] [C] [D]',
  'Ⓐ Ⓑ Ⓒ Ⓓ',
])('options labelled %s', (labels) => {
  const options = labels.split(' ').map((label, index) => `${label} ${METALS[index]}`);

  test.each([
    ['one per line', `\n${options.join('\n')}`],
    ['on one line', `\n${options.join(' ')}`],
    ['on the line of the stem', ` ${options.join(' ')}`],
    ['in two columns', `\n${options[0]}\t${options[2]}\n${options[1]}\t${options[3]}`],
  ])('are read %s', (_name, text) => {
    expect(readQuestions(`1. Which metal rusts?${text}`)).toMatchObject([
      { type: 'mcq', stem: 'Which metal rusts?', options: METALS },
    ]);
  });
});

test.each([
  'A/ iron\nB/ zinc\nC/ lead\nD/ gold',
  'a/iron b/zinc c/lead d/gold',
  'A> iron\nB> zinc\nC> lead\nD> gold',
  'A-iron B-zinc C-lead D-gold',
  'a.iron b.zinc c.lead d.gold',
  'A iron\nB zinc\nC lead\nD gold',
])('reads the options of %j from the sequence of their letters', (text) => {
  expect(readQuestions('1. Which metal rusts?', text)).toMatchObject([{ options: METALS }]);
});

test.each([
  'Prove this.\na/sin A = b/sin B = c/sin C',
  'Find the time.\nA takes 5 days.\nB takes 6 days.',
  'Join (5, 1), (3, 4) and (4, 2) in order.',
])('finds no list in %j', (stem) => {
  expect(readQuestions(`1. ${stem}`)).toMatchObject([{ stem, options: [], partCount: 0 }]);
});

test('flags a question that has a letter for its answer and no options', () => {
  expect(readQuestions('1. Which rusts? iron, zinc', 'Ans: A')[0].warnings).toEqual(['noOptions']);
});

test.each([
  ['(a) 2 (b) 3 (c) Both (a) and (b) (d) None', ['2', '3', 'Both (a) and (b)', 'None']],
  ['(1) x\n(2) y\n(3) Both (1) and (2)', ['x', 'y', 'Both (1) and (2)']],
  ['(a) and (b) but (c) or (d) so', ['and', 'but', 'or', 'so']],
  [
    'A. Dr. B. R. Ambedkar\nB. C. V. Raman\nC. M. K. Gandhi',
    ['Dr. B. R. Ambedkar', 'C. V. Raman', 'M. K. Gandhi'],
  ],
  ['(a) 1M\n(b) 2M', ['1M', '2M']],
])('keeps what only looks like a label in %j', (text, options) => {
  expect(readQuestions('1. Which is it?', text)).toMatchObject([{ options, marks: null }]);
});

test.each([
  '1. Answer these.\n(a) What is heat?\n(b) What is light?',
  '1. A ball falls.\n(a) Its speed [1]\n(b) Its energy [2]',
  '1. Define: (i) pressure (ii) force',
  '1. Which law explains each of these?\na) A gun recoils.\nb) A bus stops.',
  '1. Write notes on the following.\na) Air\nb) Soil\nc) Rain\nd) Wind',
])('reads parts in %j', (text) => {
  const [{ partCount, options }] = readQuestions(text);

  expect([partCount > 1, options]).toEqual([true, []]);
});

test.each([
  'Define velocity.',
  'Name the largest of these.',
  'Evaluate the following sum: $1 + 2$',
])('reads options after the complete command %j', (stem) => {
  expect(readQuestions(`1. ${stem}`, '(a) p (b) q (c) r (d) s')).toMatchObject([
    { type: 'mcq', warnings: [] },
  ]);
});

test('flags a list that could be options or parts', () => {
  expect(readQuestions('1. Simplify: (a) 2x+x (b) 3y-y (c) 4z+z (d) 5w-w')[0].warnings).toEqual([
    'optionsOrParts',
  ]);
});

test('reads parts that have their own options and answers', () => {
  const [{ question }] = readQuestions(
    'Q1. Choose.',
    '(i) Ice is',
    '(a) solid (b) gas',
    'Ans: a',
    '(ii) Steam is',
    '(a) solid (b) gas',
    'Ans: b',
  );

  expect(
    question.parts.map((part) => part.options.findIndex(({ id }) => id === part.correctOptionId)),
  ).toEqual([0, 1]);
});

test('reads options that have bullets before their labels', () => {
  expect(readQuestions('1. Which?', '- A) x', '* B) y', '• C) z')[0].options).toEqual([
    'x',
    'y',
    'z',
  ]);
});

test('moves text under the last option into the stem, and flags it', () => {
  expect(readQuestions('1. Which?', '(a) 4', '(b) 5', 'Take g as 10.')).toMatchObject([
    { stem: 'Which?\nTake g as 10.', options: ['4', '5'], warnings: ['trailingText'] },
  ]);
});

test('flags labels that do not start from the first', () => {
  expect(readQuestions('1. Which?', '(c) x', '(d) y')[0].warnings).toEqual(['unorderedLabels']);
});
