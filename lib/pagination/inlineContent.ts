import { isImageNode } from '@/lib/richText/traversal';
import type { InlineNode } from '@/lib/richText/types';

export interface PositionedNode {
  node: InlineNode;
  offset: number;
}

export function getNodeSize(node: InlineNode): number {
  return node.type === 'text' ? node.text.length : 1;
}

export function getFloatSide(node: InlineNode): 'left' | 'right' | null {
  return isImageNode(node) && node.attrs.wrap !== 'inline' ? node.attrs.wrap : null;
}

/** Returns the content between the offsets `from` and `to`, cutting text nodes at both ends. */
export function sliceInlineContent(
  content: InlineNode[] = [],
  from = 0,
  to = Infinity,
): PositionedNode[] {
  const slice: PositionedNode[] = [];
  let nodeStart = 0;
  for (const node of content) {
    if (nodeStart >= to) break;
    const offset = Math.max(from, nodeStart);
    const nodeEnd = nodeStart + getNodeSize(node);
    if (offset < Math.min(nodeEnd, to)) {
      const slicedNode =
        node.type === 'text'
          ? { ...node, text: node.text.slice(offset - nodeStart, to - nodeStart) }
          : node;
      slice.push({ node: slicedNode, offset });
    }
    nodeStart = nodeEnd;
  }
  return slice;
}
