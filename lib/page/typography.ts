/** Print metrics that the page layout and the DOCX writer share. */

export const LINE_HEIGHT_RATIO = 1.3;
export const FOOTER_FONT_SIZE_PT = 9;
export const BORDER_WIDTH_PT = 0.75;
/** The distance between a paragraph's text and its top or bottom border. */
export const BORDER_PADDING_PT = 4;
export const TABLE_CELL_PADDING_PT = { horizontal: 5, vertical: 2 } as const;

export interface TextBlockStyle {
  /** Multiplies the document's font size. */
  fontScale: number;
  spaceBeforePt: number;
  spaceAfterPt: number;
}

export const PARAGRAPH_STYLE: TextBlockStyle = { fontScale: 1, spaceBeforePt: 0, spaceAfterPt: 4 };

/** Headings are also bold and kept with the next block. */
export const HEADING_STYLES: Record<1 | 2 | 3, TextBlockStyle> = {
  1: { fontScale: 1.6, spaceBeforePt: 12, spaceAfterPt: 4 },
  2: { fontScale: 1.25, spaceBeforePt: 10, spaceAfterPt: 4 },
  3: { fontScale: 1.05, spaceBeforePt: 8, spaceAfterPt: 3 },
};
