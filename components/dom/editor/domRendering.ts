/** How the schema's nodes and marks become DOM, in the editor and on the clipboard. */

import { DOMSerializer, type DOMOutputSpec, type Node } from 'prosemirror-model';
import type { MarkViewConstructor, NodeViewConstructor } from 'prosemirror-view';

import { MARK_TAGS } from '@/lib/richText/markTags';
import { getPlainText } from '@/lib/richText/traversal';
import type { RichTextNode } from '@/lib/richText/types';

type NodeName = Exclude<RichTextNode['type'], 'doc' | 'text'>;

/** The attributes from which `richTextParser` restores what HTML cannot express of a node. */
function describeNode(node: Node): Record<string, string> {
  return { 'data-node': node.type.name, 'data-attrs': JSON.stringify(node.attrs) };
}

function renderTextBlock(tagName: string, node: Node): DOMOutputSpec {
  const { attrs } = node;
  return [
    tagName,
    { ...describeNode(node), dir: attrs.direction, style: `text-align: ${attrs.align}` },
    0,
  ];
}

/** The text is what other apps receive when the node is copied. */
function renderInlineAtom(node: Node): DOMOutputSpec {
  return ['span', describeNode(node), getPlainText(node.toJSON())];
}

function renderBlockAtom(node: Node): DOMOutputSpec {
  return ['div', describeNode(node)];
}

const NODE_RENDERERS: Record<NodeName, (node: Node) => DOMOutputSpec> = {
  paragraph: (node) => renderTextBlock('p', node),
  heading: (node) => renderTextBlock(`h${node.attrs.level}`, node),
  orderedList: (node) => ['ol', { ...describeNode(node), start: node.attrs.start }, 0],
  bulletList: () => ['ul', 0],
  listItem: () => ['li', 0],
  table: (node) => ['table', describeNode(node), ['tbody', 0]],
  tableRow: () => ['tr', 0],
  tableCell: ({ attrs }) => ['td', { colspan: attrs.colspan, rowspan: attrs.rowspan }, 0],
  answerSpace: renderBlockAtom,
  pageBreak: renderBlockAtom,
  columnBreak: renderBlockAtom,
  sectionBreak: renderBlockAtom,
  equation: renderInlineAtom,
  figure: renderInlineAtom,
  picture: renderInlineAtom,
  blank: renderInlineAtom,
  tab: renderInlineAtom,
  hardBreak: () => ['br'],
};

export const richTextSerializer = new DOMSerializer(
  NODE_RENDERERS,
  Object.fromEntries(
    Object.entries(MARK_TAGS).map(([name, tagName]) => [name, (): DOMOutputSpec => [tagName, 0]]),
  ),
);

export const STATIC_NODE_VIEWS: Record<string, NodeViewConstructor> = Object.fromEntries(
  Object.entries(NODE_RENDERERS).map(([name, renderNode]) => [
    name,
    (node: Node) => DOMSerializer.renderSpec(document, renderNode(node)),
  ]),
);

export const MARK_VIEWS: Record<string, MarkViewConstructor> = Object.fromEntries(
  Object.entries(MARK_TAGS).map(([name, tagName]) => [
    name,
    () => ({ dom: document.createElement(tagName) }),
  ]),
);
