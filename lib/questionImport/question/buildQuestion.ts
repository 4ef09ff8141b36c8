/** The fifth stage: a draft becomes a question, with its type, marks and key. */
import type { GenerateId } from '@/lib/common/ids';
import { createEmptyQuestion, type Question, type QuestionOption } from '@/lib/paper/question';
import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';
import { isRichTextEmpty } from '@/lib/richText/traversal';

import type { Draft, DraftMatch, ParseContext } from './draft';
import {
  distributeAnswers,
  resolveOption,
  resolveTruthValue,
  type ResolvedAnswer,
} from './resolveAnswer';
import { findStatedTotal, sharePartMarks } from './shareMarks';
import { separateTruthValue } from './trailingTruthValue';
import type { Answer } from '../labels/answerLabel';
import { findNamedType } from '../labels/wording';
import { hasBlank, joinTexts, removeMatch, type Line } from '../text/line';
import { continuesSentence, writeRichText } from '../text/writeLines';

export interface BuildContext extends Pick<ParseContext, 'namedType' | 'chosenType' | 'warnings'> {
  generateId: GenerateId;
}

const DEFAULT_MARKS = 1;
const MIN_LONG_ANSWER_MARKS = 4;
const TRUE_FALSE = '(?:true ?(?:or|/) ?false|T ?/ ?F|(?:सत्य|सही) ?(?:/|या) ?(?:असत्य|गलत))';
/** Printing adds this label again. */
const TRUE_FALSE_LABEL = new RegExp(
  `^${TRUE_FALSE} ?[:?.–—-](?= *\\S)|[[(] ?${TRUE_FALSE}\\?? ?[\\])]\\.?|(?<=^|[.।] )${TRUE_FALSE}[?.]?$`,
  'i',
);

function buildOption(lines: Line[], { generateId }: BuildContext): QuestionOption {
  return { id: generateId(), content: writeRichText(lines) };
}

/** Resolves the answers that name a value. The key keeps all of their text unless they agree. */
function resolveAnswers<Value>(
  answers: Answer[],
  resolve: (lines: Line[]) => ResolvedAnswer<Value> | null,
): { value: Value | null; answerKey: Question['answerKey'] } {
  const results = answers.map(({ lines, isSolution }) => {
    const isBareLabel =
      /^\(?\S\)?\.?$/.test(lines[0]?.text ?? '') && /\D/.test(lines[0]?.text ?? '');
    return isSolution && !(isBareLabel && answers.length === 1) ? null : resolve(lines);
  });
  const [value = null, ...otherValues] = new Set(
    results.flatMap((result) => (result ? [result.value] : [])),
  );
  const isAgreed = otherValues.length === 0;
  const keyLines = answers.flatMap(({ lines }, index) =>
    ((isAgreed && results[index]?.remainder) || lines).map((line, lineIndex) =>
      lineIndex === 0 ? { ...line, followsGap: true } : line,
    ),
  );
  const answerKey = writeRichText(keyLines);
  return {
    value: isAgreed ? value : null,
    answerKey: isRichTextEmpty(answerKey) ? null : answerKey,
  };
}

function buildChoiceFields(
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

function buildWrittenFields(draft: Draft, marks: number, context: BuildContext): Partial<Question> {
  const { chosenType, namedType } = context;
  const isNamedTrueFalse = [chosenType, namedType, findNamedType(joinTexts(draft.stem))].includes(
    'trueFalse',
  );
  const { stem, answers } = separateTruthValue(draft, isNamedTrueFalse);
  const truth = resolveAnswers(answers, (lines) => resolveTruthValue(lines, isNamedTrueFalse));
  if ((chosenType ?? 'trueFalse') === 'trueFalse' && (isNamedTrueFalse || truth.value !== null)) {
    const statement = writeRichText(stem.map((line) => removeMatch(line, TRUE_FALSE_LABEL)));
    return {
      type: 'trueFalse',
      stem: statement,
      trueFalseKey: truth.value,
      answerKey: truth.answerKey,
    };
  }
  const { answerKey } = resolveAnswers(answers, () => null);
  if (stem.some(hasBlank)) return { type: 'fillBlank', answerKey };
  const isLong = namedType === 'long' || (namedType !== 'short' && marks >= MIN_LONG_ANSWER_MARKS);
  return { type: isLong ? 'long' : 'short', answerKey };
}

function isAnswerSpace({ text, block }: Line): boolean {
  return block?.type === 'answerSpace' || /^_[_\s.]*$/.test(text);
}

/** Ruled lines under a question, or after "Ans:", are space for the pupil. */
function separateAnswerSpace(draft: Draft): { draft: Draft; fields: Partial<Question> } {
  const spaceLines = [...draft.stem, ...draft.answers.flatMap(({ lines }) => lines)].filter(
    isAnswerSpace,
  );
  const keepText = (lines: Line[]): Line[] =>
    lines.filter((line) => line.text && !isAnswerSpace(line));
  const answers = draft.answers
    .map((answer) => ({ ...answer, lines: keepText(answer.lines) }))
    .filter(({ lines }) => lines.length > 0);
  const [previous, lastLine] = draft.stem.slice(-2);
  const isWrappedBlank =
    spaceLines.length === 1 && previous && lastLine && continuesSentence(previous, lastLine);
  if (spaceLines.length === 0 || isWrappedBlank)
    return { draft: { ...draft, answers }, fields: {} };

  const spaces = spaceLines.map(({ block }) =>
    block?.type === 'answerSpace'
      ? block.attrs
      : { style: 'lines' as const, heightPt: ANSWER_LINE_HEIGHT_PT },
  );
  const heightPt = spaces.reduce((sum, space) => sum + space.heightPt, 0);
  return {
    draft: { ...draft, answers, stem: keepText(draft.stem) },
    fields: { answerSpace: { style: spaces[0]?.style ?? 'lines', heightPt } },
  };
}

function buildSingleQuestion(source: Draft, marks: number, context: BuildContext): Question {
  const { draft, fields } = separateAnswerSpace(source);
  const question = createEmptyQuestion(context.generateId, {
    stem: writeRichText(draft.stem),
    marks,
    ...fields,
  });
  if (draft.match) Object.assign(question, buildMatchFields(draft.match, context));
  else if (draft.options.length > 0) Object.assign(question, buildChoiceFields(draft, context));
  else Object.assign(question, buildWrittenFields(draft, marks, context));
  return { ...question, type: context.chosenType ?? question.type };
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
  const shares = partMarks.filter(
    (_, index) => children[index] && findStatedTotal(children[index]) === null,
  );
  const hasUnmarkedPart = partMarks.includes(null) && partMarks.some(Boolean);
  const isUneven = new Set(shares).size > 1 && draft.marks?.terms?.length !== children.length;
  if (hasUnmarkedPart || isUneven) context.warnings.add('unevenMarks');
  return {
    ...group,
    parts: children.map((child, index) =>
      buildQuestion(child, partMarks[index] ?? null, childContext),
    ),
  };
}
