import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { MessageView } from '@/components/ui/MessageView';

function renderInViewport(height: number) {
  render(
    <MessageView illustration={<Text>Drawing</Text>} title="No results" message="Try again" />,
  );
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

test('shows its illustration on a full screen', () => {
  renderInViewport(500);

  expect(screen.getByText('Drawing')).toBeOnTheScreen();
});

test('omits its illustration in the space above the keyboard', () => {
  renderInViewport(180);

  expect(screen.queryByText('Drawing')).toBeNull();
});
