import { UIManager, type MeasureLayoutOnSuccessCallback } from 'react-native';

function getLayoutOffset(element: Element | null): { x: number; y: number } {
  if (!(element instanceof HTMLElement)) return { x: 0, y: 0 };
  const parentOffset = getLayoutOffset(element.offsetParent);
  return { x: parentOffset.x + element.offsetLeft, y: parentOffset.y + element.offsetTop };
}

function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFailure: () => void,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  const offset = getLayoutOffset(element);
  const origin = getLayoutOffset(ancestor);
  onSuccess(offset.x - origin.x, offset.y - origin.y, element.offsetWidth, element.offsetHeight);
}

/**
 * Makes `measureLayout` ignore scroll offsets, as it does on a phone. react-native-web subtracts
 * them, which misplaces the rows of a draggable list that has been scrolled.
 */
export function installNativeMeasureLayout(): void {
  Object.assign(UIManager, { measureLayout });
}
