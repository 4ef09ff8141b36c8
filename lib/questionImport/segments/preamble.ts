/** Finds the end of a paper's heading and general instructions, whose numbers are not questions. */
import { parseQuestionNumber, WORD_PATTERN } from '@/lib/questionImport/labels/questionNumber';
import { extractMarks } from '@/lib/questionImport/labels/statedMarks';
import { isInstruction, measureInstructionsHeading } from '@/lib/questionImport/labels/wording';
import { hasBlank } from '@/lib/questionImport/text/line';

import { createCursor, type Cursor } from './cursor';
import { startsDirections } from './directionsStart';
import { followNumberRun, startsNumberedQuestion } from './numbering';
import { isFirstLetteredItem, isUnlabeled, type Row } from './row';
import { startsSection } from './sectionStart';
import { startsUnnumberedQuestion } from './unnumbered';

const SECTION_SUMMARY = /section|खंड/i;
const MARKS_SUMMARY = /section|खंड|total|maximum/i;
/** "Read the following instructions carefully:", between a heading and its list. */
const LIST_INTRODUCTION = /:$|instructions|निर्देश/i;

function hasQuestionFeatures({ row: { line, number }, next }: Cursor): boolean {
  return (
    number?.pattern === WORD_PATTERN ||
    line.text.includes('?') ||
    hasBlank(line) ||
    (isFirstLetteredItem(next) && !SECTION_SUMMARY.test(next?.line.text ?? '')) ||
    Boolean(next?.startsWithAnswer) ||
    (extractMarks(line) !== null && !MARKS_SUMMARY.test(line.text))
  );
}

/** `isInList` is true under an instructions heading, and after another numbered instruction. */
function isNumberedInstruction(cursor: Cursor, isInList: boolean): boolean {
  const { row } = cursor;
  if (hasQuestionFeatures(cursor)) return false;
  if (isInstruction(row.line.text)) return true;
  // The list holds instructions if the questions start a numbering of their own after it.
  const { lastValue, nextNumber } = followNumberRun(row);
  if (!isInList || !nextNumber) return false;
  return nextNumber.pattern === WORD_PATTERN || nextNumber.value !== lastValue + 1;
}

/** Returns the index of the first row that belongs to a section, a passage or a question. */
export function findBodyStart(rows: Row[]): number {
  // The section or passage that starts the body, unless more instructions follow it
  let candidateIndex: number | null = null;
  let nextInstructionValue: number | null = null;

  for (const [index, row] of rows.entries()) {
    const cursor = createCursor(rows, index, row, null);
    const { text } = row.line;
    const headingLength = measureInstructionsHeading(text);
    if (headingLength === text.length && candidateIndex === null) {
      nextInstructionValue = 1;
    } else if (headingLength > 0 && parseQuestionNumber(text.slice(headingLength))?.value === 1) {
      // The first instruction shares its line with the heading.
      nextInstructionValue = 2;
    } else if (startsNumberedQuestion(cursor)) {
      const value = row.number?.value ?? 0;
      const isInList = value === nextInstructionValue;
      if (candidateIndex !== null && (!isInList || value === 1)) return candidateIndex;
      if (!isNumberedInstruction(cursor, isInList)) return candidateIndex ?? index;
      nextInstructionValue = value + 1;
      candidateIndex = null;
    } else if (row.section) {
      // Of several section headings with no question between them, the earlier ones are a summary.
      candidateIndex = index;
    } else if (headingLength === 0 && (startsSection(cursor) || startsDirections(cursor))) {
      candidateIndex ??= index;
    } else if (startsUnnumberedQuestion(cursor)) {
      return candidateIndex ?? index;
    } else if (row.startsWithAnswer) {
      return candidateIndex ?? Math.max(0, rows.slice(0, index).findLastIndex(isUnlabeled));
    } else if (nextInstructionValue === 1 && !LIST_INTRODUCTION.test(text)) {
      // The instructions have no numbers, so a 1 is the first question.
      nextInstructionValue = null;
    }
  }
  return candidateIndex ?? rows.length;
}
