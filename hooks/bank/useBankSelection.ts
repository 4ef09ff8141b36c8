import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { copyBankQuestion, type BankEntry } from '@/lib/bank/bankEntry';
import { toggleItem } from '@/lib/common/toggleItem';
import type { Question } from '@/lib/paper/question';
import { incrementUsedCounts } from '@/lib/storage/bankRepository';

export interface BankSelection {
  /** Copies of the selected entries' questions, in the order of selection. */
  questions: Question[];
  entryIds: string[];
  toggleEntry: (entry: BankEntry) => void;
  /** Increments each selected entry's `usedCount`. A failed write is retried by the autosave. */
  recordUse: () => Promise<unknown>;
}

export function useBankSelection(): BankSelection {
  const { generateId } = useServices();
  const { autosave } = useWorkspace();
  const [questions, setQuestions] = useState<Question[]>([]);
  const entryIds = questions.flatMap((question) => question.bankQuestionId ?? []);

  function toggleEntry(entry: BankEntry): void {
    const copy = copyBankQuestion(entry, generateId);
    setQuestions((current) =>
      toggleItem(current, copy, (left, right) => left.bankQuestionId === right.bankQuestionId),
    );
  }

  function recordUse(): Promise<unknown> {
    autosave.schedule(`bankUse:${generateId()}`, (transaction) =>
      incrementUsedCounts(transaction, entryIds),
    );
    return autosave.flush();
  }

  return { questions, entryIds, toggleEntry, recordUse };
}
