import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { useTone } from '@/components/ui/theme';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { formatShortDate } from '@/lib/planner/labels';

const MAX_ROW_COUNT = 30;

export interface SchedulePreviewProps {
  /** In date order. */
  rows: { date: string; title: string; caption: string }[];
}

/** Lists where lessons will be after a change. A long list ends with its count and last date. */
export function SchedulePreview({ rows }: SchedulePreviewProps): ReactNode {
  const { t } = useTranslation('planner');
  const { accent, tint } = useTone();
  const lastHiddenRow = rows.slice(MAX_ROW_COUNT).at(-1);

  return (
    <View style={styles.list}>
      {rows.slice(0, MAX_ROW_COUNT).map(({ date, title, caption }, index) => (
        <View key={index} style={styles.row}>
          <View aria-hidden style={[styles.date, { backgroundColor: tint }]}>
            <AppText weight="medium" color={accent}>
              {dayjs(date).format('D')}
            </AppText>
            <AppText size="caption" color={accent}>
              {dayjs(date).format('MMM')}
            </AppText>
          </View>
          <CaptionedText text={title} caption={caption} />
        </View>
      ))}
      {lastHiddenRow && (
        <AppText color={palette.muted}>
          {t('subtree.moreLessons', {
            count: rows.length - MAX_ROW_COUNT,
            date: formatShortDate(lastHiddenRow.date),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  date: { minWidth: sizes.field, alignItems: 'center', padding: space.xs, borderRadius: radii.md },
});
