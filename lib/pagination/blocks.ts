import type { PrintableDocument } from '@/lib/page/printableDocument';
import { formatListLabel } from '@/lib/richText/listLabels';
import type {
  AnswerSpaceNode,
  BlockNode,
  ColumnCount,
  ForcedBreakNode,
  ListNode,
  TableNode,
  TextBlockNode,
  TopLevelNode,
} from '@/lib/richText/types';

import { calculateColumnWidth, convertToPixels } from './pageGeometry';
import { locateTableCells, type LocatedCell } from './tableCells';

export interface BlockContainer {
  /** The width of the column or of the table cell's content. */
  containerWidth: number;
  /** The summed indent of the enclosing lists. */
  listIndent: number;
  listDepth: number;
}

export interface ListLabel {
  text: string;
  isBold: boolean;
  width: number;
}

export interface TextBlock extends BlockContainer {
  kind: 'text';
  node: TextBlockNode;
  label: ListLabel | null;
}

export interface TableBlock extends BlockContainer {
  kind: 'table';
  node: TableNode;
  cells: (LocatedCell & { blocks: Block[] })[];
}

export interface AnswerSpaceBlock extends BlockContainer {
  kind: 'answerSpace';
  node: AnswerSpaceNode;
}

/** A block that takes part in the layout. Lists are reduced to an indent and a label. */
export type Block =
  TextBlock | TableBlock | AnswerSpaceBlock | { kind: 'break'; node: ForcedBreakNode };

export interface BlockSection {
  columnCount: ColumnCount;
  columnWidth: number;
  blocks: Block[];
}

/** The blocks of each top-level node at the column width that it last had. */
export type BlockCache = WeakMap<TopLevelNode, Pick<BlockSection, 'columnWidth' | 'blocks'>>;

const BULLETS = '•–';
const MAX_LIST_INDENT_SHARE = 0.6;

function createContainer(containerWidth: number): BlockContainer {
  return { containerWidth, listIndent: 0, listDepth: 0 };
}

function flattenList(list: ListNode, container: BlockContainer): Block[] {
  const { containerWidth, listDepth } = container;
  const indent = convertToPixels(list.attrs.indentPt);
  const listIndent = Math.min(
    container.listIndent + indent,
    containerWidth * MAX_LIST_INDENT_SHARE,
  );
  const itemContainer = { containerWidth, listIndent, listDepth: listDepth + 1 };
  const width = Math.min(indent, listIndent);

  return list.content.flatMap((item, itemIndex) => {
    const label =
      list.type === 'orderedList'
        ? { text: formatListLabel(list.attrs, itemIndex), isBold: list.attrs.isLabelBold, width }
        : { text: BULLETS.charAt(listDepth % BULLETS.length), isBold: false, width };
    return item.content.flatMap((node, index) =>
      flattenNode(node, itemContainer, index === 0 ? label : null),
    );
  });
}

function createTableBlock(node: TableNode, container: BlockContainer): TableBlock {
  const tableWidth = container.containerWidth - container.listIndent;
  const cells = locateTableCells(node, tableWidth).map((cell) => {
    const padding = Math.min(cell.padding, cell.width / 4);
    const cellContainer = createContainer(cell.width - 2 * padding);
    const blocks = cell.node.content.flatMap((child) => flattenNode(child, cellContainer));
    return { ...cell, padding, blocks };
  });
  return { kind: 'table', node, cells, ...container };
}

function flattenNode(
  node: BlockNode | ForcedBreakNode,
  container: BlockContainer,
  label: ListLabel | null = null,
): Block[] {
  switch (node.type) {
    case 'paragraph':
    case 'heading':
      return [{ kind: 'text', node, label, ...container }];
    case 'orderedList':
    case 'bulletList':
      return flattenList(node, container);
    case 'table':
      return [createTableBlock(node, container)];
    case 'answerSpace':
      return [{ kind: 'answerSpace', node, ...container }];
    case 'pageBreak':
    case 'columnBreak':
      return [{ kind: 'break', node }];
  }
}

function flattenTopLevelNode(
  node: BlockNode | ForcedBreakNode,
  columnWidth: number,
  cache?: BlockCache,
): Block[] {
  const cached = cache?.get(node);
  if (cached?.columnWidth === columnWidth) return cached.blocks;
  const blocks = flattenNode(node, createContainer(columnWidth));
  cache?.set(node, { columnWidth, blocks });
  return blocks;
}

/** Splits the body at its section breaks and flattens each section into blocks. */
export function splitSections(
  { body, pageSetup, columnCount }: PrintableDocument,
  cache?: BlockCache,
): BlockSection[] {
  const createSection = (count: ColumnCount): BlockSection => ({
    columnCount: count,
    columnWidth: calculateColumnWidth(pageSetup, count),
    blocks: [],
  });
  let section = createSection(columnCount);
  const sections = [section];
  for (const node of body.content) {
    if (node.type === 'sectionBreak') {
      section = createSection(node.attrs.columns);
      sections.push(section);
    } else {
      section.blocks.push(...flattenTopLevelNode(node, section.columnWidth, cache));
    }
  }
  return sections;
}

/** Lists the text blocks in document order, including those in table cells. */
export function listTextBlocks(blocks: Block[]): TextBlock[] {
  return blocks.flatMap((block) => {
    if (block.kind === 'table') return block.cells.flatMap((cell) => listTextBlocks(cell.blocks));
    return block.kind === 'text' ? block : [];
  });
}
