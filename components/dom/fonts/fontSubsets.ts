import sansGreekItalic from '@fontsource/arimo/files/arimo-greek-400-italic.woff2';
import sansGreekRegular from '@fontsource/arimo/files/arimo-greek-400-normal.woff2';
import sansGreekBoldItalic from '@fontsource/arimo/files/arimo-greek-700-italic.woff2';
import sansGreekBold from '@fontsource/arimo/files/arimo-greek-700-normal.woff2';
import sansLatinItalic from '@fontsource/arimo/files/arimo-latin-400-italic.woff2';
import sansLatinRegular from '@fontsource/arimo/files/arimo-latin-400-normal.woff2';
import sansLatinBoldItalic from '@fontsource/arimo/files/arimo-latin-700-italic.woff2';
import sansLatinBold from '@fontsource/arimo/files/arimo-latin-700-normal.woff2';
import sansLatinExtItalic from '@fontsource/arimo/files/arimo-latin-ext-400-italic.woff2';
import sansLatinExtRegular from '@fontsource/arimo/files/arimo-latin-ext-400-normal.woff2';
import sansLatinExtBoldItalic from '@fontsource/arimo/files/arimo-latin-ext-700-italic.woff2';
import sansLatinExtBold from '@fontsource/arimo/files/arimo-latin-ext-700-normal.woff2';
import sansDevanagariRegular from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2';
import sansDevanagariBold from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2';
import serifDevanagariRegular from '@fontsource/noto-serif-devanagari/files/noto-serif-devanagari-devanagari-400-normal.woff2';
import serifDevanagariBold from '@fontsource/noto-serif-devanagari/files/noto-serif-devanagari-devanagari-700-normal.woff2';
import devanagariRanges from '@fontsource/noto-serif-devanagari/unicode.json';
import serifGreekItalic from '@fontsource/tinos/files/tinos-greek-400-italic.woff2';
import serifGreekRegular from '@fontsource/tinos/files/tinos-greek-400-normal.woff2';
import serifGreekBoldItalic from '@fontsource/tinos/files/tinos-greek-700-italic.woff2';
import serifGreekBold from '@fontsource/tinos/files/tinos-greek-700-normal.woff2';
import serifLatinItalic from '@fontsource/tinos/files/tinos-latin-400-italic.woff2';
import serifLatinRegular from '@fontsource/tinos/files/tinos-latin-400-normal.woff2';
import serifLatinBoldItalic from '@fontsource/tinos/files/tinos-latin-700-italic.woff2';
import serifLatinBold from '@fontsource/tinos/files/tinos-latin-700-normal.woff2';
import serifLatinExtItalic from '@fontsource/tinos/files/tinos-latin-ext-400-italic.woff2';
import serifLatinExtRegular from '@fontsource/tinos/files/tinos-latin-ext-400-normal.woff2';
import serifLatinExtBoldItalic from '@fontsource/tinos/files/tinos-latin-ext-700-italic.woff2';
import serifLatinExtBold from '@fontsource/tinos/files/tinos-latin-ext-700-normal.woff2';
import primaryRanges from '@fontsource/tinos/unicode.json';

import type { PrintFont } from '@/lib/page/pageSetup';
import { PRINT_FONT_FAMILIES, type FontStyle } from '@/lib/pagination/fonts';

export interface FontSubset {
  family: string;
  /** In the syntax of CSS `unicode-range`. */
  unicodeRange: string;
  /** Devanagari has no italic files; the browser slants the upright ones. */
  assets: Partial<Record<FontStyle, number | string>>;
}

export const FONT_SUBSETS: Record<PrintFont, FontSubset[]> = {
  serif: [
    {
      family: PRINT_FONT_FAMILIES.serif.primary,
      unicodeRange: primaryRanges['latin-ext'],
      assets: {
        regular: serifLatinExtRegular,
        italic: serifLatinExtItalic,
        bold: serifLatinExtBold,
        boldItalic: serifLatinExtBoldItalic,
      },
    },
    {
      family: PRINT_FONT_FAMILIES.serif.primary,
      unicodeRange: primaryRanges.greek,
      assets: {
        regular: serifGreekRegular,
        italic: serifGreekItalic,
        bold: serifGreekBold,
        boldItalic: serifGreekBoldItalic,
      },
    },
    {
      family: PRINT_FONT_FAMILIES.serif.primary,
      unicodeRange: primaryRanges.latin,
      assets: {
        regular: serifLatinRegular,
        italic: serifLatinItalic,
        bold: serifLatinBold,
        boldItalic: serifLatinBoldItalic,
      },
    },
    {
      family: PRINT_FONT_FAMILIES.serif.devanagari,
      unicodeRange: devanagariRanges.devanagari,
      assets: { regular: serifDevanagariRegular, bold: serifDevanagariBold },
    },
  ],
  sans: [
    {
      family: PRINT_FONT_FAMILIES.sans.primary,
      unicodeRange: primaryRanges['latin-ext'],
      assets: {
        regular: sansLatinExtRegular,
        italic: sansLatinExtItalic,
        bold: sansLatinExtBold,
        boldItalic: sansLatinExtBoldItalic,
      },
    },
    {
      family: PRINT_FONT_FAMILIES.sans.primary,
      unicodeRange: primaryRanges.greek,
      assets: {
        regular: sansGreekRegular,
        italic: sansGreekItalic,
        bold: sansGreekBold,
        boldItalic: sansGreekBoldItalic,
      },
    },
    {
      family: PRINT_FONT_FAMILIES.sans.primary,
      unicodeRange: primaryRanges.latin,
      assets: {
        regular: sansLatinRegular,
        italic: sansLatinItalic,
        bold: sansLatinBold,
        boldItalic: sansLatinBoldItalic,
      },
    },
    {
      family: PRINT_FONT_FAMILIES.sans.devanagari,
      unicodeRange: devanagariRanges.devanagari,
      assets: { regular: sansDevanagariRegular, bold: sansDevanagariBold },
    },
  ],
};
