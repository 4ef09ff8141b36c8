import { getEquationKey, type RichTextAssets } from '@/lib/richText/assets';
import { getChildNodes, isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText, RichTextNode, TopLevelNode } from '@/lib/richText/types';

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

function isVisible(node: TopLevelNode): boolean {
  if (node.type === 'orderedList' || node.type === 'bulletList') return true;
  const isTextBlock = node.type === 'paragraph' || node.type === 'heading';
  const hasBorder = isTextBlock && (node.attrs.hasTopBorder || node.attrs.hasBottomBorder);
  return hasBorder || !isRichTextEmpty(node);
}

/**
 * Turns unsupported equations into text, which wraps like any other, and removes the empty
 * paragraphs and forced breaks at the end, which would print a blank last page.
 */
export function preparePrintBody(body: RichText, assets: RichTextAssets): RichText {
  const lastVisibleIndex = body.content.findLastIndex(isVisible);
  const content = body.content.filter(
    // A final section break stays, because it balances the columns before it.
    (node, index) => index <= lastVisibleIndex || node.type === 'sectionBreak',
  );
  return replaceUnsupportedEquations({ ...body, content }, assets) as RichText;
}
