import { animateZoom, attachPinchZoom } from '@/components/dom/preview/zoomGestures';
import {
  createZoomView,
  type ViewportPoint,
  type ZoomView,
} from '@/components/dom/preview/zoomView';
import { space } from '@/constants/tokens';
import { createRange } from '@/lib/common/createRange';
import { clamp } from '@/lib/common/numbers';
import type { EditorLayout } from '@/lib/document/layout/editorLayout';
import type { CanvasPoint } from '@/lib/document/layout/lineNavigation';
import type { Rectangle } from '@/lib/pagination/pageGeometry';

type ClientArea = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;

/** The on-screen font sizes, in pixels, between which a tap to type zooms. */
const READABLE_FONT_SIZE = { minimum: 14, maximum: 20 };
const COLUMN_MARGIN = space.md;
const CARET_MARGIN = space.xxl;

/** Returns the least scroll that brings a range into view, or else its start. */
function calculateScrollDistance(
  start: number,
  end: number,
  viewStart: number,
  viewEnd: number,
): number {
  if (start < viewStart && end > viewEnd) return 0;
  return Math.min(start - viewStart, Math.max(0, end - viewEnd));
}

/** The scrolling, zoomable window onto the canvas that holds the pages. */
export class PageViewport {
  readonly canvas: HTMLElement;
  private readonly zoomView: ZoomView;
  private size = { width: 1, height: 0, pagePitch: 1, pageCount: 1 };

  constructor(
    readonly element: HTMLElement,
    signal: AbortSignal,
  ) {
    this.zoomView = createZoomView(element, signal);
    this.canvas = this.zoomView.content;
    this.canvas.className = 'page-canvas print-text';
    attachPinchZoom(element, this.zoomView, signal);
  }

  fitLayout({ geometry, pages, pagePitch }: EditorLayout): void {
    const { width } = geometry;
    const height = (pages.length - 1) * pagePitch + geometry.height;
    if (width === this.size.width && height === this.size.height) return;
    this.size = { width, height, pagePitch, pageCount: pages.length };
    this.canvas.style.height = `${height}px`;
    this.zoomView.setContentSize(width, height);
  }

  /** The number of screen pixels per canvas pixel. */
  getScale(): number {
    return this.canvas.getBoundingClientRect().width / this.size.width || 1;
  }

  convertToCanvas({ clientX, clientY }: ViewportPoint): CanvasPoint {
    const { left, top } = this.canvas.getBoundingClientRect();
    const scale = this.getScale();
    return { x: (clientX - left) / scale, y: (clientY - top) / scale };
  }

  convertToClientX(x: number): number {
    return this.canvas.getBoundingClientRect().left + x * this.getScale();
  }

  listVisiblePageIndexes(): number[] {
    const firstIndex = this.getPageIndexAt(0);
    return createRange(this.getPageIndexAt(1) - firstIndex + 1, firstIndex);
  }

  /** Reading further down the screen as it scrolls reaches both the first page and the last. */
  getCurrentPageIndex(): number {
    const { scrollTop, scrollHeight, clientHeight } = this.element;
    return this.getPageIndexAt(scrollTop / Math.max(1, scrollHeight - clientHeight));
  }

  /** Scrolls `area` into view, with all of `column` when that fits the screen. */
  revealArea(area: ClientArea, column?: Pick<Rectangle, 'left' | 'width'>): void {
    const view = this.element.getBoundingClientRect();
    const columnWidth = (column?.width ?? Infinity) * this.getScale();
    const columnLeft = this.convertToClientX(column?.left ?? 0);
    const [left, right] =
      Math.floor(columnWidth) <= view.width - 2 * COLUMN_MARGIN
        ? [columnLeft - COLUMN_MARGIN, columnLeft + columnWidth + COLUMN_MARGIN]
        : [area.left - CARET_MARGIN, area.right + CARET_MARGIN];
    this.element.scrollBy(
      calculateScrollDistance(left, right, view.left, view.right),
      calculateScrollDistance(
        area.top - CARET_MARGIN,
        area.bottom + CARET_MARGIN,
        view.top,
        view.bottom,
      ),
    );
  }

  /** Zooms in on `anchor` when text of `fontSize` is too small to read, fitting the column if it can. */
  zoomToReadableSize(
    fontSize: number,
    columnWidth: number,
    anchor: ViewportPoint,
    onEnd: () => void,
  ): void {
    const scale = this.getScale();
    if (Math.round(fontSize * scale) >= READABLE_FONT_SIZE.minimum) return;
    const readableScale = clamp(
      (this.element.clientWidth - 2 * COLUMN_MARGIN) / columnWidth,
      READABLE_FONT_SIZE.minimum / fontSize,
      READABLE_FONT_SIZE.maximum / fontSize,
    );
    animateZoom(this.zoomView, (this.zoomView.getZoom() * readableScale) / scale, anchor, onEnd);
  }

  zoomToPageWidth(): void {
    const { left, top, width, height } = this.element.getBoundingClientRect();
    animateZoom(this.zoomView, 1, { clientX: left + width / 2, clientY: top + height / 2 });
  }

  private getPageIndexAt(heightShare: number): number {
    const { top, height } = this.element.getBoundingClientRect();
    const { y } = this.convertToCanvas({ clientX: 0, clientY: top + height * heightShare });
    return clamp(Math.floor(y / this.size.pagePitch), 0, this.size.pageCount - 1);
  }
}
