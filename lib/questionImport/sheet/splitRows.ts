/** Turns a spreadsheet with a question per row into the same entries as `splitQuestions`. */
import { parseTags } from '@/lib/bank/bankEntry';
import type { GenerateId } from '@/lib/common/ids';
import type { QuestionType } from '@/lib/paper/question';
import {
  buildDirectionsEntry,
  type QuestionDefaults,
  type QuestionSource,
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
const SECTION_SYMBOL = /^\S{1,3}$/;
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

function createRowSource(
  row: string[],
  columns: Column[],
  defaults: QuestionDefaults,
): QuestionSource {
  const lines = buildRowLines(row.map(readCell), columns);
  const typeName = getCellText(row, columns, 'type');
  const type = TYPE_NAMES.find(([, pattern]) => pattern.test(typeName))?.[0] ?? defaults.type;
  return createQuestionSource(lines, {
    number: parseQuestionNumber(lines[0]?.text ?? ''),
    warnings: getCellText(row, columns, 'marks') && !lines[0]?.rowMarks ? ['unreadableMarks'] : [],
    defaults: { ...defaults, type },
    labels: { syllabusNodeId: null, tags: parseTags(getCellText(row, columns, 'tag')) },
  });
}

/** A row with no part of a question, such as a footnote, becomes directions. */
function buildRowEntries(
  row: string[],
  columns: Column[],
  defaults: QuestionDefaults,
  generateId: GenerateId,
): SplitEntry[] {
  if (QUESTION_ROLES.some((role) => getCellText(row, columns, role)))
    return [buildQuestionEntry(createRowSource(row, columns, defaults), generateId)];
  const textCells = row.filter(
    (cell, index) => columns[index]?.role !== 'number' || /\D/.test(cell),
  );
  const lines = readCell(joinCells(textCells));
  return lines.length > 0 ? [buildDirectionsEntry(lines, generateId)] : [];
}

function isSectionRow(row: string[]): boolean {
  return (
    row.filter((cell) => cell.trim()).length === 1 && parseSectionLabel(joinCells(row)) !== null
  );
}

/** A section has a row of its own or a column, in which "A" stands for "Section A". */
function readSectionTitle(row: string[], columns: Column[]): string {
  if (isSectionRow(row)) return joinCells(row);
  const title = getCellText(row, columns, 'section');
  const columnTitle = columns.find(({ role }) => role === 'section')?.title;
  return SECTION_SYMBOL.test(title) ? `${columnTitle} ${title}` : title;
}

function buildBodyEntries(
  rows: string[][],
  columns: Column[],
  generateId: GenerateId,
): SplitEntry[] {
  const sections = [{ title: '', rows: [] as string[][] }];
  for (const row of rows) {
    const title = readSectionTitle(row, columns);
    if (title && title !== sections.at(-1)?.title) sections.push({ title, rows: [] });
    if (!isSectionRow(row)) sections.at(-1)?.rows.push(row);
  }
  return sections.flatMap(({ title, rows: sectionRows }) => {
    const lines = readCell(title);
    const context = {
      questionCount: sectionRows.length,
      restartsNumbering: false,
      instructions: '',
      choice: parseChoice(joinTexts(lines)),
    };
    const section = buildSectionEntry(lines, context, generateId);
    const entries = sectionRows.flatMap((row) =>
      buildRowEntries(row, columns, section.defaults, generateId),
    );
    return title ? [section, ...entries] : entries;
  });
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

  const titleRows = rows.slice(0, Math.max(0, rowIndex));
  const titleText = titleRows.map((row) => joinCells(row, '\t')).join('\n');
  return [
    ...buildHeadingEntries(readCell(titleText), generateId),
    ...buildBodyEntries(clarifyAnswers(bodyRows, columns), columns, generateId),
  ];
}
