import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { getLocalDateTime } from '@/lib/planner/calendar';
import { hasTimetable } from '@/lib/planner/freeSlots';
import { canStudyClass, type PlannerSetup, type TeachingGroup } from '@/lib/planner/plannerSetup';
import type { ProposedLesson } from '@/lib/planner/subtreeSchedule';
import { readPlannerSetup } from '@/lib/storage/plannerSetupRepository';
import {
  deleteCreatedRecords,
  insertProposedLessons,
  proposeSubtreeLessons,
} from '@/lib/storage/subtreeScheduleRepository';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { getNodePath, type SyllabusTree } from '@/lib/syllabus/syllabusTree';

export interface SubtreeScheduleRequest {
  tree: SyllabusTree;
  node: SyllabusNode;
  /** When it names no eligible group, the first eligible one is used. */
  groupId: string | undefined;
  startDate: string;
}

export interface SubtreeProposal {
  setup: PlannerSetup;
  /** The groups that have a timetable and follow no other class. */
  eligibleGroups: TeachingGroup[];
  group: TeachingGroup | undefined;
  lessons: ProposedLesson[];
}

/** Proposes lessons for a syllabus subtree. The action stores them and offers one Undo. */
export function useSubtreeSchedule(
  { tree, node, groupId, startDate }: SubtreeScheduleRequest,
  onCommit: () => void,
): [AsyncValue<SubtreeProposal>, AsyncAction<[SubtreeProposal]>] {
  const { t } = useTranslation('planner');
  const services = useServices();
  const { database } = useWorkspace();

  const proposalQuery = useDatabaseQuery(
    useCallback(
      async (reader): Promise<SubtreeProposal> => {
        const setup = await readPlannerSetup(reader);
        const [root] = getNodePath(tree, node.id);
        const eligibleGroups = setup.groups.filter(
          (group) => hasTimetable(setup, group) && canStudyClass(group, root?.id ?? null),
        );
        const group = eligibleGroups.find(({ id }) => id === groupId) ?? eligibleGroups[0];
        const now = getLocalDateTime(services.getCurrentTime());
        const lessons = group
          ? await proposeSubtreeLessons(reader, tree, node, { setup, group, startDate, now })
          : [];
        return { setup, eligibleGroups, group, lessons };
      },
      [tree, node, groupId, startDate, services],
    ),
  );

  const commitProposal = useAsyncAction(async ({ group, lessons }: SubtreeProposal) => {
    if (!group) return;
    const createdRecords = await database.runTransaction((transaction) =>
      insertProposedLessons(transaction, lessons, group.id, services),
    );
    onCommit();
    showUndoToast(t('lesson.scheduled', { count: lessons.length }), () =>
      database.runTransaction((transaction) => deleteCreatedRecords(transaction, createdRecords)),
    );
  });

  return [proposalQuery, commitProposal];
}
