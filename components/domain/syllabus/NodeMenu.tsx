import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import type { SyllabusOverview } from '@/lib/storage/progressRepository';
import { deleteNode, duplicateNode, moveNode } from '@/lib/storage/syllabusRepository';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { countDescendants, getChildren, suggestChildLevel } from '@/lib/syllabus/syllabusTree';

import { EditNodeSheet } from './EditNodeSheet';
import { OutlineImporter } from './OutlineImporter';
import { SubtreeScheduleSheet } from './SubtreeScheduleSheet';

export interface NodeMenuProps {
  node: SyllabusNode;
  overview: SyllabusOverview;
  /** Called after `onClose`, to open the form for a new child of `parent`. */
  onAddChild: (parent: SyllabusNode) => void;
  onDeleted?: () => void;
  onClose: () => void;
}

/** The actions on a syllabus node and the sheets that they lead to. Open while mounted. */
export function NodeMenu({
  node,
  overview,
  onAddChild,
  onDeleted,
  onClose,
}: NodeMenuProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const { generateId } = useServices();
  const [step, setStep] = useState<'menu' | 'edit' | 'outline' | 'schedule' | 'delete'>('menu');
  const { tree } = overview;
  const { name } = node;
  const siblings = getChildren(tree, node.parentId);
  const siblingIndex = siblings.findIndex(({ id }) => id === node.id);
  // The menu stays open after a move, so that a node can be moved several positions.
  const moveAction = useTransactionAction((transaction, offset: number) =>
    moveNode(transaction, node, offset),
  );
  const deleteAction = useTransactionAction(
    (transaction) => deleteNode(transaction, node.id),
    onDeleted,
  );
  const duplicateAction = useTransactionAction(
    (transaction) => duplicateNode(transaction, node, t('menu.copyName', { name }), generateId),
    onClose,
  );

  function openAddForm(): void {
    onClose();
    onAddChild(node);
  }

  switch (step) {
    case 'edit':
      return <EditNodeSheet tree={tree} node={node} onClose={onClose} />;
    case 'outline':
      return <OutlineImporter parent={node} onClose={onClose} />;
    case 'schedule':
      return <SubtreeScheduleSheet node={node} overview={overview} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmPrompt
          title={t('deletion.title', { name })}
          message={`${t('deletion.descendants', { count: countDescendants(tree, node.id) })} ${t('deletion.kept')}`}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={deleteAction.run}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <BottomSheet title={name} onClose={onClose}>
          <View>
            <AppText size="caption" color={palette.muted} aria-live="polite">
              {t('menu.position', {
                level: t(`levels.${node.level}`),
                number: siblingIndex + 1,
                total: siblings.length,
              })}
            </AppText>
            {node.level !== 'topic' && (
              <>
                <ListRow
                  icon="add"
                  label={t(`addLevel.${suggestChildLevel(tree, node)}`)}
                  onPress={openAddForm}
                />
                <ListRow
                  icon="clipboard-outline"
                  label={t('outline.title')}
                  onPress={() => setStep('outline')}
                />
              </>
            )}
            <ListRow icon="create-outline" label={t('menu.edit')} onPress={() => setStep('edit')} />
            <ListRow
              icon="calendar-outline"
              label={t(`scheduleLevel.${node.level}`)}
              onPress={() => setStep('schedule')}
            />
            <ListRow
              icon="arrow-up"
              label={t('common:moveUp')}
              isDisabled={siblingIndex === 0}
              onPress={() => moveAction.run(-1)}
            />
            <ListRow
              icon="arrow-down"
              label={t('common:moveDown')}
              isDisabled={siblingIndex === siblings.length - 1}
              onPress={() => moveAction.run(1)}
            />
            <ListRow
              icon="copy-outline"
              label={t('common:duplicate')}
              onPress={duplicateAction.run}
            />
            <ListRow
              icon="trash-outline"
              label={t('common:delete')}
              isDestructive
              onPress={() => setStep('delete')}
            />
          </View>
        </BottomSheet>
      );
  }
}
