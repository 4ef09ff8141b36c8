import type { EditorField } from '@/lib/editor/bridge';
import {
  flattenQuestion,
  isQuestionGroup,
  type Question,
  type QuestionType,
} from '@/lib/paper/question';
import type { RichText } from '@/lib/richText/types';

import type { ItemListName } from './questionDraft';

export interface QuestionField extends EditorField {
  questionId: string;
  /** Returns the field's question with `content` in this field. */
  writeContent(question: Question, content: RichText): Question;
}

const ITEM_LISTS: Partial<Record<QuestionType, ItemListName[]>> = {
  mcq: ['options'],
  match: ['matchLeftItems', 'matchRightItems'],
};

export function getTextFieldId(questionId: string, name: 'stem' | 'answerKey'): string {
  return `${questionId}/${name}`;
}

export function getItemFieldId(questionId: string, listName: ItemListName, itemId: string): string {
  return `${questionId}/${listName}/${itemId}`;
}

function listTextField(question: Question, name: 'stem' | 'answerKey'): QuestionField[] {
  const content = question[name];
  if (!content) return [];
  return [
    {
      id: getTextFieldId(question.id, name),
      kind: 'text',
      content,
      questionId: question.id,
      writeContent: (current, editedContent) => ({ ...current, [name]: editedContent }),
    },
  ];
}

function listItemFields(question: Question, listName: ItemListName): QuestionField[] {
  return question[listName].map(({ id, content }) => ({
    id: getItemFieldId(question.id, listName, id),
    kind: 'line',
    content,
    questionId: question.id,
    writeContent: (current, editedContent) => ({
      ...current,
      [listName]: current[listName].map((item) =>
        item.id === id ? { id, content: editedContent } : item,
      ),
    }),
  }));
}

function listOwnFields(question: Question): QuestionField[] {
  if (isQuestionGroup(question)) return listTextField(question, 'stem');
  return [
    ...listTextField(question, 'stem'),
    ...(ITEM_LISTS[question.type] ?? []).flatMap((listName) => listItemFields(question, listName)),
    ...listTextField(question, 'answerKey'),
  ];
}

/** Lists the rich text fields that the form shows for `draft`, in reading order. */
export function listQuestionFields(draft: Question): QuestionField[] {
  return flattenQuestion(draft).flatMap(listOwnFields);
}

/** The field to type in after an addition: the newest part's stem, or else the first new field. */
export function findAddedFieldId(previousDraft: Question, draft: Question): string | undefined {
  const previousIds = new Set(listQuestionFields(previousDraft).map(({ id }) => id));
  const addedFields = listQuestionFields(draft).filter(({ id }) => !previousIds.has(id));
  const addedStem = addedFields.findLast(
    ({ id, questionId }) => id === getTextFieldId(questionId, 'stem'),
  );
  return (addedStem ?? addedFields[0])?.id;
}
