import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const GUARD_RADIUS = 24;

interface Tap {
  x: number;
  y: number;
  contentKey: string;
}

export interface DoubleTapGuardProps {
  /** Identifies the topmost screen or overlay. */
  contentKey: string;
  children: ReactNode;
}

/**
 * Absorbs the second tap of a double tap when the first one changed `contentKey`, so that it does
 * not press whatever appeared under the finger. Must fill the window.
 */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactNode {
  const [lastTap, setLastTap] = useState<Tap | null>(null);

  useEffect(() => {
    if (!lastTap) return;
    const timeoutId = setTimeout(() => setLastTap(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [lastTap]);

  function recordTap({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.changedTouches[0];
    if (touch) setLastTap({ x: touch.pageX, y: touch.pageY, contentKey });
  }

  return (
    <>
      <View onTouchEnd={recordTap} style={styles.content}>
        {children}
      </View>
      {lastTap && lastTap.contentKey !== contentKey && (
        <View collapsable={false} style={[styles.guard, { left: lastTap.x, top: lastTap.y }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  guard: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
    margin: -GUARD_RADIUS,
  },
});
