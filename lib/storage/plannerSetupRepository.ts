import { z } from 'zod';

import type {
  GroupSummary,
  Holiday,
  Period,
  PlannerSetup,
  TeachingGroup,
  TimetableSlot,
} from '@/lib/planner/plannerSetup';

import type { DatabaseReader, Transaction } from './database';
import { insertRows } from './insertRows';
import { OUTSIDE_WEEKDAYS_SQL } from './lessonCountRepository';
import { readSetting, writeSetting, type SettingDefinition } from './settingRepository';
import { upsertRow } from './upsertRow';

const weekdaySchema = z.number().int().min(0).max(6);

const WORKING_DAYS: SettingDefinition<number[]> = {
  key: 'planner.workingDays',
  schema: z.array(weekdaySchema).min(1),
  defaultValue: [1, 2, 3, 4, 5],
};

export const WEEK_START: SettingDefinition<number> = {
  key: 'planner.weekStart',
  schema: weekdaySchema,
  defaultValue: 1,
};

export function listPeriods(reader: DatabaseReader): Promise<Period[]> {
  return reader.getAllAsync<Period>(
    'SELECT id, start_time AS startTime, end_time AS endTime FROM periods ORDER BY start_time',
    [],
  );
}

export function listGroups(reader: DatabaseReader): Promise<GroupSummary[]> {
  return reader.getAllAsync<GroupSummary>(
    'SELECT id, name, root_node_id AS rootNodeId FROM teaching_groups ORDER BY rowid',
    [],
  );
}

/** Slots outside `workingDays` stay stored, so they return when their day is a working day again. */
async function listGroupsWithSlots(
  reader: DatabaseReader,
  workingDays: number[],
): Promise<TeachingGroup[]> {
  const groups = await listGroups(reader);
  const slots = await reader.getAllAsync<TimetableSlot & { groupId: string }>(
    'SELECT group_id AS groupId, weekday, period_id AS periodId FROM timetable_slots',
    [],
  );
  return groups.map((group) => ({
    ...group,
    slots: slots
      .filter((slot) => slot.groupId === group.id && workingDays.includes(slot.weekday))
      .map(({ weekday, periodId }) => ({ weekday, periodId })),
  }));
}

export async function readPlannerSetup(reader: DatabaseReader): Promise<PlannerSetup> {
  const workingDays = await readSetting(reader, WORKING_DAYS);
  return {
    periods: await listPeriods(reader),
    workingDays,
    weekStart: await readSetting(reader, WEEK_START),
    groups: await listGroupsWithSlots(reader, workingDays),
    holidays: await reader.getAllAsync<Holiday>(
      'SELECT id, name, start_date AS startDate, end_date AS endDate FROM holidays ORDER BY start_date',
      [],
    ),
  };
}

/** Stores `periods`. The lessons of every other period become unplaced. */
export async function replacePeriods(transaction: Transaction, periods: Period[]): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM periods WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(periods.map((period) => period.id))],
  );
  for (const { id, startTime, endTime } of periods) {
    await upsertRow(transaction, 'periods', { id, start_time: startTime, end_time: endTime });
  }
}

/** Stores `workingDays`. The lessons of every other weekday become unplaced. */
export async function replaceWorkingDays(
  transaction: Transaction,
  workingDays: number[],
): Promise<void> {
  await writeSetting(transaction, WORKING_DAYS, workingDays);
  await transaction.runAsync(
    `UPDATE scheduled_lessons SET period_id = NULL WHERE ${OUTSIDE_WEEKDAYS_SQL}`,
    [JSON.stringify(workingDays)],
  );
}

export async function writeGroup(transaction: Transaction, group: TeachingGroup): Promise<void> {
  const { id, name, rootNodeId, slots } = group;
  await upsertRow(transaction, 'teaching_groups', { id, name, root_node_id: rootNodeId });
  await transaction.runAsync('DELETE FROM timetable_slots WHERE group_id = ?', [id]);
  await insertRows(
    transaction,
    'timetable_slots',
    slots.map(({ weekday, periodId }) => ({ group_id: id, weekday, period_id: periodId })),
  );
}

/** Deletes the group with its timetable and its lessons. */
export async function deleteGroup(transaction: Transaction, groupId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM teaching_groups WHERE id = ?', [groupId]);
}

export async function writeHoliday(transaction: Transaction, holiday: Holiday): Promise<void> {
  const { id, name, startDate, endDate } = holiday;
  await upsertRow(transaction, 'holidays', { id, name, start_date: startDate, end_date: endDate });
}

export async function deleteHoliday(transaction: Transaction, holidayId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM holidays WHERE id = ?', [holidayId]);
}
