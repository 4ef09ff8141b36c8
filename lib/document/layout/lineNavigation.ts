import type { ResolvedPos } from 'prosemirror-model';

import { clamp } from '@/lib/common/numbers';
import { COLUMN_GAP, getBottom } from '@/lib/pagination/pageGeometry';

import type { EditorLayout } from './editorLayout';
import { listLines, locateBlocks, locateTexts, type LocatedLine } from './locatedBlocks';
import { locateSectionBreaks } from './sectionBreaks';

export interface CanvasPoint {
  x: number;
  y: number;
}

/** A line further than this beside or below a point is in another column or table row. */
const NEAR_DISTANCE = COLUMN_GAP / 2;
const FAR_DISTANCE_WEIGHT = 8;

/** A position at a wrap belongs to the later line. */
export function findLineAt(lines: LocatedLine[], position: number): LocatedLine | undefined {
  return lines.findLast(({ from, to }) => from <= position && position <= to);
}

/** `$position` is in a text block, or directly before a break or an answer space. */
export function findPageIndex(layout: EditorLayout, $position: ResolvedPos): number {
  const blockPosition = $position.parent.isTextblock ? $position.before() : $position.pos;
  for (const [block, position] of layout.blockPositions) {
    if (position !== blockPosition) continue;
    const blocks = locateBlocks(layout, [block]);
    const box = findLineAt(listLines(locateTexts(blocks)), $position.pos) ?? blocks[0]?.boxes[0];
    return box?.fragment.pageIndex ?? 0;
  }
  return (
    locateSectionBreaks(layout).find(({ position }) => position === blockPosition)?.pageIndex ?? 0
  );
}

function getWeightedDistance(distance: number): number {
  return distance > NEAR_DISTANCE ? distance * FAR_DISTANCE_WEIGHT : distance;
}

function scoreDistance(line: LocatedLine, { x, y }: CanvasPoint): number {
  const { left, width } = line.container;
  return (
    getWeightedDistance(Math.abs(x - clamp(x, left, left + width))) +
    getWeightedDistance(Math.max(0, line.top - y)) +
    Math.max(0, y - getBottom(line))
  );
}

/** Finds the line that a tap at `point` means. In blank space that is the line above it. */
export function findNearestLine(
  lines: LocatedLine[],
  { x, y }: CanvasPoint,
  { geometry: { content }, pagePitch }: EditorLayout,
): LocatedLine | undefined {
  const point = { x: clamp(x, content.left, content.left + content.width), y };
  const pageLines = lines.filter(
    ({ fragment }) => fragment.pageIndex === Math.floor(y / pagePitch),
  );
  const candidates = pageLines.length > 0 ? pageLines : lines;
  const scores = candidates.map((line) => scoreDistance(line, point));
  return candidates[scores.indexOf(Math.min(...scores))];
}

/** Finds where Up (-1) or Down (1) leads from `x` on `line`. `lines` are in document order. */
export function findAdjacentLine(
  lines: LocatedLine[],
  line: LocatedLine,
  x: number,
  direction: -1 | 1,
): { line: LocatedLine; x: number } | null {
  const lineIndex = lines.indexOf(line);
  const candidates =
    direction > 0 ? lines.slice(lineIndex + 1) : lines.slice(0, lineIndex).reverse();
  for (const candidate of candidates) {
    const { fragment, container } = candidate;
    const candidateX = x + fragment.left - line.fragment.left;
    const isSideBySide = fragment === line.fragment && direction * (candidate.top - line.top) < 1;
    const isInOtherCell =
      container.width < fragment.width &&
      Math.abs(candidateX - clamp(candidateX, container.left, container.left + container.width)) >
        NEAR_DISTANCE / 2 + 1;
    if (!isSideBySide && !isInOtherCell) return { line: candidate, x: candidateX };
  }
  return null;
}
