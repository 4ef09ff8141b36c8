import { createParagraph, createTable, createTableCell, createText } from '@/lib/richText/builders';
import { formatListLabel } from '@/lib/richText/listLabels';
import { locateCells } from '@/lib/richText/tableGeometry';
import { getChildNodes, isBlockNode } from '@/lib/richText/traversal';
import type {
  BlockNode,
  InlineNode,
  RichTextNode,
  TableAttrs,
  TableNode,
} from '@/lib/richText/types';

import { addLoss, type FlatBlock, type Marker, type PartContext } from './importContext';
import type { MammothElement, MammothTable } from './mammothTree';
import { appendBlock, mapParagraph } from './mapParagraph';
import { nestLists } from './nestLists';

/** Returns the content of `node` on one line, with a tab between table cells. */
function flattenToLine(node: RichTextNode): InlineNode[] {
  if (node.type === 'paragraph' || node.type === 'heading') return node.content ?? [];
  const separator: InlineNode = node.type === 'tableRow' ? { type: 'tab' } : createText(' ');
  return getChildNodes(node).flatMap((child, index) => [
    ...(index > 0 ? [separator] : []),
    ...(node.type === 'orderedList' ? [createText(`${formatListLabel(node.attrs, index)} `)] : []),
    ...flattenToLine(child),
  ]);
}

function convertToCellContent(block: FlatBlock, context: PartContext): FlatBlock[] {
  const { node } = block;
  switch (node.type) {
    case 'heading':
      return [block];
    case 'paragraph': {
      // The table's own attributes say what is kept together.
      const attrs = { ...node.attrs, keepWithNext: false };
      return [{ ...block, node: { ...node, attrs } }];
    }
    case 'table':
      addLoss(context, 'nestedTable');
      return node.content.map((row) => ({
        node: createParagraph(flattenToLine(row)),
        indentPt: 0,
      }));
    default:
      return [];
  }
}

function mapCellContent(elements: MammothElement[], context: PartContext): BlockNode[] {
  const blocks = mapBlocks(elements, context).flatMap((block) =>
    convertToCellContent(block, context),
  );
  const content = nestLists(blocks).filter(isBlockNode);
  const lastBlock = content.at(-1);
  // The cell's padding replaces this space, so the default loses nothing.
  if (lastBlock?.type === 'paragraph') lastBlock.attrs.spaceAfterPt = null;
  return content;
}

function mapTable(table: MammothTable, attrs: TableAttrs, context: PartContext): TableNode {
  const rows = table.children.map((row) =>
    row.children.map(({ children, colSpan, rowSpan }) =>
      createTableCell(mapCellContent(children, context), colSpan, rowSpan),
    ),
  );
  // Word allows rows of different lengths, but the editor needs a full grid.
  const { columnCount, coveredColumnCounts } = locateCells(rows);
  const fullRows = rows.map((cells, rowIndex) => [
    ...cells,
    ...Array.from({ length: columnCount - (coveredColumnCounts[rowIndex] ?? 0) }, () =>
      createTableCell([]),
    ),
  ]);
  const weights = attrs.columnWeights;
  const hasWeights =
    weights.length === columnCount && Math.min(...weights) > 0 && new Set(weights).size > 1;
  return createTable(fullRows, { ...attrs, columnWeights: hasWeights ? weights : [] });
}

/** Maps mammoth's tree to rich text, restoring what the markers hold. */
export function mapBlocks(elements: MammothElement[], context: PartContext): FlatBlock[] {
  const blocks: FlatBlock[] = [];
  let marker: Marker | undefined;
  for (const element of elements) {
    if (element.type === 'bookmarkStart') {
      marker = context.markers[Number(element.name)];
      if (marker?.kind === 'block') blocks.push(marker.block);
    } else if (element.type === 'paragraph' && marker?.kind === 'paragraph') {
      for (const block of mapParagraph(element.children, marker.block, context.markers)) {
        appendBlock(blocks, block);
      }
    } else if (element.type === 'table' && marker?.kind === 'table') {
      blocks.push({ node: mapTable(element, marker.attrs, context), indentPt: marker.indentPt });
    }
  }
  return blocks;
}
