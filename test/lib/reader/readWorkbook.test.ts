import JSZip from 'jszip';

import { readAllRows } from '@/dev/cli/describeFile';
import { createPresentation, createWorkbook } from '@/dev/files/sampleOfficeFiles';
import { createMarkRows } from '@/dev/files/sampleTexts';
import { readWorkbook } from '@/lib/reader/readWorkbook';

async function readFirstSheet(rows: unknown[][], locale = 'en-IN') {
  const [sheet] = await readWorkbook(createWorkbook({ Marks: rows }), locale);
  return sheet;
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

test('leaves out hidden sheets', async () => {
  const sheets = await readWorkbook(
    createWorkbook({ Key: [['secret']], Marks: [['shown']] }, ['Key']),
  );

  expect(await Promise.all(sheets.map(readAllRows))).toEqual([[['shown']]]);
});

test('refuses a worksheet that was cut short', async () => {
  const path = 'xl/worksheets/sheet1.xml';
  const zip = await JSZip.loadAsync(createWorkbook({ Marks: createMarkRows(10) }));
  zip.file(path, (await zip.file(path).async('string')).slice(0, -500));

  const [sheet] = await readWorkbook(await zip.generateAsync({ type: 'uint8array' }));

  await expect(sheet.readFirstRows()).rejects.toMatchObject({ code: 'corrupt' });
});

test('refuses a presentation that is named as a workbook', async () => {
  await expect(readWorkbook(await createPresentation([]))).rejects.toMatchObject({
    code: 'wrongFormat',
  });
});
