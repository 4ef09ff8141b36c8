import { parseDecimal } from '@/lib/common/numbers';
import { areMarksValid } from '@/lib/paper/questionValidation';
import { parseAnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { parseItemLabel, parseItemSymbol } from '@/lib/questionImport/labels/itemLabel';
import { parsePunctuatedNumber } from '@/lib/questionImport/labels/questionNumber';
import {
  joinTexts,
  prependLabel,
  sliceLine,
  type Cell,
  type Line,
} from '@/lib/questionImport/text/line';
import { formatListNumber } from '@/lib/richText/listLabels';

import type { Column, ColumnRole } from './columns';

/** Starts each row's question, whatever number the row had. */
export const ROW_LABEL = 'Q)';

function setRole(lines: Line[], role: Line['role']): Line[] {
  return lines.map((line) => ({ ...line, role }));
}

function removeLabel(cell: Cell, labelLength = 0): Cell {
  return cell.map((line, index) => (index === 0 ? sliceLine(line, labelLength) : line));
}

export function parseMarksCell(cell: Cell): number | null {
  const text = joinTexts(cell).replace(/[[\]()]|marks?|m$|अंक/gi, '');
  const marks = parseDecimal(text) ?? Number(text.normalize('NFKC'));
  return areMarksValid(marks) ? marks : null;
}

function buildOptionLines(symbol: string, cell: Cell): Line[] {
  if (cell.length === 0) return [];
  const text = joinTexts(cell);
  const label = parseItemLabel(text);
  // In column A, "A. P. J. Abdul Kalam" starts with an initial.
  const repeatsLabel =
    label?.value === parseItemSymbol(symbol)?.value && /^ (?![A-Z]\.)/.test(text.slice(label?.end));
  return prependLabel(
    `(${symbol})`,
    setRole(removeLabel(cell, repeatsLabel ? label?.end : 0), 'stem'),
    { role: 'option' },
  );
}

/** Splits a cell that holds every option: labelled, one per line, or between separators. */
function buildOptionListLines(cell: Cell): Line[] {
  const [line] = cell;
  if (!line || parseItemLabel(line.text)) return cell;
  const separator = ['|', ';'].find((character) => line.text.includes(character)) ?? ',';
  const options =
    cell.length > 1
      ? cell
      : [...line.text.matchAll(new RegExp(`[^${separator}]+`, 'g'))].map(({ 0: text, index }) =>
          sliceLine(line, index, index + text.length),
        );
  return options.flatMap((option, index) =>
    buildOptionLines(formatListNumber(index + 1, 'upperAlpha'), [option]),
  );
}

function buildAnswerLines(label: string, cell: Cell): Line[] {
  if (cell.length === 0) return [];
  const text = joinTexts(cell);
  const labelLength = parseAnswerLabel(text)?.end ?? 0;
  const lines = removeLabel(cell, labelLength < text.length ? labelLength : 0);
  return prependLabel(label, setRole(lines, 'answer'), { role: undefined });
}

/**
 * Writes a table row as the lines of a typed question. A cell that is not understood goes to the
 * answer key under its column's title, because it may give the answer away.
 */
export function buildRowLines(cells: Cell[], columns: Column[]): Line[] {
  const fields = cells.map((cell, index) => ({
    role: 'other',
    title: '',
    ...columns[index],
    cell,
  }));
  const getCell = (role: ColumnRole): Cell =>
    fields.flatMap((field) => (field.role === role ? field.cell : []));

  const rowMarks = parseMarksCell(getCell('marks')) ?? undefined;
  const optionLines = fields
    .filter(({ role }) => role === 'option')
    .sort((left, right) => ((left.symbol ?? '') < (right.symbol ?? '') ? -1 : 1))
    .flatMap(({ symbol = '', cell }) => buildOptionLines(symbol, cell));
  const noteLines = fields
    .filter(({ role }) => role === 'other' || (role === 'marks' && !rowMarks))
    .flatMap(({ title, cell }) =>
      buildAnswerLines(title ? `Solution: ${title}:` : 'Solution:', cell),
    );
  const number = parsePunctuatedNumber(getCell('question')[0]?.text ?? '');
  const stem = removeLabel(getCell('question'), number?.end);

  return [
    ...prependLabel(ROW_LABEL, optionLines.length > 0 ? setRole(stem, 'stem') : stem, { rowMarks }),
    ...optionLines,
    ...buildOptionListLines(getCell('optionList')),
    ...buildAnswerLines('Answer:', getCell('answer')),
    ...buildAnswerLines('Solution:', getCell('solution')),
    ...noteLines,
  ];
}
