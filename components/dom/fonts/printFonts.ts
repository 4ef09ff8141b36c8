import { PRINT_FONTS, type PrintFont } from '@/lib/page/pageSetup';
import { collectTextByStyle, FONT_STYLES, type FontStyle } from '@/lib/pagination/fonts';
import type { RichTextNode } from '@/lib/richText/types';

import { FONT_SUBSETS, type FontSubset } from './fontSubsets';

export interface PrintFace {
  font: PrintFont;
  /** The styles of text that this face draws. */
  styles: FontStyle[];
  characterPattern: RegExp;
  url: string;
  fontFace: FontFace;
}

const DESCRIPTORS: Record<FontStyle, FontFaceDescriptors> = {
  regular: { weight: '400', style: 'normal' },
  italic: { weight: '400', style: 'italic' },
  bold: { weight: '700', style: 'normal' },
  boldItalic: { weight: '700', style: 'italic' },
};

let registeredFaces: PrintFace[] | undefined;

function createCharacterPattern(unicodeRange: string): RegExp {
  const ranges = unicodeRange.replace(/[0-9A-F]+/g, '\\u{$&}').replace(/U\+|,/g, '');
  return new RegExp(`[${ranges}]`, 'u');
}

function createFaces(font: PrintFont, { family, unicodeRange, assets }: FontSubset): PrintFace[] {
  return FONT_STYLES.filter((style) => style in assets).map((style) => {
    const url = String(assets[style]);
    return {
      font,
      styles: assets.italic ? [style] : [style, style === 'bold' ? 'boldItalic' : 'italic'],
      characterPattern: createCharacterPattern(unicodeRange),
      url,
      // expo-font loads the same URL, but cannot declare a weight, a style or a Unicode range.
      fontFace: new FontFace(family, `url("${url}")`, { ...DESCRIPTORS[style], unicodeRange }),
    };
  });
}

/** Declares the families of `getFontStack` in this page, once. A face loads on its first use. */
export function registerPrintFonts(): PrintFace[] {
  if (!registeredFaces) {
    registeredFaces = PRINT_FONTS.flatMap((font) =>
      FONT_SUBSETS[font].flatMap((subset) => createFaces(font, subset)),
    );
    for (const { fontFace } of registeredFaces) document.fonts.add(fontFace);
  }
  return registeredFaces;
}

/** Loads the faces that `root` uses and returns them. Await it before measuring text. */
export async function loadPrintFonts(font: PrintFont, root: RichTextNode): Promise<PrintFace[]> {
  const textByStyle = collectTextByStyle(root);
  const usedFaces = registerPrintFonts().filter(
    (face) =>
      face.font === font &&
      face.styles.some((style) => face.characterPattern.test(textByStyle[style])),
  );
  await Promise.all(usedFaces.map(({ fontFace }) => fontFace.load()));
  return usedFaces;
}
