import type { ColumnCount } from '@/lib/richText/types';

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / 25.4;
export const PIXELS_PER_POINT = 96 / POINTS_PER_INCH;
export const COLUMN_GAP_PT = 20;

export const PAGE_SIZES = ['A4', 'Letter'] as const;
export type PageSize = (typeof PAGE_SIZES)[number];

export const PAGE_DIMENSIONS: Record<PageSize, { widthPt: number; heightPt: number }> = {
  A4: { widthPt: 595, heightPt: 842 },
  Letter: { widthPt: 612, heightPt: 792 },
};

/** `serif` is Tinos (Times New Roman in Word); `sans` is Arimo (Arial in Word). */
export const PRINT_FONTS = ['serif', 'sans'] as const;
export type PrintFont = (typeof PRINT_FONTS)[number];

export interface PageSetup {
  pageSize: PageSize;
  marginsPt: { top: number; right: number; bottom: number; left: number };
  font: PrintFont;
  fontSizePt: number;
}

export function createUniformMargins(marginPt: number): PageSetup['marginsPt'] {
  return { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
}

export const DEFAULT_PAGE_SETUP: PageSetup = {
  pageSize: 'A4',
  marginsPt: createUniformMargins(50),
  font: 'serif',
  fontSizePt: 12,
};

export function calculateColumnWidthPt(
  { pageSize, marginsPt }: PageSetup,
  columnCount: ColumnCount,
): number {
  const contentWidthPt = PAGE_DIMENSIONS[pageSize].widthPt - marginsPt.left - marginsPt.right;
  return (contentWidthPt - COLUMN_GAP_PT * (columnCount - 1)) / columnCount;
}
