import type { CellObject, WorkSheet } from 'xlsx';

import { yieldToEventLoop } from '@/lib/common/scheduling';

import { ReaderError } from './readerError';

const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 1000;

/** The rows that have been parsed so far, as displayed text. `rows[0][0]` is A1. */
export interface SheetRows {
  rows: string[][];
  /** Parses the next chunk. `null` after the last one. */
  readMore: (() => Promise<SheetRows>) | null;
}

/** A sheet is parsed in chunks as the grid scrolls, so that no step blocks the app for long. */
export interface Sheet {
  name: string;
  readFirstRows(): Promise<SheetRows>;
}

/** Returns a dense worksheet, and the sheet's row index at which its row 0 belongs. */
export type ChunkParser = () => { worksheet: WorkSheet; rowOffset: number };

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

/** Parses up to the first chunk that adds rows: a sheet can hold thousands of blank ones. */
export async function parseNextChunk(
  chunkParsers: ChunkParser[],
  previousRows: string[][] = [],
): Promise<SheetRows> {
  const rows = [...previousRows];
  for (const [index, parseChunk] of chunkParsers.entries()) {
    if (rows.length > previousRows.length) {
      return { rows, readMore: () => parseNextChunk(chunkParsers.slice(index), rows) };
    }
    if (index > 0) await yieldToEventLoop();
    appendRows(rows, parseChunk());
  }
  return { rows, readMore: null };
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
