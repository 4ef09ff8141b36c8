import fc from 'fast-check';

import {
  convertRegionToPixels,
  CROP_EDGES,
  dragRegion,
  FULL_REGION,
  rotateRegion,
} from '@/lib/picture/cropRegion';

const REGION = { left: 0.25, top: 0, right: 0.75, bottom: 0.5 };

test('moves only the edges of the dragged corner', () => {
  expect(dragRegion(FULL_REGION, ['top', 'left'], { x: 0.25, y: 0.5 })).toEqual({
    left: 0.25,
    top: 0.5,
    right: 1,
    bottom: 1,
  });
});

test('stops a moved region at the edge of the image without resizing it', () => {
  expect(dragRegion(REGION, [], { x: 5, y: 0 })).toEqual({ ...REGION, left: 0.5, right: 1 });
});

test('follows the same pixels through a clockwise turn', () => {
  expect(rotateRegion(REGION)).toEqual({ left: 0.5, top: 0.25, right: 1, bottom: 0.75 });
});

test('gives a rectangle with an area, inside the image, after any drags', () => {
  const offset = fc.double({ min: -2, max: 2, noNaN: true });
  const drags = fc.array(fc.tuple(fc.subarray([...CROP_EDGES], { maxLength: 1 }), offset, offset));
  const length = fc.integer({ min: 1, max: 8000 });

  fc.assert(
    fc.property(drags, length, length, (steps, width, height) => {
      const region = steps.reduce(
        (current, [edges, x, y]) => dragRegion(current, edges, { x, y }),
        FULL_REGION,
      );
      const rectangle = convertRegionToPixels(region, { width, height });

      expect(Math.min(rectangle.width, rectangle.height)).toBeGreaterThanOrEqual(1);
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
      expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height);
    }),
    { seed: 4 },
  );
});
