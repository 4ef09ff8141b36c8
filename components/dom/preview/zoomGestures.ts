import { durationsMs, sizes } from '@/constants/tokens';

import type { ViewportPoint, ZoomView } from './zoomView';

const DOUBLE_TAP_ZOOM = 2.2;
const DOUBLE_TAP_TIMEOUT_MS = 350;

function calculateDistance(first: ViewportPoint, second: ViewportPoint): number {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

function readPinch({ touches }: TouchEvent): { center: ViewportPoint; distance: number } | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    center: {
      clientX: (first.clientX + second.clientX) / 2,
      clientY: (first.clientY + second.clientY) / 2,
    },
    distance: Math.max(1, calculateDistance(first, second)),
  };
}

/** Zooms and pans with two fingers. One finger still scrolls natively. */
export function attachPinchZoom(viewport: HTMLElement, view: ZoomView, signal: AbortSignal): void {
  let previousPinch: ReturnType<typeof readPinch> = null;

  function handleTouch(event: TouchEvent): void {
    const pinch = readPinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && previousPinch && event.type === 'touchmove') {
      const zoom = (view.getZoom() * pinch.distance) / previousPinch.distance;
      view.setZoom(zoom, previousPinch.center, pinch.center);
    }
    previousPinch = pinch;
  }

  viewport.addEventListener('touchstart', handleTouch, { passive: false, signal });
  viewport.addEventListener('touchmove', handleTouch, { passive: false, signal });
}

export function animateZoom(
  view: ZoomView,
  endZoom: number,
  anchor: ViewportPoint,
  onEnd?: () => void,
): void {
  const startZoom = view.getZoom();
  const startTime = performance.now();

  function drawFrame(): void {
    const remainingShare = Math.max(
      0,
      1 - (performance.now() - startTime) / durationsMs.transition,
    );
    view.setZoom(endZoom + (startZoom - endZoom) * remainingShare ** 2, anchor);
    if (remainingShare > 0) requestAnimationFrame(drawFrame);
    else onEnd?.();
  }

  requestAnimationFrame(drawFrame);
}

/** Toggles between the fitted width and a readable size. */
export function attachDoubleTapZoom(
  viewport: HTMLElement,
  view: ZoomView,
  signal: AbortSignal,
): void {
  let previousTap: PointerEvent | null = null;

  // A scroll ends with `pointercancel`, so it never counts as a tap.
  function handlePointerUp(event: PointerEvent): void {
    if (!event.isPrimary) return;
    const isDoubleTap =
      previousTap !== null &&
      event.timeStamp - previousTap.timeStamp < DOUBLE_TAP_TIMEOUT_MS &&
      calculateDistance(event, previousTap) < sizes.touchTarget;
    previousTap = isDoubleTap ? null : event;
    if (isDoubleTap) animateZoom(view, view.getZoom() > 1 ? 1 : DOUBLE_TAP_ZOOM, event);
  }

  viewport.addEventListener('pointerup', handlePointerUp, { signal });
}
