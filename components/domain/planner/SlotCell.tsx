import type { ReactNode } from 'react';

import { tones } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import type { LocalDateTime } from '@/lib/planner/calendar';
import { describeFreeSlot, describeLesson, formatCellText, formatSlot } from '@/lib/planner/labels';
import { getDisplayStatus, listSlotLessons } from '@/lib/planner/lesson';
import { findHoliday } from '@/lib/planner/plannerSetup';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';
import { findSlotGroup, type Slot } from '@/lib/planner/slot';

import { GridCell, type GridCellProps } from './GridCell';
import { GridLesson } from './GridLesson';
import { STATUS_STYLES } from './statusStyles';

export interface SlotCellProps extends Pick<GridCellProps, 'isChecked' | 'onPress'> {
  week: PlannerWeek;
  slot: Slot;
  now: LocalDateTime;
}

function isFirstFreeSlotOfDay({ setup, lessons }: PlannerWeek, { date, periodId }: Slot): boolean {
  const firstFreePeriod = setup.periods.find(
    ({ id }) => listSlotLessons(lessons, { date, periodId: id }).length === 0,
  );
  return firstFreePeriod?.id === periodId;
}

/** A slot of the week: its lesson, its conflicting lessons, its holiday or its timetable group. */
export function SlotCell({ week, slot, now, ...cellProps }: SlotCellProps): ReactNode {
  const { periods, holidays, groups } = week.setup;
  const slotLabel = formatSlot(periods, slot);
  const lessons = listSlotLessons(week.lessons, slot);
  const [firstLesson] = lessons;

  if (!firstLesson) {
    const holiday = findHoliday(holidays, slot.date);
    const note = holiday?.name ?? findSlotGroup(groups, slot)?.name;
    const isNoteShown = !holiday || isFirstFreeSlotOfDay(week, slot);
    return (
      <GridCell
        {...cellProps}
        label={`${slotLabel}, ${describeFreeSlot(note)}`}
        tone={holiday && 'neutral'}
        note={isNoteShown ? note : undefined}
      />
    );
  }

  const { hasConflict } = firstLesson;
  const { tone, icon } =
    STATUS_STYLES[hasConflict ? 'conflict' : getDisplayStatus(firstLesson, periods, now)];
  const visibleLessons = hasConflict
    ? lessons.filter((lesson) => lesson.hasConflict)
    : [firstLesson];
  const descriptions = lessons.map((lesson) =>
    describeLesson(lesson, getDisplayStatus(lesson, periods, now)),
  );
  // Voice control finds a cell only if its label holds all of the visible text, in order.
  const conflictText = hasConflict && visibleLessons.map(formatCellText).join(', ');
  const label = joinDetails([slotLabel, conflictText, descriptions.join('; ')], ', ');

  return (
    <GridCell {...cellProps} label={label} tone={tone}>
      {visibleLessons.map((lesson, index) => (
        // An index key lets the next week reuse these views.
        <GridLesson key={index} lesson={lesson} color={tones[tone].accent} icon={icon} />
      ))}
    </GridCell>
  );
}
