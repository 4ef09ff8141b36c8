import type { Locator, Page } from '@playwright/test';

import { findControl, openApp } from './appPage';

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Opens a question of the `editor` seed, or a new one in its empty section. */
export async function openQuestionForm(page: Page, questionId = 'new'): Promise<void> {
  await openApp(page, {
    path: `/papers/editor/questions/${questionId}?sectionId=empty`,
    seed: 'editor',
  });
  await getField(page, 'Question').waitFor();
}

export async function typeInField(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).tap();
  await page.keyboard.type(text);
}

export async function tapRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function tapSwitch(page: Page, name: string | RegExp): Promise<void> {
  await findControl(page, 'switch', name).tap();
}

/** Waits until the editor has drawn every equation and image. */
export async function waitForEmbeddedNodes(page: Page): Promise<void> {
  await page.locator('.rich-text [data-status="loading"]').first().waitFor({ state: 'detached' });
}
