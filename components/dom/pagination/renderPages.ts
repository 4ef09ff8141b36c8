import { buildInlineFontCss } from '@/components/dom/fonts/inlineFonts';
import { loadPrintFonts } from '@/components/dom/fonts/printFonts';
import { findColumnStartIndexes } from '@/lib/docx/columnStarts';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { buildPrintHtml } from '@/lib/pagination/buildPrintHtml';
import { buildPagesHtml } from '@/lib/pagination/html/pageHtml';
import { layOutDocument } from '@/lib/pagination/layOutDocument';
import type { PageGeometry } from '@/lib/pagination/pageGeometry';
import { preparePrintBody, removeTrailingBlankPages } from '@/lib/pagination/printBody';
import type { RichTextAssets } from '@/lib/richText/assets';
import { createParagraph, createRichText } from '@/lib/richText/builders';

import { createTextMeasurer } from './textMeasurer';

export interface RenderedPages {
  geometry: PageGeometry;
  pageCount: number;
  columnStartIndexes: number[];
  pagesHtml: string;
  /** Wraps `pagesHtml` for the printer, with the fonts that it uses. */
  createPrintHtml(): Promise<string>;
}

/** Runs the whole pipeline: loads the fonts, measures, paginates and builds the pages' HTML. */
export async function renderPages(
  printable: PrintableDocument,
  assets: RichTextAssets,
): Promise<RenderedPages> {
  const { pageSetup, footer } = printable;
  const context = { pageSetup, assets };
  const body = preparePrintBody(printable.body, assets);
  const footerParagraph = createParagraph([footer.text, footer.pageNumberPattern]);
  const faces = await loadPrintFonts(
    pageSetup.font,
    createRichText([...body.content, footerParagraph]),
  );
  const layout = removeTrailingBlankPages(
    layOutDocument({ ...printable, body }, createTextMeasurer(context)),
  );
  const pagesHtml = buildPagesHtml(layout, footer, context);

  return {
    geometry: layout.geometry,
    pageCount: layout.pages.length,
    columnStartIndexes: findColumnStartIndexes(layout),
    pagesHtml,
    createPrintHtml: async () =>
      buildPrintHtml(printable, pagesHtml, await buildInlineFontCss(faces)),
  };
}
