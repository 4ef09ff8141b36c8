import type { ToolServices } from '@/lib/services/toolServices';

export function createBrowserToolServices(): ToolServices {
  return {};
}
