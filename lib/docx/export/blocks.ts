import type { FileChild } from 'docx';

import type { BlockNode, ListNode } from '@/lib/richText/types';

import { estimateHeightPt } from './estimateHeight';
import type { BlockContainer, ExportContext } from './exportContext';
import { convertTextBlock, type ListLabel } from './paragraphs';
import { createFallbackColumnBreak, createTableSpacer } from './spacers';
import { convertAnswerSpace, convertTable } from './tables';

function convertList(
  list: ListNode,
  container: BlockContainer,
  context: ExportContext,
): FileChild[] {
  const labels = context.listRegistry
    .registerList(list, container)
    .map((numbering) => ({ numbering, widthPt: list.attrs.indentPt }));
  const listIndentPt = container.listIndentPt + list.attrs.indentPt;

  return list.content.flatMap((item, itemIndex) => {
    const heightPt = estimateHeightPt(
      item,
      container.widthPt - listIndentPt,
      context.pageSetup.fontSizePt,
    );
    const itemContainer = {
      ...container,
      listDepth: container.listDepth + 1,
      listIndentPt,
      exceedsPage: container.exceedsPage || heightPt > context.textHeightPt,
    };
    return item.content.flatMap((block, blockIndex) =>
      convertBlock(block, itemContainer, context, blockIndex === 0 ? labels[itemIndex] : undefined),
    );
  });
}

function convertBlockContent(
  block: BlockNode,
  container: BlockContainer,
  context: ExportContext,
  label?: ListLabel,
): FileChild[] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return convertTextBlock(block, container, context, label);
    case 'orderedList':
    case 'bulletList':
      return convertList(block, container, context);
    case 'table': {
      const table = convertTable(block, container, (cellBlock, cellContainer) =>
        convertBlock(cellBlock, cellContainer, context),
      );
      return [table, createTableSpacer(block.attrs.keepWithNext)];
    }
    case 'answerSpace': {
      const table = context.componentCache.getComponent(JSON.stringify([block, container]), () =>
        convertAnswerSpace(block, container),
      );
      return [table, createTableSpacer(block.attrs.keepWithNext)];
    }
  }
}

export function convertBlock(
  block: BlockNode,
  container: BlockContainer,
  context: ExportContext,
  label?: ListLabel,
): FileChild[] {
  const children = convertBlockContent(block, container, context, label);
  // A node can recur, as a question's "OR" does, and only one occurrence may take the break.
  const startsColumn = context.columnStartNodes.delete(block);
  return startsColumn ? [createFallbackColumnBreak(), ...children] : children;
}
