import { useState } from 'react';

import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { getTextFieldId } from '@/lib/editor/question/questionFields';
import type { Question } from '@/lib/paper/question';
import { createFollowingQuestion, hasQuestionContent } from '@/lib/paper/questionEdits';
import { validateQuestion, type QuestionError } from '@/lib/paper/questionValidation';

import type { QuestionDraftEditor } from './useQuestionDraft';

/** `leave` keeps an incomplete question as it is; the others validate it first. */
export type SubmitIntent = 'leave' | 'done' | 'addNext';

interface SubmitHandlers {
  onClose: () => void;
  onAddNext?: (nextQuestion: Question) => void;
}

export interface QuestionSubmit {
  /** Empty until a submit has failed; after that it follows each edit. */
  errors: QuestionError[];
  failedSubmitCount: number;
  submitQuestion: (intent: SubmitIntent) => void;
  /** Moves on to an empty question without validating the current one. */
  openNextQuestion: (question: Question) => void;
}

/** Done, Close and "Save and add next". Each waits for the last keystroke to cross the bridge. */
export function useQuestionSubmit(
  editor: QuestionDraftEditor,
  { onClose, onAddNext }: SubmitHandlers,
): QuestionSubmit {
  const { generateId, playHaptic } = useServices();
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const [hasAddedNext, setHasAddedNext] = useState(false);
  // The screen takes taps during its exit animation, and a second close would leave the paper too.
  const [isClosed, setIsClosed] = useState(false);

  function showErrors(errors: QuestionError[]): void {
    const marksError = errors.find(({ code }) => code === 'invalidMarks');
    const stemError = errors.find(({ code }) => code === 'emptyStem');
    if (marksError) editor.selectQuestion(marksError.questionId);
    else if (stemError) editor.session.focusField(getTextFieldId(stemError.questionId, 'stem'));
    setFailedSubmitCount((count) => count + 1);
    playHaptic('error');
  }

  function openNextQuestion(question: Question): void {
    editor.openQuestion(question);
    setFailedSubmitCount(0);
    setHasAddedNext(true);
  }

  function addNextQuestion(question: Question): void {
    const nextQuestion = createFollowingQuestion(question, generateId);
    openNextQuestion(nextQuestion);
    onAddNext?.(nextQuestion);
    playHaptic('success');
  }

  const completeSubmit = useStableCallback((intent: SubmitIntent) => {
    if (isClosed) return;
    const question = editor.getQuestion();
    // On the empty form that "Save and add next" opened, Done leaves and a second tap does nothing.
    const isUnusedForm = hasAddedNext && !hasQuestionContent(question);
    if (isUnusedForm && intent === 'addNext') return;
    const errors = intent === 'leave' || isUnusedForm ? [] : validateQuestion(question);
    if (errors.length > 0) return showErrors(errors);
    if (intent === 'addNext') return addNextQuestion(question);
    setIsClosed(true);
    onClose();
  });

  const submitAction = useAsyncAction(async (intent: SubmitIntent) => {
    const { session } = editor;
    // The marks input is about to be replaced, and would take the keyboard with it.
    if (intent === 'addNext') session.showKeyboard();
    await (intent === 'addNext' ? session.flushEdits() : session.finishEditing());
    completeSubmit(intent);
  });

  const submitQuestion = useStableCallback(submitAction.run);

  return {
    errors: failedSubmitCount > 0 ? validateQuestion(editor.draft) : [],
    failedSubmitCount,
    submitQuestion,
    openNextQuestion,
  };
}
