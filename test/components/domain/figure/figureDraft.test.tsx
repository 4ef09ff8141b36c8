import { screen } from '@testing-library/react-native';

import { SAMPLE_FIGURES, writeSampleFigures } from '@/dev/seeds/sampleFigures';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { advanceTime, pressControl } from '@/test/support/renderApp';
import { renderStudio, selectPart } from '@/test/support/renderStudio';

const RIGHT_TRIANGLE = SAMPLE_FIGURES.rightTriangle.attrs;

/** Opens a studio in a new app that has only the settings which `database` has committed. */
async function restartStudio({ database }, initialFigure = null) {
  const rows = await database.getAllAsync('SELECT key, value FROM settings', []);
  screen.unmount();
  return renderStudio(initialFigure, {
    async seed(transaction) {
      await writeSampleFigures(transaction);
      for (const { key, value } of rows) {
        await transaction.runAsync('REPLACE INTO settings (key, value) VALUES (?, ?)', [
          key,
          value,
        ]);
      }
    },
  });
}

async function drawRectangle() {
  const studio = await renderStudio();
  await pressControl('Templates');
  await pressControl('Rectangle');
  await advanceTime(AUTOSAVE_DELAY_MS);
  return studio;
}

async function expectEmptyCanvas() {
  expect(await screen.findByRole('button', { name: 'Start from a template' })).toBeOnTheScreen();
}

async function expectNoDraft() {
  await expectEmptyCanvas();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
}

test('keeps a draft off the canvas until it is restored', async () => {
  await restartStudio(await drawRectangle());

  await expectEmptyCanvas();
});

test('restores a new drawing after the process is killed', async () => {
  await restartStudio(await drawRectangle());

  await pressControl('Restore');

  expect(screen.getByLabelText('Point D')).toBeOnTheScreen();
});

test('restores the edits of a stored figure after the process is killed', async () => {
  const studio = await renderStudio(RIGHT_TRIANGLE);
  await selectPart('Point A');
  await pressControl('Delete');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await restartStudio(studio, RIGHT_TRIANGLE);

  await pressControl('Restore');

  expect(screen.getByLabelText('Point B')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Point A')).toBeNull();
});

test('keeps the draft of a new drawing while another figure is saved', async () => {
  const otherStudio = await restartStudio(await drawRectangle(), RIGHT_TRIANGLE);
  await otherStudio.saveFigure();

  await restartStudio(otherStudio);

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('keeps a draft when the studio closes without an edit', async () => {
  const studio = await restartStudio(await drawRectangle());
  await pressControl('Close');

  await restartStudio(studio);

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('leaves no draft of a saved drawing', async () => {
  const studio = await drawRectangle();
  await studio.saveFigure();

  await restartStudio(studio);

  await expectNoDraft();
});

test('leaves no draft of a discarded drawing', async () => {
  const studio = await drawRectangle();
  await pressControl('Close');
  await pressControl('Discard');

  await restartStudio(studio);

  await expectNoDraft();
});
