import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { NoResultsView } from '@/components/ui/NoResultsView';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { space } from '@/constants/tokens';
import { filterDocuments, type DocumentSummary } from '@/lib/document/documentSummary';

import { DocumentCard } from './DocumentCard';

export interface DocumentListProps {
  summaries: DocumentSummary[];
  onCreate: () => void;
  onOpenMenu: (summary: DocumentSummary) => void;
}

/** The documents, under a search box. */
export function DocumentList({ summaries, onCreate, onOpenMenu }: DocumentListProps): ReactNode {
  const { t } = useTranslation('documents');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterDocuments(summaries, query), [summaries, query]);
  const listRef = useScrollReset<DocumentSummary>(query);

  return (
    <View style={styles.list}>
      <SearchField
        label={t('list.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <NoResultsView onClear={() => setQuery('')} />
      ) : (
        <>
          <CardList
            ref={listRef}
            data={matches}
            keyExtractor={(summary) => summary.id}
            renderItem={({ item }) => <DocumentCard summary={item} onOpenMenu={onOpenMenu} />}
          />
          <FloatingButton label={t('list.new')} onPress={onCreate} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});
