import { useServices } from '@/hooks/app/useServices';
import { usePictureWriter } from '@/hooks/picture/usePictureWriter';
import type { ProgressListener } from '@/lib/common/scheduling';
import {
  groupLosses,
  type ImportedDocx,
  type ImportedPicture,
  type ImportLoss,
} from '@/lib/docx/import/importedDocx';
import { isStorageFullError } from '@/lib/storage/errors';

export interface ImportedPictureWriter {
  /** Returns the import's losses, with the pictures that the device could not decode. */
  writePictures: (imported: ImportedDocx, onProgress?: ProgressListener) => Promise<ImportLoss[]>;
  deletePictures: (filePaths: string[]) => Promise<unknown>;
}

/** Stores the pictures of a Word file, and deletes them when the import is abandoned. */
export function useImportedPictureWriter(): ImportedPictureWriter {
  const { fileStore } = useServices();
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

  async function writePictures(
    { pictures, losses }: ImportedDocx,
    onProgress?: ProgressListener,
  ): Promise<ImportLoss[]> {
    let undecodableCount = 0;
    for (const [index, picture] of pictures.entries()) {
      if (!(await tryWritePicture(picture))) undecodableCount++;
      onProgress?.((index + 1) / pictures.length);
    }
    return groupLosses([...losses, { kind: 'picture', count: undecodableCount }]);
  }

  return {
    writePictures,
    deletePictures: (filePaths) =>
      Promise.allSettled(filePaths.map((filePath) => fileStore.deleteFile(filePath))),
  };
}
