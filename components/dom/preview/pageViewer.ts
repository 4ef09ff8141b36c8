import type { RenderedPages } from '@/components/dom/pagination/renderPages';
import { palette, space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';

import { attachDoubleTapZoom, attachPinchZoom } from './zoomGestures';
import { createZoomView } from './zoomView';

export interface PageViewer {
  showPages(pages: RenderedPages): void;
  resetPosition(): void;
}

export const PAGE_GAP = space.xl;

export const VIEWER_CSS = `
.page-viewport{position:absolute;inset:0;direction:ltr;overflow:auto;overflow-anchor:none;overscroll-behavior:contain;touch-action:pan-x pan-y}
.page-preview{-webkit-user-select:none;user-select:none;-webkit-touch-callout:none;-webkit-tap-highlight-color:transparent}
.page-preview .print-page{margin-bottom:${PAGE_GAP}px;background:${palette.surface};box-shadow:0 0 0 1px ${palette.border},0 4px 14px ${palette.insetStrong};content-visibility:auto}
`;

/** Shows zoomable pages in `viewport`, until `signal` aborts. */
export function createPageViewer(
  viewport: HTMLElement,
  onPageChange: (pageIndex: number) => void,
  signal: AbortSignal,
): PageViewer {
  const view = createZoomView(viewport, signal);
  let pageCount = 1;
  let reportedPageIndex = 0;

  // Dividing the scroll range evenly reaches the last page even when two pages fit on screen.
  function reportCurrentPage(): void {
    const scrolledShare =
      viewport.scrollTop / Math.max(1, viewport.scrollHeight - viewport.clientHeight);
    const pageIndex = clamp(Math.floor(scrolledShare * pageCount), 0, pageCount - 1);
    if (pageIndex !== reportedPageIndex) onPageChange(pageIndex);
    reportedPageIndex = pageIndex;
  }

  attachPinchZoom(viewport, view, signal);
  attachDoubleTapZoom(viewport, view, signal);
  viewport.addEventListener('scroll', reportCurrentPage, { passive: true, signal });

  return {
    showPages(pages) {
      const { width, height } = pages.geometry;
      pageCount = pages.pageCount;
      view.setContentSize(width, pageCount * (height + PAGE_GAP) - PAGE_GAP);
      reportCurrentPage();
      view.content.innerHTML = pages.pagesHtml;
    },
    resetPosition() {
      view.setZoom(1, { clientX: 0, clientY: 0 });
      viewport.scrollTo(0, 0);
    },
  };
}
