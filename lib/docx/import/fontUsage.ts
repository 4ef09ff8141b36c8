import { clamp } from '@/lib/common/numbers';
import type { PageSetup, PrintFont } from '@/lib/page/pageSetup';

import { readValue, type Properties } from './properties';

const WORD_DEFAULT_FONT = { name: 'Times New Roman', sizePt: 10 };
const FONT_SIZE_RANGE_PT = { minimum: 8, maximum: 20 };
const SERIF_FONT_PATTERN =
  /times|tinos|cambria|georgia|garamond|antiqua|bookman|schoolbook|palatino|constantia|^(?!.*sans).*serif/i;

export function readFontName(run: Properties): string {
  const fonts = run['w:rFonts']?.attributes;
  return fonts?.['w:ascii'] ?? fonts?.['w:asciiTheme'] ?? WORD_DEFAULT_FONT.name;
}

export function readFontSizePt(run: Properties): number {
  const size = readValue(run['w:sz']) ?? '';
  return Number.parseFloat(size) / (size.endsWith('pt') ? 1 : 2) || WORD_DEFAULT_FONT.sizePt;
}

export function choosePrintFont(fontName: string): PrintFont {
  return SERIF_FONT_PATTERN.test(fontName) ? 'serif' : 'sans';
}

function findMostUsed<Key>(counts: Map<Key, number>): Key | undefined {
  return [...counts].sort(([, left], [, right]) => right - left)[0]?.[0];
}

/** Counts characters by font and size, since a document here has one of each. */
export class FontUsage {
  private readonly countsByName = new Map<string, number>();
  private readonly countsBySize = new Map<number, number>();

  addText(text: string, run: Properties): void {
    const name = readFontName(run);
    const sizePt = readFontSizePt(run);
    this.countsByName.set(name, (this.countsByName.get(name) ?? 0) + text.length);
    this.countsBySize.set(sizePt, (this.countsBySize.get(sizePt) ?? 0) + text.length);
  }

  chooseFont(defaultRun: Properties): Pick<PageSetup, 'font' | 'fontSizePt'> {
    const sizePt = findMostUsed(this.countsBySize) ?? readFontSizePt(defaultRun);
    return {
      font: choosePrintFont(findMostUsed(this.countsByName) ?? readFontName(defaultRun)),
      fontSizePt: clamp(sizePt, FONT_SIZE_RANGE_PT.minimum, FONT_SIZE_RANGE_PT.maximum),
    };
  }

  /** The number of fonts and sizes besides the most used of each. */
  countOtherFonts(): number {
    return Math.max(0, this.countsByName.size + this.countsBySize.size - 2);
  }
}
