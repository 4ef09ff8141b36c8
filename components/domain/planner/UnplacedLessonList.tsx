import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { CardList } from '@/components/ui/CardList';
import { IconAction } from '@/components/ui/IconAction';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Tag } from '@/components/ui/Tag';
import { palette, space } from '@/constants/tokens';
import { useLessonActions } from '@/hooks/planner/useLessonActions';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatShortDate } from '@/lib/planner/labels';
import type { LessonSummary } from '@/lib/planner/lesson';
import { listUnplacedLessons } from '@/lib/storage/lessonRepository';

import { SlotPicker } from './SlotPicker';
import { STATUS_STYLES } from './statusStyles';

export interface UnplacedLessonListProps {
  onShowWeek: () => void;
}

/** The lessons whose period or working day was removed. */
export function UnplacedLessonList({ onShowWeek }: UnplacedLessonListProps): ReactNode {
  const { t } = useTranslation('planner');
  const lessonsQuery = useDatabaseQuery(listUnplacedLessons);
  const [movedLesson, setMovedLesson] = useState<LessonSummary | null>(null);
  const { applyMoves, removeLesson } = useLessonActions(() => setMovedLesson(null));

  function renderLesson({ item: lesson }: { item: LessonSummary }): ReactElement {
    const { title, groupName, date, status } = lesson;
    return (
      <SurfaceCard style={styles.card}>
        <CaptionedText
          text={title}
          size="large"
          caption={joinDetails([
            groupName,
            t('unplaced.previousDate', { date: formatShortDate(date) }),
          ])}
        />
        <View style={styles.actions}>
          <View style={styles.status}>
            <Tag label={t(`status.${status}`)} {...STATUS_STYLES[status]} />
          </View>
          <IconAction
            icon="trash-outline"
            size="md"
            color={palette.muted}
            label={t('unplaced.remove', { title })}
            onPress={() => removeLesson(lesson)}
          />
          <ActionButton
            label={t('form.schedule')}
            accessibilityLabel={t('unplaced.schedule', { title })}
            variant="tinted"
            isCompact
            onPress={() => setMovedLesson(lesson)}
          />
        </View>
      </SurfaceCard>
    );
  }

  return (
    <>
      <AsyncContent source={lessonsQuery}>
        {(lessons) =>
          lessons.length > 0 ? (
            <CardList
              data={lessons}
              keyExtractor={(lesson) => lesson.id}
              renderItem={renderLesson}
            />
          ) : (
            <MessageView
              illustration={<Illustration icon="checkmark-done" />}
              title={t('unplaced.emptyTitle')}
              message={t('unplaced.emptyMessage')}
            >
              <ActionButton label={t('unplaced.showWeek')} variant="tinted" onPress={onShowWeek} />
            </MessageView>
          )
        }
      </AsyncContent>
      {movedLesson && (
        <SlotPicker
          subtitle={movedLesson.title}
          movedLesson={movedLesson}
          onSubmit={([targetSlot]) => applyMoves([{ lesson: movedLesson, targetSlot }])}
          onClose={() => setMovedLesson(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  status: { flex: 1, alignItems: 'flex-start' },
});
