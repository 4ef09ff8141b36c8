import type { BoxContent } from '@/lib/pagination/flow';
import {
  getFloatSide,
  sliceInlineContent,
  type PositionedNode,
} from '@/lib/pagination/inlineContent';
import type { Rectangle } from '@/lib/pagination/pageGeometry';
import type { RenderContext } from '@/lib/pagination/textMetrics';

import { formatAreaStyle, formatPixels } from './css';
import { buildInlineHtml } from './inlineHtml';
import { formatLabelAttribute, formatLabelStyle, formatTypographyStyle } from './textBlockHtml';

type LineContent = Extract<BoxContent, { kind: 'line' }>;

/** Spaces at a line break hang outside the line and take no part in its alignment. */
function trimTrailingSpaces(nodes: PositionedNode[]): PositionedNode[] {
  const last = nodes.at(-1);
  if (last?.node.type !== 'text') return nodes;
  const text = last.node.text.trimEnd();
  const leadingNodes = nodes.slice(0, -1);
  return text
    ? [...leadingNodes, { ...last, node: { ...last.node, text } }]
    : trimTrailingSpaces(leadingNodes);
}

function buildRangeHtml(
  { block, metrics, line }: LineContent,
  from: number,
  to: number,
  { pageSetup, assets }: RenderContext,
): string {
  const { format, tabWidthsByOffset } = metrics;
  const nodes = sliceInlineContent(block.node.content, from, to).filter(
    ({ node }) => node.type !== 'hardBreak' && !getFloatSide(node),
  );
  const inlineContext = { pageSetup, assets, format, tabWidthsByOffset, drawsArtwork: true };
  return buildInlineHtml(
    line === metrics.lines.at(-1) ? nodes : trimTrailingSpaces(nodes),
    inlineContext,
  );
}

function isJustified({ block, line }: LineContent): boolean {
  if (block.node.attrs.align !== 'justify') return false;
  const [last] = sliceInlineContent(block.node.content, line.to - 1, line.to);
  const [next] = sliceInlineContent(block.node.content, line.to, line.to + 1);
  if (!next || last?.node.type === 'hardBreak') return false;
  return !(next.node.type === 'equation' && next.node.attrs.isDisplay);
}

/** Builds the absolutely positioned, non-wrapping element of one measured line. */
export function buildLineHtml(
  content: LineContent,
  area: Rectangle,
  context: RenderContext,
): string {
  const { block, metrics, line } = content;
  const { format, gutter, lines } = metrics;
  const isFirstLine = line === lines[0];
  const label = isFirstLine ? block.label : null;

  // On a whole pixel, text and equations are snapped alike and share one baseline.
  const snappedArea = { ...area, top: Math.round(area.top) };
  const styles = [formatAreaStyle(snappedArea), formatTypographyStyle(block, format)];
  if (isFirstLine) styles.push(`text-indent:${formatPixels(format.firstLineIndent)}`);
  if (label) styles.push(formatLabelStyle(label, metrics.isLabelHanging));
  if (isJustified(content)) styles.push('text-align-last:justify');
  const attributes = `dir="${format.direction}" style="${styles.join(';')}"`;

  if (!gutter || line !== lines.at(-1)) {
    const html = buildRangeHtml(content, line.from, line.to, context);
    if (html === '' && !label) return '';
    return `<div class="print-line" ${attributes}${formatLabelAttribute(label)}>${html}</div>`;
  }
  const textHtml = buildRangeHtml(content, line.from, gutter.tabOffset, context);
  const gutterHtml = buildRangeHtml(
    content,
    Math.max(line.from, gutter.tabOffset + 1),
    line.to,
    context,
  );
  return (
    `<div class="print-line print-gutter-line" ${attributes}>` +
    `<div${formatLabelAttribute(label)}>${textHtml}</div>` +
    `<div class="print-gutter" style="width:${formatPixels(gutter.overhang)}"><span>${gutterHtml}</span></div>` +
    '</div>'
  );
}
