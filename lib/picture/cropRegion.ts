import { clamp } from '@/lib/common/numbers';

export const CROP_EDGES = ['top', 'bottom', 'left', 'right'] as const;
export type CropEdge = (typeof CROP_EDGES)[number];

/** The position of each edge as a fraction of the image, measured from its top left corner. */
export type CropRegion = Record<CropEdge, number>;

export interface Size {
  width: number;
  height: number;
}

export const FULL_REGION: CropRegion = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_CROP_FRACTION = 0.05;

/** Returns the largest size with the aspect ratio of `size` that fits in `container`. */
export function fitSize(size: Size, container: Size): Size {
  const scale = Math.min(container.width / size.width, container.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function rotateSize(size: Size, quarterTurnCount: number): Size {
  const { width, height } = size;
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the region that covers the same pixels after one clockwise quarter turn. */
export function rotateRegion({ left, top, right, bottom }: CropRegion): CropRegion {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

/** Moves `edges` by `offset`, a fraction of the image. With no edges, moves the whole region. */
export function dragRegion(
  region: CropRegion,
  edges: readonly CropEdge[],
  offset: { x: number; y: number },
): CropRegion {
  const { left, top, right, bottom } = region;
  if (edges.length === 0) {
    const x = clamp(offset.x, -left, 1 - right);
    const y = clamp(offset.y, -top, 1 - bottom);
    return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
  }
  const movedEdges: CropRegion = {
    left: clamp(left + offset.x, 0, right - MIN_CROP_FRACTION),
    top: clamp(top + offset.y, 0, bottom - MIN_CROP_FRACTION),
    right: clamp(right + offset.x, left + MIN_CROP_FRACTION, 1),
    bottom: clamp(bottom + offset.y, top + MIN_CROP_FRACTION, 1),
  };
  return edges.reduce((result, edge) => ({ ...result, [edge]: movedEdges[edge] }), region);
}

/** Converts `region` to whole pixels inside the image: Android rejects any other rectangle. */
export function convertRegionToPixels(
  region: CropRegion,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = clamp(Math.round(region.left * width), 0, width - 1);
  const originY = clamp(Math.round(region.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(region.right * width), originX + 1, width) - originX,
    height: clamp(Math.round(region.bottom * height), originY + 1, height) - originY,
  };
}
