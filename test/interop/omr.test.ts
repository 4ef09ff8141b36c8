import { execFileSync } from 'node:child_process';

import { printHtml } from '@/dev/server/handleDevRequest';
import { calculateOmrLayout } from '@/lib/omr/calculateOmrLayout';
import { buildOmrHtml } from '@/lib/omr/drawOmrSheet';
import type { Box } from '@/lib/omr/omrGrid';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import { createTemplate } from '@/test/support/omr';

const PIXELS_PER_POINT = 3;
const TOLERANCE_PT = 1.2;

/** Renders `pdf` as a scanner would, and returns the bounds in points of each connected mark. */
function findInkMarks(pdf: Buffer): Box[] {
  const image = execFileSync('pdftoppm', ['-gray', '-r', String(72 * PIXELS_PER_POINT), '-'], {
    input: pdf,
    maxBuffer: 1e8,
  });
  const [width, height] = image.toString('latin1', 3, 20).split(/\s/).map(Number);
  const pixels = image.subarray(-width * height);
  const neighborOffsets = [-1, 1, -width - 1, -width, -width + 1, width - 1, width, width + 1];
  const marks: Box[] = [];

  for (let startIndex = 0; startIndex < pixels.length; startIndex++) {
    if (pixels[startIndex] > 127) continue;
    const indices = new Set([startIndex]);
    for (const index of indices) {
      pixels[index] = 255;
      for (const offset of neighborOffsets)
        if (pixels[index + offset] <= 127) indices.add(index + offset);
    }
    const xs = Float64Array.from(indices, (index) => (index % width) / PIXELS_PER_POINT).sort();
    const ys = Float64Array.from(
      indices,
      (index) => Math.floor(index / width) / PIXELS_PER_POINT,
    ).sort();
    marks.push({ x: xs[0], y: ys[0], width: xs.at(-1) - xs[0], height: ys.at(-1) - ys[0] });
  }
  return marks;
}

function matchesBox(mark: Box, expected: Partial<Box>) {
  return Object.entries(expected).every(
    ([name, value]) => Math.abs(mark[name] - value) < TOLERANCE_PT,
  );
}

describe.each([
  { questionCount: 50, idDigitCount: 6, pageSize: 'A4' },
  { questionCount: 200, idDigitCount: 10, pageSize: 'A4' },
  { questionCount: 120, idDigitCount: 12, pageSize: 'Letter' },
] as const)('$questionCount questions and $idDigitCount ID digits on $pageSize', (fields) => {
  const template = createTemplate({ ...fields, optionCount: 4 });
  const layout = calculateOmrLayout(template);
  const radius = layout.bubbleRadius;
  let pdf: Buffer;
  let marks: Box[];
  let bubbles: Box[];

  /** The number of rendered bubbles in each row inside `box`. */
  function countBubblesPerRow({ x, y, width, height }: Box) {
    const rowTops = bubbles
      .filter((mark) => mark.x > x && mark.x < x + width && mark.y > y && mark.y < y + height)
      .map((mark) => mark.y);
    return rowTops
      .filter((top, index) => index === 0 || top - rowTops[index - 1] > radius)
      .map((top) => rowTops.filter((other) => Math.abs(other - top) < radius).length);
  }

  beforeAll(async () => {
    pdf = await printHtml({ html: buildOmrHtml(template), ...PAGE_DIMENSIONS[fields.pageSize] });
    marks = findInkMarks(pdf);
    bubbles = marks.filter((mark) => matchesBox(mark, { width: 2 * radius, height: 2 * radius }));
  });

  test('print on one page', () => {
    expect(String(execFileSync('pdfinfo', ['-'], { input: pdf }))).toMatch(/^Pages: +1$/m);
  });

  test('render a row of four bubbles for each question', () => {
    expect(layout.pages[0].flatMap(({ box }) => countBubblesPerRow(box))).toEqual(
      Array(fields.questionCount).fill(4),
    );
  });

  test('render ten bubbles for each ID digit', () => {
    expect(countBubblesPerRow(layout.idGrid.box)).toEqual(Array(10).fill(fields.idDigitCount));
  });

  test('render every marker and answer bubble where the layout puts it', () => {
    const bubbleBoxes = layout.pages[0]
      .flatMap(({ rows }) => rows.flatMap((row) => row.bubbles))
      .map(({ centerX, centerY }) => ({
        x: centerX - radius,
        y: centerY - radius,
        width: 2 * radius,
      }));
    const expectedBoxes = [...layout.cornerMarkers, layout.orientationMark, ...bubbleBoxes];

    expect(expectedBoxes.filter((box) => !marks.some((mark) => matchesBox(mark, box)))).toEqual([]);
  });
});
