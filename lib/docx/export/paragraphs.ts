import { ParagraphProperties, type IParagraphOptions } from 'docx';

import { BORDER_PADDING_PT } from '@/lib/page/typography';
import { createText } from '@/lib/richText/builders';
import { isImageNode } from '@/lib/richText/traversal';
import type { InlineNode, ParagraphAttrs, TabStop, TextBlockNode } from '@/lib/richText/types';

import { LIST_CONTINUATION_STYLE_NAMES, STYLE_NAMES, ZERO_WIDTH_SPACE } from '../conventions';
import { convertToTwips } from '../units';
import { BlockElement } from './blockElement';
import { splitAtDisplayEquations } from './displayEquations';
import type { BlockContainer, ExportContext } from './exportContext';
import { convertInline } from './inlines';
import type { NumberingReference } from './listRegistry';
import { getStyleId, SOLID_BORDER } from './styles';
import { isRightToLeftBlock } from './textDirection';

const ALIGNMENTS = { start: undefined, center: 'center', end: 'right', justify: 'both' } as const;
const RTL_ALIGNMENTS = { ...ALIGNMENTS, end: 'left' } as const;
const PARAGRAPH_BORDER = { ...SOLID_BORDER, space: BORDER_PADDING_PT };
/** LibreOffice clips a border that reaches the padding of its table cell. */
const SIDE_BORDER = { ...SOLID_BORDER, space: BORDER_PADDING_PT - 1 };
const BOX_BORDERS = {
  top: PARAGRAPH_BORDER,
  left: SIDE_BORDER,
  bottom: PARAGRAPH_BORDER,
  right: SIDE_BORDER,
};

/** The label that hangs before the first paragraph of a list item. */
export interface ListLabel {
  numbering: NumberingReference;
  widthPt: number;
}

interface ParagraphRole {
  label?: ListLabel;
  styleName?: string;
}

function chooseStyleName(node: TextBlockNode, listDepth: number): string | undefined {
  if (node.type === 'heading') return `Heading ${node.attrs.level}`;
  if (listDepth > 0) return LIST_CONTINUATION_STYLE_NAMES[listDepth - 1];
  return node.attrs.indentPt > 0 ? STYLE_NAMES.indentedText : undefined;
}

function buildIndent(
  attrs: ParagraphAttrs,
  listIndentPt: number,
  label?: ListLabel,
): IParagraphOptions['indent'] {
  const left = convertToTwips(listIndentPt + attrs.indentPt);
  const right = convertToTwips(attrs.endIndentPt);
  const firstLine = convertToTwips(
    label ? -label.widthPt - attrs.indentPt : attrs.firstLineIndentPt,
  );
  if (!left && !right && !firstLine) return undefined;
  return firstLine < 0 ? { left, right, hanging: -firstLine } : { left, right, firstLine };
}

/** The label occupies the hanging indent, so a tab stop sets where the text after it starts. */
function buildLabelTabStops(attrs: ParagraphAttrs, listIndentPt: number): TabStop[] {
  if (attrs.firstLineIndentPt >= 0) return [];
  return [{ align: 'left', positionPt: listIndentPt + attrs.indentPt + attrs.firstLineIndentPt }];
}

function buildSpacing({
  spaceBeforePt,
  spaceAfterPt,
}: ParagraphAttrs): IParagraphOptions['spacing'] {
  if (spaceBeforePt === null && spaceAfterPt === null) return undefined;
  return {
    before: spaceBeforePt === null ? undefined : convertToTwips(spaceBeforePt),
    after: spaceAfterPt === null ? undefined : convertToTwips(spaceAfterPt),
  };
}

function buildBorder({
  hasTopBorder,
  hasBottomBorder,
  isBoxed,
}: ParagraphAttrs): IParagraphOptions['border'] {
  if (isBoxed) return BOX_BORDERS;
  if (!hasTopBorder && !hasBottomBorder) return undefined;
  return {
    top: hasTopBorder ? PARAGRAPH_BORDER : undefined,
    bottom: hasBottomBorder ? PARAGRAPH_BORDER : undefined,
  };
}

/** Word and LibreOffice centre an equation that is alone in its paragraph. */
function keepEquationInline(content: InlineNode[]): InlineNode[] {
  const [node] = content;
  const isAlone = content.length === 1 && node?.type === 'equation' && !node.attrs.isDisplay;
  return isAlone ? [...content, createText(ZERO_WIDTH_SPACE)] : content;
}

function buildFormat(
  node: TextBlockNode,
  { listIndentPt, keepWithNext, exceedsPage }: BlockContainer,
  { label, styleName }: ParagraphRole,
): IParagraphOptions {
  const { attrs, content = [] } = node;
  const isRightToLeft = isRightToLeftBlock(node);
  const tabStops = [...(label ? buildLabelTabStops(attrs, listIndentPt) : []), ...attrs.tabStops];
  const hasInlineImage = content.some(
    (inline) => isImageNode(inline) && inline.attrs.wrap === 'inline',
  );

  return {
    style: styleName && getStyleId(styleName),
    numbering: label?.numbering,
    alignment: (isRightToLeft ? RTL_ALIGNMENTS : ALIGNMENTS)[attrs.align],
    verticalAlign: hasInlineImage ? 'center' : undefined,
    bidirectional: attrs.direction === 'ltr' ? false : isRightToLeft || undefined,
    indent: buildIndent(attrs, listIndentPt, label),
    spacing: buildSpacing(attrs),
    border: buildBorder(attrs),
    tabStops: tabStops.map(({ align, positionPt }) => ({
      type: align,
      position: convertToTwips(positionPt),
    })),
    keepNext: (!exceedsPage && (attrs.keepWithNext || keepWithNext)) || undefined,
    keepLines: attrs.keepTogether || undefined,
  };
}

function createWordParagraph(
  node: TextBlockNode,
  container: BlockContainer,
  context: ExportContext,
  role: ParagraphRole,
): BlockElement {
  const { attrs, content = [] } = node;
  const format = buildFormat(node, container, role);
  const properties = context.componentCache.getComponent(
    JSON.stringify(format),
    () => new ParagraphProperties(format),
  );
  const lineWidthPt =
    container.widthPt - container.listIndentPt - attrs.indentPt - attrs.endIndentPt;
  const runs = keepEquationInline(content).flatMap((inline) =>
    convertInline(inline, lineWidthPt, context),
  );
  return new BlockElement('w:p', [properties, ...runs]);
}

export function convertTextBlock(
  node: TextBlockNode,
  container: BlockContainer,
  context: ExportContext,
  label?: ListLabel,
): BlockElement[] {
  const segments =
    node.type === 'paragraph' ? splitAtDisplayEquations(node, !!label, context.assets) : [node];
  const firstRole = label ? { label } : { styleName: chooseStyleName(node, container.listDepth) };
  return segments.map((segment, index) =>
    createWordParagraph(
      segment,
      container,
      context,
      index === 0 ? firstRole : { styleName: STYLE_NAMES.continuation },
    ),
  );
}
