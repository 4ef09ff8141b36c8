import { devices, expect, test } from '@playwright/test';

import { findControl, tapButton } from '@/dev/browser/appPage';
import {
  getField,
  openQuestionForm,
  tapRadio,
  typeInField,
  waitForEmbeddedNodes,
} from '@/dev/browser/questionForm';
import { scaleFonts, setFontScale } from '@/dev/browser/scaleFonts';

test('continues typing after an inserted equation without another tap', async ({ page }) => {
  await openQuestionForm(page);
  await typeInField(page, 'Question', 'Find ');

  for (const name of ['Maths', 'x', 'Insert']) await tapButton(page, name);
  await page.getByRole('button', { name: 'Maths: x' }).locator('svg').waitFor();
  await page.keyboard.type(' now');

  await expect(getField(page, 'Question')).toMatchAriaSnapshot(`
    - text: Find
    - 'button "Maths: x"'
    - text: now
  `);
});

test('keeps the caret, marks and main action in view above the keyboard of a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openQuestionForm(page, 'trigonometry');
  await waitForEmbeddedNodes(page);
  await getField(page, 'Option D').tap();

  await page.setViewportSize({ width: 360, height: 340 });

  await expect(getField(page, 'Option D').locator('p')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Marks')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save and add next' })).toBeInViewport({
    ratio: 1,
  });
});

test('scrolls to an error that is off the screen at Done', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openQuestionForm(page, 'case-study');
  await tapButton(page, 'Add part');
  await expect(getField(page, 'Part (c), Question')).toBeFocused();
  await getField(page, 'Question').tap();

  await tapButton(page, 'Done');

  await expect(page.getByText('Type the question.')).toBeInViewport();
});

test('puts the caret in a question that is still empty at Done', async ({ page }) => {
  await openQuestionForm(page);
  await typeInField(page, 'Answer', '7');

  await tapButton(page, 'Done');

  await expect(getField(page, 'Question')).toBeFocused();
});

// On Android, ProseMirror infers Enter from the change that it makes to the page.
test.describe('Enter on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test.beforeEach(async ({ page }) => {
    await openQuestionForm(page);
    await tapRadio(page, 'MCQ');
    await getField(page, 'Option A').waitFor();
  });

  test('goes from an empty last line to the first option', async ({ page }) => {
    await typeInField(page, 'Question', 'Which is prime?\n');
    await expect(getField(page, 'Question')).toHaveAttribute('data-hint');

    await page.keyboard.press('Enter');

    await expect(getField(page, 'Option A')).toBeFocused();
    await expect(getField(page, 'Question').locator('p')).toHaveText(['Which is prime?']);
  });

  test('goes from an assertion to its reason', async ({ page }) => {
    const lines = getField(page, 'Question').locator('p');
    await tapButton(page, 'Assertion–reason');
    await expect(lines).toHaveCount(2);

    await page.keyboard.type('2 is prime.\nIt has two factors.');

    await expect(lines).toHaveText([
      'Assertion (A): 2 is prime.',
      'Reason (R): It has two factors.',
    ]);
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('fits every toolbar button at a large font size', async ({ page }) => {
    await setFontScale(page, 1.3);
    await openQuestionForm(page);

    await scaleFonts(page, 1.3);

    for (const name of ['Maths', 'Undo'])
      await expect(findControl(page, 'button', name)).toBeInViewport({ ratio: 1 });
  });

  test('scrolls a wide table instead of breaking its words', async ({ page }) => {
    await openQuestionForm(page);
    await getField(page, 'Question').tap();
    for (const name of ['Format', 'Table']) await tapButton(page, name);
    const table = getField(page, 'Question').locator('table');
    await table.waitFor();

    for (const word of ['Photosynthesis', 'Electromagnetism', 'Thermodynamics']) {
      await page.keyboard.type(word);
      await page.keyboard.press('Tab');
    }

    expect(await table.evaluate((element) => element.scrollWidth > element.clientWidth)).toBe(true);
  });

  test('puts a tall diagram on its own line under the text', async ({ page }) => {
    await openQuestionForm(page);
    await typeInField(page, 'Question', 'x?');

    for (const name of ['Diagram', 'Templates', 'Right triangle', 'Save', 'Insert'])
      await tapButton(page, name);

    const diagram = page.getByRole('button', { name: 'Edit diagram' });
    await diagram.locator('img').waitFor();
    const diagramBox = (await diagram.boundingBox())!;
    const paragraphBox = (await getField(page, 'Question').locator('p').boundingBox())!;
    expect(diagramBox.y - paragraphBox.y).toBeGreaterThan(20);
  });
});
