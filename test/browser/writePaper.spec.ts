import { expect, test } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { readPreviewPageCount, sharePreviewFile } from '@/dev/browser/previewPage';
import { getField, tapRadio, typeInField } from '@/dev/browser/questionForm';

import { readPdfPageTexts } from './support/readPdf';

const MARKUP_STEM = '<script>alert(1)</script> a < b & c';

function removeSpaces(text: string) {
  return text.replace(/\s/g, '');
}

test('exports a paper that was typed before a reload', async ({ page }) => {
  test.slow();
  await openApp(page);
  await tapButton(page, 'Create');
  await tapButton(page, /^Blank paper/);
  await getField(page, 'Exam title').fill('Weekly test');
  await tapButton(page, 'Done');

  await tapButton(page, 'Add question to Section A');
  await tapRadio(page, 'MCQ');
  await page.keyboard.type('Which number is prime?');
  await typeInField(page, 'Option A', 'nine\nseventeen\ntwenty');
  await tapRadio(page, 'B is the answer');
  await tapButton(page, 'Save and add next');
  await expect(getField(page, 'Question')).toBeEmpty();
  await page.keyboard.type(MARKUP_STEM);
  await tapRadio(page, 'Short');
  await typeInField(page, 'Answer', 'Confidential');
  await getField(page, 'Marks').fill('2,5');
  await tapButton(page, 'Done');
  await expect(page.getByText(/^Saved/)).toBeVisible();

  await page.reload();
  await tapButton(page, 'Preview');
  await readPreviewPageCount(page);
  const { bytes } = await sharePreviewFile(page);

  const pdfText = removeSpaces((await readPdfPageTexts(bytes)).join(''));
  const expectedTexts = [
    'Weekly test',
    'Maximum marks: 3½',
    'Which number is prime?',
    '(A) nine (B) seventeen (C) twenty',
    MARKUP_STEM,
  ];
  for (const text of expectedTexts) expect(pdfText).toContain(removeSpaces(text));
  expect(pdfText).not.toContain('Confidential');
});

test("types a new paper's heading without a tap", async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Create');
  await tapButton(page, /^Blank paper/);
  await expect(getField(page, 'School name')).toBeFocused();

  await page.keyboard.type('Hill School\nUnit test\n7\nScience');

  await expect(getField(page, 'Subject')).toHaveValue('Science');
});
