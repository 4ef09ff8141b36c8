import type { SeedServices } from '@/dev/seeds/seed';
import {
  addDays,
  DAYS_PER_WEEK,
  findWorkingDate,
  getLocalDateTime,
  getWeekStartDate,
} from '@/lib/planner/calendar';
import { createLesson, type Lesson } from '@/lib/planner/lesson';
import { createLessonPlan, type LessonPlan } from '@/lib/planner/lessonPlan';
import { createNextPeriod } from '@/lib/planner/periods';
import type { TeachingGroup } from '@/lib/planner/plannerSetup';
import { isSlotPast, type Slot } from '@/lib/planner/slot';
import type { Transaction } from '@/lib/storage/database';
import { writeLessonPlan } from '@/lib/storage/lessonPlanRepository';
import { insertLessons } from '@/lib/storage/lessonRepository';
import {
  listPeriods,
  readPlannerSetup,
  replacePeriods,
  replaceWorkingDays,
  writeGroup,
  writeHoliday,
} from '@/lib/storage/plannerSetupRepository';

/** `periodNumbers` runs from Monday to Friday. */
function createDailyGroup(
  id: string,
  name: string,
  rootNodeId: string,
  periodNumbers: number[],
): TeachingGroup {
  const slots = periodNumbers.map((number, index) => ({
    weekday: index + 1,
    periodId: `period-${number}`,
  }));
  return { id, name, rootNodeId, slots };
}

const GROUP_10A = createDailyGroup('group-10a', '10 A Maths', 'class-10', [1, 3, 1, 2, 1]);
const GROUP_10B = createDailyGroup('group-10b', '10 B Maths', 'class-10', [3, 5, 6, 4, 5]);
const GROUP_9A = createDailyGroup('group-9a', '9 A Maths', 'class-9', [5, 2, 3, 6, 3]);

const PLANS: Partial<LessonPlan>[] = [
  {
    nodeId: 'factorising',
    title: 'Factorising',
    plannedPeriods: 4,
    objectives: 'Solve a quadratic equation by splitting the middle term.\nCheck both roots.',
    activities: 'Recall products of binomials (5 min).\nThree examples on the board.\nPair work.',
    materials: 'Textbook, algebra tiles',
    homework: 'Exercise 4.2, questions 1 to 4',
  },
  { nodeId: 'nature-of-roots', title: 'Nature of roots', plannedPeriods: 3 },
  { nodeId: 'lines-and-angles', title: 'Lines and angles', plannedPeriods: 10 },
  { nodeId: 'triangles', title: 'Triangles', plannedPeriods: 14 },
  { nodeId: 'polynomials', title: 'Zeroes and graphs', plannedPeriods: 8 },
  { nodeId: 'real-numbers', title: 'Primes and surds', plannedPeriods: 12 },
];

/** Fills the slots of `group` from `firstMonday` on, with a number of lessons for each node. */
function createCourse(
  group: TeachingGroup,
  firstMonday: string,
  lessonCountsByNodeId: Record<string, number>,
): (Lesson & Slot)[] {
  const planIds = Object.entries(lessonCountsByNodeId).flatMap(([nodeId, count]) =>
    Array<string>(count).fill(`plan-${nodeId}`),
  );
  const slots = planIds.flatMap((_, weekIndex) =>
    group.slots.map(({ weekday, periodId }) => ({
      date: addDays(firstMonday, weekIndex * DAYS_PER_WEEK + weekday - 1),
      periodId,
    })),
  );
  return slots
    .slice(0, planIds.length)
    .map((slot, index) =>
      createLesson(`${group.id}-${index}`, slot, { groupId: group.id, planId: planIds[index] }),
    );
}

function createQuickEntries(monday: string): Lesson[] {
  const getSlot = (dayIndex: number, periodNumber: number): Slot => ({
    date: addDays(monday, dayIndex),
    periodId: `period-${periodNumber}`,
  });
  return [
    createLesson('revision', getSlot(1, 4), {
      title: 'Revision',
      groupId: GROUP_10A.id,
      status: 'cancelled',
    }),
    createLesson('maths-lab', getSlot(3, 2), { title: 'Maths lab', groupId: GROUP_9A.id }),
    createLesson('library-duty', getSlot(4, 6), { title: 'Library duty' }),
    {
      ...createLesson('doubts', getSlot(-2, 1), { title: 'Doubts', groupId: GROUP_10B.id }),
      periodId: null,
    },
  ];
}

/** Three groups with some weeks of history, up to the end of the current working week. */
export async function writeSamplePlanner(
  transaction: Transaction,
  { getCurrentTime }: SeedServices,
): Promise<void> {
  const { periods, workingDays, weekStart } = await readPlannerSetup(transaction);
  const timestamp = getCurrentTime();
  const now = getLocalDateTime(timestamp);
  const monday = getWeekStartDate(findWorkingDate(now.date, workingDays), weekStart);
  const unmarkedLessonId = `${GROUP_9A.id}-6`;
  const courseLessons = [
    ...createCourse(GROUP_10A, addDays(monday, -28), {
      'real-numbers': 12,
      polynomials: 7,
      factorising: 4,
      'nature-of-roots': 2,
    }),
    ...createCourse(GROUP_10B, addDays(monday, -21), { 'real-numbers': 12, polynomials: 8 }),
    ...createCourse(GROUP_9A, addDays(monday, -7), { 'lines-and-angles': 7, triangles: 3 }),
  ].map((lesson): Lesson =>
    isSlotPast(periods, lesson, now) && lesson.id !== unmarkedLessonId
      ? { ...lesson, status: 'taught', taughtAt: new Date(`${lesson.date}T14:00`).getTime() }
      : lesson,
  );

  for (const group of [GROUP_10A, GROUP_10B, GROUP_9A]) await writeGroup(transaction, group);
  for (const fields of PLANS) {
    await writeLessonPlan(
      transaction,
      createLessonPlan(`plan-${fields.nodeId}`, timestamp, fields),
    );
  }
  const holidayDate = addDays(monday, 8);
  await writeHoliday(transaction, {
    id: 'sports-day',
    name: 'Sports day',
    startDate: holidayDate,
    endDate: holidayDate,
  });
  await insertLessons(transaction, [...courseLessons, ...createQuickEntries(monday)]);
}

/** The sample planner with six working days of nine periods. */
export async function writeSixDayPlanner(
  transaction: Transaction,
  services: SeedServices,
): Promise<void> {
  await replaceWorkingDays(transaction, [1, 2, 3, 4, 5, 6]);
  const periods = await listPeriods(transaction);
  for (const number of [7, 8, 9]) {
    periods.push(
      ...periods.slice(-1).map((lastPeriod) => createNextPeriod(`period-${number}`, lastPeriod)),
    );
  }
  await replacePeriods(transaction, periods);
  await writeSamplePlanner(transaction, services);
}
