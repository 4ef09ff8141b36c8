import { documentRecordSchema, type DocumentRecord } from '@/lib/document/document';
import { summarizeDocument, type DocumentSummary } from '@/lib/document/documentSummary';

import type { DatabaseReader, Transaction } from './database';
import { parseJsonColumn } from './jsonColumn';
import type { RecordKind } from './recordStore';
import { insertLink, listLinkedNodeIds } from './syllabusLinkRepository';
import { upsertRow, type TableRow } from './upsertRow';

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

/** The columns that store `record`: its JSON, and the summary that the list reads. */
export function buildDocumentRow(record: DocumentRecord): TableRow {
  const summary = summarizeDocument(record);
  return {
    id: summary.id,
    title: summary.title,
    excerpt: summary.excerpt,
    imported_from: summary.importedFrom,
    updated_at: summary.updatedAt,
    search_text: summary.searchText,
    content: JSON.stringify(record),
  };
}

export async function writeDocument(
  transaction: Transaction,
  record: DocumentRecord,
): Promise<void> {
  await upsertRow(transaction, 'documents', buildDocumentRow(record));
}

export const DOCUMENT_RECORD: RecordKind<DocumentRecord> = {
  name: 'document',
  read: readDocument,
  write: writeDocument,
};

/** Lists the stored documents together with `unsavedRecords`, most recently updated first. */
export async function listDocumentSummaries(
  reader: DatabaseReader,
  unsavedRecords: DocumentRecord[] = [],
): Promise<DocumentSummary[]> {
  const storedSummaries = await reader.getAllAsync<DocumentSummary>(
    `SELECT id, title, excerpt, imported_from AS importedFrom, search_text AS searchText,
            updated_at AS updatedAt
     FROM documents WHERE deleted_at IS NULL`,
    [],
  );
  const summaries = [...storedSummaries, ...unsavedRecords.map(summarizeDocument)];
  return [...new Map(summaries.map((summary) => [summary.id, summary])).values()].sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );
}

/** Stores `copy` with the syllabus links of the document `sourceId`. */
export async function writeDocumentCopy(
  transaction: Transaction,
  copy: DocumentRecord,
  sourceId: string,
): Promise<void> {
  await writeDocument(transaction, copy);
  const source = { targetKind: 'document', targetId: sourceId } as const;
  for (const nodeId of await listLinkedNodeIds(transaction, source)) {
    await insertLink(transaction, nodeId, { ...source, targetId: copy.id });
  }
}

/** Deletes the document, or restores it when `deletedAt` is `null`. */
export async function setDocumentDeletedAt(
  transaction: Transaction,
  documentId: string,
  deletedAt: number | null,
): Promise<void> {
  await transaction.runAsync('UPDATE documents SET deleted_at = ? WHERE id = ?', [
    deletedAt,
    documentId,
  ]);
}
