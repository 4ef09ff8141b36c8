import { space } from '@/constants/tokens';

/** Six or seven columns fit a phone only with text below the app's type scale. */
export const GRID = {
  fontSize: 11,
  lineHeight: 14,
  maxLineCount: 3,
  iconSize: 12,
  maxFontScale: 1.15,
  cellPadding: 3,
  gap: space.xxs,
  margin: 3,
  periodColumnWidth: 32,
} as const;
