import { toggleSnapping } from '@/lib/figure/studio/studioState';
import { zoomCanvas } from '@/lib/figure/studio/touchHandling';
import { addTemplate } from '@/lib/figure/templates';
import { drawCircle, drawTriangle, StudioDriver } from '@/test/support/studioDriver';

test('snaps to the grid', () => {
  expect(new StudioDriver().tapWith('point', [47, 73]).getPosition('A')).toEqual([40, 80]);
});

test('snaps to a finer grid when zoomed in', () => {
  const studio = new StudioDriver().dispatch(zoomCanvas, 2, { x: 0, y: 0 });

  expect(studio.tapWith('point', [62, 19]).getPosition('A')).toEqual([30, 10]);
});

test('keeps the exact position while snapping is off', () => {
  const studio = new StudioDriver().dispatch(toggleSnapping);

  expect(studio.tapWith('point', [47, 73]).getPosition('A')).toEqual([47, 73]);
});

test('keeps a midpoint in the middle when an end moves', () => {
  const studio = drawTriangle().tapWith('point', [127, 204]).movePoint('C', [300, 240]);

  expect(studio.getPosition('D')).toEqual([150, 220]);
});

test('keeps an intersection on both segments when one moves', () => {
  const studio = new StudioDriver()
    .tapWith('segment', [0, 0], [300, 0], [60, -100], [80, 100])
    .tapWith('point', [75, 5]);
  expect(studio.getPosition('E')).toEqual([70, 0]);

  expect(studio.movePoint('D', [200, 100]).getPosition('E')).toEqual([130, 0]);
});

test('snaps to where two circles cross', () => {
  const studio = drawCircle().dragWith('circle', [120, 0], [220, 0]).tapWith('point', [64, -75]);

  expect(studio.getPosition('B')).toEqual([60, -80]);
});

test('snaps to where a line crosses a circle', () => {
  const studio = drawCircle().tapWith('segment', [-200, 40], [200, 40]).tapWith('point', [95, 44]);

  expect(studio.getPosition('C')).toEqual([91.65, 40]);
});

test('keeps a point on its circle when it is dragged away', () => {
  const studio = drawCircle().tapWith('point', [3, -96]);

  expect(studio.movePoint('A', [300, 0]).getPosition('A')).toEqual([100, 0]);
});

test('keeps a point on its circle when the radius changes', () => {
  const studio = drawCircle().tapWith('point', [3, -96]).dragWith('select', [-100, 0], [-140, 0]);

  expect(studio.getPosition('A')).toEqual([0, -140]);
});

test('keeps a point on its segment when it is dragged away', () => {
  const studio = drawTriangle().tapWith('point', [60, 204]);

  expect(studio.movePoint('D', [180, 300]).getPosition('D')).toEqual([180, 200]);
});

test('attaches a free point to the circle that it is dropped on', () => {
  const studio = drawCircle().tapWith('point', [200, 200]).movePoint('A', [2, 104]);

  expect(studio.movePoint('O', [40, 0]).getPosition('A')).toEqual([40, 100]);
});

test('joins a point to the point that it is dropped on', () => {
  const studio = drawTriangle().tapWith('segment', [300, 0], [400, 0]).movePoint('D', [84, 4]);

  expect(studio.listObjectNames().slice(7)).toEqual(['Point E', 'Segment AE']);
});

test('does not snap to the undrawn part of an arc', () => {
  const studio = new StudioDriver().tapWith('arc', [0, 0], [100, 0], [0, -100]);

  expect(studio.tapWith('point', [-72, 72]).getPosition('C')).toEqual([-80, 80]);
});

test('names the snap under the finger', () => {
  const studio = drawTriangle().tapWith('segment').beginDrag([80, 0], [124, 197]);

  expect(studio.getHint()).toBe('At the midpoint');
});

test('levels a segment between two sides of a triangle with its base', () => {
  const studio = drawTriangle().tapWith('segment', [53, 66], [131, 55]);

  expect([studio.getPosition('D'), studio.getPosition('E')]).toEqual([
    [56, 60],
    [128, 60],
  ]);
});

describe('parallel lines', () => {
  test('prefers a parallel to a nearer midpoint', () => {
    const studio = drawTriangle().tapWith('segment', [48, 80], [153, 92]);

    expect(studio.getPosition('E')).toEqual([144, 80]);
  });

  test('snaps parallel to a slanting side', () => {
    const studio = drawTriangle().dragWith('segment', [60, 200], [24, 142]);

    expect(studio.getPosition('E')).toEqual([20, 150]);
  });

  test('snaps a moved end back to the parallel', () => {
    const studio = drawTriangle().tapWith('segment', [60, 200], [56, 60]);

    expect(studio.movePoint('E', [24, 142]).getPosition('E')).toEqual([20, 150]);
  });

  test('keeps DE parallel to BC when a vertex of the template moves', () => {
    const studio = new StudioDriver(addTemplate('similarTriangles')).movePoint('A', [-40, -100]);

    expect(studio.getPosition('D')[1]).toBe(studio.getPosition('E')[1]);
  });
});
