import type { Node } from 'prosemirror-model';
import { Step, Transform } from 'prosemirror-transform';

import { proseMirrorSchema } from '@/lib/richText/schema';
import type { RichText, TopLevelNode } from '@/lib/richText/types';

// With both caches, an edit converts only the blocks that it changed.
const nodesByContent = new WeakMap<RichText, Node>();
const blocksByNode = new WeakMap<Node, TopLevelNode>();

function parseContent(content: RichText): Node {
  const root = proseMirrorSchema.nodeFromJSON(content);
  content.content.forEach((block, index) => blocksByNode.set(root.child(index), block));
  return root;
}

function serializeBlock(node: Node): TopLevelNode {
  const block = blocksByNode.get(node) ?? (node.toJSON() as TopLevelNode);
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
  const result: RichText = { type: 'doc', content: transform.doc.children.map(serializeBlock) };
  nodesByContent.set(result, transform.doc);
  return result;
}
