import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { palette, space } from '@/constants/tokens';
import { formatResult } from '@/lib/calculator/calculation';
import type { Calculation } from '@/lib/calculator/calculatorState';

/** Tall enough for `MessageView` to show its illustration. */
const EMPTY_STATE_HEIGHT = 368;

export interface HistorySheetProps {
  history: Calculation[];
  onSelect: (calculation: Calculation) => void;
  onClear: () => void;
  onClose: () => void;
}

/** This session's calculations, newest first. */
export function HistorySheet({
  history,
  onSelect,
  onClear,
  onClose,
}: HistorySheetProps): ReactNode {
  const { t } = useTranslation('tools');
  const footer = history.length > 0 && (
    <ActionButton label={t('calculator.clearHistory')} variant="tinted" onPress={onClear} />
  );

  return (
    <BottomSheet title={t('calculator.history')} onClose={onClose} footer={footer}>
      {history.length === 0 && (
        <View style={styles.empty}>
          <MessageView
            illustration={<Illustration icon="time-outline" />}
            title={t('calculator.historyEmptyTitle')}
            message={t('calculator.historyEmptyMessage')}
          />
        </View>
      )}
      <View>
        {history.map((calculation, index) => (
          <Touchable key={index} onPress={() => onSelect(calculation)} style={styles.row}>
            <Tag tone="neutral" label={t(`calculator.angleModes.${calculation.angleMode}`)} />
            <View style={styles.texts}>
              <AppText color={palette.muted} align="right">
                {calculation.terms.join('')}
              </AppText>
              <AppText size="title" weight="medium" align="right">
                {formatResult(calculation.result)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: EMPTY_STATE_HEIGHT },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  texts: { flex: 1 },
});
