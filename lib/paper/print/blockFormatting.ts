import { createParagraph, createText } from '@/lib/richText/builders';
import { isBlockNode, isRichTextEmpty } from '@/lib/richText/traversal';
import type {
  BlockNode,
  ParagraphAttrs,
  ParagraphNode,
  RichText,
  TabNode,
} from '@/lib/richText/types';

import { hasOnlyTallImages } from './imageBlocks';

export const TAB: TabNode = { type: 'tab' };

/** Returns the blocks of `richText` without the empty lines before and after them. */
export function getPrintedBlocks(richText: RichText): BlockNode[] {
  const blocks = richText.content.filter(isBlockNode);
  const hasContent = blocks.map((block) => !isRichTextEmpty(block));
  return blocks.slice(hasContent.indexOf(true), hasContent.lastIndexOf(true) + 1);
}

/** True for a paragraph whose text begins at its indent, which is where tab stops work. */
export function isStartAlignedParagraph(block: BlockNode | undefined): block is ParagraphNode {
  return (
    block?.type === 'paragraph' &&
    (block.attrs.align === 'start' || block.attrs.align === 'justify')
  );
}

/** Sets `attrs` on a paragraph or heading, and leaves any other block as it is. */
export function formatTextBlock(block: BlockNode, attrs: Partial<ParagraphAttrs>): BlockNode {
  if (block.type === 'paragraph') return { ...block, attrs: { ...block.attrs, ...attrs } };
  if (block.type === 'heading') return { ...block, attrs: { ...block.attrs, ...attrs } };
  return block;
}

/** Where `blocks` starts with a list, table or tall image, an empty paragraph carries the space. */
export function addSpaceBefore(blocks: BlockNode[], spaceBeforePt: number): BlockNode[] {
  const [firstBlock, ...otherBlocks] = blocks;
  return firstBlock?.type === 'paragraph' && !hasOnlyTallImages(firstBlock)
    ? [formatTextBlock(firstBlock, { spaceBeforePt }), ...otherBlocks]
    : [createParagraph([], { spaceBeforePt }), ...blocks];
}

function keepBlockTogether(block: BlockNode, keepWithNext: boolean): BlockNode {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return formatTextBlock(block, { keepTogether: true, keepWithNext });
    case 'table':
      return { ...block, attrs: { ...block.attrs, keepTogether: true, keepWithNext } };
    case 'answerSpace':
      return { ...block, attrs: { ...block.attrs, keepWithNext } };
    case 'orderedList':
    case 'bulletList':
      return {
        ...block,
        content: block.content.map((item, index, items) => ({
          ...item,
          content: keepBlocksTogether(item.content, keepWithNext || index < items.length - 1),
        })),
      };
  }
}

/** Makes `blocks` one unit for pagination, joined to what follows when `keepWithNext` is set. */
export function keepBlocksTogether(blocks: BlockNode[], keepWithNext = false): BlockNode[] {
  return blocks.map((block, index) =>
    keepBlockTogether(block, keepWithNext || index < blocks.length - 1),
  );
}

function indentBlock(block: BlockNode, indentPt: number): BlockNode {
  if (block.type !== 'paragraph' && block.type !== 'heading') return block;
  return formatTextBlock(block, { indentPt: block.attrs.indentPt + indentPt });
}

export interface LabelPosition {
  /** From the edge of the column or table cell. */
  startPt: number;
  widthPt: number;
}

/**
 * Indents `blocks` and hangs `label` before their first line. The label is text rather than a list
 * number, because a list cannot put two labels on one line, as in "5. (a) (i)".
 */
export function addHangingLabel(
  label: string,
  blocks: BlockNode[],
  { startPt, widthPt }: LabelPosition,
): BlockNode[] {
  const [firstBlock, ...otherBlocks] = blocks;
  if (!isStartAlignedParagraph(firstBlock))
    return addHangingLabel(label, [createParagraph(), ...blocks], { startPt, widthPt });

  const labelledParagraph = createParagraph(
    [createText(label), TAB, ...(firstBlock.content ?? [])],
    {
      ...firstBlock.attrs,
      firstLineIndentPt: Math.min(firstBlock.attrs.firstLineIndentPt, 0) - widthPt,
      tabStops: [{ positionPt: startPt + widthPt, align: 'left' }, ...firstBlock.attrs.tabStops],
    },
  );
  return [labelledParagraph, ...otherBlocks].map((block) => indentBlock(block, widthPt));
}
