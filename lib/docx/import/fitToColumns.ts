import { clamp } from '@/lib/common/numbers';
import { calculateColumnWidthPt, type PageSetup } from '@/lib/page/pageSetup';
import { measureTable } from '@/lib/richText/tableGeometry';
import type { ColumnCount, TextBlockNode, TopLevelNode } from '@/lib/richText/types';

/** Indents leave at least this much of a line for text. */
const MIN_LINE_WIDTH_PT = 36;

function fitTextBlock(
  { attrs, content = [] }: TextBlockNode,
  widthPt: number,
  listIndentPt: number,
): void {
  const maxIndentPt = Math.max(0, widthPt - listIndentPt - MIN_LINE_WIDTH_PT);
  attrs.indentPt = clamp(attrs.indentPt, 0, maxIndentPt);
  attrs.endIndentPt = clamp(attrs.endIndentPt, 0, maxIndentPt - attrs.indentPt);
  attrs.firstLineIndentPt = clamp(
    attrs.firstLineIndentPt,
    0 - attrs.indentPt,
    maxIndentPt - attrs.indentPt,
  );
  attrs.tabStops = attrs.tabStops.map((stop) => ({
    ...stop,
    positionPt: Math.min(stop.positionPt, widthPt),
  }));

  const lineWidthPt = Math.max(1, widthPt - listIndentPt - attrs.indentPt - attrs.endIndentPt);
  for (const node of content) {
    if (node.type !== 'picture' || node.attrs.widthPt <= lineWidthPt) continue;
    node.attrs.heightPt *= lineWidthPt / node.attrs.widthPt;
    node.attrs.widthPt = lineWidthPt;
  }
}

function fitBlock(node: TopLevelNode, widthPt: number, listIndentPt: number): void {
  if (node.type === 'paragraph' || node.type === 'heading') {
    fitTextBlock(node, widthPt, listIndentPt);
  } else if (node.type === 'orderedList' || node.type === 'bulletList') {
    node.attrs.indentPt = clamp((widthPt - listIndentPt) / 2, 0, node.attrs.indentPt);
    for (const block of node.content.flatMap((item) => item.content)) {
      fitBlock(block, widthPt, listIndentPt + node.attrs.indentPt);
    }
  } else if (node.type === 'table') {
    for (const { cell, contentWidthPt } of measureTable(node, widthPt - listIndentPt).rows.flat()) {
      for (const block of cell.content) fitBlock(block, contentWidthPt, 0);
    }
  }
}

/** Word lets indents, tab stops and pictures run into the margins. Clamps them, in place. */
export function fitToColumns(
  nodes: TopLevelNode[],
  pageSetup: PageSetup,
  initialColumnCount: ColumnCount,
): void {
  let columnCount = initialColumnCount;
  for (const node of nodes) {
    if (node.type === 'sectionBreak') columnCount = node.attrs.columns;
    fitBlock(node, calculateColumnWidthPt(pageSetup, columnCount), 0);
  }
}
