/** Imported only for its side effect, which registers the parser. */
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
