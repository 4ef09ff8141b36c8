/** The last stage: lines become rich text again, with hard-wrapped lines rejoined. */
import { createParagraph, createRichText, createText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { BlockNode, InlineNode, RichText } from '@/lib/richText/types';

import type { Line } from './line';
import { parseItemLabel } from '../labels/itemLabel';

/** A line of this length may have been broken by the width of a page. */
const MIN_FULL_LINE_LENGTH = 40;
const SENTENCE_END = /[.?!:।|]["'”’)]?$/;
const CAPTION =
  /^(?:•|[A-Z\u0900-\u097F][^\s:]*(?: [^\s:]{1,5})? ?:|(?:Assertion|Reason|Statement)\b)/;
const OPEN_ENDING =
  /(?:,|\b(?:the|an?|of|in|on|at|to|by|and|or|if|is|are|was|from|with|that|for))$/;
const WORD = /[a-z]{3}|[\u0900-\u097F]/i;

function isDisplayed({ block, nodes }: Line): boolean {
  return (
    block !== undefined ||
    nodes.every(
      (node) =>
        node.type === 'picture' ||
        node.type === 'figure' ||
        (node.type === 'equation' && node.attrs.isDisplay),
    )
  );
}

export function endsSentence({ text }: Line): boolean {
  return SENTENCE_END.test(text.slice(-2));
}

/** True when `line` carries on a sentence that `previous` leaves unfinished. */
export function continuesSentence(previous: Line, line: Line): boolean {
  if (line.followsGap || previous.isHeading || isDisplayed(previous) || isDisplayed(line))
    return false;
  if (endsSentence(previous) || CAPTION.test(line.text)) return false;
  if (previous.text === 'OR') return false;
  if (OPEN_ENDING.test(previous.text.slice(-6))) return true;
  const areEquations =
    previous.text.includes('=') && line.text.includes('=') && !WORD.test(line.text);
  if (areEquations || !WORD.test(previous.text + line.text)) return false;
  return !/^[A-Z]/.test(line.text) || previous.text.length >= MIN_FULL_LINE_LENGTH;
}

function haveSameMarks(left: InlineNode, right: InlineNode): boolean {
  return left.marks === right.marks || JSON.stringify(left.marks) === JSON.stringify(right.marks);
}

function mergeTextNodes(nodes: InlineNode[]): InlineNode[] {
  const mergedNodes: InlineNode[] = [];
  for (const node of nodes) {
    const lastNode = mergedNodes.at(-1);
    if (node.type === 'text' && lastNode?.type === 'text' && haveSameMarks(lastNode, node))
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

function buildBlock(firstLine: Line, otherLines: Line[]): BlockNode {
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

export function writeRichText(lines: Line[]): RichText {
  const paragraphs: [Line, ...Line[]][] = [];
  let hasList = false;
  for (const line of lines.filter(({ text }) => text !== '')) {
    const paragraph = paragraphs.at(-1);
    const previous = paragraph?.at(-1);
    const label = lines.length > 1 ? parseItemLabel(line.text) : null;
    // With no list above it, "2." ends a wrapped sentence.
    hasList ||= label !== null && (label.value === 1 || label.style !== 'decimal');
    const isWrapped = previous && !(label && hasList) && continuesSentence(previous, line);
    if (isWrapped || (previous && !previous.block && line.isInline)) paragraph?.push(line);
    else paragraphs.push([line]);
  }
  return createRichText(
    paragraphs.map(([firstLine, ...otherLines]) => buildBlock(firstLine, otherLines)),
  );
}

/** The text as it was typed, for a field that holds no rich text. */
export function writePlainText(lines: Line[]): string {
  return getPlainText(writeRichText(lines)).replaceAll('\t', ' ');
}
