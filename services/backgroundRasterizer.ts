import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { Rasterizer } from '@/lib/figure/graphics';
import { rasterizePicture } from '@/lib/picture/encodeBitmap';

/** Encoding a page-wide PNG would block touches, so it runs on a thread that starts on first use. */
export function createBackgroundRasterizer(): Rasterizer {
  let runtime: WorkletRuntime | undefined;
  return (...parameters) => {
    runtime ??= createWorkletRuntime({ name: 'rasterizer' });
    return runOnRuntimeAsync(runtime, rasterizePicture, ...parameters);
  };
}
