import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToolbarButton } from '@/components/domain/editor/ToolbarButton';
import { ToolbarRow } from '@/components/domain/editor/ToolbarRow';
import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import type { SelectionContext } from '@/lib/document/editing/documentBridge';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

export interface SelectedBlockToolbarProps {
  session: DocumentSession;
  blockType: NonNullable<SelectionContext['selectedBlockType']>;
}

/** The controls of a selected break or answer space. */
export function SelectedBlockToolbar({ session, blockType }: SelectedBlockToolbarProps): ReactNode {
  const { t } = useTranslation(['documents', 'editor']);

  function addLine(): void {
    session.editDocument({ name: 'addLineBesideBlock' });
    session.startTyping();
  }

  const deselectButton = (
    <IconAction
      icon="chevron-back"
      label={t('editor:image.deselect')}
      onPress={() => session.editor.runAction('collapseSelection')}
    />
  );

  return (
    <ToolbarRow leading={deselectButton}>
      <AppText weight="medium" style={styles.name}>
        {t(`blocks.${blockType}`)}
      </AppText>
      <ToolbarButton
        icon="return-down-back-outline"
        label={t('blocks.addLine')}
        onPress={addLine}
      />
      <ToolbarButton
        icon="trash-outline"
        label={t('editor:image.remove')}
        onPress={() => session.editDocument({ name: 'deleteSelection' })}
      />
    </ToolbarRow>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 2 },
});
