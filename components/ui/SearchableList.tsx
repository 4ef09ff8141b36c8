import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/tokens';

import { CardList, type CardListProps } from './CardList';
import { NoResultsView } from './NoResultsView';
import { SearchField } from './SearchField';
import { useScrollReset } from './useScrollReset';

export interface SearchableListProps<Item> extends Pick<
  CardListProps<Item>,
  'keyExtractor' | 'renderItem' | 'ItemSeparatorComponent'
> {
  searchLabel: string;
  /** Returns every item for an empty `query`. */
  searchItems: (query: string) => Item[];
  /** Shown over the list, and hidden while nothing matches. */
  floatingButton?: ReactNode;
}

/** A search box above the items that match it. */
export function SearchableList<Item>({
  searchLabel,
  searchItems,
  floatingButton,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const listRef = useScrollReset<Item>(query);
  const items = searchItems(query);

  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {items.length > 0 ? (
        <>
          <CardList {...listProps} ref={listRef} data={items} />
          {floatingButton}
        </>
      ) : (
        <NoResultsView onClear={() => setQuery('')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.sm },
});
