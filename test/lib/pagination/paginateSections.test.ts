import fc from 'fast-check';

import { createRichText, createTable, createTableCell } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { ColumnCount, TopLevelNode } from '@/lib/richText/types';
import {
  createFloatedPicture,
  createLines,
  createSectionBreak,
  createTitle,
  describePages,
  getFragmentText,
  LINE_HEIGHT,
  paginateContent,
} from '@/test/support/pagination';

const PAGE_BREAK = { type: 'pageBreak' } as const;
const COLUMN_BREAK = { type: 'columnBreak' } as const;

const createCell = (text: string, rowspan = 1) => createTableCell([createLines(text)], 1, rowspan);

describe('lines', () => {
  test('content that exactly fills a page makes one page', () => {
    expect(describePages([createLines('abcde')], 5)).toEqual(['abcde']);
  });

  test('a paragraph continues in the next column, then on the next page', () => {
    expect(describePages([createLines('abcdefgh')], 3, 2)).toEqual(['abc|def', 'gh']);
  });

  test('a first line is not left alone at the bottom', () => {
    expect(describePages([createLines('abcd'), createLines('UVWXYZ')], 5)).toEqual([
      'abcd',
      'UVWX',
      'YZ',
    ]);
  });

  test('a paragraph of five lines moves to the next page whole', () => {
    expect(describePages([createLines('abc'), createLines('VWXYZ')], 6)).toEqual(['abc', 'VWXYZ']);
  });

  test('a paragraph of six lines splits', () => {
    expect(describePages([createLines('abc'), createLines('UVWXYZ')], 6)).toEqual([
      'abcUVW',
      'XYZ',
    ]);
  });

  test('a last line is not left alone at the top', () => {
    expect(describePages([createLines('abcdef')], 5)).toEqual(['abcd', 'ef']);
  });

  test('the space before a block is dropped at the top of a column', () => {
    const content = [createLines('ab'), createLines('XY', { spaceBeforePt: 60 })];

    expect(paginateContent(content, 2)[1]?.height).toBe(2 * LINE_HEIGHT);
  });

  test('the larger of two adjacent spaces applies', () => {
    const content = [createLines('a', { spaceAfterPt: 6 }), createLines('b', { spaceBeforePt: 9 })];

    expect(paginateContent(content, 5)[0]?.height).toBe(2 * LINE_HEIGHT + 12);
  });
});

test('the last page is balanced on request', () => {
  const content = [...'abcd'].map((text) => createLines(text));

  expect(describePages(content, 5, 2, { balancesLastPage: true })).toEqual(['ab|cd']);
});

describe('breaks', () => {
  test('a column break starts the next column', () => {
    expect(describePages([createLines('a'), COLUMN_BREAK, createLines('b')], 5, 2)).toEqual([
      'a|b',
    ]);
  });

  test('a page break skips the remaining columns', () => {
    expect(describePages([createLines('a'), PAGE_BREAK, createLines('b')], 5, 3)).toEqual([
      'a',
      'b',
    ]);
  });

  test('a page break after a full page adds no blank page', () => {
    const content = [createLines('abc', { spaceAfterPt: 12 }), PAGE_BREAK, createLines('d')];

    expect(describePages(content, 3)).toEqual(['abc', 'd']);
  });

  test('columns are balanced before a section break', () => {
    const content = [createLines('abcdef'), createSectionBreak(1), createLines('Z')];

    expect(describePages(content, 9, 3)).toEqual(['ab|cd|ef/Z']);
  });

  test('the last section is not balanced', () => {
    expect(describePages([createLines('abcdef')], 9, 3)).toEqual(['abcdef']);
  });
});

