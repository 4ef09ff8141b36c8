import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/app/useServices';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useFormDraft } from '@/hooks/storage/useFormDraft';
import { formatSlot } from '@/lib/planner/labels';
import { createLesson, type Lesson } from '@/lib/planner/lesson';
import type { PlannerSetup } from '@/lib/planner/plannerSetup';
import { findSlotGroup, getSlotKey, type Slot } from '@/lib/planner/slot';
import { listLessonPlans } from '@/lib/storage/lessonPlanRepository';

import { DiscardGuard } from './DiscardGuard';
import { InsetChipRow } from './InsetChipRow';
import { LessonPlanChoices } from './LessonPlanChoices';
import { listNamedChoices } from './namedChoices';

const MODES = ['plan', 'quickEntry'] as const;

export interface AddLessonSheetProps {
  setup: PlannerSetup;
  slot: Slot;
  onClose: () => void;
}

/** Puts a lesson plan or a titled entry in `slot`, open while mounted. */
export function AddLessonSheet({ setup, slot, onClose }: AddLessonSheetProps): ReactNode {
  const { t } = useTranslation('planner');
  const { generateId } = useServices();
  const titleDraft = useFormDraft(`quickEntry:${getSlotKey(slot)}`, '');
  const { addLessons } = useLessonActions(() => {
    titleDraft.releaseValue();
    onClose();
  });
  const plansQuery = useDatabaseQuery(listLessonPlans);
  const [selectedMode, setSelectedMode] = useState<(typeof MODES)[number]>();
  const [groupId, setGroupId] = useState(findSlotGroup(setup.groups, slot)?.id ?? null);
  const group = setup.groups.find(({ id }) => id === groupId);
  const title = titleDraft.value.trim();
  const hasNoPlans = plansQuery.status === 'ready' && plansQuery.value.length === 0;
  const mode = selectedMode ?? (hasNoPlans || titleDraft.isRetained ? 'quickEntry' : 'plan');

  function addLesson(fields: Partial<Lesson>): void {
    void addLessons([createLesson(generateId(), slot, { ...fields, groupId })]);
  }

  function addQuickEntry(): void {
    if (title === '') return;
    titleDraft.retainValue();
    addLesson({ title });
  }

  function openNewPlan(): void {
    onClose();
    router.navigate({ pathname: '/lesson-plans/new', params: { ...slot, groupId: group?.id } });
  }

  const footer =
    mode === 'quickEntry' ? (
      <ActionButton label={t('add.addEntry')} isDisabled={title === ''} onPress={addQuickEntry} />
    ) : (
      <ActionButton label={t('plans.create')} icon="add" variant="tinted" onPress={openNewPlan} />
    );

  return (
    <DiscardGuard draft={titleDraft} onClose={onClose}>
      {(requestClose) => (
        <BottomSheet title={formatSlot(setup.periods, slot)} onClose={requestClose} footer={footer}>
          {setup.groups.length > 0 && (
            <InsetChipRow<string | null>
              label={t('add.group')}
              choices={[
                { value: null, label: t('add.noGroup') },
                ...listNamedChoices(setup.groups),
              ]}
              value={groupId}
              onChange={setGroupId}
            />
          )}
          <SegmentedControl
            label={t('day.addLesson')}
            choices={MODES.map((value) => ({ value, label: t(`add.${value}`) }))}
            value={mode}
            onChange={setSelectedMode}
          />
          {mode === 'quickEntry' ? (
            <TextField
              label={t('form.title')}
              placeholder={t('add.quickEntryPlaceholder')}
              value={titleDraft.value}
              onChangeText={titleDraft.setValue}
              autoFocus
              returnKeyType="done"
              onSubmitEditing={addQuickEntry}
            />
          ) : (
            <AsyncContent source={plansQuery}>
              {(plans) => (
                <LessonPlanChoices
                  plans={plans}
                  rootNodeId={group?.rootNodeId ?? null}
                  onSelect={(planId) => addLesson({ planId })}
                />
              )}
            </AsyncContent>
          )}
        </BottomSheet>
      )}
    </DiscardGuard>
  );
}
