import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { Paper } from '@/lib/paper/paper';
import { buildPaperVariant } from '@/lib/paper/variants';
import { createRichText } from '@/lib/richText/builders';
import type { ColumnCount, TopLevelNode } from '@/lib/richText/types';

import { buildCandidateLine } from './candidateLine';
import { formatDocumentTitle } from './documentTitle';
import { buildFooter, buildGeneralInstructions, buildPaperHeader } from './headerBlocks';
import { createPrintContext, type OptionWidths } from './printContext';
import { buildSectionBlocks, getPrintedSections } from './sectionBlocks';

interface PaperDocumentOptions {
  variantIndex?: number;
  /** From `measureOptionWidths`. Options without a width print one to a row. */
  optionWidthsPt?: OptionWidths;
}

/** The section break lets the header span the page. */
function arrangeInColumns(nodes: TopLevelNode[], columnCount: ColumnCount): TopLevelNode[] {
  if (columnCount === 1 || nodes.length === 0) return nodes;
  return [{ type: 'sectionBreak', attrs: { columns: columnCount } }, ...nodes];
}

/** Builds the pupil's copy of one set. It holds nothing from the answer key. */
export function buildPaperDocument(
  paper: Paper,
  { variantIndex = 0, optionWidthsPt }: PaperDocumentOptions = {},
): PrintableDocument {
  const variant = buildPaperVariant(paper, variantIndex);
  const context = createPrintContext(variant, variantIndex, optionWidthsPt);
  const { pageSetup, columnCount } = paper.layout;
  const questionNodes = getPrintedSections(variant).flatMap((section) =>
    buildSectionBlocks(section, context),
  );

  return {
    title: formatDocumentTitle(paper, context.variantLabel),
    body: createRichText([
      ...buildCandidateLine(context),
      ...buildPaperHeader(paper, context),
      ...buildGeneralInstructions(paper, context),
      ...arrangeInColumns(questionNodes, columnCount),
    ]),
    pageSetup,
    columnCount: 1,
    balancesLastPage: columnCount > 1,
    footer: buildFooter(paper, context.variantLabel, context),
  };
}
