import type { PictureServices } from '@/lib/services/pictureServices';

export function createFakePictureServices(): PictureServices {
  return {};
}
