import {
  calculateColumnWidthPt,
  COLUMN_GAP_PT,
  PAGE_DIMENSIONS,
  PIXELS_PER_POINT,
  type PageSetup,
} from '@/lib/page/pageSetup';
import type { PageFooter } from '@/lib/page/printableDocument';
import type { ColumnCount } from '@/lib/richText/types';

/** Lengths in `lib/pagination` are CSS pixels unless their name ends in `Pt`. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PageGeometry {
  width: number;
  height: number;
  /** The area inside the margins. */
  content: Rectangle;
}

export const COLUMN_GAP = COLUMN_GAP_PT * PIXELS_PER_POINT;

/** A page element as tall as the sheet overflows by rounding and prints a blank page. */
const SHEET_HEIGHT_ALLOWANCE = 2;
const MIN_FOOTER_MARGIN_PT = 32;

export function convertToPixels(lengthPt: number): number {
  return lengthPt * PIXELS_PER_POINT;
}

export function getBottom({ top, height }: Pick<Rectangle, 'top' | 'height'>): number {
  return top + height;
}

export function calculateColumnWidth(pageSetup: PageSetup, columnCount: ColumnCount): number {
  return convertToPixels(calculateColumnWidthPt(pageSetup, columnCount));
}

export function calculatePageGeometry(pageSetup: PageSetup, footer: PageFooter): PageGeometry {
  const { marginsPt, pageSize } = pageSetup;
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];
  const hasFooter = footer.text !== '' || footer.pageNumberPattern !== '';
  const bottomMarginPt = Math.max(marginsPt.bottom, hasFooter ? MIN_FOOTER_MARGIN_PT : 0);
  const height = Math.floor(convertToPixels(heightPt)) - SHEET_HEIGHT_ALLOWANCE;
  const contentTop = convertToPixels(marginsPt.top);
  const contentBottom = Math.min(height, convertToPixels(heightPt - bottomMarginPt));

  return {
    width: Math.floor(convertToPixels(widthPt)),
    height,
    content: {
      left: convertToPixels(marginsPt.left),
      top: contentTop,
      width: calculateColumnWidth(pageSetup, 1),
      height: contentBottom - contentTop,
    },
  };
}
