import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useServices } from '@/hooks/app/useServices';
import { openNewQuestion } from '@/hooks/papers/paperNavigation';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { createEmptyDirections } from '@/lib/paper/paper';
import { findSection } from '@/lib/paper/paperEdits';
import { getSectionName } from '@/lib/paper/screenLabels';

export interface SectionMenuProps {
  editor: PaperEditor;
  sectionId: string;
}

/** The actions on one section. */
export function SectionMenu({ editor, sectionId }: SectionMenuProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { generateId } = useServices();
  const { paper, applyEdit, openSheet, closeSheet } = editor;
  const section = findSection(paper, sectionId);
  if (!section) return null;
  const index = paper.sections.indexOf(section);

  const items: MenuItem[] = [
    {
      label: t('section.edit'),
      icon: 'create-outline',
      onPress: () => openSheet({ kind: 'sectionForm', sectionId }),
    },
    {
      label: t('editor.addQuestion'),
      icon: 'add',
      onPress: () => openNewQuestion(paper.id, sectionId),
    },
    {
      label: t('editor.fromBank'),
      icon: 'albums-outline',
      onPress: () => openSheet({ kind: 'bankPicker', sectionId }),
    },
    {
      label: t('directions.add'),
      icon: 'reader-outline',
      onPress: () =>
        openSheet({
          kind: 'directions',
          directions: createEmptyDirections(generateId),
          location: { sectionId, index: section.items.length },
        }),
    },
    {
      label: t('common:moveUp'),
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => applyEdit({ kind: 'moveSection', sectionId, index: index - 1 }),
    },
    {
      label: t('common:moveDown'),
      icon: 'arrow-down',
      isDisabled: index === paper.sections.length - 1,
      onPress: () => applyEdit({ kind: 'moveSection', sectionId, index: index + 1 }),
    },
    {
      label: t('section.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => applyEdit({ kind: 'deleteSection', sectionId }),
    },
  ];

  return <MenuSheet title={getSectionName(section, index)} items={items} onClose={closeSheet} />;
}
