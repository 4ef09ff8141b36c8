import { rasterizePicture } from '@/lib/picture/encodeBitmap';
import type { PictureServices } from '@/lib/services/pictureServices';
import { loadGraphics } from '@/services/loadGraphics';
import { transformImage } from '@/services/transformImage';

import { pickBrowserFile } from './pickBrowserFile';

/** A file chooser stands in for both pickers. Skia and the image manipulator run in a browser. */
export function createBrowserPictureServices(): PictureServices {
  return {
    pickGalleryImage: () => pickBrowserFile(['image/*']),
    async takePhoto() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state === 'denied' ? 'denied' : pickBrowserFile(['image/*']);
    },
    readPendingImage: () => Promise.resolve(null),
    transformImage,
    loadGraphics: () => loadGraphics(rasterizePicture),
  };
}
