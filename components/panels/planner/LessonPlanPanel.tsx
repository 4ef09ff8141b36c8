import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/app/useServices';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { createLessonPlan, type LessonPlan } from '@/lib/planner/lessonPlan';
import { LESSON_PLAN_RECORD } from '@/lib/storage/lessonPlanRepository';

import { LessonPlanForm, type LessonPlanFormProps } from './LessonPlanForm';

const NEW_PLAN_ID = 'new';

export interface LessonPlanPanelProps extends Pick<LessonPlanFormProps, 'lessonTarget'> {
  /** `new` opens a blank plan, which is stored on its first edit. */
  planId: string;
  /** The topic of a new plan. */
  nodeId?: string;
}

/** Loads a lesson plan and autosaves the form's edits. */
export function LessonPlanPanel({ planId, nodeId, lessonTarget }: LessonPlanPanelProps): ReactNode {
  const { t } = useTranslation('planner');
  const { generateId, getCurrentTime } = useServices();
  const { recordStore, autosave } = useWorkspace();
  const [blankPlan] = useState(() =>
    planId === NEW_PLAN_ID
      ? createLessonPlan(generateId(), getCurrentTime(), { nodeId: nodeId ?? null })
      : null,
  );
  const { record, saveStatus, updateRecord } = useEditableRecord(
    LESSON_PLAN_RECORD,
    blankPlan?.id ?? planId,
  );
  const storedPlan = record.status === 'ready' ? record.value : null;
  const plan = storedPlan ?? blankPlan;

  function storeBlankPlan(): void {
    if (blankPlan && !recordStore.getLoadedRecord(LESSON_PLAN_RECORD, blankPlan.id)) {
      recordStore.putRecord(LESSON_PLAN_RECORD, blankPlan);
    }
  }

  function changePlan(fields: Partial<LessonPlan>): void {
    storeBlankPlan();
    updateRecord((currentPlan) => ({ ...currentPlan, ...fields }));
  }

  function savePlan(): Promise<boolean> {
    storeBlankPlan();
    return autosave.flush();
  }

  if (plan) {
    return (
      <LessonPlanForm
        plan={plan}
        lessonTarget={lessonTarget}
        saveStatus={storedPlan && saveStatus}
        onChange={changePlan}
        onSave={savePlan}
      />
    );
  }
  return (
    <Screen tone="planner">
      <TopBar title={t('form.heading')} />
      <AsyncContent source={record} />
    </Screen>
  );
}
