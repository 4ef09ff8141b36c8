import type { DatabaseReader, Transaction } from './database';
import { setDocumentDeletedAt } from './documentRepository';
import { setPaperDeletedAt } from './paperRepository';

const TABLE_NAME_BY_KIND = { paper: 'papers', document: 'documents' };
const SET_DELETED_AT_BY_KIND = { paper: setPaperDeletedAt, document: setDocumentDeletedAt };

/** An entry of Recently deleted. */
export interface DeletedRecord {
  kind: 'paper' | 'document';
  id: string;
  title: string;
  deletedAt: number;
}

/** Most recently deleted first. */
export function listDeletedRecords(reader: DatabaseReader): Promise<DeletedRecord[]> {
  return reader.getAllAsync<DeletedRecord>(
    `SELECT 'paper' AS kind, id, title, deleted_at AS deletedAt FROM papers
       WHERE deleted_at IS NOT NULL
     UNION ALL
     SELECT 'document', id, title, deleted_at FROM documents WHERE deleted_at IS NOT NULL
     ORDER BY deletedAt DESC`,
    [],
  );
}

export function undeleteRecord(
  transaction: Transaction,
  { kind, id }: DeletedRecord,
): Promise<void> {
  return SET_DELETED_AT_BY_KIND[kind](transaction, id, null);
}

/** Deletes `records` for good, with their syllabus links. Skips a record that was undeleted. */
export async function purgeRecords(
  transaction: Transaction,
  records: DeletedRecord[],
): Promise<void> {
  for (const { kind, id } of records) {
    const { changes } = await transaction.runAsync(
      `DELETE FROM ${TABLE_NAME_BY_KIND[kind]} WHERE id = ? AND deleted_at IS NOT NULL`,
      [id],
    );
    if (changes === 0) continue;
    await transaction.runAsync(
      'DELETE FROM syllabus_links WHERE target_kind = ? AND target_id = ?',
      [kind, id],
    );
  }
}

/** Purges what Recently deleted omits: bank questions, and lesson plans that no lesson needs. */
export async function purgeUnlistedRecordsBefore(
  transaction: Transaction,
  timestamp: number,
): Promise<void> {
  await transaction.runAsync('DELETE FROM bank_questions WHERE deleted_at < ?', [timestamp]);
  await transaction.runAsync(
    `DELETE FROM lesson_plans WHERE deleted_at < ?
       AND NOT EXISTS (SELECT 1 FROM scheduled_lessons WHERE plan_id = lesson_plans.id)`,
    [timestamp],
  );
}
