import type { Locator, Page } from '@playwright/test';

import { findControl, tapButton } from '@/dev/browser/appPage';
import { runWithDatabasePaused } from '@/dev/browser/databaseWorker';
import { openAppMidweek } from '@/dev/browser/plannerPage';

import type { CaptureScreenshot, ScreenshotScenarios } from './scenario';

/** Taps `control`, which is a locator or a button's name, and captures what it opens as loading. */
type CaptureLoading = (screenName: string, control: string | RegExp | Locator) => Promise<void>;

function createLoadingCapture(page: Page, captureScreenshot: CaptureScreenshot): CaptureLoading {
  return async (screenName, control) => {
    const isName = typeof control === 'string' || control instanceof RegExp;
    const locator = isName ? findControl(page, 'button', control) : control;
    await locator.waitFor();
    await runWithDatabasePaused(page, async () => {
      await locator.tap();
      await captureScreenshot(`${screenName}-loading`);
    });
  };
}

export const scenarios: ScreenshotScenarios = {
  syllabus: async (page, captureScreenshot) => {
    const captureLoading = createLoadingCapture(page, captureScreenshot);
    await openAppMidweek(page, { path: '/tools', seed: 'planning' });
    await captureLoading('syllabus', page.getByRole('tab', { name: 'Syllabus' }));
    await tapButton(page, 'More actions');
    await captureLoading('syllabus-files', 'Attached files');
    await tapButton(page, 'Back');
    await tapButton(page, 'More actions');
    await captureLoading('syllabus-coverage', 'Coverage report');
    await tapButton(page, 'Back');
    await tapButton(page, /^Quadratic equations/);
    await captureLoading('syllabus-link-items', 'Link');
    await tapButton(page, 'Done');
    await captureLoading('syllabus-schedule', 'Schedule this chapter');
    await tapButton(page, 'Close');
    await captureLoading('syllabus-node', /^Word problems/);
  },

  planner: async (page, captureScreenshot) => {
    const captureLoading = createLoadingCapture(page, captureScreenshot);
    await openAppMidweek(page, { path: '/tools', seed: 'planning' });
    await captureLoading('planner-week', page.getByRole('tab', { name: 'Planner' }));
    await tapButton(page, /^Wed 13 Jan, period 3/);
    await captureLoading('planner-push-back', 'Push back');
    await tapButton(page, 'Close');
    await captureLoading('planner-move', 'Move');
    await tapButton(page, 'Close');
    await captureLoading('planner-add-lesson', 'Add another lesson');
    await tapButton(page, 'Close');
    await captureLoading('planner-settings', 'Planner settings');
    await tapButton(page, 'Back');
    await captureLoading('planner-unplaced', findControl(page, 'radio', 'Unplaced 1'));
    await captureLoading('planner-plans', findControl(page, 'radio', /^(Lesson p|P)lans$/));
    await captureLoading('lesson-plan', /^Factorising/);
    await captureLoading('lesson-plan-topic-picker', /^Factorising/);
  },

  tools: async (page, captureScreenshot) => {
    const captureLoading = createLoadingCapture(page, captureScreenshot);
    await openAppMidweek(page, { path: '/tools' });
    await captureLoading('reader-recent', /^File reader/);
    await tapButton(page, 'Back');
    await captureLoading('omr-list', /^OMR sheets/);
    await tapButton(page, 'Back');
    await captureLoading('backup', /^Backup/);
    await tapButton(page, 'Back');
    await captureLoading('recently-deleted', /^Recently deleted/);
  },
};
