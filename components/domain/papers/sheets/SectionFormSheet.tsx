import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaperTotalBar } from '@/components/domain/papers/PaperTotalBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { clamp } from '@/lib/common/numbers';
import { getSectionQuestions, MAX_ATTEMPT_COUNT, type Section } from '@/lib/paper/paper';
import { findSection, updateSection } from '@/lib/paper/paperEdits';
import { describeSectionWarnings } from '@/lib/paper/structureWarnings';

export interface SectionFormSheetProps {
  editor: PaperEditor;
  sectionId: string;
}

/** Edits a section's title, instructions, choice of questions and numbering. */
export function SectionFormSheet({ editor, sectionId }: SectionFormSheetProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { paper, updatePaper, closeSheet } = editor;
  const section = findSection(paper, sectionId);
  if (!section) return null;
  const initialAttemptCount = clamp(getSectionQuestions(section).length - 1, 1, MAX_ATTEMPT_COUNT);

  function setFields(fields: Partial<Section>): void {
    updatePaper((current) => updateSection(current, sectionId, fields));
  }

  const footer = (
    <PaperTotalBar paper={paper}>
      <ActionButton label={t('common:done')} onPress={closeSheet} style={styles.doneButton} />
    </PaperTotalBar>
  );

  return (
    <BottomSheet title={t('section.edit')} onClose={closeSheet} footer={footer}>
      <TextField
        label={t('section.title')}
        value={section.title}
        onChangeText={(title) => setFields({ title })}
        returnKeyType="done"
      />
      <TextField
        label={t('section.instructions')}
        placeholder={t('section.instructionsExample')}
        value={section.instructions}
        onChangeText={(instructions) => setFields({ instructions })}
        multiline
      />
      <SwitchRow
        label={t('section.hasChoice')}
        description={t('section.hasChoiceHint')}
        value={section.attemptCount !== null}
        onChange={(hasChoice) =>
          setFields({ attemptCount: hasChoice ? initialAttemptCount : null })
        }
      />
      {section.attemptCount !== null && (
        <StepperRow
          label={t('section.attemptCount')}
          value={section.attemptCount}
          minimum={1}
          maximum={MAX_ATTEMPT_COUNT}
          isInteger
          onChange={(attemptCount) => setFields({ attemptCount })}
        />
      )}
      {describeSectionWarnings(section).map((warning) => (
        <NoticeBanner key={warning} message={warning} />
      ))}
      <SwitchRow
        label={t('section.restartsNumbering')}
        value={section.restartsNumbering}
        onChange={(restartsNumbering) => setFields({ restartsNumbering })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  doneButton: { flexGrow: 1 },
});
