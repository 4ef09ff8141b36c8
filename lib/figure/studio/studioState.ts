import { AXES_ID, findObject, type Figure } from '@/lib/figure/figure';
import type { MeasureLabel, Scene } from '@/lib/figure/scene/scene';
import { ORIGIN, type Vector } from '@/lib/figure/vector';
import type { Size } from '@/lib/picture/cropRegion';

import type { ToolError, ToolInput } from './constructions';
import type { DragStep } from './dragging';
import type { Tool } from './drawingTools';
import type { LabelTarget } from './labelTarget';
import type { SnapOptions, SnapSources, SnapTarget } from './snapping';
import { buildStudioScene, fitViewport, isFigureInView, type Viewport } from './viewport';

const MAX_UNDO_COUNT = 200;

export type StudioSheet =
  | { kind: 'templates' | 'axes' | 'plot' | 'parts' | 'size' | 'discard' }
  /** Its figure becomes current only if the label is submitted. */
  | ({ kind: 'label' } & LabelTarget)
  | { kind: 'newText'; position: Vector }
  | { kind: 'graph'; objectId: number | null };

/** The one-finger drag in progress. */
export type Drag =
  | { kind: 'pan'; initialViewport: Viewport }
  | { kind: 'move'; step: DragStep }
  | { kind: 'draw'; sources: SnapSources; inputs: ToolInput[]; currentInput: ToolInput };

export interface StudioState {
  measureLabel: MeasureLabel;
  figure: Figure;
  undoStack: Figure[];
  redoStack: Figure[];
  tool: Tool;
  selectedId: number | null;
  isSnapEnabled: boolean;
  canvasSize: Size;
  viewport: Viewport;
  /** While true, a resized canvas is fitted again: the keyboard may have covered part of it. */
  isViewportFitted: boolean;
  sheet: StudioSheet | null;
  /** The inputs of the unfinished shape. */
  inputs: ToolInput[];
  toolError: ToolError | null;
  /** A recovered drawing, on offer until the first edit or change of tool. */
  offeredDraft: Figure | null;
  /** Where the finger came down on the canvas. A drag is recognised only after it has moved. */
  touchDownPosition: Vector;
  /** A second finger has joined this touch, so neither finger can tap or draw until the next. */
  isMultiTouch: boolean;
  drag: Drag | null;
  /** What the figure becomes if the drag ends now. */
  previewFigure: Figure | null;
  snapTarget: SnapTarget | null;
}

export const NO_DRAG = { drag: null, previewFigure: null, snapTarget: null };
const NO_PENDING_INPUT = { ...NO_DRAG, inputs: [], toolError: null, offeredDraft: null };

export function createStudioState(figure: Figure, measureLabel: MeasureLabel): StudioState {
  return {
    measureLabel,
    figure,
    undoStack: [],
    redoStack: [],
    tool: 'select',
    selectedId: null,
    isSnapEnabled: true,
    canvasSize: { width: 0, height: 0 },
    viewport: { zoom: 1, offset: ORIGIN },
    isViewportFitted: true,
    sheet: null,
    touchDownPosition: ORIGIN,
    isMultiTouch: false,
    ...NO_PENDING_INPUT,
  };
}

export function getScene(state: StudioState): Scene {
  return buildStudioScene(state, state.viewport.zoom);
}

export function getSnapOptions({ viewport, isSnapEnabled }: StudioState): SnapOptions {
  return { zoom: viewport.zoom, isSnapEnabled };
}

function showFigure(state: StudioState, figure: Figure, selectedId: number | null): StudioState {
  const exists = selectedId === AXES_ID ? figure.axes : findObject(figure, selectedId);
  return { ...state, ...NO_PENDING_INPUT, figure, selectedId: exists ? selectedId : null };
}

/** Pans and zooms out if `figure` would run off a canvas that showed the whole previous figure. */
function keepInView(state: StudioState, figure: Figure): Viewport {
  const { viewport } = state;
  const content = { ...state, figure };
  const leavesView = isFigureInView(state, viewport) && !isFigureInView(content, viewport);
  return leavesView ? fitViewport(content, viewport.zoom) : viewport;
}

/** Makes `figure` current as one undo step, unless it is unchanged, and closes any sheet. */
export function commitFigure(
  state: StudioState,
  figure: Figure,
  selectedId: number | null = state.selectedId,
): StudioState {
  if (JSON.stringify(figure) === JSON.stringify(state.figure)) {
    return { ...showFigure(state, state.figure, selectedId), sheet: null };
  }
  const undoStack = [...state.undoStack, state.figure].slice(-MAX_UNDO_COUNT);
  const viewport = keepInView(state, figure);
  return {
    ...showFigure(state, figure, selectedId),
    viewport,
    undoStack,
    redoStack: [],
    sheet: null,
  };
}

/** A draft may come from another question, so only `restoreDraft` puts it on the canvas. */
export function offerDraft(state: StudioState, offeredDraft: Figure): StudioState {
  return { ...state, offeredDraft };
}

export function restoreDraft(state: StudioState): StudioState {
  return state.offeredDraft ? fitFigure(commitFigure(state, state.offeredDraft)) : state;
}

/** Takes back the last input of an unfinished shape, or else the last edit. */
export function undoEdit(state: StudioState): StudioState {
  const { figure, inputs, undoStack, redoStack } = state;
  if (inputs.length > 0) return { ...state, ...NO_PENDING_INPUT, inputs: inputs.slice(0, -1) };
  const previousFigure = undoStack.at(-1);
  if (!previousFigure) return state;
  return {
    ...showFigure(state, previousFigure, state.selectedId),
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, figure],
  };
}

export function redoEdit(state: StudioState): StudioState {
  const { figure, undoStack, redoStack } = state;
  const nextFigure = redoStack.at(-1);
  if (!nextFigure) return state;
  return {
    ...showFigure(state, nextFigure, state.selectedId),
    undoStack: [...undoStack, figure],
    redoStack: redoStack.slice(0, -1),
  };
}

export function chooseTool(state: StudioState, tool: Tool): StudioState {
  return { ...state, ...NO_PENDING_INPUT, tool, selectedId: null };
}

export function selectObject(state: StudioState, selectedId: number | null): StudioState {
  return { ...chooseTool(state, 'select'), selectedId, sheet: null };
}

export function showSheet(state: StudioState, sheet: StudioSheet | null): StudioState {
  return { ...state, sheet };
}

export function toggleSnapping(state: StudioState): StudioState {
  return { ...state, isSnapEnabled: !state.isSnapEnabled };
}

export function fitFigure(state: StudioState): StudioState {
  if (state.canvasSize.width === 0) return state;
  return { ...state, viewport: fitViewport(state), isViewportFitted: true };
}

export function resizeCanvas(state: StudioState, canvasSize: Size): StudioState {
  const resizedState = { ...state, canvasSize };
  return state.isViewportFitted ? fitFigure(resizedState) : resizedState;
}
