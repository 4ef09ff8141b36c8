import { getObjects } from '@/lib/figure/figure';
import { suggestLabel } from '@/lib/figure/studio/descriptions';
import { getScene } from '@/lib/figure/studio/studioState';
import { endDrag, finishShape, handleTap, zoomCanvas } from '@/lib/figure/studio/touchHandling';
import { drawCircle, drawTriangle, StudioDriver } from '@/test/support/studioDriver';

function listMeasuredAngles({ state: { figure } }: StudioDriver) {
  return getObjects(figure, 'angle').map((angle) => suggestLabel(figure, angle));
}

describe('shapes', () => {
  test('labels the vertices of a triangle in order', () => {
    expect(drawTriangle().listObjectNames()).toEqual([
      'Point A',
      'Point B',
      'Point C',
      'Segment AB',
      'Segment BC',
      'Segment CA',
      'Triangle ABC',
    ]);
  });

  test.each(['segment', 'line', 'ray', 'arrow', 'circle'] as const)(
    'draws the same %s from a drag as from two taps',
    (tool) => {
      const dragged = new StudioDriver().dragWith(tool, [0, 0], [100, 40]);
      const tapped = new StudioDriver().tapWith(tool, [0, 0], [100, 40]);

      expect(dragged.state.figure.objects).toHaveLength(3);
      expect(dragged.state.figure).toEqual(tapped.state.figure);
    },
  );

  test('shares the points and the side of adjacent triangles', () => {
    const studio = drawTriangle().tapWith('triangle', [84, 3], [236, 205], [300, 0]);

    expect(studio.listObjectNames().slice(7)).toEqual([
      'Point D',
      'Segment CD',
      'Segment DA',
      'Triangle ACD',
    ]);
  });

  test('closes a polygon at a tap on its first vertex', () => {
    const studio = new StudioDriver().tapWith('polygon', [0, 0], [100, 0], [100, 100], [0, 100]);

    expect(studio.tap([12, -5]).getSelectionName()).toBe('Polygon ABCD');
  });

  test('puts the end of a sector on the circle through its start', () => {
    const studio = new StudioDriver().tapWith('sector', [0, 0], [100, 0], [0, -160]);

    expect(studio.getPosition('B')).toEqual([0, -100]);
  });

  test('places no point when a finger lifts at the end of a pinch', () => {
    const studio = new StudioDriver().tapWith('point').dispatch(zoomCanvas, 2, { x: 0, y: 0 });

    expect(studio.dispatch(handleTap, { x: 40, y: 40 }).state.figure.objects).toEqual([]);
  });

  test('abandons a shape when a second finger starts a pinch', () => {
    const studio = new StudioDriver().tapWith('segment').beginDrag([0, 0], [100, 0]);

    studio.dispatch(zoomCanvas, 1.1, { x: 0, y: 0 }).dispatch(endDrag);

    expect(studio.state.figure.objects).toEqual([]);
  });
});

describe('zero-size shapes', () => {
  test.each(['segment', 'line', 'circle'] as const)('refuses a %s with one point', (tool) => {
    const studio = new StudioDriver().tapWith(tool, [40, 40], [43, 38]);

    expect(studio.state.figure.objects).toEqual([]);
    expect(studio.getHint()).toMatch(/makes no shape/);
  });

  test('refuses a flat triangle and keeps its first two corners', () => {
    const studio = new StudioDriver().tapWith('triangle', [0, 0], [100, 0], [200, 0]);
    expect(studio.state.figure.objects).toEqual([]);

    expect(studio.tap([100, 100]).getPosition('B')).toEqual([100, 0]);
  });

  test('keeps a dragged base when the third corner is refused', () => {
    const studio = new StudioDriver().dragWith('triangle', [0, 0], [100, 0]).tap([200, 0], [0, 80]);

    expect(studio.getSelectionName()).toBe('Triangle ABC');
  });

  test('refuses a flat polygon', () => {
    const studio = new StudioDriver().tapWith('polygon', [0, 0], [40, 40], [80, 80], [120, 120]);

    expect(studio.dispatch(finishShape).state.figure.objects).toEqual([]);
  });

  test('refuses a sector with no angle', () => {
    const studio = new StudioDriver().tapWith('sector', [0, 0], [100, 0], [160, 0]);

    expect(studio.state.figure.objects).toEqual([]);
  });
});

