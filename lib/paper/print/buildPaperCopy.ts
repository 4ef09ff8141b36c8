import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { MeasureWidths } from '@/lib/pagination/measureWidths';
import type { Paper } from '@/lib/paper/paper';

import { buildAnswerKeyDocument } from './buildAnswerKeyDocument';
import { buildPaperDocument } from './buildPaperDocument';
import { measureOptionWidths } from './optionBlocks';

/** Fits a question as tall as the page under its section's title and instructions. */
const MIN_COLUMN_SCALE = 0.9;

export interface PaperCopy {
  isAnswerKey: boolean;
  variantIndex: number;
}

/** Builds the pupil's copy or the answer key of one set, for the preview and its exports. */
export async function buildPaperCopy(
  paper: Paper,
  { isAnswerKey, variantIndex }: PaperCopy,
  measureWidths: MeasureWidths,
): Promise<PrintableDocument> {
  const printable = isAnswerKey
    ? buildAnswerKeyDocument(paper, variantIndex)
    : buildPaperDocument(paper, {
        variantIndex,
        optionWidthsPt: await measureOptionWidths(paper, measureWidths),
      });
  return { ...printable, minColumnScale: MIN_COLUMN_SCALE };
}
