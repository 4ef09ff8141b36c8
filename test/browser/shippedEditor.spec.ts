import { devices, expect, type Page } from '@playwright/test';

import { getField } from '@/dev/browser/questionForm';
import {
  convertPlainText,
  createBlank,
  createEquation,
  createInlineRichText,
  createParagraph,
} from '@/lib/richText/builders';

import { test } from './support/shippedEditor';

const SPECIAL_LINES = ['Is \\frac{1}{2} "half" or \'50%\'?', 'Type `x` and ${6*7} </script>'];

/** Shows each of `stages` as the keyboard's composition, without committing the last. */
async function composeText(page: Page, stages: string[]) {
  const devTools = await page.context().newCDPSession(page);
  for (const text of stages)
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
}

test('reopens a stem with backslashes, quotes, a newline and a template literal unchanged', async ({
  page,
  openEditor,
}) => {
  const { readText } = await openEditor();

  await page.keyboard.type(SPECIAL_LINES.join('\n'));
  await expect.poll(readText).toBe(SPECIAL_LINES.join('\n'));
  await page.reload();

  await expect(getField(page, 'Question').locator('p')).toHaveText(SPECIAL_LINES);
});

test('inserts at the previous caret after the WebView has reloaded', async ({
  page,
  openEditor,
}) => {
  const { session, readText } = await openEditor(convertPlainText('Solve\nShow your working.'));
  session.focusField('stem', 'firstParagraphEnd');
  await session.flushEdits();
  await page.reload();
  await getField(page, 'Question').waitFor();

  session.sendCommand({ type: 'insertNode', node: createEquation('x=1') });

  await expect.poll(readText).toBe('Solve$x=1$\nShow your working.');
});

test('draws an equation that the native side has rendered', async ({ page, openEditor }) => {
  await openEditor(createInlineRichText([createEquation('\\frac{1}{2}')]));

  await expect(
    page.getByRole('button', { name: 'Maths: \\frac{1}{2}' }).locator('svg'),
  ).toBeVisible();
});

test('shows unsupported LaTeX as text with a warning', async ({ page, openEditor }) => {
  await openEditor(createInlineRichText([createEquation('\\unknown{<b>}')]));

  await expect(getField(page, 'Question')).toHaveText("\\unknown{<b>}Can't be shown. Tap to fix.");
});

test('loads the print font from the bundle', async ({ page, openEditor }) => {
  await openEditor(convertPlainText('Area'));

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].some(({ status }) => status === 'loaded')))
    .toBe(true);
});

// ProseMirror handles input differently when the user agent names Android.
test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('keeps Hindi words that are composed in stages', async ({ page, openEditor }) => {
    const { readText } = await openEditor();

    await composeText(page, ['k', 'क', 'क्ष', 'क्षेत्र']);
    await page.keyboard.insertText('क्षेत्रफल ');
    await composeText(page, ['ज', 'ज्ञा']);
    await page.keyboard.insertText('ज्ञात');

    await expect.poll(readText).toBe('क्षेत्रफल ज्ञात');
  });

  test('keeps a word that is still being composed when editing finishes', async ({
    page,
    openEditor,
  }) => {
    const { session, readText } = await openEditor(createInlineRichText([createEquation('x')]));
    await composeText(page, ['c', 'cm']);

    await session.finishEditing();

    await expect.poll(readText).toBe('$x$cm');
  });

  test('deletes an equation as one unit on a Backspace that has no key event', async ({
    page,
    openEditor,
  }) => {
    const { readText } = await openEditor(createInlineRichText(['Solve', createEquation('x^2=4')]));

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      key: 'Unidentified',
      windowsVirtualKeyCode: 229,
      commands: ['deleteBackward'],
    });

    await expect.poll(readText).toBe('Solve');
    await expect(getField(page, 'Question')).toBeFocused();
  });

  test('turns three underscores into a blank', async ({ page, openEditor }) => {
    const { readBlocks } = await openEditor();

    await page.keyboard.type('2 + ___ = 5');

    await expect.poll(readBlocks).toEqual([createParagraph(['2 + ', createBlank(), ' = 5'])]);
  });
});
