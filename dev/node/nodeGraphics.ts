import { readFileSync } from 'node:fs';

import type { SkTypeface } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { createGraphics, type Graphics, type SkiaApi } from '@/lib/figure/graphics';
import { rasterizePicture } from '@/lib/picture/encodeBitmap';

let graphicsPromise: Promise<Graphics> | undefined;

function readPackageFile(modulePath: string): Uint8Array {
  return new Uint8Array(readFileSync(require.resolve(modulePath)));
}

async function createNodeGraphics(): Promise<Graphics> {
  const skia = JsiSkApi(await initializeCanvasKit()) as unknown as SkiaApi;
  const readTypeface = (fontPath: string): SkTypeface | null =>
    skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(readPackageFile(`@expo-google-fonts/${fontPath}.ttf`)),
    );
  const typefaces = {
    upright: readTypeface('tinos/400Regular/Tinos_400Regular'),
    italic: readTypeface('tinos/400Regular_Italic/Tinos_400Regular_Italic'),
    devanagari: readTypeface('noto-serif-devanagari/400Regular/NotoSerifDevanagari_400Regular'),
  };
  return createGraphics(skia, typefaces, rasterizePicture);
}

/** Real Skia in Node, through CanvasKit. */
export function loadNodeGraphics(): Promise<Graphics> {
  graphicsPromise ??= createNodeGraphics();
  return graphicsPromise;
}
