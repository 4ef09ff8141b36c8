import { ANSWER_LINE_HEIGHT_PT, GRID_SQUARE_PT } from '@/lib/richText/attributes';

import type { AnswerSpaceBlock } from './blocks';
import { KEEP_STRENGTH, type BlockFlow, type FlowBox } from './flow';
import { convertToPixels } from './pageGeometry';

/** Divides an answer space into rows, so that one taller than a column can continue in the next. */
export function buildAnswerSpaceFlow(
  block: AnswerSpaceBlock,
  top: number,
  endKeepStrength: number,
): BlockFlow {
  const { style, heightPt } = block.node.attrs;
  const nominalRowHeightPt = style === 'grid' ? GRID_SQUARE_PT : ANSWER_LINE_HEIGHT_PT;
  const rowCount = Math.max(1, Math.round(heightPt / nominalRowHeightPt));
  const rowHeight = convertToPixels(style === 'blank' ? heightPt / rowCount : nominalRowHeightPt);

  const boxes = Array.from({ length: rowCount }, (_, rowIndex): FlowBox => ({
    left: block.listIndent,
    top: top + rowIndex * rowHeight,
    width: block.containerWidth - block.listIndent,
    height: rowHeight,
    keepStrength: rowIndex === rowCount - 1 ? endKeepStrength : KEEP_STRENGTH.block,
    content: { kind: 'answerRow', block },
  }));
  return { boxes, cellFrames: [], bottom: top + rowCount * rowHeight };
}
