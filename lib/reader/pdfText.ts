import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { TextContent } from 'pdfjs-dist/types/src/display/api';

const SNIPPET_LENGTHS = { before: 28, after: 80 };

/** What the WebView that runs pdf.js may ask of the native side. */
export interface PdfTextBridge {
  readSource(): Promise<{ sizeBytes: number; password?: string }>;
  /** Resolves to base64. */
  readRange(startOffset: number, endOffset: number): Promise<string>;
  reportProgress(fraction: number): Promise<void>;
  /** `null` when the text cannot be extracted. */
  reportPageTexts(pageTexts: string[] | null): Promise<void>;
}

export interface SearchHit {
  pageNumber: number;
  pageText: string;
  startIndex: number;
  endIndex: number;
}

/** Resolves ligatures and line ends, but keeps the case for snippets. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00AD\u200C\u200D]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export async function extractPageText(pdf: PDFDocumentProxy, pageNumber: number): Promise<string> {
  const page = await pdf.getPage(pageNumber);
  // `getTextContent` iterates this stream with `for await`, which iOS's WebView cannot do.
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  const reader = stream.getReader();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if ('str' in item) text += item.hasEOL ? `${item.str} ` : item.str;
    }
  }
  return normalizeText(text);
}

/** Finds `query` as a phrase, in any case. */
export function searchPages(pageTexts: string[], query: string): SearchHit[] {
  const escapedQuery = normalizeText(query).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  if (escapedQuery === '') return [];
  const pattern = new RegExp(escapedQuery.replace(/['‘’]/g, "['‘’]"), 'gi');
  return pageTexts.flatMap((pageText, pageIndex) =>
    Array.from(pageText.matchAll(pattern), ({ 0: match, index }) => ({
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
  const before = pageText.slice(Math.max(0, startIndex - SNIPPET_LENGTHS.before), startIndex);
  const after = pageText.slice(endIndex, endIndex + SNIPPET_LENGTHS.after);
  return {
    before: before.length < startIndex ? `…${before.replace(/^\S* /, '')}` : before,
    match: pageText.slice(startIndex, endIndex),
    after: endIndex + after.length < pageText.length ? `${after.replace(/ \S*$/, '')}…` : after,
  };
}
