import { calculateQuestionMarks, formatMarks } from '@/lib/paper/marks';
import { isQuestionGroup, type Question } from '@/lib/paper/question';
import { GRID_SQUARE_PT } from '@/lib/richText/attributes';
import { createOrderedList, createParagraph, createText } from '@/lib/richText/builders';
import type { BlockNode, InlineNode, ParagraphNode, TabStop } from '@/lib/richText/types';

import {
  addHangingLabel,
  addLabelLine,
  formatTextBlock,
  isStartAlignedParagraph,
  TAB,
  type TextPosition,
} from './blockFormatting';
import { calculateLabelWidthPt, formatBracketedLabel, getPartNumberStyle } from './itemLabels';
import { buildMatchBlocks } from './matchBlocks';
import { buildOptionBlocks } from './optionBlocks';
import type { PrintContext } from './printContext';
import { buildTextBlocks, fitTables, isDisplayParagraph } from './textBlocks';

const NO_BREAK_SPACE = '\u00A0';

interface QuestionPosition extends TextPosition {
  /** The number of part levels around the question. */
  partDepth: number;
  /** Set on an alternative whose marks are already printed beside the first one. */
  omitsMarks?: boolean;
}

/** True for a line of text that a suffix can follow, which has no typed tabs. */
function acceptsSuffix(block: BlockNode): block is ParagraphNode {
  if (!isStartAlignedParagraph(block) || !block.content || isDisplayParagraph(block)) return false;
  return !block.content.some(({ type }) => type === 'tab');
}

/**
 * Ends the last line of text in `blocks` with `note`, and sets `marks` in the gutter beside it.
 * Without such a line, they go on the line of the question's number.
 */
function finishStem(
  blocks: BlockNode[],
  { note, marks }: { note?: string; marks?: number },
  context: PrintContext,
): BlockNode[] {
  const showsMarks = marks !== undefined && context.layout.showsMarks;
  const suffix: InlineNode[] = [
    ...(note ? [createText(` ${note}`)] : []),
    ...(showsMarks ? [TAB, createText(`[${formatMarks(marks)}]`)] : []),
  ];
  const tabStops: TabStop[] = showsMarks
    ? [{ positionPt: context.columnWidthPt, align: 'right' }]
    : [];
  const stemBlocks = [...blocks];

  if (suffix.length > 0) {
    const paragraph = blocks.findLast(acceptsSuffix);
    const finishedParagraph = createParagraph([...(paragraph?.content ?? []), ...suffix], {
      ...paragraph?.attrs,
      tabStops,
    });
    if (paragraph) stemBlocks[blocks.lastIndexOf(paragraph)] = finishedParagraph;
    else stemBlocks.unshift(finishedParagraph);
  }
  return stemBlocks.map((block) => formatTextBlock(block, { endIndentPt: context.marksGutterPt }));
}

/** A grid is a whole number of squares high, because Word divides its height between the rows. */
function buildAnswerSpace({ answerSpace }: Question): BlockNode[] {
  const { style } = answerSpace;
  if (style === 'none') return [];
  const heightPt =
    style === 'grid'
      ? Math.round(answerSpace.heightPt / GRID_SQUARE_PT) * GRID_SQUARE_PT
      : answerSpace.heightPt;
  return [{ type: 'answerSpace', attrs: { style, heightPt, keepWithNext: false } }];
}

function buildSingleQuestionBlocks(
  question: Question,
  position: QuestionPosition,
  context: PrintContext,
): BlockNode[] {
  const { type } = question;
  const note =
    type === 'trueFalse'
      ? `(${[context.t('true'), '/', context.t('false')].join(NO_BREAK_SPACE)})`
      : undefined;
  const marks = position.omitsMarks ? undefined : question.marks;
  const stemBlocks = finishStem(buildTextBlocks(question.stem), { note, marks }, context);
  const blocks = fitTables(stemBlocks, position.listIndentPt, context);

  if (type === 'mcq') blocks.push(...buildOptionBlocks(question, position.startPt, context));
  if (type === 'match') blocks.push(...buildMatchBlocks(question, position, context));
  return [...blocks, ...buildAnswerSpace(question)];
}

function buildAlternativeBlocks(
  alternatives: Question[],
  position: QuestionPosition,
  context: PrintContext,
): BlockNode[] {
  const separator = createParagraph([createText(context.t('or'), 'bold')], {
    align: 'center',
    endIndentPt: context.marksGutterPt,
  });
  const sharesMarks = alternatives.every(
    (alternative) => !isQuestionGroup(alternative) && alternative.marks === alternatives[0]?.marks,
  );

  return alternatives.flatMap((alternative, index) => [
    ...(index > 0 ? [separator] : []),
    ...buildQuestionBlocks(
      alternative,
      { ...position, omitsMarks: sharesMarks && index > 0 },
      context,
    ),
  ]);
}

/** Parts are a list, which Word renumbers, wherever a list can set them. */
function buildPartBlocks(
  parts: Question[],
  position: QuestionPosition,
  startsOwnLine: boolean,
  context: PrintContext,
): BlockNode[] {
  const { startPt, partDepth } = position;
  const numberStyle = getPartNumberStyle(partDepth, context.layout.labelLanguage);
  // Word does not renumber Devanagari letters.
  const isList =
    startsOwnLine && startPt === position.listIndentPt && numberStyle !== 'devanagariAlpha';
  const widthPt = calculateLabelWidthPt(parts.length, context);
  const partPosition = {
    startPt: startPt + widthPt,
    listIndentPt: position.listIndentPt + (isList ? widthPt : 0),
    partDepth: partDepth + 1,
  };
  const items = parts.map((part) => buildQuestionBlocks(part, partPosition, context));

  if (isList)
    return [
      createOrderedList(items.map(addLabelLine), {
        numberStyle,
        labelPattern: '(%)',
        indentPt: widthPt,
      }),
    ];
  return items.flatMap((blocks, index) =>
    addHangingLabel(formatBracketedLabel(index, numberStyle), blocks, { startPt, widthPt }),
  );
}

function buildAttemptInstruction(question: Question, context: PrintContext): BlockNode[] {
  const { parts, attemptCount } = question;
  if (attemptCount === null || attemptCount >= parts.length) return [];
  const instruction = createParagraph([
    createText(context.t('attemptParts', { count: attemptCount }), 'italic'),
  ]);
  return finishStem([instruction], { marks: calculateQuestionMarks(question) }, context);
}

/** Builds everything that is printed after a question's number or a part's label. */
export function buildQuestionBlocks(
  question: Question,
  position: QuestionPosition,
  context: PrintContext,
): BlockNode[] {
  if (!isQuestionGroup(question)) return buildSingleQuestionBlocks(question, position, context);

  const stemBlocks = finishStem(buildTextBlocks(question.stem), {}, context);
  const leadIn = fitTables(stemBlocks, position.listIndentPt, context);
  if (question.alternatives.length > 0)
    return [...leadIn, ...buildAlternativeBlocks(question.alternatives, position, context)];
  leadIn.push(...buildAttemptInstruction(question, context));
  return [...leadIn, ...buildPartBlocks(question.parts, position, leadIn.length > 0, context)];
}
