import { useCallback } from 'react';

import { useServices } from '@/hooks/app/useServices';
import type { CropRegion } from '@/lib/picture/cropRegion';
import { choosePictureFormat } from '@/lib/picture/pictureFormat';
import { STORED_LONG_EDGE_PX } from '@/lib/picture/pictureSize';

/** Rejects when `bytes` is not an image that the device can decode, such as EMF or WMF. */
export type PictureWriter = (
  bytes: Uint8Array,
  mimeType: string,
  filePath: string,
  region?: CropRegion,
) => Promise<void>;

/** Returns a function that stores an imported picture, upright, cropped and downscaled. */
export function usePictureWriter(): PictureWriter {
  const { fileStore, generateId, transformImage } = useServices();

  return useCallback(
    async (bytes, mimeType, filePath, region) => {
      const format = choosePictureFormat(mimeType);
      const sourceUri = await fileStore.writeTemporaryFile(`${generateId()}.${format}`, bytes);
      const image = await transformImage(sourceUri, {
        region,
        maxLongEdgePx: STORED_LONG_EDGE_PX,
        format,
      });
      await fileStore.copyFile(image.uri, filePath);
    },
    [fileStore, generateId, transformImage],
  );
}
