import type { Locator, Page } from '@playwright/test';

import { openApp, tapButton } from './appPage';

export function getEquationPreview(page: Page): Locator {
  return page.getByRole('img', { name: /^Equation:/ });
}

function openQuestion(page: Page, questionPath: string): Promise<void> {
  return openApp(page, { path: `/papers/equations/questions/${questionPath}`, seed: 'equations' });
}

/** Opens the maths keyboard from a new question. */
export async function openMathKeyboard(page: Page): Promise<void> {
  await openQuestion(page, 'new?sectionId=section');
  await page.getByRole('textbox', { name: 'Question', exact: true }).tap();
  await tapButton(page, 'Maths');
  await getEquationPreview(page).waitFor();
}

/** Opens the first equation of a question in the `equations` seed. */
export async function openSeededEquation(page: Page, questionId: string): Promise<void> {
  await openQuestion(page, questionId);
  await page.getByRole('textbox').getByRole('button').first().tap();
  await page.getByRole('dialog', { name: 'Maths' }).waitFor();
}

/** `labels` is a comma-separated list of key labels. */
export async function tapKeys(page: Page, labels: string): Promise<void> {
  for (const label of labels.split(', ')) await tapButton(page, label);
}
