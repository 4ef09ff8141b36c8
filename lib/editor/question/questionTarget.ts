import type { GenerateId } from '@/lib/common/ids';
import {
  calculateQuestionNumbers,
  getSectionQuestions,
  type Paper,
  type Section,
} from '@/lib/paper/paper';
import {
  findItem,
  findSection,
  removeItem,
  upsertItem,
  type ItemLocation,
} from '@/lib/paper/paperEdits';
import { createEmptyQuestion, type Question } from '@/lib/paper/question';
import { createFollowingQuestion, hasQuestionContent } from '@/lib/paper/questionEdits';

/** The id in the route of a question that is not in the paper yet. */
const NEW_QUESTION_ID = 'new';

/** The question that the form has open and its location in the paper. */
export interface QuestionTarget extends ItemLocation {
  question: Question;
  isNew: boolean;
}

export interface QuestionRouteParameters {
  questionId: string;
  /** The section at whose end a new question goes. */
  sectionId?: string;
}

/** An empty question at the end of `section`, like the one before it or as its template suggests. */
export function createNewTarget(section: Section, generateId: GenerateId): QuestionTarget {
  const lastQuestion = getSectionQuestions(section).at(-1);
  const question = lastQuestion
    ? createFollowingQuestion(lastQuestion, generateId)
    : createEmptyQuestion(generateId, section.questionDefaults);
  return { question, sectionId: section.id, index: section.items.length, isNew: true };
}

/** Returns `null` when the paper has no such question or section. */
export function findQuestionTarget(
  paper: Paper,
  { questionId, sectionId = '' }: QuestionRouteParameters,
  generateId: GenerateId,
): QuestionTarget | null {
  if (questionId !== NEW_QUESTION_ID) {
    const found = findItem(paper, questionId);
    if (found?.item.kind !== 'question') return null;
    return { question: found.item, sectionId: found.sectionId, index: found.index, isNew: false };
  }

  const section = findSection(paper, sectionId);
  return section && createNewTarget(section, generateId);
}

/** The section to go on to while the target is empty and follows all the suggested questions. */
export function findSuggestedSection(
  paper: Paper,
  { question, sectionId, index, isNew }: QuestionTarget,
): Section | null {
  const section = findSection(paper, sectionId);
  if (!isNew || hasQuestionContent(question) || index !== section?.items.length) return null;
  if (getSectionQuestions(section).length !== section.suggestedQuestionCount) return null;
  return paper.sections[paper.sections.indexOf(section) + 1] ?? null;
}

/** A new question is in the paper only while something is typed in it. */
export function storeQuestion(
  paper: Paper,
  { question, sectionId, index, isNew }: QuestionTarget,
): Paper {
  return isNew && !hasQuestionContent(question)
    ? removeItem(paper, question.id)
    : upsertItem(paper, sectionId, question, index);
}

/** The number that the target has, or will have once it is stored. */
export function calculateTargetNumber(
  paper: Paper,
  { sectionId, question, index }: QuestionTarget,
): number | undefined {
  const { sections } = upsertItem(paper, sectionId, question, index);
  return calculateQuestionNumbers(sections).get(question.id);
}
