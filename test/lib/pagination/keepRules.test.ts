import fc from 'fast-check';

import { createOrderedList } from '@/lib/richText/builders';
import {
  createFloatedPicture,
  createLines,
  createSectionBreak,
  createTitle,
  describePages,
  paginateContent,
} from '@/test/support/pagination';

const KEPT = { keepTogether: true, keepWithNext: true };

const createQuestion = (text: string) =>
  createOrderedList([[createLines(text, { keepTogether: true })]]);

describe('at full size', () => {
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

describe('a question taller than a column', () => {
  const createKeptLines = (text: string) => [...text].map((line) => createLines(line, KEPT));

  test('does not leave its first paragraph alone', () => {
    const question = createOrderedList([createKeptLines('Qrstuv')]);

    expect(describePages([createLines('abcd'), question], 5)).toEqual(['abcd', 'Qrstu', 'v']);
  });

  test('does not end a page with OR', () => {
    const separator = createLines('O', { ...KEPT, align: 'center' });
    const blocks = [...createKeptLines('Qrst'), separator, ...createKeptLines('uv')];

    expect(describePages([createOrderedList([blocks])], 5)).toEqual(['Qrst', 'Ouv']);
  });

  test('breaks between parts that are list items', () => {
    const parts = createOrderedList([createKeptLines('Aaa'), createKeptLines('Bbb')]);
    const question = createOrderedList([[createLines('Q', KEPT), parts]]);

    expect(describePages([question], 6)).toEqual(['QAaa', 'Bbb']);
  });

  test('breaks between parts that have typed labels', () => {
    const parts = ['Aa', 'Bb', 'Cc'].flatMap(([stem, options]) => [
      createLines(stem, { ...KEPT, indentPt: 24, firstLineIndentPt: -24 }),
      createLines(options, { ...KEPT, indentPt: 24 }),
    ]);

    expect(describePages([createOrderedList([parts])], 5)).toEqual(['AaBb', 'Cc']);
  });
});

describe('when a column of 10 lines may shrink to 80%', () => {
  const OPTIONS = { minColumnScale: 0.8 };
  const FULL_QUESTION = createQuestion('0123456789');
  const describeShrunkPages = (content) => describePages(content, 10, 1, OPTIONS);
  const listScales = (content) =>
    paginateContent(content, 10, 1, OPTIONS).map(({ scale }) => scale);

  test('a question that fills it stays whole under a bare heading', () => {
    expect(describeShrunkPages([createTitle('H'), FULL_QUESTION])).toEqual(['H0123456789']);
  });

  test('a heading and its instructions move with a question that fills it', () => {
    const content = [createLines('abcde'), createTitle('H'), createLines('I', KEPT), FULL_QUESTION];

    expect(describeShrunkPages(content)).toEqual(['abcde', 'HI0123456789']);
  });

  test('only that column shrinks, and no more than it must', () => {
    const content = [createLines('abcde'), createTitle('H'), FULL_QUESTION, createLines('z')];

    expect(listScales(content)).toEqual([1, 10 / 11, 1]);
  });

  test('graph squares never shrink', () => {
    const grid = {
      type: 'answerSpace',
      attrs: { style: 'grid', heightPt: 666, keepWithNext: false },
    };
    const content = [createTitle('H'), createOrderedList([[createLines('Q', KEPT), grid]])];

    expect(listScales(content)).toEqual([1, 1]);
  });

  test('a figure never shrinks', () => {
    const attrs = { figureId: 'segment', widthPt: 142, heightPt: 20, wrap: 'inline' };
    const paragraph = createLines('0123456789', { keepTogether: true });
    paragraph.content.push({ type: 'figure', attrs });

    expect(listScales([createTitle('H'), createOrderedList([[paragraph]])])).toEqual([1, 1]);
  });

  test('a short header is not left alone on the first page', () => {
    expect(describeShrunkPages([createLines('ab'), FULL_QUESTION])).toEqual(['ab0123456789']);
  });

  test('a column under a long header does not shrink to take one more question', () => {
    const questions = ['QR', 'ST'].map(createQuestion);
    const content = [createLines('abcdef'), createSectionBreak(2), ...questions];

    expect(describeShrunkPages(content)).toEqual(['abcdef/QR|ST']);
  });

  test('a question taller than it still splits', () => {
    expect(describeShrunkPages([createQuestion('0123456789X')])).toEqual(['012345678', '9X']);
  });

  test('every column of any paper ends with a whole question', () => {
    const lineCounts = fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 4 });
    const createSection = (counts) => [
      createTitle('H'),
      createLines('I', KEPT),
      ...counts.map((count) => createQuestion('.'.padStart(count, 'q'))),
    ];
    const property = fc.property(
      fc.array(lineCounts, { minLength: 1 }),
      fc.constantFrom(1, 2),
      (sections, columnCount) => {
        const pages = describePages(sections.flatMap(createSection), 10, columnCount, OPTIONS);

        expect(
          pages
            .join('|')
            .split('|')
            .filter((column) => !column.endsWith('.')),
        ).toEqual([]);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a page break after the shrunk column adds no blank page', () => {
    const content = [createTitle('H'), FULL_QUESTION, { type: 'pageBreak' }, createLines('z')];

    expect(describeShrunkPages(content)).toEqual(['H0123456789', 'z']);
  });
});
