import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useEditorSession } from '@/hooks/editor/useEditorSession';
import type { FormLayout } from '@/lib/editor/formLayout';
import type { RichText } from '@/lib/richText/types';

import { EditorFooter } from './EditorFooter';
import { EditorToolbar } from './EditorToolbar';
import { FormEditor } from './FormEditor';

const FIELD_ID = 'content';

export interface RichTextEditorProps {
  title: string;
  initialValue: RichText;
  maxImageWidthPt: number;
  /** Called after every edit. */
  onChange: (value: RichText) => void;
  /** Called after the last `onChange`. */
  onClose: () => void;
}

/** A full-screen editor of one rich text, open while mounted. */
export function RichTextEditor({
  title,
  initialValue,
  maxImageWidthPt,
  onChange,
  onClose,
}: RichTextEditorProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const [content, setContent] = useState(initialValue);
  const session = useEditorSession({
    fields: [{ id: FIELD_ID, kind: 'text', content }],
    onFieldChange(_fieldId, editedContent) {
      setContent(editedContent);
      onChange(editedContent);
    },
  });
  const reportClose = useStableCallback(onClose);
  const closeAction = useAsyncAction(async () => {
    await session.finishEditing();
    reportClose();
  });

  useEffect(() => session.focusField(FIELD_ID), [session]);

  const layout: FormLayout = {
    id: FIELD_ID,
    rows: [
      {
        type: 'field',
        id: FIELD_ID,
        label: title,
        placeholder: t('richTextPlaceholder'),
        size: 'page',
      },
    ],
    failedSubmitCount: 0,
  };
  const footer = (
    <EditorFooter>
      <EditorToolbar session={session} maxImageWidthPt={maxImageWidthPt} />
    </EditorFooter>
  );

  return (
    <Overlay label={t('editing', { title })} onClose={closeAction.run}>
      <Screen footer={footer}>
        <TopBar title={title} onLeave={closeAction.run}>
          <TopBarChip label={t('common:done')} isSelected onPress={closeAction.run} />
        </TopBar>
        <FormEditor session={session} layout={layout} maxImageWidthPt={maxImageWidthPt} />
      </Screen>
    </Overlay>
  );
}
