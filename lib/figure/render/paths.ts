import type {
  PaintStyle,
  PointMode,
  SkCanvas,
  SkPaint,
  SkPath,
  SkPathBuilder,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { SkiaApi } from '@/lib/figure/graphics';
import type { StrokePath } from '@/lib/figure/scene/scene';
import { convertToDegrees, FULL_TURN, type Vector } from '@/lib/figure/vector';

// lib/ imports only Skia's types, which the compiler checks these enum values against.
const STROKE_STYLE: PaintStyle.Stroke = 1;
const POINTS_MODE: PointMode.Points = 0;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

export interface PathStyle {
  color: string;
  opacity?: number;
  /** Without it the paths are filled. */
  strokeWidth?: number;
  dashIntervals?: [on: number, off: number];
}

export function createCirclePath(center: Vector, radius: number): StrokePath {
  return { center, radius, startAngle: 0, sweep: FULL_TURN };
}

function appendPath(builder: SkPathBuilder, path: StrokePath): SkPathBuilder {
  if (Array.isArray(path)) return builder.addPoly(path, false);
  const { center, radius, startAngle, sweep } = path;
  if (sweep === FULL_TURN) return builder.addCircle(center.x, center.y, radius);
  const diameter = 2 * radius;
  const oval = { x: center.x - radius, y: center.y - radius, width: diameter, height: diameter };
  return builder.addArc(oval, convertToDegrees(startAngle), convertToDegrees(sweep));
}

/** The caller disposes of the result. */
export function buildSkiaPath(skia: SkiaApi, paths: StrokePath[]): SkPath {
  const builder = skia.PathBuilder.Make();
  for (const path of paths) appendPath(builder, path);
  const skiaPath = builder.build();
  builder.dispose();
  return skiaPath;
}

function createPaint(skia: SkiaApi, { color, opacity = 1, strokeWidth }: PathStyle): SkPaint {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  paint.setAlphaf(opacity);
  if (strokeWidth !== undefined) {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
  }
  return paint;
}

/** Draws all of `paths` with one draw call. */
export function drawPaths(
  skia: SkiaApi,
  canvas: SkCanvas,
  paths: StrokePath[],
  style: PathStyle,
): void {
  if (paths.length === 0) return;
  const paint = createPaint(skia, style);
  const dashEffect = style.dashIntervals && skia.PathEffect.MakeDash(style.dashIntervals, 0);
  if (dashEffect) paint.setPathEffect(dashEffect);
  const skiaPath = buildSkiaPath(skia, paths);
  canvas.drawPath(skiaPath, paint);
  skiaPath.dispose();
  dashEffect?.dispose();
  paint.dispose();
}

/** Draws a dot as wide as the stroke at each of `centers`, which must not be empty. */
export function drawDots(
  skia: SkiaApi,
  canvas: SkCanvas,
  centers: Vector[],
  style: PathStyle,
): void {
  const paint = createPaint(skia, style);
  canvas.drawPoints(POINTS_MODE, centers, paint);
  paint.dispose();
}
