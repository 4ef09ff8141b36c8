import { Footer, PageNumber, Paragraph, Tab, TextRun, type ISectionPropertiesOptions } from 'docx';

import {
  calculateColumnWidthPt,
  COLUMN_GAP_PT,
  type PageSize,
  type PageSetup,
} from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { FOOTER_FONT_SIZE_PT, LINE_HEIGHT_RATIO } from '@/lib/page/typography';
import type { ColumnCount } from '@/lib/richText/types';

import { convertToTwips } from '../units';
import { FOOTER_STYLE_NAME, getStyleId } from './styles';
import { removeInvalidCharacters } from './xmlText';

const MIN_FOOTER_OFFSET_PT = 10;
/** The share of the bottom margin's free space that lies below the footer. */
const FOOTER_OFFSET_SHARE = 0.7;

/** Word's exact sizes. `PAGE_DIMENSIONS` rounds A4 to whole points. */
const PAGE_SIZES_TWIPS: Record<PageSize, { width: number; height: number }> = {
  A4: { width: 11_906, height: 16_838 },
  Letter: { width: 12_240, height: 15_840 },
};

export function buildSectionProperties(
  { pageSize, marginsPt }: PageSetup,
  columnCount: ColumnCount,
): ISectionPropertiesOptions {
  const footerOffsetPt =
    (marginsPt.bottom - FOOTER_FONT_SIZE_PT * LINE_HEIGHT_RATIO) * FOOTER_OFFSET_SHARE;
  return {
    type: 'continuous',
    column: { count: columnCount, space: convertToTwips(COLUMN_GAP_PT), separate: columnCount > 1 },
    page: {
      size: PAGE_SIZES_TWIPS[pageSize],
      margin: {
        top: convertToTwips(marginsPt.top),
        right: convertToTwips(marginsPt.right),
        bottom: convertToTwips(marginsPt.bottom),
        left: convertToTwips(marginsPt.left),
        header: convertToTwips(marginsPt.top / 2),
        footer: convertToTwips(Math.max(footerOffsetPt, MIN_FOOTER_OFFSET_PT)),
      },
    },
  };
}

function convertPatternPart(part: string): TextRun {
  if (part === '{page}') return new TextRun({ children: [PageNumber.CURRENT] });
  if (part === '{pageCount}') return new TextRun({ children: [PageNumber.TOTAL_PAGES] });
  return new TextRun(removeInvalidCharacters(part));
}

export function buildFooter({ footer, pageSetup }: PrintableDocument): Footer | undefined {
  if (!footer.text && !footer.pageNumberPattern) return undefined;
  const patternParts = footer.pageNumberPattern.split(/(\{page\}|\{pageCount\})/).filter(Boolean);
  const paragraph = new Paragraph({
    style: getStyleId(FOOTER_STYLE_NAME),
    tabStops: [{ type: 'right', position: convertToTwips(calculateColumnWidthPt(pageSetup, 1)) }],
    children: [
      new TextRun(removeInvalidCharacters(footer.text)),
      new TextRun({ children: [new Tab()] }),
      ...patternParts.map(convertPatternPart),
    ],
  });
  return new Footer({ children: [paragraph] });
}
