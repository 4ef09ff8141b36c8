import { devices, expect, test, type Page } from '@playwright/test';

import { dragFingers } from '@/dev/browser/touchGestures';
import {
  createLongDocument,
  createPrintableDocument,
} from '@/dev/seeds/documents/generatedDocuments';
import { createRandomPaper } from '@/dev/seeds/pagination/randomPapers';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import {
  createEquation,
  createOrderedList,
  createParagraph,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';
import {
  BOUNDARIES,
  COLUMN_WORDS,
  createThreeColumnDocument,
  getPreviousWord,
  getWordAtCaret,
} from '@/test/support/pageEditorCases';

import {
  describeSelection,
  findMisplacedWords,
  openPageEditor,
  placeCaretBefore,
  readSavedBody,
  readSavedText,
  tapWord,
} from './support/pageEditor';

const ORIGINAL_TEXT = getPlainText(createThreeColumnDocument().body);

/** Puts the caret at the start of a column, and returns the words on either side of it. */
async function openAtBoundary(page: Page, partIndex: number) {
  await openPageEditor(page, createThreeColumnDocument());
  const after = (await page.evaluate(() => window.pageEditor.listContinuationWords()))[partIndex]!;
  await placeCaretBefore(page, after);
  return { before: getPreviousWord(after), after };
}

function readScreenFontSize(page: Page) {
  return page
    .getByRole('textbox')
    .evaluate(
      (element: HTMLElement) => (16 * element.getBoundingClientRect().width) / element.offsetWidth,
    );
}

async function pinchOut(page: Page) {
  await dragFingers(page, [
    { from: { x: 30, y: 400 }, to: { x: 180, y: 400 } },
    { from: { x: 360, y: 400 }, to: { x: 210, y: 400 } },
  ]);
}

/** Backspace as Android's keyboards send it: an input event with no usable key event. */
function sendAndroidBackspace(page: Page) {
  return page.getByRole('textbox').evaluate((element) =>
    element.dispatchEvent(
      new InputEvent('beforeinput', {
        inputType: 'deleteContentBackward',
        bubbles: true,
        cancelable: true,
      }),
    ),
  );
}

async function composeWord(page: Page, drafts: string[]) {
  const session = await page.context().newCDPSession(page);
  for (const text of drafts)
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await session.send('Input.insertText', { text: `${drafts.at(-1)} ` });
}

function pasteHtml(page: Page, html: string) {
  return page.getByRole('textbox').evaluate((element, data) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', data);
    element.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, html);
}

for (const isZoomed of [false, true]) {
  test(`a tap puts the caret in the tapped word of every column, ${isZoomed ? 'zoomed' : 'fitted'}`, async ({
    page,
  }) => {
    await openPageEditor(page, createThreeColumnDocument());
    await tapWord(page, 'word1');
    if (!isZoomed) await pinchOut(page);

    for (const word of COLUMN_WORDS) {
      await tapWord(page, word);
      expect(getWordAtCaret(await describeSelection(page))).toBe(word);
    }
    expect((await readScreenFontSize(page)) >= 14).toBe(isZoomed);
  });
}

test('zooms out to the whole page when typing stops', async ({ page }) => {
  await openPageEditor(page, createThreeColumnDocument());
  const fittedFontSize = await readScreenFontSize(page);
  await tapWord(page, 'word1');

  await page.evaluate(() => window.pageEditor.session.stopTyping());

  await expect.poll(() => readScreenFontSize(page)).toBeCloseTo(fittedFontSize);
});

test('zooms to a readable size when a tool opens the keyboard', async ({ page }) => {
  await openPageEditor(page, createThreeColumnDocument());

  await page.evaluate(() => window.pageEditor.session.editor.runAction('bold'));

  await expect.poll(() => readScreenFontSize(page)).toBeGreaterThanOrEqual(14);
});

test('a tap in an empty table cell puts the caret in that cell', async ({ page }) => {
  const table = createTable([[createTableCell([createParagraph('Left')]), createTableCell([])]]);
  await openPageEditor(page, createPrintableDocument([table, createParagraph('Below')]));

  await page.locator('td:last-child p').tap();
  await page.keyboard.type('Right');

  expect(await readSavedText(page)).toBe('Left\tRight\nBelow');
});

test('keeps the caret in view when the keyboard opens', async ({ page }) => {
  await openPageEditor(page, createThreeColumnDocument());
  await tapWord(page, 'word500');

  await page.setViewportSize({ width: 360, height: 220 });

  const readCaretBottom = () =>
    page.evaluate(() => getSelection()!.getRangeAt(0).getBoundingClientRect().bottom);
  await expect.poll(readCaretBottom).toBeLessThan(220);
  expect(await readCaretBottom()).toBeGreaterThan(0);
});

for (const { name, partIndex } of BOUNDARIES) {
  test.describe(`at a ${name} boundary`, () => {
    test('the caret is drawn in the later column', async ({ page }) => {
      const { after } = await openAtBoundary(page, partIndex);

      expect(
        await page.evaluate((word) => window.pageEditor.measureCaretDistance(word), after),
      ).toBeLessThan(4);
    });

    test('typed text lands at the caret', async ({ page }) => {
      const { before, after } = await openAtBoundary(page, partIndex);

      await page.keyboard.type('a few new words ');

      expect(await readSavedText(page)).toContain(`${before} a few new words ${after}`);
    });

    test('Enter splits the paragraph', async ({ page }) => {
      const { before, after } = await openAtBoundary(page, partIndex);

      await page.keyboard.press('Enter');

      expect(await describeSelection(page)).toContain(`${before} \n|${after}`);
    });

    test('Backspace deletes one character at a time', async ({ page }) => {
      const { before, after } = await openAtBoundary(page, partIndex);
      await page.keyboard.press('ArrowRight');
      await expect.poll(() => describeSelection(page)).toContain('w|ord');

      for (let count = 0; count < 3; count++) await page.keyboard.press('Backspace');

      expect(await readSavedText(page)).toBe(
        ORIGINAL_TEXT.replace(`${before} ${after}`, before.slice(0, -1) + after.slice(1)),
      );
    });

    test('a selection extends across it', async ({ page }) => {
      const { before } = await openAtBoundary(page, partIndex);
      await page.keyboard.press('ArrowDown');

      for (let count = 0; count < 2; count++) await page.keyboard.press('Shift+ArrowUp');

      expect(await describeSelection(page)).toMatch(new RegExp(`\\[.*${before} word.*\\]`));
    });

    test('undo restores text deleted across it', async ({ page }) => {
      const { before } = await openAtBoundary(page, partIndex);
      for (const key of ['ArrowDown', 'Shift+ArrowUp', 'Shift+ArrowUp', 'Backspace'])
        await page.keyboard.press(key);
      expect(await readSavedText(page)).not.toContain(before);

      await page.keyboard.press('ControlOrMeta+z');

      expect(await readSavedBody(page)).toEqual(createThreeColumnDocument().body);
    });
  });
}

test('Left moves the caret back into the previous column', async ({ page }) => {
  const { before, after } = await openAtBoundary(page, 0);

  await page.keyboard.press('ArrowLeft');

  await expect.poll(() => describeSelection(page)).toContain(`${before}| ${after}`);
});

const COMPOSITIONS = {
  Latin: ['p', 'pa', 'para', 'parallel', 'parallelogram', 'parallelogrammatically'],
  Devanagari: ['स', 'सम', 'समद्', 'समद्वि', 'समद्विबाहु', 'समद्विबाहुत्रिभुजाकारक्षेत्रफल'],
};

test.describe('with an Android keyboard', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('Enter without a key event splits a continuation', async ({ page }) => {
    await openPageEditor(page, createThreeColumnDocument());
    await placeCaretBefore(page, 'word230');

    await page.evaluate(() => document.execCommand('insertParagraph'));

    expect(await readSavedText(page)).toBe(ORIGINAL_TEXT.replace('word230', '\nword230'));
  });

  for (const [script, drafts] of Object.entries(COMPOSITIONS)) {
    for (const side of ['before', 'after'] as const) {
      test(`a ${script} composition ${side} a column's end survives the reflow`, async ({
        page,
      }) => {
        const word = (await openAtBoundary(page, 0))[side];
        await placeCaretBefore(page, word);

        await composeWord(page, drafts);

        expect(await readSavedText(page)).toBe(
          ORIGINAL_TEXT.replace(word, `${drafts.at(-1)} ${word}`),
        );
        expect(await findMisplacedWords(page)).toEqual([]);
      });
    }
  }

  test('a composition works in a list item beside a wrapped picture', async ({ page }) => {
    const attrs = {
      filePath: 'pictures/a.png',
      widthPt: 100,
      heightPt: 100,
      wrap: 'left',
    } as const;
    await openPageEditor(
      page,
      createPrintableDocument([
        createParagraph([{ type: 'picture', attrs }]),
        createOrderedList([[createParagraph()]]),
      ]),
    );
    await page.locator('li p').tap();

    await composeWord(page, ['l', 'le', 'lens']);

    expect(await readSavedText(page)).toBe('\nlens ');
  });

  test('Backspace removes a whole equation and keeps the focus', async ({ page }) => {
    await openPageEditor(
      page,
      createPrintableDocument([createParagraph(['If ', createEquation('\\frac{a}{b}'), 'then'])]),
    );
    await placeCaretBefore(page, 'then');

    await sendAndroidBackspace(page);

    expect(await readSavedText(page)).toBe('If then');
    await expect(page.getByRole('textbox')).toBeFocused();
  });

  test('Backspace removes the break before the caret', async ({ page }) => {
    const content = [createParagraph('Alpha'), createParagraph('Bravo')];
    await openPageEditor(
      page,
      createPrintableDocument([content[0]!, { type: 'pageBreak' }, content[1]!]),
    );
    await placeCaretBefore(page, 'Bravo');

    await sendAndroidBackspace(page);

    expect((await readSavedBody(page)).content).toEqual(content);
  });
});

