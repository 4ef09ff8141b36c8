import { clamp, sumValues } from '@/lib/common/numbers';
import { PIXELS_PER_POINT } from '@/lib/page/pageSetup';
import { getTableOverhangPt, locateCells, measureTable } from '@/lib/richText/tableGeometry';
import type { TableCellNode, TableNode } from '@/lib/richText/types';

import { convertToPixels } from './pageGeometry';

export interface LocatedCell {
  node: TableCellNode;
  rowIndex: number;
  /** Exclusive. */
  endRowIndex: number;
  left: number;
  width: number;
  padding: number;
}

/** Gives each cell of `table` its rows and its horizontal extent within `tableWidth`. */
export function locateTableCells(table: TableNode, tableWidth: number): LocatedCell[] {
  const { rows } = locateCells(table.content.map((row) => row.content ?? []));
  const { columnWidthsPt, cellPaddingPt } = measureTable(table, tableWidth / PIXELS_PER_POINT);
  const sumWidths = (startIndex: number, endIndex: number): number =>
    convertToPixels(sumValues(columnWidthsPt.slice(startIndex, endIndex)));

  return rows.flatMap((cells, rowIndex) =>
    cells.map(({ cell, columnIndex }) => ({
      node: cell,
      rowIndex,
      endRowIndex: clamp(rowIndex + cell.attrs.rowspan, rowIndex + 1, rows.length),
      left: sumWidths(0, columnIndex) - convertToPixels(getTableOverhangPt(table)),
      width: sumWidths(columnIndex, columnIndex + cell.attrs.colspan),
      padding: convertToPixels(cellPaddingPt),
    })),
  );
}
