import { loadNodeGraphics } from '@/dev/node/nodeGraphics';
import { createSampleFigure, type SampleFigureName } from '@/dev/seeds/sampleFigures';
import { DEFAULT_AXES } from '@/lib/figure/axes';
import type { Figure } from '@/lib/figure/figure';
import { rasterizeFigure } from '@/lib/figure/render/rasterizeFigure';
import { addText, applyAxes, plotPoint, setGraph } from '@/lib/figure/studio/studioCommands';
import { addTemplate } from '@/lib/figure/templates';
import { decodeBitmap } from '@/test/support/bitmaps';
import { StudioDriver } from '@/test/support/studioDriver';

const DRAWINGS: [SampleFigureName, () => StudioDriver][] = [
  [
    'triangleWithAltitude',
    () =>
      new StudioDriver()
        .tapWith('triangle', [100, 0], [0, 240], [280, 240])
        .tapWith('perpendicular', [100, 0], [180, 240])
        .toggleStyle('isDashed')
        .tapWith('label', [50, 120])
        .enterLabel('13 cm')
        .tap([190, 120])
        .enterLabel('15 cm'),
  ],
  [
    'tangents',
    () =>
      new StudioDriver(addTemplate('circleWithTangents'))
        .tapWith('angle', [245, 80])
        .enterLabel('50°'),
  ],
  [
    'shadedSector',
    () =>
      new StudioDriver()
        .dragWith('circle', [120, 120], [0, 120])
        .tapWith('sector', [120, 120], [238, 122], [183, 18])
        .toggleStyle('shading')
        .tapWith('angle', [145, 105])
        .enterLabel('60°')
        .dispatch(addText, { x: 180, y: 138 }, '21 cm'),
  ],
  [
    'parallelLines',
    () =>
      new StudioDriver(addTemplate('parallelLines'))
        .tapWith('angle', [150, 92])
        .enterLabel('55°')
        .tap([130, 168])
        .enterLabel('x'),
  ],
  [
    'parabola',
    () =>
      new StudioDriver()
        .dispatch(applyAxes, { ...DEFAULT_AXES, xMin: -3 })
        .dispatch(setGraph, null, { expression: 'x^2-2x-3', angleMode: 'rad' })
        .enterLabel('y = p(x)')
        .tapWith('point', [-22, 3], [58, -4]),
  ],
  [
    'numberLine',
    () =>
      new StudioDriver(addTemplate('numberLine'))
        .tapWith('point', [-58, 4])
        .enterLabel('P')
        .dispatch(plotPoint, { xValue: 2.5, yValue: 0 }, false)
        .tapWith('label', [50, 0])
        .enterLabel('Q'),
  ],
];

async function renderPixels(figure: Figure) {
  const base64 = await rasterizeFigure(
    await loadNodeGraphics(),
    figure,
    { widthPt: 200, heightPt: 200 },
    1.5,
  );
  return (await decodeBitmap(base64)).pixels;
}

test.each(DRAWINGS)("draws the sample figure %s with the studio's tools", async (name, draw) => {
  const expectedPixels = await renderPixels(createSampleFigure(name));

  const pixels = await renderPixels(draw().state.figure);

  expect(
    pixels.filter((value, index) => Math.abs(value - expectedPixels[index]) > 100).length,
  ).toBe(0);
});
