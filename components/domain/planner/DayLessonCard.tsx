import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedText } from '@/components/ui/CaptionedText';
import { IconAction } from '@/components/ui/IconAction';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, space, tones } from '@/constants/tokens';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { formatLessonDetails } from '@/lib/planner/labels';
import type { DisplayStatus, LessonSummary } from '@/lib/planner/lesson';

import { LessonTags } from './LessonTags';

export interface DayLessonCardProps {
  lesson: LessonSummary;
  status: DisplayStatus;
  onPress: () => void;
}

/** A lesson in the Day view. While it is planned, one tap on its tick marks it taught. */
export function DayLessonCard({ lesson, status, onPress }: DayLessonCardProps): ReactNode {
  const { t } = useTranslation('planner');
  const { setStatus } = useLessonActions();

  return (
    <View style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <CaptionedText text={lesson.title} size="large" caption={formatLessonDetails(lesson)}>
          <LessonTags status={status} hasConflict={lesson.hasConflict} />
        </CaptionedText>
      </Touchable>
      <View style={styles.tick}>
        {lesson.status === 'planned' && (
          <IconAction
            icon="checkmark"
            color={tones.planner.accent}
            label={t('lesson.markTitleTaught', { title: lesson.title })}
            onPress={() => setStatus(lesson, 'taught')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurfaceStyle, flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  summary: { flex: 1, padding: space.md },
  tick: { width: sizes.touchTarget, borderRadius: radii.full, backgroundColor: tones.planner.tint },
});
