import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { CardRow } from '@/components/ui/CardRow';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconTile } from '@/components/ui/IconTile';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { SearchableList } from '@/components/ui/SearchableList';
import { palette } from '@/constants/tokens';
import { useRecordListQuery } from '@/hooks/storage/useRecordListQuery';
import { formatPlanCounts, formatPlanTopic } from '@/lib/planner/labels';
import { searchLessonPlans, type LessonPlanSummary } from '@/lib/planner/lessonPlan';
import { LESSON_PLAN_RECORD, listCurrentLessonPlans } from '@/lib/storage/lessonPlanRepository';

import { LessonPlanMenu } from './LessonPlanMenu';

function openNewPlan(): void {
  router.navigate('/lesson-plans/new');
}

/** The searchable list of every lesson plan. */
export function LessonPlanList(): ReactNode {
  const { t } = useTranslation('planner');
  const plansQuery = useRecordListQuery(LESSON_PLAN_RECORD, listCurrentLessonPlans);
  const [menuPlan, setMenuPlan] = useState<LessonPlanSummary | null>(null);

  function renderPlan({ item: plan }: { item: LessonPlanSummary }): ReactElement {
    return (
      <CardRow
        title={plan.title}
        subtitle={formatPlanTopic(plan)}
        leading={<IconTile icon="reader" variant="tinted" />}
        onPress={() => router.navigate(`/lesson-plans/${plan.id}`)}
        onOpenMenu={() => setMenuPlan(plan)}
      >
        <AppText size="caption" color={palette.muted}>
          {formatPlanCounts(plan)}
        </AppText>
      </CardRow>
    );
  }

  function renderPlans(plans: LessonPlanSummary[]): ReactNode {
    if (plans.length === 0) {
      return (
        <MessageView
          illustration={<Illustration icon="bulb-outline" />}
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
        >
          <ActionButton label={t('plans.create')} icon="add" onPress={openNewPlan} />
        </MessageView>
      );
    }
    return (
      <SearchableList
        searchLabel={t('plans.search')}
        searchItems={(query) => searchLessonPlans(plans, query)}
        keyExtractor={(plan) => plan.id}
        renderItem={renderPlan}
        floatingButton={<FloatingButton label={t('plans.create')} onPress={openNewPlan} />}
      />
    );
  }

  return (
    <>
      <AsyncContent source={plansQuery}>{renderPlans}</AsyncContent>
      {menuPlan && <LessonPlanMenu plan={menuPlan} onClose={() => setMenuPlan(null)} />}
    </>
  );
}
