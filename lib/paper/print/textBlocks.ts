import { MAX_INLINE_IMAGE_HEIGHT_PT } from '@/lib/richText/attributes';
import { createParagraph, createText } from '@/lib/richText/builders';
import { isImageNode, isRichTextEmpty } from '@/lib/richText/traversal';
import type {
  BlockNode,
  InlineNode,
  ParagraphNode,
  RichText,
  TableNode,
} from '@/lib/richText/types';

import { getPrintedBlocks } from './blockFormatting';
import type { PrintContext } from './printContext';
import { centerTallCells, fitTableColumns } from './tableLayout';
import { splitWideTable } from './tableSplitting';

/** True for a display equation or a tall image, which prints on a line of its own. */
function isDisplayNode(node: InlineNode | undefined): boolean {
  if (node?.type === 'equation') return node.attrs.isDisplay;
  return (
    isImageNode(node) &&
    node.attrs.wrap === 'inline' &&
    node.attrs.heightPt > MAX_INLINE_IMAGE_HEIGHT_PT
  );
}

export function isDisplayParagraph({ content = [] }: ParagraphNode): boolean {
  const printedNodes = content.filter((node) => !isRichTextEmpty(node));
  return printedNodes.length > 0 && printedNodes.every(isDisplayNode);
}

/** Splits `content` into alternating runs of text and of display nodes, without outer white space. */
function splitIntoRuns(content: InlineNode[]): InlineNode[][] {
  const runs: InlineNode[][] = [];
  for (const node of content) {
    const lastRun = runs.at(-1);
    if (isRichTextEmpty(node)) lastRun?.push(node);
    else if (lastRun && isDisplayNode(lastRun[0]) === isDisplayNode(node)) lastRun.push(node);
    else runs.push([node.type === 'text' ? { ...node, text: node.text.trimStart() } : node]);
  }
  return runs.map((run) => run.slice(0, run.findLastIndex((node) => !isRichTextEmpty(node)) + 1));
}

/** Centres display nodes under their text. Those before a blank are part of the sentence. */
function separateDisplayNodes(paragraph: ParagraphNode): ParagraphNode[] {
  const runs = splitIntoRuns(paragraph.content ?? []);
  if (runs.length < 2 || runs.at(-1)?.some(({ type }) => type === 'blank')) return [paragraph];
  return runs.map((run) =>
    createParagraph(run, isDisplayNode(run[0]) ? { align: 'center' } : paragraph.attrs),
  );
}

/** A table that is too wide for `widthPt` continues below. */
function buildTableBlocks(
  table: TableNode,
  widthPt: number,
  { t, layout: { pageSetup } }: PrintContext,
): BlockNode[] {
  return splitWideTable(table, widthPt, pageSetup).flatMap((part, index) => [
    ...(index > 0
      ? [createParagraph([createText(t('tableContinued'), 'italic')], { keepWithNext: true })]
      : []),
    centerTallCells(fitTableColumns(part, widthPt, pageSetup)),
  ]);
}

/** Fits the tables among `blocks` to the column, inside lists that indent them by `listIndentPt`. */
export function fitTables(
  blocks: BlockNode[],
  listIndentPt: number,
  context: PrintContext,
): BlockNode[] {
  const widthPt = context.columnWidthPt - listIndentPt;
  return blocks.flatMap((block) =>
    block.type === 'table' ? buildTableBlocks(block, widthPt, context) : [block],
  );
}

/** Returns the blocks of a stem or a passage. */
export function buildTextBlocks(richText: RichText): BlockNode[] {
  return getPrintedBlocks(richText).flatMap((block): BlockNode[] =>
    block.type === 'paragraph' ? separateDisplayNodes(block) : [block],
  );
}
