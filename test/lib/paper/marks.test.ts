import {
  calculatePaperMarks,
  calculateQuestionMarks,
  calculateSectionMarks,
  formatMarks,
} from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { createPaper, createQuestion, createSection } from '@/test/support/factories';

function createQuestionsWorth(...marksList) {
  return marksList.map((marks) => createQuestion({ marks }));
}

test('sums decimal marks exactly', () => {
  expect(calculateSectionMarks(createSection({ items: createQuestionsWorth(0.1, 0.2) }))).toBe(0.3);
});

test('counts only the highest of unequal alternatives', () => {
  expect(calculateQuestionMarks(createQuestion({ alternatives: createQuestionsWorth(3, 5) }))).toBe(
    5,
  );
});

test('ignores the own marks of a question with parts', () => {
  expect(
    calculateQuestionMarks(createQuestion({ marks: 9, parts: createQuestionsWorth(1, 2) })),
  ).toBe(3);
});

test('counts the highest N of "any N" parts', () => {
  expect(
    calculateQuestionMarks(
      createQuestion({ attemptCount: 2, parts: createQuestionsWorth(1, 10, 2) }),
    ),
  ).toBe(12);
});

test('counts every question when "any N" exceeds the question count', () => {
  expect(
    calculateSectionMarks(createSection({ attemptCount: 5, items: createQuestionsWorth(2, 2) })),
  ).toBe(4);
});

test('totals an empty paper as 0', () => {
  expect(calculatePaperMarks(createPaper())).toBe(0);
});

test.each([
  [0, '0'],
  [0.5, '½'],
  [1.5, '1½'],
  [2.25, '2¼'],
  [0.3, '0.3'],
  [80, '80'],
])('formats %d marks as %s', (marks, expected) => {
  expect(formatMarks(marks)).toBe(expected);
});

test.each([
  [0, '0 marks'],
  [0.5, '½ mark'],
  [1, '1 mark'],
  [1.5, '1½ marks'],
])('labels %d as %s', (marks, expected) => {
  expect(formatMarksLabel(marks)).toBe(expected);
});
