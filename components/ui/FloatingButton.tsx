import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { elevations, radii, space } from '@/constants/tokens';

import { ActionButton, type ActionButtonProps } from './ActionButton';

export type FloatingButtonProps = Pick<ActionButtonProps, 'label' | 'icon' | 'onPress' | 'isBusy'>;

/** A list's main action, over the bottom right corner of its parent view. */
export function FloatingButton({ icon = 'add', ...buttonProps }: FloatingButtonProps): ReactNode {
  // Above the keyboard it would cover the few search results that fit.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return <ActionButton {...buttonProps} icon={icon} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radii.lg,
    ...elevations.floating,
  },
});
