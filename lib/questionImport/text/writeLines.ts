/** Writes lines as rich text, with hard-wrapped lines rejoined. */
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { createParagraph, createRichText, createText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { BlockNode, InlineNode, RichText } from '@/lib/richText/types';

import { hasText, sliceNodes, type Line } from './line';
import { continuesSentence, isDisplayed } from './sentences';

type Paragraph = [Line, ...Line[]];

const CLOSING_HYPHEN = /[a-z]{2}-$/;
/** "two- and three-digit" is not one word. */
const WORD_CONTINUATION = /^(?!and |or )[a-z]{2}/;
/** Only before these is a hyphen surely the page's: "settle-ment", but "well-known". */
const SUFFIX =
  /^(?:[ts]ion|ment|ture|[a-z]?ity|[a-z]?ous|[ae]nce|tive|cal|ing|ness|ly|[gnstvz]?ed)s?\b/;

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

/** Returns the nodes of `line` with what joins it to `nextLine`. */
function joinToNextLine(line: Line, nextLine: Line | undefined): InlineNode[] {
  if (!nextLine) return line.nodes;
  const breaksWord =
    CLOSING_HYPHEN.test(line.text.slice(-3)) && WORD_CONTINUATION.test(nextLine.text);
  if (!breaksWord) return [...line.nodes, createText(' ')];
  return SUFFIX.test(nextLine.text) ? sliceNodes(line, 0, line.text.length - 1) : line.nodes;
}

function buildBlock(lines: Paragraph): BlockNode {
  const [firstLine] = lines;
  if (firstLine.block) return firstLine.block;
  const nodes = lines.flatMap((line, index) => joinToNextLine(line, lines[index + 1]));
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
