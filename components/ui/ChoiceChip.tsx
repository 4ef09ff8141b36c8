import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radii, sizes, space } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTone } from './theme';
import { Touchable } from './Touchable';

export interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  /** Fills the chip with the accent. A top bar's main action is a selected `button` chip. */
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A pill-shaped option or small action. */
export function ChoiceChip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactNode {
  const { accent } = useTone();
  const color = isSelected ? palette.onAccent : palette.text;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && { backgroundColor: accent, borderColor: accent }]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <AppText weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
});
