import type { Services } from '@/lib/services';

import { createDeviceCoreServices } from './coreServices';
import { createDeviceExportServices } from './exportServices';
import { createDevicePictureServices } from './pictureServices';
import { createDeviceToolServices } from './toolServices';

export function createDeviceServices(): Services {
  return {
    ...createDeviceCoreServices(),
    ...createDeviceExportServices(),
    ...createDevicePictureServices(),
    ...createDeviceToolServices(),
  };
}
