import { findChild, findChildren, type XmlElement } from '@/lib/office/xml';
import { HEADING_STYLES, PARAGRAPH_STYLE } from '@/lib/page/typography';
import { createHeading, createParagraph } from '@/lib/richText/builders';
import { formatListLabel } from '@/lib/richText/listLabels';
import type {
  Alignment,
  HeadingAttrs,
  ParagraphAttrs,
  TabStop,
  TextBlockNode,
} from '@/lib/richText/types';

import { LIST_CONTINUATION_STYLE_NAMES, STYLE_NAMES } from '../conventions';
import { addLoss, type FlatBlock, type ImportContext } from './importContext';
import type { CountedItem, ItemLabel } from './listCounter';
import {
  isEnabled,
  mergeProperties,
  parseLengthPt,
  readValue,
  type Properties,
} from './properties';
import { hasStyleName, type ResolvedStyle } from './styleSheet';

const ALIGNMENTS = new Map<string | undefined, Alignment>([
  ['center', 'center'],
  ['right', 'end'],
  ['end', 'end'],
  ['both', 'justify'],
  ['distribute', 'justify'],
]);
const TAB_ALIGNMENTS = new Map<string | undefined, TabStop['align']>([
  ['left', 'left'],
  ['start', 'left'],
  ['center', 'center'],
  ['right', 'right'],
  ['end', 'right'],
  ['decimal', 'right'],
]);

type Borders = Pick<ParagraphAttrs, 'hasTopBorder' | 'hasBottomBorder' | 'isBoxed'>;
type Indents = Pick<ParagraphAttrs, 'indentPt' | 'endIndentPt' | 'firstLineIndentPt'>;

function findHeadingLevel({ names }: ResolvedStyle): HeadingAttrs['level'] | undefined {
  const name = names.find((candidate) => /^(?:heading \d|title)$/.test(candidate));
  if (name === undefined) return undefined;
  if (name === 'title' || name === 'heading 1') return 1;
  return name === 'heading 2' ? 2 : 3;
}

function readFirstLineIndentPt(indent: XmlElement | undefined): number | undefined {
  const hangingPt = parseLengthPt(indent?.attributes['w:hanging']);
  return hangingPt ? -hangingPt : parseLengthPt(indent?.attributes['w:firstLine']);
}

function readIndents(indent: XmlElement | undefined, directIndent?: XmlElement): Indents {
  const attributes = indent?.attributes ?? {};
  return {
    indentPt: parseLengthPt(attributes['w:start'] ?? attributes['w:left']) ?? 0,
    endIndentPt: parseLengthPt(attributes['w:end'] ?? attributes['w:right']) ?? 0,
    firstLineIndentPt: readFirstLineIndentPt(directIndent) ?? readFirstLineIndentPt(indent) ?? 0,
  };
}

function readTabStops(tabs: XmlElement | undefined): TabStop[] {
  // The paragraph's own stops come first, and override or clear inherited ones.
  const alignmentsByPosition = new Map(
    findChildren(tabs, 'w:tab')
      .reverse()
      .map((tab) => [
        parseLengthPt(tab.attributes['w:pos']) ?? 0,
        TAB_ALIGNMENTS.get(readValue(tab)),
      ]),
  );
  return [...alignmentsByPosition]
    .flatMap(([positionPt, align]) => (align && positionPt > 0 ? [{ positionPt, align }] : []))
    .sort((left, right) => left.positionPt - right.positionPt);
}

function readSpacePt(properties: Properties, attribute: string, defaultPt: number): number | null {
  const spacePt = Math.max(0, parseLengthPt(properties['w:spacing']?.attributes[attribute]) ?? 0);
  return spacePt === defaultPt || isEnabled(properties['w:contextualSpacing']) ? null : spacePt;
}

function readDirection(bidi: XmlElement | undefined): ParagraphAttrs['direction'] {
  if (!bidi) return 'auto';
  return isEnabled(bidi) ? 'rtl' : 'ltr';
}

function readBorders(borders: XmlElement | undefined): Borders {
  const hasBorder = (side: string): boolean => isEnabled(findChild(borders, `w:${side}`));
  return ['top', 'left', 'bottom', 'right'].every(hasBorder)
    ? { hasTopBorder: false, hasBottomBorder: false, isBoxed: true }
    : { hasTopBorder: hasBorder('top'), hasBottomBorder: hasBorder('bottom') };
}

