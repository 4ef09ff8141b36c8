import { convertDevanagariDigits } from '@/lib/common/numbers';
import { createText } from '@/lib/richText/builders';
import type { Alignment, AnswerSpaceNode, InlineNode, TableNode } from '@/lib/richText/types';

/** Stands for an equation, image or table in `Line.text`. */
export const OBJECT_CHARACTER = '\uFFFC';

/** One line of the input, or a slice of one. */
export interface Line {
  nodes: InlineNode[];
  /** What patterns match: `nodes` with ASCII digits, and one character per node that is not text. */
  text: string;
  /** The count of leading spaces, or its equivalent for a nested list. */
  indent: number;
  /** True after an empty line or a horizontal rule. */
  followsGap: boolean;
  isHeading?: boolean;
  align?: Alignment;
  /** Set in place of `nodes`. */
  block?: TableNode | AnswerSpaceNode;
  /** True for a slice that did not start its line. */
  isInline?: boolean;
  /** Set where the role is known: from a table's column, or from a merge in the review. */
  role?: 'stem' | 'option' | 'answer' | 'merged';
  /** On a question's first line: the value of its table row's marks column. */
  rowMarks?: number;
  /** What was removed as a label, on this line or just below it, but may have been content. */
  doubtfulLabels?: string[];
}

/** The lines of one table cell. */
export type Cell = Line[];

function getNodeText(node: InlineNode): string {
  if (node.type === 'text') return node.text;
  return node.type === 'blank' ? '_' : OBJECT_CHARACTER;
}

export function replaceNodes(line: Line, nodes: InlineNode[]): Line {
  return { ...line, nodes, text: convertDevanagariDigits(nodes.map(getNodeText).join('')) };
}

export function createLine(text: string, fields: Partial<Line> = {}): Line {
  const nodes = text ? [createText(text)] : [];
  return { nodes, text: convertDevanagariDigits(text), indent: 0, followsGap: false, ...fields };
}

export function addDoubtfulLabel(line: Line, label: string): Line {
  return { ...line, doubtfulLabels: [...(line.doubtfulLabels ?? []), label] };
}

export function hasText({ text }: Line): boolean {
  return text !== '';
}

export function isPlainText({ block, nodes }: Line): boolean {
  return !block && nodes.every(({ type }) => type === 'text');
}

export function createBlockLine(block: TableNode | AnswerSpaceNode): Line {
  return createLine('', { block, text: OBJECT_CHARACTER });
}

/** `start` and `end` are offsets in the line's `text`. */
export function sliceNodes({ nodes }: Line, start: number, end = Infinity): InlineNode[] {
  const slicedNodes: InlineNode[] = [];
  let offset = 0;
  // Indexed, because an iterator is slow without a JIT and this runs for every label.
  for (let index = 0; offset < end && start < end; index++) {
    const node = nodes[index];
    if (!node) break;
    const length = node.type === 'text' ? node.text.length : 1;
    if (offset + length > start) {
      slicedNodes.push(
        node.type === 'text'
          ? { ...node, text: node.text.slice(Math.max(0, start - offset), end - offset) }
          : node,
      );
    }
    offset += length;
  }
  return slicedNodes;
}

/** Returns a range of `line` without the white space at its ends. */
export function sliceLine(line: Line, start: number, end = line.text.length): Line {
  const untrimmedText = line.text.slice(start, end);
  const text = untrimmedText.trim();
  if (text.length === line.text.length) return line;
  const textStart = start + untrimmedText.length - untrimmedText.trimStart().length;
  return { ...line, text, nodes: sliceNodes(line, textStart, textStart + text.length) };
}

export function removeRange(line: Line, start: number, end: number): Line {
  return sliceLine(
    replaceNodes(line, [...sliceNodes(line, 0, start), ...sliceNodes(line, end)]),
    0,
  );
}

export function replaceRange(line: Line, start: number, end: number, text: string): Line {
  return replaceNodes(line, [
    ...sliceNodes(line, 0, start),
    createText(text),
    ...sliceNodes(line, end),
  ]);
}

/** Removes the first match of `pattern`. Returns `line` itself when there is none. */
export function removeMatch(line: Line, pattern: RegExp): Line {
  const match = pattern.exec(line.text);
  return match ? removeRange(line, match.index, match.index + match[0].length) : line;
}

/** Replaces each match of the global `pattern`, except where `convertMatch` returns `null`. */
export function replaceMatches(
  line: Line,
  pattern: RegExp,
  convertMatch: (match: RegExpExecArray) => InlineNode[] | null,
): Line {
  // `matchAll` copies its pattern, which costs more than this search.
  if (line.text.search(pattern) < 0) return line;
  const nodes: InlineNode[] = [];
  let offset = 0;
  for (const match of line.text.matchAll(pattern)) {
    const replacement = convertMatch(match);
    if (!replacement) continue;
    nodes.push(...sliceNodes(line, offset, match.index), ...replacement);
    offset = match.index + match[0].length;
  }
  return offset === 0 ? line : replaceNodes(line, [...nodes, ...sliceNodes(line, offset)]);
}

/** Puts `label` before the first of `lines`, or on a line of its own before a table. */
export function prependLabel(label: string, lines: Line[], fields: Partial<Line> = {}): Line[] {
  const [firstLine, ...otherLines] = lines;
  if (!firstLine || firstLine.block) return [createLine(label, fields), ...lines];
  const nodes = [createText(`${label} `), ...firstLine.nodes];
  return [replaceNodes({ ...firstLine, ...fields }, nodes), ...otherLines];
}

export function hasBlank({ nodes }: Line): boolean {
  return nodes.some(({ type }) => type === 'blank');
}

export function joinTexts(lines: Line[]): string {
  return lines
    .map(({ text }) => text)
    .join(' ')
    .trim();
}
