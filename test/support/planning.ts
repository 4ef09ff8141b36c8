import { openMemoryDatabase } from '@/dev/node/nodeSqlite';
import { insertNodes } from '@/dev/seeds/syllabusSeeds';
import { createLesson, type Lesson } from '@/lib/planner/lesson';
import { createLessonPlan, type LessonPlan } from '@/lib/planner/lessonPlan';
import type { Holiday, PlannerSetup, TeachingGroup } from '@/lib/planner/plannerSetup';
import type { DatabaseReader, Transaction } from '@/lib/storage/database';
import { writeLessonPlan } from '@/lib/storage/lessonPlanRepository';
import { insertLessons, listLessonsFromDate } from '@/lib/storage/lessonRepository';
import { writeGroup, writeHoliday } from '@/lib/storage/plannerSetupRepository';
import type { SyllabusLevel, SyllabusNode } from '@/lib/syllabus/syllabusNode';

import { generateTestId, TEST_TIME } from './factories';

/** Test nodes, plans and groups use their names as ids. */
export function createNode(
  name: string,
  level: SyllabusLevel,
  parentId: string | null,
  plannedPeriods = 0,
): SyllabusNode {
  return { id: name, name, level, parentId, plannedPeriods };
}

export function createPlan(title: string, nodeId: string | null, fields: Partial<LessonPlan> = {}) {
  return createLessonPlan(title, TEST_TIME, { title, nodeId, ...fields });
}

export function createWeeklyGroup(
  name: string,
  weekdays: number[],
  periodNumber = 1,
): TeachingGroup {
  const slots = weekdays.map((weekday) => ({ weekday, periodId: `period-${periodNumber}` }));
  return { id: name, name, rootNodeId: null, slots };
}

export function createTestLesson(date: string, periodNumber: number, fields: Partial<Lesson> = {}) {
  return createLesson(generateTestId(), { date, periodId: `period-${periodNumber}` }, fields);
}

export function createHoliday(startDate: string, endDate = startDate): Holiday {
  return { id: generateTestId(), name: 'Republic Day', startDate, endDate };
}

export function createSetup(fields: Partial<PlannerSetup> = {}): PlannerSetup {
  return {
    periods: [
      { id: 'period-1', startTime: '08:00', endTime: '08:45' },
      { id: 'period-2', startTime: '08:45', endTime: '09:30' },
    ],
    workingDays: [1, 2, 3, 4, 5],
    weekStart: 1,
    holidays: [],
    groups: [],
    ...fields,
  };
}

/** One node at each level, ending in a topic of 4 planned periods. */
export const NODE_CHAIN = [
  createNode('Class 10', 'class', null),
  createNode('Mathematics', 'subject', 'Class 10'),
  createNode('Algebra', 'unit', 'Mathematics'),
  createNode('Quadratics', 'chapter', 'Algebra'),
  createNode('Factorising', 'topic', 'Quadratics', 4),
];

export interface PlanningRecords {
  nodes?: SyllabusNode[];
  plans?: LessonPlan[];
  groups?: TeachingGroup[];
  holidays?: Holiday[];
  lessons?: Lesson[];
}

export async function writePlanningRecords(
  transaction: Transaction,
  { nodes = [], plans = [], groups = [], holidays = [], lessons = [] }: PlanningRecords,
) {
  await insertNodes(transaction, nodes);
  for (const plan of plans) await writeLessonPlan(transaction, plan);
  for (const group of groups) await writeGroup(transaction, group);
  for (const holiday of holidays) await writeHoliday(transaction, holiday);
  await insertLessons(transaction, lessons);
}

export async function openPlanningDatabase(records: PlanningRecords) {
  const database = await openMemoryDatabase();
  await database.runTransaction((transaction) => writePlanningRecords(transaction, records));
  return database;
}

export function listStoredLessons(reader: DatabaseReader) {
  return listLessonsFromDate(reader, '2000-01-01');
}
