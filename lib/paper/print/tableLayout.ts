import { sumValues } from '@/lib/common/numbers';
import type { PageSetup } from '@/lib/page/pageSetup';
import { TABLE_CELL_PADDING_PT } from '@/lib/page/typography';
import { createTable } from '@/lib/richText/builders';
import { locateCells } from '@/lib/richText/tableGeometry';
import { findNodes, isImageNode } from '@/lib/richText/traversal';
import type { ParagraphNode, TableNode } from '@/lib/richText/types';

import { estimateWordWidthsPt } from './textWidths';

/** The share of an equal column's width that every column keeps. */
const MIN_COLUMN_SHARE = 0.6;
const ROUNDING_ALLOWANCE_PT = 1;

/** The widths at which no word breaks, and at which no line wraps. */
interface WidthRange {
  minPt: number;
  maxPt: number;
}

function estimateWidthRange(paragraphs: ParagraphNode[], pageSetup: PageSetup): WidthRange {
  const range = { minPt: 0, maxPt: 0 };
  for (const { attrs, content = [] } of paragraphs) {
    const wordWidthsPt = estimateWordWidthsPt(content, pageSetup);
    const insetPt = attrs.indentPt + 2 * TABLE_CELL_PADDING_PT.horizontal + ROUNDING_ALLOWANCE_PT;
    range.minPt = Math.max(range.minPt, insetPt + Math.max(0, ...wordWidthsPt));
    range.maxPt = Math.max(range.maxPt, insetPt + sumValues(wordWidthsPt));
  }
  return range;
}

function estimateColumnRanges(table: TableNode, pageSetup: PageSetup): WidthRange[] {
  const { columnCount, rows } = locateCells(table.content.map((row) => row.content ?? []));
  const cells = rows.flat().filter(({ cell }) => cell.attrs.colspan === 1);
  return Array.from({ length: columnCount }, (_, index) => {
    const columnCells = cells.filter(({ columnIndex }) => columnIndex === index);
    const paragraphs = columnCells.flatMap(({ cell }) => findNodes(cell, 'paragraph'));
    return estimateWidthRange(paragraphs, pageSetup);
  });
}

/** Lines the cells of a row up with the fraction or picture in one of them. */
export function centerTallCells(table: TableNode): TableNode {
  const hasTallContent = findNodes(table, 'paragraph').some(({ content }) =>
    content?.some((node) => node.type === 'equation' || isImageNode(node)),
  );
  return hasTallContent ? { ...table, attrs: { ...table.attrs, centersCells: true } } : table;
}

/** Swaps the rows and columns of a table whose numbers would otherwise break across lines. */
export function transposeWideTable(
  table: TableNode,
  widthPt: number,
  pageSetup: PageSetup,
): TableNode {
  const fitsWidth = (candidate: TableNode): boolean =>
    sumValues(estimateColumnRanges(candidate, pageSetup).map(({ minPt }) => minPt)) <= widthPt;
  const rows = table.content.map((row) => row.content ?? []);
  const hasMergedCells = rows.flat().some(({ attrs }) => attrs.colspan > 1 || attrs.rowspan > 1);
  if (hasMergedCells || fitsWidth(table)) return table;

  const columns = (rows[0] ?? []).map((_, index) => rows.flatMap((cells) => cells[index] ?? []));
  const transposedTable = createTable(columns, { ...table.attrs, columnWeights: [] });
  return fitsWidth(transposedTable) ? transposedTable : table;
}

/** Widens the columns whose text would wrap in equal columns, at the expense of the others. */
export function fitTableColumns(
  table: TableNode,
  widthPt: number,
  pageSetup: PageSetup,
): TableNode {
  if (table.attrs.columnWeights.length > 0) return table;
  const ranges = estimateColumnRanges(table, pageSetup).map(({ minPt, maxPt }, _, { length }) => {
    const floorPt = (MIN_COLUMN_SHARE * widthPt) / length;
    return { minPt: Math.max(minPt, floorPt), maxPt: Math.max(maxPt, floorPt) };
  });
  if (ranges.every(({ maxPt }) => maxPt <= widthPt / ranges.length)) return table;

  const minTotalPt = sumValues(ranges.map(({ minPt }) => minPt));
  const maxTotalPt = sumValues(ranges.map(({ maxPt }) => maxPt));
  const columnWeights = ranges.map(({ minPt, maxPt }) => {
    if (maxTotalPt <= widthPt) return maxPt + (widthPt - maxTotalPt) / ranges.length;
    if (minTotalPt >= widthPt) return minPt;
    return minPt + ((maxPt - minPt) * (widthPt - minTotalPt)) / (maxTotalPt - minTotalPt);
  });
  return { ...table, attrs: { ...table.attrs, columnWeights } };
}
