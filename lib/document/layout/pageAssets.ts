import type { Node } from 'prosemirror-model';

import type { AssetCache } from '@/lib/editor/assetCache';
import { createBatcher } from '@/lib/editor/batching';
import {
  getEquationKey,
  getImageKey,
  type ImageAsset,
  type RichTextAssets,
} from '@/lib/richText/assets';
import type { EquationNode, ImageNode } from '@/lib/richText/types';

/** Gives the layout synchronous access to the equations and images that have arrived so far. */
export class PageAssets {
  readonly loaded: RichTextAssets = { equations: {}, images: {} };
  private readonly requestedKeys = new Set<string>();
  private readonly imagesBySource = new Map<string, ImageAsset>();
  private readonly reportArrival: (key: string) => void;
  private pendingCount = 0;

  /** `onArrival` is called once for each batch of assets from the native side. */
  constructor(
    private readonly cache: AssetCache,
    onArrival: () => void,
  ) {
    this.reportArrival = createBatcher(onArrival);
  }

  get isLoading(): boolean {
    return this.pendingCount > 0;
  }

  /** Returns true when the equation is in `loaded`. */
  requestEquation(node: EquationNode): boolean {
    const key = getEquationKey(node.attrs);
    void this.loadOnce(key, async () => {
      this.loaded.equations[key] = await this.cache.loadEquation(node);
    });
    return key in this.loaded.equations;
  }

  /** Lets the native side render the equations of `doc` while the fonts load. */
  requestEquations(doc: Node): void {
    doc.descendants((node) => {
      if (node.type.name === 'equation') this.requestEquation(node.toJSON());
    });
  }

  /** Returns true when the image is in `loaded`. After a resize, its previous size stands in. */
  requestImage(node: ImageNode): boolean {
    const key = getImageKey(node);
    const source = node.type === 'figure' ? node.attrs.figureId : node.attrs.filePath;
    const previousAsset = this.imagesBySource.get(source);
    if (previousAsset) this.loaded.images[key] ??= previousAsset;
    void this.loadOnce(key, async () => {
      const asset = await this.cache.loadImage(node);
      this.loaded.images[key] = asset;
      this.imagesBySource.set(source, asset);
    });
    return key in this.loaded.images;
  }

  private async loadOnce(key: string, loadAsset: () => Promise<void>): Promise<void> {
    if (this.requestedKeys.has(key)) return;
    this.requestedKeys.add(key);
    this.pendingCount++;
    await loadAsset();
    this.pendingCount--;
    this.reportArrival(key);
  }
}
