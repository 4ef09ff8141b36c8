import { z } from 'zod';

import type { GenerateId } from '@/lib/common/ids';
import type { NodeFields, SubtreeDraft, SyllabusNode } from '@/lib/syllabus/syllabusNode';
import {
  buildSyllabusTree,
  copySubtree,
  getChildren,
  type SyllabusTree,
} from '@/lib/syllabus/syllabusTree';

import type { DatabaseReader, SqlValue, Transaction } from './database';
import { insertRows } from './insertRows';
import { readJsonRows } from './readJsonRows';
import { readSetting, writeSetting, type SettingDefinition } from './settingRepository';

export const EXPANDED_NODE_IDS: SettingDefinition<string[]> = {
  key: 'syllabus.expandedNodeIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export async function expandNodes(transaction: Transaction, nodeIds: string[]): Promise<void> {
  const expandedIds = await readSetting(transaction, EXPANDED_NODE_IDS);
  await writeSetting(transaction, EXPANDED_NODE_IDS, [...new Set([...expandedIds, ...nodeIds])]);
}

const NODE_COLUMNS = 'id, parent_id AS parentId, level, name, planned_periods AS plannedPeriods';

export async function readSyllabusTree(reader: DatabaseReader): Promise<SyllabusTree> {
  return buildSyllabusTree(
    await readJsonRows<SyllabusNode>(
      reader,
      `SELECT json_group_array(json_object('id', id, 'parentId', parent_id, 'level', level,
         'name', name, 'plannedPeriods', planned_periods) ORDER BY sort_index) AS json
       FROM syllabus_nodes`,
    ),
  );
}

function listChildNodes(reader: DatabaseReader, parentId: string | null): Promise<SyllabusNode[]> {
  return reader.getAllAsync<SyllabusNode>(
    `SELECT ${NODE_COLUMNS} FROM syllabus_nodes WHERE parent_id IS ? ORDER BY sort_index`,
    [parentId],
  );
}

export function listRootNodes(reader: DatabaseReader): Promise<SyllabusNode[]> {
  return listChildNodes(reader, null);
}

/** Returns the nodes from the root down to `nodeId`, or none when it does not exist. */
export function readNodePath(
  reader: DatabaseReader,
  nodeId: string | null,
): Promise<SyllabusNode[]> {
  return reader.getAllAsync<SyllabusNode>(
    `WITH RECURSIVE path AS (
       SELECT *, 0 AS distance FROM syllabus_nodes WHERE id = ?
       UNION ALL
       SELECT node.*, distance + 1 FROM syllabus_nodes node JOIN path ON node.id = path.parent_id
     )
     SELECT ${NODE_COLUMNS} FROM path ORDER BY distance DESC`,
    [nodeId],
  );
}

/** Appends `drafts` and their descendants under `parentId`, and returns the ids of `drafts`. */
export async function insertSubtrees(
  transaction: Transaction,
  parentId: string | null,
  drafts: SubtreeDraft[],
  generateId: GenerateId,
): Promise<string[]> {
  const rows: Record<string, SqlValue>[] = [];
  function appendRows(draft: SubtreeDraft, draftParentId: string | null, index: number): string {
    const id = generateId();
    rows.push({
      id,
      parent_id: draftParentId,
      level: draft.level,
      name: draft.name,
      sort_index: index,
      planned_periods: draft.plannedPeriods,
    });
    draft.children.forEach((child, childIndex) => appendRows(child, id, childIndex));
    return id;
  }

  const siblings = await transaction.getFirstAsync<{ nextIndex: number | null }>(
    'SELECT max(sort_index) + 1 AS nextIndex FROM syllabus_nodes WHERE parent_id IS ?',
    [parentId],
  );
  const firstIndex = siblings?.nextIndex ?? 0;
  const ids = drafts.map((draft, index) => appendRows(draft, parentId, firstIndex + index));
  await insertRows(transaction, 'syllabus_nodes', rows);
  return ids;
}

export async function updateNode(
  transaction: Transaction,
  nodeId: string,
  { level, name, plannedPeriods }: NodeFields,
): Promise<void> {
  await transaction.runAsync(
    'UPDATE syllabus_nodes SET level = ?, name = ?, planned_periods = ? WHERE id = ?',
    [level, name, plannedPeriods, nodeId],
  );
}

/** Stores the order of one parent's children. `siblingIds` lists all of them. */
async function reorderNodes(transaction: Transaction, siblingIds: string[]): Promise<void> {
  await transaction.runAsync(
    `UPDATE syllabus_nodes SET sort_index = sibling.key
     FROM json_each(?) sibling WHERE syllabus_nodes.id = sibling.value`,
    [JSON.stringify(siblingIds)],
  );
}

/** Copies `node` and its descendants, without links or plans, to the position after it. */
export async function duplicateNode(
  transaction: Transaction,
  node: SyllabusNode,
  copyName: string,
  generateId: GenerateId,
): Promise<void> {
  const tree = await readSyllabusTree(transaction);
  const draft = { ...copySubtree(tree, node), name: copyName };
  const copyIds = await insertSubtrees(transaction, node.parentId, [draft], generateId);
  const siblingIds = getChildren(tree, node.parentId).flatMap(({ id }) =>
    id === node.id ? [id, ...copyIds] : id,
  );
  await reorderNodes(transaction, siblingIds);
}

/** Moves `node` by `offset` positions among its siblings, stopping at either end. */
export async function moveNode(
  transaction: Transaction,
  node: SyllabusNode,
  offset: number,
): Promise<void> {
  const siblingIds = (await listChildNodes(transaction, node.parentId)).map(({ id }) => id);
  const index = siblingIds.indexOf(node.id);
  siblingIds.splice(index, 1);
  siblingIds.splice(Math.max(0, index + offset), 0, node.id);
  await reorderNodes(transaction, siblingIds);
}

/** Deletes the subtree and its links. Lesson plans and every linked record are kept. */
export async function deleteNode(transaction: Transaction, nodeId: string): Promise<void> {
  // An untitled plan shows the name of its node, so it takes that name as its title.
  await transaction.runAsync(
    `WITH RECURSIVE subtree AS (
       SELECT id, name FROM syllabus_nodes WHERE id = ?
       UNION ALL
       SELECT node.id, node.name FROM syllabus_nodes node JOIN subtree ON parent_id = subtree.id
     )
     UPDATE lesson_plans SET title = subtree.name
     FROM subtree WHERE node_id = subtree.id AND trim(title) = ''`,
    [nodeId],
  );
  await transaction.runAsync('DELETE FROM syllabus_nodes WHERE id = ?', [nodeId]);
}
