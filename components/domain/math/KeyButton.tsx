import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTone } from '@/components/ui/theme';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { elevations, palette, radii, sizes } from '@/constants/tokens';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;
/** Half the gap between keys. It belongs to the key's touch target. */
const KEY_INSET = 2.5;

export interface KeyButtonProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'shaded' | 'accent';
  columnCount?: number;
  /** Calls `onPress` repeatedly while the key is held. */
  isRepeating?: boolean;
  children: ReactNode;
}

/** One key of the maths keyboard. */
export function KeyButton({
  label,
  onPress,
  variant = 'plain',
  columnCount = 1,
  isRepeating = false,
  children,
  ...touchableProps
}: KeyButtonProps): ReactNode {
  const { accent, tint } = useTone();
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  const restingColor = { plain: palette.surface, shaded: palette.insetStrong, accent }[variant];

  useEffect(() => {
    if (!isHeld) return;
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      onPress={onPress}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={isRepeating ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.target, { flex: columnCount }]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.cap,
            { backgroundColor: pressed && variant !== 'accent' ? tint : restingColor },
          ]}
        >
          {children}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
  cap: {
    flex: 1,
    margin: KEY_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    pointerEvents: 'none',
    ...elevations.card,
  },
});
