import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/tokens';

import { Icon, type IconName, type IconProps } from './Icon';
import { Touchable } from './Touchable';

export interface IconActionProps extends Pick<IconProps, 'size' | 'color'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An icon-only button. Screen readers announce `label`. */
export function IconAction({
  icon,
  label,
  onPress,
  isDisabled,
  size = 'lg',
  color,
}: IconActionProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
