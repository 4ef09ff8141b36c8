import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { moveLesson, type Lesson, type LessonStatus } from '@/lib/planner/lesson';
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
  const { getCurrentTime } = useServices();
  const { run: commitWithUndo } = useAsyncAction(
    async (message: string, write: PendingWrite, revert: PendingWrite) => {
      await database.runTransaction(write);
      onCommit?.();
      showUndoToast(message, () => database.runTransaction(revert));
    },
  );

  function replaceLessons(message: string, originals: Lesson[], edited: Lesson[]): Promise<void> {
    return commitWithUndo(
      message,
      (transaction) => updateLessons(transaction, edited),
      (transaction) => updateLessons(transaction, originals),
    );
  }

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
      const message = t(`lesson.marked.${status}`, { title: lesson.title });
      return replaceLessons(message, [lesson], [{ ...lesson, status, taughtAt }]);
    },
    applyMoves(moves) {
      return replaceLessons(
        t('lesson.moved', { count: moves.length }),
        moves.map(({ lesson }) => lesson),
        moves.map(({ lesson, targetSlot }) => moveLesson(lesson, targetSlot)),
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
