import { NotoSerifDevanagari_400Regular } from '@expo-google-fonts/noto-serif-devanagari/400Regular';
import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_400Regular_Italic } from '@expo-google-fonts/tinos/400Regular_Italic';
import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';

import { createGraphics, type Graphics, type Rasterizer } from '@/lib/figure/graphics';

let cachedGraphics: Graphics | undefined;

function loadTypeface(fontAsset: number): Promise<SkTypeface | null> {
  return loadData(fontAsset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
}

export async function loadGraphics(rasterize: Rasterizer): Promise<Graphics> {
  if (cachedGraphics) return cachedGraphics;
  const [upright, italic, devanagari] = await Promise.all([
    loadTypeface(Tinos_400Regular),
    loadTypeface(Tinos_400Regular_Italic),
    loadTypeface(NotoSerifDevanagari_400Regular),
  ]);
  cachedGraphics ??= createGraphics(Skia, { upright, italic, devanagari }, rasterize);
  return cachedGraphics;
}
