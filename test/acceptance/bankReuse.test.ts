import { screen } from '@testing-library/react-native';

import { createFirstPaper } from '@/test/support/paperScreens';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 3: editing an inserted copy leaves the bank entry unchanged and used once', async () => {
  await renderApp();
  await pressControl('Question bank');
  await pressControl('Add question');
  await enterText('Question', 'Factorise 84.');
  await pressControl('Done');
  await pressControl('Back');

  await createFirstPaper('Weekly test');
  await pressControl('From bank to Section A');
  await pressControl('Factorise 84.', 'checkbox');
  await pressControl('Add to paper');
  await pressControl('Factorise 84.');
  await enterText('Question', 'Factorise 90.');
  await pressControl('Done');
  expect(await screen.findByText('Factorise 90.')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Question bank');

  expect(await screen.findByRole('button', { name: 'Factorise 84.' })).toHaveTextContent(
    /Used once/,
  );
});
