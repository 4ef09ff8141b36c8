import type { RichTextAssets } from '@/lib/richText/assets';
import type { InlineNode, ParagraphNode } from '@/lib/richText/types';

import { isDisplayEquation } from '../conventions';
import { chooseEquationForm } from './equations';

function splitContent(content: InlineNode[], hasLabel: boolean): InlineNode[][] {
  const segments: InlineNode[][] = [[]];
  for (const node of content) {
    if (isDisplayEquation(node)) segments.push([node], []);
    else segments.at(-1)?.push(node);
  }
  return segments.filter((segment, index) => segment.length > 0 || (hasLabel && index === 0));
}

/**
 * Gives each display equation a paragraph of its own. LibreOffice would otherwise keep it in the
 * line and centre the whole paragraph.
 */
export function splitAtDisplayEquations(
  paragraph: ParagraphNode,
  hasLabel: boolean,
  assets: RichTextAssets,
): ParagraphNode[] {
  if (!paragraph.content?.some(isDisplayEquation)) return [paragraph];
  return splitContent(paragraph.content, hasLabel).map((content, index, segments) => {
    const [node] = content;
    // Office math centres itself, but a picture or LaTeX text does not.
    const needsCentring =
      isDisplayEquation(node) && chooseEquationForm(node.attrs, assets).kind !== 'math';
    const attrs = { ...paragraph.attrs };
    if (needsCentring) attrs.align = 'center';
    if (index > 0)
      Object.assign(attrs, { spaceBeforePt: 0, firstLineIndentPt: 0, hasTopBorder: false });
    if (index < segments.length - 1) {
      Object.assign(attrs, { spaceAfterPt: null, keepWithNext: true, hasBottomBorder: false });
    }
    return { ...paragraph, attrs, content };
  });
}
