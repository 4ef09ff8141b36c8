import { formatSizeStyle } from '@/lib/pagination/html/css';
import { getBottom } from '@/lib/pagination/pageGeometry';
import type { TextFormat } from '@/lib/pagination/textFormat';

import type { TextPart } from './locatedBlocks';

/** A spacer stays this far inside its line, so that rounding cannot make it touch another line. */
const LINE_INSET = 1;
const MIN_LENGTH = 0.5;

function buildSpacerHtml(style: string, width: number, height: number): string {
  return `<span style="${style};${formatSizeStyle(width, height)}"></span>`;
}

/**
 * Builds the empty floats that give each line of `part` its measured width beside wrapped images.
 * The images are drawn apart from the text, since they can reach into other blocks and columns.
 */
export function buildFloatSpacersHtml(part: TextPart, format: TextFormat): string {
  let html = '';
  let spacerBottom = part.top;

  function addSpacers(top: number, bottom: number, leftWidth: number, rightWidth: number): void {
    html += buildSpacerHtml('float:left;clear:both', 0, top - spacerBottom);
    html += buildSpacerHtml('float:left;clear:both', leftWidth, bottom - top);
    html += buildSpacerHtml('float:right', rightWidth, bottom - top);
    spacerBottom = bottom;
  }

  let lineBottom = part.top;
  for (const line of part.lines) {
    if (line.top - lineBottom > LINE_INSET)
      addSpacers(lineBottom + LINE_INSET, line.top, format.width, 0);
    lineBottom = getBottom(line);
    const lostWidth = format.width - line.width;
    const leftWidth = Math.min(lostWidth, line.left - part.containerLeft - format.left);
    if (lostWidth > MIN_LENGTH)
      addSpacers(line.top + LINE_INSET, lineBottom - LINE_INSET, leftWidth, lostWidth - leftWidth);
  }
  return html;
}
