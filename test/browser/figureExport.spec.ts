import { expect, test, type Page } from '@playwright/test';

import { openApp } from '@/dev/browser/appPage';
import {
  readPreviewPageCount,
  selectExportFormat,
  sharePreviewFile,
} from '@/dev/browser/previewPage';

import { openPdf } from './support/readPdf';

const MAX_FILE_SIZE_BYTES = 5_000_000;

async function openPreview(page: Page, paperId: string) {
  await openApp(page, { path: `/papers/${paperId}/preview`, seed: paperId });
  return readPreviewPageCount(page);
}

/** Equations are the only filled curves: rules are strokes or rectangles, and text is glyphs. */
async function inspectPdf(bytes: Buffer) {
  const { OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await openPdf(bytes);
  const counts = { pageCount: pdf.numPages, imageCount: 0, outlineCount: 0 };
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { fnArray, argsArray } = await (await pdf.getPage(pageNumber)).getOperatorList();
    counts.imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
    counts.outlineCount += argsArray
      .filter((_, index) => fnArray[index] === OPS.constructPath)
      .filter(
        ([paintOperator, [path]]) => paintOperator !== OPS.stroke && path?.length > 50,
      ).length;
  }
  return counts;
}

test('the PDF has every figure, vector equations and the page count of the preview', async ({
  page,
}) => {
  const pageCount = await openPreview(page, 'geometry');

  const counts = await inspectPdf((await sharePreviewFile(page)).bytes);

  expect(counts).toMatchObject({ pageCount, imageCount: 6 });
  expect(counts.outlineCount).toBeGreaterThan(40);
});

test('a paper with ten full-width photos exports in under 5 MB', async ({ page }) => {
  test.slow();
  await openPreview(page, 'photos');

  const pdf = await sharePreviewFile(page);
  await selectExportFormat(page, 'docx');
  const docx = await sharePreviewFile(page);

  expect((await inspectPdf(pdf.bytes)).imageCount).toBe(10);
  expect(pdf.bytes.length).toBeLessThan(MAX_FILE_SIZE_BYTES);
  expect(docx.bytes.length).toBeLessThan(MAX_FILE_SIZE_BYTES);
});
