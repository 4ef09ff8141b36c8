import type { ToolServices } from '@/lib/services/toolServices';

export function createDeviceToolServices(): ToolServices {
  return {};
}
