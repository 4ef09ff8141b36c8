import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { NoResultsView } from '@/components/ui/NoResultsView';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { space } from '@/constants/tokens';
import { useMalformedPapers } from '@/hooks/papers/useMalformedPapers';
import { EXAM_TYPES } from '@/lib/paper/paper';
import { EMPTY_PAPER_FILTER, filterPapers, type PaperSummary } from '@/lib/paper/paperSummary';

import { PaperCard } from './PaperCard';

export interface PaperListProps {
  summaries: PaperSummary[];
  onOpenMenu: (summary: PaperSummary) => void;
  onCreate: () => void;
}

/** The papers, under a search box and a filter by exam type. */
export const PaperList = memo(function PaperList({
  summaries,
  onOpenMenu,
  onCreate,
}: PaperListProps): ReactNode {
  const { t } = useTranslation('papers');
  const [filter, setFilter] = useState(EMPTY_PAPER_FILTER);
  const matches = useMemo(() => filterPapers(summaries, filter), [summaries, filter]);
  const listRef = useScrollReset<PaperSummary>(filter);
  const { malformedIds, setViewability } = useMalformedPapers(matches);

  return (
    <View style={styles.list}>
      <SearchField
        label={t('list.search')}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
        style={styles.search}
      />
      <ChipGroup
        layout="scroll"
        label={t('list.filter')}
        choices={[null, ...EXAM_TYPES].map((value) => ({
          value,
          label: t(`list.filters.${value ?? 'all'}`),
        }))}
        value={filter.examType}
        onChange={(examType) => setFilter({ ...filter, examType })}
      />
      {matches.length === 0 ? (
        <NoResultsView onClear={() => setFilter(EMPTY_PAPER_FILTER)} />
      ) : (
        <CardList
          ref={listRef}
          data={matches}
          keyExtractor={(summary) => summary.id}
          renderItem={({ item }) => (
            <PaperCard
              summary={item}
              isMalformed={malformedIds.includes(item.id)}
              onOpenMenu={onOpenMenu}
            />
          )}
          onViewableItemsChanged={setViewability}
        />
      )}
      {matches.length > 0 && <FloatingButton label={t('list.newPaper')} onPress={onCreate} />}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.sm },
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
});
