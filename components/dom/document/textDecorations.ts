import type { Mark, Node } from 'prosemirror-model';
import { Decoration } from 'prosemirror-view';

import type { RenderedAtom } from '@/lib/document/layout/atomRenderer';
import { getContinuationMark } from '@/lib/document/layout/continuationMarks';
import { buildFloatSpacersHtml } from '@/lib/document/layout/floatSpacers';
import type { LocatedText, TextPart } from '@/lib/document/layout/locatedBlocks';
import { convertPrintOffset } from '@/lib/document/layout/printNodes';
import { i18n } from '@/lib/i18n';
import { formatPixels } from '@/lib/pagination/html/css';
import { formatLabelAttribute, formatTextBlockStyle } from '@/lib/pagination/html/textBlockHtml';

import { BLOCK_PADDING } from './pageStyles';

/** Without a character before it, a caret at a continuation's start paints in the last column. */
const CARET_ANCHOR = '\u2060';

/** The inline style of a `.page-block` element. */
export function formatBlockPosition(left: number, top: number, height: number): string {
  const size = formatPixels(height);
  return `left:${formatPixels(left)};top:${Math.round(top)}px;height:${size};margin-bottom:-${size}`;
}

function formatPartPositions([firstPart, ...laterParts]: TextPart[]): string {
  if (!firstPart) return '';
  const { containerLeft, top, height } = firstPart;
  let style = formatBlockPosition(
    containerLeft - BLOCK_PADDING,
    top,
    Math.ceil(height) + BLOCK_PADDING,
  );
  let staticTop = top + height;
  laterParts.forEach((part, index) => {
    const values = {
      left: part.containerLeft - containerLeft,
      top: part.top - staticTop,
      height: part.height,
    };
    for (const [name, value] of Object.entries(values))
      style += `;--${name}-${index + 1}:${formatPixels(value)}`;
    staticTop += part.height;
  });
  return style;
}

function createWidget(position: number, html: string, mark?: Mark): Decoration {
  const createElement = (): HTMLElement =>
    Object.assign(document.createElement('span'), { innerHTML: html });
  const key = `${mark?.attrs.partIndex}${html}`;
  return Decoration.widget(position, createElement, {
    key,
    side: -1,
    relaxedSide: true,
    marks: mark ? [mark] : [],
  });
}

function buildSpacersHtml({ parts, metrics }: LocatedText, partIndex: number): string {
  const part = parts[partIndex];
  return part ? buildFloatSpacersHtml(part, metrics.format) : '';
}

/**
 * Most blocks need nothing before their text, which suits phone keyboards: their list label is a
 * pseudo-element. It must be an element to follow spacers, or to hold on to an overlong first word.
 */
function buildLeadingHtml(text: LocatedText, node: Node): string {
  const { block, position, parts } = text;
  const spacersHtml = buildSpacersHtml(text, 0);
  const firstLine = parts[0]?.lines[0];
  if (!block.label || !firstLine) return spacersHtml;
  const hasOverlongWord =
    !firstLine.isLastLine && !/\S\s+\S/.test(node.textBetween(0, firstLine.to - position - 1));
  return spacersHtml || hasOverlongWord
    ? `${spacersHtml}<span${formatLabelAttribute(block.label)}></span>`
    : '';
}

/** Follows the marks of `node`, which lag behind `parts` during a composition. */
function decorateContinuations(text: LocatedText, node: Node): Decoration[] {
  const { position } = text;
  const widgets: Decoration[] = [];
  let previousMark: Mark | undefined;
  node.forEach((child, offset) => {
    const mark = getContinuationMark(child);
    if (mark && !previousMark?.eq(mark))
      widgets.push(
        createWidget(
          position + 1 + offset,
          buildSpacersHtml(text, mark.attrs.partIndex) + CARET_ANCHOR,
          mark,
        ),
      );
    previousMark = mark;
  });
  // ProseMirror's own filler for an empty last line lies outside the continuation.
  if (previousMark && node.lastChild?.type.name === 'hardBreak')
    widgets.push(createWidget(position + node.nodeSize - 1, CARET_ANCHOR, previousMark));
  return widgets;
}

function decorateAtom(
  position: number,
  { html, label, status, isFloat }: RenderedAtom,
): Decoration {
  if (isFloat) return Decoration.node(position, position + 1, { class: 'page-float-anchor' });
  const attributes = {
    role: label && 'button',
    'aria-label': label,
    'aria-description':
      status === 'unsupported' ? i18n.t('editor:nodes.unsupportedEquation') : undefined,
    'data-status': status,
  };
  return Decoration.node(position, position + 1, attributes, { html });
}

/** Moves the text after a final tab into the end indent, as question marks print. */
function decorateGutter(
  { block, position, metrics: { gutter } }: LocatedText,
  node: Node,
): Decoration[] {
  if (!gutter?.overhang) return [];
  const from = position + 1 + convertPrintOffset(block.node, gutter.tabOffset + 1);
  const style = `position:relative;inset-inline-start:${formatPixels(gutter.overhang)}`;
  return [Decoration.inline(from, position + node.nodeSize - 1, { style })];
}

/** Styles the text block `node` as it prints, and moves each of its parts to its column. */
export function decorateText(text: LocatedText, node: Node, atoms: RenderedAtom[]): Decoration[] {
  const { block, position, metrics, parts } = text;
  const leadingHtml = buildLeadingHtml(text, node);
  return [
    Decoration.node(position, position + node.nodeSize, {
      class: 'page-block print-block',
      dir: metrics.format.direction,
      style: `${formatTextBlockStyle(block, metrics.format, metrics.isLabelHanging)};${formatPartPositions(parts)}`,
      'data-label': leadingHtml ? undefined : block.label?.text,
    }),
    ...(leadingHtml ? [createWidget(position + 1, leadingHtml)] : []),
    ...decorateContinuations(text, node),
    ...decorateGutter(text, node),
    ...atoms.map((atom) => decorateAtom(position + 1 + atom.offset, atom)),
  ];
}
