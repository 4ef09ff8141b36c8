// With its worker module imported, pdf.js parses on the page's own thread. Both imports are
// static, because `expo export` renames a DOM component's chunks and so breaks `import()`.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export {
  AnnotationEditorType,
  getDocument,
  PDFDataRangeTransport,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