function readAttrs(
  properties: Properties,
  indents: Indents,
  level?: HeadingAttrs['level'],
): ParagraphAttrs {
  const defaults = level ? HEADING_STYLES[level] : PARAGRAPH_STYLE;
  return {
    ...indents,
    align: ALIGNMENTS.get(readValue(properties['w:jc'])) ?? 'start',
    direction: readDirection(properties['w:bidi']),
    spaceBeforePt: readSpacePt(properties, 'w:before', defaults.spaceBeforePt),
    spaceAfterPt: readSpacePt(properties, 'w:after', defaults.spaceAfterPt),
    tabStops: readTabStops(properties['w:tabs']),
    ...readBorders(properties['w:pBdr']),
    keepWithNext: isEnabled(properties['w:keepNext']),
    keepTogether: isEnabled(properties['w:keepLines']),
  };
}

/**
 * Separates the list's indent from the paragraph's. They differ when the label is where its level
 * puts it but the text is indented further, as in "5. (a) Find…".
 */
function splitListIndent(
  attrs: ParagraphAttrs,
  { definition }: CountedItem,
): { textIndentPt: number; attrs: ParagraphAttrs } {
  const level = readIndents(findChild(definition, 'w:pPr', 'w:ind'));
  const labelOffsetPt =
    attrs.indentPt + attrs.firstLineIndentPt - level.indentPt - level.firstLineIndentPt;
  if (Math.abs(labelOffsetPt) > 0.1 || attrs.indentPt <= level.indentPt) {
    return { textIndentPt: attrs.indentPt, attrs: { ...attrs, firstLineIndentPt: 0 } };
  }
  const [firstStop, ...otherStops] = attrs.tabStops;
  const firstLineIndentPt = Math.min(0, (firstStop?.positionPt ?? Infinity) - attrs.indentPt);
  return {
    textIndentPt: level.indentPt,
    attrs: {
      ...attrs,
      firstLineIndentPt,
      tabStops: firstLineIndentPt < 0 ? otherStops : attrs.tabStops,
    },
  };
}

function formatLabel(label: ItemLabel): string {
  if (label.kind === 'number') return formatListLabel({ ...label, start: label.value }, 0);
  return label.kind === 'bullet' ? '•' : label.text;
}

function findListDepth(style: ResolvedStyle): number | undefined {
  const depth = [STYLE_NAMES.indentedText, ...LIST_CONTINUATION_STYLE_NAMES].findIndex((name) =>
    hasStyleName(style, name),
  );
  return depth < 0 ? undefined : depth;
}

/** Reads a paragraph's format from its `w:pPr`. Advances the list counter. */
export function readParagraphFormat(
  direct: XmlElement | undefined,
  style: ResolvedStyle,
  context: ImportContext,
): FlatBlock<TextBlockNode> {
  const item = context.listCounter.countItem(mergeProperties(style.paragraph, direct)['w:numPr']);
  if (item?.hasUnsupportedFormat) addLoss(context, 'numberFormat');
  const levelProperties = mergeProperties(style.paragraph, findChild(item?.definition, 'w:pPr'));
  const properties = mergeProperties(levelProperties, direct);
  const headingLevel = findHeadingLevel(style);
  const indents = readIndents(properties['w:ind'], findChild(direct, 'w:ind'));
  const attrs = readAttrs(properties, indents, headingLevel);
  // Every heading is kept with the next block, so its style's setting adds nothing.
  if (headingLevel) attrs.keepWithNext = isEnabled(findChild(direct, 'w:keepNext'));
  const { indentPt } = indents;

  if (!item || headingLevel || item.label.kind === 'text') {
    // A heading cannot be a list item, so its number becomes text.
    const prefix = item ? `${formatLabel(item.label)} `.trimStart() : '';
    const node = headingLevel
      ? createHeading(headingLevel, prefix, attrs)
      : createParagraph(prefix, attrs);
    return {
      node,
      indentPt,
      listDepth: findListDepth(style),
      isContinuation: hasStyleName(style, STYLE_NAMES.continuation),
    };
  }

  const { textIndentPt, attrs: itemAttrs } = splitListIndent(attrs, item);
  const isLabelBold = isEnabled(
    findChild(item.definition, 'w:rPr', 'w:b') ??
      findChild(direct, 'w:rPr', 'w:b') ??
      style.run['w:b'],
  );
  return {
    node: createParagraph([], itemAttrs),
    indentPt,
    listEntry: {
      label: item.label,
      level: item.level,
      isLabelBold,
      textIndentPt,
      hangingIndentPt: -indents.firstLineIndentPt,
    },
  };
}
