import { createTextMatcher } from '@/lib/storage/textSearch';

import {
  getChildLevels,
  type SubtreeDraft,
  type SyllabusLevel,
  type SyllabusNode,
} from './syllabusNode';

export interface SyllabusTree {
  nodesById: ReadonlyMap<string, SyllabusNode>;
  /** The key `null` holds the roots. */
  childrenByParentId: ReadonlyMap<string | null, SyllabusNode[]>;
}

export interface TreeRow {
  node: SyllabusNode;
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
}

/** Indexes `nodes`. Siblings keep their order in the array. */
export function buildSyllabusTree(nodes: SyllabusNode[]): SyllabusTree {
  const nodesById = new Map<string, SyllabusNode>();
  const childrenByParentId = new Map<string | null, SyllabusNode[]>();
  for (const node of nodes) {
    nodesById.set(node.id, node);
    const siblings = childrenByParentId.get(node.parentId);
    if (siblings) siblings.push(node);
    else childrenByParentId.set(node.parentId, [node]);
  }
  return { nodesById, childrenByParentId };
}

export function getChildren(tree: SyllabusTree, parentId: string | null): SyllabusNode[] {
  return tree.childrenByParentId.get(parentId) ?? [];
}

export function findNode(tree: SyllabusTree, nodeId: string | null): SyllabusNode | undefined {
  return nodeId === null ? undefined : tree.nodesById.get(nodeId);
}

/** Returns the nodes from the root down to `nodeId`, inclusive. */
export function getNodePath(tree: SyllabusTree, nodeId: string | null): SyllabusNode[] {
  const node = findNode(tree, nodeId);
  return node ? [...getNodePath(tree, node.parentId), node] : [];
}

export function formatNodePath(path: { name: string }[]): string {
  return path.map((node) => node.name).join(' › ');
}

export function countDescendants(tree: SyllabusTree, nodeId: string): number {
  return getChildren(tree, nodeId).reduce(
    (count, child) => count + 1 + countDescendants(tree, child.id),
    0,
  );
}

/** Returns the level of the last child of `parent`, or else the level directly below it. */
export function suggestChildLevel(tree: SyllabusTree, parent: SyllabusNode | null): SyllabusLevel {
  const lastChild = getChildren(tree, parent?.id ?? null).at(-1);
  return lastChild?.level ?? getChildLevels(parent?.level ?? null)[0] ?? 'topic';
}

/** Lists the levels that are below the parent of `node` and above all of its children. */
export function listAllowedLevels(tree: SyllabusTree, node: SyllabusNode): SyllabusLevel[] {
  const parent = findNode(tree, node.parentId);
  return getChildLevels(parent?.level ?? null).filter((level) =>
    getChildren(tree, node.id).every((child) => getChildLevels(level).includes(child.level)),
  );
}

export function copySubtree(tree: SyllabusTree, node: SyllabusNode): SubtreeDraft {
  const { level, name, plannedPeriods } = node;
  const children = getChildren(tree, node.id).map((child) => copySubtree(tree, child));
  return { level, name, plannedPeriods, children };
}

/** Lists the roots, and the children of each expanded node, in display order. */
export function flattenTree(
  tree: SyllabusTree,
  isNodeExpanded: (nodeId: string) => boolean,
): TreeRow[] {
  const rows: TreeRow[] = [];
  function appendRows(parentId: string | null, depth: number): void {
    for (const node of getChildren(tree, parentId)) {
      const hasChildren = tree.childrenByParentId.has(node.id);
      const isExpanded = hasChildren && isNodeExpanded(node.id);
      rows.push({ node, depth, hasChildren, isExpanded });
      if (isExpanded) appendRows(node.id, depth + 1);
    }
  }
  appendRows(null, 0);
  return rows;
}

/** Lists the nodes whose names match `query`, under their ancestors. The rows do not collapse. */
export function searchTree(tree: SyllabusTree, query: string): TreeRow[] {
  const isMatch = createTextMatcher(query);
  const visibleIds = new Set<string>();
  for (const node of tree.nodesById.values()) {
    if (isMatch(node.name)) getNodePath(tree, node.id).forEach(({ id }) => visibleIds.add(id));
  }
  return flattenTree(tree, (nodeId) => visibleIds.has(nodeId))
    .filter((row) => visibleIds.has(row.node.id))
    .map((row) => ({ ...row, hasChildren: false }));
}

export function listVisibleRows(
  tree: SyllabusTree,
  expandedIds: readonly string[],
  query: string,
): TreeRow[] {
  if (query.trim() !== '') return searchTree(tree, query);
  const expandedIdSet = new Set(expandedIds);
  return flattenTree(tree, (nodeId) => expandedIdSet.has(nodeId));
}
