import { screen } from '@testing-library/react-native';

import { updateSection } from '@/lib/paper/paperEdits';
import { formatOutline, parseOutline } from '@/test/support/outline';
import { renderPaperEditor } from '@/test/support/paperScreens';
import { enterText, pressControl } from '@/test/support/renderApp';

async function addSecondQuestion(suggestedQuestionCount: number) {
  const paper = updateSection(parseOutline('A: one | B:'), 'A', { suggestedQuestionCount });
  const app = await renderPaperEditor(paper);
  await pressControl('Add question to A');
  await enterText('Question', 'two');
  await pressControl('Save and add next');
  return app;
}

test('goes on to the next section once a section has its suggested questions', async () => {
  const { readSavedPaper } = await addSecondQuestion(2);

  await pressControl('Next section');
  await enterText('Question', 'three');

  expect(formatOutline(await readSavedPaper())).toBe('A: one two | B: three');
});

test('stays in a full section when typing continues', async () => {
  const { readSavedPaper } = await addSecondQuestion(2);

  await enterText('Question', 'three');

  expect(formatOutline(await readSavedPaper())).toBe('A: one two three | B:');
});

test('offers no next section before the suggested count', async () => {
  await addSecondQuestion(3);

  expect(screen.queryByRole('button', { name: 'Next section' })).toBeNull();
});
