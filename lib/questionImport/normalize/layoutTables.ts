/** Turns tables that only lay out a paper into lines. A table of data stays in its question. */
import { sumMarks } from '@/lib/paper/marks';
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { isPrompt } from '@/lib/questionImport/labels/wording';
import { readTableCells } from '@/lib/questionImport/read/readLines';
import { findTableHeader, hasRole, hasWordTitle } from '@/lib/questionImport/sheet/columns';
import { buildRowLines, parseMarksCell } from '@/lib/questionImport/sheet/rowLines';
import {
  createLine,
  joinTexts,
  prependLabel,
  sliceLine,
  type Cell,
  type Line,
} from '@/lib/questionImport/text/line';

const NUMBER_CELL = /^(?:Q\.? ?|प्रश्न ?)?(\d{1,3})[.)]?$/i;
const OPTION_LABELS = /\(a\).*\(b\).*\(c\)/i;
/** Shorter text beside a number is data, such as a value to fill in. */
const MIN_QUESTION_LENGTH = 12;

function isFilled(cell: Cell): boolean {
  return cell.length > 0;
}

function isQuestionRow(cells: Cell[]): boolean {
  const [first, second] = cells.flat();
  if (!first) return false;
  const number = parseQuestionNumber(first.text);
  const stem = NUMBER_CELL.test(first.text) ? second : number && sliceLine(first, number.end);
  if (!stem || stem.text.length < MIN_QUESTION_LENGTH) return false;
  return isPrompt(stem) || OPTION_LABELS.test(joinTexts(cells.flat()));
}

/** Returns the sum of the last cell when each of its lines is marks. */
function readRowMarks(row: Cell[]): number | undefined {
  const marks = (row.at(-1) ?? []).map((line) => parseMarksCell([line]));
  const isMarksCell = marks.length > 0 && row.filter(isFilled).length > 1;
  return isMarksCell && marks.every((value) => value !== null) ? sumMarks(marks) : undefined;
}

function isSinglePart([firstLine, ...otherLines]: Line[]): boolean {
  return (
    parseItemLabel(firstLine?.text ?? '') !== null &&
    !otherLines.some(({ text }) => parseItemLabel(text))
  );
}

/** Reads a row of the form: number, text, marks. Any of the three may be missing. */
function unfoldQuestionRow(row: Cell[]): Line[] {
  const rowMarks = readRowMarks(row);
  const cells = row.filter(isFilled).slice(0, rowMarks ? -1 : undefined);
  const number = NUMBER_CELL.exec(joinTexts(cells[0] ?? []))?.[1];
  const lines = cells.slice(number ? 1 : 0).flat();
  if (number && !isSinglePart(lines)) return prependLabel(`Q${number}.`, lines, { rowMarks });
  // Where each part has a row, the marks are the part's.
  const partLines = rowMarks ? [...lines, createLine(`[${rowMarks}]`)] : lines;
  return number ? prependLabel(`Q${number}.`, partLines) : partLines;
}

/** Returns `null` unless a header names the question column and another that belongs to it. */
function unfoldTableWithHeader(rows: Cell[][]): Line[] | null {
  const { rowIndex, columns } = findTableHeader(rows.map((cells) => cells.map(joinTexts)));
  const bodyRows = rows.slice(rowIndex + 1);
  const hasAnswers = hasRole(columns, 'option', 'optionList', 'answer', 'solution');
  // Letters alone may head a truth table: P, Q, A, B.
  const namesQuestion = hasRole(columns, 'question') && columns.some(hasWordTitle);
  if (!namesQuestion || bodyRows.length === 0) return null;
  if (!hasAnswers && !hasRole(columns, 'number', 'marks')) return null;
  const bodyLines = bodyRows.flatMap((cells) =>
    hasAnswers && cells.length > 1 ? buildRowLines(cells, columns) : unfoldQuestionRow(cells),
  );
  return [...rows.slice(0, rowIndex).flat(2), ...bodyLines];
}

function isOptionGrid(rows: Cell[][]): boolean {
  const labels = rows
    .flat()
    .filter(isFilled)
    .map((cell) => parseItemLabel(joinTexts(cell)));
  return labels.every((label) => label !== null && label.style === labels[0]?.style);
}

export function unfoldLayoutTables(lines: Line[]): Line[] {
  return lines.flatMap((line, index) => {
    if (line.block?.type !== 'table') return line;
    const rows = readTableCells(line.block);
    const questionLines = unfoldTableWithHeader(rows);
    if (questionLines) return questionLines;
    if (rows.some(isQuestionRow)) return rows.flatMap(unfoldQuestionRow);
    const isLetterhead = index === 0 && (rows.length === 1 || !line.block.attrs.hasBorders);
    const isTextBox = rows.flat().length === 1;
    return isLetterhead || isTextBox || isOptionGrid(rows) ? rows.flat(2) : line;
  });
}
