import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ActionButton } from '@/components/ui/ActionButton';
import { DragList, type DraggableRowProps } from '@/components/ui/DragList';
import { pressControl, renderInApp } from '@/test/support/renderApp';

// Metro bundles the library's source. Its CommonJS build holds worklets of an older Reanimated.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

function renderRow(_row: unknown, { isDragging, onDragStart }: DraggableRowProps) {
  return <ActionButton label={isDragging ? 'Dragging' : 'Idle'} onPress={onDragStart} />;
}

test('cancels a drag when the list starts to scroll instead', async () => {
  await renderInApp(<DragList rows={[{ id: 'row' }]} renderRow={renderRow} onDrop={jest.fn()} />);
  screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers.onTouchesDown();
  await pressControl('Idle');

  fireEvent(screen.getByText('Dragging'), 'scrollBeginDrag', { nativeEvent: {} });

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
});
