import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import type { LocalDateTime } from '@/lib/planner/calendar';
import { hasTimetable } from '@/lib/planner/freeSlots';
import { formatSlot } from '@/lib/planner/labels';
import { getDisplayStatus, listSlotLessons, type PlacedLesson } from '@/lib/planner/lesson';
import { findHoliday, type PlannerSetup, type TeachingGroup } from '@/lib/planner/plannerSetup';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';
import type { Slot } from '@/lib/planner/slot';

import { AddLessonSheet } from './AddLessonSheet';
import { LessonDetail } from './LessonDetail';
import { ShiftLessonsSheet } from './ShiftLessonsSheet';
import { SlotPicker } from './SlotPicker';

type Step =
  | { name: 'lessons' | 'add' }
  | { name: 'move'; lesson: PlacedLesson }
  | { name: 'shift'; lesson: PlacedLesson; group: TeachingGroup };

/** Returns `null` for a lesson that is taught or whose group has no timetable. */
function createShiftStep(setup: PlannerSetup, lesson: PlacedLesson): Step | null {
  const group = setup.groups.find(({ id }) => id === lesson.groupId);
  const canShift = lesson.status !== 'taught' && group && hasTimetable(setup, group);
  return canShift ? { name: 'shift', lesson, group } : null;
}

export interface SlotSheetProps {
  week: PlannerWeek;
  slot: Slot;
  /** Opens at Push back for this lesson, or at Move where it cannot be pushed back. */
  rescheduledLesson?: PlacedLesson;
  now: LocalDateTime;
  onClose: () => void;
}

/** The lessons of a slot and the steps that edit them. An empty slot starts at adding one. */
export function SlotSheet({
  week,
  slot,
  rescheduledLesson,
  now,
  onClose,
}: SlotSheetProps): ReactNode {
  const { t } = useTranslation('planner');
  const { setup } = week;
  const lessons = listSlotLessons(week.lessons, slot);
  const holiday = findHoliday(setup.holidays, slot.date);
  const [step, setStep] = useState<Step>(() =>
    rescheduledLesson
      ? (createShiftStep(setup, rescheduledLesson) ?? { name: 'move', lesson: rescheduledLesson })
      : { name: lessons.length > 0 ? 'lessons' : 'add' },
  );
  const { applyMoves } = useLessonActions(onClose);
  const showLessons = (): void => setStep({ name: 'lessons' });

  function renderLesson(lesson: PlacedLesson): ReactNode {
    const shiftStep = createShiftStep(setup, lesson);
    return (
      <LessonDetail
        key={lesson.id}
        lesson={lesson}
        status={getDisplayStatus(lesson, setup.periods, now)}
        onMove={() => setStep({ name: 'move', lesson })}
        onShift={shiftStep ? () => setStep(shiftStep) : undefined}
        onClose={onClose}
      />
    );
  }

  switch (step.name) {
    case 'add':
      return <AddLessonSheet setup={setup} slot={slot} onClose={onClose} />;
    case 'move':
      return (
        <SlotPicker
          subtitle={step.lesson.title}
          movedLesson={step.lesson}
          onSubmit={([targetSlot]) => applyMoves([{ lesson: step.lesson, targetSlot }])}
          onClose={showLessons}
        />
      );
    case 'shift':
      return (
        <ShiftLessonsSheet
          setup={setup}
          group={step.group}
          firstLesson={step.lesson}
          onSubmit={applyMoves}
          onClose={showLessons}
        />
      );
    case 'lessons':
      return (
        <BottomSheet title={formatSlot(setup.periods, slot)} onClose={onClose}>
          {holiday && (
            <NoticeBanner
              icon="sunny"
              message={t('lesson.holidayNotice', { name: holiday.name })}
            />
          )}
          {lessons.some((lesson) => lesson.hasConflict) && (
            <NoticeBanner tone="danger" message={t('lesson.conflictNotice')} />
          )}
          {lessons.map(renderLesson)}
          <ActionButton
            label={t('lesson.addAnother')}
            icon="add"
            variant="text"
            isCompact
            onPress={() => setStep({ name: 'add' })}
          />
        </BottomSheet>
      );
  }
}
