import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { LessonPlanMenu } from '@/components/domain/planner/LessonPlanMenu';
import { PlanLessonsCard } from '@/components/domain/planner/PlanLessonsCard';
import { SchedulePlanPicker } from '@/components/domain/planner/SchedulePlanPicker';
import { TopicField } from '@/components/domain/syllabus/TopicField';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { StepperRow } from '@/components/ui/StepperRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { formatSlot } from '@/lib/planner/labels';
import { createLesson, type LessonTarget } from '@/lib/planner/lesson';
import { getPlanTitle, PLAN_SECTIONS, type LessonPlan } from '@/lib/planner/lessonPlan';
import type { SaveStatus } from '@/lib/storage/autosave';
import { readLessonPlanContext } from '@/lib/storage/lessonPlanRepository';
import { MAX_PLANNED_PERIODS } from '@/lib/syllabus/syllabusNode';

export interface LessonPlanFormProps {
  plan: LessonPlan;
  /** The empty slot that the plan is written for. Saving then schedules the plan there. */
  lessonTarget?: LessonTarget;
  /** `null` for a new plan that has not been edited. */
  saveStatus: SaveStatus | null;
  onChange: (fields: Partial<LessonPlan>) => void;
  /** Stores the plan now, and resolves to whether that succeeded. */
  onSave: () => Promise<boolean>;
}

/** The lesson plan screen: its fields, its scheduled lessons, Schedule and Save. */
export function LessonPlanForm({
  plan,
  lessonTarget,
  saveStatus,
  onChange,
  onSave,
}: LessonPlanFormProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { generateId } = useServices();
  const { addLessons } = useLessonActions(navigateBack);
  const scrollViewRef = useRef<ScrollView>(null);
  const [overlay, setOverlay] = useState<'menu' | 'schedule' | null>(null);
  const [isPeriodCountValid, setIsPeriodCountValid] = useState(true);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { id, nodeId } = plan;
  const contextQuery = useDatabaseQuery(
    useCallback((reader) => readLessonPlanContext(reader, id, nodeId), [id, nodeId]),
  );
  const context = contextQuery.status === 'ready' ? contextQuery.value : null;
  const topicName = context?.topicPath.at(-1)?.name ?? null;
  const hasTitle = plan.title.trim() !== '' || nodeId !== null;
  const summary = {
    id,
    title: getPlanTitle(plan.title, topicName),
    rootNodeId: context?.topicPath[0]?.id ?? null,
    plannedLessonCount: context?.lessons.filter(({ status }) => status === 'planned').length ?? 0,
  };

  const savePlan = useAsyncAction(async (onSaved: () => unknown) => {
    setWasSubmitted(true);
    if (!hasTitle || !isPeriodCountValid) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (await onSave()) await onSaved();
  });

  function openMenu(): void {
    // The menu's actions refer to the stored row.
    void onSave();
    setOverlay('menu');
  }

  const addButton = lessonTarget && context && (
    <ActionButton
      label={t('form.addToSlot', { slot: formatSlot(context.periods, lessonTarget) })}
      onPress={() =>
        savePlan.run(() =>
          addLessons([createLesson(generateId(), lessonTarget, { ...lessonTarget, planId: id })]),
        )
      }
    />
  );
  const saveButtons = (
    <View style={styles.actions}>
      <ActionButton
        label={t('form.schedule')}
        icon="calendar-outline"
        variant="tinted"
        onPress={() => savePlan.run(() => setOverlay('schedule'))}
        style={styles.action}
      />
      <ActionButton
        label={t('common:save')}
        onPress={() => savePlan.run(navigateBack)}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen tone="planner" footer={lessonTarget ? addButton : saveButtons}>
      <TopBar
        title={t('form.heading')}
        subtitle={saveStatus ? t(`common:saveStatus.${saveStatus}`) : undefined}
      >
        <IconAction
          icon="ellipsis-horizontal"
          label={t('common:moreActions')}
          isDisabled={saveStatus === null}
          onPress={openMenu}
        />
      </TopBar>
      <FormScrollView ref={scrollViewRef}>
        <SurfaceCard>
          <TopicField
            label={t('form.topic')}
            value={nodeId}
            onChange={(value) => onChange({ nodeId: value })}
          />
          <TextField
            label={t('form.title')}
            placeholder={topicName ?? undefined}
            value={plan.title}
            onChangeText={(text) => onChange({ title: text })}
            error={wasSubmitted && !hasTitle ? t('form.titleRequired') : undefined}
          />
          <StepperRow
            label={t('form.plannedPeriods')}
            value={plan.plannedPeriods}
            minimum={0}
            maximum={MAX_PLANNED_PERIODS}
            isInteger
            onChange={(plannedPeriods) => onChange({ plannedPeriods })}
            onValidityChange={setIsPeriodCountValid}
          />
        </SurfaceCard>
        <SurfaceCard>
          {PLAN_SECTIONS.map((section) => (
            <TextField
              key={section}
              multiline
              scrollEnabled={false}
              label={t(`form.${section}`)}
              placeholder={t(`form.placeholders.${section}`)}
              value={plan[section]}
              onChangeText={(text) => onChange({ [section]: text })}
            />
          ))}
        </SurfaceCard>
        {context && !lessonTarget && <PlanLessonsCard context={context} />}
      </FormScrollView>
      {overlay === 'schedule' && (
        <SchedulePlanPicker plan={summary} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'menu' && (
        <LessonPlanMenu plan={summary} onDeleted={navigateBack} onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
