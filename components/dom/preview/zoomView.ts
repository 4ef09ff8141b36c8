import { space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';

export interface ViewportPoint {
  clientX: number;
  clientY: number;
}

export interface ZoomView {
  /** Holds the content at its natural size. It is scaled by a transform, so it never reflows. */
  content: HTMLElement;
  setContentSize(width: number, height: number): void;
  /** 1 fits the content to the viewport's width. */
  getZoom(): number;
  /** Zooms so that the content under `anchor` ends up under `target`. */
  setZoom(zoom: number, anchor: ViewportPoint, target?: ViewportPoint): void;
}

const MAX_ZOOM = 6;
const PADDING = { horizontal: space.lg, top: space.xs, bottom: space.lg };

/** Fills the scrolling element `viewport` with zoomable content, until `signal` aborts. */
export function createZoomView(viewport: HTMLElement, signal: AbortSignal): ZoomView {
  const sizer = viewport.appendChild(document.createElement('div'));
  const content = sizer.appendChild(document.createElement('div'));
  sizer.style.cssText = `box-sizing:content-box;overflow:clip;padding:${PADDING.top}px ${PADDING.horizontal}px ${PADDING.bottom}px`;
  content.style.transformOrigin = '0 0';
  let contentSize = { width: 1, height: 0 };
  let zoom = 1;

  function applyScale(): void {
    // A screen under another one has no width; resizing then would lose the scroll position.
    if (viewport.clientWidth === 0) return;
    const scale = (zoom * (viewport.clientWidth - 2 * PADDING.horizontal - 1)) / contentSize.width;
    sizer.style.width = `${contentSize.width * scale}px`;
    sizer.style.height = `${contentSize.height * scale}px`;
    content.style.width = `${contentSize.width}px`;
    content.style.transform = `scale(${scale})`;
  }

  const resizeObserver = new ResizeObserver(applyScale);
  resizeObserver.observe(viewport);
  signal.addEventListener('abort', () => {
    resizeObserver.disconnect();
    sizer.remove();
  });

  return {
    content,
    setContentSize(width, height) {
      contentSize = { width, height };
      applyScale();
    },
    getZoom: () => zoom,
    setZoom(requestedZoom, anchor, target = anchor) {
      const origin = content.getBoundingClientRect();
      const { scrollLeft, scrollTop } = viewport;
      const previousZoom = zoom;
      zoom = clamp(requestedZoom, 1, MAX_ZOOM);
      applyScale();
      const ratio = zoom / previousZoom;
      viewport.scrollTo(
        scrollLeft + origin.left + (anchor.clientX - origin.left) * ratio - target.clientX,
        scrollTop + origin.top + (anchor.clientY - origin.top) * ratio - target.clientY,
      );
    },
  };
}
