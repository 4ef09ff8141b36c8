import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '@/components/domain/editor/RichTextEditor';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import type { Directions } from '@/lib/paper/paper';
import { removeItem, upsertItem, type ItemLocation } from '@/lib/paper/paperEdits';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

export interface DirectionsEditorProps {
  editor: PaperEditor;
  directions: Directions;
  location: ItemLocation;
}

/** Edits a directions block, which is part of the paper only while it has content. */
export function DirectionsEditor({
  editor,
  directions,
  location,
}: DirectionsEditorProps): ReactNode {
  const { t } = useTranslation('papers');
  const { pageSetup, columnCount } = editor.paper.layout;

  function changeContent(content: RichText): void {
    editor.updatePaper((paper) =>
      isRichTextEmpty(content)
        ? removeItem(paper, directions.id)
        : upsertItem(paper, location.sectionId, { ...directions, content }, location.index),
    );
  }

  return (
    <RichTextEditor
      title={t('directions.name')}
      initialValue={directions.content}
      maxImageWidthPt={calculateColumnWidthPt(pageSetup, columnCount)}
      onChange={changeContent}
      onClose={editor.closeSheet}
    />
  );
}
