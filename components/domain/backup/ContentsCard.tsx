import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { palette, space } from '@/constants/tokens';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { CONTENT_KINDS, countContents } from '@/lib/backup/workspaceContents';

/** What a backup made now would hold. */
export function ContentsCard(): ReactNode {
  const { t } = useTranslation('backup');
  const countsQuery = useDatabaseQuery(countContents);

  return (
    <SectionCard title={t('contents.title')}>
      <View style={styles.grid}>
        {CONTENT_KINDS.map((kind) => (
          <View key={kind} accessible style={styles.cell}>
            <AppText size="large" weight="medium">
              {countsQuery.status === 'ready' ? countsQuery.value[kind] : '–'}
            </AppText>
            <AppText size="caption" color={palette.muted}>
              {t(`contents.kinds.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText size="caption" color={palette.muted} style={styles.note}>
        {t('contents.note')}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, paddingBottom: space.md },
  cell: { width: '50%' },
  note: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.border },
});
