import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Tag } from '@/components/ui/Tag';
import { palette, radii, space } from '@/constants/tokens';
import type { ImportLoss } from '@/lib/docx/import/importedDocx';

export interface ImportLossSheetProps {
  losses: ImportLoss[];
  onClose: () => void;
}

/** Lists by kind what an import left out or changed, and what became of it. */
export function ImportLossSheet({ losses, onClose }: ImportLossSheetProps): ReactNode {
  const { t } = useTranslation(['docx', 'common']);

  return (
    <BottomSheet
      title={t('import.lossesTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('common:done')} onPress={onClose} />}
    >
      {losses.map(({ kind, count, texts }) => (
        <View key={kind} accessible style={styles.row}>
          <View style={styles.texts}>
            <AppText weight="medium">{t(`losses.${kind}.name`)}</AppText>
            <AppText size="caption" color={palette.muted}>
              {t(`losses.${kind}.outcome`)}
            </AppText>
            {texts && (
              <AppText selectable size="caption" style={styles.quote}>
                {texts.join('\n')}
              </AppText>
            )}
          </View>
          <Tag tone="warning" label={String(count)} />
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1 },
  quote: {
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
});
