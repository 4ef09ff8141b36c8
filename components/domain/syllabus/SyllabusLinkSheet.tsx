import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import {
  deleteLink,
  insertLink,
  listLinkedNodeIds,
  type LinkTarget,
} from '@/lib/storage/syllabusLinkRepository';
import { readSyllabusTree } from '@/lib/storage/syllabusRepository';

import { NodeChoiceList } from './NodeChoiceList';

export interface SyllabusLinkSheetProps extends LinkTarget {
  onClose: () => void;
}

/** Links a record to any number of syllabus nodes, saving each tick at once. Open while mounted. */
export function SyllabusLinkSheet({
  targetKind,
  targetId,
  onClose,
}: SyllabusLinkSheetProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const linksQuery = useDatabaseQuery(
    useCallback(
      async (reader) => ({
        tree: await readSyllabusTree(reader),
        linkedIds: await listLinkedNodeIds(reader, { targetKind, targetId }),
      }),
      [targetKind, targetId],
    ),
  );
  const linkedIds = linksQuery.status === 'ready' ? linksQuery.value.linkedIds : [];
  const toggleLink = useTransactionAction((transaction, nodeId: string) => {
    const writeLink = linkedIds.includes(nodeId) ? deleteLink : insertLink;
    return writeLink(transaction, nodeId, { targetKind, targetId });
  });

  return (
    <Overlay label={t('picker.linkTitle')} onClose={onClose}>
      <Screen footer={<ActionButton label={t('common:done')} onPress={onClose} />}>
        <TopBar
          title={t('picker.linkTitle')}
          subtitle={t('picker.linkedCount', { count: linkedIds.length })}
          leaveIcon="close"
          onLeave={onClose}
        />
        <AsyncContent source={linksQuery}>
          {({ tree }) => (
            <NodeChoiceList
              tree={tree}
              role="checkbox"
              selectedIds={linkedIds}
              onSelect={toggleLink.run}
            />
          )}
        </AsyncContent>
      </Screen>
    </Overlay>
  );
}
