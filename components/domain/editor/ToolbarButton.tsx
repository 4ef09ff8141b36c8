import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/constants/tokens';

import { ToolbarIcon, type ToolbarIconProps } from './ToolbarIcon';

/** The question form's six buttons fit a 360 pt screen only up to this scale. */
export const MAX_LABEL_FONT_SCALE = 1.15;

export interface ToolbarButtonProps {
  icon: ToolbarIconProps['icon'];
  label: string;
  onPress: () => void;
  /** When set, the button is a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
}

/** An icon above its label in an editor's toolbar. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  isActive,
  isDisabled,
}: ToolbarButtonProps): ReactNode {
  const { accent, tint } = useTone();
  const color = isActive ? accent : palette.text;

  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isActive && { backgroundColor: tint }]}
    >
      <ToolbarIcon icon={icon} color={color} />
      <AppText
        size="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
  },
});
