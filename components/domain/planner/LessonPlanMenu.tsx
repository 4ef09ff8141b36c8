import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { LessonPlanSummary } from '@/lib/planner/lessonPlan';
import { deleteLessonPlan, LESSON_PLAN_RECORD } from '@/lib/storage/lessonPlanRepository';

import { SchedulePlanPicker } from './SchedulePlanPicker';

export interface LessonPlanMenuProps {
  plan: Pick<LessonPlanSummary, 'id' | 'title' | 'rootNodeId' | 'plannedLessonCount'>;
  onDeleted?: () => void;
  onClose: () => void;
}

/** Schedules, duplicates, exports or deletes a stored lesson plan. Open while mounted. */
export function LessonPlanMenu({ plan, onDeleted, onClose }: LessonPlanMenuProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { generateId, getCurrentTime } = useServices();
  const { recordStore } = useWorkspace();
  const [step, setStep] = useState<'menu' | 'schedule' | 'delete'>('menu');
  const { id, title } = plan;

  function openRoute(path: string): void {
    onClose();
    router.navigate(path);
  }

  const duplicatePlan = useAsyncAction(async () => {
    const source = await recordStore.loadRecord(LESSON_PLAN_RECORD, id);
    if (!source) throw new Error(`Lesson plan ${id} does not exist`);
    const copy = { ...source, id: generateId(), title: t('plans.copyTitle', { title }) };
    recordStore.putRecord(LESSON_PLAN_RECORD, copy);
    openRoute(`/lesson-plans/${copy.id}`);
  });
  const deletePlan = useTransactionAction(
    (transaction) => deleteLessonPlan(transaction, id, getCurrentTime()),
    onDeleted,
  );

  switch (step) {
    case 'schedule':
      return <SchedulePlanPicker plan={plan} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmPrompt
          title={t('plans.deleteTitle', { title })}
          message={t('plans.deleteMessage', { count: plan.plannedLessonCount })}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={deletePlan.run}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <BottomSheet title={title} onClose={onClose}>
          <View>
            <ListRow
              icon="calendar-outline"
              label={t('form.schedule')}
              onPress={() => setStep('schedule')}
            />
            <ListRow
              icon="copy-outline"
              label={t('common:duplicate')}
              onPress={duplicatePlan.run}
            />
            <ListRow
              icon="share-outline"
              label={t('plans.export')}
              onPress={() => openRoute(`/lesson-plans/${id}/preview`)}
            />
            <ListRow
              icon="trash-outline"
              label={t('common:delete')}
              isDestructive
              onPress={() => setStep('delete')}
            />
          </View>
        </BottomSheet>
      );
  }
}
