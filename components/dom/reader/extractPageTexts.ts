import { fromBase64 } from '@exodus/bytes/base64.js';

import { extractPageText, type PdfTextBridge } from '@/lib/reader/pdfText';

import { getDocument, PDFDataRangeTransport } from './pdfJs';

const RANGE_SIZE_BYTES = 256 * 1024;
const PAGES_PER_REPORT = 5;

/** Reads the file over the bridge in ranges, so that no message holds a whole PDF. */
export async function extractPageTexts(
  bridge: Omit<PdfTextBridge, 'reportPageTexts'>,
): Promise<string[]> {
  const { sizeBytes, password } = await bridge.readSource();
  const range = new PDFDataRangeTransport(sizeBytes, null);
  // The transport has no way to report a failed read, and pdf.js would wait for ever.
  const readFailure = new Promise<never>((_resolve, reject) => {
    range.requestDataRange = (startOffset, endOffset) =>
      void bridge
        .readRange(startOffset, endOffset)
        .then((base64) => range.onDataRange(startOffset, fromBase64(base64)))
        .catch(reject);
  });
  const loadingTask = getDocument({
    range,
    password,
    rangeChunkSize: RANGE_SIZE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
  });

  async function readPages(): Promise<string[]> {
    const pdf = await loadingTask.promise;
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pageTexts.push(await extractPageText(pdf, pageNumber));
      if (pageNumber % PAGES_PER_REPORT === 0)
        await bridge.reportProgress(pageNumber / pdf.numPages);
    }
    return pageTexts;
  }

  return Promise.race([readPages(), readFailure]).finally(() => void loadingTask.destroy());
}
