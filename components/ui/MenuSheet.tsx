import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';

export type MenuItem = ListRowProps;

export interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one calls `onClose` and then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {items.map((item, index) => (
          <ListRow key={index} {...item} onPress={() => chooseItem(item)} />
        ))}
      </View>
    </BottomSheet>
  );
}
