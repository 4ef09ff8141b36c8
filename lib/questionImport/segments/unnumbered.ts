/** Finds where a question without a number starts. */
import { extractMarks, isOnlyMarks, removeMarks } from '@/lib/questionImport/labels/statedMarks';
import {
  isClosingRemark,
  isInstruction,
  isPrompt,
  measureInstructionsHeading,
} from '@/lib/questionImport/labels/wording';
import {
  continuesSentence,
  startsInLowerCase,
  startsInUpperCase,
} from '@/lib/questionImport/text/sentences';

import { followsCompleteRow, type Cursor, type OpenQuestion } from './cursor';
import { hasPrompt, hasPunctuatedNumber, isUnlabeled, listUnlabeledRows, type Row } from './row';

const MAX_QUESTION_ROW_COUNT = 80;
const MAX_STEM_ROW_COUNT = 6;
const STEM_CAPTION = /^(?:reason|statement|hint|note|given|कारण|कथन)\b|^\(/i;
const NAME_FIELD = /^(?:name|नाम)\W*_/i;
const STATEMENT_END = /[.।\]]$/;
/** The "b" of "Ans: b". */
const CLOSING_LETTER = /[\s(:]\S\)?$/;
const ONLY_BLANKS_AND_OBJECTS = /^[\s_\uFFFC]*$/;

/**
 * Returns the first option or the answer that follows the stem which starts at the cursor. The stem
 * is one sentence, or any lines without a gap between them when `allowsSentences` is set.
 */
function findRowAfterStem({ rows, index, row }: Cursor, allowsSentences = false): Row | undefined {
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
  const isFirstOption = nextRow.item?.value === 1 && !(nextRow.number && hasPrompt(nextRow));
  return isFirstOption || nextRow.startsWithAnswer ? nextRow : undefined;
}

/** True for a prompt with marks, at a point where the numbers around it skip one. */
function fillsNumberGap({ rows, index, row }: Cursor): boolean {
  const hasMarks = listUnlabeledRows(rows, index, 2).some(
    ({ line }) => extractMarks(line)?.marks.terms,
  );
  if (!hasMarks || !isPrompt(removeMarks(row.line))) return false;
  const previous = rows
    .slice(Math.max(0, index - MAX_QUESTION_ROW_COUNT), index)
    .findLast(hasPunctuatedNumber);
  return row.nextNumbered?.number?.value === (previous?.number?.value ?? 0) + 2;
}

function startsFirstQuestion(cursor: Cursor): boolean {
  const { row, previous } = cursor;
  const { line, nextNumbered } = row;
  const { text } = line;
  const endsInstruction =
    previous?.item && startsInLowerCase(line) && continuesSentence(previous.line, line);
  if (endsInstruction) return false;
  if (isInstruction(text) || measureInstructionsHeading(text) > 0) return false;
  if (NAME_FIELD.test(text) || isClosingRemark(text)) return false;
  if (fillsNumberGap(cursor)) return true;
  const rowAfterStem = findRowAfterStem(cursor);
  if (!nextNumbered)
    return rowAfterStem !== undefined || isPrompt(line) || STATEMENT_END.test(text);
  return rowAfterStem !== undefined && (text.endsWith('?') || rowAfterStem.hasAnswer);
}

/** Among numbered questions, a second set of marks or options shows that a number is missing. */
function startsAfterNumberedQuestion(
  cursor: Cursor,
  question: OpenQuestion,
  previous: Row,
): boolean {
  if (!question.hasAnswer && extractMarks(previous.line) && fillsNumberGap(cursor)) return true;
  const firstOption = question.hasItems && findRowAfterStem(cursor)?.item;
  if (!firstOption) return false;
  if (previous.hasAnswer) return cursor.row.line.text.endsWith('?');
  return (
    previous.item?.style === firstOption.style &&
    (previous.item.value > 2 || previous.hasInlineItems)
  );
}

/** An answer may run over several paragraphs, so the next question must look like one. */
function startsAfterAnswer(cursor: Cursor, previous: Row): boolean {
  const { line } = cursor.row;
  const isAnswerOver =
    line.followsGap || (previous.hasAnswer && CLOSING_LETTER.test(previous.line.text));
  if (line.text.endsWith('?') || (isAnswerOver && isPrompt(line))) return true;
  return findRowAfterStem(cursor, isAnswerOver) !== undefined;
}

function startsAfterUnnumberedQuestion(
  cursor: Cursor,
  question: OpenQuestion,
  previous: Row,
): boolean {
  const { line } = cursor.row;
  if (!followsCompleteRow(cursor)) {
    // Prompts that are typed one to a line, without full stops
    const startsSentence = startsInUpperCase(line) || line.text.startsWith('•');
    const arePrompts = isPrompt(line) && isPrompt(previous.line);
    return startsSentence && arePrompts && !continuesSentence(previous.line, line);
  }
  if (question.hasItems)
    return line.followsGap || isPrompt(line) || findRowAfterStem(cursor, true) !== undefined;
  if (previous.line.text.endsWith(':') || STEM_CAPTION.test(line.text)) return false;
  const asksAboutStatement = isPrompt(line) && !isPrompt(previous.line);
  return line.followsGap || !asksAboutStatement;
}

export function startsUnnumberedQuestion(cursor: Cursor): boolean {
  const { row, previous, question } = cursor;
  const { line } = row;
  const isPartWithoutStem = !question && row.item?.value === 1 && !row.nextNumbered;
  if (isPartWithoutStem) return !isInstruction(line.text);
  if (!isUnlabeled(row) || line.role || ONLY_BLANKS_AND_OBJECTS.test(line.text)) return false;
  if (!question || !previous) return startsFirstQuestion(cursor);
  if (previous.isSeparator || isOnlyMarks(line)) return false;
  if (question.segment.number) return startsAfterNumberedQuestion(cursor, question, previous);
  if (question.hasAnswer) return startsAfterAnswer(cursor, previous);
  return startsAfterUnnumberedQuestion(cursor, question, previous);
}
