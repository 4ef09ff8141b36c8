import { readTableCells } from '@/lib/questionImport/read/readLines';
import { joinTexts, prependLabel, type Cell, type Line } from '@/lib/questionImport/text/line';
import type { TableNode } from '@/lib/richText/types';

const NUMBER_CELL = /^Q?\.? ?(\d+)\.?$/i;
const HEADER_CELL = /^(?:q|question|ans|answer|correct|option|no|प्रश्न|उत्तर|[\s.])*$/i;

/** The first cell may be the row's title. */
function isNumberRow([, ...cells]: Cell[] = []): boolean {
  return (
    cells.length > 1 &&
    cells.every((cell) => cell.length === 0 || NUMBER_CELL.test(joinTexts(cell)))
  );
}

/** Turns each row of numbers, with the row under it, into a row per number. */
function pairRows(rows: Cell[][]): Cell[][] {
  return rows.flatMap((cells, index) =>
    index % 2 === 0 ? cells.map((cell, column) => [cell, rows[index + 1]?.[column] ?? []]) : [],
  );
}

/** A row may hold several pairs of a number and its answer. */
function unfoldRow(cells: Cell[]): Line[] {
  const pending = [...cells];
  const lines: Line[] = [];
  for (let cell = pending.shift(); cell; cell = pending.shift()) {
    const number = NUMBER_CELL.exec(joinTexts(cell))?.[1];
    const answerCell = number && pending.shift();
    lines.push(...(answerCell ? prependLabel(`${number})`, answerCell) : cell));
  }
  return lines;
}

/** Writes a key's table as a line per entry. Answers may be beside their numbers or under them. */
export function unfoldKeyTable(table: TableNode): Line[] {
  const rows = readTableCells(table);
  return (isNumberRow(rows[0]) ? pairRows(rows) : rows)
    .filter((cells) => !cells.every((cell) => HEADER_CELL.test(joinTexts(cell))))
    .flatMap(unfoldRow);
}
