import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentEditor } from '@/components/domain/document/DocumentEditor';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { DOCUMENT_RECORD } from '@/lib/storage/documentRepository';

export interface DocumentEditorPanelProps {
  documentId: string;
}

/** Loads a document for editing, with autosave. */
export function DocumentEditorPanel({ documentId }: DocumentEditorPanelProps): ReactNode {
  const { t } = useTranslation('documents');
  const { record, saveStatus, updateRecord } = useEditableRecord(DOCUMENT_RECORD, documentId);

  if (record.status === 'ready' && record.value)
    return (
      <DocumentEditor
        key={documentId}
        record={record.value}
        saveStatus={saveStatus}
        onChange={(changes) => updateRecord((current) => ({ ...current, ...changes }))}
      />
    );
  return (
    <Screen tone="documents">
      <TopBar title={t('title')} />
      <AsyncContent source={record} />
    </Screen>
  );
}
