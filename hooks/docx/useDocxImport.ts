import { useRef, useState } from 'react';

import { showErrorToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { DOC_MIME_TYPE, DOCX_MIME_TYPE } from '@/lib/docx/mimeType';
import {
  assertFileSize,
  describeFileFormatError,
  FileFormatError,
} from '@/lib/office/fileFormatError';
import type { PickedFile } from '@/lib/services/coreServices';

import { useImportWriter, type StoredImport } from './useImportWriter';

/** The share of the progress bar that precedes storing the pictures. */
const READING_SHARE = 0.8;

export type DocxImportState =
  | { status: 'idle' }
  | { status: 'importing'; fileName: string; fraction: number }
  | { status: 'failed'; fileName: string; message: string }
  | ({ status: 'importedWithLosses' } & StoredImport);

export interface DocxImport {
  state: DocxImportState;
  /** Opens the file picker and imports the chosen file. */
  startImport: () => void;
  /** Cancels a running import, or closes its result. */
  dismissImport: () => void;
}

/** Imports a Word file as a document. `onComplete` is called when there is no loss to report. */
export function useDocxImport(onComplete: (documentId: string) => void): DocxImport {
  const { fileStore, generateId, pickFile } = useServices();
  const writeImport = useImportWriter();
  const [state, setState] = useState<DocxImportState>({ status: 'idle' });
  const isCancelledRef = useRef(false);

  async function importFile({ uri, name: fileName, sizeBytes }: PickedFile): Promise<StoredImport> {
    function reportProgress(fraction: number): void {
      if (isCancelledRef.current) throw new Error('The import was cancelled');
      setState({ status: 'importing', fileName, fraction });
    }
    assertFileSize(sizeBytes);
    reportProgress(0);
    const bytes = await fileStore.readBytes(uri);
    const { importDocx } = await import('@/lib/docx/import/importDocx');
    const imported = await importDocx(bytes, {
      generateId,
      onProgress: (fraction) => reportProgress(READING_SHARE * fraction),
    });
    return writeImport(imported, fileName, (fraction) =>
      reportProgress(READING_SHARE + (1 - READING_SHARE) * fraction),
    );
  }

  const importAction = useAsyncAction(async () => {
    isCancelledRef.current = false;
    setState({ status: 'idle' });
    // A .doc file is offered too, so that choosing one explains how to convert it.
    const file = await pickFile([DOCX_MIME_TYPE, DOC_MIME_TYPE]);
    if (!file) return;
    try {
      const result = await importFile(file);
      const hasLosses = result.losses.length > 0;
      setState(hasLosses ? { status: 'importedWithLosses', ...result } : { status: 'idle' });
      if (!hasLosses) onComplete(result.record.id);
    } catch (error) {
      if (isCancelledRef.current) return;
      if (error instanceof FileFormatError) {
        setState({
          status: 'failed',
          fileName: file.name,
          message: describeFileFormatError(error),
        });
      } else {
        setState({ status: 'idle' });
        showErrorToast(error);
      }
    }
  });

  function dismissImport(): void {
    isCancelledRef.current = true;
    setState({ status: 'idle' });
  }

  return { state, startImport: importAction.run, dismissImport };
}
