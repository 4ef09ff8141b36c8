import { createRange } from '@/lib/common/createRange';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import { formatVariantLetter } from '@/lib/paper/variants';
import { formatListNumber } from '@/lib/richText/listLabels';

import {
  BOX_GAP,
  BOX_HEADING_HEIGHT,
  BOX_PADDING,
  BUBBLE_DIAMETER_RATIO,
  calculateColumnHeight,
  calculateContentBox,
  calculateRowOffset,
  chooseOmrGrid,
  MARKER_SIZE,
  PAGE_MARGIN,
  type Box,
  type OmrGrid,
} from './omrGrid';
import type { OmrTemplate } from './omrTemplate';

const MIN_ID_BOX_WIDTH = 70;
const VARIANT_BOX_WIDTH = 36;

export interface Bubble {
  label: string;
  centerX: number;
  centerY: number;
}

export interface QuestionRow {
  label: string;
  labelEndX: number;
  centerY: number;
  bubbles: Bubble[];
}

export interface QuestionColumn {
  box: Box;
  rows: QuestionRow[];
}

/** Positions in points from the page's top left corner. Every page repeats all but `pages`. */
export interface OmrLayout {
  width: number;
  height: number;
  pitch: number;
  bubbleRadius: number;
  cornerMarkers: Box[];
  /** Beside the top left marker only, so that a scanner can tell an upside-down page. */
  orientationMark: Box;
  detailsBox: Box;
  idGrid: { box: Box; digits: { writingBox: Box; bubbles: Bubble[] }[] } | null;
  variantField: { box: Box; bubbles: Bubble[] } | null;
  pages: QuestionColumn[][];
}

function stackBubbles(labels: string[], centerX: number, top: number, pitch: number): Bubble[] {
  return labels.map((label, index) => ({ label, centerX, centerY: top + (index + 0.5) * pitch }));
}

function layOutIdGrid(digitCount: number, area: Box, pitch: number): OmrLayout['idGrid'] {
  if (digitCount === 0) return null;
  const width = Math.max(MIN_ID_BOX_WIDTH, digitCount * pitch + 4 * BOX_PADDING);
  const box = { ...area, x: area.x + area.width - width, width };
  const digitLabels = createRange(10).map(String);
  const digits = createRange(digitCount).map((digitIndex) => {
    const x = box.x + width / 2 + (digitIndex - digitCount / 2) * pitch;
    const y = box.y + BOX_HEADING_HEIGHT;
    return {
      writingBox: { x, y, width: pitch, height: pitch },
      bubbles: stackBubbles(digitLabels, x + pitch / 2, y + pitch + BOX_PADDING, pitch),
    };
  });
  return { box, digits };
}

function layOutVariantField(
  variantCount: number,
  area: Box,
  pitch: number,
): OmrLayout['variantField'] {
  if (variantCount === 1) return null;
  const box = { ...area, x: area.x + area.width - VARIANT_BOX_WIDTH, width: VARIANT_BOX_WIDTH };
  const letters = createRange(variantCount).map(formatVariantLetter);
  return {
    box,
    bubbles: stackBubbles(letters, box.x + box.width / 2, box.y + BOX_HEADING_HEIGHT, pitch),
  };
}

/** The part of `area` to the left of `box`. */
function subtractBox(area: Box, box: Box | undefined): Box {
  return box ? { ...area, width: box.x - BOX_GAP - area.x } : area;
}

function layOutColumn(
  template: OmrTemplate,
  grid: OmrGrid,
  sheetColumnIndex: number,
): QuestionColumn {
  const { pitch, rowsPerColumn, columnWidth, labelWidth } = grid;
  const content = calculateContentBox(template);
  const box = {
    x: content.x + (sheetColumnIndex % grid.columnCount) * (columnWidth + BOX_GAP),
    y: content.y + grid.headerHeight + BOX_GAP,
    width: columnWidth,
    height: calculateColumnHeight(rowsPerColumn, pitch),
  };
  const bubblesLeft = box.x + (columnWidth + labelWidth - template.optionCount * pitch) / 2;
  const optionLabels = createRange(template.optionCount, 1).map((optionNumber) =>
    formatListNumber(optionNumber, template.optionLabelStyle),
  );
  const firstQuestionIndex = sheetColumnIndex * rowsPerColumn;
  const rowCount = Math.min(rowsPerColumn, template.questionCount - firstQuestionIndex);

  const rows = createRange(rowCount, firstQuestionIndex).map((questionIndex, rowIndex) => {
    const centerY = box.y + BOX_PADDING + calculateRowOffset(rowIndex, pitch) + pitch / 2;
    return {
      label: template.questionLabels[questionIndex] ?? String(questionIndex + 1),
      labelEndX: bubblesLeft - pitch / 5,
      centerY,
      bubbles: optionLabels.map((label, index) => ({
        label,
        centerX: bubblesLeft + (index + 0.5) * pitch,
        centerY,
      })),
    };
  });
  return { box, rows };
}

/** Gives the position of every bubble and marker of a sheet. */
export function calculateOmrLayout(template: OmrTemplate): OmrLayout {
  const { widthPt: width, heightPt: height } = PAGE_DIMENSIONS[template.pageSize];
  const grid = chooseOmrGrid(template);
  const { pitch, columnCount } = grid;

  const header = { ...calculateContentBox(template), height: grid.headerHeight };
  const idGrid = layOutIdGrid(template.idDigitCount, header, pitch);
  const areaBesideId = subtractBox(header, idGrid?.box);
  const variantField = layOutVariantField(template.variantCount, areaBesideId, pitch);
  const columns = createRange(Math.ceil(template.questionCount / grid.rowsPerColumn)).map((index) =>
    layOutColumn(template, grid, index),
  );
  const marker = { x: PAGE_MARGIN, y: PAGE_MARGIN, width: MARKER_SIZE, height: MARKER_SIZE };

  return {
    width,
    height,
    pitch,
    bubbleRadius: (pitch * BUBBLE_DIAMETER_RATIO) / 2,
    cornerMarkers: [PAGE_MARGIN, height - PAGE_MARGIN - MARKER_SIZE].flatMap((y) =>
      [PAGE_MARGIN, width - PAGE_MARGIN - MARKER_SIZE].map((x) => ({ ...marker, x, y })),
    ),
    orientationMark: { ...marker, x: PAGE_MARGIN + 1.5 * MARKER_SIZE, width: MARKER_SIZE / 2 },
    detailsBox: subtractBox(areaBesideId, variantField?.box),
    idGrid,
    variantField,
    pages: createRange(grid.pageCount).map((pageIndex) =>
      columns.slice(pageIndex * columnCount, (pageIndex + 1) * columnCount),
    ),
  };
}
