import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, space, tones } from '@/constants/tokens';
import { CONTENT_KINDS, type ContentCounts } from '@/lib/backup/workspaceContents';

const COUNT_COLUMN_WIDTH = 68;

export interface ContentComparisonProps {
  backupCounts: ContentCounts;
  /** Absent when the current workspace cannot be read. */
  currentCounts?: ContentCounts;
}

/** A table of what the phone holds now beside what the backup holds. */
export function ContentComparison({
  backupCounts,
  currentCounts,
}: ContentComparisonProps): ReactNode {
  const { t } = useTranslation('backup');

  return (
    <View tabIndex={0}>
      <View aria-hidden style={styles.header}>
        {currentCounts && (
          <AppText size="caption" color={palette.muted} style={styles.count}>
            {t('contents.onPhone')}
          </AppText>
        )}
        <AppText size="caption" weight="medium" color={tones.tools.accent} style={styles.count}>
          {t('contents.inBackup')}
        </AppText>
      </View>
      {CONTENT_KINDS.map((kind) => (
        <View key={kind} accessible style={styles.row}>
          <AppText style={styles.label}>{t(`contents.kinds.${kind}`)}</AppText>
          {currentCounts && (
            <AppText
              aria-label={t('contents.currentCount', { itemCount: currentCounts[kind] })}
              color={palette.muted}
              style={styles.count}
            >
              {currentCounts[kind]}
            </AppText>
          )}
          <AppText
            aria-label={t('contents.backupCount', { itemCount: backupCounts[kind] })}
            weight="medium"
            color={tones.tools.accent}
            style={styles.count}
          >
            {backupCounts[kind]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: space.xxl,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  label: { flex: 1 },
  count: { width: COUNT_COLUMN_WIDTH, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
