import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PaperTotalBar } from '@/components/domain/papers/PaperTotalBar';
import { SectionChoiceSheet } from '@/components/domain/papers/SectionChoiceSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { palette, space } from '@/constants/tokens';
import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import type { BankSelection } from '@/hooks/bank/useBankSelection';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { calculateQuestionMarks, sumMarks } from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { findSection, insertItems } from '@/lib/paper/paperEdits';
import { addAnswerSpace } from '@/lib/paper/questionEdits';
import { getSectionName } from '@/lib/paper/screenLabels';

export interface BankPickerFooterProps {
  editor: PaperEditor;
  selection: BankSelection;
  initialSectionId: string;
}

/** The selection's marks, its destination, the total that the paper would have, and Add. */
export function BankPickerFooter({
  editor,
  selection,
  initialSectionId,
}: BankPickerFooterProps): ReactNode {
  const { t } = useTranslation('bank');
  const { paper, updatePaper, closeSheet } = editor;
  const { questions } = selection;
  const [sectionId, setSectionId] = useState(initialSectionId);
  const [isChoosingSection, setIsChoosingSection] = useState(false);
  // With the keyboard open, a second row would leave a small phone no space for results.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const section = findSection(paper, sectionId);
  const name = section ? getSectionName(section, paper.sections.indexOf(section)) : '';
  const count = questions.length;
  const marks = formatMarksLabel(sumMarks(questions.map(calculateQuestionMarks)));

  const insertAction = useAsyncAction(() => {
    const spaceStyle = section?.questionDefaults?.answerSpace.style ?? 'none';
    const items = questions.map((question) => addAnswerSpace(question, spaceStyle));
    updatePaper((current) => insertItems(current, sectionId, items));
    closeSheet();
    showToast(t('picker.added', { count, name }));
    return selection.recordUse();
  });

  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.row}>
          <AppText color={palette.muted} style={styles.summary}>
            {count === 0 ? t('picker.nothingSelected') : t('picker.selection', { count, marks })}
          </AppText>
          <View style={styles.sectionChip}>
            <ChoiceChip
              label={name}
              accessibilityLabel={t('picker.sectionValue', { name })}
              trailingIcon="chevron-down"
              onPress={() => setIsChoosingSection(true)}
            />
          </View>
        </View>
      )}
      <PaperTotalBar paper={insertItems(paper, sectionId, questions)}>
        <ActionButton
          label={t('picker.submit')}
          isDisabled={count === 0}
          onPress={insertAction.run}
          style={styles.submitButton}
        />
      </PaperTotalBar>
      {isChoosingSection && (
        <SectionChoiceSheet
          title={t('picker.section')}
          sections={paper.sections}
          selectedSectionId={sectionId}
          onChange={({ id }) => setSectionId(id)}
          onClose={() => setIsChoosingSection(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
  sectionChip: { maxWidth: '50%' },
  submitButton: { flexGrow: 1 },
});
