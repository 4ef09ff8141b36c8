import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { getChildren, type SyllabusTree } from '@/lib/syllabus/syllabusTree';

import type { LocalDateTime } from './calendar';
import { createFreeSlotFinder } from './freeSlots';
import type { Lesson } from './lesson';
import { getPlanTitle, type LessonPlan } from './lessonPlan';
import type { PlannerSetup, TeachingGroup } from './plannerSetup';
import { compareSlots, isSlotPast, type Slot } from './slot';

/** A lesson plan, with the number of its lessons that one group has had or has on the planner. */
export interface PlanUsage extends Pick<LessonPlan, 'id' | 'nodeId' | 'title' | 'plannedPeriods'> {
  lessonCount: number;
  deletedAt: number | null;
}

/** One planned period that has no lesson yet. */
export interface MissingLesson {
  node: SyllabusNode;
  /** `null` when `node` has no lesson plan, so that one must be created. */
  planId: string | null;
  title: string;
}

export type ProposedLesson = MissingLesson & Slot;

function sumLessonCounts(plans: PlanUsage[]): number {
  return plans.reduce((sum, plan) => sum + plan.lessonCount, 0);
}

/** Fills each plan up to its own planned periods, in order. The last plan takes any remainder. */
function distributeOverPlans(
  node: SyllabusNode,
  plans: PlanUsage[],
  lessonCount: number,
): MissingLesson[] {
  const activePlans = plans.filter((plan) => plan.deletedAt === null);
  const planByLessonIndex = activePlans.flatMap((plan) =>
    Array.from({ length: plan.plannedPeriods - plan.lessonCount }, () => plan),
  );
  return Array.from({ length: lessonCount }, (_, index) => {
    const plan = planByLessonIndex[index] ?? activePlans.at(-1);
    return { node, planId: plan?.id ?? null, title: getPlanTitle(plan?.title ?? '', node.name) };
  });
}

/**
 * Lists the planned periods under `root` that have no lesson, in syllabus order. A parent's
 * periods in excess of its children's come after the children.
 */
export function listMissingLessons(
  tree: SyllabusTree,
  root: SyllabusNode,
  plans: PlanUsage[],
): MissingLesson[] {
  const missingLessons: MissingLesson[] = [];

  /** Returns the number of existing and missing lessons in the subtree of `node`. */
  function visitNode(node: SyllabusNode): number {
    const nodePlans = plans.filter((plan) => plan.nodeId === node.id);
    const lessonCount = getChildren(tree, node.id).reduce(
      (sum, child) => sum + visitNode(child),
      sumLessonCounts(nodePlans),
    );
    const missingCount = Math.max(0, node.plannedPeriods - lessonCount);
    missingLessons.push(...distributeOverPlans(node, nodePlans, missingCount));
    return lessonCount + missingCount;
  }

  visitNode(root);
  return missingLessons;
}

export interface SlotAssignmentOptions {
  setup: PlannerSetup;
  group: TeachingGroup;
  /** Every lesson from `startDate` onwards. */
  lessons: Lesson[];
  startDate: string;
  now: LocalDateTime;
}

/** Gives each lesson the group's next free slot. A start of today skips the periods that ended. */
export function assignFreeSlots(
  missingLessons: MissingLesson[],
  { setup, group, lessons, startDate, now }: SlotAssignmentOptions,
): ProposedLesson[] {
  const findFreeSlot = createFreeSlotFinder(setup, group, lessons);
  const proposedLessons: ProposedLesson[] = [];
  for (const lesson of missingLessons) {
    const previous = proposedLessons.at(-1);
    const freeSlot = previous
      ? findFreeSlot(previous.date, (slot) => compareSlots(setup.periods, slot, previous) > 0)
      : findFreeSlot(
          startDate,
          (slot) => startDate !== now.date || !isSlotPast(setup.periods, slot, now),
        );
    proposedLessons.push({ ...lesson, ...freeSlot });
  }
  return proposedLessons;
}
