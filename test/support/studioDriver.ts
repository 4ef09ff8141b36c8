import { EMPTY_FIGURE, findObject, getObjects, type Figure } from '@/lib/figure/figure';
import { describeObject, getHint } from '@/lib/figure/studio/descriptions';
import type { Tool } from '@/lib/figure/studio/drawingTools';
import { setLabel, updateObject } from '@/lib/figure/studio/studioCommands';
import {
  chooseTool,
  createStudioState,
  getScene,
  type StudioState,
} from '@/lib/figure/studio/studioState';
import { listStyleToggles, type StyleToggle } from '@/lib/figure/studio/styleToggles';
import {
  endDrag,
  handleTap,
  moveDrag,
  recordTouchDown,
  startDrag,
} from '@/lib/figure/studio/touchHandling';

export type Position = [x: number, y: number];

const estimateLabelWidth = (text: string) => 0.55 * text.length;

/** Drives the studio by touch. Until the view is moved, canvas dp equal figure units. */
export class StudioDriver {
  state: StudioState;

  constructor(figure: Figure = EMPTY_FIGURE) {
    this.state = createStudioState(figure, estimateLabelWidth);
  }

  dispatch<Parameters extends unknown[]>(
    transition: (state: StudioState, ...parameters: Parameters) => StudioState,
    ...parameters: Parameters
  ) {
    this.state = transition(this.state, ...parameters);
    return this;
  }

  tap(...positions: Position[]) {
    positions.forEach(([x, y]) =>
      this.dispatch(recordTouchDown, { x, y }).dispatch(handleTap, { x, y }),
    );
    return this;
  }

  tapWith(tool: Tool, ...positions: Position[]) {
    return this.dispatch(chooseTool, tool).tap(...positions);
  }

  /** Leaves the finger down at `to`. */
  beginDrag([fromX, fromY]: Position, [x, y]: Position) {
    return this.dispatch(recordTouchDown, { x: fromX, y: fromY })
      .dispatch(startDrag, { x: fromX, y: fromY })
      .dispatch(moveDrag, { x, y });
  }

  dragWith(tool: Tool, from: Position, to: Position) {
    return this.dispatch(chooseTool, tool).beginDrag(from, to).dispatch(endDrag);
  }

  movePoint(label: string, to: Position) {
    return this.dragWith('select', this.getPosition(label), to);
  }

  /** Answers the open label sheet, or else labels the selection. */
  enterLabel(label: string) {
    const { sheet, figure, selectedId } = this.state;
    const target = sheet?.kind === 'label' ? sheet : { figure, objectId: selectedId! };
    return this.dispatch(setLabel, target, label);
  }

  /** Does nothing when the selection has no such property. */
  toggleStyle(property: StyleToggle['property']) {
    const object = findObject(this.state.figure, this.state.selectedId);
    const toggles = object ? listStyleToggles(object, false) : [];
    const toggle = toggles.find((candidate) => candidate.property === property);
    return toggle ? this.dispatch(updateObject, toggle.toggledObject) : this;
  }

  getPosition(label: string): Position {
    const point = getObjects(this.state.figure, 'point').find((object) => object.label === label);
    if (!point) throw new Error(`No point is labelled "${label}"`);
    const round = (value: number) => Math.round(value * 100) / 100 + 0;
    return [round(point.coords.x), round(point.coords.y)];
  }

  getLabelCenter(text: string) {
    return getScene(this.state).labels.find((label) => label.text === text)!.center;
  }

  listObjectNames() {
    const { figure } = this.state;
    return figure.objects.map((object) => describeObject(figure, object));
  }

  getSelectionName() {
    const { figure, selectedId } = this.state;
    return this.listObjectNames()[figure.objects.findIndex(({ id }) => id === selectedId)];
  }

  getHint() {
    return getHint(this.state);
  }
}

/** A at (80, 0), B at (0, 200) and C at (240, 200). */
export function drawTriangle() {
  return new StudioDriver().tapWith('triangle', [80, 0], [0, 200], [240, 200]);
}

/** Centre O at the origin, radius 100. */
export function drawCircle() {
  return new StudioDriver().dragWith('circle', [0, 0], [-100, 0]);
}
