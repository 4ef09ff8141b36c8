import type { Rectangle } from '@/lib/pagination/pageGeometry';
import type { AnswerSpaceStyle } from '@/lib/richText/types';

import { formatAreaStyle, roundLength } from './css';

function buildPathHtml(area: Rectangle, path: string, className = ''): string {
  return `<svg class="print-strokes ${className}" style="${formatAreaStyle(area)}"><path d="${path}"/></svg>`;
}

/** Removes floating-point error first, so that both cells at a half-pixel edge round alike. */
function snapEdge(position: number): number {
  return Math.round(roundLength(position));
}

/** Browsers snap an SVG's origin to whole pixels; snapping every edge makes neighbours meet. */
function snapToPixels({ left, top, width, height }: Rectangle): Rectangle {
  return {
    left: snapEdge(left),
    top: snapEdge(top),
    width: snapEdge(left + width) - snapEdge(left),
    height: snapEdge(top + height) - snapEdge(top),
  };
}

function buildGridRowHtml(area: Rectangle): string {
  const cellSize = area.height;
  const cellCount = Math.floor(area.width / cellSize);
  const snappedArea = snapToPixels(area);
  const top = roundLength(area.top - snappedArea.top);
  const bottom = roundLength(top + cellSize);
  const right = roundLength(cellCount * cellSize);
  const verticals = Array.from(
    { length: cellCount + 1 },
    (_, index) => `M${roundLength(index * cellSize)} ${top}V${bottom}`,
  );
  const path = `M0 ${top}H${right}M0 ${bottom}H${right}${verticals.join('')}`;
  return buildPathHtml(snappedArea, path, 'print-thin');
}

export function buildAnswerRowHtml(style: AnswerSpaceStyle, area: Rectangle): string {
  if (style === 'blank') return '';
  if (style === 'grid') return buildGridRowHtml(area);
  const path = `M0 ${roundLength(area.height - 1)}H${roundLength(area.width)}`;
  return buildPathHtml(area, path, 'print-answer-line');
}

export function buildCellFrameHtml(area: Rectangle): string {
  const frame = snapToPixels(area);
  return buildPathHtml(frame, `M0 0H${frame.width}V${frame.height}H0Z`);
}

export function buildColumnRuleHtml(gap: Rectangle): string {
  const path = `M${roundLength(gap.width / 2)} 0V${roundLength(gap.height)}`;
  return buildPathHtml(gap, path, 'print-thin');
}
