/** A draft is a question as the form holds it: with empty fields to type in that are not stored. */

import type { GenerateId } from '@/lib/common/ids';
import { getFilledOptions, type Question, type QuestionOption } from '@/lib/paper/question';
import { mapQuestions } from '@/lib/paper/questionEdits';
import { MIN_ITEM_COUNT } from '@/lib/paper/questionValidation';
import { createRichText } from '@/lib/richText/builders';
import { isRichTextEmpty } from '@/lib/richText/traversal';

const INITIAL_OPTION_COUNT = 4;
const INITIAL_PAIR_COUNT = 4;

export type ItemListName = 'options' | 'matchLeftItems' | 'matchRightItems';

function createEmptyItem(generateId: GenerateId): QuestionOption {
  return { id: generateId(), content: createRichText() };
}

export function addItem(
  question: Question,
  listName: ItemListName,
  generateId: GenerateId,
): Question {
  return { ...question, [listName]: [...question[listName], createEmptyItem(generateId)] };
}

export function addMatchPair(question: Question, generateId: GenerateId): Question {
  const leftItem = createEmptyItem(generateId);
  const rightItem = createEmptyItem(generateId);
  return {
    ...question,
    matchLeftItems: [...question.matchLeftItems, leftItem],
    matchRightItems: [...question.matchRightItems, rightItem],
    matchKey: { ...question.matchKey, [leftItem.id]: rightItem.id },
  };
}

/** Drops the pairs of `matchKey` whose items no longer exist. */
function pruneMatchKey(question: Question): Question {
  const itemIds = new Set(
    [...question.matchLeftItems, ...question.matchRightItems].map(({ id }) => id),
  );
  const pairs = Object.entries(question.matchKey).filter((pair) =>
    pair.every((id) => itemIds.has(id)),
  );
  return { ...question, matchKey: Object.fromEntries(pairs) };
}

export function removeListItem(
  question: Question,
  listName: ItemListName,
  itemId: string,
): Question {
  return pruneMatchKey({
    ...question,
    [listName]: question[listName].filter(({ id }) => id !== itemId),
    correctOptionId: question.correctOptionId === itemId ? null : question.correctOptionId,
  });
}

/** Pairs `leftId` with `rightId`, or with nothing when that is `null`. */
export function setMatch(question: Question, leftId: string, rightId: string | null): Question {
  const { [leftId]: _previousRightId, ...otherPairs } = question.matchKey;
  return {
    ...question,
    matchKey: rightId === null ? otherPairs : { ...otherPairs, [leftId]: rightId },
  };
}

function padItems(
  items: QuestionOption[],
  count: number,
  generateId: GenerateId,
): QuestionOption[] {
  return Array.from({ length: count }, (_, index) => items[index] ?? createEmptyItem(generateId));
}

/** Brings both lists to one length, and pairs each row that gains an item. */
function padMatchLists(question: Question, generateId: GenerateId): Question {
  const counts = [question.matchLeftItems.length, question.matchRightItems.length];
  const completeRowCount = Math.min(...counts);
  if (completeRowCount >= MIN_ITEM_COUNT) return question;

  const rowCount = Math.max(...counts, INITIAL_PAIR_COUNT);
  const matchLeftItems = padItems(question.matchLeftItems, rowCount, generateId);
  const matchRightItems = padItems(question.matchRightItems, rowCount, generateId);
  const newPairs = matchLeftItems
    .map(({ id }, index) => [id, matchRightItems[index]?.id])
    .slice(completeRowCount);
  const matchKey = { ...Object.fromEntries(newPairs), ...question.matchKey };
  return { ...question, matchLeftItems, matchRightItems, matchKey };
}

function addEmptyFields(question: Question, generateId: GenerateId): Question {
  const draft = { ...question, answerKey: question.answerKey ?? createRichText() };
  if (draft.type === 'mcq' && draft.options.length < MIN_ITEM_COUNT)
    return { ...draft, options: padItems(draft.options, INITIAL_OPTION_COUNT, generateId) };
  return draft.type === 'match' ? padMatchLists(draft, generateId) : draft;
}

/** Adds the empty key, options and match items that each part's type starts with. */
export function convertToDraft(root: Question, generateId: GenerateId): Question {
  return mapQuestions(root, (question) => addEmptyFields(question, generateId));
}

function removeEmptyFields(draft: Question): Question {
  const { options, correctOptionId, answerKey } = draft;
  return pruneMatchKey({
    ...draft,
    // An empty option that is marked as the answer stays, so that the teacher can correct it.
    options: options.filter(
      ({ id, content }) => id === correctOptionId || !isRichTextEmpty(content),
    ),
    matchLeftItems: getFilledOptions(draft.matchLeftItems),
    matchRightItems: getFilledOptions(draft.matchRightItems),
    answerKey: answerKey && !isRichTextEmpty(answerKey) ? answerKey : null,
  });
}

/** Returns the question to store: `draft` without the fields that were left empty. */
export function convertFromDraft(draft: Question): Question {
  return mapQuestions(draft, removeEmptyFields);
}
