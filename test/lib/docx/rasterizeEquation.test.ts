import { loadNodeGraphics } from '@/dev/node/nodeGraphics';
import { canRasterizeEquation, rasterizeEquation } from '@/lib/docx/equation/rasterizeEquation';
import { renderEquation } from '@/lib/math/renderEquation';

const CHANNEL_COUNT = 4;

test('draws the equation from edge to edge of the picture', async () => {
  const { skia } = await loadNodeGraphics();

  const bytes = rasterizeEquation(skia, renderEquation('\\ce{2H2 + O2 -> 2H2O}', false));

  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  const inkFractions = [...image.readPixels()].flatMap((value, index) =>
    index % CHANNEL_COUNT === 0 && value < 128
      ? [((index / CHANNEL_COUNT) % image.width()) / image.width()]
      : [],
  );
  expect(Math.min(...inkFractions)).toBeLessThan(0.03);
  expect(Math.max(...inkFractions)).toBeGreaterThan(0.97);
  expect(inkFractions.length).toBeLessThan((image.width() * image.height()) / 2);
});

test('declines an equation whose Hindi text would be missing from the picture', () => {
  expect(canRasterizeEquation(renderEquation('\\ce{H2O}\\text{ जल}', false))).toBe(false);
});
