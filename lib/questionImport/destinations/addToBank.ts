import { createBankEntry } from '@/lib/bank/bankEntry';
import {
  listQuestionEntries,
  type QuestionEntry,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import type { RichText } from '@/lib/richText/types';
import { insertNewBankEntries } from '@/lib/storage/bankImportRepository';
import type { Transaction } from '@/lib/storage/database';

import { concatenateRichTexts } from './addToPaper';

function replaceStem(entry: QuestionEntry, richTexts: RichText[]): QuestionEntry {
  return { ...entry, question: { ...entry.question, stem: concatenateRichTexts(richTexts) } };
}

/** The bank holds only questions, so directions join the next question, or else the last one. */
export function attachDirections(entries: SplitEntry[]): QuestionEntry[] {
  const questions: QuestionEntry[] = [];
  const directions: RichText[] = [];
  for (const entry of entries) {
    if (entry.kind === 'directions') directions.push(entry.content);
    if (entry.kind === 'question')
      questions.push(replaceStem(entry, [...directions.splice(0), entry.question.stem]));
  }
  const last = questions.pop();
  return last ? [...questions, replaceStem(last, [last.question.stem, ...directions])] : [];
}

/** A topic is kept only in the bank, so a paper's questions that have one are saved there too. */
export function listEntriesWithTopic(entries: SplitEntry[]): QuestionEntry[] {
  return listQuestionEntries(entries).filter(({ source }) => source.labels.syllabusNodeId !== null);
}

/** Adds the questions that the bank does not have yet, and returns the ids of their entries. */
export function addEntriesToBank(
  transaction: Transaction,
  entries: QuestionEntry[],
  createdAt: number,
): Promise<string[]> {
  // The bank lists the newest first, so descending times keep the order of `entries`.
  const bankEntries = entries.map(({ question, source }, index) =>
    createBankEntry(question, createdAt - index, source.labels),
  );
  return insertNewBankEntries(transaction, bankEntries);
}
