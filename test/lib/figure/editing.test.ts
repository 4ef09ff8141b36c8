import fc from 'fast-check';

import { solveFigure } from '@/lib/figure/constraints';
import { figureSchema, getObjects } from '@/lib/figure/figure';
import { getSceneBounds } from '@/lib/figure/scene/scene';
import { DRAWING_TOOLS, type Tool } from '@/lib/figure/studio/drawingTools';
import { hasZeroSizeShape } from '@/lib/figure/studio/shapeSize';
import { applyTemplate, deleteSelection, nudgeSelection } from '@/lib/figure/studio/studioCommands';
import { getScene, redoEdit, undoEdit } from '@/lib/figure/studio/studioState';
import { addTemplate, TEMPLATE_NAMES } from '@/lib/figure/templates';
import { getDistance } from '@/lib/figure/vector';
import { drawCircle, drawTriangle, StudioDriver } from '@/test/support/studioDriver';

describe('selecting', () => {
  test.each([
    ['Point B', [4, 196]],
    ['Segment BC', [120, 208]],
    ['Angle ABC', [22, 186]],
    ['Triangle ABC', [100, 130]],
    [undefined, [400, 0]],
  ] as const)('selects %s at %j', (name, [x, y]) => {
    const studio = drawTriangle().tapWith('angle', [20, 185]);

    expect(studio.tapWith('select', [x, y]).getSelectionName()).toBe(name);
  });

  test('selects the smallest shape around the touch', () => {
    const studio = drawCircle().dragWith('circle', [0, 0], [200, 0]).tapWith('select', [40, -40]);

    expect(studio.state.selectedId).toBe(getObjects(studio.state.figure, 'circle')[0].id);
  });
});

describe('moving', () => {
  test('moves one vertex and leaves the others', () => {
    const studio = drawTriangle().movePoint('A', [160, -40]);

    expect(['A', 'B', 'C'].map((label) => studio.getPosition(label))).toEqual([
      [160, -40],
      [0, 200],
      [240, 200],
    ]);
  });

  test('takes the sides, the angle mark and the label along with a vertex', () => {
    const vertex = { x: 160, y: -40 };
    const studio = drawTriangle().tapWith('angle', [82, 25]).movePoint('A', [vertex.x, vertex.y]);

    expect(getScene(studio.state).strokes.map(({ path }) => path)).toMatchObject([
      [vertex, {}],
      [{}, {}],
      [{}, vertex],
      { center: vertex },
    ]);
    expect(getDistance(studio.getLabelCenter('A'), vertex)).toBeLessThan(20);
  });

  test('moves a whole shape from its interior, in grid steps', () => {
    const studio = drawTriangle().dragWith('select', [100, 130], [143, 128]);

    expect([studio.getPosition('A'), studio.getPosition('C')]).toEqual([
      [120, 0],
      [280, 200],
    ]);
  });

  test('moves a label without its point', () => {
    const studio = drawTriangle();
    const { x, y } = studio.getLabelCenter('A');

    studio.dragWith('select', [x, y], [x + 33, y]);

    expect(studio.getLabelCenter('A').x).toBeCloseTo(x + 33);
    expect(studio.getPosition('A')).toEqual([80, 0]);
  });

  test('pans the canvas from empty space', () => {
    const { state } = drawTriangle().dragWith('select', [400, 0], [430, 50]);

    expect(state.viewport.offset).toEqual({ x: 30, y: 50 });
  });

  test('nudges the selection by one grid step', () => {
    const studio = drawTriangle().tapWith('select', [80, 0]);

    expect(studio.dispatch(nudgeSelection, 'object', { x: 1, y: 0 }).getPosition('A')).toEqual([
      100, 0,
    ]);
  });

  test('does not collapse a side onto one point', () => {
    expect(drawTriangle().movePoint('A', [0, 200]).getPosition('A')).toEqual([80, 0]);
  });
});

