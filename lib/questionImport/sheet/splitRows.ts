/** Turns a spreadsheet with a question per row into the same entries as `splitQuestions`. */
import { parseTags } from '@/lib/bank/bankEntry';
import type { GenerateId } from '@/lib/common/ids';
import type { QuestionType } from '@/lib/paper/question';
import {
  buildDirectionsEntry,
  type QuestionEntry,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import { buildHeadingEntries } from '@/lib/questionImport/entries/headingEntry';
import {
  buildQuestionEntry,
  createQuestionSource,
} from '@/lib/questionImport/entries/questionEntry';
import { buildSectionEntry } from '@/lib/questionImport/entries/sectionEntry';
import { parseChoice } from '@/lib/questionImport/instructions/questionChoice';
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { assertQuestionCount, assertTextSize } from '@/lib/questionImport/limits';
import { readLines } from '@/lib/questionImport/read/readLines';
import { joinTexts, type Line } from '@/lib/questionImport/text/line';
import { convertPlainText } from '@/lib/richText/builders';

import { clarifyAnswers } from './answerColumn';
import type { Column, ColumnRole, TableHeader } from './columns';
import { buildRowLines } from './rowLines';

/** MCQ and match are absent, because a row's content decides those. */
const TYPE_NAMES: [QuestionType, RegExp][] = [
  ['trueFalse', /^(?:true|t\W?f)|सत्य/i],
  ['long', /^(?:long|essay|la$)|दीर्घ/i],
  ['short', /^(?:(?:very )?short|v?sa$)|लघु/i],
  ['fillBlank', /^(?:fill|fib$)|रिक्त/i],
];
const QUESTION_ROLES: ColumnRole[] = ['question', 'option', 'optionList', 'answer', 'solution'];
const TOTAL_ROW = /^(?:grand )?total(?: marks)?:?[\s\d.,]*$/i;

function readCell(text: string): Line[] {
  return text.trim() === '' ? [] : readLines(convertPlainText(text.trim()).content);
}

function joinCells(row: string[], separator = ' '): string {
  return row
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(separator);
}

function getCellText(row: string[], columns: Column[], role: ColumnRole): string {
  return joinCells(
    row.filter((_, index) => columns[index]?.role === role),
    ', ',
  );
}

function buildRowQuestion(row: string[], columns: Column[], generateId: GenerateId): QuestionEntry {
  const lines = buildRowLines(row.map(readCell), columns);
  const typeName = getCellText(row, columns, 'type');
  const type = TYPE_NAMES.find(([, pattern]) => pattern.test(typeName))?.[0] ?? null;
  const source = createQuestionSource(lines, {
    number: parseQuestionNumber(lines[0]?.text ?? ''),
    warnings: getCellText(row, columns, 'marks') && !lines[0]?.rowMarks ? ['unreadableMarks'] : [],
    defaults: { type, marks: null },
    labels: { syllabusNodeId: null, tags: parseTags(getCellText(row, columns, 'tag')) },
  });
  return buildQuestionEntry(source, generateId);
}

/** A row with no part of a question, such as a footnote, becomes directions. */
function buildRowEntries(row: string[], columns: Column[], generateId: GenerateId): SplitEntry[] {
  if (QUESTION_ROLES.some((role) => getCellText(row, columns, role)))
    return [buildRowQuestion(row, columns, generateId)];
  const lines = readCell(
    joinCells(row.filter((cell, index) => columns[index]?.role !== 'number' || /\D/.test(cell))),
  );
  return lines.length > 0 ? [buildDirectionsEntry(lines, generateId)] : [];
}

export function splitRows(
  rows: string[][],
  { rowIndex, columns }: TableHeader,
  generateId: GenerateId,
): SplitEntry[] {
  const headerText = joinCells(rows[rowIndex] ?? []);
  const bodyRows = rows.slice(rowIndex + 1).filter((row) => {
    const text = joinCells(row);
    return text !== '' && text !== headerText && !TOTAL_ROW.test(text);
  });
  assertQuestionCount(bodyRows.length);
  assertTextSize(rows.map((row) => joinCells(row)).join('\n'));

  const titleText = rows
    .slice(0, Math.max(0, rowIndex))
    .map((row) => joinCells(row, '\t'))
    .join('\n');
  const entries = buildHeadingEntries(readCell(titleText), generateId);
  let sectionTitle = '';
  for (const row of clarifyAnswers(bodyRows, columns)) {
    const isSectionRow =
      row.filter((cell) => cell.trim()).length === 1 && parseSectionLabel(joinCells(row));
    const title = isSectionRow ? joinCells(row) : getCellText(row, columns, 'section');
    if (title && title !== sectionTitle) {
      const columnTitle = columns.find(({ role }) => role === 'section')?.title ?? '';
      const lines = readCell(/^\S{1,3}$/.test(title) ? `${columnTitle} ${title}` : title);
      const context = {
        questionCount: 0,
        restartsNumbering: false,
        instructions: '',
        choice: parseChoice(joinTexts(lines)),
      };
      entries.push(buildSectionEntry(lines, context, generateId));
      sectionTitle = title;
    }
    if (!isSectionRow) entries.push(...buildRowEntries(row, columns, generateId));
  }
  return entries;
}
