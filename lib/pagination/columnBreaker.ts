import { isImageNode } from '@/lib/richText/traversal';

import type { Block } from './blocks';
import { KEEP_STRENGTH, type FlowBox } from './flow';
import { getBottom } from './pageGeometry';

/** The boxes from `startIndex` up to `endIndex`. */
interface BoxRange {
  startIndex: number;
  endIndex: number;
}

/** The boxes of a column, and the part of the flow that they cover. */
export interface ColumnRange extends BoxRange {
  flowTop: number;
  height: number;
  /** Below 1 when `height` fits the column only at that scale. */
  scale: number;
}

/**
 * Returns the range that a column takes. It is empty when the content needs a taller column. A list
 * item that fits a full column, but not with its heading, shrinks with it as far as `minScale`, unless
 * it holds something that pupils measure.
 */
type FillColumn = (startIndex: number, availableHeight: number, minScale?: number) => ColumnRange;

interface ColumnSpace {
  startIndex: number;
  availableHeight: number;
  minScale: number;
}

interface BreakRule {
  maxStrength: number;
  /** Also allows a break between a list and its introduction. */
  detachesList?: boolean;
}

export const LAYOUT_TOLERANCE = 0.1;
/** A first column with this share of a page unused holds little more than a header. */
const MAX_UNUSED_FIRST_COLUMN_SHARE = 2 / 3;
const UNJOINED_RULE: BreakRule = { maxStrength: KEEP_STRENGTH.none };
/** In order of preference. A question leaves its instructions behind rather than split. */
const BREAK_RULES: BreakRule[] = [
  UNJOINED_RULE,
  { maxStrength: KEEP_STRENGTH.none, detachesList: true },
  { maxStrength: KEEP_STRENGTH.chain },
  { maxStrength: KEEP_STRENGTH.group },
  { maxStrength: KEEP_STRENGTH.block },
];

function isForcedBreak(box: FlowBox | undefined): boolean {
  return box?.content.kind === 'pageBreak' || box?.content.kind === 'columnBreak';
}

function isInList({ content: { block } }: FlowBox): boolean {
  return block.kind !== 'break' && block.listDepth > 0;
}

/** True for graph squares and images, which pupils may measure. */
function needsFullScale({ content: { block } }: FlowBox): boolean {
  if (block.kind === 'answerSpace') return block.node.attrs.style === 'grid';
  return block.kind === 'text' && (block.node.content ?? []).some(isImageNode);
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

  function fitsHeight(startIndex: number, endIndex: number, height: number): boolean {
    return measureHeight(startIndex, endIndex) <= height + LAYOUT_TOLERANCE;
  }

  function canBreakBefore(
    index: number,
    { maxStrength, detachesList = false }: BreakRule,
  ): boolean {
    const [previousBox, box] = [boxes[index - 1], boxes[index]];
    if (!previousBox || !box) return true;
    const isSideBySide = (remainingTops[index] ?? 0) < getBottom(previousBox) - LAYOUT_TOLERANCE;
    if (isSideBySide && maxStrength < KEEP_STRENGTH.block) return false;
    return (
      previousBox.keepStrength <= maxStrength ||
      (detachesList && isListIntroduction(previousBox.content.block, box.content.block))
    );
  }

  /** Finds the boxes around `index` that `rule` does not separate. */
  function findUnit(index: number, rule: BreakRule): BoxRange {
    let [startIndex, endIndex] = [index, index + 1];
    while (!canBreakBefore(startIndex, rule)) startIndex--;
    while (!canBreakBefore(endIndex, rule)) endIndex++;
    return { startIndex, endIndex };
  }

  function endsInFittingItem({ startIndex, endIndex }: BoxRange): boolean {
    const itemOffset = boxes.slice(startIndex, endIndex).findIndex(isInList);
    return itemOffset >= 0 && fitsHeight(startIndex + itemOffset, endIndex, fullHeight);
  }

  function fitsWhenScaled(range: BoxRange, height: number, minScale: number): boolean {
    const { startIndex, endIndex } = range;
    return (
      fitsHeight(startIndex, endIndex, height / minScale) &&
      !boxes.slice(startIndex, endIndex).some(needsFullScale)
    );
  }

  /** Moves the break back to the start of the largest unit that a full column can hold. */
  function findBreakIndex({ startIndex, minScale }: ColumnSpace, overflowIndex: number): number {
    for (const rule of BREAK_RULES) {
      const unit = findUnit(overflowIndex, rule);
      if (unit.startIndex < startIndex) continue;
      if (fitsHeight(unit.startIndex, unit.endIndex, fullHeight)) return unit.startIndex;
      const mayScale = rule === UNJOINED_RULE && endsInFittingItem(unit);
      if (mayScale && fitsWhenScaled(unit, fullHeight, minScale)) return unit.startIndex;
    }
    return overflowIndex;
  }

  /** Ends the column before the overflowing unit, or after it where it would be left empty. */
  function resolveOverflow(space: ColumnSpace, overflowIndex: number): number {
    const { startIndex, availableHeight, minScale } = space;
    const breakIndex = findBreakIndex(space, overflowIndex);
    const unusedShare = (availableHeight - measureHeight(startIndex, breakIndex)) / fullHeight;
    if (unusedShare >= (startIndex === 0 ? MAX_UNUSED_FIRST_COLUMN_SHARE : 1)) {
      const unit = findUnit(overflowIndex, UNJOINED_RULE);
      const { endIndex } = unit;
      if (
        endsInFittingItem(unit) &&
        fitsWhenScaled({ startIndex, endIndex }, availableHeight, minScale)
      )
        return isForcedBreak(boxes[endIndex]) ? endIndex + 1 : endIndex;
    }
    const minBoxCount = availableHeight < fullHeight ? 0 : 1;
    return Math.max(breakIndex, startIndex + minBoxCount);
  }

  function findEndIndex(space: ColumnSpace): number {
    const { startIndex, availableHeight } = space;
    for (let index = startIndex; index < boxes.length; index++) {
      if (!fitsHeight(startIndex, index + 1, availableHeight)) return resolveOverflow(space, index);
      if (isForcedBreak(boxes[index])) return index + 1;
    }
    return boxes.length;
  }

  return (startIndex, availableHeight, minScale = 1) => {
    const endIndex = findEndIndex({ startIndex, availableHeight, minScale });
    const height = measureHeight(startIndex, endIndex);
    const isScaled =
      !fitsHeight(startIndex, endIndex, availableHeight) &&
      fitsWhenScaled({ startIndex, endIndex }, availableHeight, minScale);
    const scale = isScaled ? availableHeight / height : 1;
    return { startIndex, endIndex, flowTop: remainingTops[startIndex] ?? 0, height, scale };
  };
}
