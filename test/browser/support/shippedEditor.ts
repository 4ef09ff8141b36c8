import { expect } from '@playwright/test';

import { getField } from '@/dev/browser/questionForm';
import type { EditorEvent } from '@/lib/editor/bridge';
import { EditorSession } from '@/lib/editor/editorSession';
import type { FormCommand, FormLayout } from '@/lib/editor/formLayout';
import { renderEquation } from '@/lib/math/renderEquation';
import { getEquationKey } from '@/lib/richText/assets';
import { createRichText } from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import type { RichText, RichTextNode, TopLevelNode } from '@/lib/richText/types';

import { installFakeWebView } from './fakeWebView';
import { test as bundleTest } from './shippedBundle';

const LAYOUT: FormLayout = {
  id: 'form',
  rows: [{ type: 'field', id: 'stem', label: 'Question', placeholder: 'Type', size: 'paragraph' }],
  failedSubmitCount: 0,
};

interface ShippedEditor {
  session: EditorSession;
  /** Both flush the edits and read the native side's copy of the stem. */
  readBlocks(): Promise<TopLevelNode[]>;
  readText(): Promise<string>;
}

async function loadAssets(root: RichTextNode) {
  const entries = findNodes(root, 'equation').map(({ attrs }) => [
    getEquationKey(attrs),
    renderEquation(attrs.latex, attrs.isDisplay),
  ]);
  return { equations: Object.fromEntries(entries), images: {} };
}

/** `openEditor` connects the shipped form to the app's own session and focuses its one field. */
export const test = bundleTest.extend<{ openEditor: (stem?: RichText) => Promise<ShippedEditor> }>({
  openEditor: ({ page, getShippedPageUrl }, provideFixture) =>
    provideFixture(async (initialStem = createRichText()) => {
      let stem = initialStem;
      const session = new EditorSession({
        onFieldChange: (_fieldId, content) => (stem = content),
        onSelectionChange: () => undefined,
        onError: (error) => expect(error).toBeUndefined(),
        loadAssets,
      });
      const webView = await installFakeWebView(page, {
        accentColor: '#2B5BDB',
        tintColor: '#E9EFFD',
        fontScale: 1,
        columnWidthPt: 495,
        onEvent(event: EditorEvent) {
          session.handleEvent(event);
          if (event.type === 'ready')
            session.sendCommand<FormCommand>({ type: 'showLayout', layout: LAYOUT });
        },
      });
      session.setConnection({
        runCommands: (commandsJson) => webView.callHandle('runCommands', commandsJson),
        showKeyboard: () => undefined,
      });
      session.setFields([{ id: 'stem', kind: 'text', content: stem }]);
      session.focusField('stem');
      await page.goto(getShippedPageUrl('components/dom/questionForm/FormView.tsx'));
      await expect(getField(page, 'Question')).toBeFocused();

      return {
        session,
        readBlocks: () => session.flushEdits().then(() => stem.content),
        readText: () => session.flushEdits().then(() => getPlainText(stem)),
      };
    }),
});
