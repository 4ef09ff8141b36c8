import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { hideToast, showUndoToast, useToastStore, type Toast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useEditorSession } from '@/hooks/editor/useEditorSession';
import type { FocusTarget } from '@/lib/editor/bridge';
import type { EditorSession } from '@/lib/editor/editorSession';
import {
  describeRemovedContent,
  editDraft,
  findFocusTarget,
  type QuestionEdit,
  type QuestionEnvironment,
} from '@/lib/editor/question/questionActions';
import { convertFromDraft, convertToDraft } from '@/lib/editor/question/questionDraft';
import {
  getTextFieldId,
  listQuestionFields,
  type QuestionField,
} from '@/lib/editor/question/questionFields';
import { flattenQuestion, type Question } from '@/lib/paper/question';
import {
  findQuestion,
  getFirstLeaf,
  hasQuestionContent,
  updateQuestion,
} from '@/lib/paper/questionEdits';

export interface QuestionDraftEditor {
  session: EditorSession;
  draft: Question;
  /** The question, part or alternative whose marks the form shows. */
  activeQuestionId: string;
  /** Returns the question to store, including edits that have not been rendered yet. */
  getQuestion: () => Question;
  selectQuestion: (questionId: string) => void;
  applyEdit: (edit: QuestionEdit) => void;
  /** Shows another question in the same WebView. */
  openQuestion: (question: Question) => void;
}

/** An empty question opens ready for typing; any other opens with the keyboard closed. */
function getInitialFocus(question: Question): FocusTarget | null {
  if (hasQuestionContent(question)) return null;
  return { fieldId: getTextFieldId(question.id, 'stem'), caret: 'end' };
}

/** Holds the question of a form. `onChange` is called after each edit, and never on opening. */
export function useQuestionDraft(
  initialQuestion: Question,
  environment: QuestionEnvironment,
  onChange: (question: Question) => void,
): QuestionDraftEditor {
  const { generateId } = useServices();
  // Several bridge events can arrive between two renders, and each needs the previous one's result.
  const [draftStore] = useState(() =>
    createStore(() => convertToDraft(initialQuestion, generateId)),
  );
  const draft = useStore(draftStore);
  const [selectedQuestionId, selectQuestion] = useState(draft.id);
  const [focusTarget, setFocusTarget] = useState(() => getInitialFocus(initialQuestion));
  const undoToastRef = useRef<Toast | null>(null);
  const [fixedMarksIds] = useState(
    () => new Set(flattenQuestion(initialQuestion).map(({ id }) => id)),
  );

  // Undo restores the whole draft, so it is withdrawn before it could discard a later edit.
  const withdrawUndo = useStableCallback(() => {
    if (undoToastRef.current && useToastStore.getState().toast === undoToastRef.current)
      hideToast();
  });
  useEffect(() => withdrawUndo, [withdrawUndo, draft.id]);

  const commitDraft = useStableCallback((editedDraft: Question) => {
    withdrawUndo();
    draftStore.setState(editedDraft, true);
    onChange(convertFromDraft(editedDraft));
  });

  function findField(fieldId: string): QuestionField | undefined {
    return listQuestionFields(draftStore.getState()).find(({ id }) => id === fieldId);
  }

  const session = useEditorSession({
    fields: useMemo(() => listQuestionFields(draft), [draft]),
    onFieldChange(fieldId, content) {
      const field = findField(fieldId);
      if (!field) return;
      commitDraft(
        updateQuestion(draftStore.getState(), field.questionId, (question) =>
          field.writeContent(question, content),
        ),
      );
    },
    onSelectionChange(fieldId) {
      const field = findField(fieldId);
      if (field) selectQuestion(field.questionId);
    },
  });

  useLayoutEffect(() => {
    if (focusTarget) session.focusField(focusTarget.fieldId, focusTarget.caret);
  }, [session, focusTarget]);

  function applyEdit(edit: QuestionEdit): void {
    const previousDraft = draftStore.getState();
    if (edit.type === 'setSettings' && 'marks' in edit.settings) fixedMarksIds.add(edit.questionId);
    const context = { ...environment, generateId, fixedMarksIds };
    const editedDraft = editDraft(previousDraft, edit, context);
    commitDraft(editedDraft);
    setFocusTarget(findFocusTarget(previousDraft, edit, editedDraft));

    const undoMessage = describeRemovedContent(previousDraft, edit, environment.labelLanguage);
    if (undoMessage === null) return;
    showUndoToast(undoMessage, () => commitDraft(previousDraft));
    undoToastRef.current = useToastStore.getState().toast;
  }

  function openQuestion(question: Question): void {
    draftStore.setState(convertToDraft(question, generateId), true);
    setFocusTarget(getInitialFocus(question));
  }

  return {
    session,
    draft,
    activeQuestionId: getFirstLeaf(findQuestion(draft, selectedQuestionId) ?? draft).id,
    getQuestion: () => convertFromDraft(draftStore.getState()),
    selectQuestion,
    applyEdit,
    openQuestion,
  };
}
