/** The second stage: undoes layout that hides labels, such as a paper typed inside a table. */
import { sumMarks } from '@/lib/paper/marks';
import type { TableNode } from '@/lib/richText/types';

import { joinTexts, prependLabel, sliceLine, type Line, createLine } from './line';
import { bracketMarginMarks } from './marginMarks';
import { readLines } from './readLines';
import { parseAnswerLabel } from '../labels/answerLabel';
import { parseItemLabel } from '../labels/itemLabel';
import { parseQuestionNumber, UNPUNCTUATED_PATTERN } from '../labels/questionNumber';
import { isPrompt } from '../labels/wording';
import { findTableHeader, hasRole } from '../sheet/columns';
import { buildRowLines, parseMarksCell, type Cell } from '../sheet/rowLines';

const NUMBER_CELL = /^(?:Q\.? ?|प्रश्न ?)?\d{1,3}[.)]?$/i;
const BULLET = /^(?:[•◦▪●○] ?|[-*] (?=\D))/;
/** Shorter text beside a number is data, such as a value to fill in. */
const MIN_QUESTION_LENGTH = 12;

export function readTableCells(table: TableNode): Cell[][] {
  return table.content.map(({ content = [] }) => content.map((cell) => readLines(cell.content)));
}

function isQuestionRow(cells: Cell[]): boolean {
  const [first, second] = cells.flat();
  if (!first) return false;
  const number = parseQuestionNumber(first.text);
  const stem = NUMBER_CELL.test(first.text) ? second : number && sliceLine(first, number.end);
  if (!stem || stem.text.length < MIN_QUESTION_LENGTH) return false;
  return isPrompt(stem) || /\(a\).*\(b\).*\(c\)/i.test(joinTexts(cells.flat()));
}

/** Reads a row of the form: number, text, marks. Any of the three may be missing. */
function unfoldQuestionRow(row: Cell[]): Line[] {
  const cells = row.filter((cell) => cell.length > 0);
  const marks =
    cells.length > 1 ? (row.at(-1) ?? []).map((line) => parseMarksCell([line]) ?? NaN) : [];
  const rowMarks = sumMarks(marks) || undefined;
  const textCells = rowMarks ? cells.slice(0, -1) : cells;
  const firstText = joinTexts(textCells[0] ?? []);
  const number = NUMBER_CELL.test(firstText) ? `Q${firstText.replace(/\D/g, '')}.` : null;
  const lines = textCells.slice(number ? 1 : 0).flat();
  // Where each part has a row, the marks are the part's.
  const isPartRow =
    parseItemLabel(joinTexts(lines)) &&
    lines.filter(({ text }) => parseItemLabel(text)).length === 1;
  if (number && !isPartRow) return prependLabel(number, lines, { rowMarks });
  const markedLines = rowMarks ? [...lines, createLine(`[${rowMarks}]`)] : lines;
  return number ? prependLabel(number, markedLines) : markedLines;
}

function isOptionGrid(rows: Cell[][]): boolean {
  const labels = rows
    .flat()
    .filter((cell) => cell.length > 0)
    .map((cell) => parseItemLabel(joinTexts(cell)));
  return labels.every((label) => label !== null && label.style === labels[0]?.style);
}

function unfoldTable(line: Line, index: number): Line[] {
  if (line.block?.type !== 'table') return [line];
  const rows = readTableCells(line.block);
  const { rowIndex, columns } = findTableHeader(rows.map((cells) => cells.map(joinTexts)));
  if (
    hasRole(columns, 'question') &&
    columns.some(({ title }) => title.length > 2) &&
    rows.length > rowIndex + 1
  ) {
    const hasAnswers = hasRole(columns, 'option', 'optionList', 'answer', 'solution');
    const bodyLines = rows
      .slice(rowIndex + 1)
      .flatMap((cells) =>
        hasAnswers && cells.length > 1 ? buildRowLines(cells, columns) : unfoldQuestionRow(cells),
      );
    if (hasAnswers || hasRole(columns, 'number', 'marks'))
      return [...rows.slice(0, rowIndex).flat(2), ...bodyLines];
  }
  if (rows.some(isQuestionRow)) return rows.flatMap(unfoldQuestionRow);
  const isLetterhead = index === 0 && (rows.length === 1 || !line.block.attrs.hasBorders);
  const isTextBox = rows.flat().length === 1;
  return isLetterhead || isTextBox || isOptionGrid(rows) ? rows.flat(2) : [line];
}

/** A bullet before a label is dropped, and any other is written as "•". */
function normalizeBullet(line: Line): Line[] {
  const bullet = BULLET.exec(line.text)?.[0];
  if (!bullet) return [line];
  const content = sliceLine(line, bullet.length);
  const { text } = content;
  const hasLabel =
    parseItemLabel(text) ??
    parseAnswerLabel(text) ??
    (/^\D/.test(text) && parseQuestionNumber(text));
  if (hasLabel) return [content];
  return text.includes('=') && bullet === '- ' ? [line] : prependLabel('•', [content]);
}

/** Splits "1. Why? 2. How?", as text arrives when its line breaks were lost. */
function splitRunOnQuestions(line: Line, nextLine: Line | undefined): Line[] {
  const number = parseQuestionNumber(line.text);
  if (
    !number?.value ||
    line.role ||
    number.pattern === UNPUNCTUATED_PATTERN ||
    number.pattern === '(%)'
  )
    return [line];
  if (parseQuestionNumber(nextLine?.text ?? '')?.value === number.value + 1) return [line];
  const label = line.text.slice(0, number.end);
  const starts = [0];
  for (let value = number.value + 1; ; value++) {
    const nextLabel = ` ${label.replace(/\d+/, String(value))} `;
    const previousStart = starts.at(-1);
    const start = line.text.indexOf(nextLabel, previousStart);
    if (start < 0 || !/[.?।\]]\s*$|\(?[dDघ]\) +\S|Ans/.test(line.text.slice(previousStart, start)))
      break;
    starts.push(start);
  }
  return starts.map((start, index) => sliceLine(line, start, starts[index + 1]));
}

export function unfoldLayout(lines: Line[]): Line[] {
  const unfoldedLines = lines
    .flatMap(unfoldTable)
    .flatMap(normalizeBullet)
    .flatMap((line, index, allLines) => splitRunOnQuestions(line, allLines[index + 1]));
  return bracketMarginMarks(unfoldedLines);
}
