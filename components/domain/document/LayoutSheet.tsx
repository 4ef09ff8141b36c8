import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import type { BreakType, DocumentEdit } from '@/lib/document/editing/documentBridge';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

import { ColumnPicker } from './ColumnPicker';

const BREAKS: { breakType: BreakType; icon: IconName }[] = [
  { breakType: 'sectionBreak', icon: 'reorder-two-outline' },
  { breakType: 'columnBreak', icon: 'return-up-forward-outline' },
  { breakType: 'pageBreak', icon: 'documents-outline' },
];

export interface LayoutSheetProps {
  session: DocumentSession;
  onOpenPageSetup: () => void;
  onClose: () => void;
}

/** The columns of the caret's section, the three breaks, and the way to the page setup. */
export function LayoutSheet({ session, onOpenPageSetup, onClose }: LayoutSheetProps): ReactNode {
  const { t } = useTranslation('documents');
  const { columnCount, isFirstSection } = useStore(session.stateStore, (state) => state.context);
  const editAction = useAsyncAction(async (edit: DocumentEdit) => {
    session.editDocument(edit);
    if (edit.name === 'insertBreak') session.startTyping();
    onClose();
    await session.editor.flushEdits();
  });

  return (
    <BottomSheet title={t('layout.title')} onClose={onClose}>
      <ColumnPicker
        value={columnCount}
        onChange={(count) => session.editDocument({ name: 'setColumnCount', columnCount: count })}
      />
      <View>
        {BREAKS.map(({ breakType, icon }) => (
          <ListRow
            key={breakType}
            icon={icon}
            label={t(`blocks.${breakType}`)}
            description={t(`layout.breakHints.${breakType}`)}
            onPress={() => editAction.run({ name: 'insertBreak', breakType })}
          />
        ))}
        {!isFirstSection && (
          <ListRow
            icon="git-merge-outline"
            label={t('layout.removeSectionBreak')}
            onPress={() => editAction.run({ name: 'removeSectionBreak' })}
          />
        )}
        <ListRow
          icon="options-outline"
          label={t('pageSetup.title')}
          description={t('layout.pageSetupHint')}
          onPress={onOpenPageSetup}
        />
      </View>
    </BottomSheet>
  );
}
