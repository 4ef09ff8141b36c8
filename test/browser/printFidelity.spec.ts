import { expect, test } from '@playwright/test';

import { openApp } from '@/dev/browser/appPage';
import { readPreviewPageCount, sharePreviewFile } from '@/dev/browser/previewPage';
import {
  createRandomPaper,
  endsWithFullPage,
  FULL_PAGE_LINE_COUNT,
  RANDOM_PAPER_SEEDS,
} from '@/dev/seeds/pagination/randomPapers';
import { WORD_ID_PATTERN } from '@/dev/seeds/pagination/randomSource';

import { PHONE_PIXEL_RATIO, PHONE_PIXEL_RATIO_OPTIONS } from './support/phonePixelRatio';
import { readPdfPageTexts } from './support/readPdf';

test.use(PHONE_PIXEL_RATIO_OPTIONS);

const listWordIds = (text: string) => [...(text.match(WORD_ID_PATTERN) ?? [])].sort();

for (const seed of RANDOM_PAPER_SEEDS) {
  test(`random paper ${seed} prints every word on the page that the preview shows`, async ({
    page,
  }) => {
    await openApp(page, { path: `/papers/random-${seed}/preview`, seed: 'random-papers' });
    const pageCount = await readPreviewPageCount(page);
    const previewPages = page.locator('.print-page');
    const previewWords = (await previewPages.allTextContents()).map(listWordIds);

    const { bytes } = await sharePreviewFile(page);
    const pdfWords = (await readPdfPageTexts(bytes)).map(listWordIds);

    expect(await page.evaluate('devicePixelRatio')).toBe(PHONE_PIXEL_RATIO);
    expect(pdfWords).toHaveLength(pageCount);
    expect(pdfWords).toEqual(previewWords);
    expect(pdfWords.flat().sort()).toEqual(listWordIds(JSON.stringify(createRandomPaper(seed))));
    expect(pdfWords.at(-1)).not.toEqual([]);
    if (endsWithFullPage(seed)) {
      await expect(previewPages.last().locator('.print-line')).toHaveCount(FULL_PAGE_LINE_COUNT);
    }
  });
}
