import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EditorSession } from '@/lib/editor/editorSession';

import { FormatToolbar } from './FormatToolbar';
import { HistoryButtons } from './HistoryButtons';
import { ImageToolbar } from './ImageToolbar';
import { InsertButtons } from './InsertButtons';
import { ToolbarButton } from './ToolbarButton';
import { ToolbarRow } from './ToolbarRow';

export interface EditorToolbarProps {
  session: EditorSession;
  maxImageWidthPt: number;
}

/** The row above the keyboard: the insert tools, the formatting buttons or an image's controls. */
export const EditorToolbar = memo(function EditorToolbar({
  session,
  maxImageWidthPt,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation('editor');
  const selectedImage = useStore(session.stateStore, (state) => state.toolbar.selectedImage);
  const [isFormatting, setIsFormatting] = useState(false);

  if (selectedImage)
    return <ImageToolbar session={session} image={selectedImage} maxWidthPt={maxImageWidthPt} />;
  if (isFormatting)
    return <FormatToolbar session={session} onClose={() => setIsFormatting(false)} />;
  return (
    <ToolbarRow isDense>
      <InsertButtons session={session} />
      <ToolbarButton
        icon="text-outline"
        label={t('tools.format')}
        onPress={() => setIsFormatting(true)}
      />
      <HistoryButtons session={session} actions={['undo']} />
    </ToolbarRow>
  );
});
