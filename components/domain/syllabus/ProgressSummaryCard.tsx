import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { palette } from '@/constants/tokens';
import { calculatePercent, type Progress } from '@/lib/syllabus/progress';
import { formatPercent, formatPeriodCounts } from '@/lib/syllabus/progressLabels';

const RING_SIZE = 68;
const RING_STROKE_WIDTH = 6;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_STROKE_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  fill: 'none',
  stroke: palette.onAccent,
  strokeWidth: RING_STROKE_WIDTH,
};
/** The label fits inside the ring only up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.1;

export interface ProgressSummaryCardProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  progress: Progress;
}

/** The coloured card with taught and planned periods and a progress ring. */
export function ProgressSummaryCard({
  title,
  overline,
  progress,
}: ProgressSummaryCardProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const percent = calculatePercent(progress);
  const caption =
    percent === null
      ? (formatPeriodCounts(progress) ?? t('summary.noPlan'))
      : t('summary.taught', { taught: progress.taughtPeriods, count: progress.plannedPeriods });

  return (
    <SummaryCard title={title} caption={caption} overline={overline}>
      <View style={styles.ring}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING_PROPS} strokeOpacity={0.25} />
            {!!percent && (
              <Circle
                {...RING_PROPS}
                strokeLinecap="round"
                strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
                transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
              />
            )}
          </Svg>
        </View>
        <AppText
          size={percent === null ? 'caption' : 'body'}
          weight="medium"
          color={palette.onAccent}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {formatPercent(progress)}
        </AppText>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
