import fc from 'fast-check';
import { TextSelection } from 'prosemirror-state';

import type { EditorCommand } from '@/lib/editor/bridge';
import { EDITOR_ACTIONS } from '@/lib/editor/editorActions';
import { EditorHost } from '@/lib/editor/editorHost';
import { EditorSession, FLUSH_TIMEOUT_MS } from '@/lib/editor/editorSession';
import { convertPlainText, createEquation } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import { richTextSchema } from '@/lib/richText/validation';
import { FakeFieldView } from '@/test/fakes/fakeFieldView';

const BRIDGE_LATENCY_MS = 10;

jest.useFakeTimers();

function deliverMessages() {
  return jest.advanceTimersByTimeAsync(10 * BRIDGE_LATENCY_MS);
}

/** Connects a session with one field to a host, over a bridge that delays and serialises. */
async function createBridge(text: string) {
  const initialContent = convertPlainText(text);
  const options = {
    onFieldChange: jest.fn(),
    onSelectionChange: jest.fn(),
    onError: jest.fn(),
    loadAssets: jest.fn().mockResolvedValue({ equations: {}, images: {} }),
  };
  const session = new EditorSession(options);
  const sentCommands: EditorCommand[] = [];
  let host: EditorHost<FakeFieldView>;

  function loadWebView() {
    host = new EditorHost(
      (event) =>
        setTimeout(() => session.handleEvent(JSON.parse(JSON.stringify(event))), BRIDGE_LATENCY_MS),
      (viewOptions) => new FakeFieldView(viewOptions),
    );
    session.handleEvent({ type: 'ready' });
    return deliverMessages();
  }

  session.setConnection({
    showKeyboard: () => undefined,
    runCommands(commandsJson) {
      for (const command of JSON.parse(commandsJson)) {
        sentCommands.push(command);
        setTimeout(() => host.runCommand(command), BRIDGE_LATENCY_MS);
      }
    },
  });
  session.setFields([{ id: 'stem', kind: 'text', content: initialContent }]);
  await loadWebView();
  sentCommands.length = 0;

  return {
    ...options,
    session,
    sentCommands,
    loadWebView,
    getView: () => host.getView('stem')!,
    getContent: () => options.onFieldChange.mock.lastCall?.[1] ?? initialContent,
  };
}

test('finishes a flush only after the last keystroke has arrived', async () => {
  const { session, getView, getContent } = await createBridge('Solve');
  getView().typeText('!');

  const textAtFlush = session.flushEdits().then(() => getPlainText(getContent()));
  await deliverMessages();

  expect(await textAtFlush).toBe('Solve!');
});

test('times out a flush that a killed WebView never answers', async () => {
  const { session } = await createBridge('Solve');
  const onFlushed = jest.fn();
  session.setConnection(null);

  void session.flushEdits().then(onFlushed);
  await jest.advanceTimersByTimeAsync(FLUSH_TIMEOUT_MS);

  expect(onFlushed).toHaveBeenCalled();
});

test('gives a reloaded WebView the latest content', async () => {
  const { getView, loadWebView } = await createBridge('Solve');
  getView().typeText(' for x');
  await deliverMessages();

  await loadWebView();

  expect(getView().state.doc.textContent).toBe('Solve for x');
});

test('does not send typed content back to the WebView', async () => {
  const { session, getView, getContent, sentCommands } = await createBridge('Solve');
  getView().typeText('!');
  await deliverMessages();

  session.setFields([{ id: 'stem', kind: 'text', content: getContent() }]);
  await deliverMessages();

  expect(sentCommands).toEqual([]);
});

test('drops steps for content that the native side has replaced', async () => {
  const { session, getView, onFieldChange } = await createBridge('Old');
  getView().typeText('!');

  session.setFields([{ id: 'stem', kind: 'text', content: convertPlainText('New text') }]);
  await deliverMessages();

  expect(onFieldChange).not.toHaveBeenCalled();
});

test('accepts edits again after a step that does not fit', async () => {
  const { session, getView, getContent } = await createBridge('Solve');
  session.handleEvent({
    type: 'edited',
    fieldId: 'stem',
    revision: 1,
    steps: [{ stepType: 'replace', from: 90, to: 99 }],
  });
  await deliverMessages();

  getView().typeText('!');
  await deliverMessages();

  expect(getPlainText(getContent())).toBe('Solve!');
});

test('keeps the identity of the blocks that an edit leaves alone', async () => {
  const { getView, getContent } = await createBridge('One\nTwo');
  const [firstBlock] = getContent().content;

  getView().typeText('!');
  await deliverMessages();

  expect(getContent().content[0]).toBe(firstBlock);
});

test('inserts once when a tool submits twice', async () => {
  const { session, getContent } = await createBridge('');
  session.openTool({ name: 'ocr' });

  session.closeTool({ type: 'insertText', text: 'a' });
  session.closeTool({ type: 'insertText', text: 'a' });
  await deliverMessages();

  expect(getPlainText(getContent())).toBe('a');
});

test('holds the same storable content as the WebView after any edits', async () => {
  const arbitraryCommand = fc.constantFrom(
    ...Object.keys(EDITOR_ACTIONS).map((action) => ({ type: 'runAction', action })),
    { type: 'insertText', text: 'क्षेत्र\n"b"' },
    { type: 'insertNode', node: createEquation('\\frac{1}{2}') },
  ) as fc.Arbitrary<EditorCommand>;
  const arbitraryEdits = fc.array(fc.tuple(arbitraryCommand, fc.nat(), fc.nat(4)), {
    minLength: 20,
  });

  await fc.assert(
    fc.asyncProperty(arbitraryEdits, async (edits) => {
      const { session, getView, getContent } = await createBridge('One\nTwo');
      for (const [command, offset, length] of edits) {
        const { doc, tr } = getView().state;
        const from = offset % doc.content.size;
        const to = Math.min(from + length, doc.content.size);
        getView().options.dispatch(
          tr.setSelection(TextSelection.between(doc.resolve(from), doc.resolve(to))),
        );
        session.sendCommand(command);
        await deliverMessages();
      }

      expect(richTextSchema.parse(getContent())).toEqual(getView().state.doc.toJSON());
    }),
    { seed: 1, numRuns: 15 },
  );
});
