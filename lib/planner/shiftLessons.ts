import { createFreeSlotFinder } from './freeSlots';
import type { Lesson } from './lesson';
import type { PlannerSetup, TeachingGroup } from './plannerSetup';
import { compareSlots, type Slot } from './slot';

export interface LessonMove<Value> {
  lesson: Value;
  targetSlot: Slot;
}

/**
 * Calculates the moves that put `firstLesson` and the later planned lessons of `group` one
 * timetable slot on, in the same order. `lessons` holds every lesson from its date onwards.
 */
export function shiftLessons<Value extends Lesson & Slot>(
  setup: PlannerSetup,
  group: TeachingGroup,
  firstLesson: Value,
  lessons: Value[],
): LessonMove<Value>[] {
  const compare = (left: Slot, right: Slot): number => compareSlots(setup.periods, left, right);
  const laterLessons = lessons.filter(
    (lesson) =>
      lesson.groupId === group.id &&
      lesson.status === 'planned' &&
      compare(lesson, firstLesson) > 0,
  );
  const shiftedLessons = [firstLesson, ...laterLessons.sort(compare)];
  const shiftedIds = new Set(shiftedLessons.map((lesson) => lesson.id));
  const fixedLessons = lessons.filter((lesson) => !shiftedIds.has(lesson.id));
  const findFreeSlot = createFreeSlotFinder(setup, group, fixedLessons);

  let previousTarget: Slot = firstLesson;
  return shiftedLessons.map((lesson) => {
    const lowerBound = compare(lesson, previousTarget) > 0 ? lesson : previousTarget;
    previousTarget = findFreeSlot(lowerBound.date, (slot) => compare(slot, lowerBound) > 0);
    return { lesson, targetSlot: previousTarget };
  });
}
