import { escapeMarkup } from '@/lib/common/escapeMarkup';
import type { PrintableDocument } from '@/lib/page/printableDocument';

import { PAGE_CSS, TEXT_CSS } from './html/css';

/** Wraps the output of `buildPagesHtml` as a static document that loads nothing. */
export function buildPrintHtml(
  { title, pageSetup }: PrintableDocument,
  pagesHtml: string,
  fontCss: string,
): string {
  const sheetCss = `@page{size:${pageSetup.pageSize};margin:0}html,body{margin:0}.print-page+.print-page{break-before:page}`;
  return (
    '<!DOCTYPE html><html><head><meta charset="utf-8">' +
    '<meta name="format-detection" content="telephone=no">' +
    `<title>${escapeMarkup(title)}</title>` +
    `<style>${fontCss}${sheetCss}${TEXT_CSS}${PAGE_CSS}</style>` +
    `</head><body>${pagesHtml}</body></html>`
  );
}
