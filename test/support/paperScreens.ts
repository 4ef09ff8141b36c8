import { screen } from '@testing-library/react-native';

import type { Paper } from '@/lib/paper/paper';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import type { Transaction } from '@/lib/storage/database';
import { readPaper, writePaper } from '@/lib/storage/paperRepository';

import { advanceTime, enterText, pressControl, renderApp } from './renderApp';

/** Opens the editor on `paper`. `readSavedPaper` waits for the autosave first. */
export async function renderPaperEditor(
  paper: Paper,
  seed?: (transaction: Transaction) => Promise<unknown>,
) {
  const app = await renderApp({
    path: `/papers/${paper.id}`,
    async seed(transaction) {
      await writePaper(transaction, paper);
      await seed?.(transaction);
    },
  });
  await screen.findByRole('button', { name: 'Preview' });

  async function readSavedPaper() {
    await advanceTime(AUTOSAVE_DELAY_MS);
    return (await readPaper(app.database, paper.id))!;
  }
  return { ...app, readSavedPaper };
}

/** The names of the visible rows that have a menu. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(/^More actions for /)
    .map((button) => button.props.accessibilityLabel.replace('More actions for ', ''));
}

export async function chooseMenuItem(rowName: string, itemName: string) {
  await pressControl(`More actions for ${rowName}`);
  await pressControl(itemName);
}

/** From the empty Papers tab, creates a blank paper and stays in its editor. */
export async function createFirstPaper(examTitle: string) {
  await pressControl('Create');
  await pressControl('Blank paper');
  await enterText('Exam title', examTitle);
  await pressControl('Done');
}

export async function addQuestion(sectionName: string, stem: string, marks: string) {
  await pressControl(`Add question to ${sectionName}`);
  await enterText('Question', stem);
  await enterText('Marks', marks);
  await pressControl('Done');
}
