import type { Block, TextBlock } from '@/lib/pagination/blocks';
import type { BoxContent } from '@/lib/pagination/flow';
import type { Rectangle } from '@/lib/pagination/pageGeometry';
import type { Fragment } from '@/lib/pagination/paginateSections';
import type { TextMetrics } from '@/lib/pagination/textMetrics';

import { locateOnCanvas, type EditorLayout } from './editorLayout';
import { convertPrintOffset } from './printNodes';

/** A box of the flow, in canvas coordinates. */
export interface LocatedBox extends Rectangle {
  content: BoxContent;
  fragment: Fragment;
}

export interface LocatedBlock {
  block: Block;
  /** The editor's position before the block. */
  position: number;
  boxes: LocatedBox[];
}

/** The space of a line in canvas coordinates, with the editor's positions `from` and `to`. */
export interface LocatedLine extends Rectangle {
  from: number;
  to: number;
  isLastLine: boolean;
  fragment: Fragment;
  /** The horizontal extent of the line's column or table cell. */
  container: Pick<Rectangle, 'left' | 'width'>;
}

/** The lines of a text block that one column shows. */
export interface TextPart {
  from: number;
  to: number;
  containerLeft: number;
  top: number;
  height: number;
  lines: LocatedLine[];
}

export interface LocatedText {
  block: TextBlock;
  position: number;
  metrics: TextMetrics;
  parts: TextPart[];
}

/** Locates `blocks` in document order, with their boxes on every page. */
export function locateBlocks(layout: EditorLayout, blocks: Iterable<Block>): LocatedBlock[] {
  const locatedBlocks = new Map<Block, LocatedBlock>();
  for (const block of blocks) {
    const position = layout.blockPositions.get(block);
    if (position !== undefined) locatedBlocks.set(block, { block, position, boxes: [] });
  }
  for (const fragment of layout.pages.flat()) {
    for (const box of fragment.boxes) {
      const { content } = box;
      locatedBlocks
        .get(content.block)
        ?.boxes.push({ ...locateOnCanvas(box, fragment, layout), content, fragment });
    }
  }
  return [...locatedBlocks.values()].sort((first, second) => first.position - second.position);
}

/** Locates every block that starts, ends or continues on one of the pages `pageIndexes`. */
export function locatePageBlocks(layout: EditorLayout, pageIndexes: number[]): LocatedBlock[] {
  const boxes = pageIndexes
    .flatMap((index) => layout.pages[index] ?? [])
    .flatMap((fragment) => fragment.boxes);
  return locateBlocks(layout, new Set(boxes.map(({ content }) => content.block)));
}

function locateText({ block, position, boxes }: LocatedBlock): LocatedText | null {
  const parts: TextPart[] = [];
  let metrics: TextMetrics | undefined;
  for (const { content, ...area } of boxes) {
    if (content.kind !== 'line') continue;
    metrics = content.metrics;
    const { node, containerWidth } = content.block;
    const from = position + 1 + convertPrintOffset(node, content.line.from);
    const to = position + 1 + convertPrintOffset(node, content.line.to);
    const container = { left: area.left - content.line.left, width: containerWidth };

    let part = parts.at(-1);
    if (!part || part.lines[0]?.fragment !== area.fragment) {
      part = { from, to, containerLeft: container.left, top: area.top, height: 0, lines: [] };
      parts.push(part);
    }
    part.to = to;
    part.height = area.top + area.height - part.top;
    part.lines.push({
      ...area,
      from,
      to,
      container,
      isLastLine: content.line === metrics.lines.at(-1),
    });
  }
  return metrics && block.kind === 'text' ? { block, position, metrics, parts } : null;
}

/** Returns the text blocks among `blocks`, each divided where a column ends. */
export function locateTexts(blocks: LocatedBlock[]): LocatedText[] {
  return blocks.flatMap((block) => locateText(block) ?? []);
}

export function listLines(texts: LocatedText[]): LocatedLine[] {
  return texts.flatMap(({ parts }) => parts.flatMap(({ lines }) => lines));
}
