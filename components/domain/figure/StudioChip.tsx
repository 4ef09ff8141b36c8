import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/constants/tokens';

import { ToolIcon, type ToolIconName } from './ToolIcon';

/** The studio's bars have a fixed size, so their text can grow only this much. */
export const MAX_STUDIO_FONT_SCALE = 1.3;

export interface StudioChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  icon?: IconName;
  toolIcon?: ToolIconName;
}

/** A narrow chip that is tinted while on, so that Save stays the studio's only filled control. */
export function StudioChip({
  label,
  onPress,
  role = 'button',
  isOn = false,
  icon,
  toolIcon,
}: StudioChipProps): ReactNode {
  const { accent, tint } = useTone();
  const color = isOn ? accent : palette.text;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      style={[styles.chip, isOn && { backgroundColor: tint, borderColor: accent }]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      {toolIcon && <ToolIcon name={toolIcon} size="md" color={color} />}
      <AppText
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_STUDIO_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
});
