/** Finds the end of a paper's heading and general instructions, whose numbers are not questions. */
import { startsDirections, startsSection } from './boundaries';
import { followNumberRun, startsNumberedQuestion } from './numbering';
import { isUnlabeled, type Cursor, type Row } from './segment';
import { startsUnnumberedQuestion } from './unnumbered';
import { parseQuestionNumber, WORD_PATTERN } from '../labels/questionNumber';
import { extractMarks } from '../labels/statedMarks';
import { isInstruction, measureInstructionsHeading } from '../labels/wording';
import { hasBlank } from '../text/line';

function hasQuestionFeatures({ rows, index, row }: Cursor): boolean {
  const { line } = row;
  const nextRow = rows[index + 1];
  const hasItems =
    nextRow?.item?.value === 1 && !nextRow.number && !/section|खंड/i.test(nextRow.line.text);
  return (
    row.number?.pattern === WORD_PATTERN ||
    line.text.includes('?') ||
    hasBlank(line) ||
    hasItems ||
    Boolean(nextRow?.startsWithAnswer) ||
    (extractMarks(line) !== null && !/section|खंड|total|maximum/i.test(line.text))
  );
}

/** `isInList` is true under an instructions heading, and after another numbered instruction. */
function isNumberedInstruction(cursor: Cursor, isInList: boolean): boolean {
  const { rows, row } = cursor;
  if (hasQuestionFeatures(cursor)) return false;
  if (isInstruction(row.line.text)) return true;
  if (!isInList) return false;
  const { lastValue, nextRow } = followNumberRun(rows, row);
  return (
    nextRow !== undefined &&
    (nextRow.number?.pattern === WORD_PATTERN || nextRow.number?.value !== lastValue + 1)
  );
}

/** Returns the index of the first row that belongs to a section, a passage or a question. */
export function findBodyStart(rows: Row[]): number {
  let bodyStart: number | null = null;
  let nextInstructionValue: number | null = null;

  for (const [index, row] of rows.entries()) {
    const cursor = { rows, index, row, question: null };
    const { text } = row.line;
    const headingLength = measureInstructionsHeading(text);
    if (headingLength === text.length && bodyStart === null) {
      nextInstructionValue = 1;
    } else if (headingLength > 0 && parseQuestionNumber(text.slice(headingLength))?.value === 1) {
      // The first instruction shares its line with the heading.
      nextInstructionValue = 2;
    } else if (startsNumberedQuestion(cursor)) {
      const value = row.number?.value ?? 0;
      const isInList = value === nextInstructionValue && (bodyStart === null || value > 1);
      if ((bodyStart !== null && !isInList) || !isNumberedInstruction(cursor, isInList))
        return bodyStart ?? index;
      nextInstructionValue = value + 1;
      bodyStart = null;
    } else if (row.section) {
      // Of several section headings with no question between them, the earlier ones are a summary.
      bodyStart = index;
    } else if (headingLength === 0 && (startsSection(cursor) || startsDirections(cursor))) {
      bodyStart ??= index;
    } else if (startsUnnumberedQuestion(cursor)) {
      return bodyStart ?? index;
    } else if (row.startsWithAnswer) {
      return bodyStart ?? Math.max(0, rows.slice(0, index).findLastIndex(isUnlabeled));
    } else if (
      nextInstructionValue === 1 &&
      !text.endsWith(':') &&
      !/instructions|निर्देश/i.test(text)
    ) {
      // The instructions have no numbers, so a 1 is the first question.
      nextInstructionValue = null;
    }
  }
  return bodyStart ?? rows.length;
}
