import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { createBankEntry, type BankEntry } from '@/lib/bank/bankEntry';
import { createEmptyQuestion } from '@/lib/paper/question';
import { hasQuestionContent } from '@/lib/paper/questionEdits';
import { BANK_RECORD, purgeBankEntry } from '@/lib/storage/bankRepository';
import { getRecordKey } from '@/lib/storage/recordStore';

import { BankEntryForm } from './BankEntryForm';

/** Adds questions to the bank. An entry is stored only while something is typed in it. */
export function NewBankEntryPanel(): ReactNode {
  const { t } = useTranslation('bank');
  const { generateId, getCurrentTime } = useServices();
  const { recordStore, autosave } = useWorkspace();
  const [entry, setEntry] = useState(() =>
    createBankEntry(createEmptyQuestion(generateId), getCurrentTime()),
  );
  const autosaveKey = getRecordKey(BANK_RECORD, entry.id);
  const saveStatus = useStore(autosave.statusStore, (statuses) => statuses[autosaveKey]);

  function changeEntry(fields: Partial<BankEntry>): void {
    const editedEntry = { ...entry, ...fields };
    setEntry(editedEntry);
    if (hasQuestionContent(editedEntry.question)) recordStore.putRecord(BANK_RECORD, editedEntry);
    else autosave.schedule(autosaveKey, (transaction) => purgeBankEntry(transaction, entry.id));
  }

  return (
    <BankEntryForm
      title={t('newQuestion')}
      entry={entry}
      saveStatus={saveStatus}
      onChange={changeEntry}
      onAddNext={(question) => setEntry(createBankEntry(question, getCurrentTime(), entry))}
    />
  );
}
