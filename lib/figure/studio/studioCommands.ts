/** The studio's response to its buttons and sheets. */
import { convertToPosition, type AxisValues } from '@/lib/figure/axes';
import type { GraphSource } from '@/lib/figure/compileGraph';
import {
  AXES_ID,
  findObject,
  findPointAt,
  replaceObject,
  type Axes,
  type FigureObject,
  type ObjectOf,
} from '@/lib/figure/figure';
import { FigureBuilder } from '@/lib/figure/FigureBuilder';
import { isAxesTemplate, type TemplateName } from '@/lib/figure/templates';
import { scaleVector, type Vector } from '@/lib/figure/vector';

import { offsetLabelFromDivider } from './angleLabel';
import { deleteObject } from './deleteObject';
import { createDragStep } from './dragging';
import { STANDALONE_POINT } from './drawingTools';
import { insertTemplate, setAxes } from './figureEdits';
import type { Hit } from './hitTesting';
import type { LabelTarget } from './labelTarget';
import {
  commitFigure,
  fitFigure,
  getScene,
  selectObject,
  showSheet,
  type StudioState,
} from './studioState';
import { ensureSubsegment, type EndpointIds } from './subsegments';
import { getGridSpacing } from './viewport';

const FINE_NUDGE_DP = 4;

export function updateObject(state: StudioState, object: FigureObject): StudioState {
  return commitFigure(state, replaceObject(state.figure, object), object.id);
}

export function updateAngle(state: StudioState, angle: ObjectOf<'angle'>): StudioState {
  return updateObject(state, offsetLabelFromDivider(state, angle));
}

export function deleteSelection(state: StudioState): StudioState {
  if (state.selectedId === null) return state;
  return commitFigure(state, deleteObject(state.figure, state.selectedId), null);
}

/** Moves the selection one step along `direction`, a unit vector, as a drag would. */
export function nudgeSelection(
  state: StudioState,
  part: Hit['part'],
  direction: Vector,
): StudioState {
  const { figure, selectedId: objectId, viewport, isSnapEnabled } = state;
  if (objectId === null) return state;
  const isGridStep = isSnapEnabled && part === 'object';
  const distance = isGridStep ? getGridSpacing(viewport.zoom) : FINE_NUDGE_DP / viewport.zoom;
  // On a large circle, one step would snap back to the angle at which it started.
  const object = findObject(figure, objectId);
  const isOnCurve = object?.kind === 'point' && object.constraint?.type === 'onCurve';
  const options = { zoom: viewport.zoom, isSnapEnabled: isSnapEnabled && !isOnCurve };
  const step = createDragStep(figure, getScene(state), { objectId, part }, options);
  return commitFigure(state, step?.(scaleVector(direction, distance))?.figure ?? figure);
}

/** An empty `label` deletes a text object, and leaves any other object unlabelled. */
export function setLabel(
  state: StudioState,
  { figure, objectId }: LabelTarget,
  label: string,
): StudioState {
  const object = findObject(figure, objectId);
  if (!object || !('label' in object)) return state;
  if (object.kind === 'text' && label === '')
    return commitFigure(state, deleteObject(figure, objectId));
  const labelledObject =
    object.kind === 'angle'
      ? offsetLabelFromDivider({ ...state, figure }, { ...object, label })
      : { ...object, label };
  return commitFigure(state, replaceObject(figure, labelledObject), objectId);
}

export function selectSubsegment(state: StudioState, endpointIds: EndpointIds): StudioState {
  const { figure, objectId } = ensureSubsegment(state.figure, endpointIds);
  return commitFigure(state, figure, objectId);
}

export function addText(state: StudioState, position: Vector, label: string): StudioState {
  if (label === '') return showSheet(state, null);
  const builder = new FigureBuilder(state.figure);
  const textId = builder.addText(position, label);
  return commitFigure(state, builder.figure, textId);
}

export function applyTemplate(state: StudioState, name: TemplateName): StudioState {
  const figure = insertTemplate(state.figure, getScene(state), name);
  const selectedId = isAxesTemplate(name) ? AXES_ID : null;
  return fitFigure(selectObject(commitFigure(state, figure), selectedId));
}

/** Selects the axes, or asks for their range if the figure has none. */
export function chooseAxes(state: StudioState): StudioState {
  return state.figure.axes ? selectObject(state, AXES_ID) : showSheet(state, { kind: 'axes' });
}

export function applyAxes(state: StudioState, axes: Axes): StudioState {
  return fitFigure(selectObject(commitFigure(state, setAxes(state.figure, axes)), AXES_ID));
}

/** Plots a point, or updates the one already there. The axes stay selected for the next one. */
export function plotPoint(
  state: StudioState,
  { xValue, yValue }: AxisValues,
  showsCoordinates: boolean,
): StudioState {
  const { figure } = state;
  if (!figure.axes) return state;
  const position = convertToPosition(figure.axes, xValue, yValue);
  const existingPoint = findPointAt(figure, position);
  if (existingPoint) {
    const style = { marker: 'dot', showsCoordinates } as const;
    return commitFigure(state, replaceObject(figure, { ...existingPoint, style }));
  }
  const builder = new FigureBuilder(figure);
  builder.addPoint(position, { ...STANDALONE_POINT, showsCoordinates });
  return commitFigure(state, builder.figure);
}

/** Changes the graph `objectId`, or adds one when it is `null`. */
export function setGraph(
  state: StudioState,
  objectId: number | null,
  source: GraphSource,
): StudioState {
  const graph = findObject(state.figure, objectId);
  if (graph?.kind === 'graph') return updateObject(state, { ...graph, ...source });
  const builder = new FigureBuilder(state.figure);
  const graphId = builder.addGraph(source);
  return commitFigure(state, builder.figure, graphId);
}
