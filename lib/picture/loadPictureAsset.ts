import type { ImageAsset } from '@/lib/richText/assets';
import type { PictureNode } from '@/lib/richText/types';
import type { PictureServices } from '@/lib/services/pictureServices';
import { isStorageFullError } from '@/lib/storage/errors';

import { convertPngToJpeg, EXPORT_JPEG_QUALITY } from './encodeBitmap';
import { choosePictureFormat } from './pictureFormat';
import { calculateExportLongEdgePx } from './pictureSize';

/** A longer PNG is a photo or a scan rather than line art, and is far smaller as a JPEG. */
const MAX_PNG_BASE64_LENGTH = 400_000;

/** Scales the file at `uri` to the printed size in `attrs`. An undecodable file is missing. */
export async function loadPictureAsset(
  services: PictureServices,
  uri: string,
  attrs: PictureNode['attrs'],
): Promise<ImageAsset> {
  const format = choosePictureFormat(attrs.filePath);
  const image = await services
    .transformImage(uri, {
      maxLongEdgePx: calculateExportLongEdgePx(attrs),
      format,
      jpegQuality: EXPORT_JPEG_QUALITY,
      includesBase64: true,
    })
    .catch((error: unknown) => {
      if (isStorageFullError(error)) throw error;
      return null;
    });
  const base64 = image?.base64;
  if (!base64) return { status: 'missing' };
  if (format === 'jpeg' || base64.length <= MAX_PNG_BASE64_LENGTH) {
    return { status: 'loaded', mimeType: `image/${format}`, base64 };
  }
  const jpegBase64 = await convertPngToJpeg(await services.loadGraphics(), base64);
  return { status: 'loaded', mimeType: 'image/jpeg', base64: jpegBase64 };
}
