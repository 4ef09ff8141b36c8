import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import type { SkTypeface } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit, {
  type CanvasKit,
  type CanvasKitInitOptions,
} from 'canvaskit-wasm/bin/full/canvaskit';

import { createGraphics, type Graphics, type SkiaApi } from '@/lib/figure/graphics';

let graphicsPromise: Promise<Graphics> | undefined;

function readPackageFile(modulePath: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(require.resolve(modulePath)));
}

/** Compiles synchronously, so that loading completes under Jest's fake timers. */
function instantiateWasm(
  imports: WebAssembly.Imports,
  onInstantiated: (instance: WebAssembly.Instance) => void,
): void {
  const wasmBytes = readPackageFile('canvaskit-wasm/bin/full/canvaskit.wasm');
  onInstantiated(new WebAssembly.Instance(new WebAssembly.Module(wasmBytes), imports));
}

/** CanvasKit creates a UTF-16 decoder as it starts, which jest-expo's `TextDecoder` refuses. */
function loadCanvasKit(): Promise<CanvasKit> {
  const installedDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  const canvasKit = initializeCanvasKit({ instantiateWasm } as CanvasKitInitOptions);
  Object.assign(globalThis, { TextDecoder: installedDecoder });
  return canvasKit;
}

async function createNodeGraphics(): Promise<Graphics> {
  const skia = JsiSkApi(await loadCanvasKit()) as unknown as SkiaApi;
  const readTypeface = (fontPath: string): SkTypeface | null =>
    skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(readPackageFile(`@expo-google-fonts/${fontPath}.ttf`)),
    );
  return createGraphics(skia, {
    upright: readTypeface('tinos/400Regular/Tinos_400Regular'),
    italic: readTypeface('tinos/400Regular_Italic/Tinos_400Regular_Italic'),
    devanagari: readTypeface('noto-serif-devanagari/400Regular/NotoSerifDevanagari_400Regular'),
  });
}

/** Real Skia in Node, through CanvasKit. */
export function loadNodeGraphics(): Promise<Graphics> {
  graphicsPromise ??= createNodeGraphics();
  return graphicsPromise;
}
