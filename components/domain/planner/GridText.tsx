import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { palette } from '@/constants/tokens';
import { wrapWords } from '@/lib/planner/gridLabels';

import { useGridMetrics } from './gridMetrics';

export interface GridTextProps extends Pick<AppTextProps, 'weight' | 'align' | 'color'> {
  text: string;
  lineCount?: number;
}

/**
 * Small text in the grid. Each line is a text view of its own, so a word that is wider than the
 * cell ends in an ellipsis. One multiline view would break it after any letter.
 */
export function GridText({
  text,
  lineCount = 1,
  color = palette.muted,
  ...textProps
}: GridTextProps): ReactNode {
  const { fontSize, lineHeight, lineLength, maxFontScale } = useGridMetrics();

  return wrapWords(text, lineLength, lineCount).map((line, index) => (
    <AppText
      key={index}
      {...textProps}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.line, { fontSize, lineHeight }]}
    >
      {line}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
