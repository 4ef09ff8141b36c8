import JSZip from 'jszip';

import { readAllRows } from '@/dev/cli/describeFile';
import {
  createFilteredWorkbook,
  createPresentation,
  createWorkbook,
} from '@/dev/files/sampleOfficeFiles';
import { createMarkRows, createRemarkRows } from '@/dev/files/sampleTexts';
import { readWorkbook } from '@/lib/reader/readWorkbook';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readFirstSheet(rows: unknown[][], locale = 'en-IN') {
  const [sheet] = await readWorkbook(createWorkbook({ Marks: rows }), locale);
  return sheet;
}

async function readEditedWorkbook(
  rows: unknown[][],
  path: string,
  editXml: (xml: string) => string,
) {
  const zip = await JSZip.loadAsync(createWorkbook({ Marks: rows }));
  zip.file(path, editXml(await zip.file(path).async('string')));
  return readWorkbook(await zip.generateAsync({ type: 'uint8array' }));
}

test.each([
  ['0.0%', 0.875, '87.5%'],
  ['000', 7, '007'],
  ['0.00', 1.005, '1.01'],
  ['dd.mm.yyyy', 46000, '09.12.2025'],
  ['mm:ss.0', 61.5 / 86_400, '01:01.5'],
  ['₹#,##,##0', 12345, '₹12,345'],
  ['0 "अंक"', 5, '5 अंक'],
  ['# ?/?', 1.5, '1 1/2'],
])('applies the number format %s', async (format, value, expected) => {
  const sheet = await readFirstSheet([[{ t: 'n', v: value, z: format }]]);

  expect(await readAllRows(sheet)).toEqual([[expected]]);
});

test.each([
  ['en-IN', '09/12/2025'],
  ['en-US', '12/9/2025'],
])('shows a short date in the order of %s', async (locale, expected) => {
  const sheet = await readFirstSheet([[{ t: 'n', v: 46000, z: 'm/d/yy' }]], locale);

  expect(await readAllRows(sheet)).toEqual([[expected]]);
});

test.each([
  ['en-IN', '12,34,567.50'],
  ['en-US', '1,234,567.50'],
])('groups digits as %s does', async (locale, expected) => {
  const sheet = await readFirstSheet([[{ t: 'n', v: 1234567.5, z: '#,##0.00' }]], locale);

  expect(await readAllRows(sheet)).toEqual([[expected]]);
});

test('keeps the position of a table that does not start at A1', async () => {
  expect(await readAllRows(await readFirstSheet([[], [null, 'सुविधा']]))).toEqual([
    ['', ''],
    ['', 'सुविधा'],
  ]);
});

test('parses only the first rows of a long sheet at first', async () => {
  const { rows } = await (await readFirstSheet(createMarkRows(1000))).readFirstRows();

  expect(rows.length).toBeGreaterThan(100);
  expect(rows.length).toBeLessThan(500);
});

test('reads every row across chunks', async () => {
  const rows = createMarkRows(1000);

  expect(await readAllRows(await readFirstSheet(rows))).toEqual(rows.map((row) => row.map(String)));
});

test('reads distinct strings across chunks', async () => {
  const rows = createRemarkRows(600);

  expect(await readAllRows(await readFirstSheet(rows))).toEqual(rows.map((row) => row.map(String)));
});

test('reads a shared string that a formula gave', async () => {
  const [sheet] = await readEditedWorkbook([['Pass', 'Fail', 'Pass']], SHEET_PATH, (xml) =>
    xml.replace('<v>1</v>', '<f>IF(1&gt;2,"Pass","Fail")</f><v>1</v>'),
  );

  expect(await readAllRows(sheet)).toEqual([['Pass', 'Fail', 'Pass']]);
});

test('counts an empty shared string', async () => {
  const [sheet] = await readEditedWorkbook([['a', 'b']], 'xl/sharedStrings.xml', (xml) =>
    xml.replace('<si><t>a</t></si>', '<si/>'),
  );

  expect(await readAllRows(sheet)).toEqual([['', 'b']]);
});

test('leaves out a macro module', async () => {
  const sheets = await readEditedWorkbook([['a']], 'xl/workbook.xml', (xml) =>
    xml.replace('</sheets>', '<sheet name="Module" sheetId="2" r:id=""/></sheets>'),
  );

  expect(sheets.map((sheet) => sheet.name)).toEqual(['Marks']);
});

test('leaves out hidden sheets', async () => {
  const sheets = await readWorkbook(
    createWorkbook({ Key: [['secret']], Marks: [['shown']] }, ['Key']),
  );

  expect(await Promise.all(sheets.map(readAllRows))).toEqual([[['shown']]]);
});

test('reads past hidden rows to the first visible one', async () => {
  const workbook = createFilteredWorkbook(createMarkRows(1000), (index) => index !== 700, 2);
  const [sheet] = await readWorkbook(workbook);

  const { rows, hidden } = await sheet.readFirstRows();

  expect([...rows.keys()].filter((index) => !hidden.rows.has(index))).toEqual([700]);
});

test('reads a range of hidden columns as LibreOffice writes it', async () => {
  const columns = '<col hidden="false" max="1" min="1"/><col hidden="true" max="3" min="2"/>';
  const [sheet] = await readEditedWorkbook([['a']], SHEET_PATH, (xml) =>
    xml.replace('<sheetData>', `<cols>${columns}</cols><sheetData>`),
  );

  expect((await sheet.readFirstRows()).hidden.columns).toEqual(new Set([1, 2]));
});

test('refuses a worksheet that was cut short', async () => {
  const [sheet] = await readEditedWorkbook(createMarkRows(10), SHEET_PATH, (xml) =>
    xml.slice(0, -500),
  );

  await expect(sheet.readFirstRows()).rejects.toMatchObject({ code: 'corrupt' });
});

test('refuses a presentation that is named as a workbook', async () => {
  await expect(readWorkbook(await createPresentation([]))).rejects.toMatchObject({
    code: 'wrongFormat',
  });
});
