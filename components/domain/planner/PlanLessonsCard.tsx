import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedText } from '@/components/ui/CaptionedText';
import { SectionCard } from '@/components/ui/SectionCard';
import { space } from '@/constants/tokens';
import { useLocalDateTime } from '@/hooks/planner/useLocalDateTime';
import { formatSlot } from '@/lib/planner/labels';
import { getDisplayStatus, isPlaced } from '@/lib/planner/lesson';
import type { LessonPlanContext } from '@/lib/planner/lessonPlanDocument';

import { LessonTags } from './LessonTags';

export interface PlanLessonsCardProps {
  context: LessonPlanContext;
}

/** Where a lesson plan is scheduled. */
export function PlanLessonsCard({
  context: { lessons, periods },
}: PlanLessonsCardProps): ReactNode {
  const { t } = useTranslation('planner');
  const now = useLocalDateTime();

  return (
    <SectionCard title={t('form.lessons')} emptyMessage={t('form.noLessons')}>
      {lessons.map((lesson) => (
        <View key={lesson.id} style={styles.row}>
          <CaptionedText
            text={
              isPlaced(lesson) ? formatSlot(periods, lesson) : t('views.unplaced', { count: 0 })
            }
            weight="regular"
            caption={lesson.groupName}
          />
          <LessonTags
            status={getDisplayStatus(lesson, periods, now)}
            hasConflict={lesson.hasConflict}
          />
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.sm },
});
