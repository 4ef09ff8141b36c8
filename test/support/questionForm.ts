import { fireEvent, screen } from '@testing-library/react-native';

import { getPaperQuestions, type Section } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { readPaper, writePaper } from '@/lib/storage/paperRepository';

import { createPaper, createSection } from './factories';
import { advanceTime, renderApp } from './renderApp';

async function renderForm(sectionFields: Partial<Section>, questionId: string) {
  const section = createSection(sectionFields);
  const paper = createPaper({ sections: [section], updatedAt: 0 });
  const app = await renderApp({
    path: `/papers/${paper.id}/questions/${questionId}?sectionId=${section.id}`,
    seed: (transaction) => writePaper(transaction, paper),
  });
  await screen.findByLabelText('Question');

  async function readSavedPaper() {
    await advanceTime(AUTOSAVE_DELAY_MS);
    return (await readPaper(app.database, paper.id))!;
  }

  async function readSavedQuestions() {
    return getPaperQuestions(await readSavedPaper());
  }
  return { ...app, paper, readSavedPaper, readSavedQuestions };
}

export function renderNewQuestion(sectionFields: Partial<Section> = {}) {
  return renderForm(sectionFields, 'new');
}

/** Opens `question` in a section where `followingQuestions` come after it. */
export function renderQuestion(question: Question, ...followingQuestions: Question[]) {
  return renderForm({ items: [question, ...followingQuestions] }, question.id);
}

export function isFormOpen() {
  return screen.queryByRole('button', { name: 'Save and add next' }) !== null;
}

/** The toolbar has an Undo button too, but without visible text. */
export async function pressToastUndo() {
  fireEvent.press(await screen.findByText('Undo'));
  await advanceTime(0);
}
