import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import type { LocalFile } from '@/lib/services/coreServices';
import { PdfSizeLimitError } from '@/lib/services/exportServices';
import { isStorageFullError } from '@/lib/storage/errors';

export type ExportTarget = 'save' | 'share' | 'print';

export interface FileExport {
  /** The target of the export in progress. */
  activeTarget: ExportTarget | null;
  exportFile: (target: ExportTarget) => Promise<void>;
}

/** Creates a file and hands it to the system. Unmounting abandons a file that is not ready yet. */
export function useFileExport(createFile: () => Promise<LocalFile>): FileExport {
  const { t } = useTranslation('preview');
  const { printPdf, saveFile, shareFile } = useServices();
  const [lastTarget, setLastTarget] = useState<ExportTarget | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function exportFile(target: ExportTarget): Promise<void> {
    setLastTarget(target);
    const file = await createFile();
    if (!isMountedRef.current) return;
    if (target === 'share') await shareFile(file);
    else if (target === 'print') await printPdf(file);
    else if ((await saveFile(file)) === 'saved') showToast(t('saved'));
  }

  function showExportError(error: unknown): void {
    if (isStorageFullError(error)) showErrorToast(error);
    else showToast(t(error instanceof PdfSizeLimitError ? 'pdfTooLarge' : 'exportFailed'));
  }

  const { run, isRunning } = useAsyncAction(exportFile, showExportError);
  return { activeTarget: isRunning ? lastTarget : null, exportFile: run };
}
