import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { createImageLoader, type ImageLoader } from '@/lib/picture/imageLoader';
import type { Services } from '@/lib/services';
import type { Database } from '@/lib/storage/database';

const loadersByDatabase = new WeakMap<Database, ImageLoader>();

function getImageLoader(database: Database, services: Services): ImageLoader {
  const loader = loadersByDatabase.get(database) ?? createImageLoader(database, services);
  loadersByDatabase.set(database, loader);
  return loader;
}

/** Returns the workspace's loader of figures and pictures at their printed size. */
export function useImageLoader(): ImageLoader {
  return getImageLoader(useWorkspace().database, useServices());
}
