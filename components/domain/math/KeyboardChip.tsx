import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/constants/tokens';

import { MAX_KEY_FONT_SCALE } from './KeyFaceView';

export interface KeyboardChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Shown in place of `label`. */
  children?: ReactNode;
}

/** A compact chip, so that a narrow phone shows several tabs and recent equations. */
export function KeyboardChip({
  label,
  role = 'button',
  isSelected,
  isDisabled,
  onPress,
  children,
}: KeyboardChipProps): ReactNode {
  const { accent } = useTone();

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: accent, borderColor: accent }]}>
        {children ?? (
          <AppText
            size="caption"
            weight="medium"
            color={isSelected ? palette.onAccent : palette.text}
            maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
  },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md - 1,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
