/** Finds where a section starts. */
import { isNextItem, type ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { isTaskHeading } from '@/lib/questionImport/labels/sectionLabel';
import { extractHeadingMarks, removeMarks } from '@/lib/questionImport/labels/statedMarks';
import { isCommand, measureInstructionsHeading } from '@/lib/questionImport/labels/wording';
import { isEmphasized } from '@/lib/questionImport/text/emphasis';
import { hasText, type Line } from '@/lib/questionImport/text/line';
import { endsSentence } from '@/lib/questionImport/text/sentences';
import type { NumberStyle } from '@/lib/richText/types';

import { expectsStem, type Cursor, type OpenQuestion } from './cursor';
import { couldBeNextQuestion } from './numbering';
import {
  getRowContent,
  isFirstLetteredItem,
  isUnlabeled,
  listUnlabeledRows,
  type Row,
} from './row';

const HEADING_STYLES: NumberStyle[] = ['upperAlpha', 'upperRoman', 'devanagariAlpha'];
const MAX_TITLE_LENGTH = 60;
/** How many lines may come between an unlabelled heading and its first question. */
const MAX_NOTE_COUNT = 2;
/** A blank, a question mark or text after a colon: "Fill in the blank: Ice is ____". */
const QUESTION_CONTENT = /[_?]|: ?\S/;
const CONTINUATION_START = /^[a-z(•]/;
const TRUE_FALSE_START = /^(?:true|सत्य)/i;

/** True for the first lettered heading, and for the letter after the open section's. */
function hasNextHeadingLetter(item: ItemLabel, question: OpenQuestion | null): boolean {
  if (!question) return item.value === 1;
  const { sectionItem, lastItem } = question;
  if (!sectionItem || (lastItem && isNextItem(lastItem, item))) return false;
  return isNextItem(sectionItem, item) && item.pattern === sectionItem.pattern;
}

/** A heading with a letter or a Roman numeral: "II. Fill in the blanks". */
function isLetteredHeading({ row, next, question }: Cursor): boolean {
  const { item, line } = row;
  if (!item || !HEADING_STYLES.includes(item.style)) return false;
  const { text } = removeMarks(getRowContent(row));
  const hasMarks = extractHeadingMarks(line) !== null;
  // "B. Write the answer" may also be an option.
  const hasContent =
    couldBeNextQuestion(next, question) ||
    (question !== null && (hasMarks || item.style === 'upperRoman' || isFirstLetteredItem(next)));
  if (hasNextHeadingLetter(item, question) && hasContent && (isCommand(text) || hasMarks))
    return true;
  if (item.style === 'upperRoman')
    return isTaskHeading(text) || (item.pattern === '%.' && line.followsGap && hasMarks);
  return item.style === 'upperAlpha' && isTaskHeading(text) && Boolean(next?.number);
}

function namesTask({ text }: Line): boolean {
  return isTaskHeading(text) && !CONTINUATION_START.test(text);
}

/** With no question above it, a title may as well be the paper's. */
function isTitleBeforeQuestions({ rows, index, row, next }: Cursor, questionRow: Row): boolean {
  const { factors, each } = extractHeadingMarks(row.line)?.marks ?? {};
  if (factors || each) return true;
  if (!row.line.isHeading || questionRow !== next) return false;
  return rows.slice(0, index).some(({ line }) => measureInstructionsHeading(line.text) > 0);
}

function isTitleBetweenQuestions(line: Line, question: OpenQuestion, restarts: boolean): boolean {
  if (line.isHeading) return true;
  const extraction = extractHeadingMarks(line);
  // In an answer, "5 × 2 = 10" is working.
  if (extraction)
    return Boolean(extraction.marks.factors) && hasText(extraction.line) && !question.hasAnswer;
  const isSetApart = line.followsGap || isEmphasized(line, 'bold');
  return restarts && isSetApart && line.text.length <= MAX_TITLE_LENGTH && !endsSentence(line);
}

function isUnlabeledHeading(cursor: Cursor): boolean {
  const { rows, index, row, next, question } = cursor;
  const { line } = row;
  const usesNumbers = row.nextNumbered ?? question?.segment.number;
  if (!usesNumbers)
    return namesTask(line) && !QUESTION_CONTENT.test(line.text) && !!next && isUnlabeled(next);

  const noteCount = listUnlabeledRows(rows, index + 1, MAX_NOTE_COUNT).length;
  const questionRow = rows[index + 1 + noteCount];
  if (!questionRow || !couldBeNextQuestion(questionRow, question)) return false;
  if (!question) return namesTask(line) || isTitleBeforeQuestions(cursor, questionRow);
  const restarts = questionRow.number?.value === 1;
  // Directly under a statement, "True or false" belongs to that statement.
  if (namesTask(line)) return restarts || line.followsGap || !TRUE_FALSE_START.test(line.text);
  return isTitleBetweenQuestions(line, question, restarts);
}

export function startsSection(cursor: Cursor): boolean {
  const { row } = cursor;
  if (row.section) return true;
  if (row.line.role || row.line.block || expectsStem(cursor)) return false;
  return isUnlabeled(row) ? isUnlabeledHeading(cursor) : isLetteredHeading(cursor);
}
