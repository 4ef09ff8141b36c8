import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ActionButton } from '@/components/ui/ActionButton';
import { DragList, type DraggableRowProps } from '@/components/ui/DragList';
import { advanceTime, pressControl, renderInApp } from '@/test/support/renderApp';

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

describe('after a row is added', () => {
  function GrowingList() {
    const [rows, setRows] = useState([{ id: 'first' }]);
    return (
      <>
        <ActionButton label="Add" onPress={() => setRows([...rows, { id: 'second' }])} />
        <DragList rows={rows} renderRow={renderRow} onDrop={jest.fn()} scrollsToAddedRows />
      </>
    );
  }

  async function addRow() {
    await renderInApp(<GrowingList />);
    await pressControl('Add');
    return jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToIndex');
  }

  test('scrolls to it', async () => {
    const scrollToIndex = await addRow();

    await advanceTime(1000);

    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 1 }));
  });

  test('a swipe cancels the scroll', async () => {
    const scrollToIndex = await addRow();

    fireEvent(screen.getAllByText('Idle')[0], 'scrollBeginDrag', { nativeEvent: {} });
    await advanceTime(1000);

    expect(scrollToIndex).not.toHaveBeenCalled();
  });
});
