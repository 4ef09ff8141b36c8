import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressControl, renderInApp } from '@/test/support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('Try again renders a crashed screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const readText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const UnreliableScreen = () => <Text>{readText()}</Text>;
  await renderInApp(<UnreliableScreen />);
  await screen.findByText('Something went wrong');

  readText.mockImplementation(() => 'Recovered');
  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
