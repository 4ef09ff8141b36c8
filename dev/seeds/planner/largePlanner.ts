import type { SeedServices } from '@/dev/seeds/seed';
import { createLargeSyllabus } from '@/dev/seeds/syllabusSeeds';
import { formatLocalDate } from '@/lib/common/dates';
import { addDays, findWorkingDate } from '@/lib/planner/calendar';
import { createLesson, type Lesson } from '@/lib/planner/lesson';
import type { PlannerSetup, TeachingGroup } from '@/lib/planner/plannerSetup';
import type { Slot } from '@/lib/planner/slot';
import type { Transaction } from '@/lib/storage/database';
import { insertRows } from '@/lib/storage/insertRows';
import { insertLessons } from '@/lib/storage/lessonRepository';
import { readPlannerSetup, writeGroup } from '@/lib/storage/plannerSetupRepository';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';

const LESSON_COUNT = 10_000;
const FUTURE_DAY_COUNT = 70;
const LESSON_SECTIONS = ['A', 'A', 'A', 'B', 'B', 'B'];

/** Two groups for each root, which share one weekday. */
export function createLargeGroups(nodes: SyllabusNode[]): TeachingGroup[] {
  const periodNumbersBySection = { A: [1, 2, 3], B: [4, 5, 6] };
  return nodes
    .filter((node) => node.parentId === null)
    .flatMap((root, rootIndex) =>
      Object.entries(periodNumbersBySection).map(([section, periodNumbers]) => ({
        id: `${root.id}-${section}`,
        name: `${rootIndex + 1} ${section}`,
        rootNodeId: root.id,
        slots: periodNumbers.map((number) => ({
          weekday: rootIndex + 1,
          periodId: `period-${number}`,
        })),
      })),
    );
}

/** The topic and group of each of the 10,000 lessons. */
export function listLargeLessonTargets(
  nodes: SyllabusNode[],
): { nodeId: string; groupId: string }[] {
  return nodes
    .filter((node) => node.level === 'topic')
    .flatMap(({ id }) => {
      const rootId = id.split('-', 2).join('-');
      return LESSON_SECTIONS.map((section) => ({ nodeId: id, groupId: `${rootId}-${section}` }));
    })
    .slice(0, LESSON_COUNT);
}

function* generateSlotsBackwards(
  { periods, workingDays }: PlannerSetup,
  lastDate: string,
): Generator<Slot, never> {
  for (let date = lastDate; ; date = addDays(date, -1)) {
    date = findWorkingDate(date, workingDays, -1);
    for (const period of periods) yield { date, periodId: period.id };
  }
}

/** A plan for every topic of the large syllabus, and a lesson in every slot of six years. */
export async function writeLargePlanner(
  transaction: Transaction,
  { getCurrentTime }: Pick<SeedServices, 'getCurrentTime'>,
): Promise<void> {
  const nodes = createLargeSyllabus();
  const timestamp = getCurrentTime();
  const today = formatLocalDate(timestamp);
  const slots = generateSlotsBackwards(
    await readPlannerSetup(transaction),
    addDays(today, FUTURE_DAY_COUNT),
  );
  const lessons = listLargeLessonTargets(nodes).map(({ nodeId, groupId }, index): Lesson => {
    const lesson = createLesson(`lesson-${index}`, slots.next().value, {
      planId: `plan-${nodeId}`,
      groupId,
    });
    return lesson.date < today ? { ...lesson, status: 'taught', taughtAt: timestamp } : lesson;
  });
  const planRows = nodes
    .filter((node) => node.level === 'topic')
    .map((topic) => ({
      id: `plan-${topic.id}`,
      node_id: topic.id,
      title: topic.name,
      planned_periods: topic.plannedPeriods,
      updated_at: timestamp,
      objectives: '',
      activities: '',
      materials: '',
      homework: '',
    }));

  for (const group of createLargeGroups(nodes)) await writeGroup(transaction, group);
  await insertRows(transaction, 'lesson_plans', planRows);
  await insertLessons(transaction, lessons);
}
