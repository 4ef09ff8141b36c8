import type { MeasureWidths } from '@/lib/pagination/measureWidths';
import { getPaperQuestions, type Paper } from '@/lib/paper/paper';
import {
  flattenQuestion,
  getFilledOptions,
  type Question,
  type QuestionOption,
} from '@/lib/paper/question';
import { createParagraph } from '@/lib/richText/builders';
import type { BlockNode, InlineNode, TabStop } from '@/lib/richText/types';

import { addHangingLabel, formatTextBlock, getPrintedBlocks, TAB } from './blockFormatting';
import { calculateLabelWidthPt, formatOptionLabel } from './itemLabels';
import type { OptionWidths, PrintContext } from './printContext';

const OPTIONS_PER_ROW_CHOICES = [4, 2];
const MIN_OPTION_GAP_PT = 8;

function breaksLine(node: InlineNode): boolean {
  if (node.type === 'equation') return node.attrs.isDisplay;
  if (node.type === 'figure' || node.type === 'picture') return node.attrs.wrap !== 'inline';
  return node.type === 'hardBreak' || node.type === 'tab';
}

/** Returns the content of an option that can share a row with others, and otherwise nothing. */
function getSingleLineContent(option: QuestionOption): InlineNode[] {
  const [block, ...otherBlocks] = getPrintedBlocks(option.content);
  const content =
    block?.type === 'paragraph' && otherBlocks.length === 0 ? (block.content ?? []) : [];
  return content.some(breaksLine) ? [] : content;
}

export async function measureOptionWidths(
  paper: Paper,
  measureWidths: MeasureWidths,
): Promise<OptionWidths> {
  const options = getPaperQuestions(paper)
    .flatMap(flattenQuestion)
    .flatMap((question) => (question.type === 'mcq' ? question.options : []))
    .filter((option) => getSingleLineContent(option).length > 0);
  const widthsPt = await measureWidths(options.map(getSingleLineContent), paper.layout.pageSetup);
  return new Map(options.map((option, index) => [option, widthsPt[index] ?? Infinity]));
}

/** Sets the options 4, 2 or 1 to a row: as many as the widest one allows. */
export function buildOptionBlocks(
  question: Question,
  startPt: number,
  context: PrintContext,
): BlockNode[] {
  const options = getFilledOptions(question.options);
  const labelWidthPt = calculateLabelWidthPt(options.length, context);
  // Options have no marks, so in a narrow column they also use the width of the gutter.
  const endIndentPt = context.layout.columnCount === 1 ? context.marksGutterPt : 0;
  const rowWidthPt = context.columnWidthPt - endIndentPt - startPt;
  const widestOptionPt = Math.max(
    ...options.map((option) => context.optionWidthsPt.get(option) ?? Infinity),
  );
  const optionsPerRow = OPTIONS_PER_ROW_CHOICES.find(
    (count) => labelWidthPt + widestOptionPt + MIN_OPTION_GAP_PT <= rowWidthPt / count,
  );

  if (!optionsPerRow) {
    return options
      .flatMap((option, index) =>
        addHangingLabel(formatOptionLabel(index, context), getPrintedBlocks(option.content), {
          startPt,
          widthPt: labelWidthPt,
        }),
      )
      .map((block) => formatTextBlock(block, { endIndentPt }));
  }

  // Each option has a tab before its label and one before its text; a row omits the first.
  const cells = options.map((option, index) => [
    TAB,
    formatOptionLabel(index, context),
    TAB,
    ...getSingleLineContent(option),
  ]);
  const tabStops = Array.from(
    { length: optionsPerRow },
    (_, index) => startPt + Math.round((index * rowWidthPt) / optionsPerRow),
  )
    .flatMap((labelStartPt) => [labelStartPt, labelStartPt + labelWidthPt])
    .map((positionPt): TabStop => ({ positionPt, align: 'left' }));

  return Array.from({ length: Math.ceil(cells.length / optionsPerRow) }, (_, rowIndex) => {
    const rowContent = cells.slice(rowIndex * optionsPerRow, (rowIndex + 1) * optionsPerRow).flat();
    return createParagraph(rowContent.slice(1), { tabStops: tabStops.slice(1), direction: 'ltr' });
  });
}
