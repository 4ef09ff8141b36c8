import { readQuestions } from '@/test/support/questionImport';

const OPTIONS = ['Mars', 'Venus', 'Earth', 'Saturn'];
const createMcq = (number: number) =>
  `${number}. Which is hottest?\n(a) Mars (b) Venus (c) Earth (d) Saturn`;

test.each([
  'Answer key\n1. b\n2. (d)',
  'Answers: 1. B 2. D',
  '1-b, 2-d',
  'उत्तरमाला\n१. ख\n२. घ',
  '### Answer Key\n| Q | Answer |\n|---|---|\n| 1 | b |\n| 2 | d |',
  'Answers\n| Q | 1 | 2 |\n|---|---|---|\n| Ans | b | d |',
])('applies the closing key %j', (key) => {
  expect(readQuestions(createMcq(1), createMcq(2), key)).toMatchObject([
    { options: OPTIONS, answerIndex: 1, key: null },
    { stem: 'Which is hottest?', options: OPTIONS, answerIndex: 3, key: null },
  ]);
});

test('applies a key whose answers are in a row under their numbers', () => {
  const questions = readQuestions(...[1, 2, 3].map(createMcq), 'Que. 1 2 3', 'Ans. b d a');

  expect(questions.map(({ answerIndex }) => answerIndex)).toEqual([1, 3, 0]);
});

const RESTARTING_PAPER = ['Section A', createMcq(1), 'Section B', createMcq(1), 'Answer key'];

test('follows the section headings of a key where numbers restart', () => {
  expect(readQuestions(...RESTARTING_PAPER, 'Section B', '1. c')).toMatchObject([
    { answerIndex: null },
    { answerIndex: 2 },
  ]);
});

test('marks no option for a key entry that fits two questions', () => {
  expect(readQuestions(...RESTARTING_PAPER, '1. c')).toMatchObject([
    { answerIndex: null },
    { answerIndex: null, key: '1. c', warnings: ['unmatchedKey'] },
  ]);
});

test('reads on after a key that closes one section', () => {
  expect(
    readQuestions('Section A', createMcq(1), 'Answers', '1. a', 'Section B', createMcq(1)),
  ).toMatchObject([{ answerIndex: 0 }, { answerIndex: null, options: OPTIONS }]);
});

test('applies a key in order where it restarts its numbers as the paper does', () => {
  expect(readQuestions(...RESTARTING_PAPER, '1. c', '1. a')).toMatchObject([
    { answerIndex: 2 },
    { answerIndex: 0 },
  ]);
});

test('gives a letter to the one question of its number that has options', () => {
  const questions = readQuestions(
    'Section A\n1. Why?',
    'Section B',
    createMcq(1),
    'Answer key\n1. c',
  );

  expect(questions).toMatchObject([{ key: null }, { answerIndex: 2 }]);
});

test('follows a task heading that the key repeats', () => {
  const questions = readQuestions(
    'Short answer questions\n1. Why?',
    'Fill in the blanks\n1. Ice is ____.',
    'Answer key\nFill in the blanks\n1. cold',
  );

  expect(questions.map(({ key }) => key)).toEqual([null, 'cold']);
});

test.each([
  ['1. Heat 2. In 1947. It was August', ['Heat', 'In 1947. It was August']],
  ['1. Heat.\nIt flows.\n2. Noon', ['Heat.\nIt flows.', 'Noon']],
])('reads the written answers of the key %j', (keyText, keys) => {
  expect(readQuestions('1. Why?', '2. When?', 'Answers', keyText).map(({ key }) => key)).toEqual(
    keys,
  );
});

test('reads on at the next question after a key', () => {
  expect(
    readQuestions('1. Why?', '2. When?', 'Answers', '1. Heat', '2. Noon', '3. How?'),
  ).toHaveLength(3);
});
