import { readQuestions } from '@/test/support/questionImport';

test.each([
  '1. Define heat. [3]\nOR\nDefine light.',
  '1. ऊष्मा क्या है?\nअथवा\nप्रकाश क्या है? [3]',
  '1. (a) Define heat.\nOR\n(b) Define light. [3]',
  '1. Define heat. OR Define light. [3]',
  'Q1. Define heat. [3]\nOR\nQ1. Define light. [3]',
  '1. (a) Define heat. [1]\n(b) Define work. [2]\nOR\nDefine light. [3]',
])('counts the alternatives of %j once', (text) => {
  expect(readQuestions(text)).toMatchObject([{ alternativeCount: 2, partCount: 0, marks: 3 }]);
});

test('gives an OR after the last part to that part', () => {
  const [{ question }] = readQuestions(
    '1. A tank leaks.',
    '(a) Find its volume. [1]',
    '(b) Find the rate. [2]',
    'OR',
    'Find the time.',
  );

  expect(question.parts.map(({ alternatives }) => alternatives.length)).toEqual([0, 2]);
});

test('leaves the word OR inside a sentence', () => {
  expect(readQuestions('1. Draw the AND, OR and NOT gates.')[0].alternativeCount).toBe(0);
});

test('reads an OR in the middle of four parts as a choice between two pairs', () => {
  const [{ question }] = readQuestions('1. (a) Why?', '(b) How?', 'OR', '(c) When?', '(d) Who?');

  expect(question.alternatives.map(({ parts }) => parts.length)).toEqual([2, 2]);
});

test("gives an OR after a case study's unmarked parts to the last part", () => {
  const [{ question }] = readQuestions(
    '1. A tank leaks.',
    '(a) Why?',
    '(b) How?',
    '(c) When?',
    'OR',
    'Where?',
  );

  expect(question.parts.map(({ alternatives }) => alternatives.length)).toEqual([0, 0, 2]);
});
