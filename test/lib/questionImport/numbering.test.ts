import { MAX_QUESTION_COUNT, MAX_TEXT_LENGTH } from '@/lib/questionImport/limits';
import { listStems, readQuestions, splitLines } from '@/test/support/questionImport';

test.each([
  ['1.', '2.'],
  ['1)', '2)'],
  ['(1)', '(2)'],
  ['Q1', 'Q2'],
  ['Q.1', 'Q.2'],
  ['Question 1:', 'Question 2:'],
  ['प्रश्न 1', 'प्रश्न 2'],
  ['१.', '२.'],
  ['41.', '42.'],
  ['Q1.', '2)'],
  ['Q.', 'Q.'],
  ['1', '2'],
  ['Q.I', 'Q.II'],
  ['3.1', '3.2'],
])('starts questions at %s and %s', (first, second) => {
  expect(listStems(splitLines(`${first} Define mass.`, `${second} Define weight.`))).toEqual([
    'Define mass.',
    'Define weight.',
  ]);
});

test.each([
  '2.5 kg of rice.',
  '1947. Find its age.',
  '2. Find the rest.',
  'Section B of the hall.',
])('joins the wrapped line "%s" to its question', (line) => {
  expect(listStems(splitLines('1. A bag is marked with', line, '2. Define mass.'))).toEqual([
    `A bag is marked with ${line}`,
    'Define mass.',
  ]);
});

test('keeps numbered statements in the stem when the next question has the same number', () => {
  const questions = readQuestions(
    '1. Consider these statements:',
    '1. Ice floats.',
    '2. Iron floats.',
    'Which are true?',
    '(a) 1 only (b) 2 only',
    '2. Define density.',
  );

  expect(questions).toMatchObject([
    {
      stem: 'Consider these statements:\n1. Ice floats.\n2. Iron floats.\nWhich are true?',
      options: ['1 only', '2 only'],
    },
    { stem: 'Define density.' },
  ]);
});

test('tells numbered options from questions that are numbered alike', () => {
  const options = ['1) red', '2) blue', '3) green', '4) black'];

  const questions = readQuestions(
    ...[3, 4, 5].flatMap((number) => [`${number}) The colour is`, ...options]),
  );

  expect(questions.map((question) => question.options.length)).toEqual([4, 4, 4]);
});

test('reads questions that have options and no numbers', () => {
  const questions = readQuestions(
    'The sun is a',
    'A. star',
    'B. planet',
    'ANSWER: A',
    'Mars is a',
    'A. star',
    'B. planet',
    'ANSWER: B',
  );

  expect(questions).toMatchObject([
    { stem: 'The sun is a', answerIndex: 0 },
    { stem: 'Mars is a', answerIndex: 1 },
  ]);
});

test('flags a question whose number a scan lost', () => {
  const questions = readQuestions(
    '1. Which is a gas?',
    '(a) Ne (b) Fe (c) Cu',
    'Which is a metal?',
    '(a) Na (b) Cl (c) S',
  );

  expect(questions[1]).toMatchObject({ stem: 'Which is a metal?', warnings: ['noNumber'] });
});

test('flags a skipped number', () => {
  expect(readQuestions('1. Define mass.', '3. Define weight.')[1].warnings).toEqual([
    'skippedNumber',
  ]);
});

test('splits questions whose line breaks were lost', () => {
  expect(listStems(splitLines('1. What is a noun? 2. What is a verb?'))).toEqual([
    'What is a noun?',
    'What is a verb?',
  ]);
});

test('accepts as many questions as the limit', () => {
  expect(splitLines('Q. Why?\n'.repeat(MAX_QUESTION_COUNT))).toHaveLength(MAX_QUESTION_COUNT);
});

test.each([
  ['tooManyQuestions', 'Q. Why?\n'.repeat(MAX_QUESTION_COUNT + 1)],
  ['textTooLong', 'x'.repeat(MAX_TEXT_LENGTH + 1)],
])('refuses input past a limit with %s', (code, text) => {
  expect(() => splitLines(text)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['What is mass?\nDefine work.', ['What is mass?', 'Define work.']],
  ['Define mass\nDefine work', ['Define mass', 'Define work']],
  ['- What is mass?\n- What is work?', ['What is mass?', 'What is work?']],
  [
    'A ball falls.\nFind its speed.\nDefine work.',
    ['A ball falls.\nFind its speed.', 'Define work.'],
  ],
  ['What is mass?\nAns: Matter.\nWhat is work?', ['What is mass?', 'What is work?']],
])('splits the unnumbered questions %j', (text, stems) => {
  expect(listStems(splitLines(text))).toEqual(stems);
});
