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

function getContentHeight({ boxes }: Flow): number {
  const lastBox = boxes.at(-1);
  return lastBox ? getBottom(lastBox) : 0;
}

/** Returns the top of each row, then the table's bottom. A merged cell stretches its last row. */
function calculateRowEdges(cells: CellFlow[], rowCount: number, top: number): number[] {
  const edges = [top];
  for (let edgeIndex = 1; edgeIndex <= rowCount; edgeIndex++) {
    const cellBottoms = cells
      .filter((cell) => cell.endRowIndex === edgeIndex)
      .map((cell) => (edges[cell.rowIndex] ?? top) + getContentHeight(cell) + 2 * VERTICAL_PADDING);
    edges.push(Math.max(edges.at(-1) ?? top, ...cellBottoms));
  }
  return edges;
}

function moveCellFlow({ boxes, cellFrames }: Flow, left: number, top: number): Flow {
  return {
    boxes: boxes.map((box, index) => ({
      ...box,
      left: left + box.left,
      top: top + box.top,
      keepStrength:
        index === boxes.length - 1
          ? KEEP_STRENGTH.line
          : Math.max(box.keepStrength, KEEP_STRENGTH.block),
    })),
    cellFrames: cellFrames.map((frame) => ({
      ...frame,
      left: left + frame.left,
      top: top + frame.top,
    })),
  };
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
    return isMerged || node.attrs.keepTogether ? KEEP_STRENGTH.group : KEEP_STRENGTH.none;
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
  const cellFlows = cells.map((cell) => {
    const frame = {
      left: listIndent + cell.left,
      top: getEdge(cell.rowIndex),
      width: cell.width,
      height: getEdge(cell.endRowIndex) - getEdge(cell.rowIndex),
    };
    const topInset = node.attrs.centersCells
      ? (frame.height - getContentHeight(cell)) / 2
      : VERTICAL_PADDING;
    const flow = moveCellFlow(cell, frame.left + cell.padding, frame.top + topInset);
    if (node.attrs.hasBorders) flow.cellFrames.push(frame);
    return flow;
  });

  return {
    boxes: [...edgeBoxes, ...cellFlows.flatMap(({ boxes }) => boxes)],
    cellFrames: cellFlows.flatMap(({ cellFrames }) => cellFrames),
    bottom: getEdge(rowCount),
  };
}
