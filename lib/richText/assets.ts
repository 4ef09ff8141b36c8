import type { EquationNode, ImageNode } from './types';

/** Sizes are in em of the surrounding text. `svg` has a viewBox and paints in `currentColor`. */
export interface RenderedEquation {
  status: 'rendered';
  svg: string;
  widthEm: number;
  heightEm: number;
  /** The part of `heightEm` that lies below the text baseline. */
  depthEm: number;
}

export type EquationRendering = RenderedEquation | { status: 'unsupported' };

export type ImageAsset =
  | { status: 'loaded'; mimeType: 'image/png' | 'image/jpeg'; base64: string }
  | { status: 'missing' };

/** What the native side prepares so that a WebView or an exporter can draw rich text. */
export interface RichTextAssets {
  /** Keyed by `getEquationKey`. */
  equations: Record<string, EquationRendering>;
  /** Keyed by `getImageKey`. */
  images: Record<string, ImageAsset>;
}

export function getEquationKey({ latex, isDisplay }: EquationNode['attrs']): string {
  return `${isDisplay ? 'display' : 'inline'}:${latex}`;
}

/** Includes the width, because images are rasterised for their printed size. */
export function getImageKey(node: ImageNode): string {
  const source = node.type === 'figure' ? node.attrs.figureId : node.attrs.filePath;
  return `${node.type}:${Math.round(node.attrs.widthPt)}:${source}`;
}
