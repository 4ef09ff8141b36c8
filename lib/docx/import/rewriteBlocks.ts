import { clamp } from '@/lib/common/numbers';
import { findChild, type XmlElement } from '@/lib/office/xml';
import { createParagraph } from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';

import { STYLE_NAMES } from '../conventions';
import { createPlaceholder } from './drawings';
import { addLoss, writeMarker, type PartContext } from './importContext';
import { readParagraphFormat } from './paragraphFormat';
import { hasShading, isEnabled, readInteger, readValue } from './properties';
import { rewriteRuns, type ParagraphScope } from './rewriteRuns';
import { hasStyleName } from './styleSheet';
import { readTableMarker } from './tableFormat';
import { unwrapContent } from './unwrapContent';

/** Word's own limit. */
const MAX_COLUMN_COUNT = 63;

function writeBlock(node: TopLevelNode, context: PartContext): string {
  return writeMarker(context, { kind: 'block', block: { node, indentPt: 0 } });
}

function rewriteParagraph(paragraph: XmlElement, context: PartContext): string {
  const direct = findChild(paragraph, 'w:pPr');
  const style = context.styleSheet.getParagraphStyle(readValue(findChild(direct, 'w:pStyle')));
  const block = readParagraphFormat(direct, style, context);
  const isHeading = block.node.type === 'heading';
  const scope: ParagraphScope = {
    context,
    // A heading takes its look from its level, not from the file's heading style.
    inheritedRun: isHeading ? context.styleSheet.getParagraphStyle().run : style.run,
    isHeading,
    textBoxes: [],
    hasBackground:
      context.hasBackground ||
      isHeading ||
      hasShading(findChild(direct, 'w:shd') ?? style.paragraph['w:shd']),
    hiddenTexts: [],
    lossKinds: new Set(hasShading(findChild(direct, 'w:shd')) ? ['textAppearance'] : []),
  };
  const runs = rewriteRuns(paragraph, scope);
  for (const kind of scope.lossKinds) addLoss(context, kind);
  const hiddenText = scope.hiddenTexts.join('').trim();
  if (hiddenText) context.losses.push({ kind: 'hiddenText', count: 1, texts: [hiddenText] });
  // An unterminated field instruction must not hide the paragraphs after it.
  for (const field of context.openFields) field.isInResult = true;

  const startsPage = isEnabled(
    findChild(direct, 'w:pageBreakBefore') ?? style.paragraph['w:pageBreakBefore'],
  );
  const isHidden = isEnabled(findChild(direct, 'w:rPr', 'w:vanish') ?? style.run['w:vanish']);
  const isLayoutOnly =
    !block.listEntry &&
    (hasStyleName(style, STYLE_NAMES.spacer) ||
      scope.textBoxes.length > 0 ||
      findChild(direct, 'w:sectPr') !== undefined);
  const isOmitted = runs === '' && (isHidden || isLayoutOnly);
  return [
    startsPage ? writeBlock({ type: 'pageBreak' }, context) : '',
    isOmitted ? '' : `${writeMarker(context, { kind: 'paragraph', block })}<w:p>${runs}</w:p>`,
    ...scope.textBoxes.map((textBox) =>
      rewriteBlocks(textBox, { ...context, hasBackground: true }),
    ),
  ].join('');
}

function writeCell(content: string, columnSpan: number, isMergedUpwards: boolean): string {
  const span = `<w:gridSpan w:val="${clamp(columnSpan, 1, MAX_COLUMN_COUNT)}"/>`;
  return `<w:tc><w:tcPr>${span}${isMergedUpwards ? '<w:vMerge/>' : ''}</w:tcPr>${content}</w:tc>`;
}

function rewriteCell(cell: XmlElement, context: PartContext): string {
  const merge = findChild(cell, 'w:tcPr', 'w:vMerge');
  const hasBackground = context.hasBackground || hasShading(findChild(cell, 'w:tcPr', 'w:shd'));
  return writeCell(
    rewriteBlocks(cell, { ...context, hasBackground }),
    readInteger(findChild(cell, 'w:tcPr', 'w:gridSpan')) ?? 1,
    merge !== undefined && readValue(merge) !== 'restart',
  );
}

function rewriteRow(row: XmlElement, context: PartContext): string {
  if (findChild(row, 'w:trPr', 'w:del')) {
    addLoss(context, 'trackedChange');
    return '';
  }
  const skippedColumnCount = readInteger(findChild(row, 'w:trPr', 'w:gridBefore'));
  const cells = unwrapContent(row, context)
    .filter(({ name }) => name === 'w:tc')
    .map((cell) => rewriteCell(cell, context));
  if (skippedColumnCount) cells.unshift(writeCell('', skippedColumnCount, false));
  return cells.length > 0 ? `<w:tr>${cells.join('')}</w:tr>` : '';
}

/** The spacer that the exporter puts after a table says whether it is kept with the next block. */
function isKeptSpacer(element: XmlElement | undefined, { styleSheet }: PartContext): boolean {
  const direct = findChild(element, 'w:pPr');
  const style = styleSheet.getParagraphStyle(readValue(findChild(direct, 'w:pStyle')));
  return hasStyleName(style, STYLE_NAMES.spacer) && isEnabled(findChild(direct, 'w:keepNext'));
}

function rewriteTable(table: XmlElement, keepWithNext: boolean, context: PartContext): string {
  const marker = readTableMarker(table, keepWithNext, context);
  if (marker.kind !== 'table') return writeMarker(context, marker);
  const hasBackground = context.hasBackground || marker.hasFill;
  const rows = unwrapContent(table, context)
    .filter(({ name }) => name === 'w:tr')
    .map((row) => rewriteRow(row, { ...context, hasBackground }))
    .join('');
  return rows && `${writeMarker(context, marker)}<w:tbl>${rows}</w:tbl>`;
}

/** The break's column count is set once the next section's properties are known. */
function writeSectionEnd(section: XmlElement | undefined, context: PartContext): string {
  if (!section) return '';
  context.sections.push(section);
  return writeBlock({ type: 'sectionBreak', attrs: { columns: 1 } }, context);
}

/** Rewrites the blocks in `parent` as XML for mammoth, with markers for what it would drop. */
export function rewriteBlocks(parent: XmlElement, context: PartContext): string {
  const isBody = parent.name === 'w:body';
  const blocks = unwrapContent(parent, context).map((element, index, elements) => {
    switch (element.name) {
      case 'w:p': {
        const section = isBody ? findChild(element, 'w:pPr', 'w:sectPr') : undefined;
        return rewriteParagraph(element, context) + writeSectionEnd(section, context);
      }
      case 'w:tbl':
        return rewriteTable(element, isKeptSpacer(elements[index + 1], context), context);
      case 'm:oMath':
      case 'm:oMathPara':
        return rewriteParagraph({ ...element, children: [element] }, context);
      case 'w:altChunk':
        return writeBlock(createParagraph([createPlaceholder('embeddedObject', context)]), context);
      case 'w:sectPr':
        context.sections.push(element);
        return '';
      default:
        return '';
    }
  });
  return blocks.join('');
}
