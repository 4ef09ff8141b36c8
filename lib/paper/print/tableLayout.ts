import { clamp, sumValues } from '@/lib/common/numbers';
import type { PageSetup } from '@/lib/page/pageSetup';
import { locateCells, measureTable } from '@/lib/richText/tableGeometry';
import { findNodes, isImageNode, isRichTextEmpty } from '@/lib/richText/traversal';
import type { ParagraphNode, TableNode } from '@/lib/richText/types';

import { estimateWordWidths, type WidthRange } from './textWidths';

/** The share of its own width that a column keeps when the text of another wraps. */
const MIN_COLUMN_SHARE = 0.6;
const MIN_EMPTY_CELL_WIDTH_EM = 1.25;
const ROUNDING_ALLOWANCE_PT = 1;

interface ColumnWidths extends WidthRange {
  /** The width that the table itself gives the column. */
  ownPt: number;
}

function estimateWidthRange(paragraphs: ParagraphNode[], pageSetup: PageSetup): WidthRange {
  const range = { minPt: 0, maxPt: 0 };
  for (const { attrs, content = [] } of paragraphs) {
    const words = estimateWordWidths(content, pageSetup);
    range.minPt = Math.max(range.minPt, ...words.map(({ minPt }) => attrs.indentPt + minPt));
    range.maxPt = Math.max(
      range.maxPt,
      attrs.indentPt + sumValues(words.map(({ maxPt }) => maxPt)),
    );
  }
  return range;
}

function estimateColumns(table: TableNode, widthPt: number, pageSetup: PageSetup): ColumnWidths[] {
  const { columnWidthsPt, cellPaddingPt } = measureTable(table, widthPt);
  const insetPt = 2 * cellPaddingPt + ROUNDING_ALLOWANCE_PT;
  const { rows } = locateCells(table.content.map((row) => row.content ?? []));
  const cells = rows.flat().filter(({ cell }) => cell.attrs.colspan === 1);
  return columnWidthsPt.map((ownPt, index) => {
    const columnCells = cells.filter(({ columnIndex }) => columnIndex === index);
    const paragraphs = columnCells.flatMap(({ cell }) => findNodes(cell, 'paragraph'));
    const { minPt, maxPt } = estimateWidthRange(paragraphs, pageSetup);
    const hasEmptyCell = columnCells.some(({ cell }) => isRichTextEmpty(cell));
    const floorPt = hasEmptyCell ? MIN_EMPTY_CELL_WIDTH_EM * pageSetup.fontSizePt : 0;
    return {
      ownPt,
      minPt: Math.max(minPt, floorPt) + insetPt,
      maxPt: Math.max(maxPt, floorPt) + insetPt,
    };
  });
}

/** True when `widthPt` can be divided between the columns so that no word breaks. */
export function fitsTableWidth(table: TableNode, widthPt: number, pageSetup: PageSetup): boolean {
  return sumValues(estimateColumns(table, widthPt, pageSetup).map(({ minPt }) => minPt)) <= widthPt;
}

/** Lines the cells of a row up with the fraction or picture in one of them. */
export function centerTallCells(table: TableNode): TableNode {
  const hasTallContent = findNodes(table, 'paragraph').some(({ content }) =>
    content?.some((node) => node.type === 'equation' || isImageNode(node)),
  );
  return hasTallContent ? { ...table, attrs: { ...table.attrs, centersCells: true } } : table;
}

/** Pupils write in empty boxes, so their text is no guide to their width. */
function hasCellsToFill({ attrs, content }: TableNode): boolean {
  const cellsAfterCorner = content.flatMap((row) => row.content ?? []).slice(1);
  return attrs.hasBorders && cellsAfterCorner.some(isRichTextEmpty);
}

/** Returns widths that total `widthPt` and lie equally far along each of `ranges`. */
function distributeWidth(ranges: WidthRange[], widthPt: number): number[] {
  const minTotalPt = sumValues(ranges.map(({ minPt }) => minPt));
  const maxTotalPt = sumValues(ranges.map(({ maxPt }) => maxPt));
  return ranges.map(({ minPt, maxPt }) => {
    if (maxTotalPt <= widthPt) return maxPt + (widthPt - maxTotalPt) / ranges.length;
    if (minTotalPt >= widthPt) return minPt;
    return minPt + ((maxPt - minPt) * (widthPt - minTotalPt)) / (maxTotalPt - minTotalPt);
  });
}

/**
 * Widens the columns in which a word would break, at the expense of the others. In a table without
 * set widths or cells to fill, it also widens those whose text would wrap.
 */
export function fitTableColumns(
  table: TableNode,
  widthPt: number,
  pageSetup: PageSetup,
): TableNode {
  const keepsWidths = table.attrs.columnWeights.length > 0 || hasCellsToFill(table);
  const columns = estimateColumns(table, widthPt, pageSetup).map((column) =>
    keepsWidths ? { ...column, maxPt: Math.max(column.minPt, column.ownPt) } : column,
  );
  if (columns.every(({ maxPt, ownPt }) => maxPt <= ownPt)) return table;

  const getPreferredPt = ({ minPt, maxPt, ownPt }: ColumnWidths): number =>
    Math.max(minPt, clamp(maxPt, MIN_COLUMN_SHARE * ownPt, ownPt));
  const hasSpareWidth = sumValues(columns.map(getPreferredPt)) <= widthPt;
  const ranges = columns.map((column): WidthRange => {
    const preferredPt = getPreferredPt(column);
    return hasSpareWidth
      ? { minPt: preferredPt, maxPt: Math.max(preferredPt, column.maxPt) }
      : { minPt: column.minPt, maxPt: preferredPt };
  });
  return { ...table, attrs: { ...table.attrs, columnWeights: distributeWidth(ranges, widthPt) } };
}