describe('angle marks', () => {
  test('marks the corner around one tap', () => {
    expect(drawTriangle().tapWith('angle', [20, 185]).getSelectionName()).toBe('Angle ABC');
  });

  test('draws the square for a right angle only', () => {
    const studio = new StudioDriver()
      .tapWith('triangle', [0, 0], [0, 200], [240, 200])
      .tapWith('angle', [15, 185], [205, 190]);

    const marks = getObjects(studio.state.figure, 'angle').map(({ style }) => style.mark);
    expect(marks).toEqual(['square', 'arc']);
  });

  test('marks the tapped one of four angles where two lines cross', () => {
    const studio = new StudioDriver()
      .tapWith('line', [-100, 0], [100, 0], [-100, 100], [100, -100])
      .tapWith('angle', [25, -10], [-10, -20]);

    expect(listMeasuredAngles(studio)).toEqual(['45°', '135°']);
  });

  test('marks an exterior angle on an extended side', () => {
    const studio = drawTriangle().tapWith('ray', [0, 200], [240, 200]).tapWith('angle', [250, 180]);

    expect(listMeasuredAngles(studio)).toEqual(['129°']);
  });

  test('does not mark a corner twice', () => {
    const studio = drawTriangle().tapWith('angle', [20, 185], [22, 183]);

    expect(listMeasuredAngles(studio)).toHaveLength(1);
  });

  test('explains a tap that is near no corner', () => {
    expect(drawTriangle().tapWith('angle', [400, 0]).getHint()).toMatch(/where two lines meet/);
  });
});

describe('perpendiculars', () => {
  test('keeps an altitude perpendicular when its vertex moves', () => {
    const studio = drawTriangle().tapWith('perpendicular', [80, 0], [160, 204]);

    studio.movePoint('A', [140, -20]);

    expect(studio.getPosition('D')).toEqual([140, 200]);
    expect(listMeasuredAngles(studio)).toEqual(['90°']);
  });

  test('extends the base, dashed, to a foot outside it', () => {
    const studio = drawTriangle().tapWith('perpendicular', [80, 0], [160, 204]);

    const { strokes } = getScene(studio.movePoint('A', [-60, 0]).state);

    expect(strokes.find(({ style }) => style === 'dashed')?.path).toEqual([
      { x: 0, y: 200 },
      { x: -60, y: 200 },
    ]);
  });

  test('erects a perpendicular bisector at a midpoint', () => {
    const studio = new StudioDriver()
      .tapWith('segment', [0, 0], [220, 0])
      .tapWith('perpendicular', [106, 3], [106, 3]);

    expect(studio.getPosition('D')).toEqual([110, -100]);
  });
});

describe('tangents', () => {
  test('keeps both tangents touching when the external point moves', () => {
    const studio = drawCircle().tapWith('tangent', [300, 0], [0, 100]);

    studio.movePoint('P', [200, 0]);

    expect(studio.getPosition('A')).toEqual([50, -86.6]);
    expect(studio.getPosition('B')).toEqual([50, 86.6]);
  });

  test('draws the tangent at a point of the circle at right angles to the radius', () => {
    const studio = drawCircle().tapWith('tangent', [2, 98], [2, 98]);

    expect([studio.getPosition('B'), studio.getPosition('C')]).toEqual([
      [100, 100],
      [-100, 100],
    ]);
  });

  test('explains that a point inside the circle has no tangent', () => {
    expect(drawCircle().tapWith('tangent', [40, 0], [0, 100]).getHint()).toMatch(/inside a circle/);
  });

  test('does not let the external point be dragged into the circle', () => {
    const studio = drawCircle().tapWith('tangent', [300, 0], [0, 100]);

    expect(studio.movePoint('P', [40, 0]).getPosition('P')).toEqual([300, 0]);
  });
});
