/** Writes lines as rich text, with hard-wrapped lines rejoined. */
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { createParagraph, createRichText, createText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { BlockNode, InlineNode, RichText } from '@/lib/richText/types';

import { hasText, type Line } from './line';
import { continuesSentence, isDisplayed } from './sentences';

type Paragraph = [Line, ...Line[]];

function haveSameEmphasis(left: InlineNode, right: InlineNode): boolean {
  return left.marks === right.marks || JSON.stringify(left.marks) === JSON.stringify(right.marks);
}

function mergeTextNodes(nodes: InlineNode[]): InlineNode[] {
  const mergedNodes: InlineNode[] = [];
  for (const node of nodes) {
    const lastNode = mergedNodes.at(-1);
    if (node.type === 'text' && lastNode?.type === 'text' && haveSameEmphasis(lastNode, node))
      mergedNodes[mergedNodes.length - 1] = { ...lastNode, text: lastNode.text + node.text };
    else mergedNodes.push(node);
  }
  return mergedNodes;
}

function normalizeSpaces(node: InlineNode): InlineNode[] {
  if (node.type !== 'text' || !/\t| {2}/.test(node.text)) return [node];
  return node.text
    .replace(/ +/g, ' ')
    .split(/(\t)/)
    .map((text) => (text === '\t' ? { type: 'tab' } : { ...node, text }));
}

/** The hyphen stays, as "well-known" and "den-sity" cannot be told apart. */
function breaksWord(previous: Line, line: Line): boolean {
  return /[a-z]{2}-$/.test(previous.text.slice(-3)) && /^(?!and |or )[a-z]{2}/.test(line.text);
}

function buildBlock([firstLine, ...otherLines]: Paragraph): BlockNode {
  if (firstLine.block) return firstLine.block;
  const nodes = [
    ...firstLine.nodes,
    ...otherLines.flatMap((line, index) =>
      breaksWord(otherLines[index - 1] ?? firstLine, line)
        ? line.nodes
        : [createText(' '), ...line.nodes],
    ),
  ];
  const align = (isDisplayed(firstLine) && firstLine.align) || 'start';
  return createParagraph(mergeTextNodes(nodes).flatMap(normalizeSpaces), { align });
}

function groupParagraphs(lines: Line[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let hasList = false;
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    const label = lines.length > 1 ? parseItemLabel(line.text) : null;
    // With no list above it, "2." ends a wrapped sentence.
    hasList ||= label !== null && (label.value === 1 || label.style !== 'decimal');
    const isListItem = hasList && label !== null;
    const isWrapped = previous && !isListItem && continuesSentence(previous, line);
    const sharesLine = previous && !previous.block && line.isInline;
    if (isWrapped || sharesLine) paragraphs.at(-1)?.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}

export function writeRichText(lines: Line[]): RichText {
  return createRichText(groupParagraphs(lines.filter(hasText)).map(buildBlock));
}

/** The text as it was typed, for a field that holds no rich text. */
export function writePlainText(lines: Line[]): string {
  return getPlainText(writeRichText(lines)).replaceAll('\t', ' ');
}
