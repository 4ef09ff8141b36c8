import { devices, expect, test } from '@playwright/test';

import { tapButton } from '@/dev/browser/appPage';
import {
  getField,
  openQuestionForm,
  tapRadio,
  typeInField,
  waitForEmbeddedNodes,
} from '@/dev/browser/questionForm';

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
