import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space, tones } from '@/constants/tokens';
import { formatWeekday } from '@/lib/planner/labels';

/** Seven labels fit a 360 pt screen only up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.1;

export interface WeekdayToggleProps {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One of the seven checkboxes that share a row. */
export function WeekdayToggle({ weekday, isSelected, onPress }: WeekdayToggleProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={formatWeekday(weekday, 'dddd')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        <AppText
          size="caption"
          weight="medium"
          align="center"
          color={isSelected ? palette.onAccent : palette.muted}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {formatWeekday(weekday)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minHeight: sizes.touchTarget, padding: space.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.inset,
  },
  selected: { backgroundColor: tones.planner.accent },
});
