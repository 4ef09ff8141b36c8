import { useWindowDimensions } from 'react-native';

import { sizes, space } from '@/constants/tokens';

/** Six or seven columns fit a phone only with text below the app's type scale. */
export const GRID = {
  fontSize: 11,
  lineHeight: 14,
  iconSize: 12,
  maxFontScale: 1.15,
  cellPadding: 3,
  gap: space.xxs,
  margin: 3,
  periodColumnWidth: 32,
} as const;

const AVERAGE_CHARACTER_WIDTH_EM = 0.5;

/** Estimates how many characters fit on one line of a cell. */
export function useCellLineLength(columnCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth =
    Math.min(width, sizes.contentMaxWidth) - 2 * GRID.margin - GRID.periodColumnWidth;
  const textWidth = gridWidth / columnCount - GRID.gap - 2 * GRID.cellPadding;
  const fontSize = GRID.fontSize * Math.min(fontScale, GRID.maxFontScale);
  return Math.floor(textWidth / (fontSize * AVERAGE_CHARACTER_WIDTH_EM));
}
