import { addGlyphAlternatives } from './devanagariPattern';
import { normalizePdfText, UNMAPPED_GLYPH } from './pdfText';

const SNIPPET_LENGTHS = { before: 28, after: 80 };

export interface SearchHit {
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
        pageNumber: pageIndex + 1,
        pageText,
        startIndex: index,
        endIndex: index + match.length,
      })),
  );
}

/** Returns the matched text with the words around it. */
export function buildSnippet({
  pageText,
  startIndex,
  endIndex,
}: SearchHit): Record<'before' | 'match' | 'after', string> {
  const text = pageText.replaceAll(UNMAPPED_GLYPH, '·');
  const before = text.slice(Math.max(0, startIndex - SNIPPET_LENGTHS.before), startIndex);
  const after = text.slice(endIndex, endIndex + SNIPPET_LENGTHS.after);
  return {
    before: before.length < startIndex ? `…${before.replace(/^\S* /, '')}` : before,
    match: text.slice(startIndex, endIndex),
    after: endIndex + after.length < text.length ? `${after.replace(/ \S*$/, '')}…` : after,
  };
}
