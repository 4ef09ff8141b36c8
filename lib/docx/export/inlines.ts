import { Tab, TextRun, type IRunOptions, type ParagraphChild } from 'docx';

import type { PageSetup } from '@/lib/page/pageSetup';
import { getEquationKey } from '@/lib/richText/assets';
import type { BlankNode, InlineNode, MarkType, TextNode } from '@/lib/richText/types';

import { STYLE_NAMES, UNDERSCORE_WIDTHS_EM } from '../conventions';
import { convertEquation } from './equations';
import type { ExportContext } from './exportContext';
import { convertImage } from './images';
import { FONT_NAMES, getStyleId } from './styles';
import { splitByDirection } from './textDirection';
import { removeInvalidCharacters } from './xmlText';

const MARK_OPTIONS: Record<MarkType, IRunOptions> = {
  bold: { bold: true },
  italic: { italics: true },
  underline: { underline: { type: 'single' } },
  subscript: { subScript: true },
  superscript: { superScript: true },
};
/** Shared, because a paper has a tab after each label and before each mark. */
const PLAIN_TAB_RUN = new TextRun({ children: [new Tab()] });

function createRun({ marks = [] }: InlineNode, options: IRunOptions): TextRun {
  return new TextRun(Object.assign({}, options, ...marks.map(({ type }) => MARK_OPTIONS[type])));
}

function convertText(node: TextNode, { font }: PageSetup): TextRun[] {
  return splitByDirection(removeInvalidCharacters(node.text)).map(({ text, isRightToLeft }) =>
    createRun(
      node,
      isRightToLeft ? { text, rightToLeft: true, font: { cs: FONT_NAMES[font] } } : { text },
    ),
  );
}

function convertBlank(node: BlankNode, { font, fontSizePt }: PageSetup): TextRun {
  const count = Math.round(node.attrs.widthPt / (UNDERSCORE_WIDTHS_EM[font] * fontSizePt));
  return createRun(node, {
    text: '_'.repeat(Math.max(count, 1)),
    style: getStyleId(STYLE_NAMES.blank),
  });
}

export function convertInline(
  node: InlineNode,
  maxWidthPt: number,
  context: ExportContext,
): ParagraphChild[] {
  switch (node.type) {
    case 'text':
      return convertText(node, context.pageSetup);
    case 'equation': {
      const key = `${maxWidthPt} ${getEquationKey(node.attrs)}`;
      const equation =
        context.convertedEquations.get(key) ?? convertEquation(node, maxWidthPt, context);
      context.convertedEquations.set(key, equation);
      return [equation];
    }
    case 'figure':
    case 'picture':
      return [convertImage(node, maxWidthPt, context)];
    case 'blank':
      return [convertBlank(node, context.pageSetup)];
    case 'hardBreak':
      return [createRun(node, { break: 1 })];
    case 'tab':
      return [node.marks ? createRun(node, { children: [new Tab()] }) : PLAIN_TAB_RUN];
  }
}
