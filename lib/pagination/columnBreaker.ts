import type { Block } from './blocks';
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

interface BreakRule {
  maxStrength: number;
  /** Also allows a break between a list and its introduction. */
  detachesList: boolean;
}

export const LAYOUT_TOLERANCE = 0.1;
/** In order of preference. A question leaves its instructions behind rather than split. */
const BREAK_RULES: BreakRule[] = [
  { maxStrength: KEEP_STRENGTH.none, detachesList: false },
  { maxStrength: KEEP_STRENGTH.none, detachesList: true },
  { maxStrength: KEEP_STRENGTH.chain, detachesList: false },
  { maxStrength: KEEP_STRENGTH.block, detachesList: false },
];

function isForcedBreak(box: FlowBox | undefined): boolean {
  return box?.content.kind === 'pageBreak' || box?.content.kind === 'columnBreak';
}

/** True from a paragraph, such as a section's instructions, to the list item that it introduces. */
function isListIntroduction(block: Block, nextBlock: Block): boolean {
  if (block.kind !== 'text' || nextBlock.kind !== 'text') return false;
  const isKeptParagraph = block.node.type === 'paragraph' && block.node.attrs.keepWithNext;
  return isKeptParagraph && block.listDepth === 0 && nextBlock.listDepth > 0;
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

  function canBreakBefore(index: number, { maxStrength, detachesList }: BreakRule): boolean {
    const [previousBox, box] = [boxes[index - 1], boxes[index]];
    if (!previousBox || !box) return true;
    const isSideBySide = (remainingTops[index] ?? 0) < getBottom(previousBox) - LAYOUT_TOLERANCE;
    if (isSideBySide && maxStrength < KEEP_STRENGTH.block) return false;
    return (
      previousBox.keepStrength <= maxStrength ||
      (detachesList && isListIntroduction(previousBox.content.block, box.content.block))
    );
  }

  /** Moves the break back to the start of the largest unit that a full column can hold. */
  function findBreakIndex(startIndex: number, overflowIndex: number): number {
    for (const rule of BREAK_RULES) {
      let unitStart = overflowIndex;
      while (unitStart >= startIndex && !canBreakBefore(unitStart, rule)) unitStart--;
      if (unitStart < startIndex) continue;
      let unitEnd = overflowIndex + 1;
      while (!canBreakBefore(unitEnd, rule)) unitEnd++;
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
