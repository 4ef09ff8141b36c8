import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup, type Choice } from '@/components/ui/ChipGroup';
import { radii, space, tones } from '@/constants/tokens';
import type { Review, ReviewFilter } from '@/hooks/questionImport/useReview';
import { formatMarks } from '@/lib/paper/marks';

export interface ReviewSummaryProps {
  review: Review;
}

/** The totals that stay above the list, and the filters for questions that need attention. */
export function ReviewSummary({ review }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { summary, filter, setFilter } = review;
  const { questionCount, totalMarks, flaggedIds } = summary;
  const totals = [
    {
      value: questionCount,
      label: t('review.questions', { count: questionCount }),
      tone: tones.papers,
    },
    {
      value: formatMarks(totalMarks),
      label: t('review.marks', { count: Math.ceil(totalMarks) }),
      tone: tones.papers,
    },
    {
      value: flaggedIds.size,
      label: t('review.toCheck'),
      tone: flaggedIds.size > 0 ? tones.warning : tones.success,
    },
  ];
  const choices = (['flagged', 'unmarked'] as const).flatMap((value): Choice<ReviewFilter>[] => {
    const count = summary[`${value}Ids`].size;
    return count > 0 ? [{ value, label: t(`review.filters.${value}`, { count }) }] : [];
  });

  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        {totals.map(({ value, label, tone }) => (
          <View
            key={label}
            accessible
            role="status"
            aria-label={`${value} ${label}`}
            style={[styles.total, { backgroundColor: tone.tint }]}
          >
            <AppText size="title" weight="medium" color={tone.accent}>
              {value}
            </AppText>
            <AppText size="caption" color={tone.accent}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {choices.length > 0 && (
        <ChipGroup
          layout="scroll"
          label={t('review.filter')}
          choices={[{ value: 'all', label: t('review.filters.all') }, ...choices]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingBottom: space.sm },
  totals: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  total: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radii.md },
});
