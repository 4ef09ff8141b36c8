import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '@/constants/tokens';

/**
 * The padded, scrolling body of a screen. `Screen` shrinks it above the keyboard, and the
 * platform's scroll view then keeps the focused input visible.
 */
export function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
