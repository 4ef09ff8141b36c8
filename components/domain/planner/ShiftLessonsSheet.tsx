import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { palette } from '@/constants/tokens';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { formatSlot } from '@/lib/planner/labels';
import type { PlacedLesson } from '@/lib/planner/lesson';
import type { PlannerSetup, TeachingGroup } from '@/lib/planner/plannerSetup';
import { shiftLessons, type LessonMove } from '@/lib/planner/shiftLessons';
import { listLessonsFromDate } from '@/lib/storage/lessonRepository';

import { SchedulePreview } from './SchedulePreview';

export interface ShiftLessonsSheetProps {
  setup: PlannerSetup;
  group: TeachingGroup;
  firstLesson: PlacedLesson;
  onSubmit: (moves: LessonMove<PlacedLesson>[]) => void;
  onClose: () => void;
}

/** Shows what "Push back" will change and asks to confirm it, open while mounted. */
export function ShiftLessonsSheet({
  setup,
  group,
  firstLesson,
  onSubmit,
  onClose,
}: ShiftLessonsSheetProps): ReactNode {
  const { t } = useTranslation('planner');
  const movesQuery = useDatabaseQuery(
    useCallback(
      async (reader) =>
        shiftLessons(
          setup,
          group,
          firstLesson,
          await listLessonsFromDate(reader, firstLesson.date),
        ),
      [setup, group, firstLesson],
    ),
  );
  const footer = movesQuery.status === 'ready' && (
    <ActionButton
      label={t('shift.confirm', { count: movesQuery.value.length })}
      onPress={() => onSubmit(movesQuery.value)}
    />
  );

  return (
    <BottomSheet title={t('shift.title', { group: group.name })} onClose={onClose} footer={footer}>
      <AppText color={palette.muted}>{t('shift.message')}</AppText>
      <AsyncContent source={movesQuery}>
        {(moves) => (
          <SchedulePreview
            rows={moves.map(({ lesson, targetSlot }) => ({
              date: targetSlot.date,
              title: lesson.title,
              caption: t('shift.move', {
                source: formatSlot(setup.periods, lesson),
                target: formatSlot(setup.periods, targetSlot),
              }),
            }))}
          />
        )}
      </AsyncContent>
    </BottomSheet>
  );
}
