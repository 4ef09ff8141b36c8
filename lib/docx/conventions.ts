/** How rich text is expressed in Word. The exporter writes these and the importer reads them. */
import type { PrintFont } from '@/lib/page/pageSetup';
import type {
  AnswerSpaceStyle,
  EquationNode,
  InlineNode,
  NumberStyle,
  TopLevelNode,
} from '@/lib/richText/types';

/** Word keeps a style's name when it saves a file, but may change its id. */
export const STYLE_NAMES = {
  /** A run of underscores that stands for a blank. */
  blank: 'Answer Blank',
  /** A run that holds the LaTeX of an equation that could not be converted. */
  latexSource: 'LaTeX Source',
  /** A paragraph that only ends a table or section, or carries a break. */
  spacer: 'Layout Spacer',
  /** The rest of a paragraph that was split at a display equation. */
  continuation: 'Paragraph Continued',
  /** An indented paragraph that is not part of the list above it. */
  indentedText: 'Body Text Indent',
} as const;

/** An answer space is an empty table in one of these styles. */
export const ANSWER_SPACE_STYLE_NAMES: Record<AnswerSpaceStyle, string> = {
  lines: 'Answer Lines',
  blank: 'Answer Space',
  grid: 'Answer Grid',
};

/** Word numbers list levels from 0. */
export const MAX_LIST_LEVEL = 8;

/** Word's styles for the further paragraphs of a list item, from the outermost list inwards. */
export const LIST_CONTINUATION_STYLE_NAMES = [
  'List Continue',
  'List Continue 2',
  'List Continue 3',
  'List Continue 4',
  'List Continue 5',
];

/** Names the picture of an equation, whose alternative text is its LaTeX. */
export const EQUATION_PICTURE_NAMES = {
  inline: 'LaTeX equation',
  display: 'LaTeX display equation',
};

export const NUMBER_FORMATS = {
  decimal: 'decimal',
  lowerAlpha: 'lowerLetter',
  upperAlpha: 'upperLetter',
  lowerRoman: 'lowerRoman',
  upperRoman: 'upperRoman',
  // Despite its name, this format counts क, ख, ग.
  devanagariAlpha: 'hindiVowels',
  devanagariDigit: 'hindiNumbers',
} as const satisfies Record<NumberStyle, string>;

export const UNDERSCORE_WIDTHS_EM: Record<PrintFont, number> = { serif: 0.5, sans: 0.556 };

/** Stands where Word or LibreOffice needs some text and none should show. */
export const ZERO_WIDTH_SPACE = '\u200B';

export function isDisplayEquation(
  node: InlineNode | undefined,
): node is EquationNode & { attrs: { isDisplay: true } } {
  return node?.type === 'equation' && node.attrs.isDisplay;
}

/** True for the first node, and for one that follows a page or column break. */
export function isAtColumnTop(nodes: TopLevelNode[], index: number): boolean {
  const previousType = nodes[index - 1]?.type;
  return index === 0 || previousType === 'pageBreak' || previousType === 'columnBreak';
}
