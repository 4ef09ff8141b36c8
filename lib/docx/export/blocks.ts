import type { Paragraph, Table } from 'docx';

import { PARAGRAPH_STYLE } from '@/lib/page/typography';
import type { BlockNode, ListNode } from '@/lib/richText/types';

import { convertToTwips } from '../units';
import type { BlockContainer, ExportContext } from './exportContext';
import { convertTextBlock, createSpacer, type ListLabel } from './paragraphs';
import { convertAnswerSpace, convertTable } from './tables';

/** Word has no space after a table, and joins two tables that have no paragraph between them. */
function createTableSpacer(keepWithNext: boolean): Paragraph {
  return createSpacer({
    keepNext: keepWithNext || undefined,
    spacing: { line: convertToTwips(PARAGRAPH_STYLE.spaceAfterPt), lineRule: 'exact' },
  });
}

function convertList(
  list: ListNode,
  container: BlockContainer,
  context: ExportContext,
): (Paragraph | Table)[] {
  const labels = context.listRegistry
    .registerList(list, container)
    .map((numbering) => ({ numbering, widthPt: list.attrs.indentPt }));
  const itemContainer = {
    ...container,
    listDepth: container.listDepth + 1,
    listIndentPt: container.listIndentPt + list.attrs.indentPt,
  };
  return list.content.flatMap((item, itemIndex) =>
    item.content.flatMap((block, blockIndex) =>
      convertBlock(block, itemContainer, context, blockIndex === 0 ? labels[itemIndex] : undefined),
    ),
  );
}

export function convertBlock(
  block: BlockNode,
  container: BlockContainer,
  context: ExportContext,
  label?: ListLabel,
): (Paragraph | Table)[] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return convertTextBlock(block, container, context, label);
    case 'orderedList':
    case 'bulletList':
      return convertList(block, container, context);
    case 'table': {
      const table = convertTable(block, container, (cellBlocks, cellContainer) =>
        cellBlocks.flatMap((cellBlock) => convertBlock(cellBlock, cellContainer, context)),
      );
      return [table, createTableSpacer(block.attrs.keepWithNext)];
    }
    case 'answerSpace':
      return [convertAnswerSpace(block, container), createTableSpacer(block.attrs.keepWithNext)];
  }
}
