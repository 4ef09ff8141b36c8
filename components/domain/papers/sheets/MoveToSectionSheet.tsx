import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionChoiceSheet } from '@/components/domain/papers/SectionChoiceSheet';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { findItem } from '@/lib/paper/paperEdits';

export interface MoveToSectionSheetProps {
  editor: PaperEditor;
  itemId: string;
}

/** Moves a question or directions block to the end of another section. */
export function MoveToSectionSheet({ editor, itemId }: MoveToSectionSheetProps): ReactNode {
  const { t } = useTranslation('papers');
  const { paper, applyEdit, closeSheet } = editor;
  const found = findItem(paper, itemId);
  if (!found) return null;

  return (
    <SectionChoiceSheet
      title={t('moveToSection')}
      sections={paper.sections}
      selectedSectionId={found.sectionId}
      onChange={({ id, items }) =>
        applyEdit({ kind: 'moveItem', itemId, location: { sectionId: id, index: items.length } })
      }
      onClose={closeSheet}
    />
  );
}
