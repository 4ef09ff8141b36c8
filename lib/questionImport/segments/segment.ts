import { findInlineAnswerLabels, parseAnswerLabel, type Answer } from '../labels/answerLabel';
import { parseItemLabel, type ItemLabel } from '../labels/itemLabel';
import {
  parseQuestionNumber,
  UNPUNCTUATED_PATTERN,
  type QuestionNumber,
} from '../labels/questionNumber';
import { parseSectionLabel, type SectionLabel } from '../labels/sectionLabel';
import { isSeparator } from '../labels/wording';
import { sliceLine, type Line } from '../text/line';
import type { EntryWarning } from '../warnings';

/** A line with every label that it could start with. Its neighbours decide which one applies. */
export interface Row {
  line: Line;
  number: QuestionNumber | null;
  item: ItemLabel | null;
  section: SectionLabel | null;
  isSeparator: boolean;
  startsWithAnswer: boolean;
  hasAnswer: boolean;
  hasInlineItems: boolean;
  /** The index of the next row that has a punctuated `number`, or -1. */
  nextNumberIndex: number;
}

/** The run of lines that makes one entry of the review. */
export interface Segment {
  kind: 'heading' | 'section' | 'directions' | 'question';
  lines: Line[];
  number: QuestionNumber | null;
  /** From a key that follows the questions. */
  keyAnswers: Answer[];
  warnings: EntryWarning[];
}

/** What has been read of the question that is still open. */
export interface OpenQuestion {
  segment: Segment;
  hasItems: boolean;
  hasAnswer: boolean;
  /** The latest number of a list inside the question: statements, options or steps. */
  innerNumber: { value: number; pattern: string; isInterrupted: boolean } | null;
}

/** A position in the input. */
export interface Cursor {
  rows: Row[];
  index: number;
  row: Row;
  question: OpenQuestion | null;
}

export function createSegment(
  kind: Segment['kind'],
  lines: Line[],
  number: QuestionNumber | null = null,
): Segment {
  return { kind, lines, number, keyAnswers: [], warnings: [] };
}

function createRow(line: Line, previousLine: Line | undefined): Row {
  // In a table's cell, only the label that `buildRowLines` wrote counts.
  const text = line.role && !line.text.startsWith('Q)') ? '' : line.text;
  const startsWithAnswer = parseAnswerLabel(text, previousLine?.text) !== null;
  return {
    line,
    number: parseQuestionNumber(text),
    item: parseItemLabel(text),
    section: parseSectionLabel(text),
    isSeparator: isSeparator(text),
    startsWithAnswer,
    hasAnswer: startsWithAnswer || findInlineAnswerLabels(text).length > 0,
    hasInlineItems: /\s\(?[bBख]\) ?\S/.test(text),
    nextNumberIndex: -1,
  };
}

export function hasPunctuatedNumber({ number }: Row): boolean {
  return number !== null && number.pattern !== UNPUNCTUATED_PATTERN;
}

export function createRows(lines: Line[]): Row[] {
  const rows = lines.map((line, index) => createRow(line, lines[index - 1]));
  rows.reduceRight((nextNumberIndex, row, index) => {
    row.nextNumberIndex = nextNumberIndex;
    return hasPunctuatedNumber(row) ? index : nextNumberIndex;
  }, -1);
  return rows;
}

export function isUnlabeled(row: Row): boolean {
  return (
    !hasPunctuatedNumber(row) &&
    !row.item &&
    !row.section &&
    !row.isSeparator &&
    !row.startsWithAnswer
  );
}

/** The row's line without its number or item label. */
export function getRowContent({ line, number, item }: Row): Line {
  return sliceLine(line, number?.end ?? item?.end ?? 0);
}

/** Returns the unlabelled rows from `index` on, up to `maxCount` of them. */
export function listUnlabeledRows(rows: Row[], index: number, maxCount: number): Row[] {
  const candidates = rows.slice(index, index + maxCount);
  const labeledIndex = candidates.findIndex((row) => !isUnlabeled(row));
  return labeledIndex < 0 ? candidates : candidates.slice(0, labeledIndex);
}
