/** Exposes the layout engine in a bare page, without the app. See `layoutEngine.ts`. */
import { renderPages, type RenderedPages } from '@/components/dom/pagination/renderPages';
import { VIEWER_CSS } from '@/components/dom/preview/pageViewer';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { PAGE_CSS, TEXT_CSS } from '@/lib/pagination/html/css';
import type { RichTextAssets } from '@/lib/richText/assets';

import { inspectPages } from './inspectPages';

declare global {
  interface Window {
    showPages(printable: PrintableDocument, assets: RichTextAssets): Promise<RenderedPages>;
    inspectPages: typeof inspectPages;
  }
}

window.inspectPages = inspectPages;
window.showPages = async (printable, assets) => {
  const pages = await renderPages(printable, assets);
  document.body.innerHTML = `<div class="page-preview">${pages.pagesHtml}</div>`;
  // Lays out the first page. As in the preview, the others wait until they are scrolled to.
  document.querySelector('.print-line')?.getBoundingClientRect();
  return pages;
};

document.head.insertAdjacentHTML('beforeend', `<style>${TEXT_CSS}${PAGE_CSS}${VIEWER_CSS}</style>`);
