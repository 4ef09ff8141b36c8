import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ToolbarButton, type ToolbarButtonProps } from '@/components/domain/editor/ToolbarButton';
import { ToolbarRow } from '@/components/domain/editor/ToolbarRow';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

import { SelectedBlockToolbar } from './SelectedBlockToolbar';
import { SelectedImageToolbar } from './SelectedImageToolbar';
import { ToolGroupRow, type ToolGroup } from './ToolGroupRow';

export interface DocumentToolbarProps {
  session: DocumentSession;
  onOpenLayout: () => void;
}

/** The bar above the keyboard. A group of tools replaces its row, so that the page keeps its height. */
export const DocumentToolbar = memo(function DocumentToolbar({
  session,
  onOpenLayout,
}: DocumentToolbarProps): ReactNode {
  const { t } = useTranslation(['documents', 'editor']);
  const { status, context, view } = useStore(session.stateStore);
  const { selectedImage, enabledActions } = useStore(
    session.editor.stateStore,
    (state) => state.toolbar,
  );
  const isToolOpen = useStore(session.editor.stateStore, (state) => state.tool !== null);
  const [openGroup, setOpenGroup] = useState<ToolGroup | null>(null);
  if (isToolOpen && openGroup === 'insert') setOpenGroup(null);
  const isInTable = enabledActions.includes('deleteTable');
  const [wasInTable, setWasInTable] = useState(isInTable);
  if (isInTable !== wasInTable) {
    setWasInTable(isInTable);
    if (isInTable && openGroup === 'insert') setOpenGroup('table');
    if (!isInTable && openGroup === 'table') setOpenGroup(null);
  }

  if (selectedImage) return <SelectedImageToolbar session={session} image={selectedImage} />;
  if (context.selectedBlockType)
    return <SelectedBlockToolbar session={session} blockType={context.selectedBlockType} />;
  if (openGroup)
    return <ToolGroupRow session={session} group={openGroup} onClose={() => setOpenGroup(null)} />;

  const defineGroup = (group: ToolGroup, icon: ToolbarButtonProps['icon']): ToolbarButtonProps => ({
    icon,
    label: t(`tools.${group}`),
    onPress: () => setOpenGroup(group),
  });
  const buttons: ToolbarButtonProps[] = [
    defineGroup('format', 'text-outline'),
    defineGroup('lists', 'list-outline'),
    {
      icon: 'equation',
      label: t('editor:tools.equation'),
      onPress: () => session.editor.openTool({ name: 'equation' }),
    },
    defineGroup('insert', 'add-circle-outline'),
    { icon: { material: 'view-column-outline' }, label: t('tools.layout'), onPress: onOpenLayout },
  ];
  if (isInTable) buttons.push(defineGroup('table', { material: 'table' }));
  buttons.push(
    view.isTyping
      ? {
          icon: { material: 'keyboard-close-outline' },
          label: t('tools.hideKeyboard'),
          onPress: () => session.stopTyping(),
        }
      : {
          icon: { material: 'keyboard-outline' },
          label: t('tools.showKeyboard'),
          onPress: () => session.startTyping(),
        },
  );

  return (
    <ToolbarRow isDense>
      {buttons.map((button) => (
        <ToolbarButton key={button.label} {...button} isDisabled={status !== 'ready'} />
      ))}
    </ToolbarRow>
  );
});
