/** Chooses the bubble pitch, rows and pages of a sheet. Every length is in points. */
import { createRange } from '@/lib/common/createRange';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';

import { OMR_RANGES, type OmrTemplate } from './omrTemplate';

/** 10 mm, which every office printer reaches. */
export const PAGE_MARGIN = 29;
export const MARKER_SIZE = 14;
export const BOX_GAP = 6;
export const BOX_PADDING = 4;
export const BOX_HEADING_HEIGHT = 18;
const ROW_GROUP_SIZE = 5;

/** As shares of the pitch. */
export const BUBBLE_DIAMETER_RATIO = 0.8;
export const LABEL_FONT_RATIO = 0.6;
const ROW_GROUP_GAP_RATIO = 0.5;

/** Largest first. The smallest gives bubbles of 3.53 mm. */
const PITCHES = [19, 18, 17, 16, 15, 14, 13.5, 13, 12.5];
const MIN_HEADER_HEIGHT = 160;
const MIN_LABEL_LENGTH = 2;
const CHARACTER_WIDTH_EM = 0.58;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface OmrGrid {
  /** The distance between the centres of neighbouring bubbles, across and down. */
  pitch: number;
  pageCount: number;
  columnCount: number;
  rowsPerColumn: number;
  columnWidth: number;
  labelWidth: number;
  headerHeight: number;
}

/** The area between the top and bottom markers, which stay clear of all other ink. */
export function calculateContentBox({ pageSize }: OmrTemplate): Box {
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];
  const y = PAGE_MARGIN + MARKER_SIZE + BOX_GAP;
  return { x: PAGE_MARGIN, y, width: widthPt - 2 * PAGE_MARGIN, height: heightPt - 2 * y };
}

/** The distance from the first row of a column to the row at `rowIndex`. */
export function calculateRowOffset(rowIndex: number, pitch: number): number {
  return pitch * (rowIndex + ROW_GROUP_GAP_RATIO * Math.floor(rowIndex / ROW_GROUP_SIZE));
}

export function calculateColumnHeight(rowCount: number, pitch: number): number {
  return calculateRowOffset(rowCount - 1, pitch) + pitch + 2 * BOX_PADDING;
}

function buildGrid(
  template: OmrTemplate,
  columnCount: number,
  pageCount: number,
  pitch: number,
): OmrGrid {
  const { questionCount, questionLabels, idDigitCount } = template;
  const groupsPerColumn = Math.ceil(questionCount / (pageCount * columnCount * ROW_GROUP_SIZE));
  const labelLength = Math.max(
    MIN_LABEL_LENGTH,
    ...[String(questionCount), ...questionLabels].map((label) => label.length),
  );
  // One row of boxes for the written digits, then the bubbles 0 to 9.
  const idBoxHeight = BOX_HEADING_HEIGHT + 11 * pitch + 2 * BOX_PADDING;
  return {
    pitch,
    pageCount,
    columnCount,
    rowsPerColumn: Math.min(questionCount, groupsPerColumn * ROW_GROUP_SIZE),
    columnWidth: (calculateContentBox(template).width + BOX_GAP) / columnCount - BOX_GAP,
    labelWidth: labelLength * CHARACTER_WIDTH_EM * LABEL_FONT_RATIO * pitch + BOX_PADDING,
    headerHeight: Math.max(MIN_HEADER_HEIGHT, idDigitCount > 0 ? idBoxHeight : 0),
  };
}

function fitsPageWidth(grid: OmrGrid, { optionCount }: OmrTemplate): boolean {
  return grid.labelWidth + optionCount * grid.pitch + BOX_PADDING <= grid.columnWidth;
}

function fitsPageHeight(grid: OmrGrid, template: OmrTemplate): boolean {
  const columnHeight = calculateColumnHeight(grid.rowsPerColumn, grid.pitch);
  return grid.headerHeight + BOX_GAP + columnHeight <= calculateContentBox(template).height;
}

/** Takes the fewest pages, then the largest pitch. Gives `null` when the columns are too narrow. */
function fitGrid(template: OmrTemplate, columnCount: number): OmrGrid | null {
  for (let pageCount = 1; ; pageCount++) {
    const grids = PITCHES.map((pitch) => buildGrid(template, columnCount, pageCount, pitch)).filter(
      (grid) => fitsPageWidth(grid, template),
    );
    if (grids.length === 0) return null;
    const grid = grids.find((candidate) => fitsPageHeight(candidate, template));
    if (grid) return grid;
  }
}

/** One grid for each column count that needs no extra page and leaves no column empty. */
export function listOmrGrids(template: OmrTemplate): OmrGrid[] {
  const grids = createRange(OMR_RANGES.columnCount.maximum)
    .flatMap((index) => fitGrid(template, index + 1) ?? [])
    .filter((grid) => (grid.columnCount - 1) * grid.rowsPerColumn < template.questionCount);
  const minPageCount = Math.min(...grids.map((grid) => grid.pageCount));
  return grids.filter((grid) => grid.pageCount === minPageCount);
}

export function chooseOmrGrid(template: OmrTemplate): OmrGrid {
  const getDistance = (grid: OmrGrid): number => Math.abs(grid.columnCount - template.columnCount);
  return listOmrGrids(template).reduce((nearest, grid) =>
    getDistance(grid) < getDistance(nearest) ? grid : nearest,
  );
}
