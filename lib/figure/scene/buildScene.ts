import { formatCoordinates } from '@/lib/figure/axes';
import {
  evaluateCurve,
  flattenEllipse,
  getNearestParameter,
  getOutline,
  resolveArc,
  resolveCurve,
} from '@/lib/figure/curves';
import {
  createCoordsLookup,
  getObjects,
  type Figure,
  type FigureObject,
  type ObjectOf,
  type PointObject,
} from '@/lib/figure/figure';
import { getGraphBranches } from '@/lib/figure/graphSampling';
import {
  EPSILON,
  findMinimum,
  getCentroid,
  getDistance,
  offsetPosition,
  ORIGIN,
} from '@/lib/figure/vector';

import { addAngleParts } from './angleParts';
import { addAxesParts } from './axesParts';
import { createLabelDirectionLookup } from './labelDirections';
import { addLabel, LABEL_GAP_EM, offsetFromPoint } from './labelParts';
import { addLineParts } from './lineParts';
import type { MeasureLabel, Scene, SceneContext } from './scene';

const MARKER_LABEL_GAP_EM = 0.42;

function addArcParts({ scene, getCoords }: SceneContext, object: ObjectOf<'circle' | 'arc'>): void {
  const arc = resolveArc(object, getCoords);
  const style = object.style.isDashed ? 'dashed' : 'solid';
  scene.strokes.push({ objectId: object.id, style, path: arc });
  if (object.kind === 'circle' || object.style.closure === 'open') return;
  const start = offsetPosition(arc.center, arc.startAngle, arc.radius);
  const end = offsetPosition(arc.center, arc.startAngle + arc.sweep, arc.radius);
  const path = object.style.closure === 'sector' ? [start, arc.center, end] : [start, end];
  scene.strokes.push({ objectId: object.id, style, path });
}

function addEllipseParts({ scene, getCoords }: SceneContext, ellipse: ObjectOf<'ellipse'>): void {
  const { front, back } = flattenEllipse(ellipse, getCoords);
  scene.strokes.push(
    { objectId: ellipse.id, style: 'solid', path: front },
    { objectId: ellipse.id, style: ellipse.style.isBackDashed ? 'hidden' : 'solid', path: back },
  );
}

function addGraphParts(context: SceneContext, graph: ObjectOf<'graph'>): void {
  const branches = getGraphBranches(graph, context.figure.axes);
  const style = graph.style.isDashed ? 'dashed' : 'solid';
  for (const path of branches) context.scene.strokes.push({ objectId: graph.id, style, path });
  // Of equally high samples, the rightmost carries the label.
  const highestSample = findMinimum(branches.flat().reverse(), ({ y }) => y);
  if (!highestSample) return;
  const awayFromYAxis = highestSample.x < 0 ? (-3 * Math.PI) / 4 : -Math.PI / 4;
  addLabel(context, graph, highestSample, offsetFromPoint(awayFromYAxis));
}

/** Produces a side, dashed, to the foot of a perpendicular that falls outside it. */
function addSideExtension({ scene, getCoords }: SceneContext, point: PointObject): void {
  if (point.constraint?.type !== 'foot') return;
  const side = resolveCurve(point.constraint.curve, getCoords);
  const sideEnd = evaluateCurve(side, getNearestParameter(side, point.coords));
  if (getDistance(sideEnd, point.coords) < EPSILON) return;
  scene.strokes.push({ objectId: point.id, style: 'dashed', path: [sideEnd, point.coords] });
}

function addPointParts(context: SceneContext, point: PointObject, labelDirection: number): void {
  const { axes } = context.figure;
  const { id, coords, labelOffset, style } = point;
  const hasMarker = style.marker !== 'none';
  if (hasMarker) {
    context.scene.markers.push({ center: coords, isHollow: style.marker === 'hollow' });
  }
  addSideExtension(context, point);
  const suffix = axes && style.showsCoordinates ? formatCoordinates(axes, coords) : '';
  const getOffset = offsetFromPoint(labelDirection, hasMarker ? MARKER_LABEL_GAP_EM : LABEL_GAP_EM);
  addLabel(context, { id, label: point.label + suffix, labelOffset }, coords, getOffset);
}

function addRegion(context: SceneContext, object: FigureObject): void {
  if (object.kind !== 'polygon' && object.kind !== 'circle' && object.kind !== 'arc') return;
  const { shading } = object.style;
  if (shading === 'none') return;
  const outline = getOutline(object, context.getCoords);
  if (outline.length > 0) context.scene.regions.push({ outline, shading });
}

function addShapeParts(context: SceneContext, object: FigureObject): void {
  switch (object.kind) {
    case 'line':
      return addLineParts(context, object);
    case 'circle':
    case 'arc':
      return addArcParts(context, object);
    case 'ellipse':
      return addEllipseParts(context, object);
    case 'angle':
      return addAngleParts(context, object);
    case 'text':
      return addLabel(context, object, object.coords, () => ORIGIN);
    case 'graph':
      return addGraphParts(context, object);
  }
}

/** Lays out `figure` with labels whose font size is `em` figure units. */
export function buildScene(figure: Figure, em: number, measureLabel: MeasureLabel): Scene {
  const points = getObjects(figure, 'point');
  const context: SceneContext = {
    scene: { em, regions: [], strokes: [], arrowheads: [], markers: [], labels: [] },
    figure,
    constrainedPoints: points.filter((point) => point.constraint),
    getCoords: createCoordsLookup(figure),
    measureLabel,
    centroid: getCentroid(points.map((point) => point.coords)),
  };
  const getLabelDirection = createLabelDirectionLookup(context);

  if (figure.axes) addAxesParts(context, figure.axes);
  for (const object of figure.objects) addRegion(context, object);
  for (const object of figure.objects) addShapeParts(context, object);
  for (const point of points) addPointParts(context, point, getLabelDirection(point));
  return context.scene;
}
