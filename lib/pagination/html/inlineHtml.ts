import { escapeMarkup } from '@/lib/common/escapeMarkup';
import type { PositionedNode } from '@/lib/pagination/inlineContent';
import { MARK_TAGS } from '@/lib/richText/markTags';

import { buildAtomHtml, type InlineContext } from './atomHtml';

/** The HTML parser drops or merges these, which would shift every later offset. */
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]/gu;

function buildNodeHtml({ node, offset }: PositionedNode, context: InlineContext): string {
  const html =
    node.type === 'text'
      ? escapeMarkup(node.text.replace(CONTROL_CHARACTERS, ' '))
      : buildAtomHtml(node, offset, context);
  return (node.marks ?? [])
    .filter(({ type }) => node.type === 'text' || type === 'underline')
    .reduceRight((inner, { type }) => `<${MARK_TAGS[type]}>${inner}</${MARK_TAGS[type]}>`, html);
}

export function buildInlineHtml(nodes: PositionedNode[], context: InlineContext): string {
  return nodes.map((node) => buildNodeHtml(node, context)).join('');
}
