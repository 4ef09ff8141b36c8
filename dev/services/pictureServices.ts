import type { PictureServices } from '@/lib/services/pictureServices';

export function createBrowserPictureServices(): PictureServices {
  return {};
}
