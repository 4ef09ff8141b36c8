import { clamp } from '@/lib/common/numbers';
import { findChild, findChildren, type XmlElement } from '@/lib/office/xml';
import {
  DEFAULT_PAGE_SETUP,
  PAGE_DIMENSIONS,
  PAGE_SIZES,
  type PageSetup,
  type PageSize,
} from '@/lib/page/pageSetup';
import type { ColumnCount, TopLevelNode } from '@/lib/richText/types';

import { addLoss, type ImportContext } from './importContext';
import { parseLengthPt, readInteger, readValue } from './properties';

const SIZE_TOLERANCE_PT = 3;
/** Leaves space for three columns on either page size. */
const MAX_MARGIN_PT = 170;

function findPageSize(section: XmlElement | undefined): PageSize | undefined {
  const attributes = findChild(section, 'w:pgSz')?.attributes;
  if (!attributes) return DEFAULT_PAGE_SETUP.pageSize;
  const isNear = (name: string, expectedPt: number): boolean =>
    Math.abs((parseLengthPt(attributes[name]) ?? 0) - expectedPt) <= SIZE_TOLERANCE_PT;
  return PAGE_SIZES.find(
    (size) =>
      isNear('w:w', PAGE_DIMENSIONS[size].widthPt) && isNear('w:h', PAGE_DIMENSIONS[size].heightPt),
  );
}

function readMargins(section: XmlElement | undefined, maximumPt: number): PageSetup['marginsPt'] {
  const attributes = findChild(section, 'w:pgMar')?.attributes;
  const readMargin = (side: keyof PageSetup['marginsPt']): number =>
    Math.min(
      Math.abs(parseLengthPt(attributes?.[`w:${side}`]) ?? DEFAULT_PAGE_SETUP.marginsPt[side]),
      maximumPt,
    );
  return {
    top: readMargin('top'),
    right: readMargin('right'),
    bottom: readMargin('bottom'),
    left: readMargin('left'),
  };
}

/** The first section sets the page. Each section that differs from the result is a loss. */
export function readPageSetup(context: ImportContext): PageSetup {
  const { sections, fontUsage, styleSheet } = context;
  const pageSize = findPageSize(sections[0]) ?? DEFAULT_PAGE_SETUP.pageSize;
  const marginsPt = readMargins(sections[0], MAX_MARGIN_PT);
  const changedSections = sections.filter(
    (section) =>
      findPageSize(section) !== pageSize ||
      JSON.stringify(readMargins(section, Infinity)) !== JSON.stringify(marginsPt),
  );
  addLoss(context, 'pageLayout', changedSections.length);
  addLoss(context, 'font', fontUsage.countOtherFonts());
  return { pageSize, marginsPt, ...fontUsage.chooseFont(styleSheet.getParagraphStyle().run) };
}

export function readColumnCount(
  section: XmlElement | undefined,
  context: ImportContext,
): ColumnCount {
  const columns = findChild(section, 'w:cols');
  const count = readInteger(columns, 'w:num') ?? 1;
  const widths = new Set(findChildren(columns, 'w:col').map(({ attributes }) => attributes['w:w']));
  if (count > 3 || (count > 1 && widths.size > 1)) addLoss(context, 'columnLayout');
  return clamp(count, 1, 3) as ColumnCount;
}

/** Gives each section break its columns. A section that starts a new page gets a page break. */
export function resolveSectionBreaks(
  nodes: TopLevelNode[],
  context: ImportContext,
): TopLevelNode[] {
  let sectionIndex = 0;
  return nodes.flatMap((node): TopLevelNode[] => {
    if (node.type !== 'sectionBreak') return [node];
    const section = context.sections[++sectionIndex];
    const sectionBreak = { ...node, attrs: { columns: readColumnCount(section, context) } };
    const type = readValue(findChild(section, 'w:type'));
    const startsPage = section && type !== 'continuous' && type !== 'nextColumn';
    return startsPage ? [{ type: 'pageBreak' }, sectionBreak] : [sectionBreak];
  });
}
