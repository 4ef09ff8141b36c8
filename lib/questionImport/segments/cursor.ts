import type { ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { WORD_PATTERN } from '@/lib/questionImport/labels/questionNumber';
import { extractMarks, removeMarks } from '@/lib/questionImport/labels/statedMarks';
import { endsSentence } from '@/lib/questionImport/text/sentences';

import { hasPunctuatedNumber, type Row } from './row';
import type { Segment } from './segment';

/** The latest number of a list inside a question: statements, options or steps. */
interface InnerNumber {
  value: number;
  pattern: string;
  /** True once a lettered item or an answer has followed it. */
  isInterrupted: boolean;
}

/** What has been read of the question that is still open. */
export interface OpenQuestion {
  segment: Segment;
  /** The B of a section that is headed "B. Write the plurals". */
  sectionItem: ItemLabel | null;
  lastItem: ItemLabel | null;
  hasItems: boolean;
  hasAnswer: boolean;
  innerNumber: InnerNumber | null;
}

/** A position in the input, which is all that a rule for the start of a segment sees. */
export interface Cursor {
  rows: Row[];
  index: number;
  row: Row;
  previous: Row | undefined;
  next: Row | undefined;
  question: OpenQuestion | null;
}

export function createCursor(
  rows: Row[],
  index: number,
  row: Row,
  question: OpenQuestion | null,
): Cursor {
  return { rows, index, row, previous: rows[index - 1], next: rows[index + 1], question };
}

export function openQuestion(segment: Segment, sectionItem: ItemLabel | null): OpenQuestion {
  return {
    segment,
    sectionItem,
    lastItem: null,
    hasItems: false,
    hasAnswer: false,
    innerNumber: null,
  };
}

/** A row may hold several numbers of the list: "1) 4  2) 8". */
function readInnerNumber(row: Row): InnerNumber | null {
  const { line, number } = row;
  if (!number?.value || number.pattern === WORD_PATTERN || !hasPunctuatedNumber(row)) return null;
  const { pattern } = number;
  const spacedText = line.text.replaceAll('\t', ' ');
  let { value } = number;
  while (spacedText.includes(` ${pattern.replace('%', String(value + 1))} `)) value++;
  return { value, pattern, isInterrupted: false };
}

/** Updates `question` for `row`, before the row's line is added to it. */
export function recordRow(question: OpenQuestion, row: Row): void {
  const isFirstRow = question.segment.lines.length === 0;
  const innerNumber = isFirstRow ? null : readInnerNumber(row);
  if (innerNumber) question.innerNumber = innerNumber;
  else if (question.innerNumber && (row.item || row.hasAnswer))
    question.innerNumber.isInterrupted = true;
  question.lastItem = row.item ?? question.lastItem;
  question.hasItems ||= row.hasInlineItems || (!isFirstRow && row.item !== null);
  question.hasAnswer ||= row.hasAnswer;
}

/** False when the row above stops in mid-sentence. */
export function followsCompleteRow({ row, previous }: Cursor): boolean {
  if (!previous || row.line.followsGap || previous.line.block) return true;
  const isOption = (previous.item !== null && !previous.number) || previous.hasInlineItems;
  return (
    isOption ||
    previous.hasAnswer ||
    endsSentence(previous.line) ||
    extractMarks(previous.line) !== null
  );
}

/** True after an OR, or after a number on a line of its own. */
export function expectsStem({ previous, question }: Cursor): boolean {
  if (previous?.isSeparator) return true;
  if (question?.segment.lines.length !== 1) return false;
  const { lines, number } = question.segment;
  return lines.every((line) => removeMarks(line).text.length <= (number?.end ?? 0));
}
