import type { Period } from '@/lib/planner/plannerSetup';

import type { DatabaseReader, SqlValue } from './database';

/** Holds for a placed lesson whose weekday is not in the JSON array parameter. */
export const OUTSIDE_WEEKDAYS_SQL = `period_id IS NOT NULL
  AND CAST(strftime('%w', date) AS INTEGER) NOT IN (SELECT value FROM json_each(?))`;

async function countLessons(
  reader: DatabaseReader,
  conditionSql: string,
  parameters: SqlValue[],
): Promise<number> {
  const row = await reader.getFirstAsync<{ lessonCount: number }>(
    `SELECT count(*) AS lessonCount FROM scheduled_lessons WHERE ${conditionSql}`,
    parameters,
  );
  return row?.lessonCount ?? 0;
}

export function countUnplacedLessons(reader: DatabaseReader): Promise<number> {
  return countLessons(reader, 'period_id IS NULL', []);
}

export function countGroupLessons(reader: DatabaseReader, groupId: string): Promise<number> {
  return countLessons(reader, 'group_id = ?', [groupId]);
}

/** Counts the lessons that `replacePeriods` would unplace. */
export function countLessonsOutsidePeriods(
  reader: DatabaseReader,
  periods: Period[],
): Promise<number> {
  return countLessons(reader, 'period_id NOT IN (SELECT value FROM json_each(?))', [
    JSON.stringify(periods.map((period) => period.id)),
  ]);
}

/** Counts the lessons that `replaceWorkingDays` would unplace. */
export function countLessonsOutsideDays(
  reader: DatabaseReader,
  workingDays: number[],
): Promise<number> {
  return countLessons(reader, OUTSIDE_WEEKDAYS_SQL, [JSON.stringify(workingDays)]);
}
