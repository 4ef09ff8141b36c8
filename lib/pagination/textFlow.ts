import { BORDER_PADDING_PT, BORDER_WIDTH_PT } from '@/lib/page/typography';

import type { TextBlock } from './blocks';
import { KEEP_STRENGTH, type BlockFlow, type BoxContent, type FlowBox } from './flow';
import { convertToPixels, getBottom, type Rectangle } from './pageGeometry';
import type { TextFormat } from './textFormat';
import type { FloatArea, TextMeasurer } from './textMetrics';

const BORDER_WIDTH = convertToPixels(BORDER_WIDTH_PT);
const BORDER_PADDING = convertToPixels(BORDER_PADDING_PT);
/** A whole paragraph also keeps the platform's own selection handles in the page editor. */
const MIN_SPLITTABLE_LINE_COUNT = 6;

export interface TextFlowOptions {
  top: number;
  /** The strength that joins the block to the next one. */
  endKeepStrength: number;
  /** Earlier floats, in flow coordinates. */
  floats: FloatArea[];
  measurer: TextMeasurer;
}

function getLineKeepStrength(block: TextBlock, lineIndex: number, lineCount: number): number {
  const isWidowOrOrphan = lineIndex === 0 || lineIndex >= lineCount - 2;
  if (isWidowOrOrphan || block.node.type === 'heading') return KEEP_STRENGTH.line;
  const isKeptWhole = block.node.attrs.keepTogether || lineCount < MIN_SPLITTABLE_LINE_COUNT;
  return isKeptWhole ? KEEP_STRENGTH.block : KEEP_STRENGTH.none;
}

function createFrame({ left, width }: TextFormat, top: number, bottom: number): Rectangle {
  return {
    left: left - BORDER_PADDING,
    top,
    width: width + 2 * BORDER_PADDING,
    height: bottom - top,
  };
}

/** Lays out a paragraph or heading. The returned `floats` are those that may reach the next block. */
export function buildTextFlow(
  block: TextBlock,
  { top, endKeepStrength, floats, measurer }: TextFlowOptions,
): BlockFlow & { floats: FloatArea[] } {
  const { attrs } = block.node;
  const hasTopBorder = attrs.isBoxed ?? attrs.hasTopBorder;
  const hasBottomBorder = attrs.isBoxed ?? attrs.hasBottomBorder;
  const textTop = hasTopBorder ? top + BORDER_WIDTH + BORDER_PADDING : top;
  const activeFloats = floats.filter((area) => getBottom(area) > textTop);
  const metrics = measurer.measureBlock(
    block,
    activeFloats.map((area) => ({ ...area, top: area.top - textTop })),
  );
  const boxes: FlowBox[] = [];

  function addBox(area: Rectangle, keepStrength: number, content: BoxContent): void {
    const { left, width, height } = area;
    boxes.push({ left, top: textTop + area.top, width, height, keepStrength, content });
  }

  function addBorder(borderTop: number): void {
    const { left, width } = metrics.format;
    const area = { left, top: borderTop, width, height: BORDER_WIDTH };
    addBox(area, KEEP_STRENGTH.line, { kind: 'border', block });
  }

  if (hasTopBorder) addBorder(top - textTop);
  metrics.lines.forEach((line, lineIndex, { length: lineCount }) => {
    const keepStrength = getLineKeepStrength(block, lineIndex, lineCount);
    addBox(line, keepStrength, { kind: 'line', block, metrics, line });
    if (hasBottomBorder && lineIndex === lineCount - 1) addBorder(getBottom(line) + BORDER_PADDING);
  });
  const lastBox = boxes.at(-1);
  if (lastBox) lastBox.keepStrength = endKeepStrength;

  for (const area of metrics.floats) {
    addBox(area, KEEP_STRENGTH.none, { kind: 'float', block, metrics, offset: area.offset });
    activeFloats.push({ ...area, top: textTop + area.top });
  }
  const bottom = lastBox ? getBottom(lastBox) : top;
  const cellFrames = attrs.isBoxed ? [createFrame(metrics.format, top, bottom)] : [];
  return { boxes, cellFrames, bottom, floats: activeFloats };
}
