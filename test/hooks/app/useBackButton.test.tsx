import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { AppText } from '@/components/ui/AppText';
import { useBackButton } from '@/hooks/app/useBackButton';
import { renderInApp } from '@/test/support/renderApp';

function Form({ handlesBack }: { handlesBack: boolean }) {
  useBackButton(jest.fn(), handlesBack);
  return <AppText>Form</AppText>;
}

test.each([
  { handlesBack: true, gestureEnabled: false },
  { handlesBack: false, gestureEnabled: true },
])(
  'the iOS back swipe is $gestureEnabled when handlesBack is $handlesBack',
  async ({ handlesBack, gestureEnabled }) => {
    await renderInApp(<Form handlesBack={handlesBack} />);
    await screen.findByText('Form');

    expect(screen.UNSAFE_getByType(ScreenStackItem).props.gestureEnabled).toBe(gestureEnabled);
  },
);
