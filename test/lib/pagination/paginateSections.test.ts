import fc from 'fast-check';

import {
  createHeading,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { ColumnCount, ParagraphAttrs, TopLevelNode } from '@/lib/richText/types';
import {
  describePages,
  getFragmentText,
  LINE_HEIGHT,
  paginateContent,
} from '@/test/support/pagination';

const NO_SPACING = { spaceBeforePt: 0, spaceAfterPt: 0 };
const KEPT = { keepTogether: true, keepWithNext: true };
const PAGE_BREAK = { type: 'pageBreak' } as const;
const COLUMN_BREAK = { type: 'columnBreak' } as const;

const createLines = (text: string, attrs: Partial<ParagraphAttrs> = {}) =>
  createParagraph(text, { ...NO_SPACING, ...attrs });
const createTitle = (text: string) => createHeading(2, text, NO_SPACING);
const createQuestion = (text: string) =>
  createOrderedList([[createLines(text, { keepTogether: true })]]);
const createCell = (text: string, rowspan = 1) => createTableCell([createLines(text)], 1, rowspan);
const createSectionBreak = (columns: ColumnCount) =>
  ({ type: 'sectionBreak', attrs: { columns } }) as const;
const createFloatedPicture = (text: string, heightPt: number) =>
  createParagraph(
    [{ type: 'picture', attrs: { filePath: 'a.png', widthPt: 9, heightPt, wrap: 'left' } }, text],
    NO_SPACING,
  );

describe('lines', () => {
  test('content that exactly fills a page makes one page', () => {
    expect(describePages([createLines('abcde')], 5)).toEqual(['abcde']);
  });

  test('a paragraph continues in the next column, then on the next page', () => {
    expect(describePages([createLines('abcdefgh')], 3, 2)).toEqual(['abc|def', 'gh']);
  });

  test('a first line is not left alone at the bottom', () => {
    expect(describePages([createLines('abcd'), createLines('WXYZ')], 5)).toEqual(['abcd', 'WXYZ']);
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

describe('keep rules', () => {
  test('a chain that fits in a column moves whole', () => {
    const content = [createLines('ab'), createLines('QR', KEPT), createLines('ST')];

    expect(describePages(content, 5)).toEqual(['ab', 'QRST']);
  });

  test('a chain taller than a column starts where it is', () => {
    const chain = [...'QRSTUVW'].map((text) => createLines(text, KEPT));

    expect(describePages([createLines('ab'), ...chain], 5)).toEqual(['abQRS', 'TUVW']);
  });

  test('a kept paragraph taller than a column splits between lines', () => {
    expect(describePages([createLines('a'), createLines('QRSTUVW', KEPT)], 5)).toEqual([
      'aQRST',
      'UVW',
    ]);
  });

  test('a heading is not left last before a paragraph taller than a column', () => {
    const content = [createLines('abc'), createTitle('H'), createLines('qrstuvw', KEPT)];

    expect(describePages(content, 5)).toEqual(['abc', 'Hqrst', 'uvw']);
  });

  test('a heading is not left with only its instructions', () => {
    const content = [
      createLines('abc'),
      createTitle('H'),
      createLines('I', KEPT),
      createLines('qrstuvw', KEPT),
    ];

    expect(describePages(content, 5)).toEqual(['abc', 'HIqrs', 'tuvw']);
  });

  test('a question that fits a column only without its heading stays whole', () => {
    const content = [createLines('a'), createTitle('H'), createLines('I', KEPT)];

    expect(describePages([...content, createQuestion('qrstu')], 5)).toEqual(['aHI', 'qrstu']);
  });

  test('a question taller than a column starts under its heading', () => {
    const content = [createTitle('H'), createLines('I', KEPT), createQuestion('qrstuv')];

    expect(describePages(content, 5)).toEqual(['HIqrs', 'tuv']);
  });

  test('a question splits where keeping it whole would leave its heading last', () => {
    expect(describePages([createTitle('H'), createQuestion('qrstu')], 5)).toEqual(['Hqrs', 'tu']);
  });

  test('a heading before a section break moves to the page of its text', () => {
    const content = [
      createLines('abcd'),
      createTitle('H'),
      createSectionBreak(2),
      createLines('wxyz'),
    ];

    expect(describePages(content, 5.5)).toEqual(['abcd', 'H/wxyz']);
  });

  test('a float moves to the next page with the text beside it', () => {
    const content = [createLines('abc'), createFloatedPicture('P', 3), createLines('Q')];

    expect(describePages(content, 5)).toEqual(['abc', 'PQ']);
  });

  test('an answer space taller than a page continues on the next', () => {
    const attrs = { style: 'lines', heightPt: 20 * 24, keepWithNext: false } as const;
    const fragments = paginateContent([{ type: 'answerSpace', attrs }], 5);

    expect(fragments.map(({ boxes }) => boxes.length)).toEqual([15, 5]);
  });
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
