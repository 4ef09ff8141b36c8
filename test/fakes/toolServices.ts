import type { ToolServices } from '@/lib/services/toolServices';

export function createFakeToolServices(): ToolServices {
  return {};
}
