import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { Paper } from '@/lib/paper/paper';
import { buildPaperVariant } from '@/lib/paper/variants';
import { createRichText } from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';

import { formatDocumentTitle } from './documentTitle';
import {
  buildCandidateLine,
  buildExamFacts,
  buildFooter,
  buildGeneralInstructions,
  buildTitleBlocks,
} from './headerBlocks';
import { createPrintContext, type OptionWidths } from './printContext';
import { buildSectionBlocks } from './sectionBlocks';

export interface PaperDocumentOptions {
  variantIndex?: number;
  /** From `measureOptionWidths`. Options without a width print one to a row. */
  optionWidthsPt?: OptionWidths;
}

/** Builds the pupil's copy of one set. It holds nothing from the answer key. */
export function buildPaperDocument(
  paper: Paper,
  { variantIndex = 0, optionWidthsPt }: PaperDocumentOptions = {},
): PrintableDocument {
  const variant = buildPaperVariant(paper, variantIndex);
  const context = createPrintContext(variant, variantIndex, optionWidthsPt);
  const { pageSetup, columnCount } = paper.layout;
  // The header spans the page whatever the column count.
  const sectionBreaks: TopLevelNode[] =
    columnCount > 1 ? [{ type: 'sectionBreak', attrs: { columns: columnCount } }] : [];

  return {
    title: formatDocumentTitle(paper, context.variantLabel),
    body: createRichText([
      ...buildCandidateLine(context),
      ...buildTitleBlocks(paper, context),
      ...buildExamFacts(paper, context),
      ...buildGeneralInstructions(paper, context),
      ...sectionBreaks,
      ...variant.sections.flatMap((section) => buildSectionBlocks(section, context)),
    ]),
    pageSetup,
    columnCount: 1,
    footer: buildFooter(paper, context.variantLabel, context),
  };
}
