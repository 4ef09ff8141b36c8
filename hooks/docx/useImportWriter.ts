import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { usePictureWriter } from '@/hooks/picture/usePictureWriter';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { ProgressListener } from '@/lib/common/scheduling';
import { createDocumentRecord, type DocumentRecord } from '@/lib/document/document';
import {
  groupLosses,
  type ImportedDocx,
  type ImportedPicture,
  type ImportLoss,
} from '@/lib/docx/import/importedDocx';
import { writeDocument } from '@/lib/storage/documentRepository';
import { isStorageFullError } from '@/lib/storage/errors';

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
  const { fileStore, generateId, getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const writePicture = usePictureWriter();

  /** Returns false for an undecodable picture, which the page then shows as missing. */
  async function tryWritePicture({
    bytes,
    mimeType,
    filePath,
    region,
  }: ImportedPicture): Promise<boolean> {
    try {
      await writePicture(bytes, mimeType, filePath, region);
      return true;
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      return false;
    }
  }

  return useStableCallback(async ({ content, pictures, losses }, fileName, onProgress) => {
    const record = createDocumentRecord(generateId, getCurrentTime(), {
      ...content,
      title: fileName.replace(/\.doc[xm]?$/i, '').trim(),
      importedFrom: fileName,
    });
    let undecodableCount = 0;
    try {
      for (const [index, picture] of pictures.entries()) {
        if (!(await tryWritePicture(picture))) undecodableCount++;
        onProgress?.((index + 1) / pictures.length);
      }
      await database.runTransaction((transaction) => writeDocument(transaction, record));
    } catch (error) {
      await Promise.allSettled(pictures.map(({ filePath }) => fileStore.deleteFile(filePath)));
      throw error;
    }
    return {
      record,
      losses: groupLosses([...losses, { kind: 'picture', count: undecodableCount }]),
    };
  });
}
