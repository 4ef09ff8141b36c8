import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';

import { GRID } from './gridMetrics';

export interface GridLineProps extends Pick<AppTextProps, 'weight' | 'align'> {
  text: string;
  color: string;
  icon?: IconName;
}

/** One line of small text in the grid, with an optional icon at its end. */
export function GridLine({ text, icon, ...textProps }: GridLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText
        {...textProps}
        numberOfLines={1}
        maxFontSizeMultiplier={GRID.maxFontScale}
        style={styles.text}
      >
        {text}
      </AppText>
      {icon && <Ionicons name={icon} size={GRID.iconSize} color={textProps.color} aria-hidden />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, fontSize: GRID.fontSize, lineHeight: GRID.lineHeight },
});
