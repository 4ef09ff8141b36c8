import { listParts } from '@/lib/figure/studio/descriptions';
import { applyTemplate } from '@/lib/figure/studio/studioCommands';
import { getScene } from '@/lib/figure/studio/studioState';
import { addTemplate } from '@/lib/figure/templates';
import { getBounds } from '@/lib/figure/vector';
import { StudioDriver, type Position } from '@/test/support/studioDriver';

function measureStrokes(studio: StudioDriver, style: 'solid' | 'hidden') {
  const strokes = getScene(studio.state).strokes.filter((stroke) => stroke.style === style);
  const { x, y, width, height } = getBounds(strokes.flatMap(({ path }) => path));
  return [x, y, width, height].map((value) => Math.round(value) + 0);
}

test('draws an ellipse between the ends of its major axis', () => {
  const studio = new StudioDriver().dragWith('ellipse', [0, 0], [200, 0]);

  expect(measureStrokes(studio, 'solid')).toEqual([0, -32, 200, 64]);
});

test.each<[Position, Position]>([
  [
    [0, 0],
    [200, 0],
  ],
  [
    [200, 0],
    [0, 0],
  ],
])('dashes the upper half of an ellipse drawn from %j to %j', (from, to) => {
  const studio = new StudioDriver().dragWith('ellipse', from, to).toggleStyle('isBackDashed');

  expect(measureStrokes(studio, 'hidden')).toEqual([0, -32, 200, 32]);
});

test('makes a cylinder taller when its base is dragged down', () => {
  const studio = new StudioDriver(addTemplate('cylinder')).dragWith(
    'select',
    [100, 272],
    [103, 312],
  );

  expect(measureStrokes(studio, 'solid')).toEqual([0, 8, 200, 304]);
});

test('keeps the apex of a cone above the centre of its base', () => {
  const studio = new StudioDriver(addTemplate('cone')).dragWith('select', [100, 0], [300, -40]);

  expect(measureStrokes(studio, 'solid')).toEqual([0, -40, 200, 292]);
});

test('keeps the slant height label outside a cone that has another solid beside it', () => {
  const studio = new StudioDriver(addTemplate('cone'));
  const expectedCenter = studio.getLabelCenter('l');

  expect(studio.dispatch(applyTemplate, 'cylinder').getLabelCenter('l')).toEqual(expectedCenter);
});

test('gives each part of a solid its own name', () => {
  const names = listParts(addTemplate('hemisphere')).map(({ name }) => name);

  expect(names).toEqual(['Arc', 'Oval', 'Point 1', 'Point 2', 'Point 3', 'Segment r']);
});
