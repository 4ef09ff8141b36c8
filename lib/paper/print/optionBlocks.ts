import type { MeasureWidths } from '@/lib/pagination/measureWidths';
import { getPaperQuestions, type Paper } from '@/lib/paper/paper';
import {
  flattenQuestion,
  getFilledOptions,
  type Question,
  type QuestionOption,
} from '@/lib/paper/question';
import { createParagraph } from '@/lib/richText/builders';
import { isImageNode, isRichTextEmpty } from '@/lib/richText/traversal';
import type { BlockNode, InlineNode, PictureNode, TabStop } from '@/lib/richText/types';

import {
  addHangingLabel,
  formatTextBlock,
  getPrintedBlocks,
  TAB,
  type LabelPosition,
} from './blockFormatting';
import { calculateLabelWidthPt, formatOptionLabel } from './itemLabels';
import type { OptionWidths, PrintContext } from './printContext';

const OPTIONS_PER_ROW_CHOICES = [4, 2];
const MIN_OPTION_GAP_PT = 8;
const MIN_PICTURE_SCALE = 0.6;

function breaksLine(node: InlineNode): boolean {
  if (node.type === 'equation') return node.attrs.isDisplay;
  if (isImageNode(node)) return node.attrs.wrap !== 'inline';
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

interface OptionGrid {
  optionsPerRow: number;
  contents: InlineNode[][];
}

function scalePicture({ type, attrs }: PictureNode, scale: number): PictureNode {
  return {
    type,
    attrs: { ...attrs, widthPt: attrs.widthPt * scale, heightPt: attrs.heightPt * scale },
  };
}

/**
 * Shrinks options that are all single pictures by one factor, which keeps their relative sizes.
 * A figure keeps its size, because pupils may measure it.
 */
function shrinkPictures(contents: InlineNode[][], maxWidthPt: number): InlineNode[][] | null {
  const pictures = contents.flatMap((content) => {
    const [node, ...otherNodes] = content.filter((inline) => !isRichTextEmpty(inline));
    return node?.type === 'picture' && otherNodes.length === 0 ? [node] : [];
  });
  const scale = Math.min(1, maxWidthPt / Math.max(...pictures.map(({ attrs }) => attrs.widthPt)));
  if (pictures.length < contents.length || scale < MIN_PICTURE_SCALE) return null;
  return pictures.map((picture) => [scalePicture(picture, scale)]);
}

/** Returns `null` when each option needs a row of its own. */
function chooseGrid(
  options: QuestionOption[],
  getCellWidthPt: (optionsPerRow: number) => number,
  widthsPt: OptionWidths,
): OptionGrid | null {
  const contents = options.map(getSingleLineContent);
  const widestPt = Math.max(...options.map((option) => widthsPt.get(option) ?? Infinity));
  const optionsPerRow = OPTIONS_PER_ROW_CHOICES.find((count) => widestPt <= getCellWidthPt(count));
  if (optionsPerRow) return { optionsPerRow, contents };
  const shrunkContents = shrinkPictures(contents, getCellWidthPt(2) - MIN_OPTION_GAP_PT);
  return shrunkContents && { optionsPerRow: 2, contents: shrunkContents };
}

function buildGridRows(
  { optionsPerRow, contents }: OptionGrid,
  label: LabelPosition,
  rowWidthPt: number,
  context: PrintContext,
): BlockNode[] {
  // Each option has a tab before its label and one before its text; a row omits the first.
  const cells = contents.map((content, index) => [
    TAB,
    formatOptionLabel(index, context),
    TAB,
    ...content,
  ]);
  const tabStops = Array.from(
    { length: optionsPerRow },
    (_, index) => label.startPt + Math.round((index * rowWidthPt) / optionsPerRow),
  )
    .flatMap((labelStartPt) => [labelStartPt, labelStartPt + label.widthPt])
    .map((positionPt): TabStop => ({ positionPt, align: 'left' }));

  return Array.from({ length: Math.ceil(cells.length / optionsPerRow) }, (_, rowIndex) => {
    const rowContent = cells.slice(rowIndex * optionsPerRow, (rowIndex + 1) * optionsPerRow).flat();
    return createParagraph(rowContent.slice(1), { tabStops: tabStops.slice(1), direction: 'ltr' });
  });
}

/** Sets the options 4, 2 or 1 to a row: as many as the widest one allows. */
export function buildOptionBlocks(
  question: Question,
  startPt: number,
  context: PrintContext,
): BlockNode[] {
  const options = getFilledOptions(question.options);
  const label = { startPt, widthPt: calculateLabelWidthPt(options.length, context) };
  // Options have no marks, so in a narrow column they also use the width of the gutter.
  const endIndentPt = context.layout.columnCount === 1 ? context.marksGutterPt : 0;
  const rowWidthPt = context.columnWidthPt - endIndentPt - startPt;
  const grid = chooseGrid(
    options,
    (optionsPerRow) => rowWidthPt / optionsPerRow - label.widthPt - MIN_OPTION_GAP_PT,
    context.optionWidthsPt,
  );
  if (grid) return buildGridRows(grid, label, rowWidthPt, context);

  return options
    .flatMap(({ content }, index) =>
      addHangingLabel(formatOptionLabel(index, context), getPrintedBlocks(content), label),
    )
    .map((block) => formatTextBlock(block, { endIndentPt }));
}
