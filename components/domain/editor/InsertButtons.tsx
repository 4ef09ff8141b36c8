import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EditorSession, InsertTool } from '@/lib/editor/editorSession';

import { ToolbarButton, type ToolbarButtonProps } from './ToolbarButton';

const TOOLS: { name: InsertTool['name']; icon: ToolbarButtonProps['icon'] }[] = [
  { name: 'equation', icon: 'equation' },
  { name: 'figure', icon: 'shapes-outline' },
  { name: 'picture', icon: 'image-outline' },
  { name: 'ocr', icon: 'scan-outline' },
];

export interface InsertButtonsProps {
  session: EditorSession;
}

/** The toolbar's Maths, Diagram, Picture and Scan text buttons. */
export function InsertButtons({ session }: InsertButtonsProps): ReactNode {
  const { t } = useTranslation('editor');
  const isLoading = useStore(session.stateStore, (state) => state.loadCount === 0);

  return TOOLS.map(({ name, icon }) => (
    <ToolbarButton
      key={name}
      icon={icon}
      label={t(`tools.${name}`)}
      isDisabled={isLoading}
      onPress={() => session.openTool({ name })}
    />
  ));
}
