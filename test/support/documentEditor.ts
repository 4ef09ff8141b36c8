import { screen } from '@testing-library/react-native';

import { createDocumentRecord, type DocumentRecord } from '@/lib/document/document';
import { readDocument, writeDocument } from '@/lib/storage/documentRepository';

import { advanceTime, enterText, renderApp } from './renderApp';

const AUTOSAVE_DELAY_MS = 1000;

/** Opens the page editor on a stored document. */
export async function openDocumentEditor(fields: Partial<DocumentRecord> = {}) {
  const record = createDocumentRecord(() => 'notes', 0, { title: 'Notes', ...fields });
  const app = await renderApp({
    path: '/documents/notes',
    seed: (transaction) => writeDocument(transaction, record),
  });
  await screen.findByLabelText('Document text');

  async function readSavedRecord() {
    await advanceTime(AUTOSAVE_DELAY_MS);
    return (await readDocument(app.database, record.id))!;
  }

  return { ...app, readSavedRecord };
}

export async function typeInDocument(text: string) {
  const { props } = await screen.findByLabelText('Document text');
  await enterText('Document text', props.value + text);
}
