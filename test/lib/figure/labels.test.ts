import { findUnusedLabel, normalizeLabel, splitLabelRuns } from '@/lib/figure/labelText';
import { containsPosition } from '@/lib/figure/polygons';
import { selectObject } from '@/lib/figure/studio/studioState';
import { finishShape } from '@/lib/figure/studio/touchHandling';
import { drawCircle, drawTriangle, StudioDriver, type Position } from '@/test/support/studioDriver';

test.each<[string, Position[]]>([
  [
    'a clockwise triangle',
    [
      [0, 0],
      [200, 0],
      [60, 140],
    ],
  ],
  [
    'an anticlockwise triangle',
    [
      [0, 0],
      [60, 140],
      [200, 0],
    ],
  ],
  [
    'a concave quadrilateral',
    [
      [0, 0],
      [240, 120],
      [0, 240],
      [120, 120],
    ],
  ],
])('sets the vertex labels outside %s', (_name, positions) => {
  const studio = new StudioDriver().tapWith('polygon', ...positions).dispatch(finishShape);
  const outline = positions.map(([x, y]) => ({ x, y }));

  const insideLabels = [...'ABCD'.slice(0, positions.length)].filter((label) =>
    containsPosition(outline, studio.getLabelCenter(label)),
  );

  expect(insideLabels).toEqual([]);
});

test('sets the label of a point on a circle outside the circle', () => {
  const { x, y } = drawCircle().tapWith('point', [70, 70]).getLabelCenter('A');

  expect(Math.hypot(x, y)).toBeGreaterThan(110);
});

test('sets the label of a centre beside a diameter', () => {
  const { x } = drawCircle().tapWith('segment', [0, -100], [0, 100]).getLabelCenter('O');

  expect(Math.abs(x)).toBeGreaterThan(10);
});

test('continues with A₁ after Z', () => {
  expect(findUnusedLabel(new Set('ABCDEFGHIJKLMNOPQRSTUVWXYZ'))).toBe('A₁');
});

test.each([
  ['A_1', 'A₁'],
  ['x^2 + y_12', 'x² + y₁₂'],
  ['s^-1', 's⁻¹'],
  ['x^1.5', 'x^1.5'],
  ['(3x-10)°', '(3x−10)°'],
  ['x-axis', 'x-axis'],
  ['x-अक्ष', 'x-अक्ष'],
  ['  5 \n cm ', '5 cm'],
])('normalises "%s" to "%s"', (text, expectedLabel) => {
  expect(normalizeLabel(text)).toBe(expectedLabel);
});

test.each([
  ['A₁', ['A']],
  ['12 m', []],
  ['h m', ['h']],
  ['(2x + 5)°', ['x']],
  ['AB = θ cm', ['AB', 'θ']],
  ['Tower', []],
  ['त्रिज्या r', ['r']],
])('sets only the variables of "%s" in italics', (label, expectedRuns) => {
  const italicRuns = splitLabelRuns(label).filter(({ isItalic }) => isItalic);

  expect(italicRuns.map(({ text }) => text)).toEqual(expectedRuns);
});

test.each<[string, Position]>([
  ['Angle ABC', [26, 182]],
  ['Segment BC', [40, 197]],
])('labels %s for a tap at %j, in a triangle without angle marks', (expectedName, position) => {
  const studio = drawTriangle().tapWith('label', position).enterLabel('x');

  expect(studio.getSelectionName()).toBe(expectedName);
});

test('marks a corner only once its label is entered', () => {
  expect(drawTriangle().tapWith('label', [26, 182]).state.figure).toEqual(
    drawTriangle().state.figure,
  );
});

test('sets the label of an angle beside the line that bisects it', () => {
  const studio = new StudioDriver()
    .tapWith('segment', [0, 0], [200, -100], [0, 0], [200, 100])
    .tapWith('angle', [30, 0]);
  const angleId = studio.state.selectedId;

  studio.tapWith('segment', [0, 0], [200, 0]).dispatch(selectObject, angleId).enterLabel('50°');

  expect(Math.abs(studio.getLabelCenter('50°').y)).toBeGreaterThan(9);
});
