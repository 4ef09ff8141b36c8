import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import type { BreakNode, DocumentEdit } from '@/lib/document/editing/documentBridge';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

import { ColumnPicker } from './ColumnPicker';
import { SectionBreakSheet } from './SectionBreakSheet';

const BREAKS = [
  { breakType: 'sectionBreak', icon: 'reorder-two-outline' },
  { breakType: 'columnBreak', icon: 'return-up-forward-outline' },
  { breakType: 'pageBreak', icon: 'documents-outline' },
] as const;

export interface LayoutSheetProps {
  session: DocumentSession;
  onOpenPageSetup: () => void;
  onClose: () => void;
}

/** The columns of the caret's section, the three breaks, and the way to the page setup. */
export function LayoutSheet({ session, onOpenPageSetup, onClose }: LayoutSheetProps): ReactNode {
  const { t } = useTranslation('documents');
  const { columnCount, isFirstSection } = useStore(session.stateStore, (state) => state.context);
  const [isAddingSection, setIsAddingSection] = useState(false);
  const editAction = useAsyncAction(async (edit: DocumentEdit) => {
    session.editDocument(edit);
    if (edit.name === 'insertBreak') session.startTyping();
    onClose();
    await session.editor.flushEdits();
  });
  const insertBreak = (node: BreakNode): void => void editAction.run({ name: 'insertBreak', node });

  if (isAddingSection)
    return <SectionBreakSheet onInsert={insertBreak} onClose={() => setIsAddingSection(false)} />;

  return (
    <BottomSheet title={t('layout.title')} onClose={onClose}>
      <ColumnPicker
        label={t('layout.columns')}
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
            onPress={() =>
              breakType === 'sectionBreak'
                ? setIsAddingSection(true)
                : insertBreak({ type: breakType })
            }
          />
        ))}
        {!isFirstSection && (
          <ListRow
            icon="remove-circle-outline"
            label={t('layout.removeSectionBreak')}
            description={t('layout.removeSectionBreakHint')}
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
