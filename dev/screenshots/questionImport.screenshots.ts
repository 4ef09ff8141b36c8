import type { Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { writeClipboardText } from '@/dev/browser/clipboard';
import {
  createMcqRows,
  createMcqText,
  TYPED_OUTLINE,
  TYPED_PAPER,
} from '@/dev/files/sampleQuestions';

import type { ScreenshotScenarios } from './scenario';

const PAPER_WITH_CHOICE = `Annual exam
Question 1 is compulsory. Attempt any one of the rest.
1. Define work. [4]
2. Explain refraction. [6]
3. Explain resonance. [6]`;

const PAPER_WITH_SHARED_CHOICE = `Note: Attempt any two questions from Sections A and B.
Section A
1. Define work. [5]
2. Explain refraction. [5]
Section B
3. Explain resonance. [5]`;

const PAPER_WITH_DOUBTFUL_LABELS = `1. Write the full form of:
P.T.O.
2. Which is a metal?
(1) Iron (2) Zinc (3) Both (1) and (2) (4) Neither (1) nor (2)`;

const ASSISTANT_REPLY = `Sure! Here are your questions:
**1.** Simplify: (a) 2x + x (b) 3y - y (c) 4z + z (d) 5w - w
**2.** Define a polynomial.`;

const HINDI_PAPER = `राजकीय उच्च माध्यमिक विद्यालय, सीकर
खण्ड 'अ' – बहुविकल्पीय एवं अति लघु उत्तरीय प्रश्न
प्र.1 'सूर्य' का पर्यायवाची शब्द है - (1)
(अ) शशि (ब) दिनकर (स) जलज (द) पवन
उत्तर - (ब)
प्र.2 संज्ञा के ........ भेद होते हैं। (1)`;

const LONG_FILE_NAME =
  'Class 10 mathematics half-yearly examination, final copy with answers (2).txt';

async function openNewPaperImporter(page: Page): Promise<void> {
  await openApp(page);
  await tapButton(page, 'Create');
  await tapButton(page, /^From text or a file/);
}

async function pasteText(page: Page, text: string): Promise<void> {
  await writeClipboardText(page, text);
  await tapButton(page, 'Paste');
  await page.getByRole('heading', { name: /^Check/ }).waitFor();
}

async function openFile(page: Page, name: string, content: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Open file'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

function waitForEquations(page: Page): Promise<void> {
  return page.locator('[role=dialog] [role=img] svg').first().waitFor();
}

export const scenarios: ScreenshotScenarios = {
  'doubtful labels': async (page, captureScreenshot) => {
    await openApp(page, { path: '/bank' });
    await tapButton(page, /^Add many/);
    await pasteText(page, PAPER_WITH_DOUBTFUL_LABELS);
    await page.getByText(/^An option names other options/).scrollIntoViewIfNeeded();
    await captureScreenshot('import-doubtful-labels');
  },

  review: async (page, captureScreenshot) => {
    await openNewPaperImporter(page);
    await captureScreenshot('add-many-empty');
    await pasteText(page, TYPED_PAPER);
    await waitForEquations(page);
    await captureScreenshot('add-many-review');
    await page.getByRole('button', { name: 'More actions for Heading' }).hover();
    await page.mouse.wheel(0, 1100);
    await page.getByRole('button', { name: 'More actions for Question 6' }).waitFor();
    await captureScreenshot('add-many-review-parts');
    await page.getByRole('switch', { name: /to check$/ }).tap();
    await captureScreenshot('add-many-to-check');
    await tapButton(page, 'More actions for Question 2');
    await captureScreenshot('add-many-menu');
    await tapButton(page, 'Split in two');
    await captureScreenshot('add-many-split');
    await tapButton(page, 'Close');
    await tapButton(page, 'Choose');
    await captureScreenshot('add-many-answer');
    await page.getByRole('dialog', { name: 'Choose the answer' }).getByRole('radio').nth(1).tap();
    await captureScreenshot('add-many-match');
    await page.getByRole('switch', { name: /to check$/ }).tap();
    await tapButton(page, 'Select');
    await tapButton(page, 'Select all');
    await captureScreenshot('add-many-selection');
    await tapButton(page, 'Type, marks and topic');
    await captureScreenshot('add-many-settings');
  },

  corrections: async (page, captureScreenshot) => {
    await openNewPaperImporter(page);
    await pasteText(page, ASSISTANT_REPLY);
    await captureScreenshot('add-many-corrections');
    await tapButton(page, 'Leave out');
    await tapButton(page, 'Select');
    await tapButton(page, 'Select all');
    await tapButton(page, 'Leave out');
    await captureScreenshot('add-many-nothing-left');
  },

  content: async (page, captureScreenshot) => {
    await openNewPaperImporter(page);
    await openFile(page, LONG_FILE_NAME, HINDI_PAPER);
    await page.getByRole('heading', { name: /^Check/ }).waitFor();
    await captureScreenshot('add-many-hindi');
    await tapButton(page, 'Back');
    await pasteText(page, PAPER_WITH_SHARED_CHOICE);
    await captureScreenshot('add-many-shared-choice');
    await tapButton(page, 'Add 3 questions');
    await page.getByText('3 questions added.').waitFor();
    await captureScreenshot('add-many-shared-choice-added');
  },

  loading: async (page, captureScreenshot) => {
    await openNewPaperImporter(page);
    await page.evaluate(() => {
      Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
      Response.prototype.arrayBuffer = () => new Promise(() => undefined);
    });
    await openFile(page, LONG_FILE_NAME, HINDI_PAPER);
    await page.getByText(/^Reading/).waitFor();
    await captureScreenshot('add-many-reading');
  },

  paper: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/four-items', seed: 'outline' });
    await captureScreenshot('add-many-entry');
    await tapButton(page, 'Add many questions to Section A');
    await pasteText(page, 'Revision for Monday');
    await captureScreenshot('add-many-no-questions');
    await tapButton(page, 'Back');
    await page.getByRole('textbox', { name: 'Questions' }).fill(createMcqText(2));
    await captureScreenshot('add-many-text');
    await tapButton(page, 'Close');
    await captureScreenshot('add-many-discard');
    await tapButton(page, 'Keep editing');
    await tapButton(page, 'Find questions');
    await tapButton(page, 'Add 2 questions');
    await page.getByText('2 questions added.').waitFor();
    await captureScreenshot('add-many-added');
  },

  files: async (page, captureScreenshot) => {
    await openApp(page, { path: '/bank' });
    await tapButton(page, 'Add many questions');
    await openFile(page, 'Last year.pdf', '%PDF-1.4');
    await page.getByRole('alert').waitFor();
    await captureScreenshot('add-many-file-error');
    const csv = createMcqRows(12)
      .map((row) => row.join(','))
      .join('\n');
    await openFile(page, 'Doubles.csv', csv.replace('Question', 'Sum'));
    await page.getByText('Which column has the questions?').waitFor();
    await captureScreenshot('add-many-column');
    await tapButton(page, /^Column B/);
    await tapButton(page, 'Add 12 questions');
    await page.getByRole('searchbox').waitFor();
    await captureScreenshot('add-many-added-to-bank');
  },

  omissions: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/four-items', seed: 'outline' });
    await tapButton(page, 'Add many questions to Section A');
    await pasteText(page, PAPER_WITH_CHOICE);
    await captureScreenshot('add-many-heading-in-paper');
    await openApp(page, { path: '/bank' });
    await tapButton(page, 'Add many questions');
    await pasteText(page, TYPED_PAPER);
    await captureScreenshot('add-many-heading-in-bank');
  },

  outline: async (page, captureScreenshot) => {
    await openApp(page, { path: '/syllabus' });
    await tapButton(page, 'Paste an outline');
    await captureScreenshot('outline-empty');
    await pasteText(page, TYPED_OUTLINE);
    await captureScreenshot('outline-review');
    await tapButton(page, 'More actions for Triangles');
    await captureScreenshot('outline-menu');
  },
};
