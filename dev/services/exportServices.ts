import { PRINT_ENDPOINT, type PrintJob } from '@/dev/server/printEndpoint';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import type { LocalFile } from '@/lib/services/coreServices';
import { PDF_MIME_TYPE, type ExportServices } from '@/lib/services/exportServices';

export function downloadFile({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** The dev server prints with Chromium; sharing and saving download the file. */
export function createBrowserExportServices(): ExportServices {
  return {
    async createPdf({ html, pageSize, fileName }) {
      const job: PrintJob = { html, ...PAGE_DIMENSIONS[pageSize] };
      const response = await fetch(PRINT_ENDPOINT, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(job),
      });
      if (!response.ok)
        throw new Error(`${PRINT_ENDPOINT} answered ${response.status}: ${await response.text()}`);
      return {
        uri: URL.createObjectURL(await response.blob()),
        name: fileName,
        mimeType: PDF_MIME_TYPE,
      };
    },
    printPdf: async ({ uri }) => void window.open(uri),
    shareFile: async (file) => downloadFile(file),
    async saveFile(file) {
      downloadFile(file);
      return 'saved';
    },
  };
}
