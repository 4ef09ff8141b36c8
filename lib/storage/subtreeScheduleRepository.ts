import { createLesson, type Lesson } from '@/lib/planner/lesson';
import { createLessonPlan, type LessonPlan } from '@/lib/planner/lessonPlan';
import {
  assignFreeSlots,
  listMissingLessons,
  type PlanUsage,
  type ProposedLesson,
  type SlotAssignmentOptions,
} from '@/lib/planner/subtreeSchedule';
import type { CoreServices } from '@/lib/services/coreServices';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import type { SyllabusTree } from '@/lib/syllabus/syllabusTree';

import type { DatabaseReader, Transaction } from './database';
import { writeLessonPlan } from './lessonPlanRepository';
import {
  deleteLessons,
  insertLessons,
  listLessonsFromDate,
  listUnplacedLessons,
} from './lessonRepository';

/** The records that one `insertProposedLessons` call created. */
export interface CreatedRecords {
  lessonIds: string[];
  planIds: string[];
  createdAt: number;
  /** The unplaced lessons that the new ones replaced. */
  replacedLessons: Lesson[];
}

/** As in progress, a lesson without a group counts for every group. */
function listPlanUsage(reader: DatabaseReader, groupId: string): Promise<PlanUsage[]> {
  return reader.getAllAsync<PlanUsage>(
    `SELECT id, node_id AS nodeId, title, planned_periods AS plannedPeriods, deleted_at AS deletedAt,
       (SELECT count(*) FROM scheduled_lessons
        WHERE plan_id = lesson_plans.id AND (group_id = ? OR group_id IS NULL)
          AND (status = 'taught' OR (status = 'planned' AND period_id IS NOT NULL))) AS lessonCount
     FROM lesson_plans WHERE node_id IS NOT NULL ORDER BY rowid`,
    [groupId],
  );
}

/** Proposes a lesson for each planned period under `root` that the group does not have yet. */
export async function proposeSubtreeLessons(
  reader: DatabaseReader,
  tree: SyllabusTree,
  root: SyllabusNode,
  options: Omit<SlotAssignmentOptions, 'lessons'>,
): Promise<ProposedLesson[]> {
  const plans = await listPlanUsage(reader, options.group.id);
  const lessons = await listLessonsFromDate(reader, options.startDate);
  return assignFreeSlots(listMissingLessons(tree, root, plans), { ...options, lessons });
}

/** Finds, for each of `lessons`, at most one unplaced, planned lesson with its plan and group. */
async function findReplacedLessons(reader: DatabaseReader, lessons: Lesson[]): Promise<Lesson[]> {
  const unplacedLessons = await listUnplacedLessons(reader);
  const candidates = unplacedLessons.filter(({ status }) => status === 'planned');
  return lessons.flatMap(({ planId, groupId }) => {
    const index = candidates.findIndex(
      (other) => other.planId === planId && other.groupId === groupId,
    );
    return index < 0 ? [] : candidates.splice(index, 1);
  });
}

/**
 * Stores `proposedLessons` for `groupId`, with a new plan for each node that has none. A new plan
 * has no title, so it follows its node's name.
 */
export async function insertProposedLessons(
  transaction: Transaction,
  proposedLessons: ProposedLesson[],
  groupId: string,
  { generateId, getCurrentTime }: Pick<CoreServices, 'generateId' | 'getCurrentTime'>,
): Promise<CreatedRecords> {
  const createdAt = getCurrentTime();
  const newPlansByNodeId = new Map<string, LessonPlan>();

  function addPeriodToNewPlan(node: SyllabusNode): LessonPlan {
    const plan =
      newPlansByNodeId.get(node.id) ??
      createLessonPlan(generateId(), createdAt, {
        nodeId: node.id,
        plannedPeriods: 0,
      });
    newPlansByNodeId.set(node.id, { ...plan, plannedPeriods: plan.plannedPeriods + 1 });
    return plan;
  }

  const lessons = proposedLessons.map((proposed) =>
    createLesson(generateId(), proposed, {
      groupId,
      planId: proposed.planId ?? addPeriodToNewPlan(proposed.node).id,
    }),
  );
  const newPlans = [...newPlansByNodeId.values()];
  for (const plan of newPlans) await writeLessonPlan(transaction, plan);
  const replacedLessons = await findReplacedLessons(transaction, lessons);
  await deleteLessons(
    transaction,
    replacedLessons.map(({ id }) => id),
  );
  await insertLessons(transaction, lessons);
  return {
    lessonIds: lessons.map(({ id }) => id),
    planIds: newPlans.map(({ id }) => id),
    createdAt,
    replacedLessons,
  };
}

/** Reverts `insertProposedLessons`. A plan that was since edited or scheduled again is kept. */
export async function deleteCreatedRecords(
  transaction: Transaction,
  { lessonIds, planIds, createdAt, replacedLessons }: CreatedRecords,
): Promise<void> {
  await deleteLessons(transaction, lessonIds);
  await insertLessons(transaction, replacedLessons);
  await transaction.runAsync(
    `DELETE FROM lesson_plans
     WHERE id IN (SELECT value FROM json_each(?)) AND updated_at = ?
       AND NOT EXISTS (SELECT 1 FROM scheduled_lessons WHERE plan_id = lesson_plans.id)`,
    [JSON.stringify(planIds), createdAt],
  );
}
