import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaperTotalBar } from '@/components/domain/papers/PaperTotalBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { NumberField } from '@/components/ui/NumberField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import { EXAM_TYPES, MAX_DURATION_MIN, MAX_TARGET_MARKS, type Paper } from '@/lib/paper/paper';

import { InstructionsField } from './InstructionsField';
import { LogoField } from './LogoField';

type TextFieldName = 'schoolName' | 'examTitle' | 'className' | 'subject';

export interface PaperDetailsSheetProps {
  editor: PaperEditor;
}

/** The form for everything that prints above the first section, and the target total. */
export function PaperDetailsSheet({ editor }: PaperDetailsSheetProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { paper, updatePaper, closeSheet } = editor;
  const headerWidthPt = calculateColumnWidthPt(paper.layout.pageSetup, 1);

  function setFields(fields: Partial<Paper>): void {
    updatePaper((current) => ({ ...current, ...fields }));
  }

  function getTextFieldProps(name: TextFieldName): TextFieldProps {
    return {
      label: t(`details.${name}`),
      value: paper[name],
      onChangeText: (text) => setFields({ [name]: text }),
      autoCapitalize: 'words',
      returnKeyType: 'done',
    };
  }

  const footer = (
    <PaperTotalBar paper={paper}>
      <ActionButton label={t('common:done')} onPress={closeSheet} style={styles.doneButton} />
    </PaperTotalBar>
  );

  return (
    <BottomSheet title={t('details.title')} onClose={closeSheet} footer={footer}>
      <TextField {...getTextFieldProps('schoolName')} />
      <TextField {...getTextFieldProps('examTitle')} />
      <View style={styles.row}>
        <TextField {...getTextFieldProps('className')} style={styles.column} />
        <TextField {...getTextFieldProps('subject')} style={styles.column} />
      </View>
      <View style={styles.row}>
        <NumberField
          label={t('details.duration')}
          placeholder={t('details.optional')}
          value={paper.durationMin}
          minimum={1}
          maximum={MAX_DURATION_MIN}
          isInteger
          onChange={(durationMin) => setFields({ durationMin })}
          onClear={() => setFields({ durationMin: null })}
          style={styles.column}
        />
        <NumberField
          label={t('details.targetMarks')}
          placeholder={t('details.optional')}
          value={paper.targetMarks}
          minimum={1}
          maximum={MAX_TARGET_MARKS}
          onChange={(targetMarks) => setFields({ targetMarks })}
          onClear={() => setFields({ targetMarks: null })}
          style={styles.column}
        />
      </View>
      <DateTimeField
        label={t('details.date')}
        mode="date"
        value={paper.examDate}
        onChange={(examDate) => setFields({ examDate })}
        onClear={() => setFields({ examDate: null })}
      />
      <ChipGroup
        label={t('details.examType')}
        choices={EXAM_TYPES.map((value) => ({ value, label: t(`examTypes.${value}`) }))}
        value={paper.examType}
        onChange={(examType) => setFields({ examType })}
      />
      <InstructionsField
        value={paper.instructions}
        maxImageWidthPt={headerWidthPt}
        onChange={(instructions) => setFields({ instructions })}
      />
      <LogoField
        logo={paper.logo}
        maxWidthPt={headerWidthPt}
        onChange={(logo) => setFields({ logo })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  column: { flex: 1 },
  doneButton: { flexGrow: 1 },
});
