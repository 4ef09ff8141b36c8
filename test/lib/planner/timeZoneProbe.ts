/** Run by timeZones.test.ts in a process with `TZ` set. Prints what the planner shows there. */
import { getLocalDateTime } from '@/lib/planner/calendar';
import { formatSlot, formatWeekday } from '@/lib/planner/labels';
import { getDisplayStatus } from '@/lib/planner/lesson';
import { shiftLessons } from '@/lib/planner/shiftLessons';
import { readPlannerWeek } from '@/lib/storage/lessonRepository';
import { replaceWorkingDays } from '@/lib/storage/plannerSetupRepository';
import {
  createSetup,
  createTestLesson,
  createWeeklyGroup,
  openPlanningDatabase,
} from '@/test/support/planning';

async function describeMondayLesson(hour: number, minute: number) {
  const database = await openPlanningDatabase({ lessons: [createTestLesson('2027-01-11', 1)] });
  await database.runTransaction((transaction) => replaceWorkingDays(transaction, [1]));
  const now = getLocalDateTime(new Date(2027, 0, 11, hour, minute).getTime());
  const { setup, lessons } = await readPlannerWeek(database, now.date);
  return lessons.map(
    (lesson) =>
      `${formatSlot(setup.periods, lesson)}: ${getDisplayStatus(lesson, setup.periods, now)}`,
  );
}

function shiftToNextMonday(date: string) {
  const group = createWeeklyGroup('10 A', [1]);
  return shiftLessons(createSetup(), group, createTestLesson(date, 1), [])[0]?.targetSlot.date;
}

async function printReport() {
  const report = {
    utcOffsetMinutes: -new Date(2027, 0, 11).getTimezoneOffset(),
    mondayName: formatWeekday(1),
    lessonsAtStartOfDay: await describeMondayLesson(0, 0),
    lessonsAtEndOfDay: await describeMondayLesson(23, 59),
    nextMondays: process.argv.slice(2).map(shiftToNextMonday),
  };
  console.log(JSON.stringify(report));
}

void printReport();
