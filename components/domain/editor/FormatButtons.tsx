import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EditorAction } from '@/lib/editor/editorActions';
import type { EditorSession } from '@/lib/editor/editorSession';

import { ToolbarButton } from './ToolbarButton';
import type { MaterialIconName } from './ToolbarIcon';

const TOGGLE_ICONS = {
  bold: 'format-bold',
  italic: 'format-italic',
  underline: 'format-underline',
  subscript: 'format-subscript',
  superscript: 'format-superscript',
  bulletList: 'format-list-bulleted',
  orderedList: 'format-list-numbered',
  alignStart: 'format-align-left',
  alignCenter: 'format-align-center',
  alignEnd: 'format-align-right',
  justify: 'format-align-justify',
} as const;

const ACTION_ICONS = {
  ...TOGGLE_ICONS,
  indent: 'format-indent-increase',
  outdent: 'format-indent-decrease',
  insertBlank: 'keyboard-space',
  insertTable: 'table',
  addRow: 'table-row-plus-after',
  addColumn: 'table-column-plus-after',
  deleteRow: 'table-row-remove',
  deleteColumn: 'table-column-remove',
  deleteTable: 'table-remove',
  exitTable: 'table-arrow-down',
} as const satisfies Partial<Record<EditorAction, MaterialIconName>>;

export type FormatAction = keyof typeof ACTION_ICONS;

export interface FormatButtonsProps {
  session: EditorSession;
  actions: FormatAction[];
}

/** A toolbar button for each of `actions`, showing its state at the caret. */
export function FormatButtons({ session, actions }: FormatButtonsProps): ReactNode {
  const { t } = useTranslation('editor');
  const { enabledActions, activeActions } = useStore(session.stateStore, (state) => state.toolbar);

  return actions.map((action) => (
    <ToolbarButton
      key={action}
      icon={{ material: ACTION_ICONS[action] }}
      label={t(`actions.${action}`)}
      isActive={action in TOGGLE_ICONS ? activeActions.includes(action) : undefined}
      isDisabled={!enabledActions.includes(action)}
      onPress={() => session.runAction(action)}
    />
  ));
}
