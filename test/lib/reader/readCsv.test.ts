import fc from 'fast-check';

import { readAllRows } from '@/dev/cli/describeFile';
import { createRange } from '@/lib/common/createRange';
import { decodeText } from '@/lib/reader/decodeText';
import { readCsv } from '@/lib/reader/readCsv';

const CELLS = ['007', '3/4', '10-1', 'सुविधा'];

function readRows(text: string) {
  return readAllRows(readCsv(text));
}

describe.each([',', ';', '\t'])('with the delimiter %j', (delimiter) => {
  test.each(['\n', '\r\n', '\r'])('keeps cells as typed with the line end %j', async (lineEnd) => {
    expect(await readRows((CELLS.join(delimiter) + lineEnd).repeat(2))).toEqual([CELLS, CELLS]);
  });

  test('reads back any quoted table', async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'a1 ",;\t\n=क'), minLength: 1 });
    const quoteCell = (text: string) => `"${text.replaceAll('"', '""')}"`;

    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }), async (rows) => {
        expect(
          await readRows(rows.map((row) => row.map(quoteCell).join(delimiter)).join('\r\n')),
        ).toEqual(rows);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [
    'decimal commas',
    '1,5;2,5\n3,5;4,5',
    [
      ['1,5', '2,5'],
      ['3,5', '4,5'],
    ],
  ],
  [
    'a title above the header',
    'Marks, term 1\na;b\n1;2',
    [
      ['Marks, term 1', ''],
      ['a', 'b'],
      ['1', '2'],
    ],
  ],
  ['a space before a quoted cell', 'a, "b, c"', [['a', 'b, c']]],
  ['a declared delimiter', 'sep=;\na,b;c', [['a,b', 'c']]],
  [
    'a first cell named ID',
    'ID;P\n1;2',
    [
      ['ID', 'P'],
      ['1', '2'],
    ],
  ],
  ['markup and formulas', '<b>x</b>,=1+1,TRUE', [['<b>x</b>', '=1+1', 'TRUE']]],
  [
    'an inch mark',
    '5" nail,2\nscrew,3',
    [
      ['5" nail', '2'],
      ['screw', '3'],
    ],
  ],
  ['one semicolon in a single column', 'a\nb; c\nd', [['a'], ['b; c'], ['d']]],
  ['a blank line', 'a\n\nb', [['a'], [''], ['b']]],
])('reads %s', async (_description, text, expected) => {
  expect(await readRows(text)).toEqual(expected);
});

test('keeps row positions across chunks', async () => {
  const rows = createRange(2500).map((index) =>
    index % 7 === 5 ? ['', ''] : [String(index), 'two\nlines'],
  );
  const text = rows.map(([first, second]) => first && `${first},"${second}"`).join('\r\n');

  expect(await readRows(text)).toEqual(rows);
});

test('names the line of an unclosed quote', () => {
  expect(() => readCsv('a,b\r\n1,2\r\n"3,4\r\n5,6')).toThrow(
    expect.objectContaining({ code: 'unclosedQuote', values: { lineNumber: 3 } }),
  );
});

test.each([
  ['rows', 'a\n'.repeat(100_001)],
  ['columns', 'a,'.repeat(1001)],
  ['columns on one huge line', 'a,'.repeat(2_000_000)],
])('refuses too many %s', async (_description, text) => {
  await expect(async () => readRows(text)).rejects.toMatchObject({ code: 'sheetTooLarge' });
});

test.each(['utf8', 'utf16le'] as const)('drops the byte order mark of %s', (encoding) => {
  expect(decodeText(new Uint8Array(Buffer.from('\uFEFFसुविधा', encoding)))).toBe('सुविधा');
});

test.each(['latin1', 'utf16le'] as const)('refuses unmarked %s text', (encoding) => {
  expect(() => decodeText(new Uint8Array(Buffer.from('café', encoding)))).toThrow(
    expect.objectContaining({ code: 'notUnicode' }),
  );
});
