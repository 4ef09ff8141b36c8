import type { Skia, SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;
export type LabelFontFamily = 'upright' | 'italic' | 'devanagari';

/** Skia, with the fonts of figure labels. */
export interface Graphics {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
}

export function createGraphics(
  skia: SkiaApi,
  typefaces: Record<LabelFontFamily, SkTypeface | null>,
): Graphics {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, typeface] of Object.entries(typefaces)) {
    if (!typeface) throw new Error(`The "${family}" label font could not be decoded`);
    fontProvider.registerFont(typeface, family);
  }
  return { skia, fontProvider };
}
