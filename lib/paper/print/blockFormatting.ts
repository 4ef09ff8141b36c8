import { createParagraph, createText } from '@/lib/richText/builders';
import { isBlockNode, isRichTextEmpty } from '@/lib/richText/traversal';
import type {
  BlockNode,
  ParagraphAttrs,
  ParagraphNode,
  RichText,
  TabNode,
} from '@/lib/richText/types';

export const TAB: TabNode = { type: 'tab' };
export const ITEM_SPACING_PT = 9;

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

/** Keeps text clear of the table or answer space above it, also from one list item to the next. */
export function addSpaceAfterRules(blocks: BlockNode[]): BlockNode[] {
  let followsRule = false;

  function addSpace(block: BlockNode): BlockNode {
    if (block.type === 'orderedList') {
      const content = block.content.map((item) => ({
        ...item,
        content: item.content.map(addSpace),
      }));
      return { ...block, content };
    }
    const spacedBlock = followsRule
      ? formatTextBlock(block, { spaceBeforePt: ITEM_SPACING_PT })
      : block;
    followsRule = block.type === 'table' || block.type === 'answerSpace';
    return spacedBlock;
  }

  return blocks.map(addSpace);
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

export function indentBlock(block: BlockNode, indentPt: number): BlockNode {
  if (block.type !== 'paragraph' && block.type !== 'heading') return block;
  return formatTextBlock(block, { indentPt: block.attrs.indentPt + indentPt });
}

/** Distances from the column's edge. */
export interface TextPosition {
  startPt: number;
  /** Where tables and answer spaces start: `startPt` less the width of any typed labels. */
  listIndentPt: number;
}

/** Starts `blocks` with an empty paragraph unless a label can hang before their first line. */
export function addLabelLine(blocks: BlockNode[]): [ParagraphNode, ...BlockNode[]] {
  const [firstBlock, ...otherBlocks] = blocks;
  return isStartAlignedParagraph(firstBlock)
    ? [firstBlock, ...otherBlocks]
    : [createParagraph(), ...blocks];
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
  const [firstBlock, ...otherBlocks] = addLabelLine(blocks);
  const labeledParagraph = createParagraph(
    [createText(label), TAB, ...(firstBlock.content ?? [])],
    {
      ...firstBlock.attrs,
      firstLineIndentPt: Math.min(firstBlock.attrs.firstLineIndentPt, 0) - widthPt,
      tabStops: [{ positionPt: startPt + widthPt, align: 'left' }, ...firstBlock.attrs.tabStops],
    },
  );
  return [labeledParagraph, ...otherBlocks].map((block) => indentBlock(block, widthPt));
}
