import type {
  Skia,
  SkPicture,
  SkTypeface,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Size } from '@/lib/picture/cropRegion';
import type { PictureFormat } from '@/lib/picture/pictureFormat';

export type SkiaApi = typeof Skia;
export type LabelFontFamily = 'upright' | 'italic' | 'devanagari';

/** Runs `rasterizePicture`, on a background thread where the platform has one. */
export type Rasterizer = (
  skia: SkiaApi,
  picture: SkPicture,
  sizePx: Size,
  format: PictureFormat,
) => string | Promise<string>;

/** Skia, with the fonts of figure labels. */
export interface Graphics {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
  rasterize: Rasterizer;
}

export function createGraphics(
  skia: SkiaApi,
  typefaces: Record<LabelFontFamily, SkTypeface | null>,
  rasterize: Rasterizer,
): Graphics {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, typeface] of Object.entries(typefaces)) {
    if (!typeface) throw new Error(`The "${family}" label font could not be decoded`);
    fontProvider.registerFont(typeface, family);
  }
  return { skia, fontProvider, rasterize };
}
