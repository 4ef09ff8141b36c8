import { BORDER_PADDING_PT, TABLE_CELL_PADDING_PT } from '@/lib/page/typography';
import {
  createBlank,
  createParagraph,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import type { BlockNode, ParagraphNode } from '@/lib/richText/types';

import { TAB } from './blockFormatting';
import { HEADER_SPACING_PT } from './headerBlocks';
import type { PrintContext } from './printContext';
import { estimateTextWidthPt } from './textWidths';

const SET_BOX_WIDTH_EM = 3.4;
const SET_BOX_GAP_PT = 20;
/** Shares of the width that the labels leave. */
const NAME_BLANK_SHARE = 0.68;
const ROLL_BLANK_SHARE = 0.27;

function buildNameFields(widthPt: number, { t, layout }: PrintContext): ParagraphNode {
  const [nameLabel, rollLabel] = [`${t('name')} `, `${t('rollNumber')} `];
  const blanksWidthPt = widthPt - estimateTextWidthPt(nameLabel + rollLabel, layout.pageSetup);
  const nameBlank = createBlank(Math.round(blanksWidthPt * NAME_BLANK_SHARE));
  const rollBlank = createBlank(Math.round(blanksWidthPt * ROLL_BLANK_SHARE));
  return createParagraph([nameLabel, nameBlank, TAB, rollLabel, rollBlank], {
    tabStops: [{ positionPt: widthPt, align: 'right' }],
    spaceAfterPt: HEADER_SPACING_PT,
  });
}

function buildSetBox(variantLabel: string, startPt: number): ParagraphNode {
  return createParagraph([createText(variantLabel, 'bold')], {
    align: 'center',
    isBoxed: true,
    indentPt: startPt + BORDER_PADDING_PT,
    endIndentPt: BORDER_PADDING_PT,
  });
}

/** The line above the title: name and roll number at the left, the boxed set at the right. */
export function buildCandidateLine(context: PrintContext): BlockNode[] {
  const { layout, variantLabel, contentWidthPt } = context;
  if (!variantLabel) return layout.showsNameLine ? [buildNameFields(contentWidthPt, context)] : [];

  const boxWidthPt = SET_BOX_WIDTH_EM * layout.pageSetup.fontSizePt + 2 * BORDER_PADDING_PT;
  const nameWidthPt = contentWidthPt - boxWidthPt;
  if (!layout.showsNameLine) return [buildSetBox(variantLabel, nameWidthPt)];
  const cells = [
    buildNameFields(nameWidthPt - SET_BOX_GAP_PT, context),
    buildSetBox(variantLabel, 0),
  ];
  return [
    createTable([cells.map((paragraph) => createTableCell([paragraph]))], {
      hasBorders: false,
      centersCells: true,
      columnWeights: [nameWidthPt, boxWidthPt + 2 * TABLE_CELL_PADDING_PT.horizontal],
    }),
  ];
}
