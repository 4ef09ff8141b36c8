import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/tokens';

export interface ChipScrollerProps {
  children: ReactNode;
}

/** One row of chips that scrolls from edge to edge of the screen. */
export function ChipScroller({ children }: ChipScrollerProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});