describe('deleting', () => {
  test('deletes a triangle with its sides, points and angle marks', () => {
    const studio = drawTriangle().tapWith('angle', [20, 185]).tapWith('select', [100, 130]);

    expect(studio.dispatch(deleteSelection).listObjectNames()).toEqual([]);
  });

  test('keeps the opposite side when a vertex is deleted', () => {
    const studio = drawTriangle().tapWith('select', [80, 0]).dispatch(deleteSelection);

    expect(studio.listObjectNames()).toEqual(['Point B', 'Point C', 'Segment BC']);
  });

  test('keeps a side that another triangle uses', () => {
    const studio = drawTriangle().tapWith('triangle', [80, 0], [240, 200], [300, 0]);

    expect(studio.dispatch(deleteSelection).state.figure).toEqual(drawTriangle().state.figure);
  });

  test('keeps a triangle when the ray that extends its side is deleted', () => {
    const studio = drawTriangle().tapWith('ray', [240, 200], [0, 200]).dispatch(deleteSelection);

    expect(studio.listObjectNames()).toContain('Triangle ABC');
  });

  test('frees the points of a deleted circle', () => {
    const studio = drawCircle().tapWith('segment', [0, -100], [100, 0]).tapWith('select', [0, 100]);

    studio.dispatch(deleteSelection).movePoint('A', [0, -200]);

    expect(studio.getPosition('A')).toEqual([0, -200]);
  });
});

describe('undo and redo', () => {
  test('undoes a whole drag in one step, and redoes it', () => {
    const studio = drawTriangle().movePoint('A', [160, -40]);

    expect(studio.dispatch(undoEdit).getPosition('A')).toEqual([80, 0]);
    expect(studio.dispatch(redoEdit).getPosition('A')).toEqual([160, -40]);
  });

  test('takes back the last corner of an unfinished shape', () => {
    const studio = new StudioDriver().tapWith('triangle', [0, 0], [300, 300]).dispatch(undoEdit);

    expect(studio.tap([100, 0], [0, 100]).getPosition('B')).toEqual([100, 0]);
  });

  test('has nothing to redo after a new edit', () => {
    const studio = drawTriangle().dispatch(undoEdit).tapWith('point', [0, 0]).dispatch(redoEdit);

    expect(studio.listObjectNames()).toEqual(['Point A']);
  });

  test('records no step for a drag that ends where it began', () => {
    expect(drawTriangle().movePoint('A', [83, 2]).state.undoStack).toHaveLength(1);
  });
});

describe('templates', () => {
  test.each([
    'rightTriangle',
    'isoscelesTriangle',
    'equilateralTriangle',
    'rectangle',
    'parallelogram',
    'parallelLines',
  ] as const)('leaves the points of %s movable', (name) => {
    const studio = new StudioDriver(addTemplate(name)).movePoint('A', [-100, 60]);

    expect(studio.getPosition('A')).toEqual([-100, 60]);
  });

  test('adds a second template beside the drawing, with unused letters', () => {
    const studio = drawTriangle().dispatch(applyTemplate, 'rightTriangle');

    expect(studio.listObjectNames()).toContain('Triangle DEF');
    expect(studio.getPosition('D')[0]).toBeGreaterThan(studio.getLabelCenter('C').x);
  });
});

test('keeps the figure valid through any sequence of edits', () => {
  const coordinate = fc.integer({ min: -1, max: 6 }).map((column) => 40 * column);
  const position = fc.tuple(coordinate, coordinate);
  const tool = fc.constantFrom(...(Object.keys(DRAWING_TOOLS) as Tool[]));
  const edit = fc.oneof(
    fc
      .tuple(tool, position, position, position)
      .map((taps) => (studio: StudioDriver) => studio.tapWith(...taps)),
    fc
      .tuple(position, position)
      .map((path) => (studio: StudioDriver) => studio.dragWith('select', ...path)),
    position.map(
      (tap) => (studio: StudioDriver) => studio.tapWith('select', tap).dispatch(deleteSelection),
    ),
    fc
      .constantFrom('extent', 'closure', 'isClockwise', 'shading')
      .map((property) => (studio: StudioDriver) => studio.toggleStyle(property)),
  );
  const edits = fc.array(edit, { minLength: 10, maxLength: 25 });

  fc.assert(
    fc.property(fc.constantFrom(...TEMPLATE_NAMES), edits, (templateName, applyEdits) => {
      const studio = new StudioDriver(addTemplate(templateName));
      applyEdits.forEach((applyEdit) => applyEdit(studio));
      const { figure } = studio.state;

      expect(figureSchema.safeParse(JSON.parse(JSON.stringify(figure))).error).toBeUndefined();
      expect(solveFigure(figure)).not.toBeNull();
      expect(hasZeroSizeShape(figure)).toBe(false);
      expect(getSceneBounds(getScene(studio.state)).width).toBeLessThan(100_000);
    }),
    { seed: 4, numRuns: 100 },
  );
});
