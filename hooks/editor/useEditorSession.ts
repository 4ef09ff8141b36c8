import { useLayoutEffect, useState } from 'react';

import { showErrorToast } from '@/hooks/app/toastStore';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useAssetLoader } from '@/hooks/richText/useAssetLoader';
import type { EditorField } from '@/lib/editor/bridge';
import { EditorSession } from '@/lib/editor/editorSession';
import type { RichText } from '@/lib/richText/types';

export interface EditorSessionProps {
  /** Content other than the object that `onFieldChange` last gave resets that field's history. */
  fields: EditorField[];
  onFieldChange: (fieldId: string, content: RichText) => void;
  onSelectionChange?: (fieldId: string) => void;
}

/** Creates the native end of a screen's editor and keeps its WebView showing `fields`. */
export function useEditorSession(props: EditorSessionProps): EditorSession {
  const { fields } = props;
  const loadAssets = useAssetLoader();
  const onFieldChange = useStableCallback(props.onFieldChange);
  const onSelectionChange = useStableCallback((fieldId: string) =>
    props.onSelectionChange?.(fieldId),
  );
  const [session] = useState(
    () =>
      new EditorSession({ onFieldChange, onSelectionChange, loadAssets, onError: showErrorToast }),
  );

  useLayoutEffect(() => session.setFields(fields), [session, fields]);

  return session;
}
