import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Icon } from '@/components/ui/Icon';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { space, tones } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import type { LocalDateTime } from '@/lib/planner/calendar';
import { joinDetails } from '@/lib/planner/labels';
import { getDisplayStatus, type Lesson } from '@/lib/planner/lesson';
import { getPeriodNumber } from '@/lib/planner/plannerSetup';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';

const DOUBLE_TAP_TIMEOUT_MS = 400;

export interface WeekPromptProps {
  week: PlannerWeek;
  now: LocalDateTime;
}

/** The card under the grid: the week's first unmarked lesson, or how to start an empty week. */
export function WeekPrompt({ week: { setup, lessons }, now }: WeekPromptProps): ReactNode {
  const { t } = useTranslation('planner');
  const { setStatus } = useLessonActions();
  const markTaught = useAsyncAction(async (lesson: Lesson) => {
    await setStatus(lesson, 'taught');
    // The next unmarked lesson takes over the button, so a double tap would mark it too.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  });

  if (lessons.length === 0) {
    return (
      <View style={styles.card}>
        <Icon name="calendar-outline" size="lg" color={tones.planner.accent} />
        <CaptionedText text={t('week.emptyTitle')} caption={t('week.emptyMessage')} />
        {setup.groups.length === 0 && (
          <ActionButton
            label={t('week.setUp')}
            variant="tinted"
            isCompact
            onPress={() => router.navigate('/planner/settings')}
          />
        )}
      </View>
    );
  }

  const unmarkedLesson = lessons.find(
    (lesson) => getDisplayStatus(lesson, setup.periods, now) === 'notMarked',
  );
  if (!unmarkedLesson) return null;
  const { title, date, periodId } = unmarkedLesson;
  const slotLabel = t('slot', {
    date: dayjs(date).format('ddd'),
    number: getPeriodNumber(setup.periods, periodId),
  });
  return (
    <View style={styles.card}>
      <Icon name="time" size="lg" color={tones.warning.accent} />
      <CaptionedText
        text={title}
        numberOfLines={1}
        caption={joinDetails([t('status.notMarked'), slotLabel])}
      />
      <ActionButton
        label={t('lesson.markTaught')}
        accessibilityLabel={t('lesson.markTitleTaught', { title })}
        variant="tinted"
        isCompact
        onPress={() => markTaught.run(unmarkedLesson)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
