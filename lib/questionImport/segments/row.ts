import { findInlineAnswerLabels, parseAnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { parseItemLabel, type ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import {
  parseQuestionNumber,
  UNPUNCTUATED_PATTERN,
  type QuestionNumber,
} from '@/lib/questionImport/labels/questionNumber';
import { parseSectionLabel, type SectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { isPrompt, isSeparator } from '@/lib/questionImport/labels/wording';
import { ROW_LABEL } from '@/lib/questionImport/sheet/rowLines';
import { sliceLine, type Line } from '@/lib/questionImport/text/line';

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
  /** The next row that has a punctuated `number`. */
  nextNumbered?: Row;
}

const SECOND_INLINE_ITEM = /\s\(?[bBख]\) ?\S/;

function createRow(line: Line, previousLine?: Line): Row {
  // In a table's cell, only the label that `buildRowLines` wrote counts.
  const text = line.role && !line.text.startsWith(ROW_LABEL) ? '' : line.text;
  const startsWithAnswer = parseAnswerLabel(text, previousLine?.text) !== null;
  return {
    line,
    number: parseQuestionNumber(text),
    item: parseItemLabel(text),
    section: parseSectionLabel(text),
    isSeparator: isSeparator(text),
    startsWithAnswer,
    hasAnswer: startsWithAnswer || findInlineAnswerLabels(text).length > 0,
    hasInlineItems: SECOND_INLINE_ITEM.test(text),
  };
}

export function hasPunctuatedNumber({ number }: Row): boolean {
  return number !== null && number.pattern !== UNPUNCTUATED_PATTERN;
}

export function createRows(lines: Line[]): Row[] {
  const rows = lines.map((line, index) => createRow(line, lines[index - 1]));
  let nextNumbered: Row | undefined;
  for (const row of [...rows].reverse()) {
    row.nextNumbered = nextNumbered;
    if (hasPunctuatedNumber(row)) nextNumbered = row;
  }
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

/** True for "(a)" and "(i)", but not for "1.", which may start a question. */
export function isFirstLetteredItem(row: Row | undefined): boolean {
  return row?.item?.value === 1 && !row.number;
}

/** The row's line without its number or item label. */
export function getRowContent({ line, number, item }: Row): Line {
  return sliceLine(line, number?.end ?? item?.end ?? 0);
}

export function hasPrompt(row: Row): boolean {
  return isPrompt(getRowContent(row));
}

/** Returns the unlabelled rows from `index` on, up to `maxCount` of them. */
export function listUnlabeledRows(rows: Row[], index: number, maxCount: number): Row[] {
  const candidates = rows.slice(index, index + maxCount);
  const labeledIndex = candidates.findIndex((row) => !isUnlabeled(row));
  return labeledIndex < 0 ? candidates : candidates.slice(0, labeledIndex);
}
