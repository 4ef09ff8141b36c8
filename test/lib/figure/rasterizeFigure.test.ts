import { loadNodeGraphics } from '@/dev/node/nodeGraphics';
import {
  createSampleFigure,
  SAMPLE_FIGURES,
  type SampleFigureName,
} from '@/dev/seeds/sampleFigures';
import { getObjects, replaceObject, type Figure, type Shading } from '@/lib/figure/figure';
import type { Graphics } from '@/lib/figure/graphics';
import { createLabelMeasurer } from '@/lib/figure/render/labels';
import { calculateFigureSize, layOutForPrint } from '@/lib/figure/render/printLayout';
import { rasterizeFigure } from '@/lib/figure/render/rasterizeFigure';
import type { MeasureLabel } from '@/lib/figure/scene/scene';
import { listWidthChoices, POINTS_PER_CM } from '@/lib/figure/studio/widthChoices';
import { addTemplate } from '@/lib/figure/templates';
import { decodeBitmap, findInkBounds } from '@/test/support/bitmaps';
import { drawCircle, StudioDriver } from '@/test/support/studioDriver';

const SAMPLE_NAMES = Object.keys(SAMPLE_FIGURES) as SampleFigureName[];

let graphics: Graphics;
let measureLabel: MeasureLabel;

beforeAll(async () => {
  graphics = await loadNodeGraphics();
  measureLabel = createLabelMeasurer(graphics);
});

async function renderBitmap(figure: Figure, widthPt: number) {
  const size = calculateFigureSize(figure, widthPt, measureLabel);
  return decodeBitmap(await rasterizeFigure(graphics, figure, size));
}

/** Returns the grey levels of a short row of pixels a little above the centre. */
async function sampleInterior(figure: Figure) {
  const { width, height, pixels } = await renderBitmap(figure, 144);
  const start = Math.round(0.42 * height) * width + Math.round(0.45 * width);
  return Array.from({ length: 60 }, (_, index) => pixels[4 * (start + index)]);
}

function shadeCircles(figure: Figure, shadings: Shading[]) {
  return getObjects(figure, 'circle').reduce(
    (result, circle, index) =>
      replaceObject(result, { ...circle, style: { ...circle.style, shading: shadings[index] } }),
    figure,
  );
}

test('has at least 300 pixels per printed inch', async () => {
  const { width } = await renderBitmap(addTemplate('rightTriangle'), 2 * 72);

  expect(width).toBeGreaterThanOrEqual(600);
});

test('is opaque and has no colour', async () => {
  const { pixels } = await renderBitmap(createSampleFigure('shadedSector'), 100);

  expect(pixels[0]).toBe(255);
  expect(
    pixels.every((value, index) => value === (index % 4 === 3 ? 255 : pixels[index - (index % 4)])),
  ).toBe(true);
});

test.each(SAMPLE_NAMES)('crops %s to its content without clipping it', async (name) => {
  const bitmap = await renderBitmap(createSampleFigure(name), 144);
  const { x, y, width, height } = findInkBounds(bitmap);

  const marginsPx = [x, y, bitmap.width - x - width, bitmap.height - y - height];
  expect(Math.min(...marginsPx)).toBeGreaterThan(4);
  expect(Math.max(...marginsPx)).toBeLessThan(40);
});

test.each([60, 100, 200, 480])('keeps labels from 8 to 11 pt at a width of %d pt', (widthPt) => {
  const figure = createSampleFigure('rightTriangle');
  const size = calculateFigureSize(figure, widthPt, measureLabel);

  const { scene, pointsPerUnit } = layOutForPrint(figure, size, measureLabel);

  expect(scene.em * pointsPerUnit).toBeGreaterThan(7.9);
  expect(scene.em * pointsPerUnit).toBeLessThan(11.1);
});

test('shades with black lines on white, not with grey', async () => {
  const levels = await sampleInterior(shadeCircles(drawCircle().state.figure, ['hatch']));

  expect([Math.min(...levels), Math.max(...levels)]).toEqual([0, 255]);
});

test('leaves a white shape clear inside a shaded one', async () => {
  const { figure } = drawCircle().dragWith('circle', [0, 0], [200, 0]).state;

  expect(Math.min(...(await sampleInterior(shadeCircles(figure, ['white', 'hatch']))))).toBe(255);
});

test('shades a shape that lies inside a white one', async () => {
  const { figure } = drawCircle().dragWith('circle', [0, 0], [200, 0]).state;

  expect(Math.min(...(await sampleInterior(shadeCircles(figure, ['hatch', 'white']))))).toBe(0);
});

test('shapes a Hindi conjunct as one glyph', () => {
  expect(measureLabel('क्ष')).toBeLessThan(0.7 * (measureLabel('क') + measureLabel('ष')));
});

test.each([
  ['a number line', addTemplate('numberLine')],
  ['a vertical segment', new StudioDriver().tapWith('segment', [0, 0], [0, 400]).state.figure],
  ['one point', new StudioDriver().tapWith('point', [0, 0]).state.figure],
])('offers only widths at which %s fits the column and the page', (_name, figure) => {
  const { initial, maximum } = listWidthChoices(figure, { columnWidthPt: 230 }, measureLabel);

  const { widthPt, heightPt } = calculateFigureSize(figure, maximum * POINTS_PER_CM, measureLabel);

  expect(initial).toBeLessThanOrEqual(maximum);
  expect(widthPt).toBeLessThanOrEqual(230);
  expect(heightPt).toBeLessThan(600);
});
