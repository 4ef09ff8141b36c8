import { shuffleWithSeed } from '@/lib/common/seededShuffle';
import { getFilledOptions, type Question, type QuestionOption } from '@/lib/paper/question';
import { createParagraph, createTable, createTableCell, createText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import type { BlockNode, TableCellNode } from '@/lib/richText/types';

import {
  addHangingLabel,
  getPrintedBlocks,
  indentBlock,
  type LabelPosition,
  type TextPosition,
} from './blockFormatting';
import { calculateLabelWidthPt, formatLetterLabel, formatRomanLabel } from './itemLabels';
import type { PrintContext } from './printContext';
import { centerTallCells, fitTableColumns } from './tableLayout';

const MAX_SHUFFLE_ATTEMPT_COUNT = 32;

export interface MatchColumns {
  leftItems: QuestionOption[];
  rightItems: QuestionOption[];
}

/** True when every matched item is in the same row as its answer. */
function revealsKey({ leftItems, rightItems }: MatchColumns, { matchKey }: Question): boolean {
  const isAlignedByRow = leftItems.flatMap(({ id }, index) =>
    id in matchKey ? [matchKey[id] === rightItems[index]?.id] : [],
  );
  return isAlignedByRow.length > 1 && isAlignedByRow.every(Boolean);
}

/**
 * Returns the columns as printed. The right one is shuffled from the question's id, so it is the
 * same on every print, and most items leave the row in which they were typed. A teacher may add the
 * key after printing, so the key excludes only an order that would reveal it.
 */
export function arrangeMatchColumns(question: Question): MatchColumns {
  const leftItems = getFilledOptions(question.matchLeftItems);
  const typedRightItems = getFilledOptions(question.matchRightItems);

  for (let attempt = 0; attempt < MAX_SHUFFLE_ATTEMPT_COUNT; attempt++) {
    const rightItems = shuffleWithSeed(typedRightItems, `${question.id}:${attempt}`);
    const unmovedCount = rightItems.filter((item, index) => item === typedRightItems[index]).length;
    const columns = { leftItems, rightItems };
    if (unmovedCount < rightItems.length / 2 && !revealsKey(columns, question)) return columns;
  }
  return { leftItems, rightItems: typedRightItems };
}

function buildItemCell(
  label: string,
  item: QuestionOption | undefined,
  position: LabelPosition,
): TableCellNode {
  if (!item) return createTableCell([]);
  // Tables do not nest, so one inside an item prints as its paragraphs.
  const blocks = getPrintedBlocks(item.content).flatMap((block): BlockNode[] =>
    block.type === 'table' ? findNodes(block, 'paragraph') : [block],
  );
  return createTableCell(
    addHangingLabel(label, blocks, position).map((block) => indentBlock(block, position.startPt)),
  );
}

function buildTitleCell(title: string, indentPt: number): TableCellNode {
  return createTableCell([createParagraph([createText(title, 'bold')], { indentPt })]);
}

export function buildMatchBlocks(
  question: Question,
  { startPt, listIndentPt }: TextPosition,
  context: PrintContext,
): BlockNode[] {
  const { t, layout, columnWidthPt } = context;
  const { leftItems, rightItems } = arrangeMatchColumns(question);
  const rowCount = Math.max(leftItems.length, rightItems.length);
  if (rowCount === 0) return [];

  const indentPt = startPt - listIndentPt;
  const widthPt = calculateLabelWidthPt(rowCount, context);
  const titleRow = [
    buildTitleCell(t('matchLeftTitle'), indentPt),
    buildTitleCell(t('matchRightTitle'), 0),
  ];
  const itemRows = Array.from({ length: rowCount }, (_, index) => [
    buildItemCell(formatLetterLabel(index, layout.labelLanguage), leftItems[index], {
      startPt: indentPt,
      widthPt,
    }),
    buildItemCell(formatRomanLabel(index), rightItems[index], { startPt: 0, widthPt }),
  ]);
  const table = centerTallCells(createTable([titleRow, ...itemRows], { hasBorders: false }));
  return [fitTableColumns(table, columnWidthPt - listIndentPt, layout.pageSetup)];
}
