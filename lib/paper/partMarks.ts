import { isQuestionGroup, type Question } from './question';

/** Splits `marks` into whole shares of at least 1, the larger last: 4 in three gives 1, 1, 2. */
function calculateShare(marks: number, partIndex: number, partCount: number): number {
  return Math.max(1, Math.floor((marks + partIndex) / partCount));
}

function hasEvenShares({ marks, parts, attemptCount }: Question): boolean {
  return (
    attemptCount === null &&
    parts.every(
      (part, index) =>
        !isQuestionGroup(part) && part.marks === calculateShare(marks, index, parts.length),
    )
  );
}

/**
 * Replaces the parts of `group`. If its current parts share evenly the marks that it had before it
 * was split, `parts` share them too, so that its total stays the same.
 */
export function replaceParts(group: Question, parts: Question[]): Question {
  if (!hasEvenShares(group)) return { ...group, parts };
  return {
    ...group,
    parts: parts.map((part, index) => ({
      ...part,
      marks: calculateShare(group.marks, index, parts.length),
    })),
  };
}
