import { getPlanTitle, type LessonPlan, type LessonPlanSummary } from '@/lib/planner/lessonPlan';
import type { LessonPlanContext } from '@/lib/planner/lessonPlanDocument';

import type { DatabaseReader, Transaction } from './database';
import { listPlanLessons } from './lessonRepository';
import { listPeriods } from './plannerSetupRepository';
import type { RecordKind } from './recordStore';
import { readNodePath } from './syllabusRepository';
import { upsertRow } from './upsertRow';

export function readLessonPlan(reader: DatabaseReader, planId: string): Promise<LessonPlan | null> {
  return reader.getFirstAsync<LessonPlan>(
    `SELECT id, node_id AS nodeId, title, objectives, activities, materials, homework,
       planned_periods AS plannedPeriods, updated_at AS updatedAt
     FROM lesson_plans WHERE id = ? AND deleted_at IS NULL`,
    [planId],
  );
}

export async function writeLessonPlan(transaction: Transaction, plan: LessonPlan): Promise<void> {
  // A retried autosave can run after the plan's node was deleted.
  const node = (await readNodePath(transaction, plan.nodeId)).at(-1);
  await upsertRow(transaction, 'lesson_plans', {
    id: plan.id,
    node_id: node?.id ?? null,
    title: plan.title,
    planned_periods: plan.plannedPeriods,
    updated_at: plan.updatedAt,
    objectives: plan.objectives,
    activities: plan.activities,
    materials: plan.materials,
    homework: plan.homework,
  });
}

export const LESSON_PLAN_RECORD: RecordKind<LessonPlan> = {
  name: 'lessonPlan',
  read: readLessonPlan,
  write: writeLessonPlan,
};

/** Lists the plans of `nodeId` and its child topics, or else all plans, latest edit first. */
export async function listLessonPlans(
  reader: DatabaseReader,
  nodeId?: string,
): Promise<LessonPlanSummary[]> {
  const countSql = 'SELECT count(*) FROM scheduled_lessons WHERE plan_id = lesson_plans.id';
  const nodeConditionSql = "AND (node.id = ? OR (node.parent_id = ? AND node.level = 'topic'))";
  const rows = await reader.getAllAsync<LessonPlanSummary>(
    // A tree has at most five levels, so four joins reach the root of any node.
    `SELECT lesson_plans.id, title, lesson_plans.planned_periods AS plannedPeriods,
       node.name AS topicName,
       coalesce(parent4.id, parent3.id, parent2.id, parent1.id, node.id) AS rootNodeId,
       coalesce(parent4.name, parent3.name, parent2.name, parent1.name, node.name) AS rootName,
       (${countSql} AND status = 'planned') AS plannedLessonCount,
       (${countSql} AND status = 'taught') AS taughtLessonCount
     FROM lesson_plans
       LEFT JOIN syllabus_nodes node ON node.id = node_id
       LEFT JOIN syllabus_nodes parent1 ON parent1.id = node.parent_id
       LEFT JOIN syllabus_nodes parent2 ON parent2.id = parent1.parent_id
       LEFT JOIN syllabus_nodes parent3 ON parent3.id = parent2.parent_id
       LEFT JOIN syllabus_nodes parent4 ON parent4.id = parent3.parent_id
     WHERE deleted_at IS NULL ${nodeId === undefined ? '' : nodeConditionSql}
     ORDER BY updated_at DESC, lesson_plans.rowid`,
    nodeId === undefined ? [] : [nodeId, nodeId],
  );
  return rows.map((row) => ({ ...row, title: getPlanTitle(row.title, row.topicName) }));
}

/** Lists all plans, starting with `unsavedPlans`, whose latest edits are only in memory. */
export async function listCurrentLessonPlans(
  reader: DatabaseReader,
  unsavedPlans: LessonPlan[],
): Promise<LessonPlanSummary[]> {
  const storedSummaries = await listLessonPlans(reader);
  const unsavedSummaries: LessonPlanSummary[] = [];
  for (const { id, nodeId, title, plannedPeriods } of unsavedPlans) {
    const topicPath = await readNodePath(reader, nodeId);
    const topicName = topicPath.at(-1)?.name ?? null;
    const { plannedLessonCount = 0, taughtLessonCount = 0 } =
      storedSummaries.find((summary) => summary.id === id) ?? {};
    unsavedSummaries.push({
      id,
      title: getPlanTitle(title, topicName),
      plannedPeriods,
      topicName,
      rootNodeId: topicPath[0]?.id ?? null,
      rootName: topicPath[0]?.name ?? null,
      plannedLessonCount,
      taughtLessonCount,
    });
  }
  const unsavedIds = new Set(unsavedPlans.map((plan) => plan.id));
  return [...unsavedSummaries, ...storedSummaries.filter(({ id }) => !unsavedIds.has(id))];
}

export async function readLessonPlanContext(
  reader: DatabaseReader,
  planId: string,
  nodeId: string | null,
): Promise<LessonPlanContext> {
  return {
    topicPath: await readNodePath(reader, nodeId),
    lessons: await listPlanLessons(reader, planId),
    periods: await listPeriods(reader),
  };
}

/** Deletes the plan and its planned lessons. Taught and cancelled lessons stay on the planner. */
export async function deleteLessonPlan(
  transaction: Transaction,
  planId: string,
  timestamp: number,
): Promise<void> {
  await transaction.runAsync('UPDATE lesson_plans SET deleted_at = ? WHERE id = ?', [
    timestamp,
    planId,
  ]);
  await transaction.runAsync(
    "DELETE FROM scheduled_lessons WHERE plan_id = ? AND status = 'planned'",
    [planId],
  );
}
