import type { Page } from '@playwright/test';
import { Document, FootnoteReferenceRun, Header, Packer, Paragraph, TextRun } from 'docx';
import { latexToMath, Math as OfficeMath } from 'docx/math';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { readPreviewPageCount, selectExportFormat } from '@/dev/browser/previewPage';
import { DOCX_MIME_TYPE } from '@/lib/docx/mimeType';

import type { ScreenshotScenarios } from './scenario';

const IMPORT_TIMEOUT_MS = 120_000;

/** A paper with a header, a footnote and coloured text, none of which imports as it is. */
function createWordFile(questionCount: number): Promise<Buffer> {
  const questions = Array.from(
    { length: questionCount },
    (_, index) =>
      new Paragraph({
        children: [
          new TextRun('Solve '),
          new OfficeMath({ children: latexToMath(`x^2=${index + 2}`) }),
        ],
      }),
  );
  const instruction = new Paragraph({
    children: [
      new TextRun({ text: 'Answer every question.', color: 'C00000' }),
      new FootnoteReferenceRun(1),
    ],
  });
  const header = new Header({ children: [new Paragraph('Riverside Public School')] });
  return Packer.toBuffer(
    new Document({
      footnotes: { 1: { children: [new Paragraph('Calculators are not allowed.')] } },
      sections: [{ headers: { default: header }, children: [instruction, ...questions] }],
    }),
  );
}

async function importFile(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Import DOCX'),
  ]);
  await chooser.setFiles({ name: 'Half-yearly exam 2026.docx', mimeType: DOCX_MIME_TYPE, buffer });
}

export const scenarios: ScreenshotScenarios = {
  list: async (page, captureScreenshot) => {
    await openApp(page, { path: '/documents', seed: 'sample' });
    const menuButton = page.getByRole('button', { name: /^More actions for/ }).first();
    await menuButton.waitFor();
    await captureScreenshot('documents-list');
    await page.getByRole('searchbox').fill('photosynthesis');
    await captureScreenshot('documents-no-results');
    await page.getByRole('searchbox').fill('');
    await menuButton.tap();
    await captureScreenshot('documents-menu');
    await tapButton(page, 'Rename');
    await captureScreenshot('documents-rename');
    await tapButton(page, 'Close');
    await menuButton.tap();
    await tapButton(page, 'Export');
    await readPreviewPageCount(page);
    await selectExportFormat(page, 'docx');
    await captureScreenshot('documents-export');
  },

  import: async (page, captureScreenshot) => {
    await openApp(page, { path: '/documents' });
    await page.getByRole('button', { name: 'New document' }).waitFor();
    await captureScreenshot('documents-empty');

    const wordFile = await createWordFile(12);
    await importFile(page, wordFile.subarray(0, 2000));
    await page.getByText("Can't open this file").waitFor({ timeout: IMPORT_TIMEOUT_MS });
    await captureScreenshot('documents-import-failed');
    await tapButton(page, 'Close');

    await importFile(page, wordFile);
    await page.getByText('Document imported').waitFor();
    await captureScreenshot('documents-import-result');
    await tapButton(page, 'Details');
    await captureScreenshot('documents-import-losses');
    await tapButton(page, 'Done');
    await tapButton(page, 'Close');

    await importFile(page, await createWordFile(30_000));
    await page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
    await captureScreenshot('documents-import-progress');
  },
};
