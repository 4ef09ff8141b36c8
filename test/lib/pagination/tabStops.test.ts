import { calculateTabAdvance } from '@/lib/pagination/tabStops';
import type { TabStop } from '@/lib/richText/types';

const FORMAT = { startIndent: 20, width: 380 };

function advanceTab(position: number, segmentWidth: number, stop?: TabStop) {
  return calculateTabAdvance({ position, segmentWidth, isFinal: true }, stop ? [stop] : [], FORMAT);
}

test.each([
  ['left', 150],
  ['center', 130],
  ['right', 110],
] as const)('aligns a segment to a %s stop', (align, expectedWidth) => {
  expect(advanceTab(50, 40, { positionPt: 150, align }).width).toBe(expectedWidth);
});

test('advances to the next half inch past the last stop', () => {
  expect(advanceTab(50, 40).width).toBe(46);
});

test('stops at a hanging indent', () => {
  expect(advanceTab(8, 40).width).toBe(12);
});

test('never advances past the end of the line', () => {
  expect(advanceTab(390, 40).width).toBeLessThanOrEqual(10);
});

test('sets final text in the gutter when its right stop is in the end indent', () => {
  expect(advanceTab(50, 20, { positionPt: 330, align: 'right' }).gutterOverhang).toBe(40);
});

test('keeps gutter text on a line that is already full', () => {
  expect(advanceTab(400, 20, { positionPt: 330, align: 'right' }).width).toBeLessThanOrEqual(-20);
});
