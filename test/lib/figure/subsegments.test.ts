import { getObjects } from '@/lib/figure/figure';
import { deleteSelection } from '@/lib/figure/studio/studioCommands';
import { showSheet, undoEdit } from '@/lib/figure/studio/studioState';
import { drawTriangle, type StudioDriver } from '@/test/support/studioDriver';

/** The altitude from A meets BC at D (80, 200). */
function drawAltitude() {
  return drawTriangle().tapWith('perpendicular', [80, 0], [150, 200]);
}

function labelBothSubsegments(studio: StudioDriver) {
  return studio.tapWith('label', [40, 200]).enterLabel('4 cm').tap([170, 200]).enterLabel('9 cm');
}

test('centres a label on each subsegment of a divided side', () => {
  const studio = labelBothSubsegments(drawAltitude());

  expect(studio.getLabelCenter('4 cm').x).toBeCloseTo(40);
  expect(studio.getLabelCenter('9 cm').x).toBeCloseTo(160);
});

test('sets the label of a subsegment outside the shape', () => {
  expect(labelBothSubsegments(drawAltitude()).getLabelCenter('4 cm').y).toBeGreaterThan(200);
});

test('moves the label of a subsegment with the dividing point', () => {
  const studio = labelBothSubsegments(drawAltitude()).movePoint('A', [160, 0]);

  expect(studio.getLabelCenter('4 cm').x).toBeCloseTo(80);
});

test('edits the label of a subsegment that is tapped again', () => {
  const studio = labelBothSubsegments(drawAltitude()).tap([200, 199]).enterLabel('x');

  const labels = getObjects(studio.state.figure, 'line').map(({ label }) => label);

  expect(labels.filter(Boolean)).toEqual(['4 cm', 'x']);
});

test('adds no subsegment when the label sheet is cancelled', () => {
  const studio = drawAltitude().tapWith('label', [40, 200]).dispatch(showSheet, null);

  expect(studio.state.figure).toEqual(drawAltitude().state.figure);
});

test('undoes a subsegment and its label in one step', () => {
  const studio = drawAltitude().tapWith('label', [40, 200]).enterLabel('4 cm').dispatch(undoEdit);

  expect(studio.state.figure).toEqual(drawAltitude().state.figure);
});

test('deletes the subsegments with their side', () => {
  const studio = labelBothSubsegments(drawAltitude()).tapWith('select', [0, 200]);

  expect(studio.dispatch(deleteSelection).listObjectNames()).not.toContain('Segment DC');
});
