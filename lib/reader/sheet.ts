import type { CellObject, WorkSheet } from 'xlsx';

import { yieldToEventLoop } from '@/lib/common/scheduling';

import { ReaderError } from './readerError';

const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 1000;

/** The rows and columns that a workbook hides, by hand or with a filter. */
export type HiddenIndexes = Record<'rows' | 'columns', ReadonlySet<number>>;
export const NO_HIDDEN_INDEXES: HiddenIndexes = { rows: new Set(), columns: new Set() };

/** The rows that have been parsed so far, as displayed text. `rows[0][0]` is A1. */
export interface SheetRows {
  rows: string[][];
  hidden: HiddenIndexes;
  /** Parses the next chunk. `null` after the last one. */
  readMore: (() => Promise<SheetRows>) | null;
}

/** A sheet is parsed in chunks as the grid scrolls, so that no step blocks the app for long. */
export interface Sheet {
  name: string;
  readFirstRows(): Promise<SheetRows>;
}

/** Returns a dense worksheet, and the sheet's row index at which its row 0 belongs. */
export type ChunkParser = () => { worksheet: WorkSheet; rowOffset: number; hidden?: HiddenIndexes };

export function assertSheetSize(rowCount: number, columnCount: number): void {
  if (rowCount <= MAX_ROW_COUNT && columnCount <= MAX_COLUMN_COUNT) return;
  throw new ReaderError('sheetTooLarge', `The sheet has ${rowCount} rows, ${columnCount} columns`, {
    rowLimit: MAX_ROW_COUNT.toLocaleString(),
    columnLimit: MAX_COLUMN_COUNT.toLocaleString(),
  });
}

function getDisplayedText(cell: CellObject | undefined): string {
  return cell?.w ?? String(cell?.v ?? '');
}

function appendRows(rows: string[][], { worksheet, rowOffset }: ReturnType<ChunkParser>): void {
  const cellRows: CellObject[][] = worksheet['!data'] ?? [];
  cellRows.forEach((cells, index) => {
    assertSheetSize(rowOffset + index + 1, cells.length);
    while (rows.length < rowOffset + index) rows.push([]);
    rows[rowOffset + index] = Array.from(cells, getDisplayedText);
  });
}

/** Parses up to the first chunk that adds a visible row: thousands can be blank or hidden. */
export async function parseNextChunk(
  chunkParsers: ChunkParser[],
  previous: Omit<SheetRows, 'readMore'> = { rows: [], hidden: NO_HIDDEN_INDEXES },
): Promise<SheetRows> {
  const rows = [...previous.rows];
  const hidden = { ...previous.hidden, rows: new Set(previous.hidden.rows) };
  let hasVisibleRow = false;
  for (const [index, parseChunk] of chunkParsers.entries()) {
    if (hasVisibleRow) {
      const remainingParsers = chunkParsers.slice(index);
      return { rows, hidden, readMore: () => parseNextChunk(remainingParsers, { rows, hidden }) };
    }
    if (index > 0) await yieldToEventLoop();
    const chunk = parseChunk();
    const startIndex = rows.length;
    appendRows(rows, chunk);
    chunk.hidden?.rows.forEach((rowIndex) => hidden.rows.add(rowIndex));
    hidden.columns = chunk.hidden?.columns ?? hidden.columns;
    hasVisibleRow = rows
      .slice(startIndex)
      .some((_, offset) => !hidden.rows.has(startIndex + offset));
  }
  return { rows, hidden, readMore: null };
}

export function hasHiddenText({ rows, hidden }: SheetRows): boolean {
  if (hidden.rows.size + hidden.columns.size === 0) return false;
  return rows.some((row, rowIndex) =>
    row.some(
      (text, index) => text !== '' && (hidden.rows.has(rowIndex) || hidden.columns.has(index)),
    ),
  );
}

export function countColumns(rows: string[][]): number {
  return rows.reduce((count, row) => Math.max(count, row.length), 0);
}

/** Converts a zero-based column index to its letters: A, Z, AA. */
export function formatColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export function formatCellAddress({ rowIndex, columnIndex }: CellPosition): string {
  return `${formatColumnName(columnIndex)}${rowIndex + 1}`;
}
