import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { CardList } from '@/components/ui/CardList';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { NoResultsView } from '@/components/ui/NoResultsView';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { palette, space } from '@/constants/tokens';
import type { BankSearch } from '@/hooks/bank/useBankSearch';
import { QUESTION_TYPES } from '@/lib/paper/question';
import { EMPTY_BANK_FILTER, type BankSearchRow } from '@/lib/storage/bankSearch';

import { TopicFilterChip } from './TopicFilterChip';

export interface BankBrowserProps {
  search: BankSearch;
  renderRow: (row: BankSearchRow) => ReactElement;
  /** Floats over the list while it has rows. */
  children?: ReactNode;
}

/** The bank's questions, under a search box and filters by topic and type. */
export function BankBrowser({ search, renderRow, children }: BankBrowserProps): ReactNode {
  const { t } = useTranslation(['bank', 'common']);
  const { filter, setFilter } = search;
  const listRef = useScrollReset<BankSearchRow>(filter);

  return (
    <View style={styles.browser}>
      <SearchField
        label={t('searchLabel')}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
        style={styles.search}
      />
      <ChipScroller>
        <TopicFilterChip
          nodeId={filter.syllabusNodeId}
          onChange={(syllabusNodeId) => setFilter({ ...filter, syllabusNodeId })}
        />
        <View style={styles.divider} />
        <View role="radiogroup" aria-label={t('typeFilter')} style={styles.types}>
          {[null, ...QUESTION_TYPES].map((type) => (
            <ChoiceChip
              key={String(type)}
              role="radio"
              label={type ? t(`common:questionTypes.${type}`) : t('allTypes')}
              isSelected={type === filter.type}
              onPress={() => setFilter({ ...filter, type })}
            />
          ))}
        </View>
      </ChipScroller>
      <AsyncContent source={search.rows}>
        {(rows) =>
          rows.length === 0 ? (
            <NoResultsView onClear={() => setFilter(EMPTY_BANK_FILTER)} />
          ) : (
            <>
              <CardList
                ref={listRef}
                data={rows}
                keyExtractor={(row) => row.id}
                renderItem={({ item }) => renderRow(item)}
                onEndReached={search.loadMoreRows}
                onEndReachedThreshold={1}
              />
              {children}
            </>
          )
        }
      </AsyncContent>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: space.sm },
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
  divider: { width: 1, height: space.xl, backgroundColor: palette.insetStrong },
  types: { flexDirection: 'row', gap: space.sm },
});
