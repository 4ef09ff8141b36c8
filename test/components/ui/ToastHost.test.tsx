import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Button, View } from 'react-native';

import { Overlay } from '@/components/ui/Overlay';
import { showToast } from '@/hooks/app/toastStore';
import { renderInApp } from '@/test/support/renderApp';

function OverlayOpener() {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button title="Open" onPress={() => setIsOpen(true)} />;
  return (
    <Overlay label="Form" onClose={() => setIsOpen(false)}>
      <View />
    </Overlay>
  );
}

async function openOverlayAfterToast(delayMs: number) {
  await renderInApp(<OverlayOpener />);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  act(() => showToast('Saved'));
  clock.mockReturnValue(delayMs);
  fireEvent.press(screen.getByText('Open'));
  clock.mockRestore();
}

test('an overlay hides the toast of an earlier action', async () => {
  await openOverlayAfterToast(2000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('an overlay keeps the toast of the action that opened it', async () => {
  await openOverlayAfterToast(50);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('announces a toast to VoiceOver', async () => {
  await renderInApp(<View />);
  act(() => showToast('Saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
