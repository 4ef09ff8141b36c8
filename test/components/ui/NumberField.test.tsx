import { screen } from '@testing-library/react-native';

import { NumberField } from '@/components/ui/NumberField';
import { enterText, renderInApp } from '@/test/support/renderApp';

function renderEmptyField() {
  return renderInApp(
    <NumberField label="Marks" value={null} minimum={1} maximum={9} onChange={jest.fn()} />,
  );
}

test('a required field first appears empty without an error', async () => {
  await renderEmptyField();
  await screen.findByLabelText('Marks');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a required field shows its range once its text is deleted', async () => {
  await renderEmptyField();
  await enterText('Marks', '3');
  await enterText('Marks', '');

  expect(screen.getByRole('alert')).toHaveTextContent(/1.*9/);
});
