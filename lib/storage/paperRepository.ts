import { paperSchema, type Paper } from '@/lib/paper/paper';
import { mergeUnsavedPapers, summarizePaper, type PaperSummary } from '@/lib/paper/paperSummary';

import type { DatabaseReader, Transaction } from './database';
import { parseJsonColumn } from './jsonColumn';
import type { RecordKind } from './recordStore';
import { insertLink, listLinkedNodeIds } from './syllabusLinkRepository';
import { upsertRow, type TableRow } from './upsertRow';

export async function readPaper(reader: DatabaseReader, paperId: string): Promise<Paper | null> {
  const row = await reader.getFirstAsync<{ content: string }>(
    'SELECT content FROM papers WHERE id = ? AND deleted_at IS NULL',
    [paperId],
  );
  return row && parseJsonColumn(paperSchema, row.content, `Paper ${paperId}`);
}

/** The columns that store `paper`: its JSON, and the summary that the list reads. */
export function buildPaperRow(paper: Paper): TableRow {
  const summary = summarizePaper(paper);
  return {
    id: summary.id,
    title: summary.title,
    exam_type: summary.examType,
    class_name: summary.className,
    subject: summary.subject,
    total_marks: summary.totalMarks,
    question_count: summary.questionCount,
    search_text: summary.searchText,
    updated_at: summary.updatedAt,
    content: JSON.stringify(paper),
  };
}

export async function writePaper(transaction: Transaction, paper: Paper): Promise<void> {
  await upsertRow(transaction, 'papers', buildPaperRow(paper));
}

export const PAPER_RECORD: RecordKind<Paper> = {
  name: 'paper',
  read: readPaper,
  write: writePaper,
};

/** Lists the stored papers together with `unsavedPapers`, most recently updated first. */
export async function listPaperSummaries(
  reader: DatabaseReader,
  unsavedPapers: Paper[] = [],
): Promise<PaperSummary[]> {
  const summaries = await reader.getAllAsync<PaperSummary>(
    `SELECT id, title, exam_type AS examType, class_name AS className, subject,
            total_marks AS totalMarks, question_count AS questionCount,
            search_text AS searchText, updated_at AS updatedAt
     FROM papers WHERE deleted_at IS NULL`,
    [],
  );
  return mergeUnsavedPapers(summaries, unsavedPapers);
}

/** Returns those of `paperIds` whose JSON has a syntax error. Only `readPaper` checks the schema. */
export async function listMalformedPaperIds(
  reader: DatabaseReader,
  paperIds: string[],
): Promise<string[]> {
  if (paperIds.length === 0) return [];
  const rows = await reader.getAllAsync<{ id: string }>(
    'SELECT id FROM papers WHERE id IN (SELECT value FROM json_each(?)) AND NOT json_valid(content)',
    [JSON.stringify(paperIds)],
  );
  return rows.map(({ id }) => id);
}

/** Stores `copy` with the syllabus links of the paper `sourceId`. */
export async function writePaperCopy(
  transaction: Transaction,
  copy: Paper,
  sourceId: string,
): Promise<void> {
  await writePaper(transaction, copy);
  const nodeIds = await listLinkedNodeIds(transaction, { targetKind: 'paper', targetId: sourceId });
  for (const nodeId of nodeIds) {
    await insertLink(transaction, nodeId, { targetKind: 'paper', targetId: copy.id });
  }
}

/** Deletes the paper, or restores it when `deletedAt` is `null`. */
export async function setPaperDeletedAt(
  transaction: Transaction,
  paperId: string,
  deletedAt: number | null,
): Promise<void> {
  await transaction.runAsync('UPDATE papers SET deleted_at = ? WHERE id = ?', [deletedAt, paperId]);
}

/** Removes the paper without listing it in Recently deleted, unless a syllabus item links to it. */
export async function purgeUnlinkedPaper(transaction: Transaction, paperId: string): Promise<void> {
  const nodeIds = await listLinkedNodeIds(transaction, { targetKind: 'paper', targetId: paperId });
  if (nodeIds.length === 0)
    await transaction.runAsync('DELETE FROM papers WHERE id = ?', [paperId]);
}
