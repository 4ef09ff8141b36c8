import { expect, test } from '@playwright/test';

import { openApp } from '@/dev/browser/appPage';
import { readCenter } from '@/dev/browser/figureStudio';
import {
  getEquationPreview,
  openMathKeyboard,
  openSeededEquation,
  tapKeys,
} from '@/dev/browser/mathKeyboard';

test('a tap in the preview moves the caret there', async ({ page }) => {
  await openMathKeyboard(page);
  await tapKeys(page, '1, 2, 3, 4');

  await getEquationPreview(page).tap();
  await tapKeys(page, 'Plus');

  await expect(getEquationPreview(page)).toHaveAccessibleName('Equation: 12+34');
});

test('a tap on an empty slot moves the caret into it', async ({ page }) => {
  await openMathKeyboard(page);
  await tapKeys(page, 'Fraction');

  const { x, y } = await readCenter(page.getByRole('radio', { name: 'Empty box 2' }));
  await page.touchscreen.tap(x, y);
  await tapKeys(page, '3');

  await expect(getEquationPreview(page)).toHaveAccessibleName('Equation: \\frac{}{3}');
});

test('the preview scrolls to follow the caret', async ({ page }) => {
  await openSeededEquation(page, 'wide');
  await getEquationPreview(page).waitFor();

  await tapKeys(page, 'Plus, Square root');

  await expect(page.getByRole('radio', { name: 'Empty box 1' })).toBeInViewport({ ratio: 0.99 });
});

test.describe('a list row', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/papers/equations', seed: 'equations' });
    await page.getByRole('img', { name: /sin/ }).locator('svg').waitFor();
  });

  test('sets an equation on the baseline of its text', async ({ page }) => {
    const equation = page.getByRole('img', { name: /sin/ });

    const baselineOffset = await equation.evaluate((element) => {
      // An empty inline block has no height and sits on the baseline.
      const probe = document.createElement('span');
      probe.style.display = 'inline-block';
      element.previousElementSibling!.append(probe);
      return element.querySelector('svg')!.getScreenCTM()!.f - probe.getBoundingClientRect().top;
    });

    expect(Math.abs(baselineOffset)).toBeLessThan(1);
  });

  test('cuts a long stem with an ellipsis', async ({ page }) => {
    await expect(page.getByText('…', { exact: true })).toBeVisible();
    await expect(page.getByText('holds.')).toBeHidden();
  });
});
