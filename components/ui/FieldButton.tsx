import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/tokens';

import { fieldBoxStyle } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface FieldButtonProps {
  /** Says which field this is. The visible value is the button's name. */
  accessibilityHint: string;
  icon?: IconName;
  onPress: () => void;
  /** The field's current value. */
  children: ReactNode;
}

/** A form field whose value is edited on another screen. */
export function FieldButton({
  accessibilityHint,
  icon,
  onPress,
  children,
}: FieldButtonProps): ReactNode {
  return (
    <Touchable accessibilityHint={accessibilityHint} onPress={onPress} style={styles.box}>
      {icon && <Icon name={icon} color={palette.muted} />}
      <View style={styles.content}>{children}</View>
      <Icon name="chevron-forward" color={palette.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    ...fieldBoxStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  content: { flex: 1 },
});
