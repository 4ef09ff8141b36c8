import type { PageSetup } from '@/lib/page/pageSetup';
import { createTable } from '@/lib/richText/builders';
import { locateCells } from '@/lib/richText/tableGeometry';
import { getPlainText } from '@/lib/richText/traversal';
import type { TableCellNode, TableNode } from '@/lib/richText/types';

import { fitsTableWidth } from './tableLayout';

/**
 * True when the first column has words, such as "Class", that are not among the table's values.
 * Repeating a column of plain data would add to the data.
 */
function hasRowHeadings(rows: TableCellNode[][]): boolean {
  const values = new Set(rows.slice(1).flatMap((cells) => cells.slice(1).map(getPlainText)));
  const words = rows
    .flatMap((cells) => cells.slice(0, 1).map(getPlainText))
    .filter((text) => /\p{L}/u.test(text) && !/\p{N}/u.test(text));
  return rows.length > 1 && words.length > 0 && words.every((word) => !values.has(word));
}

/** False with merged cells, and for a grid of single letters, such as a word search. */
function canSplitCells(cells: TableCellNode[]): boolean {
  return (
    cells.every(({ attrs }) => attrs.colspan === 1 && attrs.rowspan === 1) &&
    cells.some((cell) => getPlainText(cell).replace(/[\p{M}\s]/gu, '').length > 1)
  );
}

/** Divides the columns of `table` between tables that fit `widthPt`, each with the row headings. */
export function splitWideTable(
  table: TableNode,
  widthPt: number,
  pageSetup: PageSetup,
): TableNode[] {
  const rows = table.content.map((row) => row.content ?? []);
  if (fitsTableWidth(table, widthPt, pageSetup) || !canSplitCells(rows.flat())) return [table];

  const { columnCount } = locateCells(rows);
  const headingColumnCount = columnCount > 1 && hasRowHeadings(rows) ? 1 : 0;

  function createPart(startIndex: number, count: number): TableNode {
    const partRows = rows.map((cells) => [
      ...cells.slice(0, headingColumnCount),
      ...cells.slice(startIndex, startIndex + count),
    ]);
    return createTable(partRows, { ...table.attrs, columnWeights: [] });
  }

  /** Takes fewer columns than fit where that evens out the remaining parts. */
  function countPartColumns(startIndex: number): number {
    const remainingCount = columnCount - startIndex;
    let fittingCount = 1;
    while (
      fittingCount < remainingCount &&
      fitsTableWidth(createPart(startIndex, fittingCount + 1), widthPt, pageSetup)
    )
      fittingCount++;
    const partCount = Math.ceil(remainingCount / fittingCount);
    return Math.ceil(remainingCount / partCount);
  }

  const parts: TableNode[] = [];
  let startIndex = headingColumnCount;
  while (startIndex < columnCount) {
    const count = countPartColumns(startIndex);
    parts.push(createPart(startIndex, count));
    startIndex += count;
  }
  return parts;
}
