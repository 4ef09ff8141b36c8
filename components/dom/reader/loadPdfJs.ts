import type * as PdfJs from 'pdfjs-dist';

/** Loads pdf.js. With its worker module imported, it parses on this page's own thread. */
export async function loadPdfJs(): Promise<typeof PdfJs> {
  const [pdfJs] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]);
  return pdfJs;
}
