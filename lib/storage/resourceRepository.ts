import type { Resource } from '@/lib/syllabus/resource';

import type { DatabaseReader, Transaction } from './database';
import { upsertRow } from './upsertRow';

export interface ResourceSummary extends Resource {
  /** The comma-separated names of the linked nodes, or `null` when there are none. */
  nodeNames: string | null;
}

const RESOURCE_COLUMNS = `id, name, file_path AS filePath, mime_type AS mimeType,
  size_bytes AS sizeBytes, added_at AS addedAt`;

export function readResource(reader: DatabaseReader, resourceId: string): Promise<Resource | null> {
  return reader.getFirstAsync<Resource>(`SELECT ${RESOURCE_COLUMNS} FROM resources WHERE id = ?`, [
    resourceId,
  ]);
}

export function listResources(reader: DatabaseReader): Promise<ResourceSummary[]> {
  return reader.getAllAsync<ResourceSummary>(
    `SELECT ${RESOURCE_COLUMNS},
       (SELECT group_concat(node.name, ', ')
        FROM syllabus_links JOIN syllabus_nodes node ON node.id = node_id
        WHERE target_kind = 'resource' AND target_id = resources.id) AS nodeNames
     FROM resources ORDER BY added_at DESC`,
    [],
  );
}

export async function writeResource(transaction: Transaction, resource: Resource): Promise<void> {
  await upsertRow(transaction, 'resources', {
    id: resource.id,
    name: resource.name,
    file_path: resource.filePath,
    mime_type: resource.mimeType,
    size_bytes: resource.sizeBytes,
    added_at: resource.addedAt,
  });
}

/** Deletes the record and its links. The caller deletes the file after the commit. */
export async function deleteResource(transaction: Transaction, resourceId: string): Promise<void> {
  await transaction.runAsync(
    "DELETE FROM syllabus_links WHERE target_kind = 'resource' AND target_id = ?",
    [resourceId],
  );
  await transaction.runAsync('DELETE FROM resources WHERE id = ?', [resourceId]);
}
