import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import type { QuestionAction } from '@/lib/editor/question/questionActions';
import {
  canAddPart,
  getAddPartLabel,
  type OutlineNode,
} from '@/lib/editor/question/questionOutline';

export interface PartMenuProps {
  node: OutlineNode;
  onAction: (action: QuestionAction) => void;
  onClose: () => void;
}

/** The actions of a part or an alternative. */
export function PartMenu({ node, onAction, onClose }: PartMenuProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { id: questionId, alternatives } = node.question;
  const items: (MenuItem | false)[] = [
    canAddPart(node) && {
      icon: 'return-down-forward',
      label: getAddPartLabel(node),
      onPress: () => onAction({ type: 'addPart', questionId }),
    },
    {
      icon: 'git-branch-outline',
      label: t('structure.addAlternative'),
      onPress: () => onAction({ type: 'addAlternative', questionId }),
    },
    alternatives.length === 0 && {
      icon: 'options-outline',
      label: t('settings.menuItem'),
      onPress: () => onAction({ type: 'openSheet', sheet: { name: 'settings', questionId } }),
    },
    !node.isFirst && {
      icon: 'arrow-up',
      label: t('common:moveUp'),
      onPress: () => onAction({ type: 'moveQuestion', questionId, step: -1 }),
    },
    !node.isLast && {
      icon: 'arrow-down',
      label: t('common:moveDown'),
      onPress: () => onAction({ type: 'moveQuestion', questionId, step: 1 }),
    },
    {
      icon: 'trash-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: () => onAction({ type: 'removeQuestion', questionId }),
    },
  ];

  return (
    <MenuSheet title={node.path} items={items.filter((item) => item !== false)} onClose={onClose} />
  );
}
