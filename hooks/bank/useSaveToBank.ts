import { useCallback, useEffect, useState } from 'react';

import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import {
  detachQuestion,
  EMPTY_BANK_LABELS,
  type BankEntry,
  type BankLabels,
} from '@/lib/bank/bankEntry';
import { hasPrintedContent, hasSameContent } from '@/lib/bank/questionContent';
import type { Question } from '@/lib/paper/question';
import type { PendingWrite } from '@/lib/storage/autosave';
import {
  addBankEntry,
  BANK_RECORD,
  findBankEntry,
  purgeBankEntry,
  writeBankEntry,
} from '@/lib/storage/bankRepository';
import { getRecordKey } from '@/lib/storage/recordStore';

/** How the bank's entry compares with the question that is being edited. */
export type SaveToBankState =
  | { status: 'loading' | 'identical' }
  | { status: 'different'; updateEntry: () => void; saveAsNewEntry: () => void }
  | {
      status: 'absent';
      isEnabled: boolean;
      labels: BankLabels;
      setIsEnabled: (isEnabled: boolean) => void;
      setLabels: (labels: BankLabels) => void;
    };

/** The entry that `question` had when it was opened: `undefined` while loading. */
function useExistingEntry(question: Question): [BankEntry | null | undefined, () => void] {
  const { database } = useWorkspace();
  const findEntry = useStableCallback(() => findBankEntry(database, question));
  const questionId = question.id;
  const result = useAsyncValue(
    useCallback(async () => ({ questionId, entry: await findEntry() }), [questionId, findEntry]),
  );
  const isCurrent = result.status === 'ready' && result.value.questionId === questionId;
  return [isCurrent ? result.value.entry : undefined, result.reload];
}

/**
 * The state of the form's "Save to bank" fields. While the toggle is on, the new entry is autosaved
 * with each edit; an entry that already existed changes only on request. The toggle, topic and tags
 * carry over when `question` is replaced by the next one.
 */
export function useSaveToBank(question: Question): SaveToBankState {
  const { database, autosave } = useWorkspace();
  const { getCurrentTime, generateId } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  const [labels, setLabels] = useState(EMPTY_BANK_LABELS);
  const [entry, reloadEntry] = useExistingEntry(question);
  const autosaveKey = getRecordKey(BANK_RECORD, question.id);
  const isSaving = isEnabled && entry === null;

  useEffect(() => {
    if (!isSaving) return;
    autosave.schedule(autosaveKey, (transaction) =>
      hasPrintedContent(question)
        ? addBankEntry(transaction, question, getCurrentTime(), labels)
        : purgeBankEntry(transaction, question.id),
    );
  }, [isSaving, autosave, autosaveKey, question, labels, getCurrentTime]);

  const writeAction = useAsyncAction(async (write: PendingWrite) => {
    await database.runTransaction(write);
    reloadEntry();
  });

  function toggleSaving(isOn: boolean): void {
    setIsEnabled(isOn);
    if (!isOn) {
      autosave.schedule(autosaveKey, (transaction) => purgeBankEntry(transaction, question.id));
    }
  }

  if (entry === undefined) return { status: 'loading' };
  if (entry === null) {
    return { status: 'absent', isEnabled, labels, setIsEnabled: toggleSaving, setLabels };
  }
  if (hasSameContent(entry.question, question)) return { status: 'identical' };

  return {
    status: 'different',
    updateEntry: () =>
      writeAction.run((transaction) =>
        writeBankEntry(transaction, { ...entry, question: detachQuestion(question) }),
      ),
    saveAsNewEntry: () =>
      writeAction.run((transaction) => {
        const id = entry.id === question.id ? generateId() : question.id;
        return addBankEntry(transaction, { ...question, id }, getCurrentTime(), entry);
      }),
  };
}
