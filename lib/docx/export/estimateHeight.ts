import { sumValues } from '@/lib/common/numbers';
import { LINE_HEIGHT_RATIO, PARAGRAPH_STYLE } from '@/lib/page/typography';
import { getChildNodes, isImageNode } from '@/lib/richText/traversal';
import type { InlineNode, RichTextNode } from '@/lib/richText/types';

const AVERAGE_CHARACTER_WIDTH_EM = 0.42;

function estimateTextHeightPt(content: InlineNode[], widthPt: number, fontSizePt: number): number {
  const characterCount = sumValues(
    content.map((node) => (node.type === 'text' ? node.text.length : 0)),
  );
  const lineCount = Math.ceil((characterCount * AVERAGE_CHARACTER_WIDTH_EM * fontSizePt) / widthPt);
  const linesHeightPt = Math.max(lineCount, 1) * fontSizePt * LINE_HEIGHT_RATIO;
  const imageHeightsPt = content.filter(isImageNode).map(({ attrs }) => attrs.heightPt);
  return Math.max(linesHeightPt, ...imageHeightsPt) + PARAGRAPH_STYLE.spaceAfterPt;
}

/** Estimates the printed height of `node` from the length of its text, without measuring it. */
export function estimateHeightPt(node: RichTextNode, widthPt: number, fontSizePt: number): number {
  if (node.type === 'answerSpace') return node.attrs.heightPt;
  if (node.type === 'paragraph' || node.type === 'heading')
    return estimateTextHeightPt(node.content ?? [], widthPt, fontSizePt);
  const heightsPt = getChildNodes(node).map((child) =>
    estimateHeightPt(child, widthPt, fontSizePt),
  );
  return node.type === 'tableRow' ? Math.max(0, ...heightsPt) : sumValues(heightsPt);
}
