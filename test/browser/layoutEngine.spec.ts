import { expect, test, type Page } from '@playwright/test';

import { bundleLayoutEngine } from '@/dev/browser/layoutEngine';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import {
  createBlank,
  createEquation,
  createOrderedList,
  createParagraph,
  createText,
} from '@/lib/richText/builders';
import { createLayoutCases, getPrintedText, sortCharacters } from '@/test/support/layoutCases';
import { createPrintable } from '@/test/support/pagination';
import { createSquarePicture } from '@/test/support/printedPaper';
import { renderAssets } from '@/test/support/renderAssets';

import { PHONE_PIXEL_RATIO_OPTIONS } from './support/phonePixelRatio';

const TAB = { type: 'tab' } as const;
const MARGIN_PT = 50;
const COLUMN_WIDTH_PT = 495;

test.use(PHONE_PIXEL_RATIO_OPTIONS);

test.beforeEach(async ({ page }) => {
  await page.setContent('<!DOCTYPE html><body style="margin:0">');
  await page.addScriptTag({ content: bundleLayoutEngine() });
});

/** Shows the pages and returns their print HTML. */
function showPages(page: Page, printable: PrintableDocument) {
  return page.evaluate(
    async (json) => {
      const pages = await window.showPages(
        ...(JSON.parse(json) as Parameters<Window['showPages']>),
      );
      return pages.createPrintHtml();
    },
    JSON.stringify([printable, renderAssets(printable.body)]),
  );
}

/** Locates the text node that equals `text`, in points from the column's left edge. */
async function locateText(page: Page, text: string) {
  const area = await page.evaluate((expectedText) => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.currentNode.nodeValue !== expectedText) {
      if (!walker.nextNode()) throw new Error(`No text node equals "${expectedText}"`);
    }
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    return range.getBoundingClientRect().toJSON();
  }, text);
  return {
    left: area.left * 0.75 - MARGIN_PT,
    right: area.right * 0.75 - MARGIN_PT,
    top: area.top * 0.75,
    bottom: area.bottom * 0.75,
  };
}

test('no text is lost, and no line overflows, overlaps or leaves its page', async ({ page }) => {
  for (const printable of createLayoutCases()) {
    await showPages(page, printable);
    const { text, faults } = await page.evaluate(() => window.inspectPages());

    expect(faults, printable.title).toEqual([]);
    expect(sortCharacters(text), printable.title).toBe(sortCharacters(getPrintedText(printable)));
  }
});

test('tabs align text to left, centre and right stops', async ({ page }) => {
  const paragraph = createParagraph(['A', TAB, 'Left', TAB, 'Centre', TAB, 'Right'], {
    indentPt: 20,
    tabStops: [
      { positionPt: 100, align: 'left' },
      { positionPt: 250, align: 'center' },
      { positionPt: 400, align: 'right' },
    ],
  });
  await showPages(page, createPrintable([paragraph]));
  const center = await locateText(page, 'Centre');

  expect((await locateText(page, 'Left')).left).toBeCloseTo(100, 0);
  expect((center.left + center.right) / 2).toBeCloseTo(250, 0);
  expect((await locateText(page, 'Right')).right).toBeCloseTo(400, 0);
});

test('marks sit at the column edge beside the last word, however full its line is', async ({
  page,
}) => {
  for (let wordCount = 44; wordCount < 54; wordCount++) {
    const paragraph = createParagraph(
      [
        createEquation('\\frac{1}{2}'),
        ' i'.repeat(wordCount),
        createText('end', 'italic'),
        TAB,
        '[5]',
      ],
      { endIndentPt: 36, tabStops: [{ positionPt: COLUMN_WIDTH_PT, align: 'right' }] },
    );
    await showPages(page, createPrintable([createOrderedList([[paragraph]])]));
    const marks = await locateText(page, '[5]');

    expect(marks.right).toBeCloseTo(COLUMN_WIDTH_PT, 0);
    expect(marks.top).toBeCloseTo((await locateText(page, 'end')).top, 0);
  }
});

test('a label is centred beside a picture', async ({ page }) => {
  await showPages(page, createPrintable([createParagraph(['(A)', createSquarePicture(100)])]));
  const picture = await page.locator('.print-image > .print-box').boundingBox();
  const label = await locateText(page, '(A)');

  expect((label.top + label.bottom) / 2).toBeCloseTo((picture.y + picture.height / 2) * 0.75, -1);
});

test('text starts below a wrapped picture that leaves no room for words', async ({ page }) => {
  const { attrs } = createSquarePicture(COLUMN_WIDTH_PT - 40);
  const picture = { type: 'picture', attrs: { ...attrs, wrap: 'left' } };
  await showPages(page, createPrintable([createParagraph([picture, 'It is a cow.'])]));

  await expect(page.locator('.print-line')).toHaveText(['It is a cow.']);
});

test('a full stop stays on the line of the blank before it', async ({ page }) => {
  const paragraphs = Array.from({ length: 20 }, (_, index) =>
    createParagraph(['It is ', createBlank(COLUMN_WIDTH_PT - 35 + index), '.']),
  );
  await showPages(page, createPrintable(paragraphs));

  await expect(page.locator('.print-line:has(.print-blank)', { hasText: '.' })).toHaveCount(20);
});

test('a word wider than the column starts beside its list label', async ({ page }) => {
  await showPages(page, createPrintable([createOrderedList([[createParagraph('W'.repeat(300))]])]));

  await expect(page.locator('[data-label]')).toContainText('WWW');
});

test('a word wider than the column breaks between whole syllables', async ({ page }) => {
  await showPages(page, createPrintable([createParagraph('कि😀'.repeat(100))]));
  const lines = await page.locator('.print-line').allTextContents();

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.filter((line) => !/^(कि|😀)+$/u.test(line))).toEqual([]);
});

test('the print HTML inlines only the faces that the text uses', async ({ page }) => {
  const html = await showPages(page, createPrintable([createParagraph('Area क्षेत्रफल')]));

  expect(html.match(/(?<=@font-face\{font-family:)\w+(?=[^}]*base64)/g)).toEqual([
    'PrintSerif',
    'PrintSerifDevanagari',
  ]);
});
