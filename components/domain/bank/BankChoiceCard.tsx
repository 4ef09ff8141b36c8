import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { palette, space, tones } from '@/constants/tokens';
import { useParsedBankEntry } from '@/hooks/bank/useParsedBankEntry';
import type { BankEntry } from '@/lib/bank/bankEntry';
import { isEntryOfQuestion } from '@/lib/bank/questionContent';
import type { Question } from '@/lib/paper/question';
import type { BankSearchRow } from '@/lib/storage/bankSearch';

import { BankEntryContent } from './BankEntryContent';

export interface BankChoiceCardProps {
  row: BankSearchRow;
  /** The questions that the paper already has. */
  paperQuestions: Question[];
  isSelected: boolean;
  onToggle: (entry: BankEntry) => void;
}

/** One selectable question in the bank picker. */
export function BankChoiceCard({
  row,
  paperQuestions,
  isSelected,
  onToggle,
}: BankChoiceCardProps): ReactNode {
  const entry = useParsedBankEntry(row);
  const isInPaper = useMemo(
    () => entry !== null && paperQuestions.some((question) => isEntryOfQuestion(entry, question)),
    [entry, paperQuestions],
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={entry === null}
      onPress={() => entry && onToggle(entry)}
      style={[cardSurfaceStyle, styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size="lg"
        color={isSelected ? tones.papers.accent : palette.control}
      />
      <BankEntryContent
        entry={entry}
        usedCount={row.usedCount}
        topicName={row.topicName}
        isInPaper={isInPaper}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: space.lg, paddingLeft: space.md },
  selected: { borderColor: tones.papers.accent },
});
