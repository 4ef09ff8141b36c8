import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { palette, radii, space, tones } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { useLastBackupTime } from '@/hooks/backup/useLastBackupTime';
import { describeLastBackup, formatDateTime } from '@/lib/backup/labels';

/** The coloured card with the time of the last backup. */
export function LastBackupCard(): ReactNode {
  const { t } = useTranslation('backup');
  const { getCurrentTime } = useServices();
  const lastBackupTime = useLastBackupTime();
  const hasNoBackup = lastBackupTime === null;

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        {lastBackupTime !== undefined && (
          <>
            <AppText size="title" weight="medium" color={palette.onAccent}>
              {describeLastBackup(lastBackupTime, getCurrentTime())}
            </AppText>
            <AppText color={tones.tools.tint}>
              {hasNoBackup ? t('lastBackup.neverCaption') : formatDateTime(lastBackupTime)}
            </AppText>
          </>
        )}
      </View>
      <IconTile
        icon={hasNoBackup ? 'alert-circle' : 'shield-checkmark'}
        tone={hasNoBackup ? 'warning' : 'tools'}
        variant="tinted"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.xl,
    backgroundColor: tones.tools.accent,
  },
  texts: { flex: 1, paddingLeft: space.xs },
});
