import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import { calculateQuestionNumbers, type Paper, type PaperLayout } from '@/lib/paper/paper';
import type { QuestionOption } from '@/lib/paper/question';
import { formatVariantLetter } from '@/lib/paper/variants';

/** Widths in em of the paper's font size. */
const NUMBER_WIDTH_EM = { upToTwoDigits: 2.1, threeDigits: 2.6 };
const LABEL_WIDTH_EM = 2;
const MARKS_GUTTER_EM = 3;

/** The unwrapped width of each option that fits on one line. */
export type OptionWidths = ReadonlyMap<QuestionOption, number>;

/** What the block builders need to know about the paper around them. */
export interface PrintContext {
  t: TFunction<'printedPaper'>;
  layout: PaperLayout;
  /** "Set B", or empty for a paper with one set. */
  variantLabel: string;
  questionNumbers: Map<string, number>;
  optionWidthsPt: OptionWidths;
  /** The width between the margins, which the header spans. */
  contentWidthPt: number;
  columnWidthPt: number;
  numberWidthPt: number;
  /** The width in which the label of a part or option hangs. */
  labelWidthPt: number;
  marksGutterPt: number;
}

export function createPrintContext(
  paper: Paper,
  variantIndex: number,
  optionWidthsPt: OptionWidths = new Map(),
): PrintContext {
  const { layout } = paper;
  const { fontSizePt } = layout.pageSetup;
  const t = i18n.getFixedT(layout.labelLanguage, 'printedPaper');
  const questionNumbers = calculateQuestionNumbers(paper.sections);

  return {
    t,
    layout,
    variantLabel:
      paper.variantCount > 1 ? t('set', { letter: formatVariantLetter(variantIndex) }) : '',
    questionNumbers,
    optionWidthsPt,
    contentWidthPt: calculateColumnWidthPt(layout.pageSetup, 1),
    columnWidthPt: calculateColumnWidthPt(layout.pageSetup, layout.columnCount),
    numberWidthPt: Math.round(
      fontSizePt * NUMBER_WIDTH_EM[questionNumbers.size > 99 ? 'threeDigits' : 'upToTwoDigits'],
    ),
    labelWidthPt: fontSizePt * LABEL_WIDTH_EM,
    marksGutterPt: layout.showsMarks ? fontSizePt * MARKS_GUTTER_EM : 0,
  };
}
