import { bundlePageEditor } from '@/dev/browser/pageEditor/bundlePageEditor';
import type { ScreenPoint } from '@/dev/browser/touchGestures';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { getPlainText } from '@/lib/richText/traversal';
import {
  BOUNDARIES,
  COLUMN_WORDS,
  createEditorAssets,
  createTeachingDocuments,
  createThreeColumnDocument,
  getPreviousWord,
  getWordAtCaret,
} from '@/test/support/pageEditorCases';

import { startWebKit, type WebKitSession } from './support/webKit';

const KEYS = {
  backspace: '\uE003',
  enter: '\uE006',
  shift: '\uE008',
  control: '\uE009',
  left: '\uE012',
  up: '\uE013',
  right: '\uE014',
  down: '\uE015',
};
const ORIGINAL_TEXT = getPlainText(createThreeColumnDocument().body);

let webKit: WebKitSession;

function callEditor<Result>(methodName: string, ...parameters: unknown[]) {
  return webKit.runScript<Result>(`return pageEditor.${methodName}(...arguments)`, ...parameters);
}

function openDocument(printable: PrintableDocument) {
  return callEditor('open', printable, createEditorAssets(printable.body));
}

async function tapWord(word: string) {
  const point = await callEditor<ScreenPoint>('revealWord', word);
  const actions = [
    { type: 'pointerMove', ...point },
    { type: 'pointerDown', button: 0 },
    { type: 'pointerUp', button: 0 },
  ];
  await webKit.sendCommand('actions', { actions: [{ type: 'pointer', id: 'pointer', actions }] });
  await callEditor('waitUntilSettled');
}

/** Presses each chord, a string of the keys to hold together. */
async function pressKeys(...chords: string[]) {
  for (const chord of chords) {
    const actions = [
      ...[...chord].map((value) => ({ type: 'keyDown', value })),
      ...[...chord].reverse().map((value) => ({ type: 'keyUp', value })),
    ];
    await webKit.sendCommand('actions', { actions: [{ type: 'key', id: 'keyboard', actions }] });
    await callEditor('waitUntilSettled');
  }
}

async function readSavedText() {
  return getPlainText((await callEditor<PrintableDocument>('readSavedDocument')).body);
}

beforeAll(async () => {
  webKit = await startWebKit();
  await webKit.sendCommand('url', { url: 'data:text/html,<!DOCTYPE html><body>' });
  await webKit.runScript(bundlePageEditor());
});

afterAll(() => webKit?.close());

test.each(createTeachingDocuments())(
  'WebKit shows every word of "$title" where it prints',
  async (printable) => {
    await openDocument(printable);

    expect(await callEditor('findMisplacedWords')).toEqual([]);
  },
);

test('WebKit has the layout of a fresh export after random edits', async () => {
  await openDocument(createThreeColumnDocument());

  await callEditor('applyRandomEdits', 1, 60);

  expect(await callEditor('findMisplacedWords')).toEqual([]);
});

describe.each(COLUMN_WORDS)('in WebKit, a tap on %s', (word) => {
  beforeEach(() => openDocument(createThreeColumnDocument()));

  test('puts the caret in it on the fitted page', async () => {
    await tapWord(word);

    expect(getWordAtCaret(await callEditor('describeSelection'))).toBe(word);
  });

  test('puts the caret in it on the zoomed page', async () => {
    await tapWord('word1');

    await tapWord(word);

    expect(getWordAtCaret(await callEditor('describeSelection'))).toBe(word);
  });
});

describe.each(BOUNDARIES)('in WebKit, at a $name boundary', ({ partIndex }) => {
  let before: string;
  let after: string;

  beforeEach(async () => {
    await openDocument(createThreeColumnDocument());
    await tapWord('word1');
    after = (await callEditor<string[]>('listContinuationWords'))[partIndex]!;
    before = getPreviousWord(after);
    await callEditor('placeCaretBefore', after);
  });

  test('the caret is drawn in the later column', async () => {
    expect(await callEditor('measureCaretDistance', after)).toBeLessThan(4);
  });

  test('Left moves the caret back across it', async () => {
    await pressKeys(KEYS.left);

    expect(await callEditor('describeSelection')).toContain(`${before}| ${after}`);
  });

  test('typed text lands at the caret', async () => {
    await pressKeys(...'a new word ');

    expect(await readSavedText()).toContain(`${before} a new word ${after}`);
  });

  test('Enter splits the paragraph', async () => {
    await pressKeys(KEYS.enter);

    expect(await callEditor('describeSelection')).toContain(`${before} \n|${after}`);
  });

  test('Backspace deletes one character at a time', async () => {
    await pressKeys(KEYS.right, KEYS.backspace, KEYS.backspace, KEYS.backspace);

    expect(await readSavedText()).toBe(
      ORIGINAL_TEXT.replace(`${before} ${after}`, before.slice(0, -1) + after.slice(1)),
    );
  });

  test('a selection extends across it', async () => {
    await pressKeys(KEYS.down, KEYS.shift + KEYS.up, KEYS.shift + KEYS.up);

    expect(await callEditor('describeSelection')).toMatch(new RegExp(`\\[.*${before} word.*\\]`));
  });

  test('undo restores text deleted across it', async () => {
    await pressKeys(KEYS.down, KEYS.shift + KEYS.up, KEYS.shift + KEYS.up, KEYS.backspace);
    expect(await readSavedText()).not.toContain(before);

    await pressKeys(`${KEYS.control}z`);

    expect(await readSavedText()).toBe(ORIGINAL_TEXT);
  });
});
