import { findNodes, getPlainText } from '@/lib/richText/traversal';
import { readQuestions } from '@/test/support/questionImport';

const OPTIONS = ['Mars', 'Venus', 'Earth', 'Saturn'];
const createMcq = (number: number) =>
  `${number}. Which is hottest?\n(a) Mars (b) Venus (c) Earth (d) Saturn`;

test.each([
  '\nAns: b',
  '\nAnswer: (B)',
  '\nANSWER: B',
  '\nanswer - b',
  '\nउत्तर: ख',
  '\nAns. (b) Venus',
  '\nCorrect option: B',
  '\n✅ **Answer:** B) Venus',
  '\nThe correct answer is b.',
  '\nAns: venus',
  '\n[उत्तर :- B]',
  '\nउत्तर 👉 Venus',
  ' Ans: b',
  '\n(b) Venus',
])('takes %j as the correct option', (answer) => {
  expect(readQuestions(createMcq(1) + answer)).toMatchObject([
    { stem: 'Which is hottest?', options: OPTIONS, answerIndex: 1, key: null },
  ]);
});

test.each(['b) Venus ✅', '*b) Venus', 'b) Venus (correct)'])('takes the tick off %j', (option) => {
  expect(readQuestions('1. Which is hottest?', 'a) Mars', option)).toMatchObject([
    { options: ['Mars', 'Venus'], answerIndex: 1 },
  ]);
});

test('marks no option when there is no answer', () => {
  expect(readQuestions(createMcq(1))).toMatchObject([{ answerIndex: null, warnings: [] }]);
});

test.each([
  'e',
  'a and c',
  '(a), (c)',
  '(a) Venus',
  'A rocky planet',
  '(a) Mars and (c) Earth',
  '(a) Mars\n(c) Earth',
  '(a) is wrong, (b) is right',
])('keeps the unclear answer %j as text', (answer) => {
  expect(readQuestions(createMcq(1), `Ans: ${answer}`)).toMatchObject([
    { answerIndex: null, key: answer, warnings: ['unclearAnswer'] },
  ]);
});

test('marks no option for a number that is one label and another value', () => {
  expect(
    readQuestions('1. Which is prime?', '(1) 2 (2) 4 (3) 6', 'Ans: 2')[0].answerIndex,
  ).toBeNull();
});

test('removes the bold from a single option without taking it as the answer', () => {
  const [{ question, answerIndex, warnings }] = readQuestions(
    '1. Which is hottest?',
    'a) Mars',
    'b) **Venus**',
  );

  expect([findNodes(question.options[1].content, 'text'), answerIndex, warnings]).toEqual([
    [{ type: 'text', text: 'Venus' }],
    null,
    ['emphasizedOption'],
  ]);
});

test.each([
  ['Ans: Nine', 'Nine'],
  ['Ans:-9', '-9'],
  ['A: Nine', 'Nine'],
  ['Solution:\n1. Square it.\n2. Write 9.', '1. Square it.\n2. Write 9.'],
  [
    'Ans: 9\n\nExplanation: Three threes.\n\nCheck by division.',
    '9\nThree threes.\nCheck by division.',
  ],
  ['Sol. x = 3\nOR\nx = -3', 'x = 3\nOR\nx = -3'],
  ['हल: नौ', 'नौ'],
])('moves %j to the key', (answer, key) => {
  expect(readQuestions('1. What is 3 squared?', answer, '2. Define a cube.')).toMatchObject([
    { stem: 'What is 3 squared?', key },
    { key: null },
  ]);
});

test.each([
  'Justify your\nanswer.',
  'Find the solution: x + 2 = 5.',
  'Answer in one word.',
  'उत्तर प्रदेश की राजधानी क्या है?',
])('leaves %j in the stem', (stem) => {
  expect(readQuestions(`1. ${stem}`)).toMatchObject([{ stem: stem.replace('\n', ' '), key: null }]);
});

test('reads a true/false answer and keeps its reason', () => {
  expect(readQuestions('1. The moon is a star.', 'Ans: False. It is a satellite.')).toMatchObject([
    { question: { type: 'trueFalse', trueFalseKey: false }, key: 'It is a satellite.' },
  ]);
});

test.each(['Answer - Nine', 'Answer. Nine', 'Sol. Nine', 'उत्तर - Nine'])(
  'moves %j from the end of the stem to the key',
  (answer) => {
    expect(readQuestions(`1. What is 3 squared? ${answer}`)).toMatchObject([
      { stem: 'What is 3 squared?', key: 'Nine' },
    ]);
  },
);

test.each([' False', ' - False', ' (False)', '\nFALSE', ' [असत्य]'])(
  'takes %j after a statement as its answer',
  (answer) => {
    expect(readQuestions(`1. Fish can fly.${answer}`)).toMatchObject([
      { stem: 'Fish can fly.', question: { type: 'trueFalse', trueFalseKey: false } },
    ]);
  },
);

test.each([
  'Show that it is false.',
  'Find the force (F).',
  'Evaluate bool(False)',
  'Fish can fly. True - False',
])('finds no truth value in %j', (stem) => {
  expect(readQuestions(`1. ${stem}`)).toMatchObject([{ stem, question: { trueFalseKey: null } }]);
});

test.each(['What is H2O? - Water', 'The capital is ____. (Delhi)', 'Why?\nAnswer It is hot.'])(
  'flags the unlabelled answer in %j',
  (stem) => {
    expect(readQuestions(`1. ${stem}`)).toMatchObject([{ stem, warnings: ['possibleAnswer'] }]);
  },
);

test('flags a letter in the margin after the last option', () => {
  expect(readQuestions(`${createMcq(1)} [b]`)).toMatchObject([
    { answerIndex: null, warnings: ['possibleAnswer'] },
  ]);
});

test('gives each part its share of a labelled answer', () => {
  const [{ question }] = readQuestions(
    '1. Simplify the following.',
    '(a) 2x + 3x',
    '(b) 4y - y',
    'Ans: (a) 5x (b) 3y',
  );

  expect(question.parts.map(({ answerKey }) => getPlainText(answerKey))).toEqual(['5x', '3y']);
});

test('marks no option when two answers disagree', () => {
  expect(readQuestions(createMcq(1), 'Ans: a', 'Answer: b')).toMatchObject([
    { answerIndex: null, key: 'a\nb' },
  ]);
});

test("reads an initial as part of an option's text", () => {
  const [{ answerIndex }] = readQuestions(
    '1. Who?',
    '(a) C. V. Raman (b) Bose (c) Saha',
    'Ans: C. V. Raman',
  );

  expect(answerIndex).toBe(0);
});

test.each(['Ans: Nine [2]', 'Ans: Nine\nMarks: 2'])(
  'gives the marks in %j to the question',
  (answer) => {
    expect(readQuestions('1. What is 3 squared?', answer)).toMatchObject([
      { key: 'Nine', marks: 2 },
    ]);
  },
);
