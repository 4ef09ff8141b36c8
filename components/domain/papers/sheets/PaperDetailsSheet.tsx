import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaperTotalBar } from '@/components/domain/papers/PaperTotalBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { space } from '@/constants/tokens';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import {
  EXAM_TYPES,
  LABEL_LANGUAGES,
  MAX_DURATION_MIN,
  MAX_TARGET_MARKS,
  type Paper,
} from '@/lib/paper/paper';
import { changePaperLayout } from '@/lib/paper/templates';

import { HeadingFields } from './HeadingFields';
import { InstructionsField } from './InstructionsField';
import { LogoField } from './LogoField';

type NumberFieldName = 'durationMin' | 'targetMarks';

export interface PaperDetailsSheetProps {
  editor: PaperEditor;
}

/** The form for everything that prints above the first section, and the target total. */
export function PaperDetailsSheet({ editor }: PaperDetailsSheetProps): ReactNode {
  const { t } = useTranslation(['papers', 'common']);
  const { paper, updatePaper, closeSheet } = editor;
  const [initialPaper] = useState(paper);
  const [invalidNames, setInvalidNames] = useState<NumberFieldName[]>([]);
  const headerWidthPt = calculateColumnWidthPt(paper.layout.pageSetup, 1);

  function setFields(fields: Partial<Paper>): void {
    updatePaper((current) => ({ ...current, ...fields }));
  }

  function getNumberFieldProps(name: NumberFieldName, maximum: number): NumberFieldProps {
    const otherNames = invalidNames.filter((invalidName) => invalidName !== name);
    return {
      label: t(`details.${name}`),
      placeholder: t('details.optional'),
      value: paper[name],
      minimum: 1,
      maximum,
      onChange: (value) => setFields({ [name]: value }),
      onClear: () => setFields({ [name]: null }),
      onValidityChange: (isValid) => setInvalidNames(isValid ? otherNames : [...otherNames, name]),
      style: styles.column,
    };
  }

  function closeForm(): void {
    // Typing the invalid duration 1500 has already stored its valid prefix, 150.
    for (const name of invalidNames) setFields({ [name]: initialPaper[name] });
    closeSheet();
  }

  const footer = (
    <PaperTotalBar paper={paper}>
      <ActionButton
        label={t('common:done')}
        isDisabled={invalidNames.length > 0}
        onPress={closeForm}
        style={styles.doneButton}
      />
    </PaperTotalBar>
  );

  return (
    <BottomSheet title={t('details.title')} onClose={closeForm} footer={footer}>
      <HeadingFields paper={paper} onChange={setFields} />
      <View style={styles.row}>
        <NumberField {...getNumberFieldProps('durationMin', MAX_DURATION_MIN)} isInteger />
        <NumberField {...getNumberFieldProps('targetMarks', MAX_TARGET_MARKS)} />
      </View>
      <SegmentedField
        label={t('details.language')}
        choices={LABEL_LANGUAGES.map((value) => ({
          value,
          label: t(`details.languages.${value}`),
        }))}
        value={paper.layout.labelLanguage}
        onChange={(labelLanguage) =>
          updatePaper((current) => changePaperLayout(current, { labelLanguage }))
        }
      />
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
