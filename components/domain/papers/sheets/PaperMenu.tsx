import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { openPaperAsDocument } from '@/hooks/document/openPaperAsDocument';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { getPaperQuestions } from '@/lib/paper/paper';
import { getPaperName } from '@/lib/paper/screenLabels';

export interface PaperMenuProps {
  editor: PaperEditor;
}

/** The actions on the whole paper. */
export function PaperMenu({ editor }: PaperMenuProps): ReactNode {
  const { t } = useTranslation(['papers', 'common', 'bank', 'questionImport']);
  const { paper, openSheet, closeSheet } = editor;

  const items: MenuItem[] = [
    {
      label: t('questionImport:title'),
      description: t('questionImport:menuHint'),
      icon: 'flash-outline',
      onPress: () =>
        openSheet({ kind: 'questionImport', sectionId: paper.sections.at(-1)?.id ?? null }),
    },
    {
      label: t('details.title'),
      icon: 'school-outline',
      onPress: () => openSheet({ kind: 'details' }),
    },
    {
      label: t('common:rename'),
      icon: 'create-outline',
      onPress: () => openSheet({ kind: 'rename' }),
    },
    {
      label: t('editor.linkToSyllabus'),
      icon: 'link-outline',
      onPress: () => openSheet({ kind: 'syllabusLinks' }),
    },
    {
      label: t('bank:saveAll.title'),
      icon: 'albums-outline',
      isDisabled: getPaperQuestions(paper).length === 0,
      onPress: () => openSheet({ kind: 'saveAllToBank' }),
    },
    {
      label: t('editor.answerSheet'),
      icon: 'radio-button-on-outline',
      onPress: () => router.navigate({ pathname: '/omr/new', params: { paperId: paper.id } }),
    },
    {
      label: t('editor.openAsDocument'),
      description: t('editor.openAsDocumentHint'),
      icon: 'document-text-outline',
      onPress: () => openPaperAsDocument(paper.id),
    },
  ];

  return <MenuSheet title={getPaperName(paper)} items={items} onClose={closeSheet} />;
}
