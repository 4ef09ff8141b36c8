import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EditorSession, InsertTool } from '@/lib/editor/editorSession';

import { ToolbarButton, type ToolbarButtonProps } from './ToolbarButton';

type ToolName = InsertTool['name'];

const TOOL_ICONS: Record<ToolName, ToolbarButtonProps['icon']> = {
  equation: 'equation',
  figure: 'shapes-outline',
  picture: 'image-outline',
  ocr: 'scan-outline',
};
const ALL_TOOL_NAMES = Object.keys(TOOL_ICONS) as ToolName[];

export interface InsertButtonsProps {
  session: EditorSession;
  toolNames?: ToolName[];
}

/** The toolbar's Maths, Diagram, Picture and Scan text buttons. */
export function InsertButtons({
  session,
  toolNames = ALL_TOOL_NAMES,
}: InsertButtonsProps): ReactNode {
  const { t } = useTranslation('editor');
  const isLoading = useStore(session.stateStore, (state) => state.loadCount === 0);

  return toolNames.map((name) => (
    <ToolbarButton
      key={name}
      icon={TOOL_ICONS[name]}
      label={t(`tools.${name}`)}
      isDisabled={isLoading}
      onPress={() => session.openTool({ name })}
    />
  ));
}
