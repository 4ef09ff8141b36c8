import { findWorkingDate, listWorkingDates } from '@/lib/planner/calendar';
import { isPlaced, type Lesson, type LessonSummary, type PlacedLesson } from '@/lib/planner/lesson';
import { getPlanTitle } from '@/lib/planner/lessonPlan';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';

import type { DatabaseReader, SqlValue, Transaction } from './database';
import { insertRows } from './insertRows';
import { readPlannerSetup } from './plannerSetupRepository';

type LessonRow = Omit<LessonSummary, 'hasPlan' | 'hasConflict'> &
  Record<'hasPlan' | 'hasConflict', 0 | 1>;

/** Two lessons conflict when they share a slot and neither is cancelled. */
const HAS_CONFLICT_SQL = `lesson.status != 'cancelled' AND EXISTS (
  SELECT 1 FROM scheduled_lessons other
  WHERE other.date = lesson.date AND other.period_id = lesson.period_id
    AND other.id != lesson.id AND other.status != 'cancelled')`;

async function listLessons(
  reader: DatabaseReader,
  conditionSql: string,
  parameters: SqlValue[],
): Promise<LessonSummary[]> {
  const rows = await reader.getAllAsync<LessonRow>(
    `SELECT lesson.id, plan_id AS planId, coalesce(lesson_plans.title, lesson.title) AS title,
       group_id AS groupId, date, period_id AS periodId, status, taught_at AS taughtAt,
       teaching_groups.name AS groupName, syllabus_nodes.name AS topicName,
       plan_id IS NOT NULL AND deleted_at IS NULL AS hasPlan, ${HAS_CONFLICT_SQL} AS hasConflict
     FROM scheduled_lessons lesson
       LEFT JOIN lesson_plans ON lesson_plans.id = plan_id
       LEFT JOIN syllabus_nodes ON syllabus_nodes.id = node_id
       LEFT JOIN teaching_groups ON teaching_groups.id = group_id
       LEFT JOIN periods ON periods.id = period_id
     WHERE ${conditionSql}
     ORDER BY date, start_time, status = 'cancelled', lesson.rowid`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    title: getPlanTitle(row.title, row.topicName),
    hasPlan: row.hasPlan === 1,
    hasConflict: row.hasConflict === 1,
  }));
}

/** Reads the week of the first working day on or after `date`. */
export async function readPlannerWeek(reader: DatabaseReader, date: string): Promise<PlannerWeek> {
  const setup = await readPlannerSetup(reader);
  const focusDate = findWorkingDate(date, setup.workingDays);
  const dates = listWorkingDates(focusDate, setup);
  const lessons = await listLessons(reader, 'date IN (SELECT value FROM json_each(?))', [
    JSON.stringify(dates),
  ]);
  return { setup, focusDate, dates, lessons: lessons.filter(isPlaced) };
}

export async function listLessonsFromDate(
  reader: DatabaseReader,
  startDate: string,
): Promise<PlacedLesson[]> {
  return (await listLessons(reader, 'date >= ?', [startDate])).filter(isPlaced);
}

export function listPlanLessons(reader: DatabaseReader, planId: string): Promise<LessonSummary[]> {
  return listLessons(reader, 'plan_id = ?', [planId]);
}

export function listUnplacedLessons(reader: DatabaseReader): Promise<LessonSummary[]> {
  return listLessons(reader, 'period_id IS NULL', []);
}

export function insertLessons(transaction: Transaction, lessons: Lesson[]): Promise<void> {
  const rows = lessons.map((lesson) => ({
    id: lesson.id,
    plan_id: lesson.planId,
    title: lesson.planId === null ? lesson.title : '',
    group_id: lesson.groupId,
    date: lesson.date,
    period_id: lesson.periodId,
    status: lesson.status,
    taught_at: lesson.taughtAt,
  }));
  return insertRows(transaction, 'scheduled_lessons', rows);
}

/** Stores the slot and the status of each of `lessons`. */
export async function updateLessons(transaction: Transaction, lessons: Lesson[]): Promise<void> {
  await transaction.runAsync(
    `UPDATE scheduled_lessons SET date = value ->> 'date', period_id = value ->> 'periodId',
       status = value ->> 'status', taught_at = value ->> 'taughtAt'
     FROM json_each(?) WHERE scheduled_lessons.id = value ->> 'id'`,
    [JSON.stringify(lessons, ['id', 'date', 'periodId', 'status', 'taughtAt'])],
  );
}

export async function deleteLessons(transaction: Transaction, lessonIds: string[]): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM scheduled_lessons WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(lessonIds)],
  );
}
