import { Fragment, type Node } from 'prosemirror-model';

import { getNodeSize, sliceInlineContent } from '@/lib/pagination/inlineContent';
import { replaceUnsupportedEquations } from '@/lib/pagination/printBody';
import { proseMirrorSchema } from '@/lib/richText/schema';
import type { InlineNode, RichTextNode, TextBlockNode, TextNode } from '@/lib/richText/types';

import type { PageAssets } from './pageAssets';

/** The text that prints in place of an equation that has no rendering. */
export interface EquationSourceNode extends TextNode {
  isEquationSource: true;
  isLoading: boolean;
}

export function isEquationSource(node: InlineNode): node is EquationSourceNode {
  return 'isEquationSource' in node;
}

/** Converts an offset in a printed block to the editor's, where an equation's source counts as 1. */
export function convertPrintOffset(block: TextBlockNode, printOffset: number): number {
  return sliceInlineContent(block.content, 0, printOffset).reduce(
    (offset, { node }) => offset + (isEquationSource(node) ? 1 : getNodeSize(node)),
    0,
  );
}

function listUnmarkedChildren(node: Node): readonly Node[] {
  if (!node.isTextblock) return node.children;
  const { continuation } = proseMirrorSchema.marks;
  return Fragment.from(
    node.children.map((child) => child.mark(continuation.removeFromSet(child.marks))),
  ).content;
}

/**
 * Converts the editor's nodes to the rich text that is printed. An unchanged node converts to the
 * same object, by which the text measurer finds its cached lines.
 */
export class PrintNodeConverter {
  private readonly finalNodes = new WeakMap<Node, RichTextNode>();
  /** Nodes that hold an equation whose rendering has not arrived. */
  private provisionalNodes = new WeakMap<Node, RichTextNode>();

  constructor(private readonly assets: PageAssets) {}

  discardProvisionalNodes(): void {
    this.provisionalNodes = new WeakMap();
  }

  convertNode(node: Node): RichTextNode {
    const cachedNode = this.finalNodes.get(node) ?? this.provisionalNodes.get(node);
    if (cachedNode) return cachedNode;
    if (node.childCount === 0) return this.convertLeaf(node);

    const children = listUnmarkedChildren(node);
    const content = children.map((child) => this.convertNode(child));
    const isFinal = !children.some((child) => this.provisionalNodes.has(child));
    return this.cacheNode(
      node,
      { type: node.type.name, attrs: node.attrs, content } as RichTextNode,
      isFinal,
    );
  }

  private convertLeaf(node: Node): RichTextNode {
    const leaf: RichTextNode = node.toJSON();
    if (leaf.type !== 'equation') return this.cacheNode(node, leaf, true);
    const isLoaded = this.assets.requestEquation(leaf);
    const printNode = replaceUnsupportedEquations(leaf, this.assets.loaded);
    if (printNode.type !== 'text') return printNode;
    const sourceNode: EquationSourceNode = {
      ...printNode,
      isEquationSource: true,
      isLoading: !isLoaded,
    };
    return this.cacheNode(node, sourceNode, isLoaded);
  }

  private cacheNode(node: Node, printNode: RichTextNode, isFinal: boolean): RichTextNode {
    (isFinal ? this.finalNodes : this.provisionalNodes).set(node, printNode);
    return printNode;
  }
}
