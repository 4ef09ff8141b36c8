/** Immutable edits of a question's tree of parts and alternatives. */

import type { GenerateId } from '@/lib/common/ids';
import { createRichText } from '@/lib/richText/builders';
import { isRichTextEmpty } from '@/lib/richText/traversal';

import { calculateQuestionMarks } from './marks';
import { replaceParts, type FixedMarksIds } from './partMarks';
import {
  createEmptyQuestion,
  flattenQuestion,
  getChildQuestions,
  getFilledOptions,
  isQuestionGroup,
  type Question,
  type QuestionType,
} from './question';

/** Parts (a) may have sub-parts (i), and no further level. */
export const MAX_PART_DEPTH = 2;

/** True when anything is typed in `question`, including in fields that its type hides. */
export function hasQuestionContent(question: Question): boolean {
  return flattenQuestion(question).some(
    ({ stem, answerKey, options, matchLeftItems, matchRightItems }) =>
      !isRichTextEmpty(stem) ||
      (answerKey !== null && !isRichTextEmpty(answerKey)) ||
      getFilledOptions([...options, ...matchLeftItems, ...matchRightItems]).length > 0,
  );
}

export function findQuestion(root: Question, questionId: string): Question | undefined {
  return flattenQuestion(root).find(({ id }) => id === questionId);
}

function findParentQuestion(root: Question, questionId: string): Question | undefined {
  return flattenQuestion(root).find((parent) =>
    getChildQuestions(parent).some(({ id }) => id === questionId),
  );
}

/** Returns `question`, or for a group its first descendant that has a type and marks of its own. */
export function getFirstLeaf(question: Question): Question {
  const [firstChild] = getChildQuestions(question);
  return firstChild ? getFirstLeaf(firstChild) : question;
}

function replaceChildren(question: Question, children: Question[]): Question {
  return { ...question, [question.alternatives.length > 0 ? 'alternatives' : 'parts']: children };
}

/** Applies `transform` to `root` and to each descendant, children first. */
export function mapQuestions(
  root: Question,
  transform: (question: Question) => Question,
): Question {
  const children = getChildQuestions(root).map((child) => mapQuestions(child, transform));
  return transform(replaceChildren(root, children));
}

export function updateQuestion(
  root: Question,
  questionId: string,
  updater: (question: Question) => Question,
): Question {
  return mapQuestions(root, (question) =>
    question.id === questionId ? updater(question) : question,
  );
}

/** Creates an empty question with the type, marks and answer space of `previous`. */
export function createFollowingQuestion(previous: Question, generateId: GenerateId): Question {
  const { type, answerSpace } = getFirstLeaf(previous);
  const marks = calculateQuestionMarks(previous);
  return createEmptyQuestion(generateId, { type, answerSpace, ...(marks > 0 && { marks }) });
}

function isWrittenType(type: QuestionType): boolean {
  return type === 'short' || type === 'long';
}

/** Gives `style` to each short or long question in `root` that has no answer space. */
export function addAnswerSpace(root: Question, style: Question['answerSpace']['style']): Question {
  return mapQuestions(root, (question) =>
    isWrittenType(question.type) && question.answerSpace.style === 'none'
      ? { ...question, answerSpace: { ...question.answerSpace, style } }
      : question,
  );
}

/**
 * Sets `type`. `writtenSpaceStyle` is the answer space that the section gives to written answers;
 * unless the teacher has chosen another style, only short and long questions have it.
 */
export function changeQuestionType(
  question: Question,
  type: QuestionType,
  writtenSpaceStyle: Question['answerSpace']['style'],
): Question {
  const { answerSpace } = question;
  const getDefaultStyle = (questionType: QuestionType): typeof writtenSpaceStyle =>
    isWrittenType(questionType) ? writtenSpaceStyle : 'none';
  return answerSpace.style === getDefaultStyle(question.type)
    ? { ...question, type, answerSpace: { ...answerSpace, style: getDefaultStyle(type) } }
    : { ...question, type };
}

