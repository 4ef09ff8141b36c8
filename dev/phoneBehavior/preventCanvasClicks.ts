/** Gesture Handler sets this style on each view that it watches. */
const GESTURE_CANVAS_SELECTOR = '[style*="touch-action: none"] canvas';

/**
 * Unlike a phone, a browser follows a tap with a click on whatever is then under the finger. After
 * a tap on a canvas that opens a sheet, that click would land on the sheet and close it.
 */
export function preventCanvasClicks(): void {
  document.addEventListener('touchend', (event) => {
    const isOnCanvas =
      event.target instanceof Element && event.target.matches(GESTURE_CANVAS_SELECTOR);
    if (isOnCanvas && event.cancelable) event.preventDefault();
  });
}
