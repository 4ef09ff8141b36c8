/** Finds where a question without a number starts. */
import { followsCompleteRow } from './numbering';
import {
  getRowContent,
  hasPunctuatedNumber,
  isUnlabeled,
  listUnlabeledRows,
  type Cursor,
  type Row,
} from './segment';
import { extractMarks } from '../labels/statedMarks';
import {
  isClosingRemark,
  isInstruction,
  isPrompt,
  measureInstructionsHeading,
} from '../labels/wording';
import { continuesSentence } from '../text/writeLines';

const MAX_QUESTION_ROW_COUNT = 80;
const MAX_STEM_ROW_COUNT = 6;
const STEM_CAPTION = /^(?:reason|statement|hint|note|given|कारण|कथन)\b|^\(/i;

/** Returns the option or answer that follows the stem which starts at the cursor. */
function findRowAfterStem({ rows, index, row }: Cursor, allowsSentences: boolean): Row | undefined {
  if (row.hasInlineItems || row.hasAnswer) return row;
  const stemRows = listUnlabeledRows(rows, index, MAX_STEM_ROW_COUNT);
  const isOneStem = stemRows.every(({ line }, offset) => {
    const previous = stemRows[offset - 1];
    return (
      !previous || continuesSentence(previous.line, line) || (allowsSentences && !line.followsGap)
    );
  });
  const nextRow = rows[index + stemRows.length];
  if (!isOneStem || !nextRow) return undefined;
  const isFirstOption =
    nextRow.item?.value === 1 && !(nextRow.number && isPrompt(getRowContent(nextRow)));
  return isFirstOption || nextRow.startsWithAnswer ? nextRow : undefined;
}

/** True for a prompt with marks, at a point where the numbers around it skip one. */
function fillsNumberGap({ rows, index, row }: Cursor): boolean {
  const hasMarks = listUnlabeledRows(rows, index, 2).some(
    ({ line }) => extractMarks(line)?.marks.terms,
  );
  if (!hasMarks || !isPrompt(extractMarks(row.line)?.line ?? row.line)) return false;
  const previous = rows
    .slice(Math.max(0, index - MAX_QUESTION_ROW_COUNT), index)
    .findLast(hasPunctuatedNumber);
  return rows[row.nextNumberIndex]?.number?.value === (previous?.number?.value ?? 0) + 2;
}

function startsFirstQuestion(cursor: Cursor): boolean {
  const { line, nextNumberIndex } = cursor.row;
  if (isInstruction(line.text) || measureInstructionsHeading(line.text) > 0) return false;
  if (/^(?:name|नाम)\W*_/i.test(line.text) || isClosingRemark(line.text)) return false;
  if (fillsNumberGap(cursor)) return true;
  const rowAfterStem = findRowAfterStem(cursor, false);
  if (nextNumberIndex < 0)
    return rowAfterStem !== undefined || isPrompt(line) || /[.।\]]$/.test(line.text);
  return rowAfterStem !== undefined && (line.text.endsWith('?') || rowAfterStem.hasAnswer);
}

/** Among numbered questions, a second set of marks or options shows that a number is missing. */
function startsQuestionWithLostNumber(cursor: Cursor, previous: Row): boolean {
  const { question } = cursor;
  if (!question?.hasAnswer && extractMarks(previous.line) && fillsNumberGap(cursor)) return true;
  const firstOption = question?.hasItems && findRowAfterStem(cursor, false)?.item;
  if (!firstOption) return false;
  if (previous.hasAnswer) return cursor.row.line.text.endsWith('?');
  return (
    previous.item?.style === firstOption.style &&
    (previous.item.value > 2 || previous.hasInlineItems)
  );
}

export function startsUnnumberedQuestion(cursor: Cursor): boolean {
  const { rows, index, row, question } = cursor;
  const { line } = row;
  const previous = rows[index - 1];
  if (!question && row.item?.value === 1 && row.nextNumberIndex < 0)
    return !isInstruction(line.text);
  if (!isUnlabeled(row) || line.role || !/[^\s_\uFFFC]/.test(line.text)) return false;
  if (!question || !previous) return startsFirstQuestion(cursor);
  if (previous.isSeparator || extractMarks(line)?.line.text === '') return false;
  if (question.segment.number) return startsQuestionWithLostNumber(cursor, previous);

  if (question.hasAnswer) {
    const followsLetterAnswer = previous.hasAnswer && /[\s(:]\S\)?$/.test(previous.line.text);
    const isSeparate = line.followsGap || followsLetterAnswer;
    return (
      findRowAfterStem(cursor, isSeparate) !== undefined ||
      (isSeparate && isPrompt(line)) ||
      line.text.endsWith('?')
    );
  }
  if (!followsCompleteRow(cursor))
    return (
      isPrompt(line) &&
      isPrompt(previous.line) &&
      /^[A-Z•]/.test(line.text) &&
      !continuesSentence(previous.line, line)
    );
  if (question.hasItems)
    return line.followsGap || isPrompt(line) || findRowAfterStem(cursor, true) !== undefined;
  if (previous.line.text.endsWith(':') || STEM_CAPTION.test(line.text)) return false;
  return line.followsGap || isPrompt(previous.line) || !isPrompt(line);
}
