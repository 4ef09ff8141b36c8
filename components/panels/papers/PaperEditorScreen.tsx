import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaperOutline } from '@/components/domain/papers/outline/PaperOutline';
import { PaperTotalBar } from '@/components/domain/papers/PaperTotalBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { openPaperPreview } from '@/hooks/papers/paperNavigation';
import { useFrozenValue } from '@/hooks/papers/useFrozenValue';
import { usePaperEditor, type PaperEditor } from '@/hooks/papers/usePaperEditor';
import { getPaperName } from '@/lib/paper/screenLabels';
import type { SaveStatus } from '@/lib/storage/autosave';

import { PaperEditorSheet } from './PaperEditorSheet';

export interface PaperEditorScreenProps extends Pick<PaperEditor, 'paper' | 'updatePaper'> {
  saveStatus: SaveStatus;
}

/** The editor of a loaded paper. */
export const PaperEditorScreen = memo(function PaperEditorScreen({
  paper,
  updatePaper,
  saveStatus,
}: PaperEditorScreenProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const editor = usePaperEditor(paper, updatePaper);
  // Typing in a sheet must not re-render the list that it covers.
  const outlinePaper = useFrozenValue(paper, editor.sheet !== null);
  const buttonProps = { onPress: () => openPaperPreview(paper.id), style: styles.button };

  const footer = (
    <PaperTotalBar paper={paper}>
      <ActionButton {...buttonProps} variant="tinted" label={t('editor.preview')} />
      <ActionButton {...buttonProps} icon="share-outline" label={t('editor.export')} />
    </PaperTotalBar>
  );

  return (
    <Screen tone="papers" footer={footer}>
      <TopBar title={getPaperName(paper)} subtitle={t(`common:saveStatus.${saveStatus}`)}>
        <IconAction
          icon="arrow-undo-outline"
          label={t('editor.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undoLastEdit}
        />
        <IconAction
          icon="ellipsis-vertical"
          label={t('common:moreActions')}
          onPress={() => editor.openSheet({ kind: 'paperMenu' })}
        />
      </TopBar>
      <PaperOutline
        paper={outlinePaper}
        updatePaper={updatePaper}
        applyEdit={editor.applyEdit}
        editItem={editor.editItem}
        openSheet={editor.openSheet}
      />
      <PaperEditorSheet editor={editor} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
