import { useCallback, useState } from 'react';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useDocxExporter } from '@/hooks/docx/useDocxExporter';
import { DOCX_MIME_TYPE } from '@/lib/docx/mimeType';
import { buildFileName } from '@/lib/export/fileName';
import type { PreviewLayout } from '@/lib/pagination/previewLayout';
import type { LocalFile } from '@/lib/services/coreServices';

export const EXPORT_FORMATS = ['pdf', 'docx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface LayoutExport {
  createFile: () => Promise<LocalFile>;
  /** What the format changes, as sentences. */
  approximations: string[];
  /** From 0 to 1 while a Word file is being written. */
  progress: number | null;
}

/** Writes the document of `layout` as a file in `format`. */
export function useLayoutExport(layout: PreviewLayout | null, format: ExportFormat): LayoutExport {
  const { createPdf, fileStore } = useServices();
  const { exportDocx, describeApproximations } = useDocxExporter();
  const [progress, setProgress] = useState<number | null>(null);

  const loadApproximations = useCallback(
    async () =>
      layout && format === 'docx' ? describeApproximations(layout.printable, layout.assets) : [],
    [layout, format, describeApproximations],
  );
  const approximations = useAsyncValue(loadApproximations);

  async function createDocxFile(
    { printable, assets, columnStartIndexes }: PreviewLayout,
    name: string,
  ): Promise<LocalFile> {
    setProgress(0);
    try {
      const bytes = await exportDocx(printable, assets, {
        columnStartIndexes,
        onProgress: setProgress,
      });
      return {
        uri: await fileStore.writeTemporaryFile(name, bytes),
        name,
        mimeType: DOCX_MIME_TYPE,
      };
    } finally {
      setProgress(null);
    }
  }

  async function createFile(): Promise<LocalFile> {
    if (!layout) throw new Error('createFile requires a layout');
    const { title, pageSetup } = layout.printable;
    const fileName = buildFileName(title, format);
    if (format === 'docx') return createDocxFile(layout, fileName);
    return createPdf({
      html: await layout.createPrintHtml(),
      pageSize: pageSetup.pageSize,
      fileName,
    });
  }

  return {
    createFile,
    approximations: approximations.status === 'ready' ? approximations.value : [],
    progress,
  };
}
