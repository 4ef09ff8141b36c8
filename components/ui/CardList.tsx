import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space } from '@/constants/tokens';

export type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that scrolls clear of a floating button. */
export function CardList<Item>(listProps: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={CardSeparator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: sizes.floatingButtonClearance,
  },
  separator: { height: space.md },
});
