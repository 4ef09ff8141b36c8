import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space } from '@/constants/tokens';

import { AppText } from './AppText';

export interface TabTitleBarProps {
  title: string;
  /** The tab's actions. */
  children?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabTitleBar({ title, children }: TabTitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <AppText role="heading" size="display" weight="medium" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginVertical: space.md,
  },
  title: { flex: 1 },
});
