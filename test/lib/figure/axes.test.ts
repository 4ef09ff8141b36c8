import { convertToAxisValues, DEFAULT_AXES, validateAxis } from '@/lib/figure/axes';
import { GRID_SIZE, type Axes } from '@/lib/figure/figure';
import { sampleGraph } from '@/lib/figure/graphSampling';
import { formatGraphEquation } from '@/lib/figure/studio/descriptions';
import { normalizeExpression, validateGraph } from '@/lib/figure/studio/graphInput';
import {
  applyAxes,
  chooseAxes,
  deleteSelection,
  plotPoint,
  setGraph,
} from '@/lib/figure/studio/studioCommands';
import { getScene } from '@/lib/figure/studio/studioState';
import { StudioDriver } from '@/test/support/studioDriver';

function drawAxes(fields: Partial<Axes> = {}) {
  return new StudioDriver().dispatch(applyAxes, { ...DEFAULT_AXES, ...fields });
}

function listLabels(studio: StudioDriver) {
  return getScene(studio.state).labels.map(({ text }) => text);
}

function sampleValues(expression: string, fields: Partial<Axes> = {}) {
  const axes = { ...DEFAULT_AXES, ...fields };
  return sampleGraph({ expression, angleMode: 'rad' }, axes).map((branch) =>
    branch.map((position) => convertToAxisValues(axes, position)),
  );
}

describe('axes', () => {
  test.each([
    [{ xMin: 5 }, { field: 'xMax', code: 'emptyRange' }],
    [{ xMin: 6 }, { field: 'xMax', code: 'emptyRange' }],
    [{ step: 0 }, { field: 'step', code: 'stepNotPositive' }],
    [{ step: -1 }, { field: 'step', code: 'stepNotPositive' }],
    [{ step: 0.2 }, { field: 'step', code: 'tooManySteps' }],
    [{ step: 11 }, { field: 'step', code: 'stepTooLarge' }],
    [{ step: 0.25 }, null],
  ])('validates %j as %j', (fields, expectedError) => {
    expect(validateAxis({ ...DEFAULT_AXES, ...fields }, 'x')).toEqual(expectedError);
  });

  test('numbers decimal ticks without rounding noise', () => {
    const studio = drawAxes({ isNumberLine: true, xMin: -0.1, xMax: 0.3, step: 0.1 });
    studio.state.viewport.zoom = 3;

    expect(listLabels(studio)).toEqual(['−0.1', '0', '0.1', '0.2', '0.3']);
  });

  test('skips numbers that would touch', () => {
    const studio = drawAxes({ isNumberLine: true, xMin: 0, xMax: 500, step: 100 });

    expect(listLabels(studio)).toEqual(['0', '200', '400']);
  });

  test('updates the printed coordinates of a moved point', () => {
    const studio = drawAxes().dispatch(plotPoint, { xValue: 2, yValue: -3 }, true);
    expect(listLabels(studio)).toContain('A(2, −3)');

    expect(listLabels(studio.movePoint('A', [80, -20]))).toContain('A(4, 1)');
  });

  test('keeps the coordinates of a point when the steps change', () => {
    const studio = drawAxes().dispatch(plotPoint, { xValue: 2, yValue: 3 }, true);

    studio.dispatch(applyAxes, { ...DEFAULT_AXES, step: 0.5, yStep: 2 });

    expect(listLabels(studio)).toContain('A(2, 3)');
  });

  test('deletes the graphs with their axes', () => {
    const studio = drawAxes().dispatch(setGraph, null, { expression: 'x', angleMode: 'rad' });

    studio.dispatch(chooseAxes).dispatch(deleteSelection);

    expect(studio.state.figure).toEqual({ objects: [], axes: null });
  });
});

describe('graphs', () => {
  test('draws a parabola as one branch that ends at the edge of the axes', () => {
    const [branch, ...otherBranches] = sampleValues('x^2-2x-3');

    expect(otherBranches).toEqual([]);
    expect([branch[0].yValue, branch.at(-1)?.yValue]).toEqual([5, 5]);
    for (const { xValue, yValue } of branch) {
      expect(yValue).toBeCloseTo(xValue ** 2 - 2 * xValue - 3, 1);
    }
  });

  test.each([
    ['1/x', [0]],
    ['1/(x-0.123)', [0.123]],
    ['1/x^2', [0]],
    ['tan x', [-1.5, -0.5, 0.5, 1.5].map((multiple) => multiple * Math.PI)],
  ])('draws no line across an asymptote of %s', (expression, asymptotes) => {
    const branches = sampleValues(expression, { yMin: -20, yMax: 20 });

    expect(branches).toHaveLength(asymptotes.length + 1);
    asymptotes.forEach((asymptote, index) => {
      expect(branches[index].at(-1)?.xValue).toBeLessThan(asymptote);
      expect(branches[index + 1][0].xValue).toBeGreaterThan(asymptote);
    });
  });

  test('moves an axis number out of the way of a graph', () => {
    const studio = drawAxes().dispatch(setGraph, null, { expression: '3x', angleMode: 'rad' });

    expect(studio.getLabelCenter('O').x).toBeGreaterThan(0);
  });

  test('draws a steep line without a gap', () => {
    expect(sampleValues('500x-7')).toHaveLength(1);
  });

  test('draws a semicircle down to the ends of its domain', () => {
    const [branch] = sampleValues('√(7-x^2)');

    expect(branch[0].yValue).toBeCloseTo(0, 1);
    expect(branch.at(-1)?.yValue).toBeCloseTo(0, 1);
  });

  test.each(['y = 2x + 1', 'Y=2X+1', 'f(x) = 2x+1', ' 2x − (−1) '])('reads "%s"', (text) => {
    expect(sampleValues(normalizeExpression(text))).toEqual(sampleValues('2x+1'));
  });

  test.each([
    ['', 'syntax'],
    ['2x+', 'syntax'],
    ['x+y', 'syntax'],
    ['x^2+y^2=4', 'syntax'],
    ['x^2=4', 'syntax'],
    ['x=y=2', 'syntax'],
    ['x=9', 'notVisible'],
    ['x^2+100', 'notVisible'],
    ['tan(1000x)', 'notVisible'],
  ])('refuses "%s" as %s', (expression, expectedCode) => {
    expect(validateGraph({ expression, angleMode: 'rad' }, DEFAULT_AXES)).toBe(expectedCode);
  });

  test.each(['2x+3y=6', '2X + 3Y - 6 = 0', 'x/3+y/2=1'])('draws the line %s', (text) => {
    const samples = sampleValues(normalizeExpression(text)).flat();

    expect(samples.length).toBeGreaterThan(100);
    for (const { xValue, yValue } of samples) expect(2 * xValue + 3 * yValue).toBeCloseTo(6);
  });

  test('draws a vertical line', () => {
    expect(sampleValues('x = -2')).toEqual([
      [
        { xValue: -2, yValue: -5 },
        { xValue: -2, yValue: 5 },
      ],
    ]);
  });

  test('typesets a typed equation for its label', () => {
    expect(formatGraphEquation('2x-3y=-6')).toBe('2x − 3y = −6');
  });

  test('typesets a typed expression for its label', () => {
    expect(formatGraphEquation('-x^2-2x+3')).toBe('y = −x² − 2x + 3');
  });
});

test('keeps the label of a graph off the y axis', () => {
  const studio = drawAxes()
    .dispatch(setGraph, null, { expression: '4-x', angleMode: 'rad' })
    .enterLabel('x + y = 4');

  expect(studio.getLabelCenter('x + y = 4').x).toBeLessThan(-GRID_SIZE);
});
