/** Stage 6: a draft becomes a question, with its type, marks and key. */
import type { GenerateId } from '@/lib/common/ids';
import { createEmptyQuestion, type Question, type QuestionOption } from '@/lib/paper/question';
import type { Draft, DraftMatch, ParseContext } from '@/lib/questionImport/draft/draft';
import { isOptionLetter } from '@/lib/questionImport/labels/itemLabel';
import { findNamedType } from '@/lib/questionImport/labels/wording';
import { hasBlank, joinTexts, type Line } from '@/lib/questionImport/text/line';
import { writeRichText } from '@/lib/questionImport/text/writeLines';

import { separateAnswerSpace } from './answerSpace';
import { distributeAnswers } from './distributeAnswers';
import { resolveAnswers, writeAnswerKey } from './resolveAnswers';
import { resolveOption } from './resolveOption';
import { areSharesUneven, findStatedTotal, sharePartMarks } from './shareMarks';
import { buildTrueFalseFields } from './trueFalse';

export interface BuildContext extends Pick<ParseContext, 'namedType' | 'chosenType' | 'warnings'> {
  generateId: GenerateId;
}

const DEFAULT_MARKS = 1;
const MIN_LONG_ANSWER_MARKS = 4;

function buildOption(lines: Line[], { generateId }: BuildContext): QuestionOption {
  return { id: generateId(), content: writeRichText(lines) };
}

function buildMcqFields(
  { options: draftOptions, answers }: Draft,
  context: BuildContext,
): Partial<Question> {
  const options = draftOptions.map(({ lines }) => buildOption(lines, context));
  const { value, answerKey } = resolveAnswers(answers, (lines) =>
    resolveOption(lines, draftOptions),
  );
  const tickedIndexes = draftOptions.flatMap(({ isTicked }, index) => (isTicked ? index : []));
  const [index = -1, ...otherIndexes] = new Set(
    value === null ? tickedIndexes : [value, ...tickedIndexes],
  );
  const correctOptionId = (otherIndexes.length === 0 && options[index]?.id) || null;
  if (correctOptionId) context.warnings.delete('emphasizedOption');
  else if (index >= 0 || answers.some(({ isSolution }) => !isSolution))
    context.warnings.add('unclearAnswer');
  return { type: 'mcq', options, correctOptionId, answerKey };
}

function buildMatchFields(
  { leftItems, rightItems, pairs }: DraftMatch,
  context: BuildContext,
): Partial<Question> {
  const matchLeftItems = leftItems.map((line) => buildOption([line], context));
  const matchRightItems = rightItems.map((line) => buildOption([line], context));
  const idPairs = pairs.map(
    ([left, right]) => [matchLeftItems[left]?.id ?? '', matchRightItems[right]?.id ?? ''] as const,
  );
  return { type: 'match', matchLeftItems, matchRightItems, matchKey: Object.fromEntries(idPairs) };
}

function buildWrittenFields(
  draft: Draft,
  marks: number,
  { namedType, warnings }: BuildContext,
): Partial<Question> {
  if (draft.answers.some(({ lines }) => isOptionLetter(joinTexts(lines))))
    warnings.add('noOptions');
  const answerKey = writeAnswerKey(draft.answers);
  if (draft.stem.some(hasBlank)) return { type: 'fillBlank', answerKey };
  const isLong = namedType === 'long' || (namedType !== 'short' && marks >= MIN_LONG_ANSWER_MARKS);
  return { type: isLong ? 'long' : 'short', answerKey };
}

/** Decides the type, and returns it with the fields that belong to it. */
function buildTypeFields(draft: Draft, marks: number, context: BuildContext): Partial<Question> {
  if (draft.match) return buildMatchFields(draft.match, context);
  if (draft.options.length > 0) return buildMcqFields(draft, context);
  const { chosenType, namedType } = context;
  if (chosenType && chosenType !== 'trueFalse') return buildWrittenFields(draft, marks, context);
  const namedTypes = [chosenType, namedType, findNamedType(joinTexts(draft.stem))];
  return (
    buildTrueFalseFields(draft, namedTypes.includes('trueFalse')) ??
    buildWrittenFields(draft, marks, context)
  );
}

function buildSingleQuestion(source: Draft, marks: number, context: BuildContext): Question {
  const { draft, answerSpace } = separateAnswerSpace(source);
  return createEmptyQuestion(context.generateId, {
    stem: writeRichText(draft.stem),
    marks,
    ...(answerSpace && { answerSpace }),
    ...buildTypeFields(draft, marks, context),
    ...(context.chosenType && { type: context.chosenType }),
  });
}

/** `inheritedMarks` apply when the draft states none: the section's, or a share of the group's. */
export function buildQuestion(
  draft: Draft,
  inheritedMarks: number | null,
  context: BuildContext,
): Question {
  const total = findStatedTotal(draft) ?? inheritedMarks;
  if (draft.parts.length + draft.alternatives.length === 0)
    return buildSingleQuestion(draft, total ?? DEFAULT_MARKS, context);

  const children = distributeAnswers(draft);
  const childContext = {
    ...context,
    namedType: findNamedType(joinTexts(draft.stem)) ?? context.namedType,
  };
  const group = createEmptyQuestion(context.generateId, {
    stem: writeRichText(draft.stem),
    attemptCount: draft.attemptCount,
  });
  if (draft.alternatives.length > 0)
    return {
      ...group,
      alternatives: children.map((child) => buildQuestion(child, total, childContext)),
    };

  const partMarks = sharePartMarks(draft, total);
  if (areSharesUneven(draft, partMarks)) context.warnings.add('unevenMarks');
  const parts = children.map((child, index) =>
    buildQuestion(child, partMarks[index] ?? null, childContext),
  );
  return { ...group, parts };
}
