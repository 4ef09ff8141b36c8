import { calculateQuestionMarks, formatMarks } from '@/lib/paper/marks';
import { getChildQuestions, type Question } from '@/lib/paper/question';
import { createParagraph, createText } from '@/lib/richText/builders';
import type { BlockNode, InlineNode, ParagraphNode, TabStop } from '@/lib/richText/types';

import {
  addHangingLabel,
  formatTextBlock,
  getPrintedBlocks,
  isStartAlignedParagraph,
  TAB,
} from './blockFormatting';
import { separateTallImages } from './imageBlocks';
import { calculateLabelWidthPt, formatPartLabel } from './itemLabels';
import { buildMatchBlocks } from './matchBlocks';
import { buildOptionBlocks } from './optionBlocks';
import type { PrintContext } from './printContext';

const NO_BREAK_SPACE = '\u00A0';

interface QuestionPosition {
  /** Where the question's text starts, from the column's edge. */
  startPt: number;
  /** The number of part levels around the question. */
  partDepth: number;
  /** Set on an alternative whose marks are already printed beside the first one. */
  omitsMarks?: boolean;
}

function getStemBlocks({ stem }: Question): BlockNode[] {
  return getPrintedBlocks(stem).flatMap(separateTallImages);
}

/** True for a line of text that a suffix can follow: no typed tabs, and not an image alone. */
function acceptsSuffix(block: BlockNode): block is ParagraphNode {
  if (!isStartAlignedParagraph(block) || !block.content) return false;
  const lastNode = block.content.at(-1);
  const endsWithDisplayEquation = lastNode?.type === 'equation' && lastNode.attrs.isDisplay;
  const hasText = block.content.some(({ type }) => type !== 'figure' && type !== 'picture');
  return hasText && !endsWithDisplayEquation && !block.content.some(({ type }) => type === 'tab');
}

/** Ends the last line of text in `blocks` with `note`, and sets `marks` in the gutter beside it. */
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
    const index = paragraph ? blocks.lastIndexOf(paragraph) : blocks.length;
    stemBlocks[index] = createParagraph([...(paragraph?.content ?? []), ...suffix], {
      ...paragraph?.attrs,
      tabStops,
    });
  }
  return stemBlocks.map((block) => formatTextBlock(block, { endIndentPt: context.marksGutterPt }));
}

function buildSingleQuestionBlocks(
  question: Question,
  position: QuestionPosition,
  context: PrintContext,
): BlockNode[] {
  const { type, answerSpace } = question;
  const note =
    type === 'trueFalse'
      ? `(${[context.t('true'), '/', context.t('false')].join(NO_BREAK_SPACE)})`
      : undefined;
  const blocks = finishStem(
    getStemBlocks(question),
    { note, marks: position.omitsMarks ? undefined : question.marks },
    context,
  );

  if (type === 'mcq') blocks.push(...buildOptionBlocks(question, position.startPt, context));
  if (type === 'match') blocks.push(...buildMatchBlocks(question, context));
  if (answerSpace.style !== 'none') {
    blocks.push({
      type: 'answerSpace',
      attrs: { style: answerSpace.style, heightPt: answerSpace.heightPt, keepWithNext: false },
    });
  }
  return blocks;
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
    (alternative) =>
      getChildQuestions(alternative).length === 0 && alternative.marks === alternatives[0]?.marks,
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

function buildPartBlocks(
  question: Question,
  { startPt, partDepth }: QuestionPosition,
  context: PrintContext,
): BlockNode[] {
  const { parts, attemptCount } = question;
  const widthPt = calculateLabelWidthPt(parts.length, context);
  const partBlocks = parts.flatMap((part, index) => {
    const blocks = buildQuestionBlocks(
      part,
      { startPt: startPt + widthPt, partDepth: partDepth + 1 },
      context,
    );
    return addHangingLabel(
      formatPartLabel(index, partDepth, context.layout.labelLanguage),
      blocks,
      {
        startPt,
        widthPt,
      },
    );
  });
  if (attemptCount === null || attemptCount >= parts.length) return partBlocks;

  const instruction = createParagraph([
    createText(context.t('attemptParts', { count: attemptCount }), 'italic'),
  ]);
  return [
    ...finishStem([instruction], { marks: calculateQuestionMarks(question) }, context),
    ...partBlocks,
  ];
}

/** Builds everything that is printed after a question's number or a part's label. */
export function buildQuestionBlocks(
  question: Question,
  position: QuestionPosition,
  context: PrintContext,
): BlockNode[] {
  if (getChildQuestions(question).length === 0)
    return buildSingleQuestionBlocks(question, position, context);

  const leadIn = finishStem(getStemBlocks(question), {}, context);
  return question.alternatives.length > 0
    ? [...leadIn, ...buildAlternativeBlocks(question.alternatives, position, context)]
    : [...leadIn, ...buildPartBlocks(question, position, context)];
}
