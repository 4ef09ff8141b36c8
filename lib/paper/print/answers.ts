import { getFilledOptions, isQuestionGroup, type Question } from '@/lib/paper/question';
import { createParagraph, createRichText, createText } from '@/lib/richText/builders';
import type { BlockNode } from '@/lib/richText/types';

import { getPrintedBlocks } from './blockFormatting';
import {
  formatLetterLabel,
  formatOptionLabel,
  formatRomanLabel,
  listLabeledLeaves,
} from './itemLabels';
import { arrangeMatchColumns } from './matchBlocks';
import type { PrintContext } from './printContext';

function formatMatchAnswer(question: Question, context: PrintContext): string | null {
  const { leftItems, rightItems } = arrangeMatchColumns(question);
  const rightIndexes = leftItems.map((leftItem) =>
    rightItems.findIndex(({ id }) => id === question.matchKey[leftItem.id]),
  );
  if (rightIndexes.every((index) => index < 0)) return null;
  return rightIndexes
    .map(
      (rightIndex, leftIndex) =>
        `${formatLetterLabel(leftIndex, context.layout.labelLanguage)} – ${rightIndex < 0 ? '?' : formatRomanLabel(rightIndex)}`,
    )
    .join(',  ');
}

/** The key of an MCQ, true/false or match question in its printed labels, or `null`. */
export function formatObjectiveAnswer(question: Question, context: PrintContext): string | null {
  switch (question.type) {
    case 'mcq': {
      const optionIndex = getFilledOptions(question.options).findIndex(
        ({ id }) => id === question.correctOptionId,
      );
      return optionIndex < 0 ? null : formatOptionLabel(optionIndex, context);
    }
    case 'trueFalse':
      return question.trueFalseKey === null
        ? null
        : context.t(question.trueFalseKey ? 'true' : 'false');
    case 'match':
      return formatMatchAnswer(question, context);
    default:
      return null;
  }
}

export function getWorkedAnswerBlocks({ answerKey }: Question): BlockNode[] {
  return answerKey ? getPrintedBlocks(answerKey) : [];
}

function buildAnswerBlocks(question: Question, context: PrintContext): BlockNode[] {
  const objectiveAnswer = formatObjectiveAnswer(question, context);
  return [
    ...(objectiveAnswer ? [createParagraph(objectiveAnswer)] : []),
    ...getWorkedAnswerBlocks(question),
  ];
}

/** Puts each answer in place of its stem, so the key prints with the paper's labels and marks. */
export function replaceStemsWithAnswers(question: Question, context: PrintContext): Question {
  const isGroup = isQuestionGroup(question);
  const blocks = isGroup ? [] : buildAnswerBlocks(question, context);
  if (!isGroup && blocks.length === 0)
    blocks.push(createParagraph([createText(context.t('noKey'), 'italic')]));

  return {
    ...question,
    type: 'short',
    stem: createRichText(blocks),
    answerSpace: { ...question.answerSpace, style: 'none' },
    hasPageBreakBefore: false,
    parts: question.parts.map((part) => replaceStemsWithAnswers(part, context)),
    alternatives: question.alternatives.map((alternative) =>
      replaceStemsWithAnswers(alternative, context),
    ),
  };
}

/** Lists the questions and parts that have no key, as "7" or "36(c)". */
export function findLabelsWithoutKey(questions: Question[], context: PrintContext): string[] {
  const labels = questions
    .map((question) => ({ question, label: String(context.questionNumbers.get(question.id)) }))
    .flatMap((root) => listLabeledLeaves(root, context.layout.labelLanguage))
    .filter(({ question }) => buildAnswerBlocks(question, context).length === 0)
    .map(({ label }) => label);
  return [...new Set(labels)];
}
