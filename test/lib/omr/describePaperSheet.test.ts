import { createRange } from '@/lib/common/createRange';
import { describePaperSheet } from '@/lib/omr/describePaperSheet';
import type { Question } from '@/lib/paper/question';
import {
  createOptions,
  createPaper,
  createQuestion,
  createSection,
} from '@/test/support/factories';

function createMcq(optionCount = 4) {
  return createQuestion({
    type: 'mcq',
    options: createOptions(...createRange(optionCount).map(String)),
  });
}

function describeQuestions(items: Question[]) {
  return describePaperSheet(createPaper({ sections: [createSection({ items })] }));
}

test('keeps the numbers of the MCQs', () => {
  expect(
    describeQuestions([createQuestion(), createMcq(), createQuestion(), createMcq()]),
  ).toMatchObject({ questionCount: 2, questionLabels: ['2', '4'] });
});

test('takes the largest option count', () => {
  expect(describeQuestions([createMcq(3), createMcq(5)])).toMatchObject({ optionCount: 5 });
});

test('labels MCQ parts as the paper prints them', () => {
  const parts = [createMcq(), createQuestion({ parts: [createQuestion(), createMcq()] })];

  expect(describeQuestions([createQuestion({ parts })])).toMatchObject({
    questionLabels: ['1(a)', '1(b)(ii)'],
  });
});

test('gives a pair of alternatives one row', () => {
  expect(
    describeQuestions([createQuestion({ alternatives: [createMcq(), createMcq()] })]),
  ).toMatchObject({ questionCount: 1 });
});

test('tells restarted numbers apart by section', () => {
  const sections = [
    createSection({ items: [createMcq()] }),
    createSection({ items: [createMcq()], restartsNumbering: true }),
  ];

  expect(describePaperSheet(createPaper({ sections }))).toMatchObject({
    questionLabels: ['A1', 'B1'],
  });
});

test.each([
  ['noQuestions', [createQuestion()]],
  ['tooManyOptions', [createMcq(6)]],
  ['tooManyQuestions', createRange(201).map(() => createMcq())],
])('reports %s', (problem, questions) => {
  expect(describeQuestions(questions)).toBe(problem);
});
