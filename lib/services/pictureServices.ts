import type { Graphics } from '@/lib/figure/graphics';
import type { CropRegion, Size } from '@/lib/picture/cropRegion';
import type { PictureFormat } from '@/lib/picture/pictureFormat';

export interface SourceImage {
  uri: string;
  mimeType: string;
}

/** Applied to the upright image in this order: rotation, crop, downscaling. */
export interface ImageTransform {
  /** Clockwise. */
  quarterTurnCount?: number;
  region?: CropRegion;
  maxLongEdgePx: number;
  format: PictureFormat;
  /** From 0 to 1. */
  jpegQuality?: number;
  includesBase64?: boolean;
}

/** A temporary file, with its size in pixels. */
export interface TransformedImage extends Size {
  uri: string;
  base64?: string;
}

export interface PictureServices {
  /** Resolves to `null` when the teacher cancels. The system's picker needs no permission. */
  pickGalleryImage(): Promise<SourceImage | null>;
  /** Asks for the camera permission if necessary. Resolves to `null` when the teacher cancels. */
  takePhoto(): Promise<SourceImage | 'denied' | null>;
  /** Android may end the app while the camera is open. Resolves once to the photo taken then. */
  readPendingImage(): Promise<SourceImage | null>;
  /** Applies the EXIF orientation first. Rejects when `uri` is not a decodable image. */
  transformImage(uri: string, transform: ImageTransform): Promise<TransformedImage>;
  /** Resolves to the same object on every call. */
  loadGraphics(): Promise<Graphics>;
}
