import type { DatabaseReader, Transaction } from './database';

export interface LinkTarget {
  targetKind: 'paper' | 'document' | 'resource';
  targetId: string;
}

export interface LinkedItem extends LinkTarget {
  title: string;
  updatedAt: number;
}

/** Soft-deleted papers and documents keep their links, but are left out here. */
const VISIBLE_LINKS_SQL = `
  SELECT node_id, target_kind, target_id, title, updated_at FROM syllabus_links
    JOIN papers ON target_kind = 'paper' AND id = target_id AND deleted_at IS NULL
  UNION ALL
  SELECT node_id, target_kind, target_id, title, updated_at FROM syllabus_links
    JOIN documents ON target_kind = 'document' AND id = target_id AND deleted_at IS NULL
  UNION ALL
  SELECT node_id, target_kind, target_id, name, added_at FROM syllabus_links
    JOIN resources ON target_kind = 'resource' AND id = target_id`;

export function listLinkedItems(reader: DatabaseReader, nodeId: string): Promise<LinkedItem[]> {
  return reader.getAllAsync<LinkedItem>(
    `SELECT target_kind AS targetKind, target_id AS targetId, title, updated_at AS updatedAt
     FROM (${VISIBLE_LINKS_SQL}) WHERE node_id = ? ORDER BY updated_at DESC`,
    [nodeId],
  );
}

/** Lists every paper and document, latest edit first. */
export function listLinkableItems(reader: DatabaseReader): Promise<LinkedItem[]> {
  return reader.getAllAsync<LinkedItem>(
    `SELECT 'paper' AS targetKind, id AS targetId, title, updated_at AS updatedAt
     FROM papers WHERE deleted_at IS NULL
     UNION ALL
     SELECT 'document', id, title, updated_at FROM documents WHERE deleted_at IS NULL
     ORDER BY updatedAt DESC`,
    [],
  );
}

export async function countLinksByNode(reader: DatabaseReader): Promise<Map<string, number>> {
  const rows = await reader.getAllAsync<{ nodeId: string; linkCount: number }>(
    `SELECT node_id AS nodeId, count(*) AS linkCount FROM (${VISIBLE_LINKS_SQL}) GROUP BY node_id`,
    [],
  );
  return new Map(rows.map((row) => [row.nodeId, row.linkCount]));
}

export async function listLinkedNodeIds(
  reader: DatabaseReader,
  { targetKind, targetId }: LinkTarget,
): Promise<string[]> {
  const rows = await reader.getAllAsync<{ nodeId: string }>(
    'SELECT node_id AS nodeId FROM syllabus_links WHERE target_kind = ? AND target_id = ?',
    [targetKind, targetId],
  );
  return rows.map((row) => row.nodeId);
}

export async function insertLink(
  transaction: Transaction,
  nodeId: string,
  { targetKind, targetId }: LinkTarget,
): Promise<void> {
  await transaction.runAsync(
    'INSERT OR IGNORE INTO syllabus_links (node_id, target_kind, target_id) VALUES (?, ?, ?)',
    [nodeId, targetKind, targetId],
  );
}

export async function deleteLink(
  transaction: Transaction,
  nodeId: string,
  { targetKind, targetId }: LinkTarget,
): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM syllabus_links WHERE node_id = ? AND target_kind = ? AND target_id = ?',
    [nodeId, targetKind, targetId],
  );
}
