import { screen } from '@testing-library/react-native';

import { calculateColumnWidthPt, DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import { createEquation, createInlineRichText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import { addSourceImage } from '@/test/fakes/pictureServices';
import { RECOGNIZED_TEXT } from '@/test/fakes/toolServices';
import { createQuestion } from '@/test/support/factories';
import { renderNewQuestion, renderQuestion } from '@/test/support/questionForm';
import { enterText, pressControl } from '@/test/support/renderApp';

const COLUMN_WIDTH_PT = calculateColumnWidthPt(DEFAULT_PAGE_SETUP, 1);

function createPictureQuestion(widthPt: number) {
  const attrs = { filePath: 'pictures/a.png', widthPt, heightPt: 100, wrap: 'inline' } as const;
  return createQuestion({ stem: createInlineRichText(['See', { type: 'picture', attrs }]) });
}

test('inserts maths in the option that has the caret', async () => {
  await renderQuestion(createQuestion({ type: 'mcq' }));
  await enterText('Option B', '2');

  await pressControl('Maths');
  await pressControl('x');
  await pressControl('Insert');

  expect(screen.getByLabelText('Option B')).toHaveDisplayValue('2$x$');
});

test('keeps an equation when typing follows its cancelled edit', async () => {
  await renderQuestion(createQuestion({ stem: createInlineRichText([createEquation('x')]) }));
  await pressControl('Maths: x');
  await pressControl('Close');

  await enterText('Question', '$x$ cm');

  expect(screen.getByRole('button', { name: 'Maths: x' })).toBeOnTheScreen();
});

test('replaces a diagram that is reopened and saved', async () => {
  const { readSavedQuestions } = await renderNewQuestion();
  for (const name of ['Diagram', 'Templates', 'Right triangle', 'Save', 'Insert'])
    await pressControl(name);

  for (const name of ['Edit diagram', 'Save', 'Update']) await pressControl(name);

  const [{ stem }] = await readSavedQuestions();
  expect(findNodes(stem, 'figure')).toHaveLength(1);
});

test('inserts a picture from the gallery', async () => {
  const { services } = await renderNewQuestion();
  services.pickGalleryImage.mockResolvedValue(await addSourceImage(services.fileStore));

  for (const name of ['Picture', 'Choose from gallery', 'Use picture']) await pressControl(name);

  expect(await screen.findByRole('button', { name: 'Edit picture' })).toBeOnTheScreen();
});

test('enlarges a picture no further than its column', async () => {
  const { readSavedQuestions } = await renderQuestion(createPictureQuestion(COLUMN_WIDTH_PT - 10));
  await pressControl('Edit picture');

  await pressControl('Larger');

  const [{ stem }] = await readSavedQuestions();
  expect(findNodes(stem, 'picture')[0].attrs.widthPt).toBe(COLUMN_WIDTH_PT);
});

test('removes the selected picture', async () => {
  const { readSavedQuestions } = await renderQuestion(createPictureQuestion(200));
  await pressControl('Edit picture');

  await pressControl('Remove');

  expect(await readSavedQuestions()).toMatchObject([{ stem: createInlineRichText('See') }]);
});

test('inserts scanned text', async () => {
  await renderNewQuestion();

  for (const name of ['Scan text', 'Take photo', 'Read text', 'Insert']) await pressControl(name);

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue(RECOGNIZED_TEXT);
});

test('undoes typing from the toolbar', async () => {
  await renderQuestion(createQuestion());
  await enterText('Question', 'Other');

  await pressControl('Undo');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Define a prime number.');
});
