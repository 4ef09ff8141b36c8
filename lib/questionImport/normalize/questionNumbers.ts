/** Rewrites the question numbers that show only by coming in sequence: "1.2", "Q.II", "3 Why?". */
import { parseItemSymbol } from '@/lib/questionImport/labels/itemLabel';
import { parsePunctuatedNumber } from '@/lib/questionImport/labels/questionNumber';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import type { Line } from '@/lib/questionImport/text/line';

import { applyReplacements, findLineMatches, type LineMatch } from './lineMatches';

const TWO_LEVEL_NUMBER = /^([1-9]\d?)\.(\d{1,2})\.?(?=\s+(?:[A-Z][a-z ]|[\u0900-\u097F]))/g;
const ROMAN_NUMBER = /^Q\.? ?([IVX]{1,4})\b/g;
const UNPUNCTUATED_NUMBER = /^(\d{1,3})(?=\s+(?:[A-Z][a-z ]|\(?[aAi]\) |[\u0900-\u097F]))/g;
const MIN_SEQUENCE_LENGTH = 3;
/** A shorter sequence may be chance, as in word problems that start "2 Boys" and "3 Girls". */
const CERTAIN_SEQUENCE_LENGTH = 6;

function areConsecutive(left: LineMatch | undefined, right: LineMatch | undefined): boolean {
  if (!left || !right) return false;
  return (
    left.captures[0] === right.captures[0] &&
    Number(left.captures[1]) + 1 === Number(right.captures[1])
  );
}

/** "1.2" becomes "(2)": a part under a question 1, and otherwise a question. */
function normalizeTwoLevelNumbers(lines: Line[]): Line[] {
  const numbers = findLineMatches(lines, TWO_LEVEL_NUMBER).filter(
    (match, index, matches) =>
      areConsecutive(matches[index - 1], match) || areConsecutive(match, matches[index + 1]),
  );
  // Without a "2.1", "2.5" and "2.6" are quantities.
  const parentNumbers = new Set(
    numbers.flatMap(({ captures: [parent, child] }) => (child === '1' ? parent : [])),
  );
  const labels = numbers.filter(({ captures: [parent] }) => parentNumbers.has(parent));
  const isDoubtful = labels.length < CERTAIN_SEQUENCE_LENGTH;
  return applyReplacements(
    lines,
    labels.map((match) => ({ ...match, text: `(${match.captures[1]})`, isDoubtful })),
  );
}

function normalizeRomanNumbers(lines: Line[]): Line[] {
  const numbers = findLineMatches(lines, ROMAN_NUMBER).flatMap((match) => {
    const value = parseItemSymbol(match.captures[0] ?? '')?.value;
    return value ? { ...match, value, text: `Q${value}` } : [];
  });
  // On its own, "Q. I have four legs" is a riddle.
  return numbers.some(({ value }) => value === 2) ? applyReplacements(lines, numbers) : lines;
}

/** Finds the longest run of numbers that go up by one, whatever other numbers come between. */
function findLongestSequence(matches: LineMatch[]): LineMatch[] {
  const sequencesByNextValue = new Map<number, LineMatch[]>();
  let longest: LineMatch[] = [];
  for (const match of matches) {
    const value = Number(match.captures[0]);
    const sequence = sequencesByNextValue.get(value) ?? [];
    sequencesByNextValue.delete(value);
    sequence.push(match);
    if (sequence.length > (sequencesByNextValue.get(value + 1)?.length ?? 0))
      sequencesByNextValue.set(value + 1, sequence);
    if (sequence.length > longest.length) longest = sequence;
  }
  return longest;
}

/** A paper that was set in a table has no full stops after its numbers. */
function punctuateNumbers(lines: Line[]): Line[] {
  const numbers = findLongestSequence(findLineMatches(lines, UNPUNCTUATED_NUMBER));
  if (numbers.length < MIN_SEQUENCE_LENGTH) return lines;
  const isDoubtful = numbers.length < CERTAIN_SEQUENCE_LENGTH;
  if (isDoubtful && numbers[0]?.captures[0] !== '1') return lines;
  const labelAbove = lines
    .slice(0, numbers[0]?.lineIndex)
    .findLast(({ text }) => parsePunctuatedNumber(text) ?? parseSectionLabel(text));
  const isInsideQuestion = parsePunctuatedNumber(labelAbove?.text ?? '') !== null;
  const laterNumbers = lines
    .slice(numbers[0]?.lineIndex)
    .filter(({ text }) => parsePunctuatedNumber(text));
  if (isInsideQuestion || laterNumbers.length >= numbers.length) return lines;
  return applyReplacements(
    lines,
    numbers.map((match) => ({ ...match, text: `${match.captures[0]}.`, isDoubtful })),
  );
}

export function normalizeQuestionNumbers(lines: Line[]): Line[] {
  return punctuateNumbers(normalizeRomanNumbers(normalizeTwoLevelNumbers(lines)));
}
