/** The studio's response to touches. Positions are in dp from the canvas's top left corner. */
import {
  addVectors,
  getDistance,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/lib/figure/vector';

import type { ToolInput } from './constructions';
import { createDragStep } from './dragging';
import { applyTool, DRAWING_TOOLS, isDrawingTool } from './drawingTools';
import { findHit } from './hitTesting';
import { findLabelTarget } from './labelTarget';
import {
  collectSnapSources,
  findSnapTarget,
  POINT_TOLERANCE_DP,
  type SnapSources,
} from './snapping';
import {
  commitFigure,
  getScene,
  getSnapOptions,
  NO_DRAG,
  showSheet,
  type StudioState,
} from './studioState';
import { convertToFigure, zoomViewport, type Viewport } from './viewport';

const MIN_POLYGON_VERTEX_COUNT = 3;
const MIN_INPUT_DISTANCE_DP = 6;

function beginTouch(state: StudioState): StudioState {
  return { ...state, toolError: null, isViewportFitted: false };
}

function readInput(
  state: StudioState,
  sources: SnapSources,
  canvasPosition: Vector,
  earlierInputs: ToolInput[] = state.inputs,
): ToolInput {
  const touchPosition = convertToFigure(state.viewport, canvasPosition);
  const options = getSnapOptions(state);
  const joinsInputs = isDrawingTool(state.tool) && DRAWING_TOOLS[state.tool].joinsInputs;
  const anchors = joinsInputs ? earlierInputs.slice(-1).map(({ target }) => target.position) : [];
  const target = findSnapTarget({ ...sources, anchors }, touchPosition, options);
  return { ...options, touchPosition, target };
}

export function canClosePolygon({ tool, inputs }: StudioState): boolean {
  return tool === 'polygon' && inputs.length >= MIN_POLYGON_VERTEX_COUNT;
}

/** Draws the shape. On an error, the inputs already in `state` stay for another try. */
export function finishShape(state: StudioState, inputs: ToolInput[] = state.inputs): StudioState {
  if (!isDrawingTool(state.tool)) return state;
  const result = applyTool(state.figure, state.tool, inputs);
  return 'error' in result
    ? { ...state, toolError: result.error }
    : commitFigure(state, result.figure, result.objectId);
}

function addInput(state: StudioState, earlierInputs: ToolInput[], input: ToolInput): StudioState {
  if (!isDrawingTool(state.tool)) return state;
  const { inputCount, picksCurve } = DRAWING_TOOLS[state.tool];
  const distancesDp = earlierInputs.map(
    ({ target }) => getDistance(target.position, input.target.position) * input.zoom,
  );
  if (canClosePolygon(state) && isNearInput(state.inputs[0], input)) return finishShape(state);
  if (!picksCurve && Math.min(...distancesDp) < MIN_INPUT_DISTANCE_DP) {
    return { ...state, toolError: 'zeroSize' };
  }
  const inputs = [...earlierInputs, input];
  return inputs.length < inputCount ? { ...state, inputs } : finishShape(state, inputs);
}

function isNearInput(earlierInput: ToolInput | undefined, input: ToolInput): boolean {
  if (!earlierInput) return false;
  const distance = getDistance(earlierInput.target.position, input.touchPosition);
  return distance * input.zoom <= POINT_TOLERANCE_DP;
}

export function handleTap(previousState: StudioState, canvasPosition: Vector): StudioState {
  if (previousState.isMultiTouch) return previousState;
  const state = beginTouch(previousState);
  const { figure, tool, viewport } = state;
  if (isDrawingTool(tool)) {
    const input = readInput(state, collectSnapSources(figure), canvasPosition);
    return addInput({ ...state, selectedId: null }, state.inputs, input);
  }

  const position = convertToFigure(viewport, canvasPosition);
  const hit = findHit(figure, getScene(state), position, viewport.zoom);
  const selectedId = hit?.objectId ?? null;
  const isSecondTapOnLabel = hit?.part === 'label' && selectedId === state.selectedId;
  if (tool === 'select' && !isSecondTapOnLabel) return { ...state, selectedId };
  const target = findLabelTarget(figure, hit, position, viewport.zoom);
  return target
    ? showSheet({ ...state, selectedId }, { kind: 'label', ...target })
    : showSheet({ ...state, selectedId: null }, { kind: 'newText', position });
}

export function recordTouchDown(state: StudioState, touchDownPosition: Vector): StudioState {
  return { ...state, touchDownPosition, isMultiTouch: false };
}

/** Draws with a drawing tool; otherwise moves what the finger came down on, or pans the canvas. */
function chooseDrag(state: StudioState): StudioState {
  const { figure, tool, viewport, touchDownPosition: start } = state;
  if (isDrawingTool(tool)) {
    const sources = collectSnapSources(figure);
    const currentInput = readInput(state, sources, start);
    const startsShape = state.inputs.length === 0 && DRAWING_TOOLS[tool].inputCount > 1;
    const inputs = startsShape ? [currentInput] : state.inputs;
    return { ...state, selectedId: null, drag: { kind: 'draw', sources, inputs, currentInput } };
  }

  const scene = getScene(state);
  const hit = findHit(figure, scene, convertToFigure(viewport, start), viewport.zoom);
  const step = hit && createDragStep(figure, scene, hit, getSnapOptions(state));
  return step
    ? { ...state, selectedId: hit.objectId, drag: { kind: 'move', step } }
    : { ...state, drag: { kind: 'pan', initialViewport: viewport } };
}

export function startDrag(state: StudioState, canvasPosition: Vector): StudioState {
  if (state.isMultiTouch) return state;
  return moveDrag(chooseDrag(beginTouch(state)), canvasPosition);
}

export function moveDrag(state: StudioState, canvasPosition: Vector): StudioState {
  const { drag, figure, tool, viewport } = state;
  const translation = subtractVectors(canvasPosition, state.touchDownPosition);
  switch (drag?.kind) {
    case undefined:
      return state;
    case 'pan':
      return { ...state, viewport: translateViewport(drag.initialViewport, translation) };
    case 'move': {
      const result = drag.step(scaleVector(translation, 1 / viewport.zoom));
      if (!result) return state;
      return { ...state, previewFigure: result.figure, snapTarget: result.snapTarget ?? null };
    }
    case 'draw': {
      const currentInput = readInput(state, drag.sources, canvasPosition, drag.inputs);
      const inputs = [...drag.inputs, currentInput];
      const isComplete = isDrawingTool(tool) && inputs.length === DRAWING_TOOLS[tool].inputCount;
      const result = isComplete ? applyTool(figure, tool, inputs) : null;
      return {
        ...state,
        drag: { ...drag, currentInput },
        previewFigure: result && 'figure' in result ? result.figure : null,
        snapTarget: currentInput.target,
      };
    }
  }
}

export function cancelDrag(state: StudioState): StudioState {
  return { ...state, ...NO_DRAG };
}

export function endDrag(state: StudioState): StudioState {
  const { drag, previewFigure } = state;
  if (drag?.kind !== 'draw') {
    return previewFigure ? commitFigure(state, previewFigure) : cancelDrag(state);
  }
  // A finger that slips a little while placing the first point has made one tap.
  const isSlippedTap = state.inputs.length === 0 && isNearInput(drag.inputs[0], drag.currentInput);
  return addInput(cancelDrag(state), isSlippedTap ? [] : drag.inputs, drag.currentInput);
}

function translateViewport(viewport: Viewport, translation: Vector): Viewport {
  return { ...viewport, offset: addVectors(viewport.offset, translation) };
}

/** A second finger abandons whatever the first had started. */
function changeViewport(state: StudioState, viewport: Viewport): StudioState {
  return { ...cancelDrag(beginTouch(state)), viewport, isMultiTouch: true };
}

export function panCanvas(state: StudioState, translation: Vector): StudioState {
  return changeViewport(state, translateViewport(state.viewport, translation));
}

export function zoomCanvas(state: StudioState, factor: number, focus: Vector): StudioState {
  return changeViewport(state, zoomViewport(state.viewport, factor, focus));
}
