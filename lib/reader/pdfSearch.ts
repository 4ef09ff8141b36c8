import { addGlyphAlternatives } from './devanagariPattern';
import { normalizePdfText, UNMAPPED_GLYPH } from './pdfText';

const SNIPPET_LENGTHS = { before: 28, after: 80 };

export interface SearchHit {
  query: string;
  pageNumber: number;
  pageText: string;
  startIndex: number;
  endIndex: number;
}

/** Finds `query` as a phrase, in any case. */
export function searchPages(pageTexts: string[], query: string): SearchHit[] {
  const escapedQuery = normalizePdfText(query)
    .trim()
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  if (escapedQuery === '') return [];
  const pattern = new RegExp(addGlyphAlternatives(escapedQuery.replace(/['‘’]/g, "['‘’]")), 'gi');
  return pageTexts.flatMap((pageText, pageIndex) =>
    Array.from(pageText.matchAll(pattern))
      .filter(([match]) => match.replaceAll(UNMAPPED_GLYPH, '') !== '')
      .map(({ 0: match, index }) => ({
        query,
        pageNumber: pageIndex + 1,
        pageText,
        startIndex: index,
        endIndex: index + match.length,
      })),
  );
}

/** Keeps the words up to the first one that has an unmapped glyph. */
function takeLegibleWords(words: string[]): string[] {
  const index = words.findIndex((word) => word.includes(UNMAPPED_GLYPH));
  return index < 0 ? words : [...words.slice(0, index), '…'];
}

/** Returns the matched text with the words around it. */
export function buildSnippet({
  query,
  pageText,
  startIndex,
  endIndex,
}: SearchHit): Record<'before' | 'match' | 'after', string> {
  let before = pageText.slice(Math.max(0, startIndex - SNIPPET_LENGTHS.before), startIndex);
  let after = pageText.slice(endIndex, endIndex + SNIPPET_LENGTHS.after);
  if (before.length < startIndex) before = `…${before.replace(/^\S* /, '')}`;
  if (endIndex + after.length < pageText.length) after = `${after.replace(/ \S*$/, '')}…`;
  const match = pageText.slice(startIndex, endIndex);
  return {
    before: takeLegibleWords(before.split(' ').reverse()).reverse().join(' '),
    match: match.includes(UNMAPPED_GLYPH) ? query : match,
    after: takeLegibleWords(after.split(' ')).join(' '),
  };
}
