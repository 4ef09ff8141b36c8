import { clamp } from '@/lib/common/numbers';
import {
  HEADING_STYLES,
  LINE_HEIGHT_RATIO,
  PARAGRAPH_STYLE,
  type TextBlockStyle,
} from '@/lib/page/typography';
import type { TextBlockNode } from '@/lib/richText/types';

import type { TextBlock } from './blocks';
import { convertToPixels } from './pageGeometry';

/** The resolved typography and indents of a text block. */
export interface TextFormat {
  fontSize: number;
  lineHeight: number;
  direction: 'ltr' | 'rtl';
  /** From the container's start edge to the text, list indents included. */
  startIndent: number;
  firstLineIndent: number;
  /** From the container's left edge to the text. */
  left: number;
  width: number;
}

/** Indents are reduced where they would leave less than this for the text. */
const MIN_TEXT_WIDTH = 48;
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function getTextBlockStyle(node: TextBlockNode): TextBlockStyle {
  return node.type === 'heading' ? HEADING_STYLES[node.attrs.level] : PARAGRAPH_STYLE;
}

/** Resolves `auto` from the first letter, so that every printed line has the block's direction. */
function resolveDirection({ attrs, content = [] }: TextBlockNode): TextFormat['direction'] {
  if (attrs.direction !== 'auto') return attrs.direction;
  for (const node of content) {
    const letter = node.type === 'text' && /\p{L}/u.exec(node.text);
    if (letter) return RTL_LETTER.test(letter[0]) ? 'rtl' : 'ltr';
  }
  return 'ltr';
}

export function resolveTextFormat(block: TextBlock, fontSizePt: number): TextFormat {
  const { node, containerWidth, listIndent } = block;
  const { indentPt, endIndentPt, firstLineIndentPt } = node.attrs;
  const fontSize = convertToPixels(fontSizePt) * getTextBlockStyle(node).fontScale;
  const direction = resolveDirection(node);
  const maxIndent = Math.max(0, containerWidth - MIN_TEXT_WIDTH);
  const labelWidth = block.label?.width ?? 0;
  const startIndent = Math.max(
    labelWidth,
    Math.min(listIndent + convertToPixels(indentPt), maxIndent),
  );
  const remainingWidth = Math.max(0, maxIndent - startIndent);
  const endIndent = clamp(convertToPixels(endIndentPt), 0, remainingWidth);

  return {
    fontSize,
    // WebKit truncates a fractional line height and Chromium does not.
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    direction,
    startIndent,
    firstLineIndent: clamp(
      convertToPixels(firstLineIndentPt),
      labelWidth - startIndent,
      remainingWidth - endIndent,
    ),
    left: direction === 'ltr' ? startIndent : endIndent,
    width: containerWidth - startIndent - endIndent,
  };
}
