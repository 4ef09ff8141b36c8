import { escapeMarkup } from '@/lib/common/escapeMarkup';
import { i18n } from '@/lib/i18n';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';

import {
  calculateOmrLayout,
  type Bubble,
  type OmrLayout,
  type QuestionColumn,
} from './calculateOmrLayout';
import { drawDetailsBox } from './drawDetailsBox';
import { BOX_HEADING_HEIGHT, LABEL_FONT_RATIO, MARKER_SIZE, type Box } from './omrGrid';
import { getOmrTitle, type OmrTemplate } from './omrTemplate';
import { BOLD, CENTERED, drawBox, drawElement, drawText, OUTLINE } from './svgElements';

const MAX_TITLE_FONT_SIZE = 15;
/** Allows for a title in bold capitals. */
const TITLE_CHARACTER_WIDTH_EM = 0.7;
const HEADING_FONT_SIZE = 9;
/** Light enough that a scanner does not take the letter for a mark. */
const BUBBLE_LABEL_COLOR = '#666';

function drawHeadedBox(box: Box, heading: string): string[] {
  const centerY = box.y + BOX_HEADING_HEIGHT / 2;
  return [
    drawBox(box),
    drawText(heading, box.x + box.width / 2, centerY, HEADING_FONT_SIZE, { ...BOLD, ...CENTERED }),
  ];
}

function drawTitle(title: string, { width, orientationMark }: OmrLayout): string {
  const availableWidth = width - 2 * (orientationMark.x + MARKER_SIZE);
  const fittingFontSize = availableWidth / (title.length * TITLE_CHARACTER_WIDTH_EM);
  const fontSize = Math.min(MAX_TITLE_FONT_SIZE, fittingFontSize);
  const centerY = orientationMark.y + MARKER_SIZE / 2;
  return drawText(title, width / 2, centerY, fontSize, { ...BOLD, ...CENTERED });
}

function drawHeader(title: string, layout: OmrLayout): string[] {
  const { idGrid, variantField } = layout;
  return [
    ...[...layout.cornerMarkers, layout.orientationMark].map((marker) => drawBox(marker, {})),
    drawTitle(title, layout),
    ...drawDetailsBox(layout.detailsBox),
    ...(variantField ? drawHeadedBox(variantField.box, i18n.t('tools:omr.sheet.variant')) : []),
    ...(idGrid ? drawHeadedBox(idGrid.box, i18n.t('tools:omr.sheet.id')) : []),
    ...(idGrid?.digits.map(({ writingBox }) => drawBox(writingBox)) ?? []),
  ];
}

/**
 * Draws groups of bubbles that differ only in position. The first is defined once and reused,
 * because the native preview creates a view for each element.
 */
function drawBubbleGroups(id: string, groups: Bubble[][], radius: number): string[] {
  const [firstGroup = []] = groups;
  const origins = groups.flatMap((group) => group.slice(0, 1));
  const [firstOrigin] = origins;
  if (!firstOrigin) return [];
  const bubbles = firstGroup.flatMap(({ label, centerX, centerY }) => [
    drawElement('circle', { cx: centerX, cy: centerY, r: radius, ...OUTLINE }),
    drawText(label, centerX, centerY, 1.2 * radius, { ...CENTERED, fill: BUBBLE_LABEL_COLOR }),
  ]);
  return [
    drawElement('defs', {}, drawElement('g', { id }, ...bubbles)),
    ...origins.map(({ centerX, centerY }) =>
      drawElement('use', {
        href: `#${id}`,
        x: centerX - firstOrigin.centerX,
        y: centerY - firstOrigin.centerY,
      }),
    ),
  ];
}

function drawPage(title: string, layout: OmrLayout, columns: QuestionColumn[]): string {
  const { width, height, pitch, bubbleRadius, idGrid, variantField } = layout;
  const rows = columns.flatMap((column) => column.rows);
  const bubbleGroupsById = {
    'omr-options': rows.map((row) => row.bubbles),
    'omr-digits': idGrid?.digits.map((digit) => digit.bubbles) ?? [],
    'omr-variants': variantField ? [variantField.bubbles] : [],
  };
  return drawElement(
    'svg',
    { viewBox: `0 0 ${width} ${height}`, 'font-family': 'Arial, sans-serif' },
    ...drawHeader(title, layout),
    ...columns.map(({ box }) => drawBox(box)),
    ...rows.map(({ label, labelEndX, centerY }) =>
      drawText(label, labelEndX, centerY, pitch * LABEL_FONT_RATIO, {
        ...BOLD,
        'text-anchor': 'end',
      }),
    ),
    ...Object.entries(bubbleGroupsById).flatMap(([id, groups]) =>
      drawBubbleGroups(id, groups, bubbleRadius),
    ),
  );
}

/** Returns the SVG of each page. The preview and the PDF show the same markup. */
export function drawOmrPages(template: OmrTemplate): string[] {
  const layout = calculateOmrLayout(template);
  return layout.pages.map((columns) => drawPage(getOmrTitle(template), layout, columns));
}

export function buildOmrHtml(template: OmrTemplate): string {
  const { widthPt, heightPt } = PAGE_DIMENSIONS[template.pageSize];
  // A page box as tall as the paper can round up into a blank page; this one ends in the margin.
  const pageBoxHeightPt = heightPt - MARKER_SIZE;
  const pages = drawOmrPages(template).map((svg) => `<section>${svg}</section>`);
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<title>${escapeMarkup(getOmrTitle(template))}</title>
<style>
@page { size: ${template.pageSize}; margin: 0 }
body { margin: 0 }
section { width: ${widthPt}pt; height: ${pageBoxHeightPt}pt; overflow: hidden }
section + section { break-before: page }
svg { display: block; width: ${widthPt}pt; height: ${heightPt}pt }
</style></head><body>${pages.join('')}</body></html>`;
}
