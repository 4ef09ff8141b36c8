import { summarizeEntries } from '@/lib/questionImport/review/summarizeEntries';
import { readQuestions, splitLines } from '@/test/support/questionImport';

test.each([
  ['[2]', 2],
  ['(2 marks)', 2],
  ['2M', 2],
  ['2m', 2],
  ['[1½]', 1.5],
  ['(2)', 2],
  ['[Marks: 4]', 4],
  ['(२ अंक)', 2],
  ['[2+3]', 5],
  ['- 3 Marks', 3],
  ['\n[0.5]', 0.5],
])('reads %j as marks', (label, marks) => {
  expect(readQuestions(`1. Define mass. ${label}`)).toMatchObject([
    { stem: 'Define mass.', marks },
  ]);
});

test.each(['- (2)', '(2m)', '2marks'])(
  'reads %j as marks after a stem with no full stop',
  (label) => {
    expect(readQuestions(`1. Define mass ${label}`)[0].marks).toBe(2);
  },
);

test.each([
  'Find f(2)',
  'Simplify 5x - (2)',
  'Round off the number. 7',
  'Solve for x in [0, 2]',
  'Name the winner. [2019]',
  'Ravi scored 20 marks',
  'The molarity is 2M',
  'The rope measures 2m',
  'Verify that 5 × 2 = 10',
])('finds no marks in %j', (stem) => {
  expect(readQuestions(`1. ${stem}`)).toMatchObject([{ stem, marks: null }]);
});

test('reads marks after the last option', () => {
  expect(readQuestions('1. Which is even? (a) 1 (b) 2 (c) 3 (d) 5 [2]')).toMatchObject([
    { options: ['1', '2', '3', '5'], marks: 2 },
  ]);
});

test.each([
  ['Define these. [6]', [2, 2, 2]],
  ['Define these. [5]', [2, 2, 1]],
  ['Define these. [1+2+3]', [1, 2, 3]],
  ['Define these. (2 × 3 = 6)', [2, 2, 2]],
  ['Define any two: [6]', [3, 3, 3]],
  ['Give the units of any two quantities: [6]', [3, 3, 3]],
  ['किन्हीं दो शब्दों का अर्थ लिखिए। [6]', [3, 3, 3]],
])('shares the marks of %j among its parts', (leadIn, partMarks) => {
  const [{ question }] = readQuestions(`1. ${leadIn}`, '(a) mass', '(b) work', '(c) power');

  expect(question.parts.map(({ marks }) => marks)).toEqual(partMarks);
});

test('takes marks after only the last part as the total', () => {
  expect(readQuestions('1. (a) Define mass.', '(b) Define work. [4]')[0].marks).toBe(4);
});

test('flags parts that do not add up to the stated total', () => {
  expect(readQuestions('1. Answer these. [5]', '(a) Why? [1]', '(b) How? [2]')[0].warnings).toEqual(
    ['marksMismatch'],
  );
});

test.each([
  ['Section A 3 × 2 = 6', 6],
  ['Section A (2x3=6)', 6],
  ['Section A (4 marks each)', 12],
  ['Section A\nAttempt any two questions. 2 × 5 = 10', 10],
  ['Answer any 2 of the following. Each question carries 3 marks.', 6],
  ['खंड क\nकिन्हीं दो प्रश्नों के उत्तर दीजिए। 2 × 4 = 8', 8],
  ['Instructions:\n1. Section A has 3 questions of 5 marks each.\nSection A', 15],
])('totals three questions under %j', (heading, totalMarks) => {
  expect(
    summarizeEntries(splitLines(heading, '1. Define mass.', '2. Define work.', '3. Define power.')),
  ).toMatchObject({ questionCount: 3, totalMarks });
});

test.each([
  'Section A\nQuestion numbers 1 to 2 carry 2 marks each. Questions 3 to 4 carry 5 marks each.',
  'Instructions: Questions 1 to 2 carry two marks each, and questions 3-4 carry five marks each.',
  'Instructions:\n1. Q.1 and Q.2 are of 2 marks each.\n2. Q.3 is of 5 marks.',
  'निर्देश: प्रश्न 1 से 2 तक प्रत्येक 2 अंक का है। प्रश्न 3 से 4 तक 5-5 अंक के हैं।',
])('gives questions the marks of their range under %j', (instructions) => {
  const questions = readQuestions(instructions, 'Q1. Why?', 'Q2. How?', 'Q3. When?');

  expect(questions.map(({ marks }) => marks)).toEqual([2, 2, 5]);
});

test('gives each section its marks from a sentence about several', () => {
  const questions = readQuestions(
    'Note: Section A has questions of 2 marks each and Section B has questions of 5 marks each.',
    'Section A\n1. Why?\nSection B\n2. How?',
  );

  expect(questions.map(({ marks }) => marks)).toEqual([2, 5]);
});

test.each([
  'There is an internal choice in two questions of 3 marks each.',
  'Each wrong answer loses 2 marks.',
  'Questions 1 to 2 have four parts of 3 marks each.',
])('takes no marks from the instruction %j', (instruction) => {
  expect(readQuestions(`Note: ${instruction}`, '1. Why?')[0].marks).toBeNull();
});

test('reports a total that differs from the maximum marks', () => {
  expect(
    summarizeEntries(splitLines('Max. marks: 10', '1. Define mass. [2]')).conflictingTotal,
  ).toBe(10);
});

test('reads the margin marks of a scanned page, also where a number is lost', () => {
  const questions = readQuestions(
    '1.',
    'What is a cheque ?',
    '1',
    'State two uses of a bank.',
    '2',
    '3. Define interest. 3',
  );

  expect(questions).toMatchObject([
    { stem: 'What is a cheque ?', marks: 1 },
    { stem: 'State two uses of a bank.', marks: 2 },
    { stem: 'Define interest.', marks: 3 },
  ]);
});
