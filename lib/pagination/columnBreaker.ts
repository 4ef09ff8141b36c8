import { KEEP_STRENGTH, type FlowBox } from './flow';
import { getBottom } from './pageGeometry';

/** The boxes from `startIndex` up to `endIndex`, and the part of the flow that they cover. */
export interface ColumnRange {
  startIndex: number;
  endIndex: number;
  flowTop: number;
  height: number;
}

/** Returns the range that a column takes. It is empty when the content needs a taller column. */
export type FillColumn = (startIndex: number, availableHeight: number) => ColumnRange;

export const LAYOUT_TOLERANCE = 0.1;
const BREAKABLE_STRENGTHS = [KEEP_STRENGTH.none, KEEP_STRENGTH.chain, KEEP_STRENGTH.block];

function isForcedBreak(box: FlowBox | undefined): boolean {
  return box?.content.kind === 'pageBreak' || box?.content.kind === 'columnBreak';
}

/** For each index, the smallest top among that box and the later ones. */
function calculateRemainingTops(boxes: FlowBox[]): number[] {
  const tops = boxes.map((box) => box.top);
  for (let index = tops.length - 2; index >= 0; index--) {
    tops[index] = Math.min(tops[index] ?? Infinity, tops[index + 1] ?? Infinity);
  }
  return tops;
}

/** `fullHeight` is the height of a column that has a page to itself. */
export function createColumnBreaker(boxes: FlowBox[], fullHeight: number): FillColumn {
  const remainingTops = calculateRemainingTops(boxes);

  function measureHeight(startIndex: number, endIndex: number): number {
    const lastBox = boxes[endIndex - 1];
    if (!lastBox || endIndex === startIndex) return 0;
    return getBottom(lastBox) - (remainingTops[startIndex] ?? 0);
  }

  function getStrengthBefore(index: number): number {
    const previousBox = boxes[index - 1];
    const nextTop = remainingTops[index];
    if (!previousBox || nextTop === undefined) return KEEP_STRENGTH.none;
    const isSideBySide = nextTop < getBottom(previousBox) - LAYOUT_TOLERANCE;
    return Math.max(previousBox.keepStrength, isSideBySide ? KEEP_STRENGTH.block : 0);
  }

  /** Moves the break back to the start of the largest unit that a full column can hold. */
  function findBreakIndex(startIndex: number, overflowIndex: number): number {
    for (const strength of BREAKABLE_STRENGTHS) {
      let unitStart = overflowIndex;
      while (unitStart >= startIndex && getStrengthBefore(unitStart) > strength) unitStart--;
      if (unitStart < startIndex) continue;
      let unitEnd = overflowIndex + 1;
      while (getStrengthBefore(unitEnd) > strength) unitEnd++;
      if (measureHeight(unitStart, unitEnd) <= fullHeight + LAYOUT_TOLERANCE) return unitStart;
    }
    return overflowIndex;
  }

  function findEndIndex(startIndex: number, availableHeight: number): number {
    for (let index = startIndex; index < boxes.length; index++) {
      if (measureHeight(startIndex, index + 1) > availableHeight + LAYOUT_TOLERANCE) {
        const minBoxCount = availableHeight < fullHeight ? 0 : 1;
        return Math.max(findBreakIndex(startIndex, index), startIndex + minBoxCount);
      }
      if (isForcedBreak(boxes[index])) return index + 1;
    }
    return boxes.length;
  }

  return (startIndex, availableHeight) => {
    const endIndex = findEndIndex(startIndex, availableHeight);
    const flowTop = remainingTops[startIndex] ?? 0;
    return { startIndex, endIndex, flowTop, height: measureHeight(startIndex, endIndex) };
  };
}
