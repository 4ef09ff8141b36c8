import { createTaskQueue, type ProgressListener } from '@/lib/common/scheduling';
import { loadFigureAsset } from '@/lib/figure/loadFigureAsset';
import { getImageKey, type ImageAsset, type RichTextAssets } from '@/lib/richText/assets';
import type { ImageNode } from '@/lib/richText/types';
import type { CoreServices } from '@/lib/services/coreServices';
import type { PictureServices } from '@/lib/services/pictureServices';
import type { Database } from '@/lib/storage/database';

import { loadPictureAsset } from './loadPictureAsset';

const MAX_CACHED_IMAGE_COUNT = 60;

export type ImageLoader = (
  nodes: ImageNode[],
  onProgress?: ProgressListener,
) => Promise<RichTextAssets['images']>;

/** Creates a loader that caches recent images and holds one decoded bitmap at a time. */
export function createImageLoader(
  database: Database,
  services: PictureServices & Pick<CoreServices, 'fileStore'>,
): ImageLoader {
  const enqueue = createTaskQueue();
  const assetsByKey = new Map<string, ImageAsset>();

  async function loadCached(node: ImageNode, load: () => Promise<ImageAsset>): Promise<ImageAsset> {
    const key = getImageKey(node);
    // An earlier task in the queue may be loading the same image.
    const asset =
      assetsByKey.get(key) ?? (await enqueue(async () => assetsByKey.get(key) ?? load()));
    assetsByKey.delete(key);
    if (asset.status === 'loaded') assetsByKey.set(key, asset);
    const [oldestKey] = assetsByKey.keys();
    if (oldestKey && assetsByKey.size > MAX_CACHED_IMAGE_COUNT) assetsByKey.delete(oldestKey);
    return asset;
  }

  async function loadImage(node: ImageNode): Promise<ImageAsset> {
    if (node.type === 'figure') {
      return loadCached(node, () => loadFigureAsset(services, database, node.attrs));
    }
    const uri = await services.fileStore.resolveUri(node.attrs.filePath);
    if (uri === null) return { status: 'missing' };
    return loadCached(node, () => loadPictureAsset(services, uri, node.attrs));
  }

  return async (nodes, onProgress) => {
    const images: RichTextAssets['images'] = {};
    for (const [index, node] of nodes.entries()) {
      images[getImageKey(node)] ??= await loadImage(node);
      onProgress?.((index + 1) / nodes.length);
    }
    return images;
  };
}
