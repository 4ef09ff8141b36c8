import { openApp, tapButton } from '@/dev/browser/appPage';
import {
  getEquationPreview,
  openMathKeyboard,
  openSeededEquation,
  tapKeys,
} from '@/dev/browser/mathKeyboard';
import { openQuestionForm } from '@/dev/browser/questionForm';

import type { ScreenshotScenarios } from './scenario';

const TAB_LABELS = [
  'abc',
  'Symbols',
  'Trig',
  'Geometry',
  'Functions',
  'Calculus',
  'Vectors',
  'Greek',
  'Science',
  'Chemistry',
];

/** Runs in the page. The database worker never receives the query for cached renderings. */
function blockRenderingQuery(): void {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message: unknown): void {
    const isRenderingQuery = /FROM equation_renderings.*WHERE/.test(JSON.stringify(message));
    if (!isRenderingQuery) postMessage.call(this, message);
  };
}

export const scenarios: ScreenshotScenarios = {
  keyboard: async (page, captureScreenshot) => {
    await openMathKeyboard(page);
    await captureScreenshot('maths-empty');
    await tapKeys(page, 'x, Equals, Fraction, Minus, b, Plus or minus, Square root, b, Square');
    await tapKeys(page, 'Minus, 4, a, c, Next box');
    await captureScreenshot('maths-basic');
    await tapButton(page, 'Insert');
    await captureScreenshot('maths-empty-box');
    await tapKeys(page, '2, a');
    for (const name of TAB_LABELS) {
      await page.getByRole('radio', { name }).tap();
      await captureScreenshot(`maths-${name.toLowerCase()}`);
    }
    await page.getByRole('checkbox', { name: 'LaTeX' }).tap();
    await captureScreenshot('maths-latex');
    await tapButton(page, 'Close');
    await captureScreenshot('maths-discard');
  },
  sheets: async (page, captureScreenshot) => {
    await openMathKeyboard(page);
    await tapButton(page, 'Matrix');
    await page.getByRole('radio', { name: '3 by 4' }).tap();
    await captureScreenshot('maths-matrix-picker');
    await tapButton(page, 'Add 3 × 4 matrix');
    await tapKeys(page, '1, Next box, x, Power');
    await captureScreenshot('maths-matrix');
    await page.getByRole('radio', { name: 'abc' }).tap();
    await tapButton(page, 'Text in any language');
    await captureScreenshot('maths-text');
  },
  wide: async (page, captureScreenshot) => {
    await openSeededEquation(page, 'wide');
    await getEquationPreview(page).waitFor();
    await captureScreenshot('maths-scrolled');
  },
  unsupported: async (page, captureScreenshot) => {
    await openSeededEquation(page, 'unsupported');
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await captureScreenshot('maths-unsupported');
  },
  loading: async (page, captureScreenshot) => {
    await page.route(/previewEngine/, () => undefined);
    await openQuestionForm(page);
    await tapButton(page, 'Maths');
    await page.getByRole('dialog', { name: 'Maths' }).getByRole('progressbar').waitFor();
    await captureScreenshot('maths-loading');
  },
  'rows loading': async (page, captureScreenshot) => {
    await page.addInitScript(blockRenderingQuery);
    await openApp(page, { path: '/papers/equations', seed: 'equations' });
    await page.getByRole('img', { name: /sin/ }).waitFor();
    await captureScreenshot('maths-list-rows-loading');
  },
  rows: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/equations', seed: 'equations' });
    await page.getByRole('img', { name: /sin/ }).locator('svg').waitFor();
    await captureScreenshot('maths-list-rows');
  },
};
