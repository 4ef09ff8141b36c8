import type { Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';

import type { ScreenshotScenarios } from './scenario';

function waitForFigure(page: Page): Promise<void> {
  return page.locator('img').first().waitFor({ state: 'attached' });
}

export const scenarios: ScreenshotScenarios = {
  empty: async (page, captureScreenshot) => {
    await openApp(page, { path: '/bank' });
    await page.getByText('No saved questions yet').waitFor();
    await captureScreenshot('bank-empty');
  },

  entries: async (page, captureScreenshot) => {
    await openApp(page, { path: '/bank', seed: 'sample' });
    await page.locator('[role=img] svg').first().waitFor();
    await waitForFigure(page);
    await captureScreenshot('bank-list');
    await page.getByRole('searchbox').fill('chemistry');
    await page.getByText('Nothing found').waitFor();
    await captureScreenshot('bank-no-results');
    await page.getByRole('searchbox').fill('');
    await tapButton(page, /^More actions for The discriminant/);
    await captureScreenshot('bank-menu');
    await tapButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Option A' }).waitFor();
    await captureScreenshot('bank-entry');
    await tapButton(page, /^Question settings/);
    await captureScreenshot('bank-entry-settings');
  },

  damaged: async (page, captureScreenshot) => {
    await openApp(page, { path: '/bank', seed: 'damagedBank' });
    await page.getByText('This question is damaged').waitFor();
    await captureScreenshot('bank-damaged');
  },

  picker: async (page, captureScreenshot) => {
    await openApp(page, { seed: 'sample' });
    await tapButton(page, 'New paper');
    await tapButton(page, /^Class test/);
    await page.getByLabel('Exam title').fill('Weekly test');
    await tapButton(page, 'Done');
    await tapButton(page, 'From bank to Section B');
    await page.getByRole('checkbox', { name: /discriminant/ }).tap();
    await page.getByRole('checkbox', { name: /tower/ }).tap();
    await waitForFigure(page);
    await captureScreenshot('bank-picker');
    await tapButton(page, 'Add to section, Section B');
    await captureScreenshot('bank-picker-section');
    await page.getByRole('checkbox', { name: 'Section C' }).tap();
    await tapButton(page, 'Add to paper');
    await captureScreenshot('paper-inserted-from-bank');
    await tapButton(page, 'From bank to Section A');
    await page.getByText('In this paper').first().waitFor();
    await captureScreenshot('bank-picker-in-paper');
  },

  'save from the form': async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/four-items', seed: 'outline' });
    await tapButton(page, /^Item 1/);
    await tapButton(page, /^Question settings/);
    await page.getByRole('switch', { name: 'Save to bank' }).tap();
    await captureScreenshot('question-save-to-bank');
    await tapButton(page, 'Close');
    await tapButton(page, 'Done');
    await tapButton(page, /^Item 1/);
    await page.getByRole('textbox', { name: 'Question' }).fill('Define a prime number.');
    await tapButton(page, /^Question settings/);
    await captureScreenshot('question-differs-from-bank');
  },
};
