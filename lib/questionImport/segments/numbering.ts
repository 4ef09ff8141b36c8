/** Tells a question's number from a number inside a question, or at the start of a wrapped line. */
import { getRowContent, type Cursor, type OpenQuestion, type Row } from './segment';
import { UNPUNCTUATED_PATTERN, WORD_PATTERN, type QuestionNumber } from '../labels/questionNumber';
import { extractMarks } from '../labels/statedMarks';
import { isPrompt } from '../labels/wording';
import { endsSentence } from '../text/writeLines';

const MAX_RUN_LENGTH = 30;
const MAX_OPTION_COUNT = 5;
const LIST_INTRODUCTION = /(?::-?|following\.?|statements?\.?|below\.?)$|कथन|\bmatch\b/i;

export interface NumberRun {
  lastValue: number;
  /** The first numbered row after the run. */
  nextRow: Row | undefined;
}

/** Follows the consecutive numbers of one pattern that start at `firstRow`. */
export function followNumberRun(rows: Row[], firstRow: Row): NumberRun {
  const firstValue = firstRow.number?.value ?? 0;
  let lastValue = firstValue;
  let nextRow = rows[firstRow.nextNumberIndex];
  while (
    nextRow?.number?.value === lastValue + 1 &&
    nextRow.number.pattern === firstRow.number?.pattern &&
    lastValue - firstValue < MAX_RUN_LENGTH
  ) {
    lastValue++;
    nextRow = rows[nextRow.nextNumberIndex];
  }
  return { lastValue, nextRow };
}

/** False when the row above stops in mid-sentence. */
export function followsCompleteRow({ rows, index, row }: Cursor): boolean {
  const previous = rows[index - 1];
  if (!previous || row.line.followsGap || previous.line.block) return true;
  const isOption = (previous.item !== null && !previous.number) || previous.hasInlineItems;
  return (
    isOption ||
    previous.hasAnswer ||
    endsSentence(previous.line) ||
    extractMarks(previous.line) !== null
  );
}

function isIndented({ row }: Cursor, { segment }: OpenQuestion): boolean {
  return row.line.indent > (segment.lines[0]?.indent ?? 0) + 1;
}

function getExpectedValue({ segment }: OpenQuestion): number {
  return (segment.number?.value ?? NaN) + 1;
}

/** For a 1: true when it opens a list inside the question, and false when numbering restarts. */
function startsInnerList(cursor: Cursor, question: OpenQuestion): boolean {
  const { rows, index, row } = cursor;
  if (row.number?.pattern !== question.segment.number?.pattern || isIndented(cursor, question))
    return true;
  if (followNumberRun(rows, row).nextRow?.number?.value === getExpectedValue(question)) return true;
  if (LIST_INTRODUCTION.test(rows[index - 1]?.line.text ?? '')) return true;
  const nextRow = rows[index + 1];
  const hasOwnOptions = row.hasInlineItems || (nextRow?.item?.value === 1 && !nextRow.number);
  return !hasOwnOptions && !nextRow?.startsWithAnswer && !isPrompt(getRowContent(row));
}

function continuesInnerList(
  cursor: Cursor,
  question: OpenQuestion,
  { value, pattern }: QuestionNumber,
): boolean {
  const { rows, index, row } = cursor;
  const { innerNumber, segment } = question;
  if (innerNumber?.pattern !== pattern || value !== innerNumber.value + 1) return false;
  const couldBeQuestion =
    pattern === segment.number?.pattern && value === getExpectedValue(question);
  if (!couldBeQuestion || isIndented(cursor, question)) return true;
  if (innerNumber.isInterrupted || row.line.indent < (rows[index - 1]?.line.indent ?? 0))
    return false;

  // The number fits both lists. It is an inner one if the question with that number comes later.
  const { lastValue, nextRow } = followNumberRun(rows, row);
  if (nextRow) return nextRow.number?.value === value;
  return lastValue <= MAX_OPTION_COUNT && !row.line.followsGap && !isPrompt(getRowContent(row));
}

function startsWithoutPunctuation(cursor: Cursor, value: number | null): boolean {
  const { rows, index, row, question } = cursor;
  const hasPromptOrItems = isPrompt(getRowContent(row)) || rows[index + 1]?.item?.value === 1;
  if (!question) return hasPromptOrItems && (value === 1 || /^\d+\s+[A-Z]/.test(row.line.text));
  const isUsualPattern = question.segment.number?.pattern === UNPUNCTUATED_PATTERN;
  const fillsGap = rows[row.nextNumberIndex]?.number?.value === getExpectedValue(question) + 1;
  return (
    value === getExpectedValue(question) &&
    followsCompleteRow(cursor) &&
    (hasPromptOrItems || isUsualPattern || fillsGap)
  );
}

export function startsNumberedQuestion(cursor: Cursor): boolean {
  const { rows, index, row, question } = cursor;
  const { number } = row;
  if (!number || (question && rows[index - 1]?.isSeparator)) return false;
  if (number.pattern === WORD_PATTERN)
    return !/^[a-z]{2}/.test(row.line.text) || followsCompleteRow(cursor);
  if (number.pattern === UNPUNCTUATED_PATTERN)
    return startsWithoutPunctuation(cursor, number.value);
  if (!question) return true;

  if (continuesInnerList(cursor, question, number)) return false;
  if (number.value === 1) return !startsInnerList(cursor, question);
  const hasSamePattern = number.pattern === question.segment.number?.pattern;
  if (number.pattern === '(%)' && !hasSamePattern) return false;

  const expectedValue = getExpectedValue(question);
  const nextValue = rows[row.nextNumberIndex]?.number?.value;
  if (number.value === expectedValue)
    return nextValue !== expectedValue || followsCompleteRow(cursor);
  const content = getRowContent(row);
  if (!followsCompleteRow(cursor))
    return nextValue !== expectedValue && nextValue === (number.value ?? 0) + 1;
  return content.text !== '' && (hasSamePattern || !question.hasAnswer || isPrompt(content));
}

/** The last number of the inner list on `row`, which may hold several: "1) 4  2) 8". */
export function readInnerNumber({ line, number }: Row): OpenQuestion['innerNumber'] {
  if (!number?.value || !number.pattern.includes('%') || number.pattern === UNPUNCTUATED_PATTERN)
    return null;
  const { pattern } = number;
  const spacedText = line.text.replaceAll('\t', ' ');
  let { value } = number;
  while (spacedText.includes(` ${pattern.replace('%', String(value + 1))} `)) value++;
  return { value, pattern, isInterrupted: false };
}
