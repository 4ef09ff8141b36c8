import { escapeMarkup } from '@/lib/common/escapeMarkup';
import type { PageFooter } from '@/lib/page/printableDocument';
import { listTextBlocks, type Block } from '@/lib/pagination/blocks';
import type { BoxContent, FlowBox } from '@/lib/pagination/flow';
import { sliceInlineContent } from '@/lib/pagination/inlineContent';
import type { DocumentLayout } from '@/lib/pagination/layOutDocument';
import {
  COLUMN_GAP,
  getBottom,
  type PageGeometry,
  type Rectangle,
} from '@/lib/pagination/pageGeometry';
import type { Fragment } from '@/lib/pagination/paginateSections';
import type { RenderContext } from '@/lib/pagination/textMetrics';

import { formatAreaStyle, formatFontStyle, formatPixels, formatSizeStyle } from './css';
import { buildInlineHtml } from './inlineHtml';
import { buildLineHtml } from './lineHtml';
import { buildAnswerRowHtml, buildCellFrameHtml, buildColumnRuleHtml } from './strokeHtml';

const FOOTER_HEIGHT = 20;
/** The share of the remaining bottom margin that lies above the footer. */
const FOOTER_GAP_SHARE = 0.3;

/** Converts a box or cell frame of `fragment` from flow coordinates to page coordinates. */
export function locateOnPage(
  area: Rectangle,
  fragment: Fragment,
  { content }: PageGeometry,
): Rectangle {
  return {
    left: content.left + fragment.left + area.left,
    top: content.top + fragment.top + area.top - fragment.flowTop,
    width: area.width,
    height: area.height,
  };
}

/** Size containment keeps the printer from breaking the content at its unscaled height. */
function applyFragmentScale(html: string, fragment: Fragment, { content }: PageGeometry): string {
  if (fragment.scale === 1) return html;
  const origin = [content.left + fragment.left + fragment.width / 2, content.top + fragment.top];
  const style = `transform:scale(${fragment.scale});transform-origin:${origin.map(formatPixels).join(' ')}`;
  return `<div class="print-scaled" style="inset:0;contain:size;${style}">${html}</div>`;
}

export function buildBoxHtml(content: BoxContent, area: Rectangle, context: RenderContext): string {
  switch (content.kind) {
    case 'line':
      return buildLineHtml(content, area, context);
    case 'float': {
      const { block, offset, metrics } = content;
      const nodes = sliceInlineContent(block.node.content, offset, offset + 1);
      const html = buildInlineHtml(nodes, {
        ...context,
        format: metrics.format,
        drawsArtwork: true,
      });
      return `<div style="${formatAreaStyle(area)}">${html}</div>`;
    }
    case 'border':
      // A box is drawn whole, with the cell frames.
      if (content.block.node.attrs.isBoxed) return '';
      return `<div class="print-border" style="${formatAreaStyle(area)}"></div>`;
    case 'answerRow':
      return buildAnswerRowHtml(content.block.node.attrs.style, area);
    default:
      return '';
  }
}

/** Builds the table borders and the rules between the columns of one page. */
export function buildRulesHtml(fragments: Fragment[], geometry: PageGeometry): string {
  const frames = fragments.map((fragment) => {
    const areas = fragment.cellFrames.map((frame) => locateOnPage(frame, fragment, geometry));
    return applyFragmentScale(areas.map(buildCellFrameHtml).join(''), fragment, geometry);
  });
  const columnRules = fragments
    .filter(({ columnIndex }) => columnIndex > 0)
    .map((fragment) => {
      const columns = fragments.filter(
        ({ sectionIndex }) => sectionIndex === fragment.sectionIndex,
      );
      const height = Math.max(...columns.map((column) => column.height * column.scale));
      const gap = { left: -COLUMN_GAP, top: fragment.flowTop, width: COLUMN_GAP, height };
      return buildColumnRuleHtml(locateOnPage(gap, fragment, geometry));
    });
  return [...frames, ...columnRules].join('');
}

export function buildFooterHtml(
  { text, pageNumberPattern }: PageFooter,
  pageIndex: number,
  { geometry, pages }: DocumentLayout,
): string {
  const contentBottom = getBottom(geometry.content);
  const top = contentBottom + (geometry.height - contentBottom - FOOTER_HEIGHT) * FOOTER_GAP_SHARE;
  const style = formatAreaStyle({ ...geometry.content, top, height: FOOTER_HEIGHT });
  const pageLabel = pageNumberPattern
    .replaceAll('{page}', String(pageIndex + 1))
    .replaceAll('{pageCount}', String(pages.length));
  const parts = [text, pageLabel].map(
    (part) => `<bdi>${escapeMarkup(part.replace(/\s/g, ' '))}</bdi>`,
  );
  return `<div class="print-footer" style="${style};line-height:${FOOTER_HEIGHT}px">${parts.join('')}</div>`;
}

/** A flow interleaves the lines of a row's cells; search and screen readers need them cell by cell. */
function createReadingOrderComparator({
  sections,
}: DocumentLayout): (first: FlowBox, second: FlowBox) => number {
  const textBlocks = sections.flatMap(({ blocks }) => listTextBlocks(blocks));
  const indexByBlock = new Map<Block, number>(textBlocks.map((block, index) => [block, index]));
  const getIndex = ({ content }: FlowBox): number => indexByBlock.get(content.block) ?? -1;
  return (first, second) => getIndex(first) - getIndex(second);
}

/** Builds one fixed-size element per page. The preview and the printer both receive this HTML. */
export function buildPagesHtml(
  layout: DocumentLayout,
  footer: PageFooter,
  context: RenderContext,
): string {
  const { geometry, pages } = layout;
  const style = `${formatSizeStyle(geometry.width, geometry.height)};${formatFontStyle(context.pageSetup.font)}`;
  const compareBoxes = createReadingOrderComparator(layout);
  const buildFragmentHtml = (fragment: Fragment): string => {
    const html = [...fragment.boxes]
      .sort(compareBoxes)
      .map((box) => buildBoxHtml(box.content, locateOnPage(box, fragment, geometry), context))
      .join('');
    return applyFragmentScale(html, fragment, geometry);
  };

  return pages
    .map((fragments, pageIndex) => {
      const html =
        fragments.map(buildFragmentHtml).join('') +
        buildRulesHtml(fragments, geometry) +
        buildFooterHtml(footer, pageIndex, layout);
      return `<div class="print-page print-text" style="${style}">${html}</div>`;
    })
    .join('');
}
