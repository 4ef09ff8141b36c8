import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import { extractPageText, type PageText, type PdfTextBridge } from '@/lib/reader/pdfText';

import { getDocument, PDFDataRangeTransport } from './pdfJs';

const CHUNK_SIZE_BYTES = 256 * 1024;
const PAGES_PER_REPORT = 5;

type SourceBridge = Pick<PdfTextBridge, 'readSource' | 'readRange' | 'reportProgress'>;

export interface LoadedPdf {
  pdf: PDFDocumentProxy;
  pages: PageText[];
  sizeBytes: number;
}

/** Reads in chunks, so that no message holds a whole PDF. */
async function readBytes(
  bridge: SourceBridge,
  startOffset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(endOffset - startOffset);
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    const base64 = await bridge.readRange(offset, Math.min(offset + CHUNK_SIZE_BYTES, endOffset));
    bytes.set(fromBase64(base64), offset - startOffset);
  }
  return bytes;
}

/** Opens the file over the bridge and extracts the text of every page. */
export async function loadPdf(bridge: SourceBridge): Promise<LoadedPdf> {
  const { sizeBytes, password } = await bridge.readSource();
  const range = new PDFDataRangeTransport(sizeBytes, null);
  // The transport has no way to report a failed read, and pdf.js would wait for ever.
  const readFailure = new Promise<never>((_resolve, reject) => {
    range.requestDataRange = (startOffset, endOffset) =>
      void readBytes(bridge, startOffset, endOffset)
        .then((bytes) => range.onDataRange(startOffset, bytes))
        .catch(reject);
  });

  async function readPages(): Promise<LoadedPdf> {
    const pdf = await getDocument({
      range,
      password,
      rangeChunkSize: CHUNK_SIZE_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
    }).promise;
    const pages: PageText[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await extractPageText(pdf, pageNumber));
      if (pageNumber % PAGES_PER_REPORT === 0)
        await bridge.reportProgress(pageNumber / pdf.numPages);
    }
    return { pdf, pages, sizeBytes };
  }

  return Promise.race([readPages(), readFailure]);
}
