import { escapeMarkup } from '@/lib/common/escapeMarkup';
import type { ListLabel, TextBlock } from '@/lib/pagination/blocks';
import { getFloatSide, sliceInlineContent } from '@/lib/pagination/inlineContent';
import type { TextFormat } from '@/lib/pagination/textFormat';
import type { RenderContext } from '@/lib/pagination/textMetrics';

import { formatPixels } from './css';
import { buildInlineHtml } from './inlineHtml';

export function formatTypographyStyle({ node }: TextBlock, format: TextFormat): string {
  const weight = node.type === 'heading' ? 700 : 400;
  return `font-size:${formatPixels(format.fontSize)};line-height:${format.lineHeight}px;font-weight:${weight};text-align:${node.attrs.align}`;
}

export function formatLabelStyle({ width, isBold }: ListLabel, isHanging: boolean): string {
  return `--label-width:${formatPixels(width)};--label-margin:${formatPixels(isHanging ? -width : 0)};--label-weight:${isBold ? 700 : 400}`;
}

export function formatLabelAttribute(label: ListLabel | null): string {
  return label ? ` data-label="${escapeMarkup(label.text)}"` : '';
}

/** The inline style of a `.print-block` element, which wraps its own lines. */
export function formatTextBlockStyle(
  block: TextBlock,
  format: TextFormat,
  isLabelHanging: boolean,
): string {
  return [
    formatTypographyStyle(block, format),
    `margin-left:${formatPixels(format.left)}`,
    `width:${formatPixels(format.width)}`,
    `text-indent:${formatPixels(format.firstLineIndent)}`,
    block.label ? formatLabelStyle(block.label, isLabelHanging) : '',
  ].join(';');
}

/** Builds the element in which the browser breaks the lines of `block`. */
export function buildTextBlockHtml(
  block: TextBlock,
  format: TextFormat,
  context: RenderContext,
): string {
  const { content } = block.node;
  const html = buildInlineHtml(sliceInlineContent(content), {
    ...context,
    format,
    drawsArtwork: false,
  });
  const lastNode = content?.findLast((node) => !getFloatSide(node));
  const emptyLastLine = !lastNode || lastNode.type === 'hardBreak' ? '<br>' : '';
  const label = block.label ? `<span${formatLabelAttribute(block.label)}></span>` : '';
  const style = formatTextBlockStyle(block, format, true);
  return `<p class="print-block" dir="${format.direction}" style="${style}">${label}${html}${emptyLastLine}</p>`;
}
