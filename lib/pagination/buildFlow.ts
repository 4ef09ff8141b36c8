import { PARAGRAPH_STYLE } from '@/lib/page/typography';

import { buildAnswerSpaceFlow } from './answerSpaceFlow';
import type { Block } from './blocks';
import type { BlockFlow, Flow, FlowBox } from './flow';
import { getEndKeepStrength } from './keepRules';
import { convertToPixels, getBottom } from './pageGeometry';
import { buildTableFlow } from './tableFlow';
import { buildTextFlow } from './textFlow';
import { getTextBlockStyle } from './textFormat';
import type { FloatArea, TextMeasurer } from './textMetrics';

/** The flow that each block last had. A block beside a float has none. */
export type FlowCache = WeakMap<Block, { top: number; endKeepStrength: number; flow: BlockFlow }>;

const ROUNDING_TOLERANCE = 1e-6;

function getSpacingPt(block: Block): { before: number; after: number } {
  if (block.kind === 'break') return { before: 0, after: 0 };
  if (block.kind !== 'text') return { before: 0, after: PARAGRAPH_STYLE.spaceAfterPt };
  const { attrs } = block.node;
  const style = getTextBlockStyle(block.node);
  return {
    before: attrs.spaceBeforePt ?? style.spaceBeforePt,
    after: attrs.spaceAfterPt ?? style.spaceAfterPt,
  };
}

function sortBoxes(boxes: FlowBox[]): void {
  boxes.sort((first, second) => {
    const difference = getBottom(first) - getBottom(second);
    return Math.abs(difference) < ROUNDING_TOLERANCE ? 0 : difference;
  });
  // A float now follows the last line beside it, and must not undo that line's joint.
  boxes.forEach((box, index) => {
    if (box.content.kind === 'float') box.keepStrength = boxes[index - 1]?.keepStrength ?? 0;
  });
}

/** It runs on every keystroke, so it avoids `flatMap` and sorts only when it must. */
function joinFlows(flows: Flow[]): Flow {
  const joinedFlow: Flow = { boxes: [], cellFrames: [] };
  let previousBottom = -Infinity;
  let needsSorting = false;
  for (const { boxes, cellFrames } of flows) {
    for (const box of boxes) {
      needsSorting ||= getBottom(box) < previousBottom || box.content.kind === 'float';
      previousBottom = getBottom(box);
      joinedFlow.boxes.push(box);
    }
    for (const frame of cellFrames) joinedFlow.cellFrames.push(frame);
  }
  if (needsSorting) sortBoxes(joinedFlow.boxes);
  return joinedFlow;
}

/** Stacks the blocks of a section or table cell in one endless column. */
export function buildFlow(blocks: Block[], measurer: TextMeasurer, cache?: FlowCache): Flow {
  const buildCellFlow = (cellBlocks: Block[]): Flow => buildFlow(cellBlocks, measurer);
  let bottom = 0;
  let spaceAfterPt = 0;
  let floats: FloatArea[] = [];
  let headingIndex = -Infinity;

  function buildBlockFlow(block: Block, top: number, endKeepStrength: number): BlockFlow {
    if (block.kind === 'text') {
      const textFlow = buildTextFlow(block, { top, endKeepStrength, floats, measurer });
      floats = textFlow.floats;
      return textFlow;
    }
    // Only text wraps around a float. A break takes no space, so it fits on a full page.
    const clearTop = Math.max(block.kind === 'break' ? bottom : top, ...floats.map(getBottom));
    if (block.kind === 'answerSpace') return buildAnswerSpaceFlow(block, clearTop, endKeepStrength);
    if (block.kind === 'table') {
      return buildTableFlow(block, { top: clearTop, endKeepStrength, buildCellFlow });
    }
    const content = { kind: block.node.type, block };
    const box = {
      left: 0,
      top: clearTop,
      width: 0,
      height: 0,
      keepStrength: endKeepStrength,
      content,
    };
    return { boxes: [box], cellFrames: [], bottom: clearTop };
  }

  function getBlockFlow(block: Block, top: number, endKeepStrength: number): BlockFlow {
    const isCacheable = block.kind !== 'break' && floats.length === 0;
    const cached = isCacheable ? cache?.get(block) : undefined;
    if (cached?.top === top && cached.endKeepStrength === endKeepStrength) return cached.flow;
    const flow = buildBlockFlow(block, top, endKeepStrength);
    if (isCacheable && floats.length === 0) cache?.set(block, { top, endKeepStrength, flow });
    return flow;
  }

  const blockFlows = blocks.map((block, index) => {
    if (block.node.type === 'heading') headingIndex = index;
    const { before, after } = getSpacingPt(block);
    const top = index === 0 ? 0 : bottom + convertToPixels(Math.max(0, spaceAfterPt, before));
    const endKeepStrength = getEndKeepStrength(block, blocks[index + 1], index - headingIndex);
    const blockFlow = getBlockFlow(block, top, endKeepStrength);
    bottom = blockFlow.bottom;
    spaceAfterPt = after;
    return blockFlow;
  });

  return joinFlows(blockFlows);
}
