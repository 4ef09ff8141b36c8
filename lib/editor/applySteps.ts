import type { Node } from 'prosemirror-model';
import { Step, Transform } from 'prosemirror-transform';

import { proseMirrorSchema } from '@/lib/richText/schema';
import type { RichText, RichTextNode } from '@/lib/richText/types';

// With both caches, an edit converts only the blocks that it changed.
const nodesByContent = new WeakMap<RichText, Node>();
const blocksByNode = new WeakMap<Node, RichTextNode>();

function parseContent(content: RichText): Node {
  const root = proseMirrorSchema.nodeFromJSON(content);
  content.content.forEach((block, index) => blocksByNode.set(root.child(index), block));
  return root;
}

function serializeBlock(node: Node): RichTextNode {
  const cachedBlock = blocksByNode.get(node);
  if (cachedBlock) return cachedBlock;
  const block: RichTextNode = node.firstChild?.isBlock
    ? { ...node.copy().toJSON(), content: node.children.map(serializeBlock) }
    : node.toJSON();
  blocksByNode.set(node, block);
  return block;
}

/**
 * Applies ProseMirror steps in their JSON form. Unchanged top-level blocks keep their identity.
 * Throws when a step does not fit `content`.
 */
export function applySteps(content: RichText, steps: unknown[]): RichText {
  const transform = new Transform(nodesByContent.get(content) ?? parseContent(content));
  for (const step of steps) transform.step(Step.fromJSON(proseMirrorSchema, step));
  const result = serializeBlock(transform.doc) as RichText;
  nodesByContent.set(result, transform.doc);
  return result;
}
