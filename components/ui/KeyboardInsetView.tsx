import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export interface KeyboardInsetViewProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The safe-area padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset: number;
}

/** Fills a parent that starts at the top of the window, and shrinks above the keyboard. */
export function KeyboardInsetView({
  bottomInset,
  style,
  children,
}: KeyboardInsetViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.view, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
