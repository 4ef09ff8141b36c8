import { createContext, use } from 'react';
import type { ScaledSize } from 'react-native';

import { iconSizes, sizes, space, textSizes } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';

/** Six or seven columns fit a phone only with text below the app's type scale. */
const PHONE_SIZES = {
  fontSize: 11,
  lineHeight: 14,
  maxFontScale: 1.15,
  iconSize: 12,
  cellPadding: 3,
  gap: space.xxs,
  margin: 3,
  periodColumnWidth: 32,
};

const TABLET_SIZES = {
  ...textSizes.caption,
  maxFontScale: 1.3,
  iconSize: iconSizes.sm,
  cellPadding: space.sm,
  gap: space.xs,
  margin: space.lg,
  periodColumnWidth: sizes.field,
};

/** The height of the bars around the rows, which share the rest of the window. */
const RESERVED_HEIGHT = 375;
const AVERAGE_LETTER_WIDTH_EM = 0.53;
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 5;

export interface GridMetrics extends Record<keyof typeof PHONE_SIZES, number> {
  /** A row grows past this height to fit its text. */
  rowHeight: number;
  /** The number of lines that a cell shows. */
  lineCount: number;
  /** The approximate number of letters that fit in a line. */
  lineLength: number;
}

export function calculateGridMetrics(
  { width, height, fontScale }: ScaledSize,
  columnCount: number,
  rowCount: number,
): GridMetrics {
  const gridSizes = width < sizes.contentMaxWidth ? PHONE_SIZES : TABLET_SIZES;
  const { fontSize, lineHeight, cellPadding, gap, margin, periodColumnWidth } = gridSizes;
  const textScale = Math.min(fontScale, gridSizes.maxFontScale);
  const columnsWidth = Math.min(width, sizes.contentMaxWidth) - 2 * margin - periodColumnWidth;
  const textWidth = columnsWidth / columnCount - gap - 2 * cellPadding;
  const scaledLineHeight = Math.ceil(lineHeight * textScale);
  const rowHeight = clamp(
    Math.floor((height - RESERVED_HEIGHT) / rowCount) - gap,
    sizes.touchTarget,
    MAX_LINE_COUNT * scaledLineHeight + 2 * cellPadding,
  );
  return {
    ...gridSizes,
    rowHeight,
    lineCount: Math.max(
      MIN_LINE_COUNT,
      Math.floor((rowHeight - 2 * cellPadding) / scaledLineHeight),
    ),
    lineLength: Math.floor(textWidth / (fontSize * textScale * AVERAGE_LETTER_WIDTH_EM)),
  };
}

export const GridMetricsContext = createContext<GridMetrics | null>(null);

export function useGridMetrics(): GridMetrics {
  const metrics = use(GridMetricsContext);
  if (!metrics) throw new Error('useGridMetrics requires a PeriodGrid ancestor');
  return metrics;
}
