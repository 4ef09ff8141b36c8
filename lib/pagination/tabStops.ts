import { clamp } from '@/lib/common/numbers';
import { DEFAULT_TAB_WIDTH_PT } from '@/lib/richText/attributes';
import type { TabStop } from '@/lib/richText/types';

import { convertToPixels } from './pageGeometry';
import type { TextFormat } from './textFormat';

export interface MeasuredTab {
  /** From the container's start edge. */
  position: number;
  /** The width of the content up to the next tab, line break or end of the block. */
  segmentWidth: number;
  /** True when that content ends the block. */
  isFinal: boolean;
}

export interface TabAdvance {
  /** Negative when gutter text needs the end indent in order to stay on the line. */
  width: number;
  /** Set when the tab starts a `Gutter`. */
  gutterOverhang: number | null;
}

/** Keeps rounding from wrapping a segment that ends exactly at the end of the line. */
const TOLERANCE = 0.5;
const SEGMENT_SHARE_BEFORE_STOP = { left: 0, center: 0.5, right: 1 };

function findNextStop(
  position: number,
  tabStops: TabStop[],
  startIndent: number,
): { position: number; align: TabStop['align'] } {
  const stops = tabStops.map(({ positionPt, align }) => ({
    position: convertToPixels(positionPt),
    align,
  }));
  // As in Word, a hanging indent is an implicit stop.
  stops.push({ position: startIndent, align: 'left' });
  stops.sort((first, second) => first.position - second.position);
  const interval = convertToPixels(DEFAULT_TAB_WIDTH_PT);
  return (
    stops.find((stop) => stop.position > position + TOLERANCE) ?? {
      position: (Math.floor((position + TOLERANCE) / interval) + 1) * interval,
      align: 'left',
    }
  );
}

export function calculateTabAdvance(
  { position, segmentWidth, isFinal }: MeasuredTab,
  tabStops: TabStop[],
  { startIndent, width }: Pick<TextFormat, 'startIndent' | 'width'>,
): TabAdvance {
  const lineEnd = startIndent + width;
  const remainingWidth = lineEnd - position - TOLERANCE;
  const stop = findNextStop(Math.min(position, lineEnd - 2 * TOLERANCE), tabStops, startIndent);

  const reachesLineEnd = stop.align === 'right' && stop.position > lineEnd - TOLERANCE;
  if (isFinal && reachesLineEnd && segmentWidth < width) {
    const gutterOverhang = Math.max(0, stop.position - lineEnd);
    return { width: Math.max(remainingWidth - segmentWidth, -gutterOverhang), gutterOverhang };
  }

  const leadingWidth = segmentWidth * SEGMENT_SHARE_BEFORE_STOP[stop.align];
  const distance = clamp(stop.position - position, 0, remainingWidth);
  return { width: Math.max(0, distance - leadingWidth), gutterOverhang: null };
}
