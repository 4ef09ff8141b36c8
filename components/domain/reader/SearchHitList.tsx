import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { NoResultsView } from '@/components/ui/NoResultsView';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { palette, space } from '@/constants/tokens';
import type { SearchHit } from '@/lib/reader/pdfSearch';

import { SearchHitRow } from './SearchHitRow';

export interface SearchHitListProps {
  hits: SearchHit[];
  onSelect: (hitIndex: number) => void;
  onClear: () => void;
}

/** Every match, over the pages. */
export function SearchHitList({ hits, onSelect, onClear }: SearchHitListProps): ReactNode {
  const { t } = useTranslation('reader');

  return (
    <View style={[StyleSheet.absoluteFill, styles.list]}>
      {hits.length === 0 ? (
        <NoResultsView onClear={onClear} />
      ) : (
        <CardList
          data={hits}
          renderItem={({ item, index }) => (
            <SearchHitRow
              hit={item}
              caption={t('pdf.pageName', { pageNumber: item.pageNumber })}
              onPress={() => onSelect(index)}
              style={styles.card}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: palette.background },
  card: { ...cardSurfaceStyle, paddingHorizontal: space.lg, paddingVertical: space.md },
});
