import fc from 'fast-check';

import { createRange } from '@/lib/common/createRange';
import { calculateOmrLayout, type OmrLayout } from '@/lib/omr/calculateOmrLayout';
import { buildOmrHtml } from '@/lib/omr/drawOmrSheet';
import { listOmrGrids, type Box } from '@/lib/omr/omrGrid';
import { OMR_RANGES, type OmrTemplate } from '@/lib/omr/omrTemplate';
import { PAGE_SIZES, POINTS_PER_MM } from '@/lib/page/pageSetup';
import { createTemplate } from '@/test/support/omr';

const MARGIN_PT = 10 * POINTS_PER_MM;

const templateArbitrary = fc
  .record({
    ...Object.fromEntries(
      Object.entries(OMR_RANGES).map(([name, range]) => [
        name,
        fc.integer({ min: range.minimum, max: range.maximum }),
      ]),
    ),
    pageSize: fc.constantFrom(...PAGE_SIZES),
    labelSuffix: fc.constantFrom('', '', '(a)', '(a)(viii)'),
  })
  .map(({ labelSuffix, ...fields }) =>
    createTemplate({
      ...fields,
      questionLabels: createRange(fields.questionCount, 1).map((number) => number + labelSuffix),
    }),
  );

function checkEveryLayout(assertLayout: (layout: OmrLayout, template: OmrTemplate) => void) {
  fc.assert(
    fc.property(templateArbitrary, (template) =>
      assertLayout(calculateOmrLayout(template), template),
    ),
    { seed: 1, numRuns: 300 },
  );
}

function listRows(layout: OmrLayout) {
  return layout.pages.flat().flatMap((column) => column.rows);
}

/** Every box of each page, with the bubbles in it. */
function listPageFields({ pages, idGrid, variantField }: OmrLayout) {
  return pages.map((columns) => [
    ...columns.map(({ box, rows }) => ({ box, bubbles: rows.flatMap((row) => row.bubbles) })),
    ...(idGrid?.digits.map(({ bubbles }) => ({ box: idGrid.box, bubbles })) ?? []),
    ...(variantField ? [variantField] : []),
  ]);
}

function findBubblesOutside(layout: OmrLayout, getBounds: (fieldBox: Box) => Box) {
  return listPageFields(layout)
    .flat()
    .flatMap(({ box, bubbles }) => {
      const { x, y, width, height } = getBounds(box);
      return bubbles.filter(
        ({ centerX, centerY }) =>
          Math.min(centerX - x, centerY - y, x + width - centerX, y + height - centerY) <
          layout.bubbleRadius,
      );
    });
}

test('no bubble overlaps another', () => {
  checkEveryLayout((layout) => {
    const diameter = 2 * layout.bubbleRadius;
    const overlappingBubbles = listPageFields(layout).flatMap((fields) =>
      fields
        .flatMap((field) => field.bubbles)
        .filter((bubble, _index, bubbles) =>
          bubbles.some(
            (other) =>
              other !== bubble &&
              (other.centerX - bubble.centerX) ** 2 + (other.centerY - bubble.centerY) ** 2 <=
                diameter ** 2,
          ),
        ),
    );
    expect(overlappingBubbles).toEqual([]);
  });
});

test('no bubble leaves the margins', () => {
  checkEveryLayout((layout) => {
    const bounds = {
      x: MARGIN_PT,
      y: MARGIN_PT,
      width: layout.width - 2 * MARGIN_PT,
      height: layout.height - 2 * MARGIN_PT,
    };
    expect(findBubblesOutside(layout, () => bounds)).toEqual([]);
  });
});

test('no bubble crosses the outline of its box', () => {
  checkEveryLayout((layout) => expect(findBubblesOutside(layout, (box) => box)).toEqual([]));
});

test('bubbles measure at least 3.5 mm', () => {
  checkEveryLayout(({ bubbleRadius }) =>
    expect(2 * bubbleRadius).toBeGreaterThanOrEqual(3.5 * POINTS_PER_MM),
  );
});

test('every question has one row, in order', () => {
  checkEveryLayout((layout, template) =>
    expect(listRows(layout).map((row) => row.label)).toEqual(template.questionLabels),
  );
});

test('no page is empty', () => {
  checkEveryLayout(({ pages }) => expect(pages).not.toContainEqual([]));
});

test.each([
  { optionCount: 4, idDigitCount: 10 },
  { optionCount: 5, idDigitCount: 12, variantCount: 4 },
])('200 questions fit one A4 page with %j', (fields) => {
  expect(calculateOmrLayout(createTemplate({ questionCount: 200, ...fields })).pages).toHaveLength(
    1,
  );
});

test('leaves a gap after every fifth row', () => {
  const layout = calculateOmrLayout(createTemplate({ questionCount: 11, columnCount: 1 }));
  const rows = listRows(layout);

  const distances = rows
    .slice(1)
    .map((row, index) => (row.centerY - rows[index].centerY) / layout.pitch);

  expect(distances).toEqual([1, 1, 1, 1, 1.5, 1, 1, 1, 1, 1.5]);
});

test.each([
  [4, [1]],
  [50, [2, 3, 4, 5]],
  [200, [5, 6]],
])('offers only the column counts that suit %i questions', (questionCount, expected) => {
  expect(listOmrGrids(createTemplate({ questionCount })).map((grid) => grid.columnCount)).toEqual(
    expected,
  );
});

test('keeps markup in a title as text', () => {
  const html = buildOmrHtml(createTemplate({ title: '<b>A & B</b>' }));

  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;</text>');
  expect(html).not.toContain('<b>');
});
