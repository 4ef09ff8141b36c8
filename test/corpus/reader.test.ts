import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { utils } from 'xlsx';

import { describeFile, readAllRows } from '@/dev/cli/describeFile';
import { searchPages } from '@/lib/reader/pdfSearch';
import { readWorkbook } from '@/lib/reader/readWorkbook';

const CORPUS_DIRECTORY = String(process.env.CORPUS_DIR);
const manifest = JSON.parse(readFileSync(path.join(CORPUS_DIRECTORY, 'manifest.json'), 'utf8'));

function listFiles(directoryName: string) {
  return manifest.files
    .filter((file) => file.path.startsWith(`${directoryName}/`))
    .map((file) => ({ ...file, filePath: path.join(CORPUS_DIRECTORY, file.path) }));
}

test.each(listFiles('csv'))(
  '$path gives its rows, unless it is not Unicode',
  async ({ filePath, expected }) => {
    expect(await describeFile(filePath)).toMatchObject(
      expected.encoding.startsWith('utf')
        ? { sheets: [{ rows: expected.rows }] }
        : { code: 'notUnicode' },
    );
  },
);

test.each(listFiles('xlsx'))(
  '$path gives its sheets and displayed values',
  async ({ filePath, expected }) => {
    const sheets = await readWorkbook(new Uint8Array(readFileSync(filePath)), 'en-US');

    expect(sheets.map((sheet) => sheet.name)).toEqual(expected.sheetNames);
    for (const { sheet, cell, displayed } of expected.cells) {
      const rows = await readAllRows(sheets[expected.sheetNames.indexOf(sheet)]);
      const { r: rowIndex, c: columnIndex } = utils.decode_cell(cell);
      expect(rows[rowIndex][columnIndex]).toBe(displayed);
    }
  },
);

test.each(listFiles('pptx'))('$path gives its slides in order', async ({ filePath, expected }) => {
  const { slides } = await describeFile(filePath);

  expect(slides.map(({ texts }) => texts[0] ?? null)).toEqual(expected.firstTexts);
});

test.each(listFiles('legacy'))('$path is left to another app', async ({ filePath }) => {
  expect(await describeFile(filePath)).toEqual({ kind: 'legacy' });
});

test.each(listFiles('pdf'))(
  '$path gives its search hits on each page',
  ({ filePath, password = '', expected }) => {
    const scriptPath = path.join(__dirname, 'printPdfPageTexts.ts');
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', scriptPath, filePath, password],
      { stdio: 'pipe' },
    );

    const hitsPerPage = JSON.parse(String(output)).map(
      (text) => searchPages([text], expected.searchTerm).length,
    );

    expect(hitsPerPage).toEqual(expected.hitsPerPage);
  },
);
