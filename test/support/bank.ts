import { createBankEntry, EMPTY_BANK_LABELS, type BankLabels } from '@/lib/bank/bankEntry';
import type { Question } from '@/lib/paper/question';
import { getPlainText } from '@/lib/richText/traversal';
import { writeBankEntry } from '@/lib/storage/bankRepository';
import { EMPTY_BANK_FILTER, searchBank, type BankFilter } from '@/lib/storage/bankSearch';
import type { DatabaseReader, Transaction } from '@/lib/storage/database';

/** Stores `questions` so that the bank lists them in the given order. */
export async function writeBankQuestions(
  transaction: Transaction,
  questions: Question[],
  labels: Partial<BankLabels> = {},
) {
  for (const [index, question] of questions.entries()) {
    await writeBankEntry(
      transaction,
      createBankEntry(question, -index, { ...EMPTY_BANK_LABELS, ...labels }),
    );
  }
}

/** Stores the syllabus nodes `algebra` › `quadratics`, and `geometry`. */
export function writeTopics(transaction: Transaction) {
  return transaction.execAsync(
    `INSERT INTO syllabus_nodes (id, parent_id, level, name, sort_index, planned_periods) VALUES
       ('algebra', NULL, 'unit', 'Algebra', 0, 0),
       ('quadratics', 'algebra', 'chapter', 'Quadratics', 0, 0),
       ('geometry', NULL, 'unit', 'Geometry', 1, 0)`,
  );
}

export async function searchBankStems(
  reader: DatabaseReader,
  filter: Partial<BankFilter> = {},
  limit = 100,
) {
  const rows = await searchBank(reader, { ...EMPTY_BANK_FILTER, ...filter }, limit);
  return rows.map((row) => getPlainText(JSON.parse(row.content).question.stem));
}
