import { expect, test, type Page } from '@playwright/test';

import {
  createLongDocument,
  createLongParagraph,
  createPrintableDocument,
} from '@/dev/seeds/documents/generatedDocuments';
import { createRandomDocument } from '@/dev/seeds/pagination/randomDocuments';
import {
  createBlank,
  createEquation,
  createOrderedList,
  createParagraph,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { createTeachingDocuments, createThreeColumnDocument } from '@/test/support/pageEditorCases';

import { findMisplacedWords, openPageEditor, readSavedBody } from './support/pageEditor';
import { PHONE_PIXEL_RATIO_OPTIONS } from './support/phonePixelRatio';

test.use(PHONE_PIXEL_RATIO_OPTIONS);

for (const printable of createTeachingDocuments()) {
  test(`shows every word of "${printable.title}" where the export prints it`, async ({ page }) => {
    await openPageEditor(page, printable);

    expect(await findMisplacedWords(page)).toEqual([]);
  });
}

for (const seed of [0, 1, 2]) {
  test(`breaks the pages of random document ${seed} where the export does`, async ({ page }) => {
    await openPageEditor(page, createRandomDocument(seed));

    const faults = await findMisplacedWords(page);

    expect(faults.filter((fault) => /page/i.test(fault))).toEqual([]);
  });
}

const AWKWARD_CONTENT = {
  'a blank as wide as its line': createParagraph([createBlank(900), 'word '.repeat(40)]),
  'an equation directly after a blank': createParagraph([
    'word '.repeat(9),
    createBlank(),
    createEquation('x+'.repeat(20)),
    ' word'.repeat(40),
  ]),
  'a paragraph taller than a page': createLongParagraph(2000),
  'a table row taller than a page': createTable([
    [createTableCell([createLongParagraph(900)]), createTableCell([createLongParagraph(500)])],
  ]),
  'a word wider than its list item': createOrderedList([
    [createParagraph('W'.repeat(300))],
    [createParagraph('Next')],
  ]),
  'an equation that cannot be rendered': createParagraph([
    createEquation('\\unknown{a} + \\unknown{b}'),
    ' word'.repeat(1500),
  ]),
};

for (const [name, block] of Object.entries(AWKWARD_CONTENT)) {
  test(`shows ${name} as it prints`, async ({ page }) => {
    await openPageEditor(page, createPrintableDocument([block, createParagraph('End')]));

    expect(await findMisplacedWords(page)).toEqual([]);
  });
}

test('opens a long document with the pages of its export', async ({ page }) => {
  await openPageEditor(page, createLongDocument(6));

  expect(await findMisplacedWords(page)).toEqual([]);
});

async function measurePicture(page: Page) {
  const [picture, sheet] = await Promise.all([
    page.locator('.print-image .print-box').boundingBox(),
    page.locator('.print-page').first().boundingBox(),
  ]);
  return {
    widthShare: picture!.width / sheet!.width,
    heightShare: picture!.height / sheet!.height,
    aspectRatio: picture!.width / picture!.height,
  };
}

function createPictureDocument(widthPt: number, heightPt: number) {
  const attrs = { filePath: 'pictures/a.png', widthPt, heightPt, wrap: 'inline' } as const;
  return createPrintableDocument([createParagraph([{ type: 'picture', attrs }])]);
}

test('narrows a wide picture, in proportion, on going from one column to three', async ({
  page,
}) => {
  await openPageEditor(page, createPictureDocument(480, 240));

  await page.evaluate(() =>
    window.pageEditor.session.editDocument({ name: 'setColumnCount', columnCount: 3 }),
  );

  await expect.poll(async () => (await measurePicture(page)).widthShare).toBeLessThan(0.26);
  expect((await measurePicture(page)).aspectRatio).toBeCloseTo(2, 1);
});

test('outlines the columns that the text has not reached', async ({ page }) => {
  const printable = createPrintableDocument([createParagraph('Alpha')]);

  await openPageEditor(page, { ...printable, columnCount: 3 });

  await expect(page.locator('.page-empty-column')).toHaveCount(2);
});

test('scales a picture taller than a page to fit it', async ({ page }) => {
  await openPageEditor(page, createPictureDocument(300, 3000));

  const { heightShare, aspectRatio } = await measurePicture(page);

  expect(heightShare).toBeLessThan(0.88);
  expect(aspectRatio).toBeCloseTo(0.1);
});

for (const seed of [1, 2, 3]) {
  test(`has the layout of a fresh export after random edits with seed ${seed}`, async ({
    page,
  }) => {
    await openPageEditor(page, createThreeColumnDocument());

    await page.evaluate((editSeed) => window.pageEditor.applyRandomEdits(editSeed, 60), seed);

    expect(await findMisplacedWords(page)).toEqual([]);
  });
}

test('saves no layout marks after random edits', async ({ page }) => {
  await openPageEditor(page, createThreeColumnDocument());

  await page.evaluate(() => window.pageEditor.applyRandomEdits(4, 60));

  const savedJson = JSON.stringify(await readSavedBody(page));
  expect(savedJson).toContain('Z0');
  expect(savedJson).not.toContain('continuation');
});
