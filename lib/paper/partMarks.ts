import { sumMarks } from './marks';
import { isQuestionGroup, type Question } from './question';

/** The ids of the parts whose marks the teacher typed or saved, which no other edit may change. */
export type FixedMarksIds = ReadonlySet<string>;

/**
 * Splits `marks` into shares of at least 1, the larger last: 4 in three gives 1, 1, 2. The last
 * share also takes any fraction.
 */
function calculateShare(marks: number, partIndex: number, partCount: number): number {
  const wholeMarks = Math.floor(marks);
  const share = Math.max(1, Math.floor((wholeMarks + partIndex) / partCount));
  return partIndex === partCount - 1 ? sumMarks([share, marks, -wholeMarks]) : share;
}

function hasAutomaticShares(
  { marks, parts, attemptCount }: Question,
  fixedMarksIds: FixedMarksIds,
): boolean {
  return (
    attemptCount === null &&
    parts.every(
      (part, index) =>
        !fixedMarksIds.has(part.id) &&
        !isQuestionGroup(part) &&
        part.marks === calculateShare(marks, index, parts.length),
    )
  );
}

/**
 * Replaces the parts of `group`. While its current parts have only their automatic shares of the
 * marks that it had before it was split, `parts` share those marks too.
 */
export function replaceParts(
  group: Question,
  parts: Question[],
  fixedMarksIds: FixedMarksIds = new Set(),
): Question {
  if (!hasAutomaticShares(group, fixedMarksIds)) return { ...group, parts };
  return {
    ...group,
    parts: parts.map((part, index) => ({
      ...part,
      marks: calculateShare(group.marks, index, parts.length),
    })),
  };
}
