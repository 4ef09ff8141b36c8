import type { ClipOp, SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/lib/figure/graphics';
import { containsPosition } from '@/lib/figure/polygons';
import type { Scene } from '@/lib/figure/scene/scene';
import { getBounds, getCentroid, interpolatePosition, type Vector } from '@/lib/figure/vector';

import { buildSkiaPath, drawPaths } from './paths';

const INTERSECT_CLIP: ClipOp.Intersect = 1;
const HATCH_WIDTH_EM = 0.05;
const HATCH_SPACING_EM = 0.5;
/** An inscribed shape touches the outline around it, so it is tested this much smaller. */
const CONTAINMENT_INSET_RATIO = 0.02;

type Region = Scene['regions'][number];

/** Returns diagonals on one lattice, so that the shading of adjacent regions lines up. */
function listHatchLines(outline: Vector[], spacing: number, slope: 1 | -1): Vector[][] {
  const { y, height } = getBounds(outline);
  const intercepts = getBounds(outline.map((vertex) => ({ x: vertex.x + slope * vertex.y, y: 0 })));
  const firstIntercept = Math.ceil(intercepts.x / spacing) * spacing;
  return Array.from({ length: Math.ceil(intercepts.width / spacing) }, (_, index) =>
    [y, y + height].map((end) => ({ x: firstIntercept + index * spacing - slope * end, y: end })),
  );
}

/** Shades with black lines, because a photocopier drops or blackens a grey fill. */
function drawHatching(
  skia: SkiaApi,
  canvas: SkCanvas,
  { outline, shading }: Region,
  em: number,
): void {
  const slopes = shading === 'hatch' ? ([1] as const) : ([1, -1] as const);
  const lines = slopes.flatMap((slope) => listHatchLines(outline, HATCH_SPACING_EM * em, slope));
  const clipPath = buildSkiaPath(skia, [outline]);
  canvas.save();
  canvas.clipPath(clipPath, INTERSECT_CLIP, true);
  drawPaths(skia, canvas, lines, { color: 'black', strokeWidth: HATCH_WIDTH_EM * em });
  canvas.restore();
  clipPath.dispose();
}

function containsRegion(outer: Region, inner: Region): boolean {
  const centroid = getCentroid(inner.outline);
  return inner.outline.every((vertex) =>
    containsPosition(outer.outline, interpolatePosition(vertex, centroid, CONTAINMENT_INSET_RATIO)),
  );
}

/** A white region covers the shading that it overlaps, except regions that lie wholly inside it. */
function sortBackToFront(regions: Region[]): Region[] {
  const shadedRegions = regions.filter(({ shading }) => shading !== 'white');
  const whiteRegions = regions.filter(({ shading }) => shading === 'white');
  return [...shadedRegions, ...whiteRegions]
    .map((region) => ({
      region,
      depth: whiteRegions.filter((outer) => outer !== region && containsRegion(outer, region))
        .length,
    }))
    .sort((first, second) => first.depth - second.depth)
    .map(({ region }) => region);
}

export function drawShading(skia: SkiaApi, canvas: SkCanvas, { regions, em }: Scene): void {
  for (const region of sortBackToFront(regions)) {
    if (region.shading === 'white') drawPaths(skia, canvas, [region.outline], { color: 'white' });
    else drawHatching(skia, canvas, region, em);
  }
}
