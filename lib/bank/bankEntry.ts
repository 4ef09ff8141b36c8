import { z } from 'zod';

import type { GenerateId } from '@/lib/common/ids';
import { copyQuestion } from '@/lib/paper/copies';
import { questionSchema, type Question } from '@/lib/paper/question';
import { normalizeSearchText } from '@/lib/storage/textSearch';

export const bankEntrySchema = z.object({
  /** The id of the question that was saved, so saving that question again finds this entry. */
  id: z.string(),
  question: questionSchema,
  syllabusNodeId: z.string().nullable(),
  tags: z.array(z.string()),
  /** Milliseconds since the Unix epoch. */
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type BankEntry = z.infer<typeof bankEntrySchema>;

export type BankLabels = Pick<BankEntry, 'syllabusNodeId' | 'tags'>;

export const EMPTY_BANK_LABELS: BankLabels = { syllabusNodeId: null, tags: [] };

/** Clears the fields that describe a question's use in one paper. */
export function detachQuestion(question: Question): Question {
  return { ...question, hasPageBreakBefore: false, bankQuestionId: null };
}

export function createBankEntry(
  question: Question,
  createdAt: number,
  { syllabusNodeId, tags }: BankLabels = EMPTY_BANK_LABELS,
): BankEntry {
  return {
    id: question.id,
    question: detachQuestion(question),
    syllabusNodeId,
    tags,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Copies the question of `entry` for insertion into a paper. */
export function copyBankQuestion(entry: BankEntry, generateId: GenerateId): Question {
  return { ...copyQuestion(entry.question, generateId), bankQuestionId: entry.id };
}

/** Splits comma-separated `text` into tags, without blanks or case-insensitive repeats. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,،，]/).map((tag) => tag.trim());
  const keys = tags.map(normalizeSearchText);
  return tags.filter((tag, index) => tag && keys.indexOf(normalizeSearchText(tag)) === index);
}
