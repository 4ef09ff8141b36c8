import { TextSelection } from 'prosemirror-state';

import { createDocumentSession } from '@/dev/browser/pageEditor/createDocumentSession';
import { createPrintableDocument } from '@/dev/seeds/documents/generatedDocuments';
import type { DocumentEvent } from '@/lib/document/editing/documentBridge';
import { DocumentHost } from '@/lib/document/editing/documentHost';
import { createInlineRichText, createParagraph } from '@/lib/richText/builders';
import { proseMirrorSchema } from '@/lib/richText/schema';
import { FakePageView } from '@/test/fakes/fakePageView';

function createSession() {
  const printable = createPrintableDocument([createParagraph('ac')]);
  const session = createDocumentSession(printable);
  const { editor } = session;

  async function loadWebView() {
    const emitEvent = (event: DocumentEvent) =>
      session.handleEvent(JSON.parse(JSON.stringify(event)));
    const host = new DocumentHost(emitEvent, (options) => new FakePageView(options, emitEvent));
    editor.setConnection({
      runCommands: (json) => JSON.parse(json).forEach(host.runCommand, host),
      showKeyboard: jest.fn(),
    });
    emitEvent({ type: 'ready' });
    await editor.flushEdits();
    return host.getView()!;
  }

  return { printable, session, loadWebView };
}

test('a reloaded WebView has the text that was typed before', async () => {
  const { loadWebView } = createSession();
  (await loadWebView()).typeText('typed ');

  const view = await loadWebView();

  expect(view.state.doc.textContent).toBe('typed ac');
});

test('a reloaded WebView has the columns that were set before', async () => {
  const { session, loadWebView } = createSession();
  await loadWebView();
  session.editDocument({ name: 'setColumnCount', columnCount: 3 });
  await session.editor.flushEdits();

  await loadWebView();

  expect(session.stateStore.getState().context.columnCount).toBe(3);
});

test('text typed in a continuation is saved without its mark', async () => {
  const { printable, loadWebView } = createSession();
  const view = await loadWebView();
  const transaction = view.state.tr.addMark(
    1,
    3,
    proseMirrorSchema.marks.continuation.create({ partIndex: 1 }),
  );
  view.updateState(
    view.state.apply(transaction.setSelection(TextSelection.create(transaction.doc, 2))),
  );

  view.options.dispatch(view.state.tr.insertText('b'));

  expect(printable.body).toEqual(createInlineRichText('abc'));
});
