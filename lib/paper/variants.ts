import { shuffleWithSeed } from '@/lib/common/seededShuffle';
import { formatListNumber } from '@/lib/richText/listLabels';

import { isOptionOrderLocked } from './optionOrder';
import { relabelSolution } from './optionReferences';
import type { Paper, Section, SectionItem } from './paper';
import { getFilledOptions, type Question } from './question';
import { mapQuestions } from './questionEdits';

export const MAX_VARIANT_COUNT = 4;
const MAX_SHUFFLE_ATTEMPT_COUNT = 32;

export function formatVariantLetter(variantIndex: number): string {
  return formatListNumber(variantIndex + 1, 'upperAlpha');
}

/** Gives each variant an order of its own, as far as the item count allows. */
function shuffleForVariant<Item>(items: Item[], seed: string, variantIndex: number): Item[] {
  const orders = [items];
  for (
    let attempt = 0;
    attempt < MAX_SHUFFLE_ATTEMPT_COUNT && orders.length <= variantIndex;
    attempt++
  ) {
    const candidate = shuffleWithSeed(items, `${seed}:${attempt}`);
    const isUsed = orders.some((order) => order.every((item, index) => item === candidate[index]));
    if (!isUsed) orders.push(candidate);
  }
  return orders[variantIndex % orders.length] ?? items;
}

function shuffleOptions(question: Question, paper: Paper, variantIndex: number): Question {
  if (question.type !== 'mcq' || isOptionOrderLocked(question)) return question;
  const options = shuffleForVariant(
    getFilledOptions(question.options),
    `${paper.shuffleSeed}:${question.id}`,
    variantIndex,
  );
  const answerKey = relabelSolution(question, options, paper.layout.optionLabelStyle);
  return { ...question, options, answerKey };
}

/** Equal for questions with the same type and marks, part by part. */
function getStructureKey(question: Question): string {
  if (question.alternatives.length > 0)
    return [...new Set(question.alternatives.map(getStructureKey))].join('|');
  if (question.parts.length > 0)
    return `${question.attemptCount}(${question.parts.map(getStructureKey).join()})`;
  return `${question.type}:${question.marks}`;
}

/** Groups the questions that may trade positions. None moves across a directions block. */
function groupExchangeableQuestions(items: SectionItem[]): Map<string, Question[]> {
  const groups = new Map<string, Question[]>();
  let directionsId = '';
  for (const item of items) {
    if (item.kind === 'directions') {
      directionsId = item.id;
    } else {
      const groupKey = `${directionsId}:${getStructureKey(item)}`;
      groups.set(groupKey, [...(groups.get(groupKey) ?? []), item]);
    }
  }
  return groups;
}

function shuffleSection(section: Section, paper: Paper, variantIndex: number): Section {
  const replacements = new Map<SectionItem, Question>();
  for (const [groupKey, questions] of groupExchangeableQuestions(section.items)) {
    const shuffledQuestions = shuffleForVariant(
      questions,
      `${paper.shuffleSeed}:${section.id}:${groupKey}`,
      variantIndex,
    );
    questions.forEach((question, index) => {
      const replacement = mapQuestions(shuffledQuestions[index] ?? question, (node) =>
        shuffleOptions(node, paper, variantIndex),
      );
      // A page break belongs to the position, so every set has the same page structure.
      replacements.set(question, {
        ...replacement,
        hasPageBreakBefore: question.hasPageBreakBefore,
      });
    });
  }
  return { ...section, items: section.items.map((item) => replacements.get(item) ?? item) };
}

/** Returns the paper as set `variantIndex` prints it. Index 0 is the teacher's own order. */
export function buildPaperVariant(paper: Paper, variantIndex: number): Paper {
  if (variantIndex === 0) return paper;
  return {
    ...paper,
    sections: paper.sections.map((section) => shuffleSection(section, paper, variantIndex)),
  };
}
