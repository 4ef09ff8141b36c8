import { clamp } from '@/lib/common/numbers';

import { countColumns, MAX_COLUMN_COUNT, NO_HIDDEN_INDEXES, type HiddenIndexes } from './sheet';

const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH = 220;
const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 20;
const SAMPLE_ROW_COUNT = 100;

export interface GridColumn {
  index: number;
  left: number;
  width: number;
}

export interface GridCell extends GridColumn {
  text: string;
}

/** Whether `text` is a number, amount, date or time, which a grid sets flush right. */
export function isNumericText(text: string): boolean {
  return /\d/.test(text) && /^[\d\s.,:/%()+\-$₹€£]+(E[+-]\d+)?$/.test(text);
}

function estimateCellWidth(text: string, fontScale: number): number {
  return Math.ceil(text.length * CHARACTER_WIDTH * fontScale) + CELL_PADDING;
}

/** Sizes each visible column to its first rows, and adds empty columns up to `minTotalWidth`. */
export function layOutColumns(
  rows: string[][],
  minTotalWidth: number,
  fontScale = 1,
  hidden = NO_HIDDEN_INDEXES,
): GridColumn[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  // A row with one cell is a title, which runs on over its empty neighbours instead.
  const tableRows = sampleRows.filter(
    (row) => row.filter(Boolean).length > 1 || row.some(isNumericText),
  );
  const columnCount = countColumns(rows);
  const columns: GridColumn[] = [];
  for (let index = 0, left = 0; index < MAX_COLUMN_COUNT; index++) {
    if (index >= columnCount && left >= minTotalWidth) break;
    if (hidden.columns.has(index)) continue;
    const textWidth = Math.max(
      ...tableRows.map((row) => estimateCellWidth(row[index] ?? '', fontScale)),
    );
    const width = clamp(textWidth, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
    columns.push({ index, left, width });
    left += width;
  }
  return columns;
}

/** Lists the indexes of the visible rows, then of empty rows up to `minCount` in all. */
export function listRowIndexes(
  rowCount: number,
  minCount: number,
  hidden: HiddenIndexes,
): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < rowCount || indexes.length < minCount; index++) {
    if (!hidden.rows.has(index)) indexes.push(index);
  }
  return indexes;
}

export function selectVisible<Item extends GridColumn>(
  items: Item[],
  left: number,
  right: number,
): Item[] {
  return items.filter((item) => item.left + item.width > left && item.left < right);
}

/** As in Excel, text that is too long for its cell takes the empty cells to its right. */
export function layOutCells(row: string[], columns: GridColumn[], fontScale = 1): GridCell[] {
  const cells: GridCell[] = [];
  for (const column of columns) {
    const text = row[column.index] ?? '';
    const previous = cells.at(-1);
    if (text === '' && previous && estimateCellWidth(previous.text, fontScale) > previous.width) {
      previous.width += column.width;
    } else {
      cells.push({ ...column, text });
    }
  }
  return cells;
}
