import { createText } from '@/lib/richText/builders';
import type { ForcedBreakNode, InlineNode, MarkType, TextBlockNode } from '@/lib/richText/types';

import { isDisplayEquation } from '../conventions';
import type { FlatBlock, Marker } from './importContext';
import type { MammothElement, MammothRun } from './mammothTree';

type ParagraphChild = InlineNode | ForcedBreakNode;

const BREAK_NODES = {
  line: { type: 'hardBreak' },
  page: { type: 'pageBreak' },
  column: { type: 'columnBreak' },
} as const;

function getMarkTypes(run: MammothRun): MarkType[] {
  const markTypes: MarkType[] = run.verticalAlignment === 'baseline' ? [] : [run.verticalAlignment];
  if (run.isBold) markTypes.push('bold');
  if (run.isItalic) markTypes.push('italic');
  if (run.isUnderline) markTypes.push('underline');
  return markTypes;
}

function mapText(text: string, markTypes: MarkType[]): InlineNode[] {
  return text
    .replace(/[\r\n]+/g, ' ')
    .split(/(\t)/)
    .filter(Boolean)
    .map((part) => {
      const node = createText(part, ...markTypes);
      return part === '\t' ? { type: 'tab', ...(node.marks && { marks: node.marks }) } : node;
    });
}

function mapInline(
  element: MammothElement,
  markers: Marker[],
  markTypes: MarkType[],
): ParagraphChild[] {
  switch (element.type) {
    case 'run':
      return element.children.flatMap((child) => mapInline(child, markers, getMarkTypes(element)));
    case 'text':
      return mapText(element.value, markTypes);
    case 'tab':
      return mapText('\t', markTypes);
    case 'break':
      return [{ ...BREAK_NODES[element.breakType] }];
    case 'bookmarkStart': {
      const marker = markers[Number(element.name)];
      return marker?.kind === 'inline' ? [marker.node] : [];
    }
    default:
      return [];
  }
}

/** Joins text that Word split into runs, and drops its line breaks around a display equation. */
function appendInline(content: InlineNode[], node: InlineNode): void {
  const last = content.at(-1);
  const isSameFormat = JSON.stringify(last?.marks) === JSON.stringify(node.marks);
  if (last?.type === 'text' && node.type === 'text' && isSameFormat) {
    content[content.length - 1] = { ...last, text: last.text + node.text };
  } else if (last?.type === 'hardBreak' && isDisplayEquation(node)) {
    content[content.length - 1] = node;
  } else if (node.type !== 'hardBreak' || !isDisplayEquation(last)) {
    content.push(node);
  }
}

function isForcedBreak(node: ParagraphChild): node is ForcedBreakNode {
  return node.type === 'pageBreak' || node.type === 'columnBreak';
}

/** Fills `format` with mammoth's content. A page or column break splits the paragraph. */
export function mapParagraph(
  elements: MammothElement[],
  format: FlatBlock<TextBlockNode>,
  markers: Marker[],
): FlatBlock[] {
  const blocks: FlatBlock[] = [];
  let content = [...(format.node.content ?? [])];
  let { listEntry } = format;

  function finishBlock(): void {
    if (content.length === 0) return;
    blocks.push({ ...format, listEntry, node: { ...format.node, content } });
    content = [];
    listEntry = undefined;
  }

  for (const node of elements.flatMap((element) => mapInline(element, markers, []))) {
    if (isForcedBreak(node)) {
      finishBlock();
      blocks.push({ node, indentPt: 0 });
    } else {
      appendInline(content, node);
    }
  }
  finishBlock();
  return blocks.length > 0 ? blocks : [format];
}

/** Appends `block`, or rejoins it to the paragraph from which the exporter split it. */
export function appendBlock(blocks: FlatBlock[], block: FlatBlock): void {
  const head = blocks.at(-1)?.node;
  const tail = block.node;
  if (
    block.isContinuation &&
    head?.type === 'paragraph' &&
    tail.type === 'paragraph' &&
    [head.content?.at(-1), tail.content?.[0]].some(isDisplayEquation)
  ) {
    const { spaceAfterPt, keepWithNext, hasBottomBorder } = tail.attrs;
    head.attrs = { ...head.attrs, spaceAfterPt, keepWithNext, hasBottomBorder };
    head.content = [...(head.content ?? []), ...(tail.content ?? [])];
  } else {
    blocks.push(block);
  }
}
