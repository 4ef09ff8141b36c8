import { act } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { showToast } from '@/hooks/app/toastStore';
import { renderInApp } from '@/test/support/renderApp';

test('announces a toast to VoiceOver', async () => {
  await renderInApp(<View />);
  act(() => showToast('Saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
