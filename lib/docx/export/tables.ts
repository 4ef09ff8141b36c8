import {
  Table,
  TableBorders,
  TableCell,
  TableRow,
  type IBorderOptions,
  type ITableBordersOptions,
  type ITableOptions,
  type FileChild,
  type Paragraph,
} from 'docx';

import { sumValues } from '@/lib/common/numbers';
import { TABLE_CELL_PADDING_PT } from '@/lib/page/typography';
import { ANSWER_LINE_HEIGHT_PT, GRID_SQUARE_PT } from '@/lib/richText/attributes';
import { getTableOverhangPt, measureTable } from '@/lib/richText/tableGeometry';
import type { AnswerSpaceNode, AnswerSpaceStyle, BlockNode, TableNode } from '@/lib/richText/types';

import { ANSWER_SPACE_STYLE_NAMES } from '../conventions';
import { convertToTwips } from '../units';
import { createContainer, type BlockContainer } from './exportContext';
import { createSpacer } from './spacers';
import { getStyleId, SOLID_BORDER } from './styles';

const DOTTED_BORDER: IBorderOptions = { ...SOLID_BORDER, style: 'dotted' };
const GRID_BORDER: IBorderOptions = { style: 'single', size: 4, color: '808080' };

const ANSWER_SPACE_BORDERS: Record<AnswerSpaceStyle, ITableBordersOptions> = {
  lines: { ...TableBorders.NONE, insideHorizontal: DOTTED_BORDER, bottom: DOTTED_BORDER },
  blank: TableBorders.NONE,
  grid: buildAllBorders(GRID_BORDER),
};

type ConvertBlock = (block: BlockNode, container: BlockContainer) => FileChild[];

function buildAllBorders(border: IBorderOptions): ITableBordersOptions {
  return Object.fromEntries(Object.keys(TableBorders.NONE).map((side) => [side, border]));
}

function createFixedTable(
  columnWidthsPt: number[],
  indentPt: number,
  options: ITableOptions,
): Table {
  const columnWidths = columnWidthsPt.map(convertToTwips);
  return new Table({
    ...options,
    layout: 'fixed',
    columnWidths,
    width: { type: 'dxa', size: sumValues(columnWidths) },
    indent: { type: 'dxa', size: convertToTwips(indentPt) },
  });
}

/** On the printed page a cell's padding replaces the space after its last paragraph. */
function removeTrailingSpace(blocks: BlockNode[]): BlockNode[] {
  return blocks.map((block, index) =>
    index === blocks.length - 1 && block.type === 'paragraph'
      ? { ...block, attrs: { ...block.attrs, spaceAfterPt: 0 } }
      : block,
  );
}

export function convertTable(
  table: TableNode,
  { widthPt, listIndentPt }: BlockContainer,
  convertBlock: ConvertBlock,
): Table {
  const { hasBorders, centersCells, keepTogether, keepWithNext } = table.attrs;
  const { columnWidthsPt, cellPaddingPt, rows } = measureTable(table, widthPt - listIndentPt);
  const horizontal = convertToTwips(cellPaddingPt);
  const vertical = convertToTwips(TABLE_CELL_PADDING_PT.vertical);

  // Word 2010 layout measures the indent to the first cell's text, not to its border.
  const indentPt = listIndentPt + cellPaddingPt - getTableOverhangPt(table);
  return createFixedTable(columnWidthsPt, indentPt, {
    borders: hasBorders ? buildAllBorders(SOLID_BORDER) : TableBorders.NONE,
    margins: { left: horizontal, right: horizontal, top: vertical, bottom: vertical },
    rows: rows.map((cells, rowIndex) => {
      const isKeptWithNext = rowIndex < rows.length - 1 ? keepTogether : keepWithNext;
      const children = cells.map(({ cell: { attrs, content }, contentWidthPt }) => {
        const container = createContainer(contentWidthPt, isKeptWithNext);
        return new TableCell({
          columnSpan: attrs.colspan > 1 ? attrs.colspan : undefined,
          rowSpan: attrs.rowspan,
          verticalAlign: centersCells && 'center',
          children: removeTrailingSpace(content).flatMap((block) =>
            convertBlock(block, container),
          ) as Paragraph[],
        });
      });
      return new TableRow({ children, cantSplit: keepTogether || undefined });
    }),
  });
}

export function convertAnswerSpace(
  { attrs: { style, heightPt } }: AnswerSpaceNode,
  container: BlockContainer,
): Table {
  const widthPt = container.widthPt - container.listIndentPt;
  const isGrid = style === 'grid';
  const rowCount = Math.max(
    1,
    Math.round(heightPt / (isGrid ? GRID_SQUARE_PT : ANSWER_LINE_HEIGHT_PT)),
  );
  const columnCount = isGrid ? Math.max(1, Math.floor(widthPt / GRID_SQUARE_PT)) : 1;
  const columnWidthsPt = Array<number>(columnCount).fill(isGrid ? GRID_SQUARE_PT : widthPt);

  const row = new TableRow({
    height: { rule: 'exact', value: convertToTwips(heightPt / rowCount) },
    children: columnWidthsPt.map(() => new TableCell({ children: [createSpacer()] })),
  });

  return createFixedTable(columnWidthsPt, container.listIndentPt, {
    style: getStyleId(ANSWER_SPACE_STYLE_NAMES[style]),
    borders: ANSWER_SPACE_BORDERS[style],
    margins: { left: 0, right: 0 },
    rows: Array<TableRow>(rowCount).fill(row),
  });
}
