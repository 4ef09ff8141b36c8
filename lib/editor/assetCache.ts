import {
  getEquationKey,
  getImageKey,
  type EquationRendering,
  type ImageAsset,
  type RichTextAssets,
} from '@/lib/richText/assets';
import type { EquationNode, ImageNode } from '@/lib/richText/types';

import { createBatcher } from './batching';
import type { EmbeddedNode } from './bridge';

type Asset = EquationRendering | ImageAsset;

/** The WebView's equations and images. It asks the native side once for each. */
export class AssetCache {
  private readonly assets = new Map<string, Promise<Asset>>();
  private readonly resolvers = new Map<string, (asset: Asset) => void>();
  private readonly requestAsset: (node: EmbeddedNode) => void;

  constructor(requestAssets: (nodes: EmbeddedNode[]) => void) {
    this.requestAsset = createBatcher(requestAssets);
  }

  loadEquation(node: EquationNode): Promise<EquationRendering> {
    return this.loadAsset(getEquationKey(node.attrs), node) as Promise<EquationRendering>;
  }

  loadImage(node: ImageNode): Promise<ImageAsset> {
    return this.loadAsset(getImageKey(node), node) as Promise<ImageAsset>;
  }

  addAssets({ equations, images }: RichTextAssets): void {
    for (const [key, asset] of Object.entries({ ...equations, ...images })) {
      this.resolvers.get(key)?.(asset);
      this.resolvers.delete(key);
    }
  }

  private loadAsset(key: string, node: EmbeddedNode): Promise<Asset> {
    let asset = this.assets.get(key);
    if (!asset) {
      asset = new Promise((resolve) => this.resolvers.set(key, resolve));
      this.assets.set(key, asset);
      this.requestAsset(node);
    }
    return asset;
  }
}
