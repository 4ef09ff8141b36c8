import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleFigure, SAMPLE_FIGURES } from '@/dev/seeds/sampleFigures';
import { getObjects } from '@/lib/figure/figure';
import { describeObject } from '@/lib/figure/studio/descriptions';
import { POINTS_PER_CM } from '@/lib/figure/studio/widthChoices';
import { readFigure } from '@/lib/storage/figureRepository';
import { enterText, pressControl } from '@/test/support/renderApp';
import { renderStudio, selectPart, tapCanvas } from '@/test/support/renderStudio';
import { fillStorage, freeStorage } from '@/test/support/storageFaults';

const RIGHT_TRIANGLE = SAMPLE_FIGURES.rightTriangle.attrs;

test('stores a polygon drawn by taps', async () => {
  const { saveFigure } = await renderStudio();
  await pressControl('Polygon', 'radio');
  await tapCanvas([40, 40], [200, 40], [200, 160], [40, 120]);
  await pressControl('Close polygon');

  const { figure } = await saveFigure();

  expect(getObjects(figure, 'point').map(({ label }) => label)).toEqual(['A', 'B', 'C', 'D']);
});

test('puts a tick on one half of a divided side', async () => {
  const { saveFigure } = await renderStudio();
  await pressControl('Segment', 'radio');
  await tapCanvas([40, 40], [200, 40], [120, 40], [120, 160]);
  await selectPart('Segment AB');

  await pressControl('Only AC');
  await pressControl('Equal ticks', 'checkbox');

  const { figure } = await saveFigure();
  const tickedLines = getObjects(figure, 'line').filter(({ style }) => style.tickCount === 1);
  expect(tickedLines.map((line) => describeObject(figure, line))).toEqual(['Segment AC']);
});

test('cannot save an empty figure', async () => {
  await renderStudio();

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('adds a template once for a double tap', async () => {
  const { saveFigure } = await renderStudio();
  await pressControl('Templates');
  const tile = await screen.findByRole('button', { name: 'Rectangle' });

  act(() => [tile, tile].forEach((target) => fireEvent.press(target)));

  expect(getObjects((await saveFigure()).figure, 'polygon')).toHaveLength(1);
});

test('stores an edit under a new id, so copies of the figure do not change', async () => {
  const { database, saveFigure } = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Segment BC');
  await pressControl('Dashed', 'checkbox');

  const { figure } = await saveFigure();

  expect(getObjects(figure, 'line')[0].style.isDashed).toBe(true);
  expect(await readFigure(database, RIGHT_TRIANGLE.figureId)).toEqual(
    createSampleFigure('rightTriangle'),
  );
});

test('keeps the width and wrap of a reopened figure', async () => {
  const { saveFigure } = await renderStudio({
    ...RIGHT_TRIANGLE,
    widthPt: 8 * POINTS_PER_CM,
    wrap: 'right',
  });

  expect((await saveFigure()).attrs).toMatchObject({ widthPt: 8 * POINTS_PER_CM, wrap: 'right' });
});

test('clamps the width to a narrow column', async () => {
  const { saveFigure } = await renderStudio(RIGHT_TRIANGLE, { maxWidthPt: 100 });

  expect((await saveFigure()).attrs.widthPt).toBeLessThanOrEqual(100);
});

test('offers the measured value as the label of an angle', async () => {
  const { saveFigure } = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Angle ABC');
  await pressControl('Add label');

  await pressControl('Use measured 90°');

  expect(getObjects((await saveFigure()).figure, 'angle')[0].label).toBe('90°');
});

test('inserts a symbol at the caret of a label', async () => {
  const { saveFigure } = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Segment BC');
  await pressControl('Edit label');
  const selection = { start: 1, end: 1 };
  fireEvent(screen.getByLabelText('Label text'), 'selectionChange', { nativeEvent: { selection } });

  await pressControl('Insert √');
  await pressControl('Done');

  expect(getObjects((await saveFigure()).figure, 'line')[0].label).toBe('1√2 m');
});

test.each([
  ['A′', 'A′'],
  ['θ', 'θ'],
])('the key %s turns the selected label A into %s', async (caption, expectedLabel) => {
  await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Point A');
  await pressControl('Edit label');

  await pressControl(`Insert ${caption}`);

  expect(screen.getByLabelText('Label text')).toHaveDisplayValue(expectedLabel);
});

test('widens an angle across the line that divides it', async () => {
  const { saveFigure } = await renderStudio();
  await pressControl('Segment', 'radio');
  await tapCanvas([0, 0], [200, 0], [0, 0], [200, 100], [0, 0], [100, 200]);
  await pressControl('Angle', 'radio');
  await tapCanvas([40, 8]);

  await pressControl('Whole angle BAD');

  const { figure } = await saveFigure();
  expect(getObjects(figure, 'angle').map((angle) => describeObject(figure, angle))).toEqual([
    'Angle BAD',
  ]);
});

test('cuts a circle out of a shaded shape with one tap', async () => {
  const { saveFigure } = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Triangle ABC');
  await pressControl('Shade', 'checkbox');
  await pressControl('Circle', 'radio');
  await tapCanvas([60, 100], [80, 100]);

  await pressControl('Leave white');

  expect(getObjects((await saveFigure()).figure, 'circle')[0].style.shading).toBe('white');
});

test('offers the tangent tool right after a circle is drawn', async () => {
  await renderStudio();
  await pressControl('Circle', 'radio');

  await tapCanvas([100, 100], [160, 100]);

  expect(screen.getByRole('radio', { name: 'Tangent' })).toBeOnTheScreen();
});

test.each([
  ['x from', '5', /more than “from”/],
  ['y step', '0', /more than 0/],
  ['x step', '0,01', /Over 40 grid lines/],
  ['y to', 'ten', /Enter a number/],
])('refuses axes whose "%s" is %s', async (field, text, expectedMessage) => {
  await renderStudio();
  await pressControl('Axes', 'radio');

  await enterText(field, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Add axes' })).toBeDisabled();
});

test('plots a point and a graph on new axes', async () => {
  const { saveFigure } = await renderStudio();
  await pressControl('Axes', 'radio');
  await pressControl('Add axes');
  await pressControl('Plot point');
  await enterText('x', '-1,5');
  await enterText('y', '2');
  await pressControl('Plot');
  await pressControl('Graph');
  await enterText('Equation', 'y = x^2');
  await pressControl('Draw graph');

  expect((await saveFigure()).figure.objects).toMatchObject([
    { kind: 'point', coords: { x: -30, y: -40 } },
    { kind: 'graph', expression: 'x^2' },
  ]);
});

test('asks before leaving with changes', async () => {
  const { onClose } = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Point A');
  await pressControl('Delete');

  await pressControl('Close');
  expect(onClose).not.toHaveBeenCalled();

  await pressControl('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('leaves at once when every change has been undone', async () => {
  const { onClose } = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Point A');
  await pressControl('Delete');
  await pressControl('Undo');

  await pressControl('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps the drawing when storage is full, and saves it on a later try', async () => {
  const { database, onSubmit } = await renderStudio(SAMPLE_FIGURES.tangents.attrs);
  await pressControl('Templates');
  await pressControl('Circle with tangents');
  await pressControl('Save');
  await fillStorage(database);

  await pressControl('Update');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

  await freeStorage(database);
  await pressControl('Update');
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('offers a new drawing in place of a missing one', async () => {
  await renderStudio({ ...RIGHT_TRIANGLE, figureId: 'deleted' });

  await pressControl('Draw a new diagram');

  expect(await screen.findByRole('button', { name: 'Start from a template' })).toBeOnTheScreen();
});
