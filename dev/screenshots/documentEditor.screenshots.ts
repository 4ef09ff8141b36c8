import type { Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import {
  getDocumentText,
  openNewDocument,
  openSampleDocument,
  waitForPages,
} from '@/dev/browser/documentEditor';
import { tapRadio } from '@/dev/browser/questionForm';

import type { ScreenshotScenarios } from './scenario';

const KEYBOARD_HEIGHT = 280;

/** The browser shows no keyboard, so the window shrinks by a keyboard's height. */
async function shrinkViewportForKeyboard(page: Page): Promise<void> {
  const size = page.viewportSize();
  if (size) await page.setViewportSize({ ...size, height: size.height - KEYBOARD_HEIGHT });
}

export const scenarios: ScreenshotScenarios = {
  async handout(page, captureScreenshot) {
    await openSampleDocument(page, 'handout');
    await captureScreenshot('document-editor-pages');
    await tapButton(page, 'Edit diagram');
    await page.getByTestId('resize-topLeft').waitFor();
    await captureScreenshot('document-editor-figure-selected');
    await tapButton(page, 'Edit picture');
    await captureScreenshot('document-editor-picture-selected');
    await page.getByRole('button', { name: 'Section break' }).first().dispatchEvent('click');
    await captureScreenshot('document-editor-break-selected');
    await tapButton(page, 'Back to typing');
    await tapButton(page, 'Layout');
    await captureScreenshot('document-editor-layout');
    await tapButton(page, /^Section break Change/);
    await captureScreenshot('document-editor-section-break');
    await tapButton(page, 'Close');
    await tapButton(page, /^Page setup/);
    await captureScreenshot('document-editor-page-setup');
    await page.getByLabel('Left margin (mm)').fill('150');
    await captureScreenshot('document-editor-margin-error');
    await tapButton(page, 'Close');
    await captureScreenshot('document-editor-discard');
    await tapButton(page, 'Discard');
    await tapButton(page, /^Rename/);
    await captureScreenshot('document-editor-rename');
    await tapButton(page, 'Close');

    await page.getByText('Look up at the top').tap();
    await shrinkViewportForKeyboard(page);
    await captureScreenshot('document-editor-typing');
    for (const group of ['Format', 'Lists', 'Insert']) {
      await tapButton(page, group);
      await captureScreenshot(`document-editor-${group.toLowerCase()}`);
      await tapButton(page, 'Back to all tools');
    }
    await page.getByText('45°').tap();
    await captureScreenshot('document-editor-in-table');
    await tapButton(page, 'Table');
    await captureScreenshot('document-editor-table-tools');
  },

  async empty(page, captureScreenshot) {
    await openNewDocument(page);
    await captureScreenshot('document-editor-empty');
    await page.locator('[data-placeholder]').tap();
    await page.keyboard.type('Alpha');
    await tapButton(page, 'Layout');
    await tapRadio(page, 'Two');
    await tapButton(page, /^Column break/);
    await page.keyboard.type('Bravo');
    await page.locator('[contenteditable=true]').getByText('Alpha').tap();
    await captureScreenshot('document-editor-column-break');
  },

  async emptyColumns(page, captureScreenshot) {
    await openNewDocument(page);
    await tapButton(page, 'Layout');
    await tapRadio(page, 'Three');
    await tapButton(page, 'Close');
    await captureScreenshot('document-editor-empty-columns');
  },

  async longTitle(page, captureScreenshot) {
    await openSampleDocument(page, 'parents-letter');
    await captureScreenshot('document-editor-long-title');
  },

  async paper(page, captureScreenshot) {
    await openApp(page, { path: '/papers/class-test/document', seed: 'sample' });
    await waitForPages(page);
    await captureScreenshot('document-editor-from-paper');
  },

  async loading(page, captureScreenshot) {
    await openApp(page, { path: '/documents' });
    await page.evaluate(() => void (FontFace.prototype.load = () => new Promise(() => undefined)));
    await tapButton(page, 'New document');
    await getDocumentText(page).waitFor({ state: 'attached' });
    await captureScreenshot('document-editor-loading');
  },

  async layoutFailure(page, captureScreenshot) {
    await openApp(page, { path: '/documents' });
    await page.route(/\.woff2/, (route) => route.abort());
    await tapButton(page, 'New document');
    await page.getByText("The pages couldn't be shown").waitFor();
    await captureScreenshot('document-editor-layout-failed');
  },

  async missing(page, captureScreenshot) {
    await openApp(page, { path: '/documents/missing' });
    await page.getByRole('button', { name: 'Go back' }).waitFor();
    await captureScreenshot('document-editor-not-found');
  },
};
