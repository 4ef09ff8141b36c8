import { documentRecordSchema, type DocumentRecord } from '@/lib/document/document';
import { getPlainText } from '@/lib/richText/traversal';

import type { DatabaseReader, Transaction } from './database';
import { parseJsonColumn } from './jsonColumn';
import type { RecordKind } from './recordStore';
import { normalizeSearchText } from './textSearch';
import { upsertRow } from './upsertRow';

const EXCERPT_LENGTH = 160;

export async function readDocument(
  reader: DatabaseReader,
  documentId: string,
): Promise<DocumentRecord | null> {
  const row = await reader.getFirstAsync<{ content: string }>(
    'SELECT content FROM documents WHERE id = ? AND deleted_at IS NULL',
    [documentId],
  );
  return row && parseJsonColumn(documentRecordSchema, row.content, `Document ${documentId}`);
}

/** Stores `record` as JSON, with the summary columns that the list reads. */
export async function writeDocument(
  transaction: Transaction,
  record: DocumentRecord,
): Promise<void> {
  const excerpt = getPlainText(record.body).trim().slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
  await upsertRow(transaction, 'documents', {
    id: record.id,
    title: record.title,
    excerpt,
    imported_from: record.importedFrom,
    updated_at: record.updatedAt,
    search_text: normalizeSearchText(`${record.title} ${excerpt}`),
    content: JSON.stringify(record),
  });
}

export const DOCUMENT_RECORD: RecordKind<DocumentRecord> = {
  name: 'document',
  read: readDocument,
  write: writeDocument,
};
