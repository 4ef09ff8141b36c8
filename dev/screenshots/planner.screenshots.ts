import { tapButton } from '@/dev/browser/appPage';
import { openAppMidweek, tapChoice } from '@/dev/browser/plannerPage';
import { readPreviewPageCount } from '@/dev/browser/previewPage';

import type { ScreenshotScenarios } from './scenario';

export const scenarios: ScreenshotScenarios = {
  empty: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner' });
    await page.getByText('No lessons this week').waitFor();
    await captureScreenshot('planner-week-empty');
    await tapButton(page, /^Thu 14 Jan, period 1/);
    await captureScreenshot('planner-quick-entry');
    await tapChoice(page, 'Lesson plan');
    await captureScreenshot('planner-add-lesson-empty');
    await tapButton(page, 'New lesson plan');
    await page.getByText('Add to Thu 14 Jan, period 1').waitFor();
    await captureScreenshot('lesson-plan-for-slot');
    await tapButton(page, 'Choose a topic');
    await page.getByText('No syllabus yet').waitFor();
    await captureScreenshot('lesson-plan-topic-picker-empty');
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
    await tapChoice(page, 'Day');
    await captureScreenshot('planner-day-empty');
    await tapChoice(page, 'Unplaced');
    await captureScreenshot('planner-unplaced-empty');
    await tapChoice(page, 'Lesson plans');
    await captureScreenshot('planner-plans-empty');
    await tapButton(page, 'New lesson plan');
    await tapButton(page, 'Save');
    await captureScreenshot('lesson-plan-errors');
    await tapButton(page, 'Back');
    await tapButton(page, 'Planner settings');
    await captureScreenshot('planner-settings-empty');
    await tapButton(page, 'Add group');
    await tapChoice(page, 'Monday, period 1', 'checkbox');
    await tapButton(page, 'Save');
    await captureScreenshot('planner-group-errors');
    await tapButton(page, 'Close');
    await captureScreenshot('planner-discard');
  },

  lessons: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner', seed: 'planning' });
    await page.getByText('11 – 15 January').waitFor();
    await captureScreenshot('planner-week');
    await tapButton(page, /^Thu 14 Jan, period 2/);
    await captureScreenshot('planner-conflict');
    await tapButton(page, 'Close');
    await tapButton(page, /^Wed 13 Jan, period 3/);
    await captureScreenshot('planner-lesson');
    await tapButton(page, 'Push back');
    await captureScreenshot('planner-push-back');
    await tapButton(page, 'Close');
    await tapButton(page, 'Move');
    await tapChoice(page, /^Thu 14 Jan, period 3/, 'checkbox');
    await captureScreenshot('planner-move');
    await tapButton(page, 'Close');
    await tapButton(page, 'Add another lesson');
    await captureScreenshot('planner-add-lesson');
    await tapButton(page, 'Close');
    await tapButton(page, /^Mon 11 Jan, period 1/);
    await captureScreenshot('planner-lesson-taught');
    await tapButton(page, 'Close');
    await tapChoice(page, 'Day');
    await captureScreenshot('planner-day');
    await tapChoice(page, 'Unplaced 1');
    await captureScreenshot('planner-unplaced');
    await tapChoice(page, 'Lesson plans');
    await captureScreenshot('planner-plans');
    await tapButton(page, /^Factorising/);
    await page.getByText('Scheduled lessons').waitFor();
    await captureScreenshot('lesson-plan-form');
    await tapButton(page, /^Factorising/);
    await captureScreenshot('lesson-plan-topic-picker');
    await tapButton(page, 'Close');
    await tapButton(page, 'More actions');
    await captureScreenshot('lesson-plan-menu');
    await tapButton(page, 'Schedule');
    await tapChoice(page, /^Fri 15 Jan, period 1/, 'checkbox');
    await tapButton(page, 'Next week');
    await tapChoice(page, /^Mon 18 Jan, period 1/, 'checkbox');
    await captureScreenshot('lesson-plan-slot-picker');
  },

  exports: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner', seed: 'six-day-week' });
    await tapButton(page, 'Export this week');
    await readPreviewPageCount(page);
    await captureScreenshot('planner-week-preview');
    await tapButton(page, 'Back');
    await tapChoice(page, 'Lesson plans');
    await tapButton(page, 'More actions for Factorising');
    await tapButton(page, 'Export as PDF or Word');
    await readPreviewPageCount(page);
    await captureScreenshot('lesson-plan-preview');
    await tapButton(page, 'Back');
    await page.getByRole('tab', { name: 'Syllabus' }).tap();
    await tapButton(page, 'More actions');
    await tapButton(page, 'Coverage report');
    await readPreviewPageCount(page);
    await captureScreenshot('syllabus-coverage-preview');
  },

  settings: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner', seed: 'six-day-week' });
    await page.getByText('11 – 16 January').waitFor();
    await captureScreenshot('planner-week-six-days');
    await tapButton(page, 'Planner settings');
    await captureScreenshot('planner-settings');
    await tapChoice(page, 'Friday', 'checkbox');
    await captureScreenshot('planner-remove-day');
    await tapButton(page, 'Cancel');
    await tapButton(page, '10 A Maths');
    await captureScreenshot('planner-group');
    await tapButton(page, 'Delete group');
    await captureScreenshot('planner-group-delete');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Close');
    await tapButton(page, 'Sports day');
    await captureScreenshot('planner-holiday');
    await tapButton(page, 'Close');
    await tapButton(page, 'Edit periods');
    await captureScreenshot('planner-periods');
    await tapButton(page, /^Period 2 starts/);
    await page.locator('input[type=time]').fill('08:30');
    await tapButton(page, 'Done');
    await captureScreenshot('planner-periods-overlap');
  },

  holiday: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner', seed: 'six-day-week' });
    await tapButton(page, 'Planner settings');
    await tapButton(page, 'Sports day');
    await tapButton(page, /^First day/);
    await page.locator('input[type=date]').fill('2027-01-12');
    await tapButton(page, 'Done');
    await tapButton(page, 'Save');
    await tapButton(page, 'Back');
    await page.getByText('Reschedule').waitFor();
    await captureScreenshot('planner-week-holiday');
    await tapButton(page, /^Tue 12 Jan, period 2/);
    await captureScreenshot('planner-lesson-holiday');
  },

  longText: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner', seed: 'long-planning' });
    await page.getByText('11 – 16 January').waitFor();
    await captureScreenshot('planner-week-long');
    await tapButton(page, /^Wed 13 Jan, period 1/);
    await captureScreenshot('planner-lesson-long');
    await tapButton(page, 'Add another lesson');
    await captureScreenshot('planner-add-lesson-long');
    await tapButton(page, 'Close');
    await tapChoice(page, 'Day');
    await tapButton(page, 'Next day');
    await captureScreenshot('planner-day-long');
    await tapChoice(page, 'Lesson plans');
    await captureScreenshot('planner-plans-long');
    await page.getByRole('searchbox').fill('calculus');
    await captureScreenshot('planner-plans-no-results');
    await page.getByRole('searchbox').fill('');
    await tapButton(page, /^More actions for Solving/);
    await tapButton(page, 'Delete');
    await captureScreenshot('lesson-plan-delete');
    await tapButton(page, 'Cancel');
    await tapButton(page, /^Nature of roots/);
    await page.getByText('Fri 15 Jan, period 1').scrollIntoViewIfNeeded();
    await captureScreenshot('lesson-plan-lessons');
    await tapButton(page, 'Back');
    await tapButton(page, 'Planner settings');
    await page.getByText(/^Annual inter-house/).scrollIntoViewIfNeeded();
    await captureScreenshot('planner-settings-long');
    await tapButton(page, '10 B Maths');
    await tapChoice(page, /^Tuesday, period 2/, 'checkbox');
    await captureScreenshot('planner-group-shared-period');
  },

  error: async (page, captureScreenshot) => {
    await openAppMidweek(page, { path: '/planner', seed: 'unreadable-planning' });
    await page.getByText('Try again').waitFor();
    await captureScreenshot('planner-error');
  },
};
