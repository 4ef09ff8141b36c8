import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

export interface ToolbarRowProps {
  /** Stays at the start of the row while `children` scroll. */
  leading?: ReactNode;
  /** Fits all buttons on a small phone: they have no gaps, and shrink instead of scrolling. */
  isDense?: boolean;
  children: ReactNode;
}

/** One row of toolbar buttons, which share its width and scroll when they exceed it. */
export function ToolbarRow({ leading, isDense, children }: ToolbarRowProps): ReactNode {
  return (
    <View role="toolbar" style={styles.row}>
      {leading}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.buttons, isDense ? styles.dense : styles.spaced]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  dense: { width: '100%' },
  spaced: { gap: space.sm },
});
