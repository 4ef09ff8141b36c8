import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatButtons } from '@/components/domain/editor/FormatButtons';
import { ALIGNMENT_ACTIONS, TABLE_ACTIONS } from '@/components/domain/editor/FormatToolbar';
import { InsertButtons } from '@/components/domain/editor/InsertButtons';
import { ToolbarRow } from '@/components/domain/editor/ToolbarRow';
import { IconAction } from '@/components/ui/IconAction';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

import { HeadingButtons } from './HeadingButtons';

export type ToolGroup = 'format' | 'lists' | 'insert' | 'table';

export interface ToolGroupRowProps {
  session: DocumentSession;
  group: ToolGroup;
  onClose: () => void;
}

/** The buttons of one group of tools, showing their state at the caret. */
export function ToolGroupRow({ session, group, onClose }: ToolGroupRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const { editor } = session;

  return (
    <ToolbarRow
      leading={<IconAction icon="chevron-back" label={t('tools.showAll')} onPress={onClose} />}
    >
      {group === 'format' && (
        <>
          <FormatButtons session={editor} actions={['bold', 'italic', 'underline']} />
          <HeadingButtons session={session} />
          <FormatButtons
            session={editor}
            actions={[...ALIGNMENT_ACTIONS, 'subscript', 'superscript']}
          />
        </>
      )}
      {group === 'lists' && (
        <FormatButtons
          session={editor}
          actions={['bulletList', 'orderedList', 'indent', 'outdent']}
        />
      )}
      {group === 'insert' && (
        <>
          <InsertButtons session={editor} toolNames={['picture', 'figure']} />
          <FormatButtons session={editor} actions={['insertTable', 'insertBlank']} />
          <InsertButtons session={editor} toolNames={['ocr']} />
        </>
      )}
      {group === 'table' && <FormatButtons session={editor} actions={TABLE_ACTIONS} />}
    </ToolbarRow>
  );
}
