import { TYPED_OUTLINE } from '@/dev/files/sampleQuestions';
import {
  assignLevels,
  buildSubtrees,
  removeOutlineItem,
  shiftItem,
  suggestTopLevel,
} from '@/lib/syllabus/outlineTree';
import { parseOutline } from '@/lib/syllabus/parseOutline';

function formatRows(rows) {
  return rows.map(({ depth, name }) => '>'.repeat(depth) + name);
}

function readRows(text: string, parentLevel = null) {
  const items = parseOutline(text);
  return assignLevels(items, suggestTopLevel(items, parentLevel));
}

test.each([
  'Algebra\n  Polynomials\n    Zeroes\nGeometry',
  'Algebra\r\n\tPolynomials\r\n\r\n\t\tZeroes\r\n Geometry',
  '1. Algebra\n1.1 Polynomials\n1.1.1 Zeroes\n2. Geometry',
  'I. Algebra\n1) Polynomials\n(a) Zeroes\nII. Geometry',
  'Unit 1: Algebra\nChapter 2 - Polynomials\n• Zeroes\nUNIT II Geometry',
  '## **Algebra**\n- Polynomials\n  - Zeroes\n## Geometry',
])('nests the outline %j', (text) => {
  expect(formatRows(parseOutline(text))).toEqual([
    'Algebra',
    '>Polynomials',
    '>>Zeroes',
    'Geometry',
  ]);
});

test.each(['(15)', '[15 periods]', '- 15 periods', '(15) Periods', '\t15', '(१५)'])(
  'reads %j as periods',
  (label) => {
    expect(parseOutline(`Triangles ${label}`)).toMatchObject([
      { name: 'Triangles', plannedPeriods: 15 },
    ]);
  },
);

test.each(['The revolt (1857)', 'Numbers up to 100', '3D shapes', 'Class 10', 'Chapter 4'])(
  'keeps the number in %j',
  (name) => {
    expect(parseOutline(name)).toMatchObject([{ name, plannedPeriods: 0 }]);
  },
);

test('takes levels from the words of the outline', () => {
  expect(
    readRows(TYPED_OUTLINE)
      .slice(0, 5)
      .map(({ level }) => level),
  ).toEqual(['class', 'subject', 'unit', 'chapter', 'topic']);
});

test('reads a flat list under a subject as chapters', () => {
  expect(readRows('Light\nSound', 'subject')).toMatchObject([
    { level: 'chapter' },
    { level: 'chapter' },
  ]);
});

test('keeps items that are nested below a topic as topics', () => {
  expect(formatRows(readRows('Mirrors\n  Concave\nLenses', 'chapter'))).toEqual([
    'Mirrors',
    'Concave',
    'Lenses',
  ]);
});

test('builds a subtree for each outermost row', () => {
  expect(buildSubtrees(readRows('Light\n  Mirrors\nSound'))).toMatchObject([
    { name: 'Light', children: [{ name: 'Mirrors' }] },
    { name: 'Sound', children: [] },
  ]);
});

test('moves an item in with its children', () => {
  expect(formatRows(shiftItem(parseOutline('Light\nLenses\n  Convex\nSound'), 1, 1))).toEqual([
    'Light',
    '>Lenses',
    '>>Convex',
    'Sound',
  ]);
});

test('keeps the children of a removed item', () => {
  expect(formatRows(removeOutlineItem(parseOutline('Syllabus\n  Light\n  Sound'), 0))).toEqual([
    'Light',
    'Sound',
  ]);
});

test.each(['CH4 and its uses', '3 Dimensional shapes'])('keeps all of the name %j', (name) => {
  expect(parseOutline(`Revision\n${name}`)[1].name).toBe(name);
});

test('reads a number with no space after it, and periods before a full stop', () => {
  expect(parseOutline('2. Geometry\n2.1Triangles (15).')[1]).toMatchObject({
    name: 'Triangles',
    plannedPeriods: 15,
    depth: 1,
  });
});
