import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { readSyllabusTree } from '@/lib/storage/syllabusRepository';

import { NodeChoiceList } from './NodeChoiceList';

export interface TopicPickerProps {
  selectedNodeId: string | null;
  /** Receives `null` for "No topic". The caller unmounts the picker. */
  onSelect: (nodeId: string | null) => void;
  onClose: () => void;
}

/** Chooses one syllabus node at any level, open while mounted. */
export function TopicPicker({ selectedNodeId, onSelect, onClose }: TopicPickerProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const treeQuery = useDatabaseQuery(readSyllabusTree);

  return (
    <Overlay label={t('picker.title')} onClose={onClose}>
      <Screen
        footer={
          <ActionButton label={t('picker.none')} variant="tinted" onPress={() => onSelect(null)} />
        }
      >
        <TopBar title={t('picker.title')} leaveIcon="close" onLeave={onClose} />
        <AsyncContent source={treeQuery}>
          {(tree) => (
            <NodeChoiceList
              tree={tree}
              role="radio"
              selectedIds={selectedNodeId === null ? [] : [selectedNodeId]}
              onSelect={onSelect}
            />
          )}
        </AsyncContent>
      </Screen>
    </Overlay>
  );
}
