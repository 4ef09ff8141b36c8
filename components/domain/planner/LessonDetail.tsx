import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space, tones } from '@/constants/tokens';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { formatLessonDetails, formatTimestamp } from '@/lib/planner/labels';
import type { DisplayStatus, LessonSummary } from '@/lib/planner/lesson';

import { LessonTags } from './LessonTags';

export interface LessonDetailProps {
  lesson: LessonSummary;
  status: DisplayStatus;
  onMove: () => void;
  /** Omitted when the lesson cannot be pushed back. */
  onShift?: () => void;
  /** Called after an edit, and before the lesson plan opens. */
  onClose: () => void;
}

/** One lesson in a slot's sheet, with everything that can be done to it. */
export function LessonDetail({
  lesson,
  status,
  onMove,
  onShift,
  onClose,
}: LessonDetailProps): ReactNode {
  const { t } = useTranslation('planner');
  const { setStatus, removeLesson } = useLessonActions(onClose);

  function openPlan(): void {
    onClose();
    router.navigate(`/lesson-plans/${lesson.planId}`);
  }

  function renderAction(
    label: string,
    icon: IconName,
    onPress: () => void,
    color: string = palette.text,
  ): ReactNode {
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.action}>
        <Icon name={icon} color={color} />
        <AppText size="caption" color={color} align="center">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <SurfaceCard role="group" aria-label={lesson.title} style={styles.card}>
      <CaptionedText
        text={lesson.title}
        size="large"
        numberOfLines={4}
        caption={formatLessonDetails(lesson)}
      >
        {lesson.taughtAt !== null && (
          <AppText size="caption" color={palette.muted}>
            {t('lesson.taughtAt', { time: formatTimestamp(lesson.taughtAt) })}
          </AppText>
        )}
        <LessonTags status={status} hasConflict={lesson.hasConflict} />
      </CaptionedText>
      {lesson.status === 'planned' ? (
        <View style={styles.row}>
          <ActionButton
            label={t('lesson.markTaught')}
            isCompact
            onPress={() => setStatus(lesson, 'taught')}
            style={styles.button}
          />
          <ActionButton
            label={t('lesson.markCancelled')}
            variant="tinted"
            isCompact
            onPress={() => setStatus(lesson, 'cancelled')}
            style={styles.button}
          />
        </View>
      ) : (
        <ActionButton
          label={t(`lesson.undo.${lesson.status}`)}
          icon="arrow-undo-outline"
          variant="tinted"
          isCompact
          onPress={() => setStatus(lesson, 'planned')}
        />
      )}
      <View style={styles.actions}>
        {lesson.hasPlan && renderAction(t('lesson.openPlan'), 'reader-outline', openPlan)}
        {renderAction(t('lesson.move'), 'calendar-outline', onMove)}
        {onShift && renderAction(t('lesson.shift'), 'play-forward-outline', onShift)}
        {renderAction(
          t('lesson.remove'),
          'trash-outline',
          () => removeLesson(lesson),
          tones.danger.accent,
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  actions: { flexDirection: 'row', marginHorizontal: -space.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
});
