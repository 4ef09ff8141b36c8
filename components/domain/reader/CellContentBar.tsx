import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { palette, sizes, space } from '@/constants/tokens';
import { formatCellAddress, type CellPosition } from '@/lib/reader/sheet';

export interface CellContentBarProps {
  rows: string[][];
  position: CellPosition | null;
}

/** The address and whole text of the selected cell. */
export function CellContentBar({ rows, position }: CellContentBarProps): ReactNode {
  const { t } = useTranslation('reader');

  return (
    <View style={styles.bar}>
      {position ? (
        <>
          <Tag label={formatCellAddress(position)} />
          <ScrollView style={styles.content}>
            <AppText selectable>{rows[position.rowIndex]?.[position.columnIndex]}</AppText>
          </ScrollView>
        </>
      ) : (
        <AppText color={palette.muted}>{t('sheet.cellHint')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  content: { maxHeight: 2 * sizes.field },
});
