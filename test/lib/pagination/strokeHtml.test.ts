import { buildCellFrameHtml } from '@/lib/pagination/html/strokeHtml';

test('floating-point error does not move a cell border off that of its neighbour', () => {
  const frame = { left: 0, top: 0, width: 78.5, height: 20 };

  expect(buildCellFrameHtml({ ...frame, width: 78.5 - 1e-12 })).toBe(buildCellFrameHtml(frame));
});
