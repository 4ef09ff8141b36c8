import type {
  IBaseParagraphStyleOptions,
  IBorderOptions,
  ISpacingProperties,
  IStylesOptions,
} from 'docx';

import type { PageSetup, PrintFont } from '@/lib/page/pageSetup';
import {
  BORDER_WIDTH_PT,
  FOOTER_FONT_SIZE_PT,
  HEADING_STYLES,
  LINE_HEIGHT_RATIO,
  PARAGRAPH_STYLE,
  type TextBlockStyle,
} from '@/lib/page/typography';

import {
  ANSWER_SPACE_STYLE_NAMES,
  LIST_CONTINUATION_STYLE_NAMES,
  STYLE_NAMES,
} from '../conventions';
import { convertToHalfPoints, convertToTwips } from '../units';

export const FONT_NAMES: Record<PrintFont, string> = { serif: 'Times New Roman', sans: 'Arial' };
const DEVANAGARI_FONT_NAME = 'Nirmala UI';
export const FOOTER_STYLE_NAME = 'Footer';

/** Word measures borders in eighths of a point. */
export const SOLID_BORDER: IBorderOptions = {
  style: 'single',
  size: BORDER_WIDTH_PT * 8,
  color: '000000',
};

export function getStyleId(styleName: string): string {
  return styleName.replaceAll(' ', '');
}

function defineStyle(name: string): { id: string; name: string } {
  return { id: getStyleId(name), name };
}

function buildSpacing(style: TextBlockStyle, fontSizePt: number): ISpacingProperties {
  return {
    before: convertToTwips(style.spaceBeforePt),
    after: convertToTwips(style.spaceAfterPt),
    line: convertToTwips(fontSizePt * style.fontScale * LINE_HEIGHT_RATIO),
    lineRule: 'atLeast',
  };
}

function buildHeadingStyle(level: 1 | 2 | 3, fontSizePt: number): IBaseParagraphStyleOptions {
  const style = HEADING_STYLES[level];
  return {
    run: { bold: true, size: convertToHalfPoints(fontSizePt * style.fontScale) },
    paragraph: {
      spacing: buildSpacing(style, fontSizePt),
      keepNext: true,
      outlineLevel: level - 1,
    },
  };
}

export function buildStyles({ font, fontSizePt }: PageSetup): IStylesOptions {
  const fontName = FONT_NAMES[font];
  const derivedStyles = [
    ...[STYLE_NAMES.indentedText, STYLE_NAMES.continuation, ...LIST_CONTINUATION_STYLE_NAMES].map(
      defineStyle,
    ),
    {
      ...defineStyle(STYLE_NAMES.spacer),
      run: { size: convertToHalfPoints(1) },
      paragraph: { spacing: { after: 0, line: convertToTwips(1), lineRule: 'exact' as const } },
    },
    {
      ...defineStyle(FOOTER_STYLE_NAME),
      run: { size: convertToHalfPoints(FOOTER_FONT_SIZE_PT) },
      paragraph: { spacing: { ...buildSpacing(PARAGRAPH_STYLE, FOOTER_FONT_SIZE_PT), after: 0 } },
    },
  ];

  return {
    default: {
      document: {
        run: {
          font: { ascii: fontName, hAnsi: fontName, cs: DEVANAGARI_FONT_NAME },
          size: convertToHalfPoints(fontSizePt),
          language: { value: 'en-IN', bidirectional: 'hi-IN' },
        },
        paragraph: { spacing: buildSpacing(PARAGRAPH_STYLE, fontSizePt) },
      },
      heading1: buildHeadingStyle(1, fontSizePt),
      heading2: buildHeadingStyle(2, fontSizePt),
      heading3: buildHeadingStyle(3, fontSizePt),
    },
    paragraphStyles: [
      { ...defineStyle('Normal'), quickFormat: true, paragraph: { widowControl: true } },
      ...derivedStyles.map((style) => ({ ...style, basedOn: 'Normal' })),
    ],
    characterStyles: [STYLE_NAMES.blank, STYLE_NAMES.latexSource].map(defineStyle),
    tableStyles: Object.values(ANSWER_SPACE_STYLE_NAMES).map(defineStyle),
  };
}
