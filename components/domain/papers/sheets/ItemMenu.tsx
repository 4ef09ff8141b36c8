import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useServices } from '@/hooks/app/useServices';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { duplicateItem } from '@/lib/paper/copies';
import { calculateQuestionNumbers, createEmptyDirections } from '@/lib/paper/paper';
import { findAdjacentLocation, findItem } from '@/lib/paper/paperEdits';
import { formatItemName } from '@/lib/paper/screenLabels';

export interface ItemMenuProps {
  editor: PaperEditor;
  itemId: string;
}

/** The actions on one question or directions block. */
export function ItemMenu({ editor, itemId }: ItemMenuProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { generateId } = useServices();
  const { paper, updatePaper, applyEdit, editItem, openSheet, closeSheet } = editor;
  const found = findItem(paper, itemId);
  if (!found) return null;
  const questionNumber = calculateQuestionNumbers(paper.sections).get(itemId) ?? null;

  const getMoveProps = (step: -1 | 1): Pick<MenuItem, 'isDisabled' | 'onPress'> => {
    const location = findAdjacentLocation(paper, found, step);
    return {
      isDisabled: location === null,
      onPress: () => location && applyEdit({ kind: 'moveItem', itemId, location }),
    };
  };

  const items: MenuItem[] = [
    { label: t('common:edit'), icon: 'create-outline', onPress: () => editItem(itemId) },
    {
      label: t('common:duplicate'),
      icon: 'copy-outline',
      onPress: () => updatePaper((current) => duplicateItem(current, itemId, generateId)),
    },
    {
      label: t('directions.addAbove'),
      icon: 'reader-outline',
      onPress: () =>
        openSheet({
          kind: 'directions',
          directions: createEmptyDirections(generateId),
          location: found,
        }),
    },
    { label: t('common:moveUp'), icon: 'arrow-up', ...getMoveProps(-1) },
    { label: t('common:moveDown'), icon: 'arrow-down', ...getMoveProps(1) },
    {
      label: t('moveToSection'),
      icon: 'swap-vertical',
      isDisabled: paper.sections.length < 2,
      onPress: () => openSheet({ kind: 'moveToSection', itemId }),
    },
    {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => applyEdit({ kind: 'deleteItem', itemId }),
    },
  ];

  return <MenuSheet title={formatItemName(questionNumber)} items={items} onClose={closeSheet} />;
}
