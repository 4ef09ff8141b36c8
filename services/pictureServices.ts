import type { PictureServices } from '@/lib/services/pictureServices';

export function createDevicePictureServices(): PictureServices {
  return {};
}
