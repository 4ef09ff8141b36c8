import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { pressedStyle } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it scales while pressed and plays a light haptic. */
export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { playHaptic } = useServices();

  function handlePress(): void {
    playHaptic('tap');
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
