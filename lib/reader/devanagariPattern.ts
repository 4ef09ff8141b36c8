/**
 * A PDF stores Devanagari as glyphs in visual order, and pdf.js cannot map conjunct glyphs and the
 * contextual forms of vowel signs back to characters: किताब is extracted as U+FFFD, then कताब.
 */
import { UNMAPPED_GLYPH } from './pdfText';

const VIRAMA = '\u094D';
/** Drawn before its consonants. */
const SHORT_I_SIGN = '\u093F';
const LONG_I_SIGN = '\u0940';
const CONSONANT = '[\u0915-\u0939]\u093C?';
const SIGN = '[\u0901-\u0903\u093E-\u094C]';
const SYLLABLE = new RegExp(`(${CONSONANT}(?:${VIRAMA}${CONSONANT})*)(${SIGN}*)`, 'g');

export function hasDevanagari(text: string): boolean {
  return text.search(SYLLABLE) >= 0;
}

/** Returns `null` for a syllable that is always extracted as it is typed. */
function buildGlyphPattern(consonants: string, signs: string): string | null {
  if (consonants.includes(VIRAMA)) {
    const letters = consonants + signs;
    return `[${letters}]{0,${letters.length}}${UNMAPPED_GLYPH}[${letters}${UNMAPPED_GLYPH}]{0,2}`;
  }
  if (signs.startsWith(SHORT_I_SIGN)) {
    const nasalSign = signs.length > 1 ? `[${signs.slice(1)}${UNMAPPED_GLYPH}]?` : '';
    return `[${SHORT_I_SIGN}${UNMAPPED_GLYPH}]${consonants}${nasalSign}`;
  }
  return signs === LONG_I_SIGN || signs.length > 1 ? consonants + UNMAPPED_GLYPH : null;
}

/** Lets each Devanagari syllable of the regular expression `source` also match its extracted form. */
export function addGlyphAlternatives(source: string): string {
  return source.replace(SYLLABLE, (syllable, consonants: string, signs: string) => {
    const glyphPattern = buildGlyphPattern(consonants, signs);
    // pdf.js can take the advance of a conjunct for a space.
    const optionalSpace = consonants.includes(VIRAMA) ? ' ??' : '';
    return glyphPattern ? `(?:${syllable}|${glyphPattern})${optionalSpace}` : syllable;
  });
}
