import type { PrintFont } from '@/lib/page/pageSetup';
import { BORDER_WIDTH_PT, FOOTER_FONT_SIZE_PT } from '@/lib/page/typography';
import { getFontStack } from '@/lib/pagination/fonts';
import type { Rectangle } from '@/lib/pagination/pageGeometry';

const WORD_JOINER = '\u2060';

/**
 * Styles the text of the measuring pass and of the pages alike. An atom is an inline block that
 * holds a line of its own, so its rectangle always spans the height of a line of plain text.
 */
export const TEXT_CSS = `
.print-text{color:#000;text-rendering:geometricPrecision;font-variant-ligatures:no-common-ligatures;-webkit-text-size-adjust:none;text-size-adjust:none}
.print-text strong{font-weight:700}
.print-text sub,.print-text sup{position:relative;font-size:.72em;line-height:0;vertical-align:baseline}
.print-text sub{top:.25em}
.print-text sup{top:-.48em}
.print-block{margin:0;white-space:pre-wrap;overflow-wrap:break-word}
.print-text [data-label]::before{content:attr(data-label);display:inline-block;box-sizing:border-box;min-width:var(--label-width);margin-inline-start:var(--label-margin);padding-inline-end:.25em;font-weight:var(--label-weight);white-space:pre;text-indent:0;text-align-last:start}
.print-block :is([data-label],.print-joined)::after{content:"${WORD_JOINER}"}
.print-block :is([data-label],.print-joined){white-space:nowrap}
.print-atom{display:inline-block;text-indent:0;text-align-last:center}
.print-box{display:inline-block;box-sizing:border-box}
.print-box>svg,.print-box>img{display:block;width:100%;height:100%;overflow:visible}
.print-box text{font-family:inherit}
.print-blank>.print-box,u .print-tab>.print-box{border-bottom:${BORDER_WIDTH_PT}pt solid;vertical-align:-.15em}
.print-tab>.print-box{width:100%}
.print-text .print-artwork,.print-text .print-artwork>svg{overflow:visible;direction:ltr}
.print-image>.print-box{margin:3px 0;vertical-align:middle}
.print-float{clear:both;padding:3px 0 5px}
.print-float>.print-box{display:block}
.print-float[data-side=left]{float:left;padding-right:12px}
.print-float[data-side=right]{float:right;padding-left:12px}
`;

/** Rules and grids are borders and strokes, which print with background graphics turned off. */
export const PAGE_CSS = `
.print-page{position:relative;overflow:hidden;direction:ltr}
.print-page>*,.print-scaled>*{position:absolute;box-sizing:border-box}
.print-line{white-space:pre}
.print-gutter-line{display:flex;align-items:baseline}
.print-gutter-line>*{flex:none;width:100%}
.print-gutter{display:flex;justify-content:flex-end;text-indent:0}
.print-border{border-top:${BORDER_WIDTH_PT}pt solid}
.print-strokes{overflow:visible;fill:none;stroke:#000;stroke-width:${BORDER_WIDTH_PT}pt}
.print-answer-line{stroke-dasharray:1.2 1.8}
.print-thin{stroke:#333;stroke-width:.4pt}
.print-footer{display:flex;justify-content:space-between;gap:2em;font-size:${FOOTER_FONT_SIZE_PT}pt;white-space:pre}
.print-footer>:first-child{overflow:hidden;text-overflow:ellipsis}
`;

export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function formatPixels(length: number): string {
  return `${roundLength(length)}px`;
}

export function formatSizeStyle(width: number, height: number): string {
  return `width:${formatPixels(width)};height:${formatPixels(height)}`;
}

export function formatAreaStyle({ left, top, width, height }: Rectangle): string {
  return `left:${formatPixels(left)};top:${formatPixels(top)};${formatSizeStyle(width, height)}`;
}

export function formatTabStyle(width: number): string {
  return width < 0
    ? `width:0;margin-inline-end:${formatPixels(width)}`
    : `width:${formatPixels(width)}`;
}

/** The inline style of a `.print-text` element. */
export function formatFontStyle(font: PrintFont): string {
  return `font-family:${getFontStack(font)}`;
}
