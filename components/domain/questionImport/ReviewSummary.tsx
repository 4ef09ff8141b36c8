import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import type { Review } from '@/hooks/questionImport/useReview';
import { formatMarks } from '@/lib/paper/marks';

import { SummaryTile } from './SummaryTile';

export interface ReviewSummaryProps {
  review: Review;
}

/** The totals that stay above the list. The last one filters the entries that need attention. */
export function ReviewSummary({ review }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { summary, showsOnlyFlagged, setShowsOnlyFlagged } = review;
  const { questionCount, totalMarks, flaggedIds } = summary;
  const hasFlags = flaggedIds.size > 0;
  const filter = { isOn: showsOnlyFlagged, onToggle: () => setShowsOnlyFlagged(!showsOnlyFlagged) };
  if (questionCount === 0) return null;

  return (
    <View style={styles.summary}>
      <SummaryTile
        value={questionCount}
        label={t('review.questions', { count: questionCount })}
        tone="papers"
      />
      <SummaryTile
        value={formatMarks(totalMarks)}
        label={t('review.marks', { count: Math.ceil(totalMarks) })}
        tone="papers"
      />
      <SummaryTile
        value={flaggedIds.size}
        label={t('review.toCheck')}
        tone={hasFlags ? 'warning' : 'success'}
        filter={hasFlags ? filter : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
