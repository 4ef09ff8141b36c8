import { joinLatex } from '@/lib/math/latexReader';

import type { MathNode, Row, Structure } from './types';

function needsBraces({ delimiters }: Structure, slotIndex: number, slotLatex: string): boolean {
  const closingDelimiter = delimiters[slotIndex + 1] ?? '';
  // A "]" would end an optional argument early.
  if (closingDelimiter.startsWith(']')) return slotLatex.includes(']');
  // LaTeX ignores a grid's last row when it is empty.
  return closingDelimiter.startsWith('\\end') && slotLatex === '';
}

/** Writes `structure` around the LaTeX of each of its slots. */
export function fillStructure(structure: Structure, slotSources: string[]): string {
  return joinLatex(
    structure.delimiters.flatMap((delimiter, index) => {
      const source = slotSources[index] ?? '';
      return [delimiter, needsBraces(structure, index, source) ? `{${source}}` : source];
    }),
  );
}

function serializeNode(node: MathNode): string {
  return node.type === 'atom' ? node.latex : fillStructure(node, node.slots.map(serializeLatex));
}

export function serializeLatex(row: Row): string {
  return joinLatex(row.map(serializeNode));
}
