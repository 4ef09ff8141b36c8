import { fireEvent, screen, within } from '@testing-library/react-native';

import { CalculatorPanel } from '@/components/panels/calculator/CalculatorPanel';
import { useCalculatorStore } from '@/hooks/calculator/calculatorStore';
import { pressControl, renderInApp } from '@/test/support/renderApp';

function pressKeys(...labels: string[]) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(new RegExp(`(^|, )${label}$`)));
}

function getResult() {
  return screen.getByLabelText(/^Result:/);
}

beforeEach(() => useCalculatorStore.setState(useCalculatorStore.getInitialState()));

test('shows the result while the teacher types', async () => {
  await renderInApp(<CalculatorPanel />);

  pressKeys('Sine', '3', '0');

  expect(getResult()).toHaveTextContent('0.5');
});

test('shows Error for a division by zero', async () => {
  await renderInApp(<CalculatorPanel />);

  pressKeys('1', 'Divide', '0', 'Equals');

  expect(getResult()).toHaveTextContent('Error');
});

test('applies 2nd to one key only', async () => {
  await renderInApp(<CalculatorPanel />);

  pressKeys('5', 'Second functions', 'Combinations', '2', 'Plus', '3', 'Factorial');

  expect(getResult()).toHaveTextContent('16');
});

test('turns the trigonometric keys hyperbolic', async () => {
  await renderInApp(<CalculatorPanel />);

  pressKeys('Hyperbolic functions', 'Hyperbolic sine', '1');

  expect(getResult()).toHaveTextContent('1.17520119364');
});

test('moves the cursor to a tapped part of the expression', async () => {
  await renderInApp(<CalculatorPanel />);
  pressKeys('1', 'Plus', '2');

  fireEvent.press(within(screen.getByLabelText(/^Expression:/)).getByText('1'));
  pressKeys('0');

  expect(getResult()).toHaveTextContent('12');
});

test('brings a calculation back from the history', async () => {
  await renderInApp(<CalculatorPanel />);
  pressKeys('6', 'Multiply', '7', 'Equals', 'Clear all', 'History');

  await pressControl(/6 × 7/);

  expect(screen.getByLabelText('Expression: 6 × 7')).toBeOnTheScreen();
});

test('remembers radians after a restart', async () => {
  const { services } = await renderInApp(<CalculatorPanel />);
  await pressControl('Rad', 'radio');
  screen.unmount();

  await renderInApp(<CalculatorPanel />, { services });
  pressKeys('Cosine', 'Pi');

  expect(getResult()).toHaveTextContent('-1');
});

test('stores no history, so that closing the app clears it', async () => {
  const { database } = await renderInApp(<CalculatorPanel />);
  const countWrites = () => database.getFirstAsync('SELECT total_changes()', []);
  const initialWriteCount = await countWrites();

  pressKeys('6', 'Multiply', '7', 'Equals');
  screen.unmount();

  expect(await countWrites()).toEqual(initialWriteCount);
});
