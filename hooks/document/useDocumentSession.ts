import { useMemo, useState } from 'react';

import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useEditorSession } from '@/hooks/editor/useEditorSession';
import type { DocumentRecord } from '@/lib/document/document';
import { BODY_FIELD_ID } from '@/lib/document/editing/documentBridge';
import { DocumentSession } from '@/lib/document/editing/documentSession';
import type { EditorField } from '@/lib/editor/bridge';

/** Creates the native end of the page editor for `record`. Every edit goes to `onChange`. */
export function useDocumentSession(
  record: DocumentRecord,
  onChange: (changes: Partial<DocumentRecord>) => void,
): DocumentSession {
  const fields = useMemo(
    (): EditorField[] => [{ id: BODY_FIELD_ID, kind: 'document', content: record.body }],
    [record.body],
  );
  const editor = useEditorSession({
    fields,
    onFieldChange: (_fieldId, body) => onChange({ body }),
  });
  const getSettings = useStableCallback(() => record);
  const onSettingsChange = useStableCallback(onChange);
  const [session] = useState(() => new DocumentSession(editor, { getSettings, onSettingsChange }));
  return session;
}
