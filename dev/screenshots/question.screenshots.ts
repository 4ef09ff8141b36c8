import { openApp, tapButton } from '@/dev/browser/appPage';
import {
  getField,
  openQuestionForm,
  tapRadio,
  tapSwitch,
  typeInField,
  waitForEmbeddedNodes,
} from '@/dev/browser/questionForm';

import type { ScreenshotScenarios } from './scenario';

/** What an open keyboard leaves of a 360×640 screen. */
const KEYBOARD_VIEWPORT = { width: 360, height: 340 };

export const scenarios: ScreenshotScenarios = {
  mcq: async (page, captureScreenshot) => {
    await openQuestionForm(page, 'trigonometry');
    await waitForEmbeddedNodes(page);
    await captureScreenshot('question-mcq');
    await tapButton(page, /^Question settings/);
    await tapRadio(page, 'Lines');
    await tapSwitch(page, /^Save to bank/);
    await captureScreenshot('question-settings');
    await tapButton(page, 'Close');
    await getField(page, 'Option C').tap();
    await page.setViewportSize(KEYBOARD_VIEWPORT);
    await captureScreenshot('question-above-keyboard');
  },
  types: async (page, captureScreenshot) => {
    await openQuestionForm(page);
    await captureScreenshot('question-new');
    await tapRadio(page, 'MCQ');
    await getField(page, 'Marks').fill('0');
    await tapButton(page, 'Done');
    await page.getByText('Type the question.').waitFor();
    await captureScreenshot('question-errors');
    await getField(page, 'Marks').fill('2');
    await tapRadio(page, 'Fill blank');
    await typeInField(page, 'Question', 'A triangle has ___ medians.');
    await captureScreenshot('question-fill-blank');
    await tapRadio(page, 'True/false');
    await getField(page, 'Question').fill('Every square is a rhombus.');
    await tapRadio(page, 'True');
    await captureScreenshot('question-true-false');
    await tapRadio(page, 'Match');
    await getField(page, 'Question').fill('Match each quantity with its unit.');
    await typeInField(
      page,
      'Item (a)',
      'Force\nWork\nPower\nCharge\nnewton\njoule\nwatt\ncoulomb\n',
    );
    await captureScreenshot('question-match');
    await tapButton(page, 'Match for item (b): (ii)');
    await captureScreenshot('question-match-picker');
  },
  parts: async (page, captureScreenshot) => {
    await openQuestionForm(page, 'case-study');
    await captureScreenshot('question-parts');
    await getField(page, 'Part (b), Choice 2, Question').tap();
    await page.getByRole('button', { name: /^Question settings/ }).scrollIntoViewIfNeeded();
    await captureScreenshot('question-unequal-alternatives');
    await tapButton(page, 'More actions for Part (a)');
    await captureScreenshot('question-part-menu');
  },
  'next section': async (page, captureScreenshot) => {
    await openApp(page);
    for (const name of ['Create', 'Class test', 'Done', 'Add question to Section B'])
      await tapButton(page, name);
    for (const term of ['force', 'work', 'power']) {
      await typeInField(page, 'Question', `Define ${term}.`);
      await tapButton(page, 'Save and add next');
      await getField(page, 'Question').getByText(term).waitFor({ state: 'detached' });
    }
    await captureScreenshot('question-next-section');
    await tapRadio(page, 'MCQ');
    await typeInField(page, 'Question', 'The unit of power is\n');
    await captureScreenshot('question-enter-hint');
  },
  formatting: async (page, captureScreenshot) => {
    await openQuestionForm(page);
    await typeInField(page, 'Question', 'For the data below, find:\n');
    await tapButton(page, 'Format');
    await tapSwitch(page, 'Numbers');
    await page.keyboard.type('the mean\nthe ');
    await tapSwitch(page, 'Bold');
    await page.keyboard.type('modal class');
    await captureScreenshot('question-format');
    await tapButton(page, 'Table');
    for (const text of ['Marks', '0–10', '10–20', 'Pupils', '12', '28']) {
      await page.keyboard.type(text);
      await page.keyboard.press('Tab');
    }
    await page.locator('td').first().tap();
    await captureScreenshot('question-table');
  },
  figure: async (page, captureScreenshot) => {
    await openQuestionForm(page);
    await typeInField(page, 'Question', 'In the figure, find AC.\n');
    for (const name of ['Diagram', 'Templates', 'Right triangle', 'Save', 'Insert'])
      await tapButton(page, name);
    await page.getByRole('button', { name: 'Edit diagram' }).locator('img').waitFor();
    await captureScreenshot('question-figure');
  },
  'assertion-reason': async (page, captureScreenshot) => {
    await openQuestionForm(page);
    await tapRadio(page, 'MCQ');
    await tapButton(page, 'Assertion–reason');
    await page.getByText('Reason (R):').waitFor();
    await page.keyboard.type('2 is a prime number.');
    await captureScreenshot('question-assertion-reason');
  },
  directions: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/editor', seed: 'editor' });
    await tapButton(page, 'More actions for Section A');
    await tapButton(page, 'Add directions or a passage');
    await typeInField(
      page,
      'Directions or passage',
      'Read the passage.\nत्रिभुज का क्षेत्रफल ज्ञात कीजिए।',
    );
    await captureScreenshot('directions-editing');
  },
  damaged: async (page, captureScreenshot) => {
    await openQuestionForm(page, 'damaged');
    await waitForEmbeddedNodes(page);
    await tapButton(page, /^Edit picture/);
    await captureScreenshot('question-missing-picture');
  },
};
