/** Finds where a question without a number starts. */
import { followsCompleteRow } from './numbering';
import { getRowContent, isUnlabeled, listUnlabeledRows, type Cursor, type Row } from './segment';
import { extractMarks } from '../labels/statedMarks';
import {
  isClosingRemark,
  isInstruction,
  isPrompt,
  measureInstructionsHeading,
} from '../labels/wording';
import { continuesSentence } from '../text/writeLines';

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

/** True for a prompt that has marks, beside it or on the next line. */
function isMarkedPrompt({ rows, index, row }: Cursor): boolean {
  const hasMarks = listUnlabeledRows(rows, index, 2).some(
    ({ line }) => extractMarks(line)?.marks.terms,
  );
  return hasMarks && isPrompt(extractMarks(row.line)?.line ?? row.line);
}

function startsFirstQuestion(cursor: Cursor): boolean {
  const { line, nextNumberIndex } = cursor.row;
  if (isInstruction(line.text) || measureInstructionsHeading(line.text) > 0) return false;
  if (/^(?:name|नाम)\W*_/i.test(line.text) || isClosingRemark(line.text)) return false;
  if (isMarkedPrompt(cursor) && cursor.rows[nextNumberIndex]?.number?.value !== 1) return true;
  const rowAfterStem = findRowAfterStem(cursor, false);
  if (nextNumberIndex < 0)
    return rowAfterStem !== undefined || isPrompt(line) || /[.।\]]$/.test(line.text);
  return rowAfterStem !== undefined && (line.text.endsWith('?') || rowAfterStem.hasAnswer);
}

/** Among numbered questions, a second set of marks or options shows that a number is missing. */
function startsQuestionWithLostNumber(cursor: Cursor, previous: Row): boolean {
  const { rows, row, question } = cursor;
  const step =
    (rows[row.nextNumberIndex]?.number?.value ?? NaN) - (question?.segment.number?.value ?? NaN);
  if (step > 1 && !question?.hasAnswer && extractMarks(previous.line) && isMarkedPrompt(cursor))
    return true;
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
