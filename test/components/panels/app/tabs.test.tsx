import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

test.each(['Papers', 'Syllabus', 'Planner', 'Documents', 'Tools'])(
  'opens the %s tab',
  async (name) => {
    await renderApp();

    await pressControl(name, 'tab');

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('leads from an unknown route to the Papers tab', async () => {
  await renderApp({ path: '/no/such/route' });

  await pressControl('Go back');

  expect(await screen.findByRole('heading', { name: 'Papers' })).toBeOnTheScreen();
});