/** The fields that tie `question` to its position, and so stay when its content moves. */
function pickIdentity({
  id,
  hasPageBreakBefore,
  bankQuestionId,
}: Question): Pick<Question, 'id' | 'hasPageBreakBefore' | 'bankQuestionId'> {
  return { id, hasPageBreakBefore, bankQuestionId };
}

/** Splits `question` into an empty group with its identity and a child with its content. */
function splitQuestion(
  question: Question,
  generateId: GenerateId,
): { group: Question; child: Question } {
  const emptyQuestion = createFollowingQuestion(question, generateId);
  return {
    group: { ...emptyQuestion, ...pickIdentity(question) },
    child: { ...question, ...pickIdentity(emptyQuestion) },
  };
}

/** The first part takes over the type, marks, options and key; the stem stays as the lead-in. */
export function addPart(
  question: Question,
  generateId: GenerateId,
  fixedMarksIds?: FixedMarksIds,
): Question {
  const lastPart = question.parts.at(-1);
  if (lastPart) {
    const parts = [...question.parts, createFollowingQuestion(lastPart, generateId)];
    return replaceParts(question, parts, fixedMarksIds);
  }
  const { group, child } = splitQuestion(question, generateId);
  return { ...group, stem: question.stem, parts: [{ ...child, stem: createRichText() }] };
}

function appendAlternative(question: Question, generateId: GenerateId): Question {
  const alternative = createFollowingQuestion(question, generateId);
  if (question.alternatives.length > 0)
    return { ...question, alternatives: [...question.alternatives, alternative] };
  const { group, child } = splitQuestion(question, generateId);
  return { ...group, alternatives: [child, alternative] };
}

/** Adds an alternative with equal marks. One that is added to an alternative joins its group. */
export function addAlternative(
  root: Question,
  questionId: string,
  generateId: GenerateId,
): Question {
  const parent = findParentQuestion(root, questionId);
  const targetId = parent && parent.alternatives.length > 0 ? parent.id : questionId;
  return updateQuestion(root, targetId, (question) => appendAlternative(question, generateId));
}

/** Replaces `group` by its only remaining alternative, keeping any lead-in above that stem. */
function unwrapAlternative(group: Question, alternative: Question): Question {
  const stems = [group.stem, alternative.stem].filter((stem) => !isRichTextEmpty(stem));
  const stem = createRichText(stems.flatMap(({ content }) => content));
  return { ...alternative, ...pickIdentity(group), stem };
}

function removeAlternative(group: Question, alternative: Question): Question {
  const alternatives = group.alternatives.filter((other) => other !== alternative);
  const [first] = alternatives;
  return first && alternatives.length === 1
    ? unwrapAlternative(group, first)
    : { ...group, alternatives };
}

/** Removing a part that has no text reverses `addPart`. */
function removePart(group: Question, part: Question, fixedMarksIds?: FixedMarksIds): Question {
  const parts = group.parts.filter((other) => other !== part);
  const isUnused = isRichTextEmpty(part.stem) && !isQuestionGroup(part);
  if (parts.length > 0)
    return isUnused ? replaceParts(group, parts, fixedMarksIds) : { ...group, parts };
  return isUnused
    ? { ...part, ...pickIdentity(group), stem: group.stem }
    : { ...group, parts, attemptCount: null };
}

export function removeChildQuestion(
  root: Question,
  questionId: string,
  fixedMarksIds?: FixedMarksIds,
): Question {
  return mapQuestions(root, (parent) => {
    const child = getChildQuestions(parent).find(({ id }) => id === questionId);
    if (!child) return parent;
    return parent.alternatives.length > 0
      ? removeAlternative(parent, child)
      : removePart(parent, child, fixedMarksIds);
  });
}

/** Swaps a part or alternative with its sibling above (-1) or below (1). */
export function moveChildQuestion(root: Question, questionId: string, step: -1 | 1): Question {
  return mapQuestions(root, (parent) => {
    const children = [...getChildQuestions(parent)];
    const index = children.findIndex(({ id }) => id === questionId);
    if (index < 0 || !children[index + step]) return parent;
    children.splice(index + step, 0, ...children.splice(index, 1));
    return replaceChildren(parent, children);
  });
}