test('a paste keeps headings and formatting, and requests nothing', async ({ page }) => {
  await openPageEditor(page, createPrintableDocument([]));
  const requestedUrls: string[] = [];
  await page.route('**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });

  await pasteHtml(
    page,
    '<h2>Light</h2><p><b>Rays</b><img src="https://example.invalid/ray.png"></p>',
  );

  expect((await readSavedBody(page)).content).toMatchObject([
    { type: 'heading', attrs: { level: 2 } },
    { content: [{ text: 'Rays', marks: [{ type: 'bold' }] }] },
  ]);
  expect(requestedUrls).toEqual([]);
});

test('cutting and pasting a paper keeps its tab stops, indents and tables', async ({ page }) => {
  const printable = buildPaperDocument(createRandomPaper(1));
  await openPageEditor(page, printable);
  await page.getByRole('textbox').focus();
  await page.keyboard.press('ControlOrMeta+a');

  await page.keyboard.press('ControlOrMeta+x');
  expect(await readSavedText(page)).toBe('');
  await page.keyboard.press('ControlOrMeta+v');

  const listLayouts = (body: RichText) =>
    [...findNodes(body, 'paragraph'), ...findNodes(body, 'table')].map(({ attrs }) => attrs);
  expect(listLayouts(await readSavedBody(page))).toEqual(listLayouts(printable.body));
});

test('a paste of fifty pages is laid out and saved whole', async ({ page }) => {
  const text = getPlainText(createLongDocument(55).body);
  await openPageEditor(page, createPrintableDocument([]));

  await pasteHtml(page, `<p>${text.replaceAll('\n', '</p><p>')}</p>`);

  expect(await readSavedText(page)).toBe(text);
  expect(await page.evaluate(() => window.pageEditor.getPageCount())).toBeGreaterThanOrEqual(50);
});
