import type { PageSetup, PrintFont } from '@/lib/page/pageSetup';
import type { InlineNode } from '@/lib/richText/types';

/** The width of a digit, which is a little above that of the average small letter. */
const CHARACTER_WIDTH_EM: Record<PrintFont, number> = { serif: 0.5, sans: 0.56 };
const CAPITAL_EXTRA_WIDTH_EM = 0.18;

export function estimateTextWidthPt(text: string, { font, fontSizePt }: PageSetup): number {
  const characterCount = text.replace(/\p{Mn}/gu, '').length;
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  return (
    (characterCount * CHARACTER_WIDTH_EM[font] + capitalCount * CAPITAL_EXTRA_WIDTH_EM) * fontSizePt
  );
}

/** Estimates the width of each word, equation, image and blank in `content`. */
export function estimateWordWidthsPt(content: InlineNode[], pageSetup: PageSetup): number[] {
  return content.flatMap((node) => {
    if (node.type === 'text')
      return (node.text.match(/\S+\s*/g) ?? []).map((word) => estimateTextWidthPt(word, pageSetup));
    if (node.type !== 'equation') return 'attrs' in node ? [node.attrs.widthPt] : [];
    const symbols = node.attrs.latex.replace(/\\[a-z]+|[-+=]/gi, 'xx').replace(/[{}^_\s]/g, '');
    return [estimateTextWidthPt(symbols, pageSetup)];
  });
}
