import { i18n } from '@/lib/i18n';
import {
  createParagraph,
  createRichText,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import type { ParagraphAttrs, TableCellNode, TopLevelNode } from '@/lib/richText/types';

import { createUniformMargins } from './pageSetup';
import type { PrintableDocument } from './printableDocument';

const REPORT_MARGIN_PT = 40;

/** Creates a one-column A4 report with its title and page numbers in the footer. */
export function createReportDocument(
  title: string,
  content: TopLevelNode[],
  fontSizePt: number,
): PrintableDocument {
  return {
    title,
    body: createRichText(content),
    pageSetup: {
      pageSize: 'A4',
      marginsPt: createUniformMargins(REPORT_MARGIN_PT),
      font: 'sans',
      fontSizePt,
    },
    columnCount: 1,
    footer: { text: title, pageNumberPattern: i18n.t('planner:export.pageNumberPattern') },
  };
}

export function createReportCell(
  text: string,
  isBold: boolean,
  attrs: Partial<ParagraphAttrs> = {},
): TableCellNode {
  const textNode = isBold ? createText(text, 'bold') : text;
  return createTableCell([createParagraph([textNode], { spaceAfterPt: 0, ...attrs })]);
}
