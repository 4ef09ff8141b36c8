import { tapButton } from '@/dev/browser/appPage';
import { openAppMidweek } from '@/dev/browser/plannerPage';

import type { ScreenshotScenarios } from './scenario';

export const scenarios: ScreenshotScenarios = {
  empty: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/syllabus' });
    await page.getByText('No syllabus yet').waitFor();
    await captureScreenshot('syllabus-empty');
    await tapButton(page, 'More actions');
    await tapButton(page, 'Attached files');
    await captureScreenshot('syllabus-files-empty');
    await tapButton(page, 'Back to syllabus');
    await tapButton(page, 'Add class');
    await page.getByRole('textbox', { name: 'Planned periods' }).fill('2.5');
    await tapButton(page, 'Save');
    await captureScreenshot('syllabus-form-errors');
    await page.getByRole('textbox', { name: 'Planned periods' }).fill('40');
    await page
      .getByRole('textbox', { name: 'Name' })
      .fill('Class 11 science stream, evening batch for the engineering entrance examination');
    await tapButton(page, 'Save');
    await page.getByText('1 class').waitFor();
    await captureScreenshot('syllabus-long-name');
    await tapButton(page, /^Class 11/);
    await page.getByText('No lesson plans yet.').waitFor();
    await captureScreenshot('syllabus-node-empty');
    await tapButton(page, 'Link');
    await page.getByText('Nothing to link yet').waitFor();
    await captureScreenshot('syllabus-link-items-empty');
    await tapButton(page, 'Done');
    await tapButton(page, 'Schedule this class');
    await captureScreenshot('syllabus-schedule-no-timetable');
  },

  tree: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/syllabus', seed: 'sample' });
    await page.getByText('2 classes').waitFor();
    await captureScreenshot('syllabus-tree');
    await tapButton(page, 'More actions for Algebra');
    await captureScreenshot('syllabus-node-menu');
    await tapButton(page, 'Delete');
    await captureScreenshot('syllabus-delete');
    await tapButton(page, 'Cancel');
    await tapButton(page, /^Quadratic equations/);
    await page.getByText('Papers and documents').waitFor();
    await captureScreenshot('syllabus-node');
    await tapButton(page, 'More actions for Word problems');
    await tapButton(page, 'Schedule this topic');
    await captureScreenshot('syllabus-schedule-no-periods');
    await tapButton(page, 'Set planned periods');
    await captureScreenshot('syllabus-form-edit');
    await tapButton(page, 'Close');
    await tapButton(page, 'Close');
    await page.getByText('Factorising notes.txt').scrollIntoViewIfNeeded();
    await captureScreenshot('syllabus-node-materials');
    await tapButton(page, 'Link');
    await page.getByRole('checkbox').first().waitFor();
    await captureScreenshot('syllabus-link-items');
    await tapButton(page, 'Done');
    await tapButton(page, 'Back');
    await tapButton(page, 'Search the syllabus');
    await page.getByRole('searchbox').fill('calculus');
    await captureScreenshot('syllabus-no-results');
    await page.getByRole('searchbox').fill('tri');
    await captureScreenshot('syllabus-search');
    await tapButton(page, 'More actions for Trigonometry');
    await tapButton(page, 'Schedule this chapter');
    await page.getByText('Schedule 12 lessons').waitFor();
    await captureScreenshot('syllabus-schedule');
    await tapButton(page, 'Close');
    await tapButton(page, 'More actions');
    await tapButton(page, 'Attached files');
    await captureScreenshot('syllabus-files');
    await tapButton(page, 'More actions for Factorising notes.txt');
    await tapButton(page, 'Link to syllabus');
    await page.getByRole('checkbox').first().waitFor();
    await captureScreenshot('syllabus-link-sheet');
    await tapButton(page, 'Done');
    await tapButton(page, 'More actions for Factorising notes.txt');
    await captureScreenshot('syllabus-file-menu');
    await tapButton(page, 'Delete');
    await captureScreenshot('syllabus-file-delete');
  },

  longText: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/syllabus', seed: 'long-planning' });
    await page.getByText('Nature of roots').scrollIntoViewIfNeeded();
    await captureScreenshot('syllabus-tree-long');
    await tapButton(page, /^Solving quadratic/);
    await page.getByText('Papers and documents').waitFor();
    await captureScreenshot('syllabus-node-long');
  },

  error: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/syllabus', seed: 'unreadable-planning' });
    await page.getByText('Try again').waitFor();
    await captureScreenshot('syllabus-error');
  },

  failedSave: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/syllabus', seed: 'unwritable-planning' });
    await tapButton(page, 'Add class');
    await page.getByRole('textbox', { name: 'Name' }).fill('Class 8');
    await tapButton(page, 'Save');
    await tapButton(page, 'Close');
    await captureScreenshot('syllabus-keep-draft');
  },
};
