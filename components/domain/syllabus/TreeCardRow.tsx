import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette, radii, space } from '@/constants/tokens';

export interface TreeCardRowProps extends Pick<ViewProps, 'style' | 'children'> {
  depth: number;
  /** The depth of the row below; `undefined` for the last row. */
  nextDepth: number | undefined;
}

/** A slice of a card: the rows under each root of a tree join into one. */
export function TreeCardRow({
  depth,
  nextDepth = 0,
  style,
  children,
}: TreeCardRowProps): ReactNode {
  return (
    <View
      style={[styles.row, depth === 0 && styles.firstRow, nextDepth === 0 && styles.lastRow, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    paddingTop: space.xs,
  },
  lastRow: {
    marginBottom: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
