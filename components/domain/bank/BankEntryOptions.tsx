import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionList } from '@/components/domain/questionImport/OptionList';
import { space } from '@/constants/tokens';
import { listPrintedColumns } from '@/lib/bank/questionContent';
import type { Question } from '@/lib/paper/question';

export interface BankEntryOptionsProps {
  question: Question;
}

/** The first line of each option of an MCQ, or of each item in a match question's two columns. */
export function BankEntryOptions({ question }: BankEntryOptionsProps): ReactNode {
  const [firstColumn, secondColumn] = listPrintedColumns(question);
  if (!firstColumn) return null;
  if (!secondColumn) return <OptionList options={firstColumn} numberStyle="upperAlpha" isExcerpt />;

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <OptionList options={firstColumn} numberStyle="lowerAlpha" isSingleColumn isExcerpt />
      </View>
      <View style={styles.column}>
        <OptionList options={secondColumn} numberStyle="lowerRoman" isSingleColumn isExcerpt />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
});
