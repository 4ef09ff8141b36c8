/** Rich text's marks, which are called emphasis here because a question has marks too. */
import { createText } from '@/lib/richText/builders';
import type { InlineNode, MarkType } from '@/lib/richText/types';

import type { Line } from './line';

function listEmphases({ marks = [] }: InlineNode): MarkType[] {
  return marks.map(({ type }) => type);
}

export function addEmphasis(nodes: InlineNode[], emphasis: MarkType): InlineNode[] {
  return nodes.map((node) =>
    node.type === 'text' ? createText(node.text, emphasis, ...listEmphases(node)) : node,
  );
}

/** True when all the text of `line` has `emphasis`. */
export function isEmphasized({ nodes }: Line, emphasis: MarkType): boolean {
  const textNodes = nodes.filter((node) => node.type === 'text' && node.text.trim() !== '');
  return textNodes.length > 0 && textNodes.every((node) => listEmphases(node).includes(emphasis));
}

export function removeEmphasis(line: Line, emphasis: MarkType): Line {
  const nodes = line.nodes.map((node) =>
    node.type === 'text'
      ? createText(node.text, ...listEmphases(node).filter((type) => type !== emphasis))
      : node,
  );
  return { ...line, nodes };
}
