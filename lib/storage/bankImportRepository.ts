/** Adds and removes many bank entries with a fixed number of statements. */
import { bankEntrySchema, type BankEntry } from '@/lib/bank/bankEntry';
import {
  calculateContentHash,
  hasPrintedContent,
  hasSameContent,
} from '@/lib/bank/questionContent';
import type { Question } from '@/lib/paper/question';

import { buildBankRow } from './bankRepository';
import type { DatabaseReader, Transaction } from './database';
import { insertRows } from './insertRows';
import { tryParseJsonColumn } from './jsonColumn';

async function listQuestionsByHash(
  reader: DatabaseReader,
  contentHashes: number[],
): Promise<Question[]> {
  // The unary plus stops SQLite from scanning the search index for `deleted_at`.
  const rows = await reader.getAllAsync<{ content: string }>(
    `SELECT content FROM bank_questions
     WHERE content_hash IN (SELECT value FROM json_each(?)) AND +deleted_at IS NULL`,
    [JSON.stringify(contentHashes)],
  );
  return rows.flatMap(
    ({ content }) => tryParseJsonColumn(bankEntrySchema, content)?.question ?? [],
  );
}

/** Inserts those of `entries` whose content the bank lacks, and returns their ids, which must be new. */
export async function insertNewBankEntries(
  transaction: Transaction,
  entries: BankEntry[],
): Promise<string[]> {
  const questionsByHash = new Map<number, Question[]>();
  function registerIfNew(question: Question): boolean {
    const contentHash = calculateContentHash(question);
    const questions = questionsByHash.get(contentHash) ?? [];
    if (questions.some((other) => hasSameContent(other, question))) return false;
    questionsByHash.set(contentHash, [...questions, question]);
    return true;
  }

  const contentHashes = entries.map(({ question }) => calculateContentHash(question));
  (await listQuestionsByHash(transaction, contentHashes)).forEach(registerIfNew);
  // Questions without text differ only in their keys.
  const newEntries = entries.filter(
    ({ question }) => !hasPrintedContent(question) || registerIfNew(question),
  );
  await insertRows(transaction, 'bank_questions', newEntries.map(buildBankRow));
  return newEntries.map(({ id }) => id);
}

export async function purgeBankEntries(
  transaction: Transaction,
  entryIds: string[],
): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM bank_questions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entryIds)],
  );
}