describe('tables', () => {
  test('a short cell is centred beside a tall one on request', () => {
    const table = createTable([[createCell('abc'), createCell('X')]], { centersCells: true });

    expect(describePages([table], 5)).toEqual(['abXc']);
  });

  test('the text of a table without borders starts at the edge of the column', () => {
    const [{ boxes }] = paginateContent(
      [createTable([[createCell('a')]], { hasBorders: false })],
      5,
    );

    expect(boxes.find(({ content }) => content.kind === 'line').left).toBeCloseTo(0);
  });

  test('a boxed paragraph in a table without borders has a frame', () => {
    const cell = createTableCell([createLines('a', { isBoxed: true })]);
    const [{ cellFrames }] = paginateContent([createTable([[cell]], { hasBorders: false })], 5);

    expect(cellFrames).toHaveLength(1);
  });

  test('a table breaks between rows', () => {
    const table = createTable([[createCell('abcd')], [createCell('wxyz')]]);

    expect(describePages([table], 7)).toEqual(['abcd', 'wxyz']);
  });

  test('rows that share a merged cell stay together', () => {
    const table = createTable([[createCell('M', 2), createCell('x')], [createCell('y')]]);

    expect(describePages([createLines('abc'), table], 4.5)).toEqual(['abc', 'Mxy']);
  });

  test('a row taller than a page continues in every cell', () => {
    const table = createTable([[createCell('abcdef'), createCell('UVWXYZ')]]);

    expect(describePages([table], 4.5)).toEqual(['aUbVcWdX', 'eYfZ']);
  });

  test('each part of a split row has its own cell borders', () => {
    const fragments = paginateContent(
      [createTable([[createCell('abcdef'), createCell('U')]])],
      4.5,
    );

    expect(fragments.map(({ cellFrames }) => cellFrames.length)).toEqual([2, 2]);
  });
});

describe('any content', () => {
  const text = fc.stringMatching(/^[a-z]{1,14}$/);
  const columnCount = fc.constantFrom<ColumnCount>(1, 2, 3);
  const keepAttrs = fc.record({
    keepTogether: fc.boolean(),
    keepWithNext: fc.boolean(),
    hasBottomBorder: fc.boolean(),
  });
  const cell = fc
    .tuple(text, fc.integer({ min: 1, max: 3 }))
    .map((values) => createCell(...values));
  const node = fc.oneof<fc.Arbitrary<TopLevelNode>[]>(
    fc.tuple(text, keepAttrs).map((values) => createLines(...values)),
    fc.tuple(text, fc.integer({ min: 1, max: 5 })).map((values) => createFloatedPicture(...values)),
    text.map(createTitle),
    fc
      .array(fc.array(cell, { maxLength: 3 }), { minLength: 1, maxLength: 4 })
      .map((rows) => createTable(rows)),
    fc.constantFrom(PAGE_BREAK, COLUMN_BREAK),
    columnCount.map(createSectionBreak),
  );
  const assertProperty = (check: (content: TopLevelNode[], count: ColumnCount) => void) =>
    fc.assert(fc.property(fc.array(node, { maxLength: 20 }), columnCount, check), {
      seed: 1,
      numRuns: 300,
    });

  test('every line is placed exactly once', () => {
    assertProperty((content, count) => {
      const placedText = paginateContent(content, 6.3, count).map(getFragmentText).join('');
      const sourceText = getPlainText(createRichText(content)).replace(/\s/g, '');

      expect([...placedText].sort()).toEqual([...sourceText].sort());
    });
  });

  test('every box lies within the page', () => {
    assertProperty((content, count) => {
      const clippedBoxes = paginateContent(content, 6.3, count).flatMap(({ boxes, top, flowTop }) =>
        boxes.filter((box) => box.top < flowTop || top + box.top - flowTop + box.height > 630.2),
      );

      expect(clippedBoxes).toEqual([]);
    });
  });

  test('no page is blank without a forced break', () => {
    assertProperty((content, count) => {
      const printedNodes = content.filter(
        (item) => item.type === 'sectionBreak' || getPlainText(item).trim(),
      );
      const pages = describePages([createLines('a'), ...printedNodes], 6.3, count);

      expect([...pages].filter((page) => !/[a-z]/.test(page ?? ''))).toEqual([]);
    });
  });
});
