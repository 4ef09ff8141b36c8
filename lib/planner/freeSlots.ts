import { addDays, getWeekday } from './calendar';
import { isPlaced, type Lesson } from './lesson';
import { findHoliday, type PlannerSetup, type TeachingGroup } from './plannerSetup';
import { getSlotKey, type Slot } from './slot';

/** Returns the first free slot on or after `startDate` for which `isEligible` holds. */
export type FindFreeSlot = (startDate: string, isEligible: (slot: Slot) => boolean) => Slot;

function listGroupPeriodIds(setup: PlannerSetup, group: TeachingGroup, weekday: number): string[] {
  if (!setup.workingDays.includes(weekday)) return [];
  return setup.periods
    .map((period) => period.id)
    .filter((periodId) =>
      group.slots.some((slot) => slot.weekday === weekday && slot.periodId === periodId),
    );
}

export function hasTimetable(setup: PlannerSetup, group: TeachingGroup): boolean {
  return setup.workingDays.some((weekday) => listGroupPeriodIds(setup, group, weekday).length > 0);
}

/**
 * Creates a search over the timetable of `group`. It skips holidays and the slots of `lessons`.
 * A cancelled lesson blocks its slot only for its own group, which is then not meeting.
 */
export function createFreeSlotFinder(
  setup: PlannerSetup,
  group: TeachingGroup,
  lessons: Lesson[],
): FindFreeSlot {
  if (!hasTimetable(setup, group))
    throw new Error(`Group ${group.id} has no timetable slot on a working day`);
  const occupiedKeys = new Set(
    lessons
      .filter(isPlaced)
      .filter((lesson) => lesson.status !== 'cancelled' || lesson.groupId === group.id)
      .map(getSlotKey),
  );

  return (startDate, isEligible) => {
    for (let date = startDate; ; date = addDays(date, 1)) {
      const holiday = findHoliday(setup.holidays, date);
      if (holiday) {
        date = holiday.endDate;
        continue;
      }
      for (const periodId of listGroupPeriodIds(setup, group, getWeekday(date))) {
        const slot = { date, periodId };
        if (!occupiedKeys.has(getSlotKey(slot)) && isEligible(slot)) return slot;
      }
    }
  };
}
