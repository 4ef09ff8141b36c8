import { createWorkletRuntime } from 'react-native-worklets';

import { rasterizeFigure } from '@/lib/figure/render/rasterizeFigure';
import { addTemplate } from '@/lib/figure/templates';
import { createBackgroundRasterizer } from '@/services/backgroundRasterizer';
import { loadTestGraphics } from '@/test/support/testGraphics';

// Another runtime receives only a worklet's source and its captured values, as it does here.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: jest.fn(() => ({})),
  runOnRuntimeAsync: async (_runtime, { __initData, __closure }, ...parameters) =>
    new Function(`return ${__initData.code}`)().apply({ __closure }, parameters),
}));

function rasterizeCone(graphics) {
  return rasterizeFigure(graphics, addTemplate('cone'), { widthPt: 60, heightPt: 80 });
}

test('encodes the same PNG in a worklet runtime as on the JavaScript thread', async () => {
  const graphics = await loadTestGraphics();

  const base64 = await rasterizeCone({ ...graphics, rasterize: createBackgroundRasterizer() });

  expect(base64).toBe(await rasterizeCone(graphics));
});

test('starts one runtime for all pictures', async () => {
  jest.mocked(createWorkletRuntime).mockClear();
  const graphics = { ...(await loadTestGraphics()), rasterize: createBackgroundRasterizer() };

  await Promise.all([rasterizeCone(graphics), rasterizeCone(graphics)]);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
