import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, space, type ToneName } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTone } from './theme';
import { Touchable } from './Touchable';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'text';
  tone?: ToneName;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled button. */
export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  tone,
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactNode {
  const { accent, tint } = useTone(tone);
  const backgroundColor = { filled: accent, tinted: tint, text: undefined }[variant];
  const color = variant === 'filled' ? palette.onAccent : accent;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        size={isCompact ? 'body' : 'large'}
        weight="medium"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
