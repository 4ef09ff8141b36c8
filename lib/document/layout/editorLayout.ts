import type { Node } from 'prosemirror-model';

import { listTextBlocks, type Block } from '@/lib/pagination/blocks';
import { locateOnPage } from '@/lib/pagination/html/pageHtml';
import type { DocumentLayout } from '@/lib/pagination/layOutDocument';
import type { Rectangle } from '@/lib/pagination/pageGeometry';
import type { Fragment } from '@/lib/pagination/paginateSections';

/** The printed layout, with its pages stacked on one canvas and its blocks tied to the editor's. */
export interface EditorLayout extends DocumentLayout {
  /** The distance between the top edges of two consecutive pages. */
  pagePitch: number;
  /** The position before each block's node. Tables have none: their cells hold the blocks. */
  blockPositions: Map<Block, number>;
  sectionBreakPositions: number[];
}

/** `layout` must be that of `doc`. Its blocks are matched to the nodes by their order. */
export function createEditorLayout(
  layout: DocumentLayout,
  doc: Node,
  pageGap: number,
): EditorLayout {
  const leafBlocks: Block[] = [];
  for (const { blocks } of layout.sections) {
    for (const block of blocks) {
      if (block.kind === 'table') leafBlocks.push(...listTextBlocks([block]));
      else leafBlocks.push(block);
    }
  }

  const blockPositions = new Map<Block, number>();
  const sectionBreakPositions: number[] = [];
  doc.descendants((node, position) => {
    if (!node.isTextblock && !node.isAtom) return true;
    const block = leafBlocks[blockPositions.size];
    if (node.type.name === 'sectionBreak') sectionBreakPositions.push(position);
    else if (block) blockPositions.set(block, position);
    return false;
  });
  return {
    ...layout,
    pagePitch: layout.geometry.height + pageGap,
    blockPositions,
    sectionBreakPositions,
  };
}

/** Converts `area` from the flow coordinates of `fragment` to canvas coordinates. */
export function locateOnCanvas(
  area: Rectangle,
  fragment: Fragment,
  { geometry, pagePitch }: EditorLayout,
): Rectangle {
  const pageArea = locateOnPage(area, fragment, geometry);
  return { ...pageArea, top: fragment.pageIndex * pagePitch + pageArea.top };
}
