/** Stored figures and their cached PNGs rely on these positions, which release 1.0.0 computes. */
import { setGraph } from '@/lib/figure/studio/studioCommands';
import { addTemplate } from '@/lib/figure/templates';
import { StudioDriver } from '@/test/support/studioDriver';

function getLabelPosition(studio: StudioDriver, text: string) {
  const { x, y } = studio.getLabelCenter(text);
  return [Math.round(x), Math.round(y) + 0];
}

test('the label of an angle is on its bisector, whatever line is drawn there later', () => {
  const studio = new StudioDriver()
    .tapWith('segment', [0, 0], [200, -100], [0, 0], [200, 100])
    .tapWith('angle', [30, 0])
    .enterLabel('50°')
    .tapWith('segment', [0, 0], [200, 0]);

  expect(getLabelPosition(studio, '50°')).toEqual([46, 0]);
});

test('the label of a segment faces away from the centre of the figure', () => {
  const studio = new StudioDriver()
    .tapWith('segment', [300, 0], [300, 200], [0, 0], [100, 0], [100, 0], [100, 200])
    .enterLabel('5 cm');

  expect(getLabelPosition(studio, '5 cm')).toEqual([73, 100]);
});

test('the label of a graph is beside its highest point', () => {
  const studio = new StudioDriver(addTemplate('coordinatePlane'))
    .dispatch(setGraph, null, { expression: 'x-1', angleMode: 'rad' })
    .enterLabel('x − y = 1');

  expect(getLabelPosition(studio, 'x − y = 1')).toEqual([150, -91]);
});
