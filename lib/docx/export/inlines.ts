import { Tab, TextRun, type IRunOptions, type XmlComponent } from 'docx';

import type { PageSetup } from '@/lib/page/pageSetup';
import { getEquationKey } from '@/lib/richText/assets';
import type { BlankNode, InlineNode, MarkType, TabNode, TextNode } from '@/lib/richText/types';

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

function createRun({ marks = [] }: InlineNode, options: IRunOptions): TextRun {
  return new TextRun(Object.assign({}, options, ...marks.map(({ type }) => MARK_OPTIONS[type])));
}

function convertText(node: TextNode, { pageSetup, componentCache }: ExportContext): XmlComponent[] {
  return splitByDirection(removeInvalidCharacters(node.text)).map(({ text, isRightToLeft }) => {
    if (isRightToLeft)
      return createRun(node, { text, rightToLeft: true, font: { cs: FONT_NAMES[pageSetup.font] } });
    if (node.marks) return createRun(node, { text });
    return componentCache.getComponent(`text ${text}`, () => new TextRun(text));
  });
}

function convertTab(node: TabNode, { componentCache }: ExportContext): XmlComponent {
  const createTab = (): TextRun => createRun(node, { children: [new Tab()] });
  return node.marks ? createTab() : componentCache.getComponent('tab', createTab);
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
): XmlComponent[] {
  switch (node.type) {
    case 'text':
      return convertText(node, context);
    case 'equation': {
      const key = `equation ${maxWidthPt} ${getEquationKey(node.attrs)}`;
      return [
        context.componentCache.getComponent(key, () => convertEquation(node, maxWidthPt, context)),
      ];
    }
    case 'figure':
    case 'picture':
      return [convertImage(node, maxWidthPt, context)];
    case 'blank':
      return [convertBlank(node, context.pageSetup)];
    case 'hardBreak':
      return [createRun(node, { break: 1 })];
    case 'tab':
      return [convertTab(node, context)];
  }
}
