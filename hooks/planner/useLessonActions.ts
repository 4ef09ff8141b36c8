import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { Lesson, LessonStatus } from '@/lib/planner/lesson';
import type { LessonMove } from '@/lib/planner/shiftLessons';
import type { PendingWrite } from '@/lib/storage/autosave';
import {
  deleteLessons,
  insertLessons,
  moveLessons,
  updateLessonStatus,
} from '@/lib/storage/lessonRepository';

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
        (transaction) => updateLessonStatus(transaction, { ...lesson, status, taughtAt }),
        (transaction) => updateLessonStatus(transaction, lesson),
      );
    },
    applyMoves(moves) {
      const originalLessons = moves.map(({ lesson }) => lesson);
      const movedLessons = moves.map(({ lesson, targetSlot }) => ({ ...lesson, ...targetSlot }));
      return commitWithUndo(
        t('lesson.moved', { count: moves.length }),
        (transaction) => moveLessons(transaction, movedLessons),
        (transaction) => moveLessons(transaction, originalLessons),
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
