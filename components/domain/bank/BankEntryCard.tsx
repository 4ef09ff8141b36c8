import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/components/ui/MenuButton';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/tokens';
import { useParsedBankEntry } from '@/hooks/bank/useParsedBankEntry';
import { getQuestionText } from '@/lib/bank/questionContent';
import type { BankSearchRow } from '@/lib/storage/bankSearch';

import { BankEntryContent } from './BankEntryContent';

const MENU_LABEL_LENGTH = 60;

export interface BankEntryCardProps {
  row: BankSearchRow;
  onPress: () => void;
  onOpenMenu: () => void;
}

/** One question on the bank screen. */
export function BankEntryCard({ row, onPress, onOpenMenu }: BankEntryCardProps): ReactNode {
  const { t } = useTranslation('bank');
  const entry = useParsedBankEntry(row);
  const excerpt = entry && getQuestionText(entry.question).trim().slice(0, MENU_LABEL_LENGTH);

  return (
    <View style={[cardSurfaceStyle, styles.card]}>
      <Touchable onPress={onPress} onLongPress={onOpenMenu} style={styles.content}>
        <BankEntryContent entry={entry} usedCount={row.usedCount} topicName={row.topicName} />
      </Touchable>
      <View style={styles.menu}>
        <MenuButton name={excerpt || t('entryTitle')} onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', padding: space.lg, paddingRight: 0 },
  menu: { padding: space.xs, paddingLeft: 0 },
});
