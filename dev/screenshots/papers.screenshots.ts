import { openApp, tapButton } from '@/dev/browser/appPage';
import { runWithDatabasePaused } from '@/dev/browser/databaseWorker';
import { tapRadio, typeInField } from '@/dev/browser/questionForm';

import type { ScreenshotScenarios } from './scenario';

export const scenarios: ScreenshotScenarios = {
  'first paper': async (page, captureScreenshot) => {
    await openApp(page);
    await page.getByText('No papers yet').waitFor();
    await captureScreenshot('papers-empty');
    await tapButton(page, 'Create');
    await captureScreenshot('papers-create');
    await tapButton(page, /^Board pattern/);
    await page.getByLabel('Exam title').fill('Pre-board examination');
    await captureScreenshot('paper-details');
    await page.getByRole('button', { name: 'Add logo' }).scrollIntoViewIfNeeded();
    await captureScreenshot('paper-details-end');
    await tapButton(page, 'Done');
    await captureScreenshot('paper-template');
    await tapButton(page, 'From bank to Section A');
    await page.getByText('No saved questions yet').waitFor();
    await captureScreenshot('bank-picker-empty');
  },

  hindi: async (page, captureScreenshot) => {
    await openApp(page);
    await tapButton(page, 'Create');
    await tapButton(page, /^Class test/);
    await typeInField(page, 'School name', 'राजकीय उच्च माध्यमिक विद्यालय\nइकाई परीक्षा\n7\nहिंदी');
    await tapRadio(page, 'हिन्दी');
    await page.getByLabel('Duration (minutes)').fill('4000');
    await captureScreenshot('paper-details-invalid');
    await tapButton(page, 'Close');
    await captureScreenshot('paper-hindi');
    for (const letter of 'कखग') {
      await tapButton(page, `More actions for खंड ${letter}`);
      await tapButton(page, 'Delete section');
    }
    await captureScreenshot('paper-no-sections');
  },

  list: async (page, captureScreenshot) => {
    await openApp(page, { seed: 'sample' });
    const menuButton = page.getByRole('button', { name: /^More actions for/ }).first();
    await menuButton.waitFor();
    await captureScreenshot('papers-list');
    await menuButton.tap();
    await captureScreenshot('papers-menu');
    await tapButton(page, 'Rename');
    await captureScreenshot('papers-rename');
    await tapButton(page, 'Close');
    await menuButton.tap();
    await tapButton(page, 'Delete');
    await page.getByText('Paper deleted').waitFor();
    await captureScreenshot('papers-deleted');
    await tapButton(page, 'Undo');
    await page.getByRole('searchbox').fill('chemistry');
    await captureScreenshot('papers-no-results');
  },

  editor: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/class-test', seed: 'sample' });
    await page.locator('[role=img] svg').first().waitFor();
    await captureScreenshot('paper-editor');
    await tapButton(page, 'More actions for Question 2');
    await captureScreenshot('paper-question-menu');
    await tapButton(page, 'Move to section');
    await captureScreenshot('paper-move-to-section');
    await tapButton(page, 'Close');
    await tapButton(page, 'More actions for Section A');
    await captureScreenshot('paper-section-menu');
    await tapButton(page, 'Close');
    await tapButton(page, 'More actions');
    await captureScreenshot('paper-menu');
    await tapButton(page, 'Save all to bank');
    await captureScreenshot('paper-save-all');
  },

  warnings: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/draft', seed: 'outline' });
    await page.locator('[role=img] svg').first().waitFor();
    await captureScreenshot('paper-warnings');
    await page.getByRole('button', { name: 'Add section' }).scrollIntoViewIfNeeded();
    await captureScreenshot('paper-passage-and-parts');
    await tapButton(page, /^Section A/);
    await captureScreenshot('paper-section-form');
    await tapButton(page, 'Done');
    await tapButton(page, 'Back');
    await page.getByRole('searchbox').waitFor();
    await captureScreenshot('papers-long-title');
  },

  loading: async (page, captureScreenshot) => {
    function captureLoading(screenName: string, openScreen: () => Promise<void>): Promise<void> {
      return runWithDatabasePaused(page, async () => {
        await openScreen();
        await captureScreenshot(`${screenName}-loading`);
      });
    }
    await openApp(page, { path: '/tools', seed: 'sample' });
    const papersTab = page.getByRole('tab', { name: 'Papers' });
    await papersTab.waitFor();
    await captureLoading('papers', () => papersTab.tap());
    await captureLoading('bank', () => tapButton(page, 'Question bank'));
    await tapButton(page, 'Back');
    const paperCard = page.getByRole('button', { name: /marks.*Class test/ }).first();
    await paperCard.waitFor();
    await captureLoading('paper', () => paperCard.tap());
    const bankButton = page.getByRole('button', { name: /^From bank/ }).first();
    await bankButton.waitFor();
    await captureLoading('bank-picker', () => bankButton.tap());
  },

  damaged: async (page, captureScreenshot) => {
    await openApp(page, { seed: 'damaged' });
    await page.getByText('Damaged').waitFor();
    await captureScreenshot('papers-damaged');
    await page.getByText('Damaged').tap();
    await page.getByText('Something went wrong').waitFor();
    await captureScreenshot('paper-damaged');
  },
};
