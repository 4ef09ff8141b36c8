import type { TextStyle } from 'react-native';

import { serifFontFamilies } from '@/constants/tokens';
import type { MarkType } from '@/lib/richText/types';

const LINE_HEIGHT_RATIO = 1.4;
const SCRIPT_SCALE = 0.7;
const SCRIPT_OFFSETS_EM = { subscript: 0.2, superscript: -0.38 };

export interface TextAppearance {
  /** Already multiplied by the system's font scale, so that text and equations grow together. */
  fontSize: number;
  color: string;
}

export function isScriptMark(mark: MarkType): mark is keyof typeof SCRIPT_OFFSETS_EM {
  return mark in SCRIPT_OFFSETS_EM;
}

function getFontFamily(marks: MarkType[]): string {
  const { regular, bold, italic, boldItalic } = serifFontFamilies;
  if (marks.includes('bold')) return marks.includes('italic') ? boldItalic : bold;
  return marks.includes('italic') ? italic : regular;
}

export function getTextStyle(
  { fontSize, color }: TextAppearance,
  marks: MarkType[] = [],
): TextStyle {
  const scriptMark = marks.find(isScriptMark);
  return {
    color,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    fontFamily: getFontFamily(marks),
    textDecorationLine: marks.includes('underline') ? 'underline' : 'none',
    ...(scriptMark && {
      fontSize: fontSize * SCRIPT_SCALE,
      transform: [{ translateY: fontSize * SCRIPT_OFFSETS_EM[scriptMark] }],
    }),
  };
}
