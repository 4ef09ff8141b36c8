import { findChild, findChildren, findDescendants, type XmlElement } from '@/lib/office/xml';
import { ANSWER_SPACE_STYLES, type AnswerSpaceNode, type TableAttrs } from '@/lib/richText/types';

import { ANSWER_SPACE_STYLE_NAMES } from '../conventions';
import { addLoss, type ImportContext, type Marker } from './importContext';
import { hasShading, isEnabled, mergeProperties, parseLengthPt, readValue } from './properties';
import { applyStyles, hasStyleName, type ResolvedStyle } from './styleSheet';

function hasVisibleBorder(borders: XmlElement | undefined): boolean {
  return borders?.children.some(({ name }) => isEnabled(findChild(borders, name))) ?? false;
}

/** An answer space in which someone has typed stays a table. */
function readAnswerSpace(
  table: XmlElement,
  tableStyle: ResolvedStyle,
  keepWithNext: boolean,
): AnswerSpaceNode | undefined {
  const style = ANSWER_SPACE_STYLES.find((name) =>
    hasStyleName(tableStyle, ANSWER_SPACE_STYLE_NAMES[name]),
  );
  if (!style || ['w:r', 'm:r'].some((name) => findDescendants(table, name).some(hasRunContent))) {
    return undefined;
  }
  const heightPt = findDescendants(table, 'w:trHeight').reduce(
    (sum, height) => sum + (parseLengthPt(readValue(height)) ?? 0),
    0,
  );
  return {
    type: 'answerSpace',
    attrs: { style, heightPt: Math.round(heightPt), keepWithNext },
  };
}

function hasRunContent(run: XmlElement): boolean {
  return run.children.some(({ name }) => name !== 'w:rPr');
}

/** Returns the format of a `w:tbl`, or the answer space that it stands for. */
export function readTableMarker(
  table: XmlElement,
  keepWithNext: boolean,
  context: ImportContext,
): Marker {
  const direct = findChild(table, 'w:tblPr');
  const style = context.styleSheet.getStyle(readValue(findChild(direct, 'w:tblStyle')));
  const properties = mergeProperties(applyStyles({}, style.chain, 'w:tblPr'), direct);
  const indentPt = parseLengthPt(properties['w:tblInd']?.attributes['w:w']) ?? 0;
  const answerSpace = readAnswerSpace(table, style, keepWithNext);
  if (answerSpace) return { kind: 'block', block: { node: answerSpace, indentPt } };

  const rows = findDescendants(table, 'w:tr');
  const cellFormats = findDescendants(table, 'w:tc').map((cell) => findChild(cell, 'w:tcPr'));
  const hasStyledRows = style.chain.some((definition) => findChild(definition, 'w:tblStylePr'));
  if (hasStyledRows || cellFormats.some((format) => hasShading(findChild(format, 'w:shd')))) {
    addLoss(context, 'tableStyle');
  }
  const centersCells = cellFormats.every(
    (format) => readValue(findChild(format, 'w:vAlign')) === 'center',
  );
  const attrs: TableAttrs = {
    ...(centersCells && { centersCells }),
    hasBorders:
      hasVisibleBorder(properties['w:tblBorders']) ||
      cellFormats.some((format) => hasVisibleBorder(findChild(format, 'w:tcBorders'))),
    columnWeights: findChildren(findChild(table, 'w:tblGrid'), 'w:gridCol').map(
      ({ attributes }) => parseLengthPt(attributes['w:w']) ?? 0,
    ),
    keepTogether: rows.every((row) => isEnabled(findChild(row, 'w:trPr', 'w:cantSplit'))),
    keepWithNext,
  };
  const hasFill = [direct, ...style.chain].some((format) =>
    findDescendants(format, 'w:shd').some(hasShading),
  );
  return { kind: 'table', attrs, indentPt, hasFill };
}
