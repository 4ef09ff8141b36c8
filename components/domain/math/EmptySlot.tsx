import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTone } from '@/components/ui/theme';
import { palette, sizes, space } from '@/constants/tokens';

export interface EmptySlotProps {
  label: string;
  frame: Record<'left' | 'top' | 'width' | 'height', number>;
  isActive: boolean;
  /** Shows the active slot as the one that needs filling. */
  isFlagged: boolean;
  /**
   * Called by assistive technology. Adjacent targets overlap, so a touch passes through to the
   * preview, which selects the nearest slot.
   */
  onSelect: () => void;
}

/** The box that stands for an empty slot in the preview. */
export function EmptySlot({
  label,
  frame: { left, top, width, height },
  isActive,
  isFlagged,
  onSelect,
}: EmptySlotProps): ReactNode {
  const { accent, tint } = useTone(isFlagged ? 'danger' : undefined);
  const activeStyle = { borderWidth: 2, borderColor: accent, backgroundColor: tint };

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isActive}
      onPress={onSelect}
      style={[styles.target, { left: left + width / 2, top: top + height / 2 }]}
    >
      <View style={[styles.box, { width, height }, isActive && activeStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  box: {
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.background,
  },
});
