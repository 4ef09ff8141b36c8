import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import type { SearchHit } from '@/lib/reader/pdfSearch';

import { SearchHitRow } from './SearchHitRow';

/** A constant height keeps the PDF view from resizing, and so scrolling, between matches. */
const MIN_BAR_HEIGHT = 62;

export interface SearchHitBarProps {
  hits: SearchHit[];
  /** `null` while the list of all matches is shown. */
  hitIndex: number | null;
  onSelect: (hitIndex: number | null) => void;
}

/** The number of matches or the current one, with Previous and Next. */
export function SearchHitBar({ hits, hitIndex, onSelect }: SearchHitBarProps): ReactNode {
  const { t } = useTranslation('reader');
  const hitNumber = hitIndex === null ? 0 : hitIndex + 1;
  const hit = hits[hitNumber - 1];

  return (
    <View style={styles.bar}>
      {hit ? (
        <SearchHitRow
          hit={hit}
          caption={t('pdf.hitPosition', {
            hitNumber,
            hitCount: hits.length,
            pageNumber: hit.pageNumber,
          })}
          accessibilityHint={t('pdf.showHits')}
          onPress={() => onSelect(null)}
          style={styles.summary}
        />
      ) : (
        <AppText
          role="status"
          aria-live="polite"
          size="large"
          weight="medium"
          style={styles.summary}
        >
          {t('pdf.hitCount', { count: hits.length })}
        </AppText>
      )}
      <IconAction
        icon="chevron-up"
        label={t('pdf.previousHit')}
        onPress={() => onSelect((hitIndex || hits.length) - 1)}
      />
      <IconAction
        icon="chevron-down"
        label={t('pdf.nextHit')}
        onPress={() => onSelect(hitNumber % hits.length)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
