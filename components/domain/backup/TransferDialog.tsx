import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Overlay } from '@/components/ui/Overlay';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { palette, radii, space } from '@/constants/tokens';
import type { Transfer } from '@/hooks/backup/useTransfer';

const DIALOG_MAX_WIDTH = 360;

export type TransferDialogProps = Transfer;

/** Blocks the screen while an archive is written or read. An accidental tap does not cancel it. */
export function TransferDialog({ title, fraction, onCancel }: TransferDialogProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);

  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={styles.container}>
        <View style={styles.dialog}>
          <View style={styles.header}>
            <AppText role="heading" size="title" weight="medium" style={styles.title}>
              {title}
            </AppText>
            <AppText color={palette.muted}>
              {t('progress.percent', { percent: Math.floor(fraction * 100) })}
            </AppText>
          </View>
          <ProgressMeter label={title} fraction={fraction} />
          <AppText color={palette.muted}>{t('progress.message')}</AppText>
          <ActionButton
            label={t('common:cancel')}
            variant="tinted"
            tone="neutral"
            onPress={onCancel}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
