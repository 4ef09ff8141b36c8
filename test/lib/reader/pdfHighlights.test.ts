import { calculateHitQuads } from '@/lib/reader/pdfHighlights';
import { searchPages } from '@/lib/reader/pdfSearch';
import { joinTextItems } from '@/lib/reader/pdfText';

/** A 20 pt item whose characters are 10 pt wide. */
function createItem(str: string, fields = {}) {
  const transform = [20, 0, 0, 20, 100, 700];
  return { str, transform, width: 10 * str.length, height: 20, dir: 'ltr', ...fields };
}

function findQuads(query: string, ...items) {
  const { text, runs } = joinTextItems({ items, styles: {} });
  return calculateHitQuads(searchPages([text], query)[0], runs, ({ length }) => length);
}

test('covers only the matched part of a line', () => {
  expect(findQuads('lens', createItem('A lens bends'))).toEqual([
    { topLeft: [120, 718], topRight: [160, 718], bottomLeft: [120, 695], bottomRight: [160, 695] },
  ]);
});

test('covers both lines of a phrase that wraps', () => {
  const quads = findQuads(
    'focal length',
    createItem('The focal', { hasEOL: true }),
    createItem(' '),
    createItem('length is', { transform: [20, 0, 0, 20, 100, 670] }),
  );

  expect(quads.map((quad) => quad.bottomLeft)).toEqual([
    [140, 695],
    [100, 665],
  ]);
});

test('finds the run that follows a ligature', () => {
  const quads = findQuads(
    'x',
    createItem('ﬁﬁ'),
    createItem('x', { transform: [20, 0, 0, 20, 300, 700] }),
  );

  expect(quads).toMatchObject([{ bottomLeft: [300, 695], bottomRight: [310, 695] }]);
});

test('follows rotated text', () => {
  const [quad] = findQuads('lens', createItem('A lens', { transform: [0, 20, -20, 0, 100, 700] }));

  expect(quad).toMatchObject({ bottomLeft: [105, 720], topRight: [82, 760] });
});

test('starts right-to-left text at the right', () => {
  const [quad] = findQuads('نور', createItem('نور اور', { dir: 'rtl' }));

  expect(quad).toMatchObject({ bottomLeft: [140, 695], bottomRight: [170, 695] });
});
