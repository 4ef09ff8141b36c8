import { TABLE_CELL_PADDING_PT } from '@/lib/page/typography';

import type { Block, TableBlock } from './blocks';
import { KEEP_STRENGTH, type BlockFlow, type Flow, type FlowBox } from './flow';
import { convertToPixels, getBottom } from './pageGeometry';

const VERTICAL_PADDING = convertToPixels(TABLE_CELL_PADDING_PT.vertical);

type CellFlow = TableBlock['cells'][number] & Flow;

export interface TableFlowOptions {
  top: number;
  endKeepStrength: number;
  buildCellFlow: (blocks: Block[]) => Flow;
}

/** Returns the top of each row, then the table's bottom. A merged cell stretches its last row. */
function calculateRowEdges(cells: CellFlow[], rowCount: number, top: number): number[] {
  const edges = [top];
  for (let edgeIndex = 1; edgeIndex <= rowCount; edgeIndex++) {
    const cellBottoms = cells
      .filter((cell) => cell.endRowIndex === edgeIndex)
      .map(({ rowIndex, boxes }) => {
        const lastBox = boxes.at(-1);
        return (edges[rowIndex] ?? top) + (lastBox ? getBottom(lastBox) : 0) + 2 * VERTICAL_PADDING;
      });
    edges.push(Math.max(edges.at(-1) ?? top, ...cellBottoms));
  }
  return edges;
}

function moveCellBoxes(boxes: FlowBox[], left: number, top: number): FlowBox[] {
  return boxes.map((box, index) => ({
    ...box,
    left: left + box.left,
    top: top + box.top,
    keepStrength:
      index === boxes.length - 1
        ? KEEP_STRENGTH.line
        : Math.max(box.keepStrength, KEEP_STRENGTH.block),
  }));
}

export function buildTableFlow(
  block: TableBlock,
  { top, endKeepStrength, buildCellFlow }: TableFlowOptions,
): BlockFlow {
  const { node, listIndent, containerWidth } = block;
  const rowCount = node.content.length;
  const cells = block.cells.map((cell) => ({ ...cell, ...buildCellFlow(cell.blocks) }));
  const edges = calculateRowEdges(cells, rowCount, top);
  const getEdge = (edgeIndex: number): number => edges[edgeIndex] ?? top;

  function getKeepStrength(edgeIndex: number): number {
    if (edgeIndex === rowCount) return endKeepStrength;
    const isMerged = cells.some(
      (cell) => cell.rowIndex < edgeIndex && edgeIndex < cell.endRowIndex,
    );
    return isMerged || node.attrs.keepTogether ? KEEP_STRENGTH.chain : KEEP_STRENGTH.none;
  }

  function createEdgeBox(edgeIndex: number, keepStrength: number): FlowBox {
    const width = containerWidth - listIndent;
    const content = { kind: 'rowEdge', block } as const;
    return { left: listIndent, top: getEdge(edgeIndex), width, height: 0, keepStrength, content };
  }

  const edgeBoxes = node.content.flatMap((_row, rowIndex) => [
    createEdgeBox(rowIndex, KEEP_STRENGTH.line),
    createEdgeBox(rowIndex + 1, getKeepStrength(rowIndex + 1)),
  ]);
  const cellBoxes = cells.flatMap(({ boxes, left, padding, rowIndex }) =>
    moveCellBoxes(boxes, listIndent + left + padding, getEdge(rowIndex) + VERTICAL_PADDING),
  );
  const cellFrames = cells.map(({ left, width, rowIndex, endRowIndex }) => ({
    left: listIndent + left,
    top: getEdge(rowIndex),
    width,
    height: getEdge(endRowIndex) - getEdge(rowIndex),
  }));

  return {
    boxes: [...edgeBoxes, ...cellBoxes],
    cellFrames: node.attrs.hasBorders ? cellFrames : [],
    bottom: getEdge(rowCount),
  };
}
