import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import {
  deleteLink,
  insertLink,
  listLinkedNodeIds,
  type LinkTarget,
} from '@/lib/storage/syllabusLinkRepository';
import { readSyllabusTree } from '@/lib/storage/syllabusRepository';

import { LinkOverlay } from './LinkOverlay';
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
  const { t } = useTranslation('syllabus');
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
    <LinkOverlay title={t('picker.linkTitle')} linkCount={linkedIds.length} onClose={onClose}>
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
    </LinkOverlay>
  );
}
