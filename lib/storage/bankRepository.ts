import {
  bankEntrySchema,
  createBankEntry,
  type BankEntry,
  type BankLabels,
} from '@/lib/bank/bankEntry';
import {
  calculateContentHash,
  getQuestionText,
  hasPrintedContent,
  hasSameContent,
} from '@/lib/bank/questionContent';
import {
  flattenQuestion,
  isQuestionGroup,
  type Question,
  type QuestionType,
} from '@/lib/paper/question';

import type { DatabaseReader, SqlValue, Transaction } from './database';
import { parseJsonColumn, tryParseJsonColumn } from './jsonColumn';
import type { RecordKind } from './recordStore';
import { normalizeSearchText } from './textSearch';
import { upsertRow } from './upsertRow';

export async function readBankEntry(
  reader: DatabaseReader,
  entryId: string,
): Promise<BankEntry | null> {
  const row = await reader.getFirstAsync<{ content: string; syllabusNodeId: string | null }>(
    `SELECT content, syllabus_node_id AS syllabusNodeId FROM bank_questions
     WHERE id = ? AND deleted_at IS NULL`,
    [entryId],
  );
  if (!row) return null;
  const entry = parseJsonColumn(bankEntrySchema, row.content, `Bank question ${entryId}`);
  // Deleting a syllabus node clears the column but not the JSON.
  return { ...entry, syllabusNodeId: row.syllabusNodeId };
}

function listLeafTypes(question: Question): QuestionType[] {
  const leaves = flattenQuestion(question).filter((node) => !isQuestionGroup(node));
  return [...new Set(leaves.map((leaf) => leaf.type))];
}

/** The columns that store `entry`. `used_count` and `deleted_at` are written separately. */
export function buildBankRow(entry: BankEntry): { id: string } & Record<string, SqlValue> {
  const { question, tags } = entry;
  return {
    id: entry.id,
    types: listLeafTypes(question).join(' '),
    syllabus_node_id: entry.syllabusNodeId,
    content_hash: calculateContentHash(question),
    created_at: entry.createdAt,
    search_text: normalizeSearchText([getQuestionText(question), ...tags].join(' ')),
    content: JSON.stringify(entry),
  };
}

export async function writeBankEntry(transaction: Transaction, entry: BankEntry): Promise<void> {
  // A retried autosave may refer to a node that has been deleted since the edit.
  const node = await transaction.getFirstAsync<{ id: string }>(
    'SELECT id FROM syllabus_nodes WHERE id = ?',
    [entry.syllabusNodeId],
  );
  const row = buildBankRow({ ...entry, syllabusNodeId: node?.id ?? null });
  await upsertRow(transaction, 'bank_questions', row);
}

export const BANK_RECORD: RecordKind<BankEntry> = {
  name: 'bankEntry',
  read: readBankEntry,
  write: writeBankEntry,
};

/**
 * Finds the entry that stands for `question`, preferring one with the same content, then the one
 * that it was saved as, then the one that it was inserted from.
 */
export async function findBankEntry(
  reader: DatabaseReader,
  question: Question,
): Promise<BankEntry | null> {
  // An empty question would otherwise match any entry whose text has been deleted.
  const contentHash = hasPrintedContent(question) ? calculateContentHash(question) : null;
  // The unary plus stops SQLite from scanning the search index for `deleted_at`.
  const rows = await reader.getAllAsync<{ content: string }>(
    `SELECT content FROM bank_questions
     WHERE (id IN (?, ?) OR content_hash = ?) AND +deleted_at IS NULL`,
    [question.id, question.bankQuestionId, contentHash],
  );
  const entries = rows.flatMap((row) => tryParseJsonColumn(bankEntrySchema, row.content) ?? []);
  return (
    entries.find((entry) => hasSameContent(entry.question, question)) ??
    entries.find((entry) => entry.id === question.id) ??
    entries.find((entry) => entry.id === question.bankQuestionId) ??
    null
  );
}

/** Removes the entry for good, which frees its id. An unreadable entry is kept under a new id. */
export async function purgeBankEntry(transaction: Transaction, entryId: string): Promise<void> {
  const row = await transaction.getFirstAsync<{ content: string }>(
    'SELECT content FROM bank_questions WHERE id = ?',
    [entryId],
  );
  if (!row) return;
  await transaction.runAsync(
    tryParseJsonColumn(bankEntrySchema, row.content)
      ? 'DELETE FROM bank_questions WHERE id = ?'
      : 'UPDATE bank_questions SET id = hex(randomblob(16)) WHERE id = ?',
    [entryId],
  );
}

/** Stores `question` as a new entry under its own id, unless another entry has its content. */
export async function addBankEntry(
  transaction: Transaction,
  question: Question,
  createdAt: number,
  labels: BankLabels,
): Promise<void> {
  const entry = createBankEntry(question, createdAt, labels);
  await purgeBankEntry(transaction, entry.id);
  if (!(await findBankEntry(transaction, entry.question))) await writeBankEntry(transaction, entry);
}

/** Adds those of `questions` that have no entry yet, and returns their count. */
export async function addMissingBankEntries(
  transaction: Transaction,
  questions: Question[],
  createdAt: number,
  labels: BankLabels,
): Promise<number> {
  let addedCount = 0;
  for (const question of questions) {
    if (await findBankEntry(transaction, question)) continue;
    // The bank lists the newest first, so descending times keep the order of `questions`.
    await addBankEntry(transaction, question, createdAt - addedCount++, labels);
  }
  return addedCount;
}

/** Deletes the entry, or restores it when `deletedAt` is `null`. */
export async function setBankEntryDeletedAt(
  transaction: Transaction,
  entryId: string,
  deletedAt: number | null,
): Promise<void> {
  await transaction.runAsync('UPDATE bank_questions SET deleted_at = ? WHERE id = ?', [
    deletedAt,
    entryId,
  ]);
}

export async function incrementUsedCounts(
  transaction: Transaction,
  entryIds: string[],
): Promise<void> {
  await transaction.runAsync(
    `UPDATE bank_questions SET used_count = used_count + 1
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
}
