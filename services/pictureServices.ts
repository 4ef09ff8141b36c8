import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PictureServices, SourceImage } from '@/lib/services/pictureServices';

import { createBackgroundRasterizer } from './backgroundRasterizer';
import { loadGraphics } from './loadGraphics';
import { transformImage } from './transformImage';

/** At full quality the picker copies the file instead of compressing it a second time. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getSourceImage({ assets }: ImagePickerResult): SourceImage | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType ?? 'application/octet-stream' } : null;
}

export function createDevicePictureServices(): PictureServices {
  const rasterize = createBackgroundRasterizer();
  return {
    pickGalleryImage: async () => getSourceImage(await launchImageLibraryAsync(PICKER_OPTIONS)),
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? getSourceImage(await launchCameraAsync(PICKER_OPTIONS)) : 'denied';
    },
    async readPendingImage() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? getSourceImage(result) : null;
    },
    transformImage,
    loadGraphics: () => loadGraphics(rasterize),
  };
}
