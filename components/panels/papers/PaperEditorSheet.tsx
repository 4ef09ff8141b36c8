import type { ReactNode } from 'react';

import { BankPicker } from '@/components/domain/bank/BankPicker';
import { SaveAllToBankSheet } from '@/components/domain/bank/SaveAllToBankSheet';
import { RenamePaperPrompt } from '@/components/domain/papers/RenamePaperPrompt';
import { DirectionsEditor } from '@/components/domain/papers/sheets/DirectionsEditor';
import { ItemMenu } from '@/components/domain/papers/sheets/ItemMenu';
import { MoveToSectionSheet } from '@/components/domain/papers/sheets/MoveToSectionSheet';
import { PaperDetailsSheet } from '@/components/domain/papers/sheets/PaperDetailsSheet';
import { PaperMenu } from '@/components/domain/papers/sheets/PaperMenu';
import { SectionFormSheet } from '@/components/domain/papers/sheets/SectionFormSheet';
import { SectionMenu } from '@/components/domain/papers/sheets/SectionMenu';
import { SyllabusLinkSheet } from '@/components/domain/syllabus/SyllabusLinkSheet';
import { PaperImporter } from '@/components/panels/questionImport/PaperImporter';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { getPaperQuestions, getPaperTitle } from '@/lib/paper/paper';

export interface PaperEditorSheetProps {
  editor: PaperEditor;
}

/** Renders whichever sheet the paper editor has open. */
export function PaperEditorSheet({ editor }: PaperEditorSheetProps): ReactNode {
  const { sheet, paper, updatePaper, closeSheet } = editor;
  if (!sheet) return null;

  switch (sheet.kind) {
    case 'details':
      return <PaperDetailsSheet editor={editor} />;
    case 'paperMenu':
      return <PaperMenu editor={editor} />;
    case 'rename':
      return (
        <RenamePaperPrompt
          initialValue={getPaperTitle(paper)}
          onSubmit={(customTitle) => updatePaper((current) => ({ ...current, customTitle }))}
          onClose={closeSheet}
        />
      );
    case 'syllabusLinks':
      return <SyllabusLinkSheet targetKind="paper" targetId={paper.id} onClose={closeSheet} />;
    case 'saveAllToBank':
      return <SaveAllToBankSheet questions={getPaperQuestions(paper)} onClose={closeSheet} />;
    case 'sectionMenu':
      return <SectionMenu editor={editor} sectionId={sheet.sectionId} />;
    case 'sectionForm':
      return <SectionFormSheet editor={editor} sectionId={sheet.sectionId} />;
    case 'bankPicker':
      return <BankPicker editor={editor} initialSectionId={sheet.sectionId} />;
    case 'questionImport':
      return <PaperImporter editor={editor} sectionId={sheet.sectionId} />;
    case 'itemMenu':
      return <ItemMenu editor={editor} itemId={sheet.itemId} />;
    case 'moveToSection':
      return <MoveToSectionSheet editor={editor} itemId={sheet.itemId} />;
    case 'directions':
      return (
        <DirectionsEditor editor={editor} directions={sheet.directions} location={sheet.location} />
      );
  }
}
