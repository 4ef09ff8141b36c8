import { createParagraph } from '@/lib/richText/builders';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import type { BlockNode, InlineNode, ParagraphNode } from '@/lib/richText/types';

/** About three lines of text. */
const MAX_INLINE_IMAGE_HEIGHT_PT = 48;

function isTallImage(node: InlineNode | undefined): boolean {
  return (
    (node?.type === 'figure' || node?.type === 'picture') &&
    node.attrs.wrap === 'inline' &&
    node.attrs.heightPt > MAX_INLINE_IMAGE_HEIGHT_PT
  );
}

/** Splits `content` into alternating runs of text and of tall images. White space starts no run. */
function splitIntoRuns(content: InlineNode[]): InlineNode[][] {
  const runs: InlineNode[][] = [];
  for (const node of content) {
    const lastRun = runs.at(-1);
    if (isRichTextEmpty(node)) lastRun?.push(node);
    else if (lastRun && isTallImage(lastRun[0]) === isTallImage(node)) lastRun.push(node);
    else runs.push([node]);
  }
  return runs;
}

export function hasOnlyTallImages({ content = [] }: ParagraphNode): boolean {
  const runs = splitIntoRuns(content);
  return runs.length === 1 && content.some(isTallImage);
}

/**
 * Moves the tall images of a paragraph of text to centred lines of their own, because text beside
 * an image sits at its bottom edge. Images before a blank are part of the sentence and stay in it.
 */
export function separateTallImages(block: BlockNode): BlockNode[] {
  if (block.type !== 'paragraph' || !block.content) return [block];
  const runs = splitIntoRuns(block.content);
  if (runs.length < 2 || runs.at(-1)?.some(({ type }) => type === 'blank')) return [block];
  return runs.map((run) =>
    createParagraph(run, isTallImage(run[0]) ? { align: 'center' } : block.attrs),
  );
}
