import type { Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';

import type { ScreenshotScenarios } from './scenario';

async function tapButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await tapButton(page, name);
}

async function openScanner(page: Page): Promise<void> {
  await tapButton(page, /Scan text/);
}

export const scenarios: ScreenshotScenarios = {
  'tab and scan': async (page, captureScreenshot) => {
    await openApp(page, { path: '/tools' });
    await captureScreenshot('tools-list');
    await openScanner(page);
    await captureScreenshot('scan-camera');
    await tapButton(page, 'Take photo');
    await page.getByRole('button', { name: 'Read text' }).waitFor();
    await captureScreenshot('scan-crop');
    await tapButton(page, 'Read text');
    await page.getByLabel('Recognised text').waitFor();
    await captureScreenshot('scan-review');
    await page.getByLabel('Recognised text').fill('1. State the laws of reflection.');
    await tapButton(page, 'Discard');
    await captureScreenshot('scan-discard');
  },

  'scan without a camera': async (page, captureScreenshot) => {
    await openApp(page, { path: '/tools?camera=denied&ads=loaded' });
    await captureScreenshot('tools-ad');
    await openScanner(page);
    await captureScreenshot('scan-denied');
  },

  'scan without text': async (page, captureScreenshot) => {
    await openApp(page, { path: '/tools?ocr=empty' });
    await openScanner(page);
    await tapButtons(page, 'Take photo', 'Read text');
    await page.getByText('No text recognised').waitFor();
    await captureScreenshot('scan-no-text');
  },

  'scan failures': async (page, captureScreenshot) => {
    await openApp(page, { path: '/tools?camera=failed' });
    await openScanner(page);
    await captureScreenshot('scan-camera-failed');
    await openApp(page, { path: '/tools?ocr=failed' });
    await openScanner(page);
    await tapButtons(page, 'Take photo', 'Read text');
    await page.getByText("Couldn't read this picture").waitFor();
    await captureScreenshot('scan-failed');
  },

  calculator: async (page, captureScreenshot) => {
    await openApp(page, { path: '/calculator' });
    await captureScreenshot('calculator-empty');
    await tapButton(page, 'History');
    await captureScreenshot('calculator-history-empty');
    await tapButtons(page, 'Close', '1', '2', 'Multiply', 'tan, Tangent', '3', '0', 'Equals');
    await tapButtons(page, 'sin, Sine', '3', '0', 'Close bracket', 'Plus', '2', 'x y, Power', '3');
    await captureScreenshot('calculator-typing');
    await tapButton(page, 'Equals');
    await captureScreenshot('calculator-result');
    await tapButtons(page, 'Minus', '6', '9', 'n!, Factorial');
    await page.getByRole('checkbox', { name: 'Hyperbolic functions' }).tap();
    await page.getByRole('checkbox', { name: 'Second functions' }).tap();
    await captureScreenshot('calculator-second-functions');
    await tapButtons(page, 'Divide', '0', 'Equals');
    await captureScreenshot('calculator-error');
    await tapButton(page, 'History');
    await captureScreenshot('calculator-history');
    await tapButtons(page, 'Close', 'AC, Clear all');
    for (const digit of '123456') {
      await tapButtons(page, 'log, Logarithm', digit, '0', 'Close bracket', 'Plus');
    }
    await tapButton(page, '1');
    await captureScreenshot('calculator-long');
  },

  'omr new': async (page, captureScreenshot) => {
    await openApp(page, { path: '/omr' });
    await captureScreenshot('omr-list-empty');
    await tapButton(page, 'New sheet');
    await captureScreenshot('omr-form');
    await page
      .getByLabel('Title')
      .fill('ST MARY’S SENIOR SECONDARY SCHOOL, SCIENCE & MATHS OLYMPIAD, ROUND 2 <JUNIORS>');
    await page.getByRole('textbox', { name: 'Questions' }).fill('250');
    await captureScreenshot('omr-form-invalid');
    await page.getByRole('textbox', { name: 'Questions' }).fill('200');
    await page.getByRole('radio', { name: 'A–D' }).tap();
    await captureScreenshot('omr-form-sets');
    await tapButton(page, 'Enlarge preview');
    await captureScreenshot('omr-preview');
    await tapButton(page, 'Zoom in');
    await captureScreenshot('omr-preview-zoomed');
  },

  'omr saved': async (page, captureScreenshot) => {
    await openApp(page, { path: '/omr', seed: 'sample' });
    await captureScreenshot('omr-list');
    await tapButton(page, 'More actions for Class 10 science quiz');
    await captureScreenshot('omr-list-menu');
    await openApp(page, { path: '/omr/new?paperId=board-exam' });
    await captureScreenshot('omr-form-from-paper');
    await openApp(page, { path: '/omr/new?paperId=long-question' });
    await captureScreenshot('omr-paper-without-mcqs');
  },
};
