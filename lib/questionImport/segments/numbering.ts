/** Tells a question's number from a number inside a question, or at the start of a wrapped line. */
import {
  BRACKETED_PATTERN,
  UNPUNCTUATED_PATTERN,
  WORD_PATTERN,
  type QuestionNumber,
} from '@/lib/questionImport/labels/questionNumber';
import { hasText } from '@/lib/questionImport/text/line';
import { startsInUpperCase } from '@/lib/questionImport/text/sentences';

import { followsCompleteRow, type Cursor, type OpenQuestion } from './cursor';
import {
  getRowContent,
  hasPrompt,
  hasPunctuatedNumber,
  isFirstLetteredItem,
  type Row,
} from './row';

const MAX_RUN_LENGTH = 30;
const MAX_OPTION_COUNT = 5;
const LIST_INTRODUCTION = /(?::-?|following\.?|statements?\.?|below\.?)$|कथन|\bmatch\b/i;

export interface NumberRun {
  lastValue: number;
  /** The first number after the run. */
  nextNumber: QuestionNumber | null;
}

/** Follows the consecutive numbers of one pattern that start at `firstRow`. */
export function followNumberRun({ number, nextNumbered }: Row): NumberRun {
  const firstValue = number?.value ?? 0;
  let lastValue = firstValue;
  let row = nextNumbered;
  while (
    row?.number?.value === lastValue + 1 &&
    row.number.pattern === number?.pattern &&
    lastValue - firstValue < MAX_RUN_LENGTH
  ) {
    lastValue++;
    row = row.nextNumbered;
  }
  return { lastValue, nextNumber: row?.number ?? null };
}

/** The number that the next question should have. After an unnumbered question, `NaN`. */
function getExpectedValue({ segment }: OpenQuestion): number {
  return (segment.number?.value ?? NaN) + 1;
}

function hasSamePattern({ number }: Row, { segment }: OpenQuestion): boolean {
  return number?.pattern === segment.number?.pattern;
}

function isIndented({ line }: Row, { segment }: OpenQuestion): boolean {
  return line.indent > (segment.lines[0]?.indent ?? 0) + 1;
}

/** For a 1: true when it opens a list inside the question, and false when numbering restarts. */
function startsInnerList({ row, previous, next }: Cursor, question: OpenQuestion): boolean {
  if (!hasSamePattern(row, question) || isIndented(row, question)) return true;
  const questionsResume = followNumberRun(row).nextNumber?.value === getExpectedValue(question);
  if (questionsResume || LIST_INTRODUCTION.test(previous?.line.text ?? '')) return true;
  const hasOwnOptions = row.hasInlineItems || isFirstLetteredItem(next);
  return !hasOwnOptions && !next?.startsWithAnswer && !hasPrompt(row);
}

function continuesInnerList({ row, previous }: Cursor, question: OpenQuestion): boolean {
  const { number, line } = row;
  const { innerNumber } = question;
  if (!number || innerNumber?.pattern !== number.pattern) return false;
  if (number.value !== innerNumber.value + 1) return false;
  const couldBeQuestion =
    hasSamePattern(row, question) && number.value === getExpectedValue(question);
  if (!couldBeQuestion || isIndented(row, question)) return true;
  if (innerNumber.isInterrupted || line.indent < (previous?.line.indent ?? 0)) return false;

  // The number fits both lists. It is an inner one if the question with that number comes later.
  const { lastValue, nextNumber } = followNumberRun(row);
  if (nextNumber) return nextNumber.value === number.value;
  return lastValue <= MAX_OPTION_COUNT && !line.followsGap && !hasPrompt(row);
}

/** A number without punctuation needs more evidence, as "2 Boys share…" may be a wrapped line. */
function startsWithoutPunctuation(cursor: Cursor): boolean {
  const { row, next, question } = cursor;
  const value = row.number?.value;
  const readsAsQuestion = hasPrompt(row) || next?.item?.value === 1;
  if (!question) return readsAsQuestion && (value === 1 || startsInUpperCase(getRowContent(row)));
  if (value !== getExpectedValue(question) || !followsCompleteRow(cursor)) return false;
  const fillsGap = row.nextNumbered?.number?.value === value + 1;
  return readsAsQuestion || hasSamePattern(row, question) || fillsGap;
}

function startsNextQuestion(cursor: Cursor, question: OpenQuestion): boolean {
  const { row } = cursor;
  const value = row.number?.value ?? 0;
  if (continuesInnerList(cursor, question)) return false;
  if (value === 1) return !startsInnerList(cursor, question);
  if (row.number?.pattern === BRACKETED_PATTERN && !hasSamePattern(row, question)) return false;

  const expectedValue = getExpectedValue(question);
  const nextValue = row.nextNumbered?.number?.value;
  // In mid-sentence, the number must fit the sequence better than the next number does.
  if (!followsCompleteRow(cursor))
    return nextValue !== expectedValue && (value === expectedValue || nextValue === value + 1);
  if (value === expectedValue) return true;
  const couldBeStep = question.hasAnswer && !hasSamePattern(row, question) && !hasPrompt(row);
  return hasText(getRowContent(row)) && !couldBeStep;
}

export function startsNumberedQuestion(cursor: Cursor): boolean {
  const { row, previous, question } = cursor;
  // An alternative may repeat its question's number.
  if (!row.number || (question && previous?.isSeparator)) return false;
  if (row.number.pattern === WORD_PATTERN) {
    const isLowerCaseWord = /^[a-z]{2}/.test(row.line.text);
    return !isLowerCaseWord || followsCompleteRow(cursor);
  }
  if (row.number.pattern === UNPUNCTUATED_PATTERN) return startsWithoutPunctuation(cursor);
  return !question || startsNextQuestion(cursor, question);
}

/** True when `row` has a number that could follow `question`, or that restarts the numbering. */
export function couldBeNextQuestion(row: Row | undefined, question: OpenQuestion | null): boolean {
  if (!row?.number || !hasPunctuatedNumber(row)) return false;
  if (!question?.segment.number?.value || row.number.pattern === WORD_PATTERN) return true;
  if (!hasSamePattern(row, question)) return false;
  const expectedValue = getExpectedValue(question);
  if (row.number.value !== 1) return row.number.value === expectedValue;
  return followNumberRun(row).nextNumber?.value !== expectedValue;
}
