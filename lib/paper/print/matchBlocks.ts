import { shuffleWithSeed } from '@/lib/common/seededShuffle';
import { getFilledOptions, type Question, type QuestionOption } from '@/lib/paper/question';
import { createParagraph, createTable, createTableCell, createText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import type { BlockNode, TableCellNode } from '@/lib/richText/types';

import { addHangingLabel, getPrintedBlocks } from './blockFormatting';
import { calculateLabelWidthPt, formatLetterLabel, formatRomanLabel } from './itemLabels';
import type { PrintContext } from './printContext';

const MAX_SHUFFLE_ATTEMPT_COUNT = 32;

export interface MatchColumns {
  leftItems: QuestionOption[];
  rightItems: QuestionOption[];
}

/**
 * Returns the columns as printed. The right one is shuffled from the question's id, so it is the
 * same on every print, and most items leave the row in which they were typed. The key plays no
 * part, because a teacher may add it after printing the paper.
 */
export function arrangeMatchColumns(question: Question): MatchColumns {
  const leftItems = getFilledOptions(question.matchLeftItems);
  const typedRightItems = getFilledOptions(question.matchRightItems);

  let rightItems = typedRightItems;
  for (let attempt = 0; attempt < MAX_SHUFFLE_ATTEMPT_COUNT; attempt++) {
    rightItems = shuffleWithSeed(typedRightItems, `${question.id}:${attempt}`);
    const unmovedCount = rightItems.filter((item, index) => item === typedRightItems[index]).length;
    if (unmovedCount < rightItems.length / 2) break;
  }
  return { leftItems, rightItems };
}

function buildItemCell(
  label: string,
  item: QuestionOption | undefined,
  labelWidthPt: number,
): TableCellNode {
  if (!item) return createTableCell([]);
  // Tables do not nest, so one inside an item prints as its paragraphs.
  const blocks = getPrintedBlocks(item.content).flatMap((block): BlockNode[] =>
    block.type === 'table' ? findNodes(block, 'paragraph') : [block],
  );
  return createTableCell(addHangingLabel(label, blocks, { startPt: 0, widthPt: labelWidthPt }));
}

export function buildMatchBlocks(question: Question, context: PrintContext): BlockNode[] {
  const { leftItems, rightItems } = arrangeMatchColumns(question);
  const rowCount = Math.max(leftItems.length, rightItems.length);
  if (rowCount === 0) return [];

  const labelWidthPt = calculateLabelWidthPt(rowCount, context);
  const titleRow = [context.t('matchLeftTitle'), context.t('matchRightTitle')].map((title) =>
    createTableCell([createParagraph([createText(title, 'bold')])]),
  );
  const itemRows = Array.from({ length: rowCount }, (_, index) => [
    buildItemCell(formatLetterLabel(index, context), leftItems[index], labelWidthPt),
    buildItemCell(formatRomanLabel(index), rightItems[index], labelWidthPt),
  ]);
  return [createTable([titleRow, ...itemRows], { hasBorders: false })];
}
