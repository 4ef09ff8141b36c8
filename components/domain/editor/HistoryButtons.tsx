import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconAction } from '@/components/ui/IconAction';
import type { EditorSession } from '@/lib/editor/editorSession';

const HISTORY_ACTIONS = ['undo', 'redo'] as const;

export interface HistoryButtonsProps {
  session: EditorSession;
  actions?: readonly (typeof HISTORY_ACTIONS)[number][];
}

/** Undo and redo for the field that has the caret. */
export function HistoryButtons({
  session,
  actions = HISTORY_ACTIONS,
}: HistoryButtonsProps): ReactNode {
  const { t } = useTranslation();
  const enabledActions = useStore(session.stateStore, (state) => state.toolbar.enabledActions);

  return actions.map((action) => (
    <IconAction
      key={action}
      icon={`arrow-${action}-outline`}
      label={t(action)}
      isDisabled={!enabledActions.includes(action)}
      onPress={() => session.runAction(action)}
    />
  ));
}
