import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/components/ui/MenuButton';
import { sizes, space } from '@/constants/tokens';

export interface EntryHeaderProps {
  /** Names the entry in the menu button's label. */
  name: string;
  /** Omitted while the teacher is selecting. */
  onOpenMenu?: () => void;
  children: ReactNode;
}

/** The first row of a card in the review, with its menu button. */
export function EntryHeader({ name, onOpenMenu, children }: EntryHeaderProps): ReactNode {
  return (
    <View style={[styles.header, onOpenMenu && styles.withMenu]}>
      {children}
      {onOpenMenu && <MenuButton name={name} onPress={onOpenMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  withMenu: { marginRight: -space.md },
});
