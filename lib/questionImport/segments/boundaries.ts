/** Finds where a section or a directions block starts. */
import { followNumberRun, followsCompleteRow } from './numbering';
import {
  getRowContent,
  hasPunctuatedNumber,
  isUnlabeled,
  listUnlabeledRows,
  type Cursor,
  type Row,
} from './segment';
import { WORD_PATTERN } from '../labels/questionNumber';
import { isTaskHeading } from '../labels/sectionLabel';
import { extractHeadingMarks, extractMarks } from '../labels/statedMarks';
import {
  isClosingRemark,
  isInstruction,
  measureInstructionsHeading,
  opensDirections,
  opensPassage,
} from '../labels/wording';
import { hasMarkThroughout } from '../text/line';
import { endsSentence } from '../text/writeLines';

const MAX_TITLE_LENGTH = 60;
const MAX_SECTION_NOTE_COUNT = 2;
const MAX_PASSAGE_ROW_COUNT = 80;

function hasEmptyStem({ question }: Cursor): boolean {
  if (question?.segment.lines.length !== 1) return false;
  const { lines, number } = question.segment;
  return lines.every(
    (line) => (extractMarks(line)?.line ?? line).text.length <= (number?.end ?? 0),
  );
}

/** True when `row` has the number that the next question would have, in the same pattern. */
function isNextQuestion({ rows, question }: Cursor, row: Row | undefined): boolean {
  if (!row?.number || !hasPunctuatedNumber(row)) return false;
  const previous = question?.segment.number;
  if (!previous?.value || row.number.pattern === WORD_PATTERN) return true;
  if (row.number.pattern !== previous.pattern) return false;
  if (row.number.value !== 1) return row.number.value === previous.value + 1;
  return followNumberRun(rows, row).nextRow?.number?.value !== previous.value + 1;
}

/** A heading with a letter or a Roman numeral: "II. Fill in the blanks". */
function isLetteredHeading({ rows, index, row }: Cursor): boolean {
  const isTask = isTaskHeading(getRowContent(row).text);
  if (row.item?.style === 'upperRoman')
    return (
      isTask ||
      (row.item.pattern === '%.' && extractHeadingMarks(row.line) !== null && row.line.followsGap)
    );
  return row.item?.style === 'upperAlpha' && isTask && Boolean(rows[index + 1]?.number);
}

export function startsSection(cursor: Cursor): boolean {
  const { rows, index, row, question } = cursor;
  const { line } = row;
  if (row.section) return true;
  if (line.role || line.block || hasEmptyStem(cursor) || rows[index - 1]?.isSeparator) return false;
  if (!isUnlabeled(row)) return isLetteredHeading(cursor);

  const nextRow =
    rows[index + 1 + listUnlabeledRows(rows, index + 1, MAX_SECTION_NOTE_COUNT).length];
  const isTask = isTaskHeading(line.text) && !/^[a-z(•]/.test(line.text);
  if (row.nextNumberIndex < 0 && !question?.segment.number)
    return (
      isTask && !/[_?]|: ?\S/.test(line.text) && listUnlabeledRows(rows, index + 1, 1).length > 0
    );
  if (!isNextQuestion(cursor, nextRow)) return false;
  const restarts = nextRow?.number?.value === 1;
  // Directly under a statement, "True or false" belongs to that statement.
  if (isTask) return !question || restarts || line.followsGap || !/^(?:true|सत्य)/i.test(line.text);
  const marks = extractHeadingMarks(line);
  const isUnderInstructions = (): boolean =>
    rows.slice(0, index).some((above) => measureInstructionsHeading(above.line.text) > 0);
  if (!question && line.isHeading && nextRow === rows[index + 1] && isUnderInstructions())
    return true;
  if (!question) return Boolean(marks?.marks.factors ?? marks?.marks.each);
  if (line.isHeading || (marks?.marks.factors && marks.line.text && !question.hasAnswer))
    return true;
  const isTitle = line.text.length <= MAX_TITLE_LENGTH && !endsSentence(line) && !marks;
  return isTitle && restarts && (line.followsGap || hasMarkThroughout(line, 'bold'));
}

export function startsDirections(cursor: Cursor): boolean {
  const { rows, index, row, question } = cursor;
  const { text, followsGap, role } = row.line;
  if (role || !isUnlabeled(row) || hasEmptyStem(cursor) || rows[index - 1]?.isSeparator)
    return false;
  if (question && !followsCompleteRow(cursor)) return false;
  if (opensDirections(text)) return true;
  if (!question) return opensPassage(text) && !isInstruction(text);

  const isAfterOptions =
    question.hasItems && !question.hasAnswer && followsGap && /[a-z\u0900-\u097F]{3}/i.test(text);
  const isCandidate =
    opensPassage(text) || isClosingRemark(text) || (isAfterOptions && question.segment.number);
  if (!isCandidate || extractMarks(row.line)) return false;
  const nextRow = rows[index + listUnlabeledRows(rows, index, MAX_PASSAGE_ROW_COUNT).length];
  if (!nextRow || nextRow.section) return isClosingRemark(text) || isAfterOptions;
  return (
    isNextQuestion(cursor, nextRow) &&
    (followsGap || question.hasItems || /questions|प्रश्नों/.test(text))
  );
}
