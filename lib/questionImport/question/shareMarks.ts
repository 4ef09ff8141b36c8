/** Works out the marks of parts, so that they add up to what the paper states. */
import { sumMarks } from '@/lib/paper/marks';
import type { Draft } from '@/lib/questionImport/draft/draft';
import { findMarksEach } from '@/lib/questionImport/labels/statedMarks';

const SHARE_UNITS = [1, 0.5, 0.25, 0.01];

function countAttemptedParts({ attemptCount, parts }: Draft): number {
  return attemptCount ?? Math.max(1, parts.length);
}

/** The marks that the text gives for `draft`, beside it or beside everything in it. */
export function findStatedTotal(draft: Draft): number | null {
  const { marks, alternatives, parts } = draft;
  if (marks?.total) return marks.total;
  if (marks?.each) return marks.each * countAttemptedParts(draft);
  if (alternatives.length > 0) return alternatives.map(findStatedTotal).find(Boolean) ?? null;
  const partMarks = parts.flatMap((part) => findStatedTotal(part) ?? []);
  if (parts.length === 0 || partMarks.length < parts.length) return null;
  return sumMarks(
    partMarks.sort((left, right) => right - left).slice(0, countAttemptedParts(draft)),
  );
}

/** Divides `total` into `count` shares, the larger first: 3 into 1½ and 1½, or 5 into 2, 2 and 1. */
function divideMarks(total: number, count: number): number[] {
  if (Number.isInteger((total * 2) / count)) return Array<number>(count).fill(total / count);
  const unit =
    SHARE_UNITS.find((size) => Number.isInteger(total / size) && total / size >= count) ??
    total / count;
  const unitCount = Math.round(total / unit);
  return Array.from({ length: count }, (_, index) =>
    sumMarks([unit * Math.ceil((unitCount - index) / count)]),
  );
}

/** Returns the marks of each part of `draft`, or `null` for a part that nothing gives marks to. */
export function sharePartMarks(draft: Draft, total: number | null): (number | null)[] {
  const ownMarks = draft.parts.map(findStatedTotal);
  const attemptedCount = countAttemptedParts(draft);
  const terms = draft.marks?.terms?.length === ownMarks.length ? draft.marks.terms : [];
  const marksEach = findMarksEach(draft.marks, attemptedCount);
  const statedMarks = ownMarks.map((marks, index) => marks ?? terms[index] ?? marksEach);

  const knownMarks = statedMarks.filter((marks) => marks !== null);
  const remainder = sumMarks([total ?? 0, -sumMarks(knownMarks)]);
  if (remainder <= 0 || knownMarks.length >= attemptedCount) return statedMarks;
  const shares = divideMarks(remainder, attemptedCount - knownMarks.length);
  const smallestShare = shares.at(-1) ?? null;
  return statedMarks.map((marks) => marks ?? shares.shift() ?? smallestShare);
}

/** True when some of `partMarks` are missing, or differ although the text does not say so. */
export function areSharesUneven({ parts, marks }: Draft, partMarks: (number | null)[]): boolean {
  if (partMarks.includes(null)) return partMarks.some(Boolean);
  const shares = parts.flatMap((part, index) => (findStatedTotal(part) ? [] : [partMarks[index]]));
  return new Set(shares).size > 1 && marks?.terms?.length !== parts.length;
}

export function clearMarks(draft: Draft): Draft {
  return {
    ...draft,
    marks: null,
    parts: draft.parts.map(clearMarks),
    alternatives: draft.alternatives.map(clearMarks),
  };
}
