import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_DELAY_MS } from '@/lib/storage/autosave';
import { EDITABLE_KINDS } from '@/test/support/editableRecords';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { navigateTo } from '@/test/support/renderDevice';
import { fillStorage, freeStorage } from '@/test/support/storageFaults';

const LONG_TEXT = 'Draw and measure.'.repeat(1000);

async function leaveScreen() {
  act(() => router.back());
  await advanceTime(0);
}

async function moveAppToBackground() {
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('background');
    }
  });
  await advanceTime(0);
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe.each([
  ['paper', '/papers/id/questions/question', 'Question'],
  ['document', '/documents/id', 'Document text'],
  ['bankEntry', '/bank/id', 'Question'],
  ['lessonPlan', '/lesson-plans/id', 'Activities'],
  ['omrTemplate', '/omr/id', 'Title'],
])('the %s editor', (kindName, path, fieldLabel) => {
  const { kind, createRecord } = EDITABLE_KINDS[kindName];

  async function openEditor() {
    const { database } = await renderApp({
      path: '/about',
      seed: (transaction) => kind.write(transaction, createRecord('id', 'Original')),
    });
    await navigateTo(path);
    await screen.findByLabelText(fieldLabel);
    return { database, readSavedJson: async () => JSON.stringify(await kind.read(database, 'id')) };
  }

  test.each([
    ['the app moves to the background', moveAppToBackground],
    ['the teacher leaves the screen', leaveScreen],
  ])('saves at once when %s', async (_description, interruptEditing) => {
    const { readSavedJson } = await openEditor();
    await enterText(fieldLabel, 'Edited');

    await interruptEditing();

    expect(await readSavedJson()).toContain('Edited');
  });

  test('keeps the updated date when nothing is edited', async () => {
    const { database } = await openEditor();

    await leaveScreen();
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(await kind.read(database, 'id')).toMatchObject({ updatedAt: 0 });
  });

  describe('with full storage', () => {
    async function editAndLeaveScreen() {
      const editor = await openEditor();
      await fillStorage(editor.database);
      await enterText(fieldLabel, LONG_TEXT);
      await leaveScreen();
      return editor;
    }

    test('reports the failed save', async () => {
      await editAndLeaveScreen();

      expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    });

    test('keeps the edit across navigation', async () => {
      await editAndLeaveScreen();

      await navigateTo(path);

      expect(await screen.findByDisplayValue(LONG_TEXT)).toBeOnTheScreen();
    });

    test('saves the edit once space is freed', async () => {
      const { database, readSavedJson } = await editAndLeaveScreen();
      await navigateTo(path);

      await freeStorage(database);
      await advanceTime(AUTOSAVE_RETRY_DELAY_MS);

      expect(await readSavedJson()).toContain(LONG_TEXT);
    });
  });
});

test('saves questions imported into a paper once there is room', async () => {
  const { kind, createRecord } = EDITABLE_KINDS.paper;
  const { database, services } = await renderApp({
    path: '/papers/id',
    seed: (transaction) => kind.write(transaction, createRecord('id', 'Original')),
  });
  await fillStorage(database);
  services.readClipboardText.mockResolvedValueOnce(`1. ${LONG_TEXT}`);
  await pressControl('Add many questions to Section A');
  await pressControl('Paste');
  await pressControl('Add 1 question');
  await navigateTo('/about');
  await screen.findByText(/^Storage is full/);

  await freeStorage(database);
  await advanceTime(AUTOSAVE_RETRY_DELAY_MS);

  expect(JSON.stringify(await kind.read(database, 'id'))).toContain(LONG_TEXT);
});

test.each(['/papers/id', '/papers/id/preview'])('%s keeps the updated date', async (path) => {
  const { kind, createRecord } = EDITABLE_KINDS.paper;
  const { database } = await renderApp({
    path,
    seed: (transaction) => kind.write(transaction, createRecord('id', 'Original')),
  });

  await advanceTime(2 * AUTOSAVE_DELAY_MS);
  await navigateTo('/about');

  expect(await kind.read(database, 'id')).toMatchObject({ updatedAt: 0 });
});
