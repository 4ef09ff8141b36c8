import type { PageSize } from '@/lib/page/pageSetup';

import type { LocalFile } from './coreServices';

export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfRequest {
  /** Static, already paginated HTML with its fonts and images inlined. */
  html: string;
  pageSize: PageSize;
  fileName: string;
}

/** `createPdf` rejects with this when the device cannot load that much HTML. */
export class PdfSizeLimitError extends Error {}

/** Cancelling a system sheet resolves; only a failure rejects. */
export interface ExportServices {
  createPdf(request: PdfRequest): Promise<LocalFile>;
  printPdf(file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  saveFile(file: LocalFile): Promise<'saved' | 'cancelled'>;
}
