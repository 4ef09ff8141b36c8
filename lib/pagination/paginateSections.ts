import type { PrintableDocument } from '@/lib/page/printableDocument';

import { createColumnBreaker, LAYOUT_TOLERANCE, type ColumnRange } from './columnBreaker';
import type { Flow } from './flow';
import { COLUMN_GAP, convertToPixels, getBottom, type Rectangle } from './pageGeometry';

export interface SectionFlow extends Flow {
  columnCount: number;
  columnWidth: number;
}

/**
 * The part of a section's flow that one column shows. The rectangle is relative to the page's
 * content area. Boxes and frames keep their flow coordinates, in which it starts at `flowTop`.
 */
export interface Fragment extends Rectangle, Flow {
  sectionIndex: number;
  pageIndex: number;
  columnIndex: number;
  flowTop: number;
  /** The column is drawn at this scale, about the middle of its top edge. */
  scale: number;
}

type PaginationOptions = Pick<PrintableDocument, 'minColumnScale' | 'balancesLastPage'>;

interface PageFill {
  columns: ColumnRange[];
  endIndex: number;
  hasPageBreak: boolean;
}

const SECTION_GAP = convertToPixels(8);

function fillPage(
  { boxes, columnCount }: SectionFlow,
  fillColumn: (startIndex: number) => ColumnRange,
  startIndex: number,
): PageFill {
  const fill: PageFill = { columns: [], endIndex: startIndex, hasPageBreak: false };
  while (fill.columns.length < columnCount && !fill.hasPageBreak) {
    const column = fillColumn(fill.endIndex);
    if (column.endIndex === column.startIndex) break;
    fill.columns.push(column);
    fill.endIndex = column.endIndex;
    fill.hasPageBreak = boxes[column.endIndex - 1]?.content.kind === 'pageBreak';
  }
  return fill;
}

/** Finds, by bisection, the shortest columns that hold as much as columns of `maxHeight`. */
function balanceColumns(fillToHeight: (height: number) => PageFill, maxHeight: number): PageFill {
  const { endIndex } = fillToHeight(maxHeight);
  let lowerBound = 0;
  let upperBound = maxHeight;
  while (upperBound - lowerBound > 1) {
    const height = (lowerBound + upperBound) / 2;
    if (fillToHeight(height).endIndex === endIndex) upperBound = height;
    else lowerBound = height;
  }
  return fillToHeight(upperBound);
}

function sliceFlow({ boxes, cellFrames }: Flow, column: ColumnRange): Flow {
  const { startIndex, endIndex, flowTop } = column;
  const clippedFrames: Rectangle[] = [];
  for (const frame of cellFrames) {
    const top = Math.max(frame.top, flowTop);
    const height = Math.min(getBottom(frame), flowTop + column.height) - top;
    if (height > LAYOUT_TOLERANCE) clippedFrames.push({ ...frame, top, height });
  }
  return { boxes: boxes.slice(startIndex, endIndex), cellFrames: clippedFrames };
}

/** Assigns every box to a page and a column. `pageHeight` is the height inside the margins. */
export function paginateSections(
  sections: SectionFlow[],
  pageHeight: number,
  { minColumnScale = 1, balancesLastPage = false }: PaginationOptions = {},
): Fragment[] {
  const fragments: Fragment[] = [];
  let pageIndex = 0;
  let top = 0;

  /** True when the section would end in a heading whose text must start on the next page. */
  function isHeadingStranded(sectionIndex: number, nextTop: number): boolean {
    const nextBoxes = sections[sectionIndex + 1]?.boxes ?? [];
    if (nextBoxes.length === 0 || !sections[sectionIndex]?.boxes.at(-1)?.keepStrength) return false;
    return createColumnBreaker(nextBoxes, pageHeight)(0, pageHeight - nextTop).endIndex === 0;
  }

  function getNextTop({ columns }: PageFill): number {
    return Math.min(
      pageHeight,
      top + Math.max(0, ...columns.map(({ height }) => height)) + SECTION_GAP,
    );
  }

  sections.forEach((section, sectionIndex) => {
    const fillColumn = createColumnBreaker(section.boxes, pageHeight);
    const isBalanced = balancesLastPage || sectionIndex < sections.length - 1;
    let startIndex = 0;
    const fillToHeight = (height: number, minScale = 1): PageFill =>
      fillPage(section, (index) => fillColumn(index, height, minScale), startIndex);

    while (startIndex < section.boxes.length) {
      let fill = fillToHeight(pageHeight - top, minColumnScale);
      const endsSection = fill.endIndex === section.boxes.length;
      if (isBalanced && endsSection && fill.columns.every(({ scale }) => scale === 1)) {
        fill = balanceColumns(fillToHeight, pageHeight - top);
        if (isHeadingStranded(sectionIndex, getNextTop(fill))) {
          const shorterFill = fillToHeight(
            Math.max(...fill.columns.map(({ height }) => height)) - 1,
          );
          if (top > 0 || shorterFill.columns.length > 0) fill = shorterFill;
        }
      }
      fill.columns.forEach((column, columnIndex) => {
        const { flowTop, height, scale } = column;
        const width = section.columnWidth;
        const area = { left: columnIndex * (width + COLUMN_GAP), top, width, height };
        const flow = sliceFlow(section, column);
        fragments.push({ sectionIndex, pageIndex, columnIndex, flowTop, scale, ...area, ...flow });
      });
      startIndex = fill.endIndex;
      const endsPage = fill.hasPageBreak || startIndex < section.boxes.length;
      top = endsPage ? 0 : getNextTop(fill);
      if (endsPage) pageIndex++;
    }
  });
  return fragments;
}
