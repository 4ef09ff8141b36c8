import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { BANK_RECORD } from '@/lib/storage/bankRepository';

import { BankEntryForm } from './BankEntryForm';

export interface BankEntryPanelProps {
  entryId: string;
}

/** Loads a bank entry and edits it with autosave. */
export function BankEntryPanel({ entryId }: BankEntryPanelProps): ReactNode {
  const { t } = useTranslation('bank');
  const { record, saveStatus, updateRecord } = useEditableRecord(BANK_RECORD, entryId);

  if (record.status === 'ready' && record.value) {
    return (
      <BankEntryForm
        title={t('editQuestion')}
        entry={record.value}
        saveStatus={saveStatus}
        onChange={(fields) => updateRecord((entry) => ({ ...entry, ...fields }))}
      />
    );
  }
  return (
    <Screen tone="papers">
      <TopBar title={t('editQuestion')} leaveIcon="close" />
      <AsyncContent source={record} />
    </Screen>
  );
}
