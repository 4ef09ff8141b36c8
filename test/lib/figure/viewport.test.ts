import { getSceneBounds } from '@/lib/figure/scene/scene';
import { addText } from '@/lib/figure/studio/studioCommands';
import { getScene, resizeCanvas } from '@/lib/figure/studio/studioState';
import { zoomCanvas } from '@/lib/figure/studio/touchHandling';
import { isFigureInView } from '@/lib/figure/studio/viewport';
import { addTemplate } from '@/lib/figure/templates';
import { StudioDriver } from '@/test/support/studioDriver';

function openTriangle(width = 326, height = 304) {
  return new StudioDriver(addTemplate('rightTriangle')).dispatch(resizeCanvas, { width, height });
}

test.each([
  ['phone', 326, 304],
  ['tablet', 686, 840],
])('fills the width of a %s canvas', (_device, width, height) => {
  const { state } = openTriangle(width, height);

  expect(getSceneBounds(getScene(state)).width * state.viewport.zoom).toBeGreaterThan(0.9 * width);
});

test('brings a label that runs off the canvas into view', () => {
  const { state } = openTriangle().dispatch(addText, { x: -40, y: 90 }, 'Tower, 50 m');

  expect(isFigureInView(state, state.viewport)).toBe(true);
});

test('keeps the view still for an edit inside it', () => {
  const { state } = openTriangle().dispatch(addText, { x: 80, y: 120 }, 'x');

  expect(state.viewport).toEqual(openTriangle().state.viewport);
});

test('keeps a zoomed view still', () => {
  const studio = openTriangle().dispatch(zoomCanvas, 3, { x: 0, y: 0 });
  const expectedViewport = studio.state.viewport;

  studio.dispatch(addText, { x: -40, y: 90 }, 'Tower, 50 m');

  expect(studio.state.viewport).toBe(expectedViewport);
});
