import { screen, within } from '@testing-library/react-native';

import { addQuestion, createFirstPaper } from '@/test/support/paperScreens';
import { pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 2: a paper with sections worth 2 and 3 marks is listed with a total of 5', async () => {
  const { services } = await renderApp();
  await createFirstPaper('Weekly test');
  await addQuestion('Section A', 'Define a prime number.', '2');
  await pressControl('Add section');
  await addQuestion('Section B', 'Factorise 84.', '3');
  await pressControl('Back');

  screen.unmount();
  await renderApp({ services });

  const card = await screen.findByRole('button', { name: 'Weekly test' });
  expect(within(card).getByText('5')).toBeOnTheScreen();
});
