import type { BankEntry } from '@/lib/bank/bankEntry';
import type { QuestionType } from '@/lib/paper/question';

import type { DatabaseReader } from './database';
import { buildSearchCondition } from './textSearch';

export const FIRST_PAGE_ROW_COUNT = 30;

export interface BankFilter {
  query: string;
  type: QuestionType | null;
  /** Matches the node's descendants too. */
  syllabusNodeId: string | null;
}

export const EMPTY_BANK_FILTER: BankFilter = { query: '', type: null, syllabusNodeId: null };

export interface BankSearchRow {
  id: string;
  usedCount: number;
  topicName: string | null;
  /** The entry's JSON, which the list parses only for the rows that it shows. */
  content: string;
}

function searchStoredEntries(
  reader: DatabaseReader,
  { query, type, syllabusNodeId }: BankFilter,
  limit: number,
): Promise<BankSearchRow[]> {
  const textCondition = buildSearchCondition(query);
  return reader.getAllAsync(
    `WITH RECURSIVE
       topics (id) AS (
         SELECT ?
         UNION SELECT node.id FROM syllabus_nodes node JOIN topics ON node.parent_id = topics.id
       ),
       matches AS (
         SELECT id FROM bank_questions
         WHERE deleted_at IS NULL
           AND (? IS NULL OR syllabus_node_id IN topics)
           AND (? IS NULL OR instr(types, ?) > 0)
           AND ${textCondition.sql}
         ORDER BY created_at DESC, id DESC
         LIMIT ?
       )
     SELECT entry.id, entry.used_count AS usedCount, topic.name AS topicName, entry.content
     FROM matches
     JOIN bank_questions entry ON entry.id = matches.id
     LEFT JOIN syllabus_nodes topic ON topic.id = entry.syllabus_node_id
     ORDER BY entry.created_at DESC, entry.id DESC`,
    [syllabusNodeId, syllabusNodeId, type, type, ...textCondition.parameters, limit],
  );
}

async function findUnstoredEntries(
  reader: DatabaseReader,
  entries: BankEntry[],
): Promise<BankEntry[]> {
  const rows = await Promise.all(
    entries.map(({ id }) =>
      reader.getFirstAsync('SELECT id FROM bank_questions WHERE id = ?', [id]),
    ),
  );
  return entries.filter((_entry, index) => rows[index] === null);
}

/**
 * Returns the newest `limit` entries that match `filter`, with the content of `unsavedEntries`.
 * Those that have never been stored come first, whatever the filter.
 */
export async function searchBank(
  reader: DatabaseReader,
  filter: BankFilter,
  limit: number,
  unsavedEntries: BankEntry[] = [],
): Promise<BankSearchRow[]> {
  const unstoredEntries = await findUnstoredEntries(reader, unsavedEntries);
  const rows = [
    ...unstoredEntries.map(({ id }) => ({ id, usedCount: 0, topicName: null, content: '' })),
    ...(await searchStoredEntries(reader, filter, limit)),
  ];
  // Keyed by id, because an entry's autosave can commit between the two reads.
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...rowsById.values()].map((row) => {
    const unsavedEntry = unsavedEntries.find(({ id }) => id === row.id);
    return unsavedEntry ? { ...row, content: JSON.stringify(unsavedEntry) } : row;
  });
}

/** Reads one row, where `countBankEntries` scans the whole search index. */
export async function hasBankEntries(
  reader: DatabaseReader,
  unsavedEntries: BankEntry[],
): Promise<boolean> {
  return (await searchBank(reader, EMPTY_BANK_FILTER, 1, unsavedEntries)).length > 0;
}

export async function countBankEntries(
  reader: DatabaseReader,
  unsavedEntries: BankEntry[] = [],
): Promise<number> {
  const row = await reader.getFirstAsync<{ entryCount: number }>(
    'SELECT COUNT(*) AS entryCount FROM bank_questions WHERE deleted_at IS NULL',
    [],
  );
  return (row?.entryCount ?? 0) + (await findUnstoredEntries(reader, unsavedEntries)).length;
}
