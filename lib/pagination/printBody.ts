import { getEquationKey, type RichTextAssets } from '@/lib/richText/assets';
import { getChildNodes, isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText, RichTextNode } from '@/lib/richText/types';

import type { FlowBox } from './flow';
import { sliceInlineContent } from './inlineContent';
import type { DocumentLayout } from './layOutDocument';

export function replaceUnsupportedEquations(
  node: RichTextNode,
  assets: RichTextAssets,
): RichTextNode {
  if (node.type === 'equation') {
    const isRendered = assets.equations[getEquationKey(node.attrs)]?.status === 'rendered';
    return isRendered ? node : { type: 'text', text: node.attrs.latex || ' ' };
  }
  if (!('content' in node)) return node;
  const content = getChildNodes(node).map((child) => replaceUnsupportedEquations(child, assets));
  return { ...node, content } as RichTextNode;
}

/** Turns unsupported equations into text, which wraps like any other. */
export function preparePrintBody(body: RichText, assets: RichTextAssets): RichText {
  return replaceUnsupportedEquations(body, assets) as RichText;
}

function isPrinted({ content }: FlowBox): boolean {
  if (content.kind !== 'line') return content.block.kind !== 'break';
  const { block, line } = content;
  const nodes = sliceInlineContent(block.node.content, line.from, line.to);
  return (
    (block.label !== null && line.from === 0) || nodes.some(({ node }) => !isRichTextEmpty(node))
  );
}

/** Removes the last pages while they hold only empty lines and breaks. One page always remains. */
export function removeTrailingBlankPages(layout: DocumentLayout): DocumentLayout {
  const lastPrintedIndex = layout.pages.findLastIndex((fragments) =>
    fragments.some(({ boxes }) => boxes.some(isPrinted)),
  );
  return { ...layout, pages: layout.pages.slice(0, Math.max(1, lastPrintedIndex + 1)) };
}
