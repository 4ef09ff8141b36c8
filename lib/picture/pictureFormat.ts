export type PictureFormat = 'jpeg' | 'png';

/**
 * Chooses the encoding for a MIME type or file path. Only camera formats become JPEG, because
 * JPEG turns transparent pixels black.
 */
export function choosePictureFormat(mimeTypeOrPath: string): PictureFormat {
  return /[./](jpe?g|hei[cf])$/i.test(mimeTypeOrPath) ? 'jpeg' : 'png';
}
