import type { GenerateId } from '@/lib/common/ids';
import type { FocusTarget } from '@/lib/editor/bridge';
import { i18n } from '@/lib/i18n';
import type { LabelLanguage } from '@/lib/paper/paper';
import type { FixedMarksIds } from '@/lib/paper/partMarks';
import { getFilledOptions, type Question, type QuestionType } from '@/lib/paper/question';
import {
  addAlternative,
  addPart,
  changeQuestionType,
  hasQuestionContent,
  moveChildQuestion,
  removeChildQuestion,
  updateQuestion,
} from '@/lib/paper/questionEdits';

import { applyAssertionReason } from './assertionReason';
import {
  addItem,
  addMatchPair,
  convertToDraft,
  removeListItem,
  setMatch,
  type ItemListName,
} from './questionDraft';
import { findAddedFieldId, getTextFieldId } from './questionFields';
import { findOutlineNode } from './questionOutline';

export type QuestionSettings = Partial<
  Pick<
    Question,
    | 'marks'
    | 'correctOptionId'
    | 'trueFalseKey'
    | 'isOptionOrderLocked'
    | 'answerSpace'
    | 'attemptCount'
    | 'hasPageBreakBefore'
  >
>;

/** A change to a question, part or alternative, other than to the text of its fields. */
export type QuestionEdit = { questionId: string } & (
  | { type: 'setSettings'; settings: QuestionSettings }
  | { type: 'setType'; questionType: QuestionType }
  | { type: 'addItem'; listName: ItemListName }
  | { type: 'removeItem'; listName: ItemListName; itemId: string }
  | { type: 'setMatch'; leftId: string; rightId: string | null }
  | { type: 'moveQuestion'; step: -1 | 1 }
  | { type: 'addMatchPair' | 'addPart' | 'addAlternative' }
  | { type: 'applyAssertionReason' }
  | { type: 'removeQuestion' }
);

export type QuestionSheet = { questionId: string } & (
  { name: 'settings' | 'type' | 'menu' } | { name: 'match'; leftId: string }
);

/** What a control of the question form does. */
export type QuestionAction =
  | QuestionEdit
  | { type: 'selectQuestion' | 'insertBlank'; questionId: string }
  | { type: 'setSaveToBank'; isEnabled: boolean }
  | { type: 'openSheet'; sheet: QuestionSheet };

/** What the edits need to know about the question's paper and section. */
export interface QuestionEnvironment {
  labelLanguage: LabelLanguage;
  /** The answer space of the section's short and long questions. */
  writtenSpaceStyle?: Question['answerSpace']['style'];
}

interface EditContext extends QuestionEnvironment {
  generateId: GenerateId;
  fixedMarksIds?: FixedMarksIds;
}

function applyEdit(
  root: Question,
  edit: QuestionEdit,
  { labelLanguage, writtenSpaceStyle = 'none', generateId, fixedMarksIds }: EditContext,
): Question {
  const updateTarget = (updater: (question: Question) => Question): Question =>
    updateQuestion(root, edit.questionId, updater);

  switch (edit.type) {
    case 'setSettings':
      return updateTarget((question) => ({ ...question, ...edit.settings }));
    case 'setType':
      return updateTarget((question) =>
        changeQuestionType(question, edit.questionType, writtenSpaceStyle),
      );
    case 'addItem':
      return updateTarget((question) => addItem(question, edit.listName, generateId));
    case 'removeItem':
      return updateTarget((question) => removeListItem(question, edit.listName, edit.itemId));
    case 'addMatchPair':
      return updateTarget((question) => addMatchPair(question, generateId));
    case 'setMatch':
      return updateTarget((question) => setMatch(question, edit.leftId, edit.rightId));
    case 'applyAssertionReason':
      return updateTarget((question) => applyAssertionReason(question, labelLanguage, generateId));
    case 'addPart':
      return updateTarget((question) => addPart(question, generateId, fixedMarksIds));
    case 'addAlternative':
      return addAlternative(root, edit.questionId, generateId);
    case 'moveQuestion':
      return moveChildQuestion(root, edit.questionId, edit.step);
    case 'removeQuestion':
      return removeChildQuestion(root, edit.questionId, fixedMarksIds);
  }
}

export function editDraft(draft: Question, edit: QuestionEdit, context: EditContext): Question {
  return convertToDraft(applyEdit(draft, edit, context), context.generateId);
}

/** Where typing continues after `edit` has turned `draft` into `editedDraft`, if anywhere new. */
export function findFocusTarget(
  draft: Question,
  edit: QuestionEdit,
  editedDraft: Question,
): FocusTarget | null {
  switch (edit.type) {
    case 'applyAssertionReason':
      return { fieldId: getTextFieldId(edit.questionId, 'stem'), caret: 'firstParagraphEnd' };
    case 'addItem':
    case 'addMatchPair':
    case 'addPart':
    case 'addAlternative': {
      const fieldId = findAddedFieldId(draft, editedDraft);
      return fieldId === undefined ? null : { fieldId, caret: 'end' };
    }
    default:
      return null;
  }
}

/** The message of the Undo toast when `edit` would remove typed content from `draft`. */
export function describeRemovedContent(
  draft: Question,
  edit: QuestionEdit,
  labelLanguage: LabelLanguage,
): string | null {
  const { question, path } = findOutlineNode(draft, edit.questionId, labelLanguage);
  const removesContent =
    (edit.type === 'removeItem' &&
      getFilledOptions(question[edit.listName]).some(({ id }) => id === edit.itemId)) ||
    (edit.type === 'removeQuestion' && hasQuestionContent(question)) ||
    (edit.type === 'applyAssertionReason' && getFilledOptions(question.options).length > 0);
  return removesContent ? i18n.t(`editor:undoMessages.${edit.type}`, { name: path }) : null;
}
