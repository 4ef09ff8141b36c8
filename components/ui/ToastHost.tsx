import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radii, sizes, space } from '@/constants/tokens';
import { hideToast, useToastStore } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar with a floating button above it, or a two-row footer. */
const BOTTOM_CLEARANCE = 132;
/** Clears a sheet's main action above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.primaryButton + space.lg;

/** Shows the current toast above every screen and sheet, and above the keyboard. */
export function ToastHost(): ReactNode {
  const { toast, shownAtMs } = useToastStore();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const toastAction = useAsyncAction(() => {
    hideToast();
    return toast?.action?.onPress();
  });

  // The snackbar is a live region, which only Android's screen reader announces.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  /** The snackbar also calls this after its action, which may have shown another toast. */
  function dismissToast(): void {
    if (useToastStore.getState().toast === toast) hideToast();
  }

  if (!toast) return null;
  return (
    <Snackbar
      // Restarts the display time when a toast replaces another.
      key={shownAtMs}
      visible
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={
        toast.action && {
          label: toast.action.label,
          onPress: toastAction.run,
          contentStyle: styles.action,
        }
      }
      onDismiss={dismissToast}
      wrapperStyle={[
        styles.wrapper,
        { bottom: Math.max(BOTTOM_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE) },
      ]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  toast: { marginHorizontal: space.lg, borderRadius: radii.md },
  action: { minHeight: sizes.touchTarget },
});
