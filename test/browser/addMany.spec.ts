import { expect, test } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { writeClipboardText } from '@/dev/browser/clipboard';
import { readPreviewPageCount, sharePreviewFile } from '@/dev/browser/previewPage';
import { createMcqText } from '@/dev/files/sampleQuestions';

import { readPdfPageTexts } from './support/readPdf';

test('twenty pasted MCQs with maths become a shared PDF in at most 8 taps', async ({ page }) => {
  await openApp(page);
  await writeClipboardText(page, createMcqText(20));
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('touchstart', () => counter.count++, { capture: true });
    return counter;
  });

  await tapButton(page, 'Create');
  await tapButton(page, /^From text or a file/);
  await tapButton(page, 'Paste');
  await tapButton(page, 'Add 20 questions');
  await tapButton(page, 'Export');
  await readPreviewPageCount(page);
  const { bytes } = await sharePreviewFile(page);

  const { count } = await tapCounter.jsonValue();
  const text = (await readPdfPageTexts(bytes)).join('');
  expect(count).toBe(6);
  expect(text.match(/whatisthevalueof/g)).toHaveLength(20);
  expect(text).not.toMatch(/Answer|Doubling|\$|frac/);
});
