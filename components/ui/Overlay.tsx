import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs, palette } from '@/constants/tokens';
import { useIsOverlayCovered } from '@/hooks/app/overlayStore';
import { hideStaleToast } from '@/hooks/app/toastStore';
import { useBackButton } from '@/hooks/app/useBackButton';

export interface OverlayProps {
  label: string;
  /** Called by Android's Back and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer, open while mounted. With a `Screen` inside it is a full-screen editor. It is a
 * portal rather than a native modal, so gestures, safe areas and toasts work as on any screen.
 * Its children see the tone and the app-wide contexts, but not the route's.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const isCovered = useIsOverlayCovered();
  useBackButton(onClose);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideStaleToast();
  }, []);
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.transition })), [opacity]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, { opacity }]}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.backdrop },
});
