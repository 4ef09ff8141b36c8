import { DEFAULT_LIST_INDENT_PT } from '@/lib/richText/attributes';
import { importBodyXml, writeParagraph } from '@/test/support/docxFiles';

function writeLevel(level: number, format: string, text: string, start = 1) {
  return `<w:lvl w:ilvl="${level}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/>
    <w:lvlText w:val="${text}"/><w:pPr><w:ind w:left="${720 * (level + 1)}" w:hanging="360"/></w:pPr></w:lvl>`;
}

function writeItem(text: string, level = 0, listId = 1) {
  return writeParagraph(
    text,
    `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`,
  );
}

/** List 1 uses `levels`, list 2 continues it, and list 3 restarts it. */
function importList(levels: string[], paragraphs: string[], styles = '') {
  const reference = '<w:abstractNumId w:val="0"/>';
  const numbering = `<w:abstractNum w:abstractNumId="0">${levels.join('')}</w:abstractNum>
    <w:num w:numId="1">${reference}</w:num><w:num w:numId="2">${reference}</w:num>
    <w:num w:numId="3">${reference}<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`;
  return importBodyXml(paragraphs.join(''), { parts: { numbering, styles } });
}

const DECIMAL = writeLevel(0, 'decimal', '%1.');

test('a list that starts at 46, with an options paragraph between items, reads 46, 47', async () => {
  const { text } = await importList(
    [writeLevel(0, 'decimal', '%1.', 46)],
    [writeItem('First'), writeParagraph('(a) 1 (b) 2'), writeItem('Second')],
  );

  expect(text).toBe('46. First\n(a) 1 (b) 2\n47. Second');
});

test('puts a paragraph that is indented under an item inside that item', async () => {
  const { nodes } = await importList(
    [DECIMAL],
    [writeItem('First'), writeParagraph('Options', '<w:ind w:left="720"/>'), writeItem('Second')],
  );

  expect(nodes).toMatchObject([
    { content: [{ content: [{}, { attrs: { indentPt: 0 } }] }, { content: [{}] }] },
  ]);
});

test("keeps a label close to its text in Word's indented lists", async () => {
  const { nodes } = await importList([DECIMAL], [writeItem('First')]);

  expect(nodes).toMatchObject([{ attrs: { indentPt: DEFAULT_LIST_INDENT_PT } }]);
});

test('restarts an inner level under each outer item', async () => {
  const { text } = await importList(
    [DECIMAL, writeLevel(1, 'lowerRoman', '(%2)')],
    [writeItem('A'), writeItem('B', 1), writeItem('C', 1), writeItem('D'), writeItem('E', 1)],
  );

  expect(text).toBe('1. A\n(i) B\n(ii) C\n2. D\n(i) E');
});

test('includes outer numbers in a multi-level label', async () => {
  const { text } = await importList(
    [writeLevel(0, 'decimal', 'Q%1', 3), writeLevel(1, 'decimal', '%1.%2')],
    [writeItem('A'), writeItem('B', 1)],
  );

  expect(text).toBe('Q3 A\n3.1 B');
});

test('continues across list instances until one restarts', async () => {
  const { text } = await importList(
    [DECIMAL],
    [writeItem('A'), writeItem('B', 0, 2), writeItem('C', 0, 3), writeItem('D', 0, 3)],
  );

  expect(text).toBe('1. A\n2. B\n1. C\n2. D');
});

test('continues numbering through table cells', async () => {
  const rows = ['A', 'B'].map((text) => `<w:tr><w:tc>${writeItem(text)}</w:tc></w:tr>`);

  const { text } = await importList([DECIMAL], [`<w:tbl>${rows.join('')}</w:tbl>`]);

  expect(text).toBe('1. A\n2. B');
});

test.each([
  ['upperLetter', 'B'],
  ['upperRoman', 'II'],
  ['hindiVowels', 'ख'],
  ['hindiNumbers', '२'],
])('keeps the %s label style', async (format, expectedLabel) => {
  const { text } = await importList([writeLevel(0, format, '%1)', 2)], [writeItem('Item')]);

  expect(text).toBe(`${expectedLabel}) Item`);
});

test('reports a label style that it replaces with digits', async () => {
  const { text, losses } = await importList(
    [writeLevel(0, 'ordinalText', '%1.')],
    [writeItem('Item')],
  );

  expect(text).toBe('1. Item');
  expect(losses).toEqual([{ kind: 'numberFormat', count: 1 }]);
});

test('keeps the number that a heading gets from its style', async () => {
  const style =
    '<w:style w:styleId="H"><w:name w:val="heading 2"/><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>';

  const { nodes } = await importList(
    [DECIMAL],
    [writeParagraph('Aim', '<w:pStyle w:val="H"/>')],
    style,
  );

  expect(nodes).toMatchObject([
    { type: 'heading', attrs: { level: 2 }, content: [{ text: '1. Aim' }] },
  ]);
});
