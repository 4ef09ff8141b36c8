import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';

const getInput = () => screen.getByLabelText('Title');

beforeEach(() => {
  render(<AppTextInput aria-label="Title" value="Unit test" selectTextOnFocus />);
  fireEvent(getInput(), 'focus');
});

test('selects its text on focus on iOS', () => {
  expect(getInput()).toHaveProp('selection', { start: 0, end: 9 });
});

test.each(['selectionChange', 'changeText'])('releases the selection on %s', (eventName) => {
  fireEvent(getInput(), eventName);

  expect(getInput().props.selection).toBeUndefined();
});

test('releases the selection when selectTextOnFocus is turned off', () => {
  screen.rerender(<AppTextInput aria-label="Title" value="Unit test′" />);

  expect(getInput().props.selection).toBeUndefined();
});
