import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { isPlaced, moveLesson, type Lesson, type LessonStatus } from '@/lib/planner/lesson';
import type { LessonMove } from '@/lib/planner/shiftLessons';
import type { PendingWrite } from '@/lib/storage/autosave';
import { deleteLessons, insertLessons, updateLessons } from '@/lib/storage/lessonRepository';

export interface LessonActions {
  addLessons(lessons: Lesson[]): Promise<void>;
  setStatus(lesson: Lesson, status: LessonStatus): Promise<void>;
  applyMoves(moves: LessonMove<Lesson>[]): Promise<void>;
  removeLesson(lesson: Lesson): Promise<void>;
}

/** The edits of scheduled lessons. Each one that commits calls `onCommit` and offers Undo. */
export function useLessonActions(onCommit?: () => void): LessonActions {
  const { t } = useTranslation('planner');
  const { database } = useWorkspace();
  const { generateId, getCurrentTime } = useServices();
  const { run: commitWithUndo } = useAsyncAction(
    async (message: string, write: PendingWrite, revert: PendingWrite) => {
      await database.runTransaction(write);
      onCommit?.();
      showUndoToast(message, () => database.runTransaction(revert));
    },
  );

  return {
    addLessons(lessons) {
      const lessonIds = lessons.map((lesson) => lesson.id);
      return commitWithUndo(
        t('lesson.scheduled', { count: lessons.length }),
        (transaction) => insertLessons(transaction, lessons),
        (transaction) => deleteLessons(transaction, lessonIds),
      );
    },
    setStatus(lesson, status) {
      const taughtAt = status === 'taught' ? getCurrentTime() : null;
      return commitWithUndo(
        t(`lesson.marked.${status}`, { title: lesson.title }),
        (transaction) => updateLessons(transaction, [{ ...lesson, status, taughtAt }]),
        (transaction) => updateLessons(transaction, [lesson]),
      );
    },
    applyMoves(moves) {
      const originalLessons = moves.map(({ lesson }) => lesson);
      const movedLessons = moves.map(({ lesson, targetSlot }) => moveLesson(lesson, targetSlot));
      // A copy keeps the old slot cancelled, so that scheduling still skips it.
      const cancelledCopies = originalLessons
        .filter((lesson) => lesson.status === 'cancelled' && isPlaced(lesson))
        .map((lesson) => ({ ...lesson, id: generateId() }));
      const copyIds = cancelledCopies.map(({ id }) => id);
      return commitWithUndo(
        t('lesson.moved', { count: moves.length }),
        async (transaction) => {
          await updateLessons(transaction, movedLessons);
          await insertLessons(transaction, cancelledCopies);
        },
        async (transaction) => {
          await deleteLessons(transaction, copyIds);
          await updateLessons(transaction, originalLessons);
        },
      );
    },
    removeLesson(lesson) {
      return commitWithUndo(
        t('lesson.removed', { title: lesson.title }),
        (transaction) => deleteLessons(transaction, [lesson.id]),
        (transaction) => insertLessons(transaction, [lesson]),
      );
    },
  };
}
