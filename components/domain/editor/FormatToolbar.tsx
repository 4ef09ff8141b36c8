import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconAction } from '@/components/ui/IconAction';
import type { EditorSession } from '@/lib/editor/editorSession';
import { MARK_TYPES } from '@/lib/richText/types';

import { FormatButtons, type FormatAction } from './FormatButtons';
import { HistoryButtons } from './HistoryButtons';
import { ToolbarRow } from './ToolbarRow';

export const TABLE_ACTIONS: FormatAction[] = [
  'addColumn',
  'addRow',
  'exitTable',
  'deleteColumn',
  'deleteRow',
  'deleteTable',
];
const BLOCK_ACTIONS: FormatAction[] = ['insertBlank', 'insertTable', 'bulletList', 'orderedList'];
const NESTING_ACTIONS: FormatAction[] = ['indent', 'outdent'];
export const ALIGNMENT_ACTIONS: FormatAction[] = [
  'alignStart',
  'alignCenter',
  'alignEnd',
  'justify',
];

export interface FormatToolbarProps {
  session: EditorSession;
  onClose: () => void;
}

/** The formatting buttons. Inside a table, that table's buttons come first. */
export function FormatToolbar({ session, onClose }: FormatToolbarProps): ReactNode {
  const { t } = useTranslation('editor');
  const enabledActions = useStore(session.stateStore, (state) => state.toolbar.enabledActions);
  const isInTable = enabledActions.includes('deleteTable');
  const isInList = enabledActions.includes('outdent');
  const actions = [
    ...(isInTable ? TABLE_ACTIONS : []),
    ...MARK_TYPES,
    ...BLOCK_ACTIONS,
    ...(isInList ? NESTING_ACTIONS : []),
    ...ALIGNMENT_ACTIONS,
  ];

  // The key scrolls the row back to its start when the table's buttons come or go.
  return (
    <ToolbarRow
      key={String(isInTable)}
      leading={<IconAction icon="chevron-back" label={t('tools.closeFormat')} onPress={onClose} />}
    >
      <FormatButtons session={session} actions={actions} />
      <HistoryButtons session={session} />
    </ToolbarRow>
  );
}
