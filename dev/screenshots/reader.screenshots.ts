import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  Document,
  ImageRun,
  Math as OfficeMath,
  MathFraction,
  MathRun,
  Packer,
  Paragraph,
  TextRun,
} from 'docx';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { delayFileReads, pickReaderFile, searchPdf } from '@/dev/browser/toolPages';
import {
  createFilteredWorkbook,
  createPresentation,
  createWorkbook,
  LESSON_SLIDES,
} from '@/dev/files/sampleOfficeFiles';
import { createSamplePdf, NOTES_PAGES } from '@/dev/files/samplePdf';
import { createMarkRows, MEETING_NOTES } from '@/dev/files/sampleTexts';

import type { ScreenshotScenarios } from './scenario';

const HIGHLIGHT_TIMEOUT_MS = 1000;
const LONG_FILE_NAME =
  'कक्षा 10 अर्धवार्षिक परीक्षा, consolidated marks of all sections (final) v3.xlsx';
const PICTURE_BYTES = readFileSync(path.join(__dirname, '../../assets/icon.png'));

function createWorksheetDocx(): Promise<Uint8Array> {
  const fraction = new MathFraction({
    numerator: [new MathRun('x+1')],
    denominator: [new MathRun('3')],
  });
  const picture = new ImageRun({
    type: 'png',
    data: PICTURE_BYTES,
    transformation: { width: 160, height: 160 },
  });
  const children = [
    new Paragraph({ text: 'Linear equations', heading: 'Heading1' }),
    new Paragraph({
      children: [
        new TextRun('Solve '),
        new OfficeMath({ children: [fraction, new MathRun('=5')] }),
        new TextRun({ text: ' Answer: x = 14', vanish: true }),
      ],
    }),
    new Paragraph({ children: [picture] }),
  ];
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}

export const scenarios: ScreenshotScenarios = {
  pdf: async (page, captureScreenshot) => {
    await openApp(page, { path: '/files' });
    await captureScreenshot('reader-empty');
    await pickReaderFile(page, 'Light, chapter notes.pdf', createSamplePdf(NOTES_PAGES));
    await page.locator('canvas[aria-busy=false]').first().waitFor();
    await captureScreenshot('reader-pdf');
    await tapButton(page, 'Page 1 of 3');
    await captureScreenshot('reader-pdf-go-to-page');
    await tapButton(page, 'Close');
    await searchPdf(page, 'mirror');
    await page.getByText('4 matches').waitFor();
    await captureScreenshot('reader-pdf-matches');
    await tapButton(page, 'Previous match');
    await page.waitForTimeout(HIGHLIGHT_TIMEOUT_MS);
    await captureScreenshot('reader-pdf-match');
    await page.getByRole('searchbox').fill('prism');
    await captureScreenshot('reader-pdf-no-matches');
    await page.getByRole('searchbox').fill('दर्पण');
    await captureScreenshot('reader-pdf-no-matches-hindi');
    await tapButton(page, 'Back');

    await pickReaderFile(page, 'Scan 0042.pdf', createSamplePdf([[]]));
    await searchPdf(page, 'light');
    await page.getByText(/no text to search/).waitFor();
    await captureScreenshot('reader-pdf-no-text');
    await tapButton(page, 'Back');

    await pickReaderFile(page, 'Term paper.pdf', createSamplePdf(NOTES_PAGES, { isLocked: true }));
    await page.getByLabel('Password').fill('guess');
    await captureScreenshot('reader-pdf-password');
    await tapButton(page, 'Open');
    await page.getByText(/didn't work/).waitFor();
    await captureScreenshot('reader-pdf-password-wrong');
  },

  loading: async (page, captureScreenshot) => {
    await openApp(page, { path: '/files' });
    await delayFileReads(page);
    await pickReaderFile(page, 'Light.pdf', createSamplePdf(NOTES_PAGES));
    await captureScreenshot('reader-opening');
    await searchPdf(page, 'mirror');
    await captureScreenshot('reader-pdf-extracting');
  },

  office: async (page, captureScreenshot) => {
    async function captureFile(
      screenshotName: string,
      fileName: string,
      content: Uint8Array | string,
      expectedText: string,
    ): Promise<void> {
      await pickReaderFile(page, fileName, content);
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      await captureScreenshot(screenshotName);
      await tapButton(page, 'Back');
    }

    await openApp(page, { path: '/files' });
    const workbook = createWorkbook({
      '10 A': [['Half-yearly examination, class 10 A'], ...createMarkRows(40)],
      '10 B': createMarkRows(38),
      Notes: [],
    });
    await pickReaderFile(page, 'Half-yearly marks.XLSX', workbook);
    await tapButton(page, 'B4: Diya Iyer');
    await captureScreenshot('reader-sheet');
    await tapButton(page, /^E14:/);
    await captureScreenshot('reader-sheet-scrolled');
    await page.getByRole('radio', { name: 'Notes' }).tap();
    await captureScreenshot('reader-sheet-empty');
    await tapButton(page, 'Back');

    const filteredWorkbook = createFilteredWorkbook(
      createMarkRows(8),
      (index) => index % 3 === 2,
      2,
    );
    await captureFile('reader-sheet-hidden', LONG_FILE_NAME, filteredWorkbook, 'Aarav');
    const presentation = await createPresentation(LESSON_SLIDES, PICTURE_BYTES);
    await captureFile('reader-slides', 'Photosynthesis.pptx', presentation, 'The starch test');
    await captureFile('reader-text', 'Staff meeting.txt', MEETING_NOTES, 'science exhibition');
    await captureFile('reader-legacy', 'Circular 2009.doc', 'DOC', 'Open in another app');
    await captureFile('reader-unsupported', 'Assembly.mp3', 'ID3', 'Open in another app');
    await captureFile('reader-backup', 'Chalkleaf backup 2027-01-13.tar', 'tar', 'Go to Backup');
    await captureFile('reader-too-large', 'Log.txt', 'a'.repeat(6_000_000), 'larger than');
    await captureFile('reader-corrupt', 'Timetable.xlsx', workbook.subarray(0, 900), 'incomplete');
    await pickReaderFile(page, 'Worksheet 3.docx', await createWorksheetDocx());
    await page.getByText('Linear').filter({ visible: true }).first().waitFor();
    await captureScreenshot('reader-docx');
    await tapButton(page, 'Details');
    await captureScreenshot('reader-docx-hidden-text');
    await tapButton(page, 'Done');
    await tapButton(page, 'Back');
    await captureScreenshot('reader-recent');
    await tapButton(page, 'More actions for Staff meeting.txt');
    await captureScreenshot('reader-recent-menu');
    await tapButton(page, 'Rename');
    await captureScreenshot('reader-recent-rename');
    await tapButton(page, 'Close');
    await tapButton(page, `More actions for ${LONG_FILE_NAME}`);
    await tapButton(page, 'Remove from recent files');
    await captureScreenshot('reader-recent-remove');
  },
};
