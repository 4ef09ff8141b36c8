import { buildDataUrl } from '@/lib/common/buildDataUrl';
import { escapeMarkup } from '@/lib/common/escapeMarkup';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import { convertToPixels } from '@/lib/pagination/pageGeometry';
import type { TextFormat } from '@/lib/pagination/textFormat';
import type { RenderContext } from '@/lib/pagination/textMetrics';
import { getEquationKey, getImageKey, type RenderedEquation } from '@/lib/richText/assets';
import type { EquationNode, ImageNode, InlineNode, TextNode } from '@/lib/richText/types';

import { formatPixels, formatSizeStyle, formatTabStyle, roundLength } from './css';

export interface InlineContext extends RenderContext {
  format: Pick<TextFormat, 'fontSize' | 'width' | 'firstLineIndent'>;
  /** False leaves equations and images as empty boxes of the right size, which measure faster. */
  drawsArtwork: boolean;
  tabWidthsByOffset?: Record<number, number>;
}

/** Leaves space on the page for a heading and a few lines beside the tallest image. */
const MAX_PAGE_HEIGHT_SHARE = 0.85;
const MIN_WRAPPED_TEXT_WIDTH_EM = 5;
const EQUATION_PADDING = 0.5;
/** Keeps the fractions of adjacent lines apart. */
const STACKED_EQUATION = { minHeightEm: 1.6, padding: 2 };
const DISPLAY_EQUATION_PADDING = 4;
/** A dashed frame around a crossed-out picture icon. */
const MISSING_IMAGE_SVG =
  '<svg fill="none" stroke="#555" stroke-linejoin="round"><rect width="100%" height="100%" stroke-dasharray="4 3"/>' +
  '<svg x="35%" y="35%" width="30%" height="30%" viewBox="0 0 24 24"><path d="M3 5h18v14H3zM3 16l5-5 5 5 3-3 5 5M2 2l20 20"/></svg></svg>';

function getMaxWidth({ format }: InlineContext): number {
  return Math.floor(format.width - Math.max(0, format.firstLineIndent));
}

/** Returns the factor, at most 1, that fits a box within the line and the page. */
function calculateFitScale(width: number, height: number, context: InlineContext): number {
  const { pageSize, marginsPt } = context.pageSetup;
  const pageHeightPt = PAGE_DIMENSIONS[pageSize].heightPt - marginsPt.top - marginsPt.bottom;
  const maxHeight = convertToPixels(pageHeightPt) * MAX_PAGE_HEIGHT_SHARE;
  return Math.min(1, getMaxWidth(context) / width, maxHeight / height);
}

function buildBox(style: string, content = ''): string {
  return `<span class="print-box" style="${style}">${content}</span>`;
}

function wrapAtom(kind: string, content: string, style = ''): string {
  return `<span class="print-atom print-${kind}" style="${style}">${content}</span>`;
}

/** Keeps a comma or full stop after the atom from starting a line. */
function joinToNextCharacter(atomHtml: string): string {
  return `<span class="print-joined">${atomHtml}</span>`;
}

/** Browsers snap an SVG to whole pixels, so an inner one holds the exact size and baseline. */
function buildEquationBox(
  { svg, widthEm, heightEm, depthEm }: RenderedEquation,
  context: InlineContext,
): string {
  const { fontSize } = context.format;
  const emSize = fontSize * calculateFitScale(widthEm * fontSize, heightEm * fontSize, context);
  const width = roundLength(Math.max(0, widthEm) * emSize);
  const ascent = (heightEm - depthEm) * emSize;
  const padding =
    heightEm < STACKED_EQUATION.minHeightEm ? EQUATION_PADDING : STACKED_EQUATION.padding;
  const boxAscent = Math.ceil(ascent + padding);
  const boxDepth = Math.ceil(depthEm * emSize + padding);
  const style = `${formatSizeStyle(Math.ceil(width), boxAscent + boxDepth)};vertical-align:${-boxDepth}px`;
  if (!context.drawsArtwork) return buildBox(style);
  const viewport = `y="${roundLength(boxAscent - ascent)}" width="${width}" height="${roundLength(heightEm * emSize)}"`;
  return buildBox(style, `<svg><svg class="print-artwork" ${viewport}>${svg}</svg></svg>`);
}

function buildEquationHtml({ attrs }: EquationNode, context: InlineContext): string {
  const rendering = context.assets.equations[getEquationKey(attrs)];
  const maxWidth = formatPixels(getMaxWidth(context));
  if (rendering?.status !== 'rendered') {
    return wrapAtom('source', escapeMarkup(attrs.latex), `max-width:${maxWidth}`);
  }
  const box = buildEquationBox(rendering, context);
  const displayStyle = `width:${maxWidth};padding:${DISPLAY_EQUATION_PADDING}px 0`;
  return attrs.isDisplay
    ? wrapAtom('equation', box, displayStyle)
    : joinToNextCharacter(wrapAtom('equation', box));
}

function buildImageArtwork(node: ImageNode, { assets }: InlineContext): string {
  const asset = assets.images[getImageKey(node)];
  return asset?.status === 'loaded'
    ? `<img alt="" src="${buildDataUrl(asset.mimeType, asset.base64)}">`
    : MISSING_IMAGE_SVG;
}

/** Extends a float over a strip so narrow that words would break in it. */
function formatFloatStyle(
  side: 'left' | 'right',
  imageWidth: number,
  { format }: InlineContext,
): string {
  const remainingWidth = format.width - imageWidth;
  if (remainingWidth >= MIN_WRAPPED_TEXT_WIDTH_EM * format.fontSize) return '';
  return `padding-${side === 'left' ? 'right' : 'left'}:${formatPixels(remainingWidth)}`;
}

function buildImageHtml(node: ImageNode, context: InlineContext): string {
  const width = convertToPixels(node.attrs.widthPt);
  const height = convertToPixels(node.attrs.heightPt);
  const scale = calculateFitScale(width, height, context);
  const box = buildBox(
    formatSizeStyle(width * scale, height * scale),
    context.drawsArtwork ? buildImageArtwork(node, context) : '',
  );
  const { wrap } = node.attrs;
  if (wrap === 'inline') return wrapAtom('image', box);
  const style = formatFloatStyle(wrap, width * scale, context);
  return `<span class="print-float" data-side="${wrap}" style="${style}">${box}</span>`;
}

/** Builds one element for an inline node other than text, at `offset` in its block. */
export function buildAtomHtml(
  node: Exclude<InlineNode, TextNode>,
  offset: number,
  context: InlineContext,
): string {
  switch (node.type) {
    case 'equation':
      return buildEquationHtml(node, context);
    case 'figure':
    case 'picture':
      return buildImageHtml(node, context);
    case 'blank': {
      const width = Math.min(convertToPixels(node.attrs.widthPt), getMaxWidth(context));
      return joinToNextCharacter(wrapAtom('blank', buildBox(`width:${formatPixels(width)}`)));
    }
    case 'tab':
      return wrapAtom(
        'tab',
        buildBox(''),
        formatTabStyle(context.tabWidthsByOffset?.[offset] ?? 0),
      );
    case 'hardBreak':
      return '<br>';
  }
}
