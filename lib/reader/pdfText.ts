import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

/** Stands for a glyph that the PDF's font maps to no character. */
export const UNMAPPED_GLYPH = '\uFFFD';

/** What the WebView that runs pdf.js may ask of the native side. */
export interface PdfTextBridge {
  readSource(): Promise<{ sizeBytes: number; password?: string }>;
  /** Resolves to base64. */
  readRange(startOffset: number, endOffset: number): Promise<string>;
  reportProgress(fraction: number): Promise<void>;
  /** `null` when the text cannot be extracted. */
  reportPageTexts(pageTexts: string[] | null): Promise<void>;
  /** Appending the bytes of `updateBase64` to the file highlights the matches of `query`. */
  reportHighlights(query: string, updateBase64: string): Promise<void>;
}

/** What the native side may ask of that WebView, after `reportPageTexts`. */
export interface PdfTextHandle {
  highlightMatches(query: string): void;
}

/** A piece of one line in one font. Lengths are in PDF user space. */
export interface TextRun extends Pick<TextItem, 'transform' | 'width' | 'height' | 'dir'> {
  text: string;
  /** An index into the page's text. */
  startIndex: number;
  /** A generic CSS family. */
  fontFamily: string;
}

export interface PageText {
  text: string;
  runs: TextRun[];
}

/** Resolves ligatures and white space, but keeps the case for snippets. */
export function normalizePdfText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00AD\u200C\u200D]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/\p{Cc}/gu, UNMAPPED_GLYPH);
}

export function joinTextItems({ items, styles }: Pick<TextContent, 'items' | 'styles'>): PageText {
  const runs: TextRun[] = [];
  let pageText = '';
  let hasPendingSpace = false;
  for (const item of items) {
    if (!('str' in item)) continue;
    const { str, hasEOL, fontName, ...geometry } = item;
    const spacedText = normalizePdfText(str);
    const text = spacedText.trim();
    hasPendingSpace ||= spacedText.startsWith(' ');
    if (text !== '') {
      if (hasPendingSpace && pageText !== '') pageText += ' ';
      const fontFamily = styles[fontName]?.fontFamily ?? 'serif';
      runs.push({ ...geometry, text, startIndex: pageText.length, fontFamily });
      pageText += text;
      hasPendingSpace = spacedText.endsWith(' ');
    }
    hasPendingSpace ||= hasEOL;
  }
  return { text: pageText, runs };
}

export async function extractPageText(
  pdf: PDFDocumentProxy,
  pageNumber: number,
): Promise<PageText> {
  const page = await pdf.getPage(pageNumber);
  // `getTextContent` iterates this stream with `for await`, which iOS's WebView cannot do.
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  const reader = stream.getReader();
  const items: TextContent['items'] = [];
  const styles: TextContent['styles'] = {};
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items);
    Object.assign(styles, chunk.value.styles);
  }
  return joinTextItems({ items, styles });
}
