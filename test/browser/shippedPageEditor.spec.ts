import { expect } from '@playwright/test';

import { getDocumentText } from '@/dev/browser/documentEditor';
import { createDocumentSession } from '@/dev/browser/pageEditor/createDocumentSession';
import { createPrintableDocument } from '@/dev/seeds/documents/generatedDocuments';
import type { DocumentEvent } from '@/lib/document/editing/documentBridge';
import { createParagraph } from '@/lib/richText/builders';

import { installFakeWebView } from './support/fakeWebView';
import { test } from './support/shippedBundle';

test('the shipped page editor loses no text when its WebView reloads in mid-edit', async ({
  page,
  getShippedPageUrl,
}) => {
  const text = ' \\frac `${1}` "</script>';
  const session = createDocumentSession(createPrintableDocument([createParagraph('Notes')]));
  const webView = await installFakeWebView(page, {
    onEvent: (event: DocumentEvent) => session.handleEvent(event),
  });
  session.editor.setConnection({
    runCommands: (commandsJson) => webView.callHandle('runCommands', commandsJson),
    showKeyboard: () => undefined,
  });
  await page.goto(getShippedPageUrl('components/dom/document/PageEditorDom.tsx'));
  await page.getByText('Notes').tap();
  await page.keyboard.type(text);

  await page.reload();

  await expect(getDocumentText(page).locator('p')).toBeVisible();
  await expect(getDocumentText(page)).toHaveText(`Notes${text}`);
});
