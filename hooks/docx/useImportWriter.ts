import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { ProgressListener } from '@/lib/common/scheduling';
import { createDocumentRecord, type DocumentRecord } from '@/lib/document/document';
import type { ImportedDocx, ImportLoss } from '@/lib/docx/import/importedDocx';
import { writeDocument } from '@/lib/storage/documentRepository';

import { useImportedPictureWriter } from './useImportedPictureWriter';

export interface StoredImport {
  record: DocumentRecord;
  /** Includes the pictures that the device could not decode. */
  losses: ImportLoss[];
}

export type ImportWriter = (
  imported: ImportedDocx,
  fileName: string,
  onProgress?: ProgressListener,
) => Promise<StoredImport>;

/** Returns a function that stores an import as a new document. A failure leaves no files. */
export function useImportWriter(): ImportWriter {
  const { generateId, getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const { writePictures, deletePictures } = useImportedPictureWriter();

  return useStableCallback(async (imported, fileName, onProgress) => {
    const record = createDocumentRecord(generateId, getCurrentTime(), {
      ...imported.content,
      title: fileName.replace(/\.doc[xm]?$/i, '').trim(),
      importedFrom: fileName,
    });
    try {
      const losses = await writePictures(imported, onProgress);
      await database.runTransaction((transaction) => writeDocument(transaction, record));
      return { record, losses };
    } catch (error) {
      await deletePictures(imported.pictures.map(({ filePath }) => filePath));
      throw error;
    }
  });
}
