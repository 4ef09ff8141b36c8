import { sumValues } from '@/lib/common/numbers';
import { TABLE_CELL_PADDING_PT } from '@/lib/page/typography';

import type { TableCellNode, TableNode } from './types';

/** Narrow columns, such as a calendar's, have less padding. */
const NARROW_COLUMN_PT = { maxWidth: 54, padding: 2 };

export interface TableGrid {
  columnCount: number;
  rows: { cell: TableCellNode; columnIndex: number }[][];
  /** The number of columns that cells cover in each row, counting cells from earlier rows. */
  coveredColumnCounts: number[];
}

export interface TableMeasurement {
  columnWidthsPt: number[];
  /** On the left and right of every cell. */
  cellPaddingPt: number;
  rows: { cell: TableCellNode; contentWidthPt: number }[][];
}

/** Finds the column of each cell, skipping the columns that cells from earlier rows span. */
export function locateCells(cellRows: TableCellNode[][]): TableGrid {
  const nextFreeRowIndexes: number[] = [];
  const coveredColumnCounts: number[] = [];
  const rows = cellRows.map((cells, rowIndex) => {
    let nextColumnIndex = 0;
    const locatedCells = cells.map((cell) => {
      while ((nextFreeRowIndexes[nextColumnIndex] ?? 0) > rowIndex) nextColumnIndex++;
      const columnIndex = nextColumnIndex;
      while (nextColumnIndex < columnIndex + cell.attrs.colspan) {
        nextFreeRowIndexes[nextColumnIndex++] = rowIndex + cell.attrs.rowspan;
      }
      return { cell, columnIndex };
    });
    coveredColumnCounts.push(nextFreeRowIndexes.filter((index) => index > rowIndex).length);
    return locatedCells;
  });
  return { columnCount: nextFreeRowIndexes.length, rows, coveredColumnCounts };
}

/** A table without borders overhangs both sides, so that its text lines up with the text around it. */
export function getTableOverhangPt({ attrs }: TableNode): number {
  return attrs.hasBorders ? 0 : TABLE_CELL_PADDING_PT.horizontal;
}

function getCellPaddingPt({ attrs }: TableNode, meanColumnWidthPt: number): number {
  const isNarrow = attrs.hasBorders && meanColumnWidthPt < NARROW_COLUMN_PT.maxWidth;
  return isNarrow ? NARROW_COLUMN_PT.padding : TABLE_CELL_PADDING_PT.horizontal;
}

export function measureTable(table: TableNode, widthPt: number): TableMeasurement {
  const { columnCount, rows } = locateCells(table.content.map((row) => row.content ?? []));
  const { columnWeights } = table.attrs;
  const weights =
    columnWeights.length === columnCount ? columnWeights : Array<number>(columnCount).fill(1);
  const totalWeight = sumValues(weights);
  const tableWidthPt = widthPt + 2 * getTableOverhangPt(table);
  const columnWidthsPt = weights.map((weight) => (tableWidthPt * weight) / totalWeight);
  const cellPaddingPt = getCellPaddingPt(table, widthPt / columnCount);
  return {
    columnWidthsPt,
    cellPaddingPt,
    rows: rows.map((cells) =>
      cells.map(({ cell, columnIndex }) => ({
        cell,
        contentWidthPt:
          sumValues(columnWidthsPt.slice(columnIndex, columnIndex + cell.attrs.colspan)) -
          2 * cellPaddingPt,
      })),
    ),
  };
}
