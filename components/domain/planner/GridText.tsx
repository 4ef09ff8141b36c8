import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { palette } from '@/constants/tokens';
import { hyphenateLongWords } from '@/lib/planner/gridLabels';

import { GRID } from './gridMetrics';

export interface GridTextProps extends Pick<
  AppTextProps,
  'weight' | 'align' | 'color' | 'numberOfLines'
> {
  text: string;
}

/** Small text in the grid. A word that is wider than its cell is hyphenated. */
export function GridText({
  text,
  color = palette.muted,
  numberOfLines = GRID.maxLineCount,
  ...textProps
}: GridTextProps): ReactNode {
  return (
    <AppText
      {...textProps}
      color={color}
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={GRID.maxFontScale}
      // With the default, "none", Android ignores soft hyphens.
      android_hyphenationFrequency="normal"
      style={styles.text}
    >
      {numberOfLines > 1 ? hyphenateLongWords(text) : text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontSize: GRID.fontSize, lineHeight: GRID.lineHeight },
});
