import type { PageSetup, PrintFont } from '@/lib/page/pageSetup';
import type { InlineNode } from '@/lib/richText/types';

/** The width of a digit, which is a little above that of the average small letter. */
const CHARACTER_WIDTH_EM: Record<PrintFont, number> = { serif: 0.5, sans: 0.56 };
const WIDTH_ADJUSTMENTS = [
  { pattern: /[A-HK-Z]/g, widthEm: 0.18 },
  { pattern: /[mwMW%]/g, widthEm: 0.28 },
  { pattern: /[fijlrtI.,:()\s-]/g, widthEm: -0.17 },
];
const BOLD_WIDTH_RATIO = 1.08;
/** Equations, images and blanks shrink to fit, but are not legible below this width. */
const MIN_ATOM_WIDTH_EM = 3;
/** A longer word, such as a web address or a row of dots, may break. */
const MAX_UNBROKEN_WORD_WIDTH_EM = 8;

/** The smallest legible width of some content, and its width on one line. */
export interface WidthRange {
  minPt: number;
  maxPt: number;
}

export function estimateTextWidthPt(text: string, { font, fontSizePt }: PageSetup): number {
  let widthEm = text.replace(/\p{Mn}/gu, '').length * CHARACTER_WIDTH_EM[font];
  for (const adjustment of WIDTH_ADJUSTMENTS)
    widthEm += (text.match(adjustment.pattern)?.length ?? 0) * adjustment.widthEm;
  return widthEm * fontSizePt;
}

function estimateEquationWidthPt(latex: string, pageSetup: PageSetup): number {
  const symbols = latex.replace(/\\frac/g, '').replace(/\\[a-z]+|[-+=]/gi, 'xx');
  return estimateTextWidthPt(symbols.replace(/[{}^_\s]/g, ''), pageSetup);
}

/** Estimates the widths of each word, equation, image and blank in `content`. */
export function estimateWordWidths(content: InlineNode[], pageSetup: PageSetup): WidthRange[] {
  const { fontSizePt } = pageSetup;
  return content.flatMap((node): WidthRange[] => {
    if (node.type === 'text') {
      const ratio = node.marks?.some(({ type }) => type === 'bold') ? BOLD_WIDTH_RATIO : 1;
      return (node.text.match(/\S+|\s+/g) ?? []).map((word) => {
        const maxPt = estimateTextWidthPt(word, pageSetup) * ratio;
        return { minPt: Math.min(maxPt, MAX_UNBROKEN_WORD_WIDTH_EM * fontSizePt), maxPt };
      });
    }
    if (!('attrs' in node)) return [];
    const maxPt =
      node.type === 'equation'
        ? estimateEquationWidthPt(node.attrs.latex, pageSetup)
        : node.attrs.widthPt;
    return [{ minPt: Math.min(maxPt, MIN_ATOM_WIDTH_EM * fontSizePt), maxPt }];
  });
}
