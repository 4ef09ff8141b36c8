import type { GenerateId } from '@/lib/common/ids';

import type { Paper, SectionItem } from './paper';
import { findItem, insertItems } from './paperEdits';
import type { Question, QuestionOption } from './question';

/**
 * Copies `question` with new ids throughout and its keys remapped to them. Rich text, figures and
 * picture files are immutable, so sharing them leaves the copy independent.
 */
export function copyQuestion(question: Question, generateId: GenerateId): Question {
  const newOptionIds = new Map<string | null | undefined, string>();

  function copyOption(option: QuestionOption): QuestionOption {
    const id = generateId();
    newOptionIds.set(option.id, id);
    return { ...option, id };
  }

  const options = question.options.map(copyOption);
  const matchLeftItems = question.matchLeftItems.map(copyOption);
  const matchRightItems = question.matchRightItems.map(copyOption);
  const matchPairs = question.matchLeftItems.flatMap(({ id }) => {
    const rightId = newOptionIds.get(question.matchKey[id]);
    return rightId ? [[newOptionIds.get(id), rightId]] : [];
  });

  return {
    ...question,
    id: generateId(),
    options,
    correctOptionId: newOptionIds.get(question.correctOptionId) ?? null,
    matchLeftItems,
    matchRightItems,
    matchKey: Object.fromEntries(matchPairs),
    parts: question.parts.map((part) => copyQuestion(part, generateId)),
    alternatives: question.alternatives.map((choice) => copyQuestion(choice, generateId)),
  };
}

function copyItem(item: SectionItem, generateId: GenerateId): SectionItem {
  return item.kind === 'question' ? copyQuestion(item, generateId) : { ...item, id: generateId() };
}

/** Inserts a copy after the item. A copied question starts a new one, so it has no bank link. */
export function duplicateItem(paper: Paper, itemId: string, generateId: GenerateId): Paper {
  const found = findItem(paper, itemId);
  if (!found) return paper;
  const copy = copyItem(found.item, generateId);
  const unlinkedCopy = copy.kind === 'question' ? { ...copy, bankQuestionId: null } : copy;
  return insertItems(paper, found.sectionId, [unlinkedCopy], found.index + 1);
}

export function copyPaper(paper: Paper, generateId: GenerateId, createdAt: number): Paper {
  const sections = paper.sections.map((section) => ({
    ...section,
    id: generateId(),
    items: section.items.map((item) => copyItem(item, generateId)),
  }));
  return { ...paper, id: generateId(), sections, createdAt, updatedAt: createdAt };
}
