import type { LocalDateTime } from './calendar';
import type { Period } from './plannerSetup';
import { isSameSlot, isSlotPast, type Slot } from './slot';

export type LessonStatus = 'planned' | 'taught' | 'cancelled';

/** `notMarked` is a planned lesson whose period has ended. */
export type DisplayStatus = LessonStatus | 'notMarked';

export interface Lesson {
  id: string;
  /** `null` for a quick entry, such as a test or a duty. */
  planId: string | null;
  /** Stored only for a quick entry. In a `LessonSummary` it may come from the plan or its topic. */
  title: string;
  groupId: string | null;
  date: string;
  /** `null` for an unplaced lesson. */
  periodId: string | null;
  status: LessonStatus;
  taughtAt: number | null;
}

/** A lesson with the names and flags that screens show. */
export interface LessonSummary extends Lesson {
  groupName: string | null;
  topicName: string | null;
  /** False for a quick entry, and after the plan is deleted. */
  hasPlan: boolean;
  hasConflict: boolean;
}

export type PlacedLesson = LessonSummary & Slot;

/** Where a lesson is to be added. */
export type LessonTarget = Slot & Pick<Lesson, 'groupId'>;

export function createLesson(id: string, slot: Slot, fields: Partial<Lesson> = {}): Lesson & Slot {
  return {
    id,
    planId: null,
    title: '',
    groupId: null,
    status: 'planned',
    taughtAt: null,
    ...fields,
    date: slot.date,
    periodId: slot.periodId,
  };
}

export function isPlaced<Value extends Lesson>(lesson: Value): lesson is Value & Slot {
  return lesson.periodId !== null;
}

/** A cancelled lesson that is given a new slot is planned again. */
export function moveLesson(lesson: Lesson, { date, periodId }: Slot): Lesson {
  const status = lesson.status === 'cancelled' ? 'planned' : lesson.status;
  return { ...lesson, date, periodId, status };
}

export function getDisplayStatus(
  lesson: Lesson,
  periods: Period[],
  now: LocalDateTime,
): DisplayStatus {
  const isPast = isPlaced(lesson) && isSlotPast(periods, lesson, now);
  return lesson.status === 'planned' && isPast ? 'notMarked' : lesson.status;
}

export function listSlotLessons(lessons: PlacedLesson[], slot: Slot): PlacedLesson[] {
  return lessons.filter((lesson) => isSameSlot(lesson, slot));
}
