import { getDistanceToArc, getDistanceToSegment, getOutline } from '@/lib/figure/curves';
import { AXES_ID, createCoordsLookup, getObjects, type Figure } from '@/lib/figure/figure';
import { containsPosition, getSignedArea } from '@/lib/figure/polygons';
import type { Scene, SceneLabel, StrokePath } from '@/lib/figure/scene/scene';
import { findMinimum, getDistance, type Vector } from '@/lib/figure/vector';

const TOUCH_RADIUS_DP = 22;
const LABEL_RADIUS_DP = 13;
/** A point wins over a label or an angle mark unless that is nearer by more than this. */
const POINT_ADVANTAGE_DP = 8;

export interface Hit {
  objectId: number;
  part: 'object' | 'label';
}

interface Candidate extends Hit {
  distance: number;
}

function getDistanceToPath(path: StrokePath, position: Vector): number {
  if (!Array.isArray(path)) return getDistanceToArc(path, position);
  return path.reduce(
    (distance, vertex, index) =>
      Math.min(distance, getDistanceToSegment(vertex, path[index + 1] ?? vertex, position)),
    Infinity,
  );
}

/** Measures to the line through the centres of the label's characters. */
function getDistanceToLabel({ center, width, fontSize }: SceneLabel, position: Vector): number {
  const halfLength = Math.max(0, width - fontSize) / 2;
  const start = { x: center.x - halfLength, y: center.y };
  return getDistanceToSegment(start, { x: center.x + halfLength, y: center.y }, position);
}

/** Of two objects at the same distance, the one drawn later wins. */
function findNearest(candidates: Candidate[], tolerance: number): Candidate | undefined {
  const newestFirst = [...candidates].reverse();
  return findMinimum(newestFirst, ({ distance }) => Number(distance.toFixed(2)), tolerance);
}

/** Returns the smallest closed shape around `position`. */
function findEnclosingShape(figure: Figure, position: Vector): Hit | undefined {
  const getCoords = createCoordsLookup(figure);
  const shapes = figure.objects
    .map((object) => ({ objectId: object.id, outline: getOutline(object, getCoords) }))
    .filter(({ outline }) => containsPosition(outline, position));
  const shape = findMinimum(shapes, ({ outline }) => Math.abs(getSignedArea(outline)));
  return shape && { objectId: shape.objectId, part: 'object' };
}

/** Returns what a finger at `position` means: small targets come before large ones. */
export function findHit(figure: Figure, scene: Scene, position: Vector, zoom: number): Hit | null {
  const angleIds = new Set(getObjects(figure, 'angle').map(({ id }) => id));
  const points = getObjects(figure, 'point').map(({ id, coords }): Candidate => {
    const distance = getDistance(coords, position) - POINT_ADVANTAGE_DP / zoom;
    return { objectId: id, part: 'object', distance };
  });
  const labels = scene.labels
    .filter(({ objectId }) => objectId !== AXES_ID)
    .map((label): Candidate => {
      const distance = getDistanceToLabel(label, position);
      return { objectId: label.objectId, part: 'label', distance };
    });
  const strokes = scene.strokes.map(({ objectId, path }): Candidate => {
    return { objectId, part: 'object', distance: getDistanceToPath(path, position) };
  });
  const angleMarks = strokes.filter(({ objectId }) => angleIds.has(objectId));
  const shapeStrokes = strokes.filter(({ objectId }) => objectId !== AXES_ID);

  const hit =
    findNearest([...angleMarks, ...labels, ...points], LABEL_RADIUS_DP / zoom) ??
    findNearest(shapeStrokes, (TOUCH_RADIUS_DP - POINT_ADVANTAGE_DP) / zoom) ??
    findEnclosingShape(figure, position) ??
    findNearest(shapeStrokes, TOUCH_RADIUS_DP / zoom) ??
    findNearest(strokes, TOUCH_RADIUS_DP / zoom);
  return hit ? { objectId: hit.objectId, part: hit.part } : null;
}
