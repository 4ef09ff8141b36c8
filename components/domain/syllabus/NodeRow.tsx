import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import type { SyllabusOverview } from '@/lib/storage/progressRepository';
import { calculatePercent, getNodeProgress } from '@/lib/syllabus/progress';
import { formatPercent, formatPeriodCounts } from '@/lib/syllabus/progressLabels';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';

export interface NodeRowProps {
  node: SyllabusNode;
  overview: SyllabusOverview;
  onOpenMenu: (node: SyllabusNode) => void;
}

/** A syllabus node with its progress. A tap opens its detail screen. */
export const NodeRow = memo(function NodeRow({
  node,
  overview,
  onOpenMenu,
}: NodeRowProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const progress = getNodeProgress(overview.progress, node.id);
  const percent = calculatePercent(progress);
  const linkCount = overview.linkCountsByNodeId.get(node.id) ?? 0;
  const group = overview.progress.roots.find(({ root }) => root.id === node.id)?.selectedGroup;
  const details = [group?.name ?? t(`levels.${node.level}`), formatPeriodCounts(progress)];
  const linkLabel = linkCount > 0 && t('linkCount', { count: linkCount });

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinDetails([node.name, ...details, linkLabel, formatPercent(progress)], ', ')}
        onPress={() => router.navigate(`/syllabus/${node.id}`)}
        onLongPress={() => onOpenMenu(node)}
        style={styles.summary}
      >
        <CaptionedText
          text={node.name}
          numberOfLines={3}
          weight={node.level === 'topic' ? 'regular' : 'medium'}
          caption={joinDetails(details)}
        >
          {linkLabel && (
            <View style={styles.links}>
              <Icon name="link-outline" size="sm" color={palette.muted} />
              <AppText size="caption" color={palette.muted}>
                {linkLabel}
              </AppText>
            </View>
          )}
        </CaptionedText>
        <View style={styles.progress}>
          <AppText size="caption" color={palette.muted} align="right">
            {formatPercent(progress)}
          </AppText>
          {percent !== null && (
            <ProgressMeter
              label={t('progress.label', { name: node.name })}
              fraction={percent / 100}
            />
          )}
        </View>
      </Touchable>
      <IconAction
        icon="ellipsis-vertical"
        size="sm"
        color={palette.muted}
        label={t('common:moreActionsFor', { name: node.name })}
        onPress={() => onOpenMenu(node)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  links: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  progress: { minWidth: sizes.touchTarget, gap: space.xxs },
});
