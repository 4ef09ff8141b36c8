import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MenuButton } from '@/components/ui/MenuButton';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space, tones } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import type { SyllabusOverview } from '@/lib/storage/progressRepository';
import { calculatePercent, getNodeProgress } from '@/lib/syllabus/progress';
import { formatPercent, formatPeriodCounts } from '@/lib/syllabus/progressLabels';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';

export interface NodeRowProps {
  node: SyllabusNode;
  overview: SyllabusOverview;
  onOpenMenu: (nodeId: string) => void;
}

/** A syllabus node with its progress. A tap opens its detail screen. */
export const NodeRow = memo(function NodeRow({
  node,
  overview,
  onOpenMenu,
}: NodeRowProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const progress = getNodeProgress(overview.progress, node.id);
  const percent = calculatePercent(progress);
  const linkCount = overview.linkCountsByNodeId.get(node.id) ?? 0;
  const group = overview.progress.roots.find(({ root }) => root.id === node.id)?.selectedGroup;
  const details = [group?.name ?? t(`levels.${node.level}`), formatPeriodCounts(progress)];
  const linkLabel = linkCount > 0 && t('linkCount', { count: linkCount });

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinDetails([node.name, ...details, formatPercent(progress), linkLabel], ', ')}
        onPress={() => router.navigate(`/syllabus/${node.id}`)}
        onLongPress={() => onOpenMenu(node.id)}
        style={styles.summary}
      >
        <View style={styles.line}>
          <AppText
            numberOfLines={3}
            weight={node.level === 'topic' ? 'regular' : 'medium'}
            style={styles.text}
          >
            {node.name}
          </AppText>
          {linkLabel && <Icon name="link-outline" size="sm" color={palette.muted} />}
        </View>
        <View style={styles.line}>
          <AppText size="caption" color={palette.muted} style={styles.text}>
            {joinDetails(details)}
          </AppText>
          <AppText
            size="caption"
            weight={percent ? 'medium' : 'regular'}
            color={percent ? tones.syllabus.accent : palette.muted}
          >
            {formatPercent(progress)}
          </AppText>
        </View>
        {percent !== null && (
          <ProgressMeter
            label={t('progress.label', { name: node.name })}
            fraction={percent / 100}
            style={styles.meter}
          />
        )}
      </Touchable>
      <MenuButton name={node.name} onPress={() => onOpenMenu(node.id)} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.topBar,
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  text: { flex: 1 },
  meter: { marginVertical: space.xs },
});
