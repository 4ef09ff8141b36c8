import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { useServices } from '@/hooks/app/useServices';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { createLesson } from '@/lib/planner/lesson';
import type { LessonPlanSummary } from '@/lib/planner/lessonPlan';
import { canStudyClass } from '@/lib/planner/plannerSetup';
import { findSlotGroup, type Slot } from '@/lib/planner/slot';
import { readPlannerSetup } from '@/lib/storage/plannerSetupRepository';

import { listNamedChoices } from './namedChoices';
import { SlotPicker } from './SlotPicker';

/** The choice that gives each lesson the group that the timetable has in its slot. */
const TIMETABLE_GROUP = 'timetable';

export interface SchedulePlanPickerProps {
  plan: Pick<LessonPlanSummary, 'id' | 'title' | 'rootNodeId'>;
  onClose: () => void;
}

/** Schedules a stored lesson plan in the chosen slots, open while mounted. */
export function SchedulePlanPicker({ plan, onClose }: SchedulePlanPickerProps): ReactNode {
  const { t } = useTranslation('planner');
  const { generateId } = useServices();
  const { addLessons } = useLessonActions(onClose);
  const [groupChoice, setGroupChoice] = useState<string | null>(TIMETABLE_GROUP);
  const setupQuery = useDatabaseQuery(readPlannerSetup);
  const allGroups = setupQuery.status === 'ready' ? setupQuery.value.groups : [];
  const groups = allGroups.filter((group) => canStudyClass(group, plan.rootNodeId));

  function getGroupId(slot: Slot): string | null {
    return groupChoice === TIMETABLE_GROUP
      ? (findSlotGroup(groups, slot)?.id ?? null)
      : groupChoice;
  }

  function scheduleSlots(slots: Slot[]): void {
    void addLessons(
      slots.map((slot) =>
        createLesson(generateId(), slot, { planId: plan.id, groupId: getGroupId(slot) }),
      ),
    );
  }

  return (
    <SlotPicker subtitle={plan.title} onSubmit={scheduleSlots} onClose={onClose}>
      {groups.length > 0 && (
        <ChipGroup<string | null>
          layout="scroll"
          label={t('add.group')}
          choices={[
            { value: TIMETABLE_GROUP, label: t('add.timetableGroup') },
            ...listNamedChoices(groups),
            { value: null, label: t('add.noGroup') },
          ]}
          value={groupChoice}
          onChange={setGroupChoice}
        />
      )}
    </SlotPicker>
  );
}
