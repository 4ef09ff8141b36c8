import type { GroupSummary } from '@/lib/planner/plannerSetup';

import type { SyllabusNode } from './syllabusNode';
import { getChildren, getNodePath, type SyllabusTree } from './syllabusTree';

export interface Progress {
  plannedPeriods: number;
  taughtPeriods: number;
}

const EMPTY_PROGRESS: Progress = { plannedPeriods: 0, taughtPeriods: 0 };

/** A number of taught lessons whose plans link directly to `nodeId`. */
export interface TaughtCount {
  nodeId: string;
  groupId: string | null;
  lessonCount: number;
}

export interface ProgressSource {
  tree: SyllabusTree;
  taughtCounts: TaughtCount[];
  groups: GroupSummary[];
}

export interface RootProgress {
  root: SyllabusNode;
  /** The groups that follow this root or were taught from it. */
  groups: GroupSummary[];
  selectedGroup: GroupSummary | null;
}

export interface SyllabusProgress {
  roots: RootProgress[];
  progressByNodeId: ReadonlyMap<string, Progress>;
  total: Progress;
}

/** Returns a whole percentage that is 100 only on completion, or `null` without a plan. */
export function calculatePercent({ plannedPeriods, taughtPeriods }: Progress): number | null {
  if (plannedPeriods === 0) return null;
  if (taughtPeriods >= plannedPeriods) return 100;
  return Math.min(99, Math.round((100 * taughtPeriods) / plannedPeriods));
}

function sumProgress(items: Progress[]): Progress {
  return {
    plannedPeriods: items.reduce((sum, item) => sum + item.plannedPeriods, 0),
    taughtPeriods: items.reduce((sum, item) => sum + item.taughtPeriods, 0),
  };
}

type CountsByGroupId = Map<string | null, number>;

function indexTaughtCounts(taughtCounts: TaughtCount[]): Map<string, CountsByGroupId> {
  const countsByNodeId = new Map<string, CountsByGroupId>();
  for (const { nodeId, groupId, lessonCount } of taughtCounts) {
    const counts: CountsByGroupId = countsByNodeId.get(nodeId) ?? new Map();
    counts.set(groupId, (counts.get(groupId) ?? 0) + lessonCount);
    countsByNodeId.set(nodeId, counts);
  }
  return countsByNodeId;
}

/**
 * Calculates every node's progress for one group per root: the one in `groupIdsByRootId`, or else
 * the first. A lesson without a group counts for every group.
 */
export function calculateProgress(
  { tree, taughtCounts, groups }: ProgressSource,
  groupIdsByRootId: Record<string, string> = {},
): SyllabusProgress {
  const countsByNodeId = indexTaughtCounts(taughtCounts);
  const progressByNodeId = new Map<string, Progress>();

  function collectGroupIds(node: SyllabusNode, groupIds: Set<string | null>): Set<string | null> {
    countsByNodeId.get(node.id)?.forEach((_count, groupId) => groupIds.add(groupId));
    for (const child of getChildren(tree, node.id)) collectGroupIds(child, groupIds);
    return groupIds;
  }

  function visitNode(node: SyllabusNode, group: GroupSummary | null): Progress {
    const childSum = sumProgress(
      getChildren(tree, node.id).map((child) => visitNode(child, group)),
    );
    const counts = countsByNodeId.get(node.id);
    const groupCount = (group && counts?.get(group.id)) ?? 0;
    const progress = {
      plannedPeriods: node.plannedPeriods > 0 ? node.plannedPeriods : childSum.plannedPeriods,
      taughtPeriods: childSum.taughtPeriods + groupCount + (counts?.get(null) ?? 0),
    };
    progressByNodeId.set(node.id, progress);
    return progress;
  }

  const roots = getChildren(tree, null).map((root) => {
    const taughtGroupIds = collectGroupIds(root, new Set());
    const rootGroups = groups.filter(
      (group) => group.rootNodeId === root.id || taughtGroupIds.has(group.id),
    );
    const selectedGroup =
      rootGroups.find((group) => group.id === groupIdsByRootId[root.id]) ?? rootGroups[0] ?? null;
    return { root, groups: rootGroups, selectedGroup };
  });
  const total = sumProgress(roots.map(({ root, selectedGroup }) => visitNode(root, selectedGroup)));
  return { roots, progressByNodeId, total };
}

export function getNodeProgress({ progressByNodeId }: SyllabusProgress, nodeId: string): Progress {
  return progressByNodeId.get(nodeId) ?? EMPTY_PROGRESS;
}

/** Returns the entry for the root above `nodeId`. */
export function findRootProgress(
  tree: SyllabusTree,
  { roots }: SyllabusProgress,
  nodeId: string,
): RootProgress | undefined {
  const [pathRoot] = getNodePath(tree, nodeId);
  return roots.find(({ root }) => root.id === pathRoot?.id);
}
