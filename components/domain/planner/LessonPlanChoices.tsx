import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { palette } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatPlanCounts, formatPlanTopic } from '@/lib/planner/labels';
import { searchLessonPlans, type LessonPlanSummary } from '@/lib/planner/lessonPlan';

const MAX_ROW_COUNT = 20;
const MIN_SEARCHABLE_COUNT = 6;

export interface LessonPlanChoicesProps {
  plans: LessonPlanSummary[];
  /** The class whose plans come first. */
  rootNodeId: string | null;
  onSelect: (planId: string) => void;
}

/** The latest lesson plans as rows of a sheet, with a search for the others. */
export function LessonPlanChoices({
  plans,
  rootNodeId,
  onSelect,
}: LessonPlanChoicesProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [query, setQuery] = useState('');
  const isInClass = (plan: LessonPlanSummary): boolean =>
    rootNodeId !== null && plan.rootNodeId === rootNodeId;
  const matches = searchLessonPlans(
    [...plans.filter(isInClass), ...plans.filter((plan) => !isInClass(plan))],
    query,
  );

  if (plans.length === 0) return <AppText color={palette.muted}>{t('add.noPlans')}</AppText>;
  return (
    <>
      {plans.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('plans.search')} value={query} onChangeText={setQuery} />
      )}
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map((plan) => (
          <ListRow
            key={plan.id}
            icon="reader-outline"
            label={plan.title}
            description={joinDetails([formatPlanTopic(plan), formatPlanCounts(plan)])}
            onPress={() => onSelect(plan.id)}
          />
        ))}
        {matches.length === 0 && (
          <AppText color={palette.muted}>{t('common:search.noResultsTitle')}</AppText>
        )}
        {matches.length > MAX_ROW_COUNT && (
          <AppText color={palette.muted}>
            {t('add.morePlans', { count: matches.length - MAX_ROW_COUNT })}
          </AppText>
        )}
      </View>
    </>
  );
}
