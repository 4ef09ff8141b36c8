import { getSectionQuestions, type Paper, type Section } from './paper';
import type { Question } from './question';

export const MAX_QUESTION_MARKS = 100;

/** Marks are summed as integer multiples of 1/10,000, which keeps decimal sums exact. */
const UNITS_PER_MARK = 10_000;
const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export function sumMarks(marks: number[]): number {
  return (
    marks.reduce((units, value) => units + Math.round(value * UNITS_PER_MARK), 0) / UNITS_PER_MARK
  );
}

/** Sums the `attemptCount` questions with the most marks, or all of them when it is `null`. */
function sumAttemptableMarks(questions: Question[], attemptCount: number | null): number {
  const descendingMarks = questions.map(calculateQuestionMarks).sort((left, right) => right - left);
  return sumMarks(descendingMarks.slice(0, attemptCount ?? questions.length));
}

/** The most marks that a pupil can earn on `question`. */
export function calculateQuestionMarks(question: Question): number {
  if (question.alternatives.length > 0) return sumAttemptableMarks(question.alternatives, 1);
  if (question.parts.length > 0) return sumAttemptableMarks(question.parts, question.attemptCount);
  return question.marks;
}

export function calculateSectionMarks(section: Section): number {
  return sumAttemptableMarks(getSectionQuestions(section), section.attemptCount);
}

export function calculatePaperMarks(paper: Paper): number {
  return sumMarks(paper.sections.map(calculateSectionMarks));
}

/** Writes halves and quarters as fractions (1½) and other values as decimals. */
export function formatMarks(marks: number): string {
  const wholeMarks = Math.floor(marks);
  const fractionGlyph = FRACTION_GLYPHS[marks - wholeMarks];
  if (!fractionGlyph || marks < 0) return String(marks);
  return wholeMarks === 0 ? fractionGlyph : `${wholeMarks}${fractionGlyph}`;
}
