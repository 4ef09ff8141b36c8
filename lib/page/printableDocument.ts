import type { ColumnCount, RichText } from '@/lib/richText/types';

import type { PageSetup } from './pageSetup';

/** One line in the bottom margin of every page. */
export interface PageFooter {
  /** Set at the left. */
  text: string;
  /** Set at the right, with `{page}` and `{pageCount}` replaced. Empty for no page numbers. */
  pageNumberPattern: string;
}

/** The input of the preview and of the PDF and DOCX writers. */
export interface PrintableDocument {
  /** Names the exported file. */
  title: string;
  body: RichText;
  pageSetup: PageSetup;
  /** Applies until the first section break. */
  columnCount: ColumnCount;
  footer: PageFooter;
  /** How far a column may shrink to hold a question with its heading. The page editor never does. */
  minColumnScale?: number;
  /** Balances the last columns without a closing section break, for which Word may add a page. */
  balancesLastPage?: boolean;
}
